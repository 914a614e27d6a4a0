import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme/tokens";

const MIN_COLUMN_WIDTH = 350;

/** Puts the two halves of `children` side by side where both fit, and otherwise stacks them. */
export function PanelColumns({ children }: { children: ReactNode }): ReactNode {
	const panels = Children.toArray(children);
	const middleIndex = Math.ceil(panels.length / 2);
	return (
		<View style={styles.columns}>
			<View style={styles.column}>{panels.slice(0, middleIndex)}</View>
			<View style={styles.column}>{panels.slice(middleIndex)}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	columns: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: space.sm },
	column: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH, gap: space.sm },
});
