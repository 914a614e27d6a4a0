import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { themedStyles, useTheme } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Hint, Text } from "./Text";

interface EmptyStateProps {
	icon: IconName;
	title: string;
	hint?: string;
	/** The next step. */
	children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.state}>
			<View style={[layout.centered, styles.halo]}>
				<Icon name={icon} size={28} />
			</View>
			<Text variant="heading" style={layout.centeredText}>
				{title}
			</Text>
			{hint ? <Hint style={layout.centeredText}>{hint}</Hint> : null}
			{children}
		</View>
	);
}

export function Loading(): ReactNode {
	const t = useText();
	return (
		<ActivityIndicator
			aria-label={t("common.loading")}
			color={useTheme().colors.goldText}
			style={useStyles().state}
		/>
	);
}

const useStyles = themedStyles((colors) => ({
	state: {
		alignItems: "center",
		gap: space.gutter,
		paddingVertical: space.xl,
		paddingHorizontal: space.lg,
	},
	halo: { width: 64, height: 64, borderRadius: radius.round, backgroundColor: colors.goldWash },
}));
