import { type ReactNode, useContext, useEffect } from "react";
import { View } from "react-native";
import { OpenRecordIdContext } from "../../context/PaneContext";
import { getCardRect } from "../../features/agenda/gridGeometry";
import type { ColumnScroll } from "../../features/agenda/useColumnScroll";
import { findGridCard, type GridLayout } from "../../features/agenda/useGridLayout";
import { themedStyles } from "../../theme/theme";
import { radius } from "../../theme/tokens";

interface OpenCardOutlineProps {
	grid: GridLayout;
	columnScroll: ColumnScroll | null;
}

/** Marks the appointment in a tablet's detail pane. As an overlay, it renders no card when it moves. */
export function OpenCardOutline({ grid, columnScroll }: OpenCardOutlineProps): ReactNode {
	const styles = useStyles();
	const match = findGridCard(grid, useContext(OpenRecordIdContext));
	const columnLeft = match?.column.left;

	// The pane narrows the grid, which can push the card's column out of view.
	useEffect(() => {
		if (columnLeft !== undefined) columnScroll?.revealColumn(columnLeft);
	}, [columnLeft, columnScroll]);

	if (!match) return null;
	const rect = getCardRect(grid.scale, match.column, match.card);
	return <View testID="openCardOutline" style={[styles.outline, rect]} />;
}

const useStyles = themedStyles((colors) => ({
	outline: {
		position: "absolute",
		borderWidth: 2,
		borderRadius: radius.small,
		borderColor: colors.goldText,
		pointerEvents: "none",
	},
}));
