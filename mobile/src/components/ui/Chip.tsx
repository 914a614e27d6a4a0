import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { themedStyles } from "../../theme/theme";
import { radius, size, space } from "../../theme/tokens";
import { useControlFill } from "./controlFill";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
	label: string;
	accessibilityLabel?: string;
	onPress(): void;
	role?: "button" | "checkbox" | "radio";
	checked?: boolean;
	swatch?: string | null;
	icon?: IconName;
	/** Drawn as text until it is checked, for a rare choice. */
	plain?: boolean;
	style?: StyleProp<ViewStyle>;
}

export function Chip({
	label,
	accessibilityLabel,
	onPress,
	role = "button",
	checked,
	swatch,
	icon,
	plain,
	style,
}: ChipProps): ReactNode {
	const styles = useStyles();
	const controlFill = useControlFill();
	const uncheckedTone = plain ? "goldText" : "text";
	const tone = checked ? "onGold" : uncheckedTone;
	return (
		<Touchable
			role={role}
			aria-label={accessibilityLabel ?? label}
			aria-checked={checked}
			onPress={() => onPress()}
			style={[styles.chip, checked ? styles.checked : !plain && controlFill, style]}
		>
			{swatch ? <View style={[styles.swatch, { backgroundColor: swatch }]} /> : null}
			{icon && <Icon name={icon} tone={tone} size={18} />}
			<Text variant="label" tone={tone} style={layout.shrink}>
				{label}
			</Text>
		</Touchable>
	);
}

interface ChipChoiceProps<Value> {
	label: string;
	options: readonly (Pick<ChipProps, "label" | "accessibilityLabel" | "swatch"> & {
		value: Value;
	})[];
	value: Value;
	onChange(value: Value): void;
	/** Lays short options out in this many columns, or fewer if large text needs the room. */
	columnCount?: number;
}

/** One choice among a few. */
export function ChipChoice<Value>({
	label,
	options,
	value,
	onChange,
	columnCount,
}: ChipChoiceProps<Value>): ReactNode {
	const cellStyle: ViewStyle | undefined = columnCount
		? { flexGrow: 1, minWidth: `${100 / (columnCount + 1)}%`, paddingHorizontal: space.xs }
		: undefined;
	return (
		<View role="radiogroup" aria-label={label} style={layout.wrap}>
			{options.map(({ value: option, ...chip }) => (
				<Chip
					key={String(option)}
					{...chip}
					role="radio"
					style={cellStyle}
					checked={option === value}
					onPress={() => onChange(option)}
				/>
			))}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	chip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		maxWidth: "100%",
		minWidth: size.touch,
		minHeight: size.touch,
		paddingVertical: space.xs,
		paddingHorizontal: space.gutter,
		borderWidth: 1.5,
		borderRadius: size.touch / 2,
		borderColor: "transparent",
	},
	checked: { backgroundColor: colors.gold, borderColor: colors.goldText },
	swatch: { width: 12, height: 12, borderRadius: radius.round },
}));
