import { summarizeDay } from "@halfmoon/domain/agenda/daySummary";
import type { Book } from "@halfmoon/domain/book/book";
import {
	type Day,
	daysOfMonth,
	listWeekdaysFrom,
	toYearMonth,
	type Weekday,
	weekdayOf,
} from "@halfmoon/domain/calendar/days";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";
import { clamp } from "react-native-reanimated";
import { useLocale } from "../../context/LocaleContext";
import { requiredContext } from "../../context/requiredContext";
import {
	MEMBER_PICKER_HEIGHT,
	type Size,
	TALL_PAGE_MIN_HEIGHT,
} from "../../features/agenda/gridGeometry";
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

/** `width` and `height` are those of one cell. */
interface MonthCells extends Size {
	book: Book;
	memberId: string | null;
	today: Day;
	onOpenDay(day: Day): void;
}

// `Calendar` instantiates `dayComponent` itself, so cell data is passed through context.
const [MonthCellsContext, useMonthCells] = requiredContext<MonthCells>("The month's cells");

function WeekdayHeader(): ReactNode {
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
}

function CalendarDay({ date }: { date?: DateData }): ReactNode {
	const { book, memberId, today, ...cellProps } = useMonthCells();
	if (!date) return null;
	const day = date.dateString;
	return (
		<MonthCell
			{...cellProps}
			{...summarizeDay(book, day, memberId)}
			day={day}
			isToday={day === today}
		/>
	);
}

const calendarTheme = { calendarBackground: "transparent", weekVerticalMargin: CELL_GAP / 2 };

/** `firstDay` must not change while mounted, because `Calendar` reads `current` only once. */
const MonthCalendar = memo(function MonthCalendar({ firstDay }: { firstDay: Day }): ReactNode {
	const { weekStartsOn } = useLocale();
	return (
		<Calendar
			current={firstDay}
			firstDay={weekStartsOn}
			hideExtraDays
			customHeader={WeekdayHeader}
			dayComponent={CalendarDay}
			theme={calendarTheme}
			style={styles.calendar}
		/>
	);
});

function countWeekRows(firstDay: Day, weekStartsOn: Weekday): number {
	const leadingCellCount = listWeekdaysFrom(weekStartsOn).indexOf(weekdayOf(firstDay));
	return Math.ceil((leadingCellCount + daysOfMonth(toYearMonth(firstDay)).length) / 7);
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
	const rowHeight = Math.floor(rowsHeight / countWeekRows(firstDay, weekStartsOn));
	const cellSize = {
		width: (width - SURFACE_INSET - 2 * CALENDAR_PADDING) / 7 - CELL_GAP,
		height: clamp(rowHeight - CELL_GAP, MIN_CELL_HEIGHT, maxCellHeight),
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
				<MonthCellsContext value={{ ...cellSize, book, memberId, today, onOpenDay }}>
					<MonthCalendar firstDay={firstDay} />
				</MonthCellsContext>
			</PageScroll>
		</PageSurface>
	);
});

const styles = StyleSheet.create({
	calendar: { paddingLeft: CALENDAR_PADDING, paddingRight: CALENDAR_PADDING },
	weekdays: {
		flexDirection: "row",
		alignItems: "center",
		height: WEEKDAY_HEADER_HEIGHT,
		paddingTop: space.xs,
	},
});
