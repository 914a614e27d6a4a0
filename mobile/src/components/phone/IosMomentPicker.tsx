import DateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import type { MomentPickerProps } from "../../services/platform";
import { useTheme } from "../../theme/theme";
import { layout } from "../ui/layout";
import { pickerCodecs } from "./pickerCodecs";
import { PickerDialog } from "./PickerDialog";

/** On a narrower screen, the dialog would clip the calendar's fixed 320 points. */
const WIDTH_FOR_CALENDAR = 390;

/** iOS has no 24-hour option: its wheels follow the locale, which can name an hour cycle. */
function withHourCycle(locale: string, uses24Hours: boolean): string {
	return `${locale.replace("-", "_")}@hours=${uses24Hours ? "h23" : "h12"}`;
}

export function IosMomentPicker(props: MomentPickerProps): ReactNode {
	const { mode, value, title, locale, uses24Hours, onPick, onCancel } = props;
	const { scheme, colors } = useTheme();
	const { width } = useWindowDimensions();
	const [draft, setDraft] = useState(value);
	const { timeZoneName, toDate, fromDate } = pickerCodecs[mode];

	return (
		<PickerDialog title={title} onConfirm={() => onPick(draft)} onCancel={onCancel}>
			<View style={layout.centered}>
				<DateTimePicker
					mode={mode}
					display={mode === "date" && width >= WIDTH_FOR_CALENDAR ? "inline" : "spinner"}
					value={toDate(draft)}
					timeZoneName={timeZoneName}
					onValueChange={(_, picked) => setDraft(fromDate(picked))}
					locale={withHourCycle(locale, uses24Hours)}
					themeVariant={scheme}
					accentColor={colors.goldText}
				/>
			</View>
		</PickerDialog>
	);
}
