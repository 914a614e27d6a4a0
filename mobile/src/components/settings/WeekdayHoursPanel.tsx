import type { Weekday } from "@halfmoon/domain/calendar/days";
import type { OpenHours } from "@halfmoon/domain/records/owner";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { Panel } from "../ui/Panel";
import { Segmented } from "../ui/Segmented";
import { HoursFields } from "./HoursFields";

/** Null means that the weekday uses the default hours. */
export type WeekdayHours = OpenHours | "closed" | null;

const dayModes = ["usual", "own", "closed"] as const;
type DayMode = (typeof dayModes)[number];

interface WeekdayHoursPanelProps {
	weekday: Weekday;
	hours: WeekdayHours;
	defaultHours: OpenHours;
	onChange(hours: WeekdayHours): void;
}

function getDayMode(hours: WeekdayHours): DayMode {
	if (hours === null) return "usual";
	return hours === "closed" ? "closed" : "own";
}

export function WeekdayHoursPanel({
	weekday,
	hours,
	defaultHours,
	onChange,
}: WeekdayHoursPanelProps): ReactNode {
	const { t, format } = useLocale();
	const weekdayName = format.weekday(weekday, "long");
	const hoursByMode: Record<DayMode, WeekdayHours> = {
		usual: null,
		own: defaultHours,
		closed: "closed",
	};
	const selectMode = (mode: DayMode): void => {
		if (mode !== getDayMode(hours)) onChange(hoursByMode[mode]);
	};

	return (
		<Panel title={weekdayName}>
			<Segmented
				options={dayModes.map((value) => ({ value, label: t(`settings.dayModes.${value}`) }))}
				value={getDayMode(hours)}
				onChange={selectMode}
			/>
			{hours && hours !== "closed" && (
				<HoursFields
					subject={weekdayName}
					labels={[t("settings.opens"), t("settings.closes")]}
					value={hours}
					onChange={onChange}
				/>
			)}
		</Panel>
	);
}
