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
	computeMinuteHeight,
	type GridColumn,
	type Size,
	type TimeScale,
} from "./gridGeometry";

export interface GridLayout {
	columns: readonly GridColumn[];
	scale: TimeScale;
	slotMinutes: number;
}

/** `scale` and each column's `layout` keep their identity across edits that do not change them. */
export function useGridLayout(
	book: Book,
	columns: readonly AgendaColumn[],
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

	return useMemo(
		() => ({ columns: arrangeColumns(layouts, width), scale, slotMinutes }),
		[layouts, width, scale, slotMinutes],
	);
}
