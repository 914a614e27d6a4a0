import type { Day } from "@halfmoon/domain/calendar/days";
import type { DayRange } from "@halfmoon/domain/payouts/payPeriod";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { layout } from "../ui/layout";
import { DayField } from "../ui/MomentField";

interface DayRangeFieldsProps {
	range: DayRange;
	onChange(range: DayRange): void;
}

/** A day that is picked beyond the other end moves that end with it. */
export function DayRangeFields({ range, onChange }: DayRangeFieldsProps): ReactNode {
	const t = useText();
	const { firstDay, lastDay } = range;
	const setFirstDay = (day: Day): void =>
		onChange({ firstDay: day, lastDay: day > lastDay ? day : lastDay });
	const setLastDay = (day: Day): void =>
		onChange({ firstDay: day < firstDay ? day : firstDay, lastDay: day });
	return (
		<View style={layout.wrap}>
			<DayField label={t("settings.firstDay")} value={firstDay} onChange={setFirstDay} />
			<DayField label={t("settings.lastDay")} value={lastDay} onChange={setLastDay} />
		</View>
	);
}
