import type { ReactNode } from "react";
import {
	Pressable,
	StyleSheet,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style"> {
	style?: StyleProp<ViewStyle>;
}

/** A button that shows that it is pressed. */
export function Touchable({ style, ...rest }: TouchableProps): ReactNode {
	return (
		<Pressable
			role="button"
			{...rest}
			style={({ pressed }) => [style, (pressed || rest.disabled) && styles.dimmed]}
		/>
	);
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
