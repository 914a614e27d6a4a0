import { isSameValue } from "@halfmoon/domain/book/equality";
import { countDaysBetween, shiftDay, type Day } from "@halfmoon/domain/calendar/days";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { useToday } from "../../features/book/useNow";
import { getPeriods, periodNames, type Period } from "../../features/openings/periods";
import { ExpandableRow } from "../appointments/ExpandableRow";
import { ChipChoice } from "../ui/Chip";
import { layout } from "../ui/layout";
import { DayField } from "../ui/MomentField";

interface PeriodRowProps extends Period {
	onChange(period: Period): void;
}

/** Keeps the period valid: a past day becomes today, and each end moves the other if it must. */
export function PeriodRow({ firstDay, lastDay, onChange }: PeriodRowProps): ReactNode {
	const { t, format, weekStartsOn } = useLocale();
	const today = useToday();
	const periods = getPeriods(today, weekStartsOn);
	const selectedName = periodNames.find((name) =>
		isSameValue(periods[name], { firstDay, lastDay }),
	);
	const clampToToday = (day: Day): Day => (day < today ? today : day);

	const setFirstDay = (day: Day): void =>
		onChange({
			firstDay: day,
			lastDay: day > lastDay ? shiftDay(day, countDaysBetween(firstDay, lastDay)) : lastDay,
		});
	const setLastDay = (day: Day): void =>
		onChange({ firstDay: day < firstDay ? day : firstDay, lastDay: day });

	return (
		<ExpandableRow
			groupLabel={t("openings.dates")}
			icon="calendar-outline"
			label={t(selectedName ? `openings.periods.${selectedName}` : "openings.dates")}
			detail={format.dateRange(firstDay, lastDay)}
		>
			<ChipChoice
				label={t("openings.dates")}
				options={periodNames.map((value) => ({ value, label: t(`openings.periods.${value}`) }))}
				value={selectedName}
				onChange={(name) => name && onChange(periods[name])}
			/>
			<View style={layout.wrap}>
				<DayField
					label={t("settings.firstDay")}
					value={firstDay}
					onChange={(day) => setFirstDay(clampToToday(day))}
				/>
				<DayField
					label={t("settings.lastDay")}
					value={lastDay}
					onChange={(day) => setLastDay(clampToToday(day))}
				/>
			</View>
		</ExpandableRow>
	);
}
