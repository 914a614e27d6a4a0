import type { ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Text } from "../ui/Text";

/** A message's text as the client will read it. */
export function MessageBubble({ text }: { text: string }): ReactNode {
	const t = useText();
	const styles = useStyles();
	return (
		<View role="group" aria-label={t("messages.preview")} style={styles.bubble}>
			<Text>{text}</Text>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	bubble: {
		padding: space.gutter,
		borderRadius: radius.card,
		borderBottomRightRadius: space.xs,
		backgroundColor: colors.divider,
	},
}));
