import type { ReactNode } from "react";
import {
	// eslint-disable-next-line no-restricted-imports -- Every other control is built on this one.
	Pressable,
	StyleSheet,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import { guardPress } from "./doubleTapGuard";

export interface TouchableProps extends Omit<PressableProps, "style"> {
	style?: StyleProp<ViewStyle>;
	/** Accepts every one of several fast taps, as a stepper or a date arrow must. */
	repeatable?: boolean;
}

/** The base of every control. It dims while pressed, and ignores the second tap of a double tap. */
export function Touchable({ style, repeatable, onPress, ...rest }: TouchableProps): ReactNode {
	return (
		<Pressable
			role="button"
			{...rest}
			onPress={onPress && guardPress(onPress, { repeatable })}
			style={({ pressed }) => [style, (pressed || rest.disabled) && styles.dimmed]}
		/>
	);
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
