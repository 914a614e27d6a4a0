import type { PlacedCard } from "@halfmoon/domain/agenda/cardPlacement";
import { type ColumnLayout, isClosedAndEmpty } from "@halfmoon/domain/agenda/columnLayout";
import type { MinuteRange } from "@halfmoon/domain/agenda/minuteRange";
import { clamp } from "react-native-reanimated";

/** Upper bound on the system font scale, for both row height and card text. */
export const GRID_MAX_FONT_SCALE = 1.5;
/** The space above the first hour line and below the last, which their labels need. */
export const GRID_VERTICAL_PADDING = 10;
export const COLUMN_HEADER_HEIGHT = 48;
export const MEMBER_PICKER_HEIGHT = 52;
/** A page taller than any phone's lets its rows grow to fill it. */
export const TALL_PAGE_MIN_HEIGHT = 720;
/** Narrower cards and columns use the Week view's compact text. */
export const MEDIUM_CARD_MIN_WIDTH = 84;
export const WIDE_CARD_MIN_WIDTH = 215;

const FITTED_HOUR_COUNT = 9;
const MIN_HOUR_HEIGHT = 52;
const MAX_HOUR_HEIGHT = 60;
const TALL_PAGE_MAX_HOUR_HEIGHT = 120;
const MIN_VISIBLE_MEMBER_COUNT = 3;
const PREFERRED_MEMBER_COLUMN_WIDTH = 130;
const MEMBER_COLUMN_GAP = 2;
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
	const gridHeight = pageHeight - COLUMN_HEADER_HEIGHT - 2 * GRID_VERTICAL_PADDING;
	const hourHeight = clamp(
		Math.floor(gridHeight / FITTED_HOUR_COUNT),
		MIN_HOUR_HEIGHT,
		pageHeight >= TALL_PAGE_MIN_HEIGHT ? TALL_PAGE_MAX_HOUR_HEIGHT : MAX_HOUR_HEIGHT,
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

/** The total width of `memberCount` columns, of which a whole number fill `gridWidth`. */
export function computeMemberColumnsWidth(memberCount: number, gridWidth: number): number {
	const fittingCount = Math.floor(gridWidth / PREFERRED_MEMBER_COLUMN_WIDTH);
	const visibleCount = Math.min(memberCount, Math.max(MIN_VISIBLE_MEMBER_COUNT, fittingCount));
	return (gridWidth / visibleCount) * memberCount;
}

export function arrangeMemberColumns(
	layouts: readonly ColumnLayout[],
	contentWidth: number,
): GridColumn[] {
	const pitch = contentWidth / layouts.length;
	return layouts.map((layout, index) => ({
		layout,
		isCollapsed: false,
		left: index * pitch,
		width: pitch - MEMBER_COLUMN_GAP,
	}));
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
