import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { themedStyles } from "../../theme/theme";
import { radius, size, space } from "../../theme/tokens";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface ServiceOptionProps {
	name: string;
	durationMin: number | string;
	priceCents: number;
	isSelected: boolean;
	disabled?: boolean;
	onToggle(): void;
	style?: StyleProp<ViewStyle>;
}

export function ServiceOption({
	name,
	durationMin,
	priceCents,
	isSelected,
	disabled,
	onToggle,
	style,
}: ServiceOptionProps): ReactNode {
	const { t, format } = useLocale();
	const styles = useStyles();
	const detail = `${t("common.minutes", { count: durationMin })} · ${format.money(priceCents)}`;

	return (
		<Touchable
			role="checkbox"
			aria-label={`${name}, ${detail}`}
			aria-checked={isSelected}
			disabled={disabled}
			onPress={onToggle}
			style={[styles.option, isSelected && styles.selected, style]}
		>
			<Text variant="label" tone={isSelected ? "onGold" : "text"} numberOfLines={3}>
				{name}
			</Text>
			<Text variant="caption" tone={isSelected ? "onGold" : "muted"}>
				{detail}
			</Text>
		</Touchable>
	);
}

const useStyles = themedStyles((colors) => ({
	option: {
		justifyContent: "center",
		minHeight: size.touch,
		paddingVertical: space.xs,
		paddingHorizontal: 10,
		borderWidth: 1.5,
		borderRadius: radius.card,
		borderColor: "transparent",
		backgroundColor: colors.goldWash,
	},
	selected: { backgroundColor: colors.gold, borderColor: colors.goldText },
}));
