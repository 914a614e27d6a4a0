import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, space } from "../../theme/tokens";
import type { Figure } from "../ui/Figures";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface BillLineProps extends Figure {
	/** Opens the line for editing. */
	onPress?(): void;
}

export function BillLine({ label, value, onPress }: BillLineProps): ReactNode {
	const accessibilityLabel = `${label}: ${value}`;
	const content = (
		<>
			<Text style={layout.fill}>{label}</Text>
			{onPress && <Icon name="create-outline" size={16} />}
			<Text variant="subheading">{value}</Text>
		</>
	);
	return onPress ? (
		<Touchable
			aria-label={accessibilityLabel}
			style={[layout.row, styles.pressable]}
			onPress={() => onPress()}
		>
			{content}
		</Touchable>
	) : (
		<View
			aria-label={accessibilityLabel}
			style={[layout.row, styles.readOnly]}
			accessible
			role="group"
		>
			{content}
		</View>
	);
}

const styles = StyleSheet.create({
	pressable: { minHeight: size.touch },
	readOnly: { paddingBottom: space.sm },
});
