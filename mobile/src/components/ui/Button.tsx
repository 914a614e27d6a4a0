import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { themedStyles, useTheme } from "../../theme/theme";
import { radius, size, space, type Tone } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const tones = {
	primary: "onGold",
	secondary: "goldText",
	plain: "goldText",
	destructive: "error",
} satisfies Record<string, Tone>;

export interface ButtonProps {
	label: string;
	/** Where the label alone does not say what it acts on. */
	accessibilityLabel?: string;
	onPress(): void;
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
	const tone = tones[kind];
	return (
		<Touchable
			aria-label={accessibilityLabel ?? label}
			aria-busy={busy}
			disabled={disabled}
			onPress={() => onPress()}
			style={[styles.button, styles[kind], style]}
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
		paddingHorizontal: space.gutter,
		paddingVertical: space.xs,
		borderRadius: radius.card,
	},
	primary: { backgroundColor: colors.gold, minHeight: 48, paddingHorizontal: space.md },
	secondary: { borderWidth: 1, borderColor: colors.outline },
	destructive: { borderWidth: 1, borderColor: colors.error },
	plain: { paddingHorizontal: space.sm },
	label: { flexShrink: 1, textAlign: "center" },
}));
