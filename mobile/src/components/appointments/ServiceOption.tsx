import { memo, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { themedStyles } from "../../theme/theme";
import { radius, size, space } from "../../theme/tokens";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface ServiceOptionProps {
	serviceId: string;
	name: string;
	durationMin: number | string;
	priceCents: number;
	isSelected: boolean;
	disabled?: boolean;
	onChangeCount(serviceId: string, count: number): void;
	style?: StyleProp<ViewStyle>;
}

export const ServiceOption = memo(function ServiceOption({
	serviceId,
	name,
	durationMin,
	priceCents,
	isSelected,
	disabled,
	onChangeCount,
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
			onPress={() => onChangeCount(serviceId, isSelected ? 0 : 1)}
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
});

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
