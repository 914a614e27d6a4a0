import { countDaysBetween, shiftDay, getDaysSpan, toLocalDate, type Day } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import type { SeriesPattern } from "../records/seriesPattern";
import { listStartingIn, type Appointments } from "./lookup";

/** Earlier than any valid date, so that phases are never negative. */
const PHASE_ORIGIN: Day = "1899-01-01";

/** The position of `start` in a cycle of `everyWeeks`, in days. A pattern's days share one phase. */
export function getPhase(start: Instant, everyWeeks: number): number {
	return countDaysBetween(PHASE_ORIGIN, toLocalDate(start)) % (everyWeeks * 7);
}

/**
 * The day of `pattern` that `date` stands for. A moved date lies between two such days. It stands for
 * the nearer one, unless the gap that it left in the series is at the other.
 */
export function findPatternDay(
	appointments: Appointments,
	{ seriesId, start, everyWeeks }: SeriesPattern,
	date: Appointment,
): Day {
	const step = everyWeeks * 7;
	const day = toLocalDate(date.start);
	const daysLate = (getPhase(date.start, everyWeeks) - getPhase(start, everyWeeks) + step) % step;
	if (daysLate === 0) return day;

	const [earlier, later] = [shiftDay(day, -daysLate), shiftDay(day, step - daysLate)];
	const bookedDays = listStartingIn(
		appointments,
		getDaysSpan(shiftDay(earlier, -step), shiftDay(later, step)),
	)
		.filter((other) => other.seriesId === seriesId)
		.map((other) => toLocalDate(other.start));
	const isGap = (candidate: Day): boolean =>
		!bookedDays.includes(candidate) &&
		[-step, step].some((offset) => bookedDays.includes(shiftDay(candidate, offset)));

	const [nearer, farther] = daysLate * 2 <= step ? [earlier, later] : [later, earlier];
	const isSmallMove = Math.abs(countDaysBetween(nearer, day)) * 3 < step;
	if (isSmallMove && !bookedDays.includes(nearer)) return nearer;
	return [nearer, farther].find(isGap) ?? nearer;
}
