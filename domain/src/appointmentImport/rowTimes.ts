import { shiftDay, type Day } from "../calendar/days";
import { minutesIn } from "../calendar/interval";
import { resolveDate, type DateOrder } from "../import/dateOrder";
import { parseMinutes } from "../money/typedNumbers";
import { parseBoolean } from "./cellValues";
import { buildInstant, parseDateTimeCell, type DateTimeCell } from "./dateTimeCells";
import { EventError, type ImportEvent } from "./events";
import type { RowCells } from "./rowCells";

type RowTimes = Pick<ImportEvent, "start" | "durationMin" | "hasEndTime" | "isAllDay" | "bookedOn">;
type CellDate = NonNullable<DateTimeCell["date"]>;

const DATE_ROLES = ["date", "startTime", "endDate", "endTime", "bookedOn"] as const;
const DECIMAL_HOURS = /^(\d\d?)[.,](\d+) ?h[a-z]*$/i;

function findDate(cell: string): CellDate | undefined {
	try {
		return parseDateTimeCell(cell).date;
	} catch (error) {
		if (error instanceof EventError) return undefined;
		throw error;
	}
}

/** The readable dates of a row, from which the file's date order is inferred. */
export function listRowDates({ getCell }: RowCells): CellDate[] {
	return DATE_ROLES.flatMap((role) => findDate(getCell(role)) ?? []);
}

function parseDuration(cell: string): number | null {
	const [, hours, fraction] = DECIMAL_HOURS.exec(cell) ?? [];
	if (hours) return Math.round(Number(`${hours}.${fraction}`) * 60);
	// A spreadsheet appends seconds to a time, and a zero fraction to a number.
	const minutes = parseMinutes(
		cell.replace(/^(\d+:\d\d):00$/, "$1").replace(/^(\d+)[.,]00?$/, "$1"),
	);
	if (minutes !== null && typeof minutes !== "number") throw new EventError("lengthInvalid", cell);
	return minutes || null;
}

/** Throws `EventError`. */
export function readRowTimes({ getCell }: RowCells, dateOrder: DateOrder | null): RowTimes {
	function getDay(date: CellDate | undefined): Day {
		if (!date) throw new EventError("dateMissing");
		const day = resolveDate(date, dateOrder);
		if (!day) throw new EventError("dateAmbiguous", date.text);
		return day;
	}
	const dateCell = parseDateTimeCell(getCell("date"));
	const startCell = parseDateTimeCell(getCell("startTime"));
	const endDateCell = parseDateTimeCell(getCell("endDate"));
	const endCell = parseDateTimeCell(getCell("endTime"));
	const day = getDay(startCell.date ?? dateCell.date);
	const endDate = endCell.date ?? endDateCell.date;
	const bookingDate = findDate(getCell("bookedOn"));
	const bookedOn = (bookingDate && resolveDate(bookingDate, dateOrder)) ?? undefined;

	if (parseBoolean(getCell("allDay")) || getCell("allDay") === "1") {
		const lastDay = endDate ? getDay(endDate) : day;
		// Outlook ends a whole day at the next midnight. A date alone is the last day itself.
		const endDay = endCell.minutes === 0 && lastDay > day ? lastDay : shiftDay(lastDay, 1);
		const [start, end] = [buildInstant(day, 0, undefined), buildInstant(endDay, 0, undefined)];
		return { start, durationMin: minutesIn({ start, end }), isAllDay: true };
	}

	const {
		minutes,
		endMinutes: rangeEnd,
		offsetMin,
	} = startCell.minutes === undefined ? dateCell : startCell;
	// A date that a spreadsheet has saved with a time reads as midnight.
	if (minutes === undefined || (minutes === 0 && startCell.minutes === undefined))
		throw new EventError("timeMissing");
	const start = buildInstant(day, minutes, offsetMin);
	const endMinutes = endCell.minutes ?? rangeEnd ?? endDateCell.minutes;
	if (endMinutes === undefined) {
		return { start, durationMin: parseDuration(getCell("duration")), isAllDay: false, bookedOn };
	}
	const endDay = endDate ? getDay(endDate) : shiftDay(day, endMinutes < minutes ? 1 : 0);
	const end = buildInstant(
		endDay,
		endMinutes,
		endCell.offsetMin ?? endDateCell.offsetMin ?? offsetMin,
	);
	const durationMin = minutesIn({ start, end }) || null;
	return { start, durationMin, hasEndTime: true, isAllDay: false, bookedOn };
}
