import type { ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";

/** A client's alert, in full. */
export function AlertBanner({ text }: { text: string }): ReactNode {
	const t = useText();
	const styles = useStyles();
	return (
		<View
			accessible
			role="group"
			aria-label={t("booking.clientAlert", { text })}
			style={[layout.row, styles.banner]}
		>
			<Icon name="alert-circle" tone="error" size={18} />
			<Text variant="subheading" tone="error" style={layout.fill}>
				{text}
			</Text>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	banner: {
		paddingVertical: space.sm,
		paddingHorizontal: space.gutter,
		borderRadius: radius.input,
		backgroundColor: colors.errorWash,
	},
}));
