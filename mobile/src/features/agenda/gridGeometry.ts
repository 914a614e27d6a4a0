import type { PlacedCard } from "@halfmoon/domain/agenda/cardPlacement";
import { type ColumnLayout, isClosedAndEmpty } from "@halfmoon/domain/agenda/columnLayout";
import type { MinuteRange } from "@halfmoon/domain/agenda/minuteRange";
import { clamp } from "react-native-reanimated";

/** Upper bound on the system font scale, for both row height and card text. */
export const GRID_MAX_FONT_SCALE = 1.5;
/** The space above the first hour line and below the last, which their labels need. */
export const GRID_VERTICAL_PADDING = 10;
export const WEEK_HEADER_HEIGHT = 48;
/** Narrower cards and columns use the Week view's compact text. */
export const MEDIUM_CARD_MIN_WIDTH = 84;
export const WIDE_CARD_MIN_WIDTH = 215;

const FITTED_HOUR_COUNT = 9;
const MIN_HOUR_HEIGHT = 52;
const MAX_HOUR_HEIGHT = 60;
const COLLAPSED_COLUMN_WIDTH = 24;
const CARD_GAP = 1;

export interface Size {
	width: number;
	height: number;
}

/** A column's horizontal extent within the grid. */
export interface ColumnFrame {
	left: number;
	width: number;
}

export interface Rect extends ColumnFrame, Size {
	top: number;
}

export interface GridColumn extends ColumnFrame {
	layout: ColumnLayout;
	isCollapsed: boolean;
}

/** Maps the wall-clock minutes of the visible hours to vertical offsets. */
export interface TimeScale extends MinuteRange {
	minuteHeight: number;
}

/** Fits a nine-hour day in `pageHeight`, within the bounds at which cards stay legible. */
export function computeMinuteHeight(pageHeight: number, fontScale: number): number {
	const gridHeight = pageHeight - WEEK_HEADER_HEIGHT - 2 * GRID_VERTICAL_PADDING;
	const hourHeight = clamp(
		Math.floor(gridHeight / FITTED_HOUR_COUNT),
		MIN_HOUR_HEIGHT,
		MAX_HOUR_HEIGHT,
	);
	return (hourHeight / 60) * clamp(fontScale, 1, GRID_MAX_FONT_SCALE);
}

/** Collapses the empty closed columns, and shares the rest of `gridWidth` among the others. */
export function arrangeColumns(layouts: readonly ColumnLayout[], gridWidth: number): GridColumn[] {
	const collapsed = layouts.every(isClosedAndEmpty) ? [] : layouts.filter(isClosedAndEmpty);
	const sharedWidth = gridWidth - collapsed.length * COLLAPSED_COLUMN_WIDTH;
	const fullWidth = sharedWidth / (layouts.length - collapsed.length);

	const columns: GridColumn[] = [];
	let left = 0;
	for (const layout of layouts) {
		const isCollapsed = collapsed.includes(layout);
		const width = isCollapsed ? COLLAPSED_COLUMN_WIDTH : fullWidth;
		columns.push({ layout, isCollapsed, left, width });
		left += width;
	}
	return columns;
}

export function getMinuteOffset(scale: TimeScale, minute: number): number {
	return (minute - scale.from) * scale.minuteHeight;
}

export function getRangeRect(
	scale: TimeScale,
	{ left, width }: ColumnFrame,
	{ from, to }: MinuteRange,
): Rect {
	return {
		left,
		width,
		top: getMinuteOffset(scale, from),
		height: (to - from) * scale.minuteHeight,
	};
}

export function getCardRect(scale: TimeScale, frame: ColumnFrame, card: PlacedCard): Rect {
	const laneWidth = frame.width / card.laneCount;
	const { top, height } = getRangeRect(scale, frame, card);
	return {
		top,
		left: frame.left + card.lane * laneWidth,
		width: laneWidth - CARD_GAP,
		height: height - CARD_GAP,
	};
}
