import { type Day, toLocalDate, daysBetween, sameTimeInDays } from "../calendar/days";
import type { Instant } from "../calendar/interval";

/**
 * The same local time `weeks` after `sourceStart`. If that day is before `today`, the weeks are
 * counted from the latest occurrence of the same weekday instead.
 */
export function getRebookStart(sourceStart: Instant, weeks: number, today: Day): Instant {
	const elapsedDays = daysBetween(toLocalDate(sourceStart), today);
	const skippedWeeks = elapsedDays > weeks * 7 ? Math.floor(elapsedDays / 7) : 0;
	return sameTimeInDays(sourceStart, (skippedWeeks + weeks) * 7);
}
