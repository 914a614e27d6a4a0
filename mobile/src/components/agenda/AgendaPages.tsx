import type { Book } from "@halfmoon/domain/book/book";
import { type Day, toYearMonth } from "@halfmoon/domain/calendar/days";
import { compareStrings } from "@halfmoon/domain/text/order";
import { Activity, memo, type ReactNode, useMemo } from "react";
import {
	type AgendaPage,
	type AgendaPeriod,
	listPageDays,
} from "../../features/agenda/useAgendaPeriod";
import type { ScrollController } from "../../features/agenda/useScrollController";
import { useBook } from "../../features/book/useBook";
import { MonthGrid } from "./MonthGrid";
import { TimeGrid } from "./TimeGrid";

interface PageGridProps extends AgendaPage {
	book: Book;
	today: Day;
	scrollController: ScrollController;
	onOpenDay(day: Day): void;
}

const PageGrid = memo(function PageGrid({
	view,
	firstDay,
	book,
	today,
	scrollController,
	onOpenDay,
}: PageGridProps): ReactNode {
	const days = useMemo(() => listPageDays({ view, firstDay }), [view, firstDay]);
	if (view === "month")
		return (
			<MonthGrid book={book} month={toYearMonth(firstDay)} today={today} onOpenDay={onOpenDay} />
		);
	return <TimeGrid book={book} days={days} today={today} scrollController={scrollController} />;
});

function getPageKey({ view, firstDay }: AgendaPage): string {
	return `${view} ${firstDay}`;
}

/** Renders the current page, and pre-renders the adjacent ones, hidden, at idle priority. */
export function AgendaPages({
	period,
	scrollController,
}: {
	period: AgendaPeriod;
	scrollController: ScrollController;
}): ReactNode {
	// Read here because a hidden `Activity` has no store subscriptions.
	const book = useBook();
	// A stable order prevents React from moving views when the visible page changes.
	const pages = [period, ...period.adjacentPages].sort((a, b) =>
		compareStrings(getPageKey(a), getPageKey(b)),
	);

	return pages.map((page) => (
		<Activity key={getPageKey(page)} mode={page === period ? "visible" : "hidden"}>
			<PageGrid
				view={page.view}
				firstDay={page.firstDay}
				book={book}
				today={period.today}
				scrollController={scrollController}
				onOpenDay={period.openDayView}
			/>
		</Activity>
	));
}
