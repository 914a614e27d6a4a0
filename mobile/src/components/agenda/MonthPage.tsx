import { summarizeDay } from "@halfmoon/domain/agenda/daySummary";
import {
	type Day,
	daysOfMonth,
	listWeekdaysFrom,
	toYearMonth,
	type Weekday,
	getWeekday,
} from "@halfmoon/domain/calendar/days";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { clamp } from "react-native-reanimated";
import { useLocale } from "../../context/LocaleContext";
import { MEMBER_PICKER_HEIGHT, TALL_PAGE_MIN_HEIGHT } from "../../features/agenda/gridGeometry";
import { getPageKey } from "../../features/agenda/useAgendaPeriod";
import { space } from "../../theme/tokens";
import { ADD_BUTTON_CLEARANCE } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Text, TIGHT_TEXT_SCALE } from "../ui/Text";
import { listPickerMembers, MemberPicker } from "./MemberPicker";
import { MonthCell } from "./MonthCell";
import type { PageProps } from "./pageProps";
import { PageScroll } from "./PageScroll";
import { PageSurface, SURFACE_INSET } from "./PageSurface";

const WEEKDAY_HEADER_HEIGHT = 30;
const CALENDAR_PADDING = 5;
const CELL_GAP = 4;
const MIN_CELL_HEIGHT = 70;
const MAX_CELL_HEIGHT = 104;
const TALL_PAGE_MAX_CELL_HEIGHT = 180;

const WeekdayHeader = memo(function WeekdayHeader(): ReactNode {
	const { format, weekStartsOn } = useLocale();
	return (
		<View aria-hidden style={styles.weekdays}>
			{listWeekdaysFrom(weekStartsOn).map((weekday) => (
				<Text
					key={weekday}
					variant="caption"
					tone="muted"
					maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
					style={[layout.fill, layout.centeredText]}
				>
					{format.weekday(weekday, "short")}
				</Text>
			))}
		</View>
	);
});

/** The number of cells that precede `firstDay` in its week. */
function countLeadingCells(firstDay: Day, weekStartsOn: Weekday): number {
	return listWeekdaysFrom(weekStartsOn).indexOf(getWeekday(firstDay));
}

export const MonthPage = memo(function MonthPage({
	view,
	firstDay,
	memberId,
	book,
	today,
	width,
	height,
	onOpenDay,
	onSelectMember,
	onShiftPeriod,
}: PageProps): ReactNode {
	const { weekStartsOn } = useLocale();
	const pickerMembers = listPickerMembers(book, { view, firstDay, memberId });
	const hasPicker = pickerMembers.length > 0;
	const headerHeight = WEEKDAY_HEADER_HEIGHT + (hasPicker ? MEMBER_PICKER_HEIGHT : 0);
	const maxCellHeight =
		height >= TALL_PAGE_MIN_HEIGHT ? TALL_PAGE_MAX_CELL_HEIGHT : MAX_CELL_HEIGHT;
	const rowsHeight = height - headerHeight - ADD_BUTTON_CLEARANCE - CELL_GAP;
	const days = daysOfMonth(toYearMonth(firstDay));
	const leadingCellCount = countLeadingCells(firstDay, weekStartsOn);
	const weeks = Array.from({ length: Math.ceil((leadingCellCount + days.length) / 7) }, (_, row) =>
		days.slice(Math.max(0, row * 7 - leadingCellCount), (row + 1) * 7 - leadingCellCount),
	);
	const cellSize = {
		width: (width - SURFACE_INSET - 2 * CALENDAR_PADDING) / 7 - CELL_GAP,
		height: clamp(Math.floor(rowsHeight / weeks.length) - CELL_GAP, MIN_CELL_HEIGHT, maxCellHeight),
	};

	return (
		<PageSurface isInset>
			{hasPicker && (
				<MemberPicker
					view={view}
					memberId={memberId}
					members={pickerMembers}
					width={width}
					onSelectMember={onSelectMember}
				/>
			)}
			<PageScroll pageKey={getPageKey({ view, firstDay })} onSwipe={onShiftPeriod}>
				<WeekdayHeader />
				{weeks.map((week, row) => (
					<View key={row} style={[styles.week, row === 0 && styles.firstWeek]}>
						{week.map((day) => (
							<MonthCell
								key={day}
								{...cellSize}
								{...summarizeDay(book, day, memberId)}
								day={day}
								isToday={day === today}
								onOpenDay={onOpenDay}
							/>
						))}
					</View>
				))}
			</PageScroll>
		</PageSurface>
	);
});

const styles = StyleSheet.create({
	weekdays: {
		flexDirection: "row",
		alignItems: "center",
		height: WEEKDAY_HEADER_HEIGHT,
		paddingTop: space.xs,
		paddingHorizontal: CALENDAR_PADDING,
	},
	week: {
		flexDirection: "row",
		gap: CELL_GAP,
		paddingVertical: CELL_GAP / 2,
		paddingHorizontal: CALENDAR_PADDING + CELL_GAP / 2,
	},
	firstWeek: { justifyContent: "flex-end" },
});
