import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useText } from "../../context/LocaleContext";
import { themedStyles } from "../../theme/theme";
import { radius, size, space, type Tone } from "../../theme/tokens";
import { useControlFill } from "./controlFill";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text, TIGHT_TEXT_SCALE } from "./Text";
import { Touchable } from "./Touchable";

interface AddButtonProps {
	label: string;
	onPress(): void;
}

interface IconButtonProps extends AddButtonProps {
	icon: IconName;
	tone?: Tone;
	/** Omits the soft gold fill. */
	borderless?: boolean;
	/** Accepts fast repeated taps. */
	repeatable?: boolean;
	disabled?: boolean;
	count?: number;
}

export function IconButton({
	icon,
	label,
	onPress,
	tone,
	borderless,
	repeatable,
	disabled,
	count = 0,
}: IconButtonProps): ReactNode {
	const controlFill = useControlFill();
	const styles = useStyles();
	return (
		<Touchable
			aria-label={label}
			disabled={disabled}
			repeatable={repeatable}
			onPress={() => onPress()}
			style={[layout.centered, styles.button, !borderless && controlFill]}
		>
			<Icon name={icon} tone={tone} />
			{count > 0 && (
				<View style={[layout.centered, styles.count]}>
					<Text
						variant="tag"
						tone="onGold"
						numberOfLines={1}
						maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
					>
						{count > 99 ? "99+" : count}
					</Text>
				</View>
			)}
		</Touchable>
	);
}

export function DeleteButton({ onPress }: { onPress(): void }): ReactNode {
	const t = useText();
	return (
		<IconButton
			borderless
			icon="trash-outline"
			tone="error"
			label={t("common.delete")}
			onPress={onPress}
		/>
	);
}

/** The floating action button. Set `withoutTabBar` on a stack screen, to clear the bottom inset. */
export function AddButton({
	label,
	onPress,
	withoutTabBar,
}: AddButtonProps & { withoutTabBar?: boolean }): ReactNode {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	return (
		<Touchable
			aria-label={label}
			onPress={() => onPress()}
			style={[layout.centered, styles.add, withoutTabBar && { bottom: insets.bottom + space.md }]}
		>
			<Icon name="add" tone="onGold" size={28} />
		</Touchable>
	);
}

/** The room that a list leaves at its end to scroll clear of the "+". */
export const ADD_BUTTON_CLEARANCE = size.addButton + space.lg;

const useStyles = themedStyles((colors) => ({
	button: { width: size.touch, height: size.touch, borderRadius: radius.card },
	count: {
		position: "absolute",
		top: -6,
		right: -6,
		minWidth: 20,
		height: 20,
		paddingHorizontal: space.xs,
		borderRadius: radius.round,
		backgroundColor: colors.gold,
	},
	add: {
		position: "absolute",
		right: space.gutter + space.sm,
		bottom: space.sm,
		width: size.addButton,
		height: size.addButton,
		borderRadius: radius.round,
		backgroundColor: colors.gold,
		boxShadow: "0 3px 10px rgba(0, 0, 0, 0.3)",
	},
}));
