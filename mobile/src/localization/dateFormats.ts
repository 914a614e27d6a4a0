import { memoizeByKey } from "@halfmoon/domain/book/memoize";
import { clockTimeAt, DAY_MS, MINUTE_MS, minutesOf } from "@halfmoon/domain/calendar/clock";
import {
	toLocalDate,
	firstDayOf,
	getCurrentYear,
	toYearMonth,
	getWallMinutes,
	type Day,
	type Month,
} from "@halfmoon/domain/calendar/days";
import type { Instant, Interval } from "@halfmoon/domain/calendar/interval";
import type { OpenHours } from "@halfmoon/domain/records/owner";

export interface DateFormats {
	/** Minutes on the wall clock, as "13:30" or "1:30 PM". */
	clock(minutes: number): string;
	/** The same without AM or PM, where the place on the grid says which. */
	bareClock(minutes: number): string;
	hour(hour: number): string;
	time(instant: Instant): string;
	times(span: Interval): string;
	hours(hours: OpenHours): string;
	/** "Jan 7". These three add the year when it is not this one. */
	date(day: Day): string;
	/** "Thu, Jan 7" */
	day(day: Day): string;
	/** "Thursday, January 7" */
	fullDay(day: Day): string;
	dayTitle(day: Day): string;
	/** "Jan 7, 2027" */
	dateWithYear(day: Day): string;
	/** "Jan 4 – 10" */
	dateRange(first: Day, last: Day): string;
	dayAndTime(instant: Instant): string;
	month(month: Month): string;
	/** Not capitalised, for use inside a sentence. */
	inlineMonth(month: Month): string;
	monthName(month: Month, width: Width): string;
	weekday(weekday: number, width: Width): string;
	/** Not capitalised, for use inside a sentence. */
	inlineWeekday(day: Day): string;
	birthday(birthday: string): string;
}

type Width = "long" | "short" | "narrow";
type DateFormatter = (utcMs: number) => string;

const A_SUNDAY = Date.UTC(2023, 0, 1);
const CLOCK_DIGITS = /\d+[:.]\d+/;

function capitalised(text: string): string {
	return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Shortens "qui., 7 de jan." to "qui, 7 jan", which fits a title and can end a sentence. */
function compactPortugueseDate(text: string): string {
	return text.replace(/\.| de(?= )/g, "");
}

/** Its results are memoized, because on Hermes each `Intl` call crosses to the platform. */
function createDateFormatter(locale: string, options: Intl.DateTimeFormatOptions): DateFormatter {
	// Local values are formatted as if in UTC, so the results stay valid after a change of time zone.
	const formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
	const isAbbreviated = options.month === "short" || options.weekday === "short";
	return memoizeByKey((utcMs: number) => {
		const text = formatter.format(utcMs);
		return isAbbreviated && locale.startsWith("pt") ? compactPortugueseDate(text) : text;
	});
}

export function createDateFormats(locale: string, uses24Hours: boolean): DateFormats {
	const formatters = new Map<string, DateFormatter>();
	const write = (utcMs: number, options: Intl.DateTimeFormatOptions): string => {
		const key = JSON.stringify(options);
		const formatter = formatters.get(key) ?? createDateFormatter(locale, options);
		formatters.set(key, formatter);
		return formatter(utcMs);
	};
	const writeDay = (day: Day, options: Intl.DateTimeFormatOptions): string => {
		const isThisYear = day.startsWith(String(getCurrentYear()));
		return write(Date.parse(day), {
			...options,
			day: "numeric",
			...(!isThisYear && { year: "numeric" }),
		});
	};
	// A grid formats the same times often.
	const clock = memoizeByKey((minutes: number) =>
		uses24Hours
			? clockTimeAt(minutes)
			: write(minutes * MINUTE_MS, { hour: "numeric", minute: "2-digit", hourCycle: "h12" }),
	);
	const bareClock = (minutes: number): string =>
		CLOCK_DIGITS.exec(clock(minutes))?.[0] ?? clock(minutes);
	const range = (from: number, to: number): string => {
		const sharesHalfOfDay = from < to && Math.floor(from / 720) === Math.floor(to / 720);
		return `${sharesHalfOfDay ? bareClock(from) : clock(from)}–${clock(to)}`;
	};
	const day = (value: Day): string => writeDay(value, { weekday: "short", month: "short" });
	const date = (value: Day): string => writeDay(value, { month: "short" });
	const formatDateRange = (firstDay: Day, lastDay: Day): string => {
		if (firstDay === lastDay) return date(firstDay);
		if (toYearMonth(firstDay) !== toYearMonth(lastDay)) {
			return `${write(Date.parse(firstDay), { month: "short", day: "numeric" })} – ${date(lastDay)}`;
		}
		// Expands the day number in place, which keeps the locale's order of day and month.
		return date(lastDay).replace(
			/\d+/,
			(lastDayNumber) => `${Number(firstDay.slice(8))} – ${lastDayNumber}`,
		);
	};
	const formatMonth = (month: Month): string =>
		write(Date.parse(firstDayOf(month)), { month: "long", year: "numeric" });
	const time = (instant: Instant): string => clock(getWallMinutes(instant));

	return {
		clock,
		bareClock,
		time,
		day,
		hour: (hour) =>
			uses24Hours
				? clock(hour * 60)
				: write(hour * 60 * MINUTE_MS, { hour: "numeric", hourCycle: "h12" }),
		times: ({ start, end }) => range(getWallMinutes(start), getWallMinutes(end)),
		hours: ({ start, end }) => range(minutesOf(start), minutesOf(end)),
		date,
		dateWithYear: (value) => writeDay(value, { month: "short", year: "numeric" }),
		dateRange: formatDateRange,
		dayTitle: (value) => capitalised(day(value)),
		fullDay: (value) => writeDay(value, { weekday: "long", month: "long" }),
		dayAndTime: (instant) => `${day(toLocalDate(instant))} · ${time(instant)}`,
		month: (month) => capitalised(formatMonth(month)),
		inlineMonth: formatMonth,
		monthName: (month, width) =>
			capitalised(write(Date.parse(firstDayOf(month)), { month: width })),
		weekday: (weekday, width) =>
			capitalised(write(A_SUNDAY + weekday * DAY_MS, { weekday: width })),
		inlineWeekday: (value) => write(Date.parse(value), { weekday: "long" }),
		birthday: (birthday) =>
			birthday.startsWith("--")
				? write(Date.parse(`2000${birthday.slice(1)}`), { month: "long", day: "numeric" })
				: write(Date.parse(birthday), { month: "long", day: "numeric", year: "numeric" }),
	};
}
