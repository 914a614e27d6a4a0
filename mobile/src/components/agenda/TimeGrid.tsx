import { getColumnKey } from "@halfmoon/domain/agenda/columnLayout";
import type { Day } from "@halfmoon/domain/calendar/days";
import { memo, type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { getMinuteOffset, GRID_VERTICAL_PADDING } from "../../features/agenda/gridGeometry";
import { getPageKey, type PageDates } from "../../features/agenda/useAgendaPeriod";
import type { ColumnScroll } from "../../features/agenda/useColumnScroll";
import type { GridLayout } from "../../features/agenda/useGridLayout";
import type { ScrollController } from "../../features/agenda/useScrollController";
import { useRejectedEdits } from "../../features/sync/useRejectedEdits";
import { useBookNavigation } from "../../navigation/routes";
import { Button } from "../ui/Button";
import { CardDragLayer } from "./CardDragLayer";
import { ColumnScrollView } from "./ColumnScrollView";
import { CurrentTimeLine, CurrentTimeMarker } from "./CurrentTime";
import { OpenCardOutline } from "./OpenCardOutline";
import { PageScroll } from "./PageScroll";
import { COMPACT_AXIS_WIDTH, TimeAxis } from "./TimeAxis";
import { TimeGridColumn } from "./TimeGridColumn";

/** The left margin holds the time axis. */
export interface GridMargins {
	marginLeft: number;
	marginRight: number;
}

interface TimeGridProps extends PageDates {
	grid: GridLayout;
	margins: GridMargins;
	today: Day;
	scrollController: ScrollController;
	columnScroll: ColumnScroll | null;
	onShiftPeriod(delta: 1 | -1): void;
}

/** The set keeps its identity while the ids are unchanged, so a sync does not render the columns. */
function useRejectedIds(): ReadonlySet<string> {
	const joinedIds = useRejectedEdits()
		.flatMap(({ recordIds }) => recordIds)
		.join();
	return useMemo(() => new Set(joinedIds.split(",")), [joinedIds]);
}

const CloseOutButton = memo(function CloseOutButton({ day }: { day: Day }): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	return (
		<Button
			kind="plain"
			icon="receipt-outline"
			label={t("finance.closeOut")}
			onPress={() => navigation.navigate("CloseOut", { day })}
		/>
	);
});

/** The scrolling grid of a Day or Week page. */
export const TimeGrid = memo(function TimeGrid({
	view,
	firstDay,
	grid,
	margins,
	today,
	scrollController,
	columnScroll,
	onShiftPeriod,
}: TimeGridProps): ReactNode {
	const rejectedIds = useRejectedIds();
	const { columns, columnKind, scale, slotMinutes } = grid;
	const pageKey = getPageKey({ view, firstDay });
	const isCompact = margins.marginLeft === COMPACT_AXIS_WIDTH;
	const todayColumns = columns.filter(({ layout }) => layout.column.day === today);
	const hasToday = todayColumns.length > 0;
	const todayFrames = view === "week" ? todayColumns : [{ left: 0, width: grid.width }];

	return (
		<PageScroll
			pageKey={pageKey}
			scrollController={scrollController}
			columnScroll={columnScroll}
			footer={view === "day" && <CloseOutButton day={firstDay} />}
			onSwipe={onShiftPeriod}
		>
			<View
				style={[
					margins,
					{ marginTop: GRID_VERTICAL_PADDING, height: getMinuteOffset(scale, scale.to) },
				]}
			>
				<TimeAxis scale={scale} isCompact={isCompact} hasToday={hasToday} />
				{hasToday && <CurrentTimeLine scale={scale} frames={todayFrames} />}
				<ColumnScrollView columnScroll={columnScroll} contentWidth={grid.contentWidth}>
					<CardDragLayer
						pageKey={pageKey}
						grid={grid}
						scrollController={scrollController}
						columnScroll={columnScroll}
					>
						{columns.map((column) => (
							<TimeGridColumn
								key={getColumnKey(column.layout.column)}
								{...column}
								scale={scale}
								slotMinutes={slotMinutes}
								columnKind={columnKind}
								rejectedIds={rejectedIds}
							/>
						))}
						<OpenCardOutline grid={grid} columnScroll={columnScroll} />
					</CardDragLayer>
				</ColumnScrollView>
				{hasToday && <CurrentTimeMarker scale={scale} frames={todayFrames} isCompact={isCompact} />}
			</View>
		</PageScroll>
	);
});
