import { listWeekdaysFrom } from "@halfmoon/domain/calendar/days";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import type { TimeOffEditor } from "../../features/settings/useTimeOffEditor";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { FormProblem, FormText } from "../ui/FormText";
import { layout } from "../ui/layout";
import { DayField } from "../ui/MomentField";
import { Panel } from "../ui/Panel";
import { SwitchRow } from "../ui/Rows";
import { HoursFields } from "./HoursFields";

/** The label, hours and days of time off. */
export function TimeOffFields({ editor }: { editor: TimeOffEditor }): ReactNode {
	const { t, format, weekStartsOn } = useLocale();
	const { form, set, setFirstDay, setWeekly } = editor;
	const [firstDay, lastDay, weekly, weekdays, allDay, hours] = useWatch({
		control: form.control,
		name: ["firstDay", "lastDay", "weekly", "weekdays", "allDay", "hours"],
	});

	const toggleWeekday = (weekday: number): void =>
		set(
			"weekdays",
			listWeekdaysFrom(0).filter((day) => weekdays.includes(day) !== (day === weekday)),
		);

	return (
		<>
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
		</>
	);
}
