import type { Book } from "../book/book";
import {
	countDaysBetween,
	firstDayOf,
	lastDayOf,
	shiftDay,
	toYearMonth,
	weekOf,
	type Day,
	type Weekday,
} from "../calendar/days";
import { compareStrings } from "../text/order";

/** Inclusive. */
export interface DayRange {
	firstDay: Day;
	lastDay: Day;
}

export const payPeriodUnits = ["week", "fortnight", "halfMonth", "month", "custom"] as const;
export type PayPeriodUnit = (typeof payPeriodUnits)[number];

export interface PayPeriod extends DayRange {
	unit: PayPeriodUnit;
}

const DAYS_PER_WEEK = 7;

export function includesDay({ firstDay, lastDay }: DayRange, day: Day): boolean {
	return firstDay <= day && day <= lastDay;
}

function countDays({ firstDay, lastDay }: DayRange): number {
	return countDaysBetween(firstDay, lastDay) + 1;
}

function getCalendarPeriod(unit: "month" | "halfMonth", day: Day): PayPeriod {
	const month = toYearMonth(day);
	const period = { unit, firstDay: firstDayOf(month), lastDay: lastDayOf(month) };
	if (unit === "month") return period;
	return day <= `${month}-15`
		? { ...period, lastDay: `${month}-15` }
		: { ...period, firstDay: `${month}-16` };
}

/** The period that includes `day`. A fortnight ends with the week of `day`. */
export function getPayPeriod(
	unit: Exclude<PayPeriodUnit, "custom">,
	day: Day,
	weekStartsOn: Weekday,
): PayPeriod {
	if (unit === "month" || unit === "halfMonth") return getCalendarPeriod(unit, day);
	const [weekStart = day] = weekOf(day, weekStartsOn);
	return {
		unit,
		firstDay: unit === "week" ? weekStart : shiftDay(weekStart, -DAYS_PER_WEEK),
		lastDay: shiftDay(weekStart, DAYS_PER_WEEK - 1),
	};
}

/** Moves `period` by whole periods until it includes `day`. */
function movePayPeriod(period: PayPeriod, day: Day): PayPeriod {
	const { unit, firstDay, lastDay } = period;
	if (unit === "month" || unit === "halfMonth") return getCalendarPeriod(unit, day);
	const dayCount = countDays(period);
	const offset = Math.floor(countDaysBetween(firstDay, day) / dayCount) * dayCount;
	return { unit, firstDay: shiftDay(firstDay, offset), lastDay: shiftDay(lastDay, offset) };
}

export function shiftPayPeriod(period: PayPeriod, delta: 1 | -1): PayPeriod {
	return movePayPeriod(period, shiftDay(delta > 0 ? period.lastDay : period.firstDay, delta));
}

function inferUnit(range: DayRange): PayPeriodUnit {
	for (const unit of ["month", "halfMonth"] as const) {
		const { firstDay, lastDay } = getCalendarPeriod(unit, range.firstDay);
		if (firstDay === range.firstDay && lastDay === range.lastDay) return unit;
	}
	if (countDays(range) === DAYS_PER_WEEK) return "week";
	return countDays(range) === 2 * DAYS_PER_WEEK ? "fortnight" : "custom";
}

/** The period with `day` on the schedule of the latest regular payout, or else its week. */
export function getDefaultPayPeriod({ payouts }: Book, day: Day, weekStartsOn: Weekday): PayPeriod {
	const latest = [...payouts.all()]
		.sort((a, b) => compareStrings(b.occurredAt, a.occurredAt))
		.find((payout) => inferUnit(payout) !== "custom");
	return latest
		? movePayPeriod({ ...latest, unit: inferUnit(latest) }, day)
		: getPayPeriod("week", day, weekStartsOn);
}
