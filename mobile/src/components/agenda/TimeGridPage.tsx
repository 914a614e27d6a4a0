import { hasAppointments } from "@halfmoon/domain/agenda/columnLayout";
import { memo, type ReactNode, useMemo } from "react";
import { WEEK_HEADER_HEIGHT } from "../../features/agenda/gridGeometry";
import { listPageDays } from "../../features/agenda/useAgendaPeriod";
import { useAutoScroll } from "../../features/agenda/useAutoScroll";
import { useGridLayout } from "../../features/agenda/useGridLayout";
import { useScrollController } from "../../features/agenda/useScrollController";
import type { AgendaRequest } from "../../navigation/routes";
import { size, space } from "../../theme/tokens";
import { EmptyDayNotice } from "./EmptyDayNotice";
import type { PageProps } from "./pageProps";
import { PageSurface, SURFACE_INSET } from "./PageSurface";
import { AXIS_WIDTH, COMPACT_AXIS_WIDTH } from "./TimeAxis";
import { type GridMargins, TimeGrid } from "./TimeGrid";
import { WeekHeader } from "./WeekHeader";

const REGULAR_MARGINS: GridMargins = { marginLeft: AXIS_WIDTH, marginRight: space.gutter };
const COMPACT_MARGINS: GridMargins = { marginLeft: COMPACT_AXIS_WIDTH, marginRight: 0 };

interface TimeGridPageProps extends PageProps {
	isVisible: boolean;
	isCovered: boolean;
	request: AgendaRequest | undefined;
}

/** A Day or Week page. Its children are memoized, so showing it renders no card. */
export const TimeGridPage = memo(function TimeGridPage({
	view,
	firstDay,
	book,
	today,
	width,
	height,
	isVisible,
	isCovered,
	request,
	onOpenDay,
	onShiftPeriod,
}: TimeGridPageProps): ReactNode {
	const isWeek = view === "week";
	const isInset = width >= size.readable;
	const margins = isWeek && !isInset ? COMPACT_MARGINS : REGULAR_MARGINS;
	const gridWidth =
		width - (isInset ? SURFACE_INSET : 0) - margins.marginLeft - margins.marginRight;

	const personId = book.owner.id;
	const columns = useMemo(
		() => listPageDays({ view, firstDay }).map((day) => ({ day, personId })),
		[view, firstDay, personId],
	);
	const grid = useGridLayout(book, columns, { width: gridWidth, height });
	const isEmpty = !grid.columns.some(({ layout }) => hasAppointments(layout));

	const scrollController = useScrollController();
	const viewportHeight = isWeek ? height - WEEK_HEADER_HEIGHT : height;
	useAutoScroll({ grid, viewportHeight, scrollController, isVisible, isCovered, request });

	return (
		<PageSurface isInset={isInset}>
			{isWeek && (
				<WeekHeader columns={grid.columns} margins={margins} today={today} onOpenDay={onOpenDay} />
			)}
			{!isWeek && isEmpty && isVisible && <EmptyDayNotice day={firstDay} />}
			<TimeGrid
				view={view}
				firstDay={firstDay}
				grid={grid}
				margins={margins}
				today={today}
				scrollController={scrollController}
				onShiftPeriod={onShiftPeriod}
			/>
		</PageSurface>
	);
});
