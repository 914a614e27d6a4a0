import type { Book } from "@halfmoon/domain/book/book";
import type { Day } from "@halfmoon/domain/calendar/days";
import { type ReactNode, useCallback, useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { getMinuteOffset } from "../../features/agenda/gridGeometry";
import { useGridLayout } from "../../features/agenda/useGridLayout";
import type { ScrollController } from "../../features/agenda/useScrollController";
import { type AppointmentEditorParams, useBookNavigation } from "../../navigation/routes";
import { DayColumn } from "./DayColumn";
import { HourLines } from "./GridLines";

const VISIBLE_HOURS_BEFORE_NOW = 3;

interface TimeGridProps {
	book: Book;
	days: readonly Day[];
	today: Day;
	scrollController: ScrollController;
}

/** The Day and Week views: one column for each of `days`. */
export function TimeGrid({ book, days, today, scrollController }: TimeGridProps): ReactNode {
	const navigation = useBookNavigation();
	const { dayLayouts, grid } = useGridLayout(book, days);

	const scrollToCurrentTime = useEffectEvent(() => {
		if (!days.includes(today)) return;
		const minute = (new Date().getHours() - VISIBLE_HOURS_BEFORE_NOW) * 60;
		scrollController.scrollToOffset(getMinuteOffset(grid, minute));
	});
	// Runs each time the page becomes visible.
	useEffect(() => scrollToCurrentTime(), []);

	const openEditor = useCallback(
		(params: AppointmentEditorParams) => navigation.navigate("AppointmentEditor", params),
		[navigation],
	);

	return (
		<View style={{ height: grid.height }}>
			<HourLines {...grid.minuteRange} minuteHeight={grid.minuteHeight} />
			{dayLayouts.map((dayLayout, columnIndex) => (
				<DayColumn
					key={columnIndex}
					dayLayout={dayLayout}
					columnIndex={columnIndex}
					grid={grid}
					isToday={dayLayout.day === today}
					book={book}
					onOpenEditor={openEditor}
				/>
			))}
		</View>
	);
}
