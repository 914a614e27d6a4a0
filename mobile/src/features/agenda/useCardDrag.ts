import { useCallback, useEffect, useRef, useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import {
	type ActiveDrag,
	computeDropTarget,
	type DropTarget,
	findReachedEdge,
	hasMovedVertically,
	listDraggableCards,
} from "./dropTarget";
import { getCardRect } from "./gridGeometry";
import type { ColumnScroll } from "./useColumnScroll";
import type { GridLayout } from "./useGridLayout";
import type { ScrollController } from "./useScrollController";

const LONG_PRESS_MS = 300;
const AUTO_SCROLL_INTERVAL_MS = 120;
const COLUMN_SCROLL_INTERVAL_MS = 500;

interface CardDragOptions {
	grid: GridLayout;
	scrollController: ScrollController;
	columnScroll: ColumnScroll | null;
	testId: string;
	onDrop(target: DropTarget): void;
}

/** Long-press drag. The grid has one gesture with hit testing, as one per card slows rendering. */
export function useCardDrag({
	grid,
	scrollController,
	columnScroll,
	testId,
	onDrop,
}: CardDragOptions): {
	gesture: PanGesture;
	dropTarget: DropTarget | null;
} {
	const activeDrag = useRef<ActiveDrag | null>(null);
	const [dropTarget, setDropTarget] = useState<DropTarget | null>(null);
	const draggableCards = listDraggableCards(grid);

	// The card is chosen on touch-down, since the finger may drift off it during the long press.
	const beginDrag = (cardIndex: number, x: number, y: number): void => {
		const source = draggableCards[cardIndex];
		activeDrag.current = source ? { source, origin: { x, y }, pointer: { x, y } } : null;
	};

	const updateDrag = useCallback(
		(x: number, y: number): void => {
			if (!activeDrag.current) return;
			activeDrag.current = { ...activeDrag.current, pointer: { x, y } };
			const next = computeDropTarget(activeDrag.current, grid);
			setDropTarget((previous) =>
				previous?.minute === next.minute && previous.column === next.column ? previous : next,
			);
		},
		[grid],
	);

	const endDrag = (isDropped: boolean): void => {
		if (activeDrag.current && isDropped) onDrop(computeDropTarget(activeDrag.current, grid));
		activeDrag.current = null;
		setDropTarget(null);
	};

	const isDragging = dropTarget !== null;
	useEffect(() => {
		if (!isDragging) return;
		const timer = setInterval(() => {
			if (!activeDrag.current || !hasMovedVertically(activeDrag.current)) return;
			const { x, y } = activeDrag.current.pointer;
			updateDrag(x, y + scrollController.scrollIfNearEdge(y));
		}, AUTO_SCROLL_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [isDragging, updateDrag, scrollController]);

	useEffect(() => {
		if (!isDragging || !columnScroll) return;
		const timer = setInterval(() => {
			if (!activeDrag.current) return;
			const viewport = { left: columnScroll.getOffset(), width: grid.width };
			const distance = findReachedEdge(activeDrag.current, viewport) * columnScroll.columnPitch;
			const { x, y } = activeDrag.current.pointer;
			if (distance !== 0) updateDrag(x + columnScroll.scrollByDistance(distance, false), y);
		}, COLUMN_SCROLL_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [isDragging, updateDrag, columnScroll, grid.width]);

	const cardRects = draggableCards.map(({ card, column }) => getCardRect(grid.scale, column, card));
	const findCardIndex = (x: number, y: number): number => {
		"worklet";
		return cardRects.findIndex(
			({ left, top, width, height }) =>
				x >= left && x <= left + width && y >= top && y <= top + height,
		);
	};

	const gesture = Gesture.Pan()
		.withTestId(testId)
		.activateAfterLongPress(LONG_PRESS_MS)
		.onTouchesDown(({ changedTouches }, stateManager) => {
			const touch = changedTouches[0];
			if (!touch || findCardIndex(touch.x, touch.y) < 0) stateManager.fail();
		})
		.onBegin(({ x, y }) => scheduleOnRN(beginDrag, findCardIndex(x, y), x, y))
		.onStart(({ x, y }) => scheduleOnRN(updateDrag, x, y))
		.onUpdate(({ x, y }) => scheduleOnRN(updateDrag, x, y))
		.onEnd((_event, isDropped) => scheduleOnRN(endDrag, isDropped));

	return { gesture, dropTarget };
}
