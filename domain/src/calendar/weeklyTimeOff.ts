import { type Day, countDaysBetween, daysFrom, type Weekday, getWeekday } from "./days";

/**
 * Lists the weekdays that "Every week" repeats for time off from `firstDay` to `lastDay`. A range of
 * a week or more gives only the weekday of `firstDay`, since all seven would close the business.
 */
export function listRepeatedWeekdays(firstDay: Day, lastDay: Day): Weekday[] {
	const dayCount = countDaysBetween(firstDay, lastDay) + 1;
	const isPartOfWeek = dayCount >= 1 && dayCount < 7;
	return daysFrom(firstDay, isPartOfWeek ? dayCount : 1)
		.map(getWeekday)
		.sort((a, b) => a - b);
}
