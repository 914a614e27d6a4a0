import { clockTimeAt, minutesOf } from "@halfmoon/domain/calendar/clock";
import { getInstantAt, toLocalDate, getWallMinutes } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { layout } from "../ui/layout";
import { DayField, TimeField } from "../ui/MomentField";

interface StartFieldsProps {
	start: Instant;
	onChange(start: Instant): void;
}

export const StartFields = memo(function StartFields({
	start,
	onChange,
}: StartFieldsProps): ReactNode {
	const t = useText();
	const [day, minute] = [toLocalDate(start), getWallMinutes(start)];
	return (
		<View style={layout.wrap}>
			<DayField
				label={t("common.date")}
				value={day}
				onChange={(picked) => onChange(getInstantAt(picked, minute))}
			/>
			<TimeField
				label={t("booking.start")}
				value={clockTimeAt(minute)}
				onChange={(picked) => onChange(getInstantAt(day, minutesOf(picked)))}
			/>
		</View>
	);
});
