import type { Book } from "../book/book";
import type { ClockTime } from "../calendar/clock";
import { countDaysBetween, daysFrom, getWeekday, type Day, type Weekday } from "../calendar/days";
import type { AppointmentService } from "../records/appointment";
import { listQualifiedMembers, listWorkingMembers } from "../team/assignment";
import { getMember } from "../team/members";

const MAX_SEARCH_DAYS = 366;
const WEEKDAY_SAMPLE_DAYS = 28;

/** A visit may start from `startTime` and before `endTime`, where 00:00 is the end of the day. */
export interface TimeWindow {
	startTime: ClockTime;
	endTime: ClockTime;
}

export const timeWindows = {
	any: { startTime: "00:00", endTime: "00:00" },
	morning: { startTime: "00:00", endTime: "12:00" },
	midday: { startTime: "12:00", endTime: "16:00" },
	late: { startTime: "16:00", endTime: "00:00" },
} satisfies Record<string, TimeWindow>;

/** When, and with whom, a client can come. */
export interface TimePreferences extends TimeWindow {
	/** Null is anyone who does the services. */
	memberId: string | null;
	firstDay: Day;
	lastDay: Day;
	/** Null is every day. */
	weekdays: number[] | null;
}

export type SearchLine = Omit<AppointmentService, "id">;

export interface TimeSearch extends TimePreferences {
	lines: readonly SearchLine[];
}

/** Archived and deleted services are left out. */
export function toSearchLines(book: Book, serviceIds: readonly string[]): SearchLine[] {
	return serviceIds
		.flatMap((id) => book.services.get(id) ?? [])
		.filter(({ archived }) => !archived)
		.map(({ id, name, durationMin, priceCents }) => ({
			serviceId: id,
			nameSnapshot: name,
			durationMin,
			priceCents,
		}));
}

export function includesDay({ firstDay, lastDay, weekdays }: TimePreferences, day: Day): boolean {
	return firstDay <= day && day <= lastDay && (weekdays?.includes(getWeekday(day)) ?? true);
}

function listPeriodDays({ firstDay, lastDay }: TimePreferences, today: Day, limit: number): Day[] {
	const startDay = firstDay > today ? firstDay : today;
	return daysFrom(startDay, Math.min(countDaysBetween(startDay, lastDay) + 1, limit));
}

/** The days that `preferences` allow, from `today` on, within a year of the first. */
export function listSearchDays(preferences: TimePreferences, today: Day): Day[] {
	return listPeriodDays(preferences, today, MAX_SEARCH_DAYS).filter((day) =>
		includesDay(preferences, day),
	);
}

/** The weekdays on which anyone works in the period of `preferences`, in order of occurrence. */
export function listWorkingWeekdays(
	book: Book,
	preferences: TimePreferences,
	today: Day,
): Weekday[] {
	const workingDays = listPeriodDays(preferences, today, WEEKDAY_SAMPLE_DAYS).filter(
		(day) => listWorkingMembers(book, day).length > 0,
	);
	return [...new Set(workingDays.map(getWeekday))];
}

/** The requested member or, if there is none or she has left, everyone who does the services. */
export function listSearchMemberIds(book: Book, { memberId, lines }: TimeSearch): string[] {
	if (memberId && !getMember(book, memberId).archived) return [memberId];
	return listQualifiedMembers(book, lines).map(({ id }) => id);
}
