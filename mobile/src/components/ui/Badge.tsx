import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../theme/theme";
import { radius, space, type Tone } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";

export interface BadgeProps {
	label: string;
	tone: Tone;
	icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
	const { colors } = useTheme();
	return (
		<View style={[styles.badge, { borderColor: colors[tone], backgroundColor: colors.card }]}>
			{icon && <Icon name={icon} tone={tone} size={12} />}
			<Text variant="tag" tone={tone} style={layout.shrink}>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.xs,
		maxWidth: "100%",
		paddingHorizontal: space.sm,
		paddingVertical: 1,
		borderWidth: 1,
		borderRadius: radius.round,
	},
});
