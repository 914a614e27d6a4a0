import { type DayLayout, hoursShown, layOutDay } from "@halfmoon/domain/agenda/layout";
import type { Book } from "@halfmoon/domain/book/book";
import type { Day } from "@halfmoon/domain/calendar/days";
import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { size, space } from "../../theme/tokens";
import { computeGridGeometry, type GridGeometry } from "./gridGeometry";

/** The screen gutter and the panel border, on both sides. */
const HORIZONTAL_INSET = 2 * (space.gutter + 1);

/** Lays out one column for each of `days`. */
export function useGridLayout(
	book: Book,
	days: readonly Day[],
): { dayLayouts: DayLayout[]; grid: GridGeometry } {
	const { width, fontScale } = useWindowDimensions();

	return useMemo(() => {
		const maxWidth = days.length === 1 ? size.readable : size.wide;
		const panelWidth = Math.min(width, maxWidth) - HORIZONTAL_INSET;
		const dayLayouts = days.map((day) => layOutDay(book, day));
		const minuteRange = hoursShown(book.owner, dayLayouts);
		return {
			dayLayouts,
			grid: computeGridGeometry(minuteRange, days.length, panelWidth, fontScale),
		};
	}, [book, days, width, fontScale]);
}
