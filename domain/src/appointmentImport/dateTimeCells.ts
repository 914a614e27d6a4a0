import { clockTimeAt, MINUTE_MS, MINUTES_IN_DAY, twoDigits } from "../calendar/clock";
import { getInstantAt, type Day } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { splitDate, type DateReadings } from "../import/dateOrder";
import * as field from "../records/fields";
import { cleanFigures, foldText } from "../text/clean";
import { formatSerialDate } from "../xlsx/cellText";
import { EventError } from "./events";

/** A cell that holds a date, a time or a range of times, or a date with either. */
export interface DateTimeCell {
	date?: DateReadings & { text: string };
	/** On the wall clock. */
	minutes?: number;
	endMinutes?: number;
	/** Set if the cell states its UTC offset. */
	offsetMin?: number;
}

const MAX_CELL_LENGTH = 100;
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const HALF_DAY_MIN = MINUTES_IN_DAY / 2;

const SERIAL_DATE_TIME = /^[1-9]\d{4}(\.\d+)?$/;
const DAY_FRACTION = /^0\.\d+$/;
const UTC_SUFFIX = /(:\d\d(?:\.\d+)?) ?(?:z|utc|gmt)$/;
/** Without the seconds, "10:00-11:00" would be an offset too. */
const OFFSET_SUFFIX = /(\dt\d\d:\d\d|\d:\d\d:\d\d)(?:\.\d+)? ?([+-])([01]\d):?(\d\d)?$/;
/** Matches "10:00", "10.30", "10h30", "10h", "10:00:00" and a bare number, each with an optional am or pm. */
const TIME =
	/(?:^|[ ,-])(\d\d?)(?:[:.h]([0-5]\d)(?::\d\d(?:\.\d+)?)?)?(?: ?([ap])(?:\.? ?m\b\.?)?| ?(h)(?:rs?|s)?)?(?=$|[ ,-])/g;
const WEEKDAY_PREFIX =
	/^(mon|tue|wed|thu|fri|sat|sun|lun|mar|mie|jue|vie|sab|dom|seg|ter|qua|qui|sex)[a-z-]*/;

function buildDay(yearText: string, month: number, day: number): Day | null {
	const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
	if (!(year >= MIN_YEAR && year <= MAX_YEAR)) return null;
	return field.day.safeParse(`${year}-${twoDigits(month)}-${twoDigits(day)}`).data ?? null;
}

function parseDate(text: string): DateTimeCell["date"] {
	const parts = splitDate(text) ?? splitDate(text.replace(WEEKDAY_PREFIX, "").replace(/^\W+/, ""));
	if (!parts) return undefined;
	const dayFirst = buildDay(parts.yearText, parts.month, parts.day);
	const monthFirst = parts.isOrderUnknown
		? buildDay(parts.yearText, parts.day, parts.month)
		: dayFirst;
	return dayFirst || monthFirst ? { text, dayFirst, monthFirst } : undefined;
}

/** Also restores a spreadsheet's date or time that lost its format. */
function normalizeCell(cell: string): string {
	const text = foldText(cleanFigures(cell));
	const number = text.replace(",", ".");
	if (SERIAL_DATE_TIME.test(number)) return formatSerialDate(Number(number), false) ?? text;
	if (DAY_FRACTION.test(number)) return clockTimeAt(Math.round(Number(number) * MINUTES_IN_DAY));
	return text;
}

function splitOffset(text: string): [text: string, offsetMin?: number] {
	if (UTC_SUFFIX.test(text)) return [text.replace(UTC_SUFFIX, "$1"), 0];
	const [, , sign, hours, minutes = 0] = OFFSET_SUFFIX.exec(text) ?? [];
	if (!sign) return [text];
	return [
		text.replace(OFFSET_SUFFIX, "$1"),
		Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)),
	];
}

/** `rangeEndMin` is the end of a range, if it has am or pm, as in "1:00-2:30pm". */
function parseTime(cell: string, match: RegExpMatchArray, rangeEndMin?: number): number {
	const [, hourText = "", minuteText = 0, meridiem] = match;
	const minutes = Number(hourText) * 60 + Number(minuteText);
	if (minutes > MINUTES_IN_DAY || (meridiem === "a" && Number(hourText) > 12))
		throw new EventError("dateInvalid", cell);

	const morningMin = minutes % HALF_DAY_MIN;
	const afternoonMin = morningMin + HALF_DAY_MIN;
	if (meridiem) return meridiem === "p" ? afternoonMin : morningMin;
	if (rangeEndMin !== undefined) return afternoonMin < rangeEndMin ? afternoonMin : minutes;
	// "2:30" is more likely an afternoon without its pm than a booking at night.
	if (/^[1-6]$/.test(hourText)) throw new EventError("timeAmbiguous", cell);
	return minutes;
}

/** Throws `EventError` unless all of `cell` is understood. */
export function parseDateTimeCell(cell: string): DateTimeCell {
	if (!cell) return {};
	if (cell.length > MAX_CELL_LENGTH) throw new EventError("dateInvalid", cell);
	const [localText, offsetMin] = splitOffset(normalizeCell(cell));
	const text = localText.replace(/(\d)t(?=\d)/, "$1 ");
	const times = [...text.matchAll(TIME)].filter(([, , ...suffixes]) => suffixes.some(Boolean));
	const dateText = times
		.reduce((rest, [timeText]) => rest.replace(timeText, " "), text)
		.replace(/\b(at|to|a las?|as?)\b/g, " ")
		.replace(/^\W+|\W+$/g, "");
	const date = parseDate(dateText);
	if ((dateText && !date) || times.length > 2) throw new EventError("dateInvalid", cell);

	const [startTime, endTime] = times;
	const endMinutes = endTime && parseTime(cell, endTime);
	const minutes = startTime && parseTime(cell, startTime, endTime?.[3] ? endMinutes : undefined);
	return { date, minutes, endMinutes, offsetMin };
}

/** Without `offsetMin`, the time is in the book's own zone. */
export function buildInstant(day: Day, minutes: number, offsetMin: number | undefined): Instant {
	if (offsetMin === undefined) return getInstantAt(day, minutes);
	return new Date(Date.parse(day) + (minutes - offsetMin) * MINUTE_MS).toISOString();
}
