import type { PlacedCard } from "@halfmoon/domain/agenda/layout";
import { useCallback, useEffect, useRef, useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { getRangeRect, type GridGeometry } from "./gridGeometry";
import type { ScrollController } from "./useScrollController";

const LONG_PRESS_MS = 300;
const AUTO_SCROLL_INTERVAL_MS = 120;

export interface DraggableCard {
	card: PlacedCard;
	columnIndex: number;
}

/** The dragged card, with the column and start minute that a drop would give it. */
export interface DropTarget {
	source: DraggableCard;
	columnIndex: number;
	minute: number;
}

/** Pointer coordinates are relative to the grid. */
interface ActiveDrag {
	source: DraggableCard;
	startY: number;
	x: number;
	y: number;
}

interface CardDragOptions {
	draggableCards: readonly DraggableCard[];
	grid: GridGeometry;
	slotMinutes: number;
	scrollController: ScrollController;
	onDrop(target: DropTarget): void;
}

function computeDropTarget(
	{ source, startY, x, y }: ActiveDrag,
	grid: GridGeometry,
	slotMinutes: number,
): DropTarget {
	const columnIndex = clamp(Math.floor(x / grid.columnWidth), 0, grid.columnCount - 1);
	const deltaMinutes = (y - startY) / grid.minuteHeight;
	// Under half a slot there is no snapping, so a start between two slots is preserved.
	if (Math.abs(deltaMinutes) < slotMinutes / 2)
		return { source, columnIndex, minute: source.card.from };

	const snappedMinute = Math.round((source.card.from + deltaMinutes) / slotMinutes) * slotMinutes;
	const { from, to } = grid.minuteRange;
	return { source, columnIndex, minute: clamp(snappedMinute, from, to - slotMinutes) };
}

/** Long-press drag. The grid has one gesture with hit testing, as one per card slows rendering. */
export function useCardDrag({
	draggableCards,
	grid,
	slotMinutes,
	scrollController,
	onDrop,
}: CardDragOptions): { gesture: PanGesture; dropTarget: DropTarget | null } {
	const activeDrag = useRef<ActiveDrag | null>(null);
	const [dropTarget, setDropTarget] = useState<DropTarget | null>(null);

	const updateDrag = useCallback(
		(x: number, y: number): void => {
			if (!activeDrag.current) return;
			activeDrag.current = { ...activeDrag.current, x, y };
			const next = computeDropTarget(activeDrag.current, grid, slotMinutes);
			setDropTarget((previous) =>
				previous?.minute === next.minute && previous.columnIndex === next.columnIndex
					? previous
					: next,
			);
		},
		[grid, slotMinutes],
	);

	const startDrag = (cardIndex: number, x: number, y: number): void => {
		const source = draggableCards[cardIndex];
		if (!source) return;
		activeDrag.current = { source, startY: y, x, y };
		updateDrag(x, y);
	};

	const endDrag = (isDropped: boolean): void => {
		if (activeDrag.current && isDropped)
			onDrop(computeDropTarget(activeDrag.current, grid, slotMinutes));
		activeDrag.current = null;
		setDropTarget(null);
	};

	const isDragging = dropTarget !== null;
	useEffect(() => {
		if (!isDragging) return;
		const timer = setInterval(() => {
			if (!activeDrag.current) return;
			const { x, y } = activeDrag.current;
			updateDrag(x, y + scrollController.scrollIfNearEdge(y));
		}, AUTO_SCROLL_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [isDragging, updateDrag, scrollController]);

	const cardRects = draggableCards.map(({ card, columnIndex }) =>
		getRangeRect(grid, columnIndex, card),
	);
	const findCardIndex = (x: number, y: number): number => {
		"worklet";
		return cardRects.findIndex(
			({ left, top, width, height }) =>
				x >= left && x <= left + width && y >= top && y <= top + height,
		);
	};

	const gesture = Gesture.Pan()
		.withTestId("cardDrag")
		.activateAfterLongPress(LONG_PRESS_MS)
		.onTouchesDown(({ changedTouches }, stateManager) => {
			const touch = changedTouches[0];
			if (!touch || findCardIndex(touch.x, touch.y) < 0) stateManager.fail();
		})
		.onStart(({ x, y }) => scheduleOnRN(startDrag, findCardIndex(x, y), x, y))
		.onUpdate(({ x, y }) => scheduleOnRN(updateDrag, x, y))
		.onEnd((_event, isDropped) => scheduleOnRN(endDrag, isDropped));

	return { gesture, dropTarget };
}
