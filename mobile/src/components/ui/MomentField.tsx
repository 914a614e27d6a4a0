import { minutesOf, type ClockTime } from "@halfmoon/domain/calendar/clock";
import type { Day } from "@halfmoon/domain/calendar/days";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { usePlatform } from "../../context/AppStoreContext";
import { useLocale } from "../../context/LocaleContext";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface MomentProps<Value> {
	label: string;
	accessibilityLabel?: string;
	value: Value;
	onChange(value: Value): void;
}

/** The phone's picker for a day or a time. Draw `picker` anywhere and call `open`. */
export function useMomentPicker(
	mode: "date" | "time",
	{ label, accessibilityLabel, value, onChange }: MomentProps<Day | ClockTime>,
): { open(): void; picker: ReactNode } {
	const { MomentPicker } = usePlatform();
	const { tag, uses24Hours, weekStartsOn } = useLocale();
	const [isOpen, setOpen] = useState(false);
	const handlePick = (picked: Day | ClockTime): void => {
		setOpen(false);
		onChange(picked);
	};
	return {
		open: () => setOpen(true),
		picker: isOpen && (
			<MomentPicker
				mode={mode}
				title={accessibilityLabel ?? label}
				value={value}
				locale={tag}
				uses24Hours={uses24Hours}
				weekStartsOn={weekStartsOn}
				onPick={handlePick}
				onCancel={() => setOpen(false)}
			/>
		),
	};
}

function MomentField({
	mode,
	icon,
	shown,
	...moment
}: MomentProps<string> & { mode: "date" | "time"; icon: IconName; shown: string }): ReactNode {
	const styles = useStyles();
	const { open, picker } = useMomentPicker(mode, moment);
	return (
		<>
			<Touchable
				aria-label={`${moment.accessibilityLabel ?? moment.label}: ${shown}`}
				onPress={open}
				style={[layout.row, styles.field]}
			>
				<Icon name={icon} tone="muted" size={18} />
				<View style={layout.shrink}>
					<Text variant="caption" tone="muted">
						{moment.label}
					</Text>
					<Text>{shown}</Text>
				</View>
			</Touchable>
			{picker}
		</>
	);
}

export function DayField(props: MomentProps<Day>): ReactNode {
	const { format } = useLocale();
	return (
		<MomentField {...props} mode="date" icon="calendar-outline" shown={format.day(props.value)} />
	);
}

export function TimeField(props: MomentProps<ClockTime>): ReactNode {
	const { format } = useLocale();
	return (
		<MomentField
			{...props}
			mode="time"
			icon="time-outline"
			shown={format.clock(minutesOf(props.value))}
		/>
	);
}

const useStyles = themedStyles((colors) => ({
	field: {
		flexGrow: 1,
		maxWidth: "100%",
		minHeight: 50,
		paddingHorizontal: space.gutter,
		paddingVertical: space.xs,
		borderWidth: 1,
		borderRadius: radius.input,
		borderColor: colors.border,
		backgroundColor: colors.raised,
	},
}));
