import type { PlacedCard } from "@halfmoon/domain/agenda/cardPlacement";
import { type ColumnLayout, hasAppointments } from "@halfmoon/domain/agenda/columnLayout";
import type { MinuteRange } from "@halfmoon/domain/agenda/minuteRange";
import {
	findOpeningMinute,
	findRescheduledCard,
	isInView,
	listCardsFromTop,
	SCROLL_MARGIN_MINUTES,
} from "@halfmoon/domain/agenda/scrollTarget";
import { useLayoutEffect, useRef } from "react";
import type { AgendaRequest } from "../../navigation/routes";
import { getMinuteOffset, GRID_VERTICAL_PADDING } from "./gridGeometry";
import type { ColumnScroll } from "./useColumnScroll";
import { findGridCard, type GridLayout } from "./useGridLayout";
import type { ScrollController } from "./useScrollController";

interface AutoScrollOptions {
	grid: GridLayout;
	viewportHeight: number;
	scrollController: ScrollController;
	columnScroll: ColumnScroll | null;
	isVisible: boolean;
	/** True while another screen or tab has the focus. */
	isCovered: boolean;
	request: AgendaRequest | undefined;
}

interface ShownState extends Pick<AutoScrollOptions, "request" | "isCovered"> {
	layouts: readonly ColumnLayout[];
}

/** Scrolls a page to its first appointment when it opens, and to one that was just booked or moved. */
export function useAutoScroll({
	grid,
	viewportHeight,
	scrollController,
	columnScroll,
	isVisible,
	isCovered,
	request,
}: AutoScrollOptions): void {
	const { columns, scale } = grid;
	const layouts = columns.map(({ layout }) => layout);
	const lastShown = useRef<ShownState | null>(null);

	const getViewport = (offset: number): MinuteRange => {
		const from = scale.from + offset / scale.minuteHeight;
		return { from, to: from + (viewportHeight - GRID_VERTICAL_PADDING) / scale.minuteHeight };
	};
	const scrollToMinute = (minute: number): void => {
		const isWholeGridInView = getViewport(0).to >= scale.to;
		scrollController.scrollToOffset(isWholeGridInView ? 0 : getMinuteOffset(scale, minute));
	};
	const revealCard = (card: PlacedCard | undefined): void => {
		const column = card && findGridCard(grid, card.appointment.id)?.column;
		if (column) columnScroll?.revealColumn(column.left);
		if (!card || isInView(card, getViewport(scrollController.getOffset()))) return;
		scrollToMinute(card.from - SCROLL_MARGIN_MINUTES);
	};

	const scrollOnOpen = (): void => {
		scrollToMinute(findOpeningMinute(layouts, getViewport(0), new Date().toISOString()));
		const cards = listCardsFromTop(layouts);
		revealCard(cards.find(({ appointment }) => appointment.id === request?.appointmentId));
	};

	// Not `useEffectEvent`: in React 19.2 it keeps its first closure inside a `memo` component.
	useLayoutEffect(() => {
		const previous = lastShown.current;
		// Beside a tablet's detail pane, a page can open without the focus.
		if (!isVisible || (isCovered && previous)) {
			lastShown.current = isVisible && previous ? { ...previous, isCovered } : null;
			return;
		}
		lastShown.current = { layouts, request, isCovered };

		if (!previous || (request && request !== previous.request)) {
			scrollOnOpen();
		} else if (previous.isCovered) {
			revealCard(findRescheduledCard(previous.layouts, layouts));
		} else if (!previous.layouts.some(hasAppointments) && layouts.some(hasAppointments)) {
			// After sign-in, a page is visible before its appointments have been downloaded.
			scrollOnOpen();
		}
	});
}
