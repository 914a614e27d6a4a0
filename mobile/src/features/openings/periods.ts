import { shiftDay, weekOf, type Day, type Weekday } from "@halfmoon/domain/calendar/days";
import { timeWindows, type TimePreferences } from "@halfmoon/domain/openings/timeSearch";

export const periodNames = ["sevenDays", "nextWeek", "fourWeeks"] as const;

export type PeriodName = (typeof periodNames)[number];
export type Period = Pick<TimePreferences, "firstDay" | "lastDay">;

export function getPeriods(today: Day, weekStartsOn: Weekday): Record<PeriodName, Period> {
	const [nextWeekStart = today] = weekOf(shiftDay(today, 7), weekStartsOn);
	return {
		sevenDays: { firstDay: today, lastDay: shiftDay(today, 6) },
		nextWeek: { firstDay: nextWeekStart, lastDay: shiftDay(nextWeekStart, 6) },
		fourWeeks: { firstDay: today, lastDay: shiftDay(today, 27) },
	};
}

/** Any day of `period`, at any time, with anyone. */
export function createOpenPreferences(period: Period): TimePreferences {
	return { ...period, ...timeWindows.any, weekdays: null, memberId: null };
}
