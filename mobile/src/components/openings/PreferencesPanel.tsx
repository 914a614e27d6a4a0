import { isSameValue } from "@halfmoon/domain/book/equality";
import { minutesOf } from "@halfmoon/domain/calendar/clock";
import { listWeekdaysFrom } from "@halfmoon/domain/calendar/days";
import {
	listWorkingWeekdays,
	timeWindows,
	type TimePreferences,
	type TimeSearch,
} from "@halfmoon/domain/openings/timeSearch";
import { listQualifiedMembers } from "@halfmoon/domain/team/assignment";
import { listActiveMembers } from "@halfmoon/domain/team/members";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale, useText } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useToday } from "../../features/book/useNow";
import { space } from "../../theme/tokens";
import { HoursFields } from "../settings/HoursFields";
import { MemberChips } from "../team/MemberChips";
import { Button } from "../ui/Button";
import { Chip, ChipChoice } from "../ui/Chip";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { Text } from "../ui/Text";

const WINDOW_NAMES = ["any", "morning", "midday", "late"] as const;

interface PreferencesProps {
	search: TimeSearch;
	onChange(changes: Partial<TimePreferences>): void;
}

function WeekdayChips({ search, onChange }: PreferencesProps): ReactNode {
	const { t, format, weekStartsOn } = useLocale();
	const workingWeekdays = listWorkingWeekdays(useBook(), search, useToday());
	const selected = search.weekdays ?? [];
	const options = listWeekdaysFrom(weekStartsOn).filter(
		(weekday) => workingWeekdays.includes(weekday) || selected.includes(weekday),
	);

	const toggleWeekday = (toggled: number): void => {
		const weekdays = options.filter(
			(weekday) => selected.includes(weekday) !== (weekday === toggled),
		);
		onChange({ weekdays: weekdays.length > 0 ? weekdays : null });
	};

	return (
		<View role="group" aria-label={t("settings.days")} style={[layout.wrap, styles.weekdays]}>
			{options.map((weekday) => (
				<Chip
					key={weekday}
					role="checkbox"
					label={format.weekday(weekday, "short")}
					accessibilityLabel={format.weekday(weekday, "long")}
					checked={selected.includes(weekday)}
					onPress={() => toggleWeekday(weekday)}
					style={styles.weekday}
				/>
			))}
		</View>
	);
}

function TimeWindowFields({
	search: { startTime, endTime },
	onChange,
}: PreferencesProps): ReactNode {
	const { t, uses24Hours } = useLocale();
	const selectedName = WINDOW_NAMES.find((name) =>
		isSameValue(timeWindows[name], { startTime, endTime }),
	);
	const [showsExactHours, setShowsExactHours] = useState(!selectedName);
	const lateHour = minutesOf(timeWindows.late.startTime) / 60;
	const hour = uses24Hours ? lateHour : lateHour % 12;

	return (
		<>
			<ChipChoice
				label={t("openings.timeOfDay")}
				columnCount={WINDOW_NAMES.length}
				options={WINDOW_NAMES.map((value) => ({
					value,
					label: t(`openings.windows.${value}`, { hour }),
				}))}
				value={selectedName}
				onChange={(name) => name && onChange(timeWindows[name])}
			/>
			{showsExactHours ? (
				<HoursFields
					labels={[t("openings.startsFrom"), t("openings.startsBefore")]}
					value={{ start: startTime, end: endTime }}
					onChange={({ start, end }) => onChange({ startTime: start, endTime: end })}
				/>
			) : (
				<View style={[layout.panelActions, styles.otherHours]}>
					<Button
						kind="plain"
						icon="time-outline"
						label={t("openings.otherHours")}
						onPress={() => setShowsExactHours(true)}
					/>
				</View>
			)}
		</>
	);
}

/** The person, the days and the time of day that suit a client. */
export function PreferencesPanel({ search, onChange }: PreferencesProps): ReactNode {
	const t = useText();
	const book = useBook();
	return (
		<Panel>
			{listActiveMembers(book).length > 1 && (
				<>
					<Text variant="eyebrow">{t("openings.member")}</Text>
					<MemberChips
						label={t("openings.member")}
						members={listQualifiedMembers(book, search.lines)}
						selectedId={search.memberId}
						onSelect={(memberId) => onChange({ memberId })}
						groupOption={{
							label: t("openings.anyone"),
							onSelect: () => onChange({ memberId: null }),
						}}
					/>
				</>
			)}
			<Text variant="eyebrow">{t("settings.days")}</Text>
			<WeekdayChips search={search} onChange={onChange} />
			<Text variant="eyebrow">{t("openings.timeOfDay")}</Text>
			<TimeWindowFields search={search} onChange={onChange} />
		</Panel>
	);
}

const styles = StyleSheet.create({
	weekdays: { gap: space.xs },
	// The maximum keeps a chip that wraps alone from filling its row.
	weekday: { flexGrow: 1, maxWidth: 72, paddingHorizontal: space.xs },
	otherHours: { marginTop: -space.xs, marginBottom: -space.sm },
});
