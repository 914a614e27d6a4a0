import { UTCDateMini } from "@date-fns/utc/date/mini";
import { addMonths } from "date-fns/addMonths";
import { startOfWeek } from "date-fns/startOfWeek";
import { memoizeByKey } from "../book/memoize";
import { DAY_MS, MINUTE_MS, MINUTES_IN_DAY, twoDigits } from "./clock";
import { toInstant, type Instant, type Interval } from "./interval";
import { fromWallClock, toWallClock } from "./timeZone";

/** A day in the device's time zone, `YYYY-MM-DD`. */
export type Day = string;
/** A month in the device's time zone, `YYYY-MM`. */
export type Month = string;
/** Sunday is 0. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

const NOON = 12 * 60;

function formatUtcDay(date: Date): Day {
	return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

const formatEpochDay = memoizeByKey((epochDay: number) =>
	formatUtcDay(new Date(epochDay * DAY_MS)),
);

/** The milliseconds of midnight on `day` in UTC, where every day has 24 hours. */
export const parseDay = memoizeByKey((day: Day) => Date.parse(day));

/** The date of a reading from `toWallClock`. */
export function getWallClockDay(wallClockMs: number): Day {
	return formatEpochDay(Math.floor(wallClockMs / DAY_MS));
}

/** The time of day of a reading from `toWallClock`, in minutes. */
export function getWallClockMinutes(wallClockMs: number): number {
	return Math.floor(wallClockMs / MINUTE_MS) - Math.floor(wallClockMs / DAY_MS) * MINUTES_IN_DAY;
}

function toEpochMs(moment: Instant | Date): number {
	return typeof moment === "string" ? Date.parse(moment) : moment.valueOf();
}

/** The moment at which the wall clock reads `minutes` on that day. Noon exists on every day. */
export function toZonedDate(day: Day, minutes: number = NOON): Date {
	return fromWallClock(parseDay(day) + minutes * MINUTE_MS);
}

export function getInstantAt(day: Day, minutes: number): Instant {
	return toInstant(toZonedDate(day, minutes).getTime());
}

export function toLocalDate(moment: Instant | Date): Day {
	return getWallClockDay(toWallClock(toEpochMs(moment)));
}

/** What the wall clock reads, in minutes, which is not the time since midnight when clocks change. */
export function getWallMinutes(moment: Instant | Date): number {
	return getWallClockMinutes(toWallClock(toEpochMs(moment)));
}

export function getCurrentYear(): number {
	return new Date(toWallClock(Date.now())).getUTCFullYear();
}

export function toYearMonth(day: Day): Month {
	return day.slice(0, 7);
}

export function firstDayOf(month: Month): Day {
	return `${month}-01`;
}

export function getWeekday(day: Day): Weekday {
	return new Date(parseDay(day)).getUTCDay() as Weekday;
}

export function shiftDay(day: Day, days: number): Day {
	return getWallClockDay(parseDay(day) + days * DAY_MS);
}

/** The same date in another month, or that month's last where it is shorter. */
export function shiftDayByMonths(day: Day, months: number): Day {
	return formatUtcDay(addMonths(new UTCDateMini(day), months));
}

export function shiftMonth(month: Month, months: number): Month {
	const monthCount = Number(month.slice(0, -3)) * 12 + Number(month.slice(-2)) - 1 + months;
	return `${Math.floor(monthCount / 12)}-${twoDigits((monthCount % 12) + 1)}`;
}

export function lastDayOf(month: Month): Day {
	return shiftDay(firstDayOf(shiftMonth(month, 1)), -1);
}

/** The day of `month` with the same date as `day`, or its last where it is shorter. */
export function sameDateIn(month: Month, day: Day): Day {
	const [wanted, last] = [month + day.slice(7), lastDayOf(month)];
	return wanted < last ? wanted : last;
}

export function daysFrom(first: Day, count: number): Day[] {
	return Array.from({ length: count }, (_, offset) => shiftDay(first, offset));
}

export function daysOfMonth(month: Month): Day[] {
	return daysFrom(firstDayOf(month), Number(lastDayOf(month).slice(8)));
}

/** The same time on the wall clock, some days on. */
export function sameTimeInDays(instant: Instant, days: number): Instant {
	return getInstantAt(shiftDay(toLocalDate(instant), days), getWallMinutes(instant));
}

export function countDaysBetween(earlier: Day, later: Day): number {
	return (parseDay(later) - parseDay(earlier)) / DAY_MS;
}

export function listWeekdaysFrom(firstWeekday: Weekday): Weekday[] {
	return Array.from({ length: 7 }, (_, offset) => ((firstWeekday + offset) % 7) as Weekday);
}

export function weekOf(day: Day, weekStartsOn: Weekday): Day[] {
	return daysFrom(formatUtcDay(startOfWeek(new UTCDateMini(day), { weekStartsOn })), 7);
}

export function getDaysSpan(first: Day, last: Day = first): Interval {
	return { start: getInstantAt(first, 0), end: getInstantAt(last, MINUTES_IN_DAY) };
}

export function getMonthSpan(month: Month): Interval {
	return {
		start: getInstantAt(firstDayOf(month), 0),
		end: getInstantAt(firstDayOf(shiftMonth(month, 1)), 0),
	};
}
