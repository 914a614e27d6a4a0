import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { startOfWeek } from "date-fns/startOfWeek";
import { MINUTES_IN_DAY, twoDigits } from "./clock";
import type { Instant, Span } from "./span";

/** A day in the device's time zone, `YYYY-MM-DD`. */
export type Day = string;
/** A month in the device's time zone, `YYYY-MM`. */
export type Month = string;
/** Sunday is 0. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

const NOON = 12 * 60;

/** The moment at which the wall clock reads `minutes` on that day. Noon exists on every day. */
export function dateAt(day: Day, minutes: number = NOON): Date {
	return new Date(
		Number(day.slice(0, 4)),
		Number(day.slice(5, 7)) - 1,
		Number(day.slice(8)),
		0,
		minutes,
	);
}

export function instantAt(day: Day, minutes: number): Instant {
	return dateAt(day, minutes).toISOString();
}

export function dayOf(moment: Instant | Date): Day {
	const date = new Date(moment);
	return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** What the wall clock reads, in minutes, which is not the time since midnight when clocks change. */
export function wallMinutesOf(moment: Instant | Date): number {
	const date = new Date(moment);
	return date.getHours() * 60 + date.getMinutes();
}

export function monthOf(day: Day): Month {
	return day.slice(0, 7);
}

export function firstDayOf(month: Month): Day {
	return `${month}-01`;
}

export function weekdayOf(day: Day): Weekday {
	return dateAt(day).getDay() as Weekday;
}

export function shiftDay(day: Day, days: number): Day {
	return dayOf(addDays(dateAt(day), days));
}

export function shiftMonth(month: Month, months: number): Month {
	return monthOf(dayOf(addMonths(dateAt(firstDayOf(month)), months)));
}

export function daysBetween(earlier: Day, later: Day): number {
	return differenceInCalendarDays(dateAt(later), dateAt(earlier));
}

export function weekOf(day: Day, weekStartsOn: Weekday): Day[] {
	const first = dayOf(startOfWeek(dateAt(day), { weekStartsOn }));
	return Array.from({ length: 7 }, (_, offset) => shiftDay(first, offset));
}

export function spanOfDays(first: Day, last: Day = first): Span {
	return { start: instantAt(first, 0), end: instantAt(last, MINUTES_IN_DAY) };
}

export function spanOfMonth(month: Month): Span {
	return {
		start: instantAt(firstDayOf(month), 0),
		end: instantAt(firstDayOf(shiftMonth(month, 1)), 0),
	};
}
