import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { themedStyles, useTheme } from "../../theme/theme";
import { radius, size, space, type Tone } from "../../theme/tokens";
import { useControlFill } from "./controlFill";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const tones = {
	primary: "onGold",
	secondary: "text",
	plain: "goldText",
	destructive: "error",
	plainDestructive: "error",
} satisfies Record<string, Tone>;

export interface ButtonProps {
	label: string;
	/** Where the label alone does not say what it acts on. */
	accessibilityLabel?: string;
	onPress(): void;
	/** One `primary` a screen. The `plain` kinds are text, for rare actions. */
	kind?: keyof typeof tones;
	icon?: IconName;
	busy?: boolean;
	disabled?: boolean;
	style?: StyleProp<ViewStyle>;
}

export function Button({
	label,
	accessibilityLabel,
	onPress,
	kind = "secondary",
	icon,
	busy,
	disabled,
	style,
}: ButtonProps): ReactNode {
	const styles = useStyles();
	const { colors } = useTheme();
	const controlFill = useControlFill();
	const tone = tones[kind];
	return (
		<Touchable
			aria-label={accessibilityLabel ?? label}
			aria-busy={busy}
			disabled={disabled}
			onPress={() => onPress()}
			style={[styles.button, styles[kind], kind === "secondary" && controlFill, style]}
		>
			{busy ? (
				<ActivityIndicator color={colors[tone]} aria-hidden />
			) : (
				icon && <Icon name={icon} tone={tone} size={18} />
			)}
			<Text variant={kind === "primary" ? "heading" : "label"} tone={tone} style={styles.label}>
				{label}
			</Text>
		</Touchable>
	);
}

const useStyles = themedStyles((colors) => ({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		minHeight: size.touch,
		minWidth: size.touch,
		maxWidth: "100%",
		paddingHorizontal: 14,
		paddingVertical: space.xs,
		borderRadius: radius.card,
	},
	primary: { backgroundColor: colors.gold, minHeight: 48, paddingHorizontal: space.md },
	secondary: { borderRadius: size.touch / 2 },
	destructive: { backgroundColor: colors.errorWash, minHeight: 48 },
	plain: { paddingHorizontal: space.sm },
	plainDestructive: { paddingHorizontal: space.sm },
	label: { flexShrink: 1, textAlign: "center" },
}));
