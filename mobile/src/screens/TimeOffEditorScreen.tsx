import { listWeekdaysFrom } from "@halfmoon/domain/calendar/days";
import { hasTeam } from "@halfmoon/domain/team/members";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { HoursFields } from "../components/settings/HoursFields";
import { SyncErrorNotice } from "../components/sync/SyncErrorCard";
import { MemberChips } from "../components/team/MemberChips";
import { Button } from "../components/ui/Button";
import { Chip } from "../components/ui/Chip";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormProblem, FormText } from "../components/ui/FormText";
import { layout } from "../components/ui/layout";
import { DayField } from "../components/ui/MomentField";
import { Panel } from "../components/ui/Panel";
import { SwitchRow } from "../components/ui/Rows";
import { useLocale } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useTimeOffEditor } from "../features/settings/useTimeOffEditor";
import type { BookScreenProps } from "../navigation/routes";

export function TimeOffEditorScreen({ route }: BookScreenProps<"TimeOffEditor">): ReactNode {
	const { t, format, weekStartsOn } = useLocale();
	const { id, form, originalRecord, set, setFirstDay, setWeekly, save, confirmDelete } =
		useTimeOffEditor(route.params);
	const book = useBook();
	const [memberId, firstDay, lastDay, weekly, weekdays, allDay, hours] = useWatch({
		control: form.control,
		name: ["memberId", "firstDay", "lastDay", "weekly", "weekdays", "allDay", "hours"],
	});

	const toggleWeekday = (weekday: number): void =>
		set(
			"weekdays",
			listWeekdaysFrom(0).filter((day) => weekdays.includes(day) !== (day === weekday)),
		);

	return (
		<EditorScreen
			title={t(originalRecord ? "settings.timeOff" : "settings.newTimeOff")}
			onSave={save}
			onDelete={
				originalRecord && (() => confirmDelete(originalRecord.label ?? t("settings.timeOff")))
			}
		>
			<SyncErrorNotice id={id} />
			{hasTeam(book) && (
				<Panel title={t("team.timeOffFor")}>
					<MemberChips
						label={t("team.timeOffFor")}
						selectedId={memberId}
						onSelect={(selectedId) => set("memberId", selectedId)}
						groupOption={{ label: t("sync.everyone"), onSelect: () => set("memberId", null) }}
					/>
				</Panel>
			)}
			<Panel>
				<FormText form={form} name="label" label={t("settings.label")} />
				<SwitchRow
					icon="sunny-outline"
					label={t("settings.allDay")}
					value={allDay}
					onChange={(isEnabled) => set("allDay", isEnabled)}
				/>
				{!allDay && (
					<HoursFields
						labels={[t("settings.from"), t("settings.until")]}
						value={hours}
						onChange={(changed) => set("hours", changed)}
					/>
				)}
			</Panel>
			<Panel title={t("settings.days")}>
				<View style={layout.wrap}>
					<DayField label={t("settings.firstDay")} value={firstDay} onChange={setFirstDay} />
					{!weekly && (
						<DayField
							label={t("settings.lastDay")}
							value={lastDay}
							onChange={(day) => set("lastDay", day)}
						/>
					)}
				</View>
				<FormProblem form={form} name="firstDay" />
				<FormProblem form={form} name="lastDay" />
				<SwitchRow
					icon="repeat"
					label={t("settings.everyWeek")}
					value={weekly}
					onChange={setWeekly}
				/>
				{(weekly || weekdays.length < 7) && (
					<View style={layout.wrap}>
						{listWeekdaysFrom(weekStartsOn).map((day) => (
							<Chip
								key={day}
								role="checkbox"
								label={format.weekday(day, "short")}
								accessibilityLabel={format.weekday(day, "long")}
								checked={weekdays.includes(day)}
								onPress={() => toggleWeekday(day)}
							/>
						))}
						{weekdays.length < 7 && (
							<Button
								kind="plain"
								label={t("settings.everyDay")}
								onPress={() => set("weekdays", listWeekdaysFrom(0))}
							/>
						)}
					</View>
				)}
				<FormProblem form={form} name="weekdays" />
			</Panel>
		</EditorScreen>
	);
}
