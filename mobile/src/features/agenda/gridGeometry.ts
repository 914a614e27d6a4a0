import type { PlacedCard, MinuteRange } from "@halfmoon/domain/agenda/layout";
import { clamp } from "react-native-reanimated";

const HOUR_HEIGHT = 80;
export const HOUR_LABEL_WIDTH = 46;
export const GRID_RIGHT_PADDING = 6;
/** Upper bound on the system font scale, for both row height and card text. */
export const GRID_MAX_FONT_SCALE = 1.5;

export interface Rect {
	left: number;
	top: number;
	width: number;
	height: number;
}

/** Maps column indexes and wall-clock minutes to layout coordinates. */
export interface GridGeometry {
	minuteRange: MinuteRange;
	columnCount: number;
	columnWidth: number;
	minuteHeight: number;
	height: number;
}

export function computeGridGeometry(
	minuteRange: MinuteRange,
	columnCount: number,
	panelWidth: number,
	fontScale: number,
): GridGeometry {
	const minuteHeight = (HOUR_HEIGHT / 60) * clamp(fontScale, 1, GRID_MAX_FONT_SCALE);
	return {
		minuteRange,
		columnCount,
		minuteHeight,
		columnWidth: (panelWidth - HOUR_LABEL_WIDTH - GRID_RIGHT_PADDING) / columnCount,
		height: (minuteRange.to - minuteRange.from) * minuteHeight,
	};
}

/** The y offset of `minute`, clamped to the grid. */
export function getMinuteOffset(
	{ minuteRange, minuteHeight }: GridGeometry,
	minute: number,
): number {
	return (clamp(minute, minuteRange.from, minuteRange.to) - minuteRange.from) * minuteHeight;
}

export function getRangeRect(
	grid: GridGeometry,
	columnIndex: number,
	{ from, to, lane = 0, lanes = 1 }: MinuteRange & Partial<PlacedCard>,
): Rect {
	const laneWidth = grid.columnWidth / lanes;
	const top = getMinuteOffset(grid, from);
	return {
		left: columnIndex * grid.columnWidth + lane * laneWidth,
		top,
		width: laneWidth - 2,
		height: Math.max(0, getMinuteOffset(grid, to) - top - 1),
	};
}
