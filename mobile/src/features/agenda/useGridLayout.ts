import type { PlacedCard } from "@halfmoon/domain/agenda/cardPlacement";
import {
	type AgendaColumn,
	createColumnLayoutCache,
	getVisibleHours,
} from "@halfmoon/domain/agenda/columnLayout";
import type { Book } from "@halfmoon/domain/book/book";
import { getDebtorIds } from "@halfmoon/domain/payments/accounts";
import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useBookIsWhole } from "../book/useBook";
import {
	arrangeColumns,
	arrangeMemberColumns,
	computeMemberColumnsWidth,
	computeMinuteHeight,
	type GridColumn,
	type Size,
	type TimeScale,
} from "./gridGeometry";
import type { ColumnKind } from "./usePageColumns";

export interface GridLayout {
	columns: readonly GridColumn[];
	columnKind: ColumnKind;
	/** The visible width. The columns scroll if `contentWidth` exceeds it. */
	width: number;
	contentWidth: number;
	scale: TimeScale;
	slotMinutes: number;
}

export function findGridCard(
	{ columns }: GridLayout,
	appointmentId: string | undefined,
): { card: PlacedCard; column: GridColumn } | undefined {
	return columns
		.flatMap((column) => column.layout.cards.map((card) => ({ card, column })))
		.find(({ card }) => card.appointment.id === appointmentId);
}

/** `scale` and each column's `layout` keep their identity across edits that do not change them. */
export function useGridLayout(
	book: Book,
	columns: readonly AgendaColumn[],
	columnKind: ColumnKind,
	{ width, height }: Size,
): GridLayout {
	const [layOutColumn] = useState(createColumnLayoutCache);
	// Debts are summed as months load, which spreads the work, but are only right once all have.
	const loadedDebtorIds = getDebtorIds(book);
	const debtorIds = useBookIsWhole() ? loadedDebtorIds : undefined;
	const layouts = useMemo(
		() => columns.map((column) => layOutColumn(book, column, debtorIds)),
		[book, columns, debtorIds, layOutColumn],
	);

	const { from, to } = getVisibleHours(book.owner, layouts);
	const minuteHeight = computeMinuteHeight(height, useWindowDimensions().fontScale);
	const scale = useMemo(() => ({ from, to, minuteHeight }), [from, to, minuteHeight]);
	const { slotMinutes } = book.owner;

	return useMemo(() => {
		const isByMember = columnKind === "member";
		const contentWidth = isByMember ? computeMemberColumnsWidth(layouts.length, width) : width;
		const arranged = isByMember
			? arrangeMemberColumns(layouts, contentWidth)
			: arrangeColumns(layouts, width);
		return { columns: arranged, columnKind, width, contentWidth, scale, slotMinutes };
	}, [layouts, columnKind, width, scale, slotMinutes]);
}
