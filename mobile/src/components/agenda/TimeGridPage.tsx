import { hasAppointments } from "@halfmoon/domain/agenda/columnLayout";
import { memo, type ReactNode } from "react";
import { COLUMN_HEADER_HEIGHT, MEMBER_PICKER_HEIGHT } from "../../features/agenda/gridGeometry";
import { useAutoScroll } from "../../features/agenda/useAutoScroll";
import { useColumnScroll } from "../../features/agenda/useColumnScroll";
import { useGridLayout } from "../../features/agenda/useGridLayout";
import { usePageColumns } from "../../features/agenda/usePageColumns";
import { useScrollController } from "../../features/agenda/useScrollController";
import type { AgendaRequest } from "../../navigation/routes";
import { useIsSplitLayout } from "../../theme/breakpoints";
import { size, space } from "../../theme/tokens";
import { EmptyDayNotice } from "./EmptyDayNotice";
import { MemberHeader } from "./MemberHeader";
import { listPickerMembers, MemberPicker } from "./MemberPicker";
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
	memberId,
	book,
	today,
	width,
	height,
	isVisible,
	isCovered,
	request,
	onOpenDay,
	onSelectMember,
	onShiftPeriod,
}: TimeGridPageProps): ReactNode {
	const isWeek = view === "week";
	const isNarrow = width < size.readable;
	const isInset = useIsSplitLayout() || !isNarrow;
	const margins = isWeek && isNarrow ? COMPACT_MARGINS : REGULAR_MARGINS;
	const gridWidth =
		width - (isInset ? SURFACE_INSET : 0) - margins.marginLeft - margins.marginRight;

	const page = { view, firstDay, memberId };
	const pickerMembers = listPickerMembers(book, page);
	const hasPicker = pickerMembers.length > 0;
	const gridHeight = hasPicker ? height - MEMBER_PICKER_HEIGHT : height;
	const { columns, columnKind } = usePageColumns(book, page);
	const grid = useGridLayout(book, columns, columnKind, { width: gridWidth, height: gridHeight });
	const isEmpty = !grid.columns.some(({ layout }) => hasAppointments(layout));

	const scrollController = useScrollController();
	const columnScroll = useColumnScroll(grid);
	const viewportHeight = columnKind === "single" ? gridHeight : gridHeight - COLUMN_HEADER_HEIGHT;
	useAutoScroll({
		grid,
		viewportHeight,
		scrollController,
		columnScroll,
		isVisible,
		isCovered,
		request,
	});

	return (
		<PageSurface isInset={isInset}>
			{hasPicker && (
				<MemberPicker
					view={view}
					memberId={memberId}
					members={pickerMembers}
					width={width}
					onSelectMember={onSelectMember}
				/>
			)}
			{columnKind === "member" && (
				<MemberHeader grid={grid} columnScroll={columnScroll} onSelectMember={onSelectMember} />
			)}
			{isWeek && (
				<WeekHeader columns={grid.columns} margins={margins} today={today} onOpenDay={onOpenDay} />
			)}
			{!isWeek && isEmpty && isVisible && (
				<EmptyDayNotice day={firstDay} memberId={memberId ?? undefined} />
			)}
			<TimeGrid
				view={view}
				firstDay={firstDay}
				grid={grid}
				margins={margins}
				today={today}
				scrollController={scrollController}
				columnScroll={columnScroll}
				onShiftPeriod={onShiftPeriod}
			/>
		</PageSurface>
	);
});
