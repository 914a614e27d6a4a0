import { hoursShown, layOutDay } from "@halfmoon/domain/agenda/layout";
import { isScheduled } from "@halfmoon/domain/appointments/lookup";
import type { Book } from "@halfmoon/domain/book/book";
import { type Day, dayOf, instantAt, wallMinutesOf } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/span";
import { type ReactNode, useCallback, useEffect, useEffectEvent, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import {
	computeGridGeometry,
	getMinuteOffset,
	GRID_RIGHT_PADDING,
	HOUR_LABEL_WIDTH,
} from "../../features/agenda/gridGeometry";
import { type DropTarget, useCardDrag } from "../../features/agenda/useCardDrag";
import type { ScrollController } from "../../features/agenda/useScrollController";
import { useCommitBooking } from "../../features/appointments/useCommitBooking";
import { type AppointmentEditorParams, useBookNavigation } from "../../navigation/routes";
import { size, space } from "../../theme/tokens";
import { DayColumn } from "./DayColumn";
import { DropPreview } from "./DropPreview";
import { HourLines } from "./GridLines";

const INITIAL_SCROLL_MINUTES_BEFORE_NOW = 180;
/** The screen gutter and the panel border, on both sides. */
const HORIZONTAL_INSET = 2 * (space.gutter + 1);

interface TimeGridProps {
	book: Book;
	days: readonly Day[];
	today: Day;
	scrollController: ScrollController;
}

/** The Day and Week views: one column for each of `days`. */
export function TimeGrid({ book, days, today, scrollController }: TimeGridProps): ReactNode {
	const navigation = useBookNavigation();
	const commitBooking = useCommitBooking();
	const { width, fontScale } = useWindowDimensions();
	const panelWidth =
		Math.min(width, days.length === 1 ? size.readable : size.wide) - HORIZONTAL_INSET;
	const dayLayouts = useMemo(() => days.map((day) => layOutDay(book, day)), [book, days]);
	const grid = useMemo(
		() =>
			computeGridGeometry(
				hoursShown(book.owner, dayLayouts),
				dayLayouts.length,
				panelWidth,
				fontScale,
			),
		[book.owner, dayLayouts, panelWidth, fontScale],
	);

	const scrollToCurrentTime = useEffectEvent(() => {
		if (!days.includes(today)) return;
		const minute = wallMinutesOf(new Date()) - INITIAL_SCROLL_MINUTES_BEFORE_NOW;
		scrollController.scrollToOffset(getMinuteOffset(grid, minute));
	});
	// Runs each time the page becomes visible.
	useEffect(() => scrollToCurrentTime(), []);

	const openEditor = useCallback(
		(params: AppointmentEditorParams) => navigation.navigate("AppointmentEditor", params),
		[navigation],
	);
	const getTargetStart = ({ columnIndex, minute }: DropTarget): Instant =>
		instantAt(days[columnIndex] ?? today, minute);

	const handleDrop = (target: DropTarget): void => {
		const { card, columnIndex } = target.source;
		const isMoved = target.columnIndex !== columnIndex || target.minute !== card.from;
		if (isMoved)
			void commitBooking({ opened: card.appointment, fields: { start: getTargetStart(target) } });
		// A long press with no movement is handled as a tap.
		else openEditor({ id: card.appointment.id });
	};

	const draggableCards = dayLayouts.flatMap(({ day, cards }, columnIndex) =>
		cards
			.filter(({ appointment }) => isScheduled(appointment) && dayOf(appointment.start) === day)
			.map((card) => ({ card, columnIndex })),
	);
	const { gesture, dropTarget } = useCardDrag({
		draggableCards,
		grid,
		slotMinutes: book.owner.slotMinutes,
		scrollController,
		onDrop: handleDrop,
	});

	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} style={[styles.columns, { height: grid.height }]}>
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
				{dropTarget && (
					<DropPreview grid={grid} target={dropTarget} start={getTargetStart(dropTarget)} />
				)}
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	columns: { marginTop: space.md, marginLeft: HOUR_LABEL_WIDTH, marginRight: GRID_RIGHT_PADDING },
});
