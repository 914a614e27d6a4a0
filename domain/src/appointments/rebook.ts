import { type Day, toLocalDate, countDaysBetween, sameTimeInDays } from "../calendar/days";
import type { Instant } from "../calendar/interval";

/**
 * The same weekday and local time `weeks` after `sourceStart`. For a past visit, the weeks are
 * counted from the occurrence of its weekday that is nearest to `today`.
 */
export function getRebookStart(sourceStart: Instant, weeks: number, today: Day): Instant {
	const elapsedWeeks = Math.max(
		0,
		Math.round(countDaysBetween(toLocalDate(sourceStart), today) / 7),
	);
	return sameTimeInDays(sourceStart, (elapsedWeeks + weeks) * 7);
}
