import { listWeekdaysFrom, type Weekday } from "@halfmoon/domain/calendar/days";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { HoursFields } from "../components/settings/HoursFields";
import { type WeekdayHours, WeekdayHoursPanel } from "../components/settings/WeekdayHoursPanel";
import { EditorScreen } from "../components/ui/EditorScreen";
import { Panel } from "../components/ui/Panel";
import { useLocale } from "../context/LocaleContext";
import { useWorkingHoursEditor } from "../features/settings/useWorkingHoursEditor";

export function WorkingHoursScreen(): ReactNode {
	const { t, weekStartsOn } = useLocale();
	const { form, set, save } = useWorkingHoursEditor();
	const [defaultHours, weekHours] = useWatch({
		control: form.control,
		name: ["defaultHours", "weekHours"],
	});
	const setWeekdayHours = (weekday: Weekday, hours: WeekdayHours): void =>
		set(
			"weekHours",
			weekHours.map((existing, index) => (index === weekday ? hours : existing)),
		);

	return (
		<EditorScreen title={t("settings.workingHours")} onSave={save}>
			<Panel title={t("settings.usualHours")}>
				<HoursFields
					labels={[t("settings.opens"), t("settings.closes")]}
					value={defaultHours}
					onChange={(hours) => set("defaultHours", hours)}
				/>
			</Panel>
			{listWeekdaysFrom(weekStartsOn).map((weekday) => (
				<WeekdayHoursPanel
					key={weekday}
					weekday={weekday}
					hours={weekHours[weekday] ?? null}
					defaultHours={defaultHours}
					onChange={(hours) => setWeekdayHours(weekday, hours)}
				/>
			))}
		</EditorScreen>
	);
}
