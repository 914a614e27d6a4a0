import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size } from "../../theme/tokens";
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
	const lineProps = { "aria-label": `${label}: ${value}`, style: [layout.row, styles.line] };
	const content = (
		<>
			<Text style={layout.fill}>{label}</Text>
			{onPress && <Icon name="pencil-outline" size={14} />}
			<Text variant="subheading">{value}</Text>
		</>
	);
	return onPress ? (
		<Touchable {...lineProps} onPress={() => onPress()}>
			{content}
		</Touchable>
	) : (
		<View {...lineProps} accessible role="group">
			{content}
		</View>
	);
}

const styles = StyleSheet.create({ line: { minHeight: size.touch } });
