import { endsAfter } from "@halfmoon/domain/calendar/clock";
import type { OpenHours } from "@halfmoon/domain/records/owner";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { layout } from "../ui/layout";
import { TimeField } from "../ui/MomentField";
import { ErrorText } from "../ui/Text";

interface HoursFieldsProps {
	/** Prefix for the accessibility labels, such as the weekday. */
	subject?: string;
	labels: [start: string, end: string];
	value: OpenHours;
	onChange(hours: OpenHours): void;
}

export function HoursFields({ subject, labels, value, onChange }: HoursFieldsProps): ReactNode {
	const t = useText();
	const renderTimeField = (end: keyof OpenHours, label: string): ReactNode => (
		<TimeField
			label={label}
			accessibilityLabel={subject && `${subject}, ${label}`}
			value={value[end]}
			onChange={(time) => onChange({ ...value, [end]: time })}
		/>
	);
	return (
		<>
			<View style={layout.wrap}>
				{renderTimeField("start", labels[0])}
				{renderTimeField("end", labels[1])}
			</View>
			{!endsAfter(value.start, value.end) && <ErrorText>{t("problems.endBeforeStart")}</ErrorText>}
		</>
	);
}
