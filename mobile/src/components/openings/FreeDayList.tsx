import { hasSalonOffset, toSalonTime } from "@halfmoon/domain/calendar/salonTime";
import { MAX_RESULT_DAYS, type FreeDay } from "@halfmoon/domain/openings/findTimes";
import type { Placement } from "@halfmoon/domain/openings/placements";
import { getMember, listActiveMembers } from "@halfmoon/domain/team/members";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { getMemberName } from "../../features/team/memberName";
import { space } from "../../theme/tokens";
import { Chip } from "../ui/Chip";
import { EmptyState } from "../ui/EmptyState";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { Hint, Text } from "../ui/Text";

interface FreeDayListProps {
	freeDays: readonly FreeDay[];
	showsMembers: boolean;
	onSelect(time: Placement): void;
}

/** Shows the salon's dates and times, like the filters and the shared message. */
export function FreeDayList({ freeDays, showsMembers, onSelect }: FreeDayListProps): ReactNode {
	const { t, format, uses24Hours } = useLocale();
	const book = useBook();
	const hasMemberNames = showsMembers && listActiveMembers(book).length > 1;
	const formatTime = ({ start, memberId }: Placement): string => {
		const time = format.clock(toSalonTime(book.owner, start).minutes);
		return hasMemberNames ? `${time} · ${getMemberName(t, getMember(book, memberId))}` : time;
	};

	if (freeDays.length === 0) {
		return (
			<EmptyState
				icon="calendar-clear-outline"
				title={t("openings.noTimes")}
				hint={t("openings.noTimesHint")}
			/>
		);
	}
	return (
		<Panel title={t("openings.results")}>
			{freeDays.map(({ day, times }) => (
				<View key={day} role="group" aria-label={format.fullDay(day)} style={styles.day}>
					<Text variant="subheading">
						{times.every(({ start }) => hasSalonOffset(book.owner, start))
							? format.dayTitle(day)
							: t("settings.timeZone.atSalon", { time: format.dayTitle(day) })}
					</Text>
					<View style={[layout.wrap, styles.times]}>
						{times.map((time) => (
							<Chip
								key={time.start}
								label={formatTime(time)}
								accessibilityLabel={`${format.day(day)}, ${formatTime(time)}`}
								onPress={() => onSelect(time)}
								style={[
									styles.time,
									uses24Hours && styles.shortTime,
									hasMemberNames && styles.memberTime,
								]}
							/>
						))}
					</View>
				</View>
			))}
			{freeDays.length === MAX_RESULT_DAYS && (
				<Hint>{t("openings.resultLimitHint", { count: MAX_RESULT_DAYS })}</Hint>
			)}
		</Panel>
	);
}

const styles = StyleSheet.create({
	day: { gap: 6 },
	times: { gap: space.xs },
	time: { minWidth: 78, paddingHorizontal: space.sm },
	shortTime: { minWidth: 62 },
	memberTime: { minWidth: "49%", paddingHorizontal: space.xs },
});
