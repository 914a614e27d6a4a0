import { countedByDay } from "@halfmoon/domain/agenda/layout";
import type { Book } from "@halfmoon/domain/book/book";
import {
	type Day,
	firstDayOf,
	listWeekdaysFrom,
	type Month,
	spanOfMonth,
} from "@halfmoon/domain/calendar/days";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";
import { useLocale } from "../../context/LocaleContext";
import { requiredContext } from "../../context/requiredContext";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { layout } from "../ui/layout";
import { Text, TIGHT_TEXT_SCALE } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const BUSY_DAY_MIN_COUNT = 5;

interface MonthCells {
	appointmentsByDay: ReadonlyMap<Day, readonly Appointment[]>;
	today: Day;
	onOpenDay(day: Day): void;
}

// `Calendar` instantiates `dayComponent` itself, so cell data is passed through context.
const [MonthCellsContext, useMonthCells] = requiredContext<MonthCells>("The month's cells");

function WeekdayHeader(): ReactNode {
	const { format, weekStartsOn } = useLocale();
	const styles = useStyles();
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

function DayCell({ date }: { date?: DateData }): ReactNode {
	const { t, format } = useLocale();
	const styles = useStyles();
	const { appointmentsByDay, today, onOpenDay } = useMonthCells();
	if (!date) return null;

	const day = date.dateString;
	const count = appointmentsByDay.get(day)?.length ?? 0;
	return (
		<Touchable
			aria-label={`${format.fullDay(day)}, ${t("agenda.count", { count })}`}
			onPress={() => onOpenDay(day)}
			style={[styles.cell, count > 0 && styles.booked, day === today && styles.today]}
		>
			<Text variant="heading" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
				{date.day}
			</Text>
			{count > 0 && (
				<Text
					variant="label"
					tone={count >= BUSY_DAY_MIN_COUNT ? "onGold" : "goldText"}
					maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
					style={[styles.count, count >= BUSY_DAY_MIN_COUNT && styles.busy]}
				>
					{count}
				</Text>
			)}
		</Touchable>
	);
}

const calendarTheme = { calendarBackground: "transparent", weekVerticalMargin: 2 };

interface MonthGridProps {
	book: Book;
	month: Month;
	today: Day;
	onOpenDay(day: Day): void;
}

/** `month` must not change while mounted, because `Calendar` reads `current` only once. */
export function MonthGrid({ book, month, today, onOpenDay }: MonthGridProps): ReactNode {
	const { weekStartsOn } = useLocale();
	const appointmentsByDay = countedByDay(book.appointments, spanOfMonth(month));

	return (
		<MonthCellsContext value={{ appointmentsByDay, today, onOpenDay }}>
			<Calendar
				current={firstDayOf(month)}
				firstDay={weekStartsOn}
				hideExtraDays
				customHeader={WeekdayHeader}
				dayComponent={DayCell}
				theme={calendarTheme}
			/>
		</MonthCellsContext>
	);
}

const useStyles = themedStyles((colors) => ({
	weekdays: { flexDirection: "row", paddingTop: space.gutter, paddingBottom: space.xs },
	cell: {
		alignSelf: "stretch",
		alignItems: "center",
		gap: 6,
		height: 74,
		marginHorizontal: 2,
		paddingTop: 10,
		borderWidth: 1,
		borderRadius: radius.input,
		borderColor: "transparent",
	},
	booked: { backgroundColor: colors.raised },
	today: { borderColor: colors.goldText },
	count: {
		minWidth: 26,
		paddingVertical: 2,
		overflow: "hidden",
		textAlign: "center",
		borderRadius: 11,
		backgroundColor: colors.goldWash,
	},
	busy: { backgroundColor: colors.gold },
}));
