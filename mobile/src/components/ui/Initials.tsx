import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { layout } from "./layout";
import { Text } from "./Text";

interface InitialsProps {
	name: string;
	large?: boolean;
	small?: boolean;
}

export function Initials({ name, large, small }: InitialsProps): ReactNode {
	const styles = useStyles();
	const [first = "", ...others] = name.split(" ").map(([initial]) => initial);
	const regularVariant = small ? "tag" : "label";
	return (
		<View
			aria-hidden
			style={[layout.centered, styles.ring, large && styles.large, small && styles.small]}
		>
			<Text variant={large ? "title" : regularVariant} tone="goldText" allowFontScaling={false}>
				{(first + (others.at(-1) ?? "")).toUpperCase()}
			</Text>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	ring: {
		width: 40,
		height: 40,
		borderWidth: 2,
		borderRadius: radius.round,
		borderColor: colors.gold,
		backgroundColor: colors.card,
	},
	small: { width: 30, height: 30 },
	large: { width: 56, height: 56 },
}));
