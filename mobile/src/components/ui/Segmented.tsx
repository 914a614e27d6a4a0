import type { ReactNode } from "react";
import type { GestureResponderEvent } from "react-native";
import { SegmentedButtons } from "react-native-paper";
import { themedStyles, useTheme } from "../../theme/theme";
import { fontFamily, radius } from "../../theme/tokens";
import { guardPress } from "./doubleTapGuard";
import { TIGHT_TEXT_SCALE } from "./Text";

interface SegmentedProps<Value extends string> {
	options: readonly { value: Value; label: string }[];
	value: Value;
	onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string>({
	options,
	value,
	onChange,
}: SegmentedProps<Value>): ReactNode {
	const styles = useStyles();
	const { colors } = useTheme();
	const buttons = options.map((option) => ({
		...option,
		accessibilityLabel: option.label,
		onPress: guardPress<GestureResponderEvent>(() => onChange(option.value)),
		uncheckedColor: colors.muted,
		style: segmentStyle,
		labelStyle: styles.label,
		labelMaxFontSizeMultiplier: TIGHT_TEXT_SCALE,
	}));
	return (
		<SegmentedButtons
			value={value}
			// Each button's `onPress` calls `onChange`, because only it receives the touch event.
			onValueChange={() => {}}
			buttons={buttons}
			style={styles.track}
		/>
	);
}

// Overrides each corner radius that Paper sets inline, so it must be an inline style too.
const segmentStyle = {
	minWidth: 0,
	borderWidth: 0,
	borderRadius: radius.input,
	borderTopLeftRadius: radius.input,
	borderTopRightRadius: radius.input,
	borderBottomLeftRadius: radius.input,
	borderBottomRightRadius: radius.input,
	overflow: "hidden",
} as const;

const useStyles = themedStyles((colors) => ({
	track: {
		borderWidth: 1,
		borderRadius: radius.card,
		borderColor: colors.border,
		backgroundColor: colors.raised,
	},
	// The margins take back Paper's padding, which would cut "Semana" short on a narrow phone.
	label: {
		fontFamily: fontFamily.semiBold,
		fontSize: 13,
		paddingVertical: 3,
		marginHorizontal: -16,
		maxWidth: 200,
	},
}));
