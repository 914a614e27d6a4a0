import type { PlacedCard } from "@halfmoon/domain/agenda/cardPlacement";
import { getColumnKey } from "@halfmoon/domain/agenda/columnLayout";
import { isScheduled } from "@halfmoon/domain/appointments/lookup";
import { toLocalDate, getWallMinutes } from "@halfmoon/domain/calendar/days";
import { clamp } from "react-native-reanimated";
import type { ColumnFrame, GridColumn } from "./gridGeometry";
import type { GridLayout } from "./useGridLayout";

/** Vertical movement below this many points leaves the start unchanged, even between two slots. */
const VERTICAL_DEAD_ZONE = 9;

/** A drag pages the columns once it has moved this far sideways, and is this close to that edge. */
const HORIZONTAL_EDGE_WIDTH = 24;

export interface Point {
	x: number;
	y: number;
}

export interface DraggableCard {
	card: PlacedCard;
	column: GridColumn;
}

/** `origin` and `pointer` are relative to the grid. */
export interface ActiveDrag {
	source: DraggableCard;
	origin: Point;
	pointer: Point;
}

/** The dragged card, with the column and start minute that a drop would give it. */
export interface DropTarget {
	source: DraggableCard;
	column: GridColumn;
	minute: number;
	isMoved: boolean;
}

export function listDraggableCards({ columns }: GridLayout): DraggableCard[] {
	return columns.flatMap((column) =>
		column.layout.cards
			.filter(({ appointment }) => isScheduled(appointment))
			.filter(({ appointment }) => toLocalDate(appointment.start) === column.layout.column.day)
			.map((card) => ({ card, column })),
	);
}

export function hasMovedVertically({ origin, pointer }: ActiveDrag): boolean {
	return Math.abs(pointer.y - origin.y) >= VERTICAL_DEAD_ZONE;
}

/** The edge of `viewport` that the drag has reached: 1 for the right, -1 for the left, else 0. */
export function findReachedEdge({ origin, pointer }: ActiveDrag, viewport: ColumnFrame): number {
	if (Math.abs(pointer.x - origin.x) < HORIZONTAL_EDGE_WIDTH) return 0;
	if (pointer.x < viewport.left + HORIZONTAL_EDGE_WIDTH) return -1;
	return pointer.x > viewport.left + viewport.width - HORIZONTAL_EDGE_WIDTH ? 1 : 0;
}

/** Follows the column's centre and not the pointer, so it does not matter where the card is held. */
function findTargetColumn(
	{ source, origin, pointer }: ActiveDrag,
	{ columns }: GridLayout,
): GridColumn {
	const centerX = source.column.left + source.column.width / 2 + pointer.x - origin.x;
	const column =
		columns.find(({ left, width }) => centerX < left + width) ?? columns.at(-1) ?? source.column;
	const { member } = column.layout;
	const isHandOver = member.id !== source.column.layout.member.id;
	return isHandOver && member.archived ? source.column : column;
}

export function computeDropTarget(drag: ActiveDrag, grid: GridLayout): DropTarget {
	const { source, origin, pointer } = drag;
	const { scale, slotMinutes } = grid;
	const startMinute = getWallMinutes(source.card.appointment.start);
	const draggedMinute = startMinute + (pointer.y - origin.y) / scale.minuteHeight;
	const snappedMinute = Math.round(draggedMinute / slotMinutes) * slotMinutes;
	const minute = hasMovedVertically(drag)
		? clamp(snappedMinute, scale.from, scale.to - slotMinutes)
		: startMinute;

	const column = findTargetColumn(drag, grid);
	const isSameColumn =
		getColumnKey(column.layout.column) === getColumnKey(source.column.layout.column);
	return { source, column, minute, isMoved: !isSameColumn || minute !== startMinute };
}
