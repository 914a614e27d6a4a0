// Working hours and time off are dates and clock times at the salon, whatever the device's zone.

import type { Slot } from "../appointments/lookup";
import type { OpenHours } from "../records/owner";
import type { TimeOff } from "../records/timeOff";
import { endMinutesOf, minutesOf } from "./clock";
import { countDaysBetween, daysFrom, weekdayOf, type Day } from "./days";
import { minutesIn, overlaps, type Interval } from "./interval";
import { getCalendar, type Calendar, type CalendarSource } from "./memberCalendar";
import { fromSalonTime, toSalonTime, type Salon } from "./salonTime";

export type TimeOffSpan = Interval & { timeOff: TimeOff };

/** Why booking a time needs the owner's say-so. */
export type HoursConflict =
	| { kind: "closed" }
	| { kind: "outsideHours"; hours: OpenHours }
	| { kind: "timeOff"; timeOff: TimeOff };

export function getHoursInterval(salon: Salon, day: Day, { start, end }: OpenHours): Interval {
	return {
		start: fromSalonTime(salon, day, minutesOf(start)),
		end: fromSalonTime(salon, day, endMinutesOf(end)),
	};
}

export function listTimeOffSpans(salon: Salon, all: readonly TimeOff[], day: Day): TimeOffSpan[] {
	return all
		.filter((off) => off.firstDay <= day && day <= (off.lastDay ?? day))
		.filter((off) => off.weekdays?.includes(weekdayOf(day)) ?? true)
		.map((timeOff) => ({
			...getHoursInterval(salon, day, { start: timeOff.startTime, end: timeOff.endTime }),
			timeOff,
		}))
		.filter(({ start, end }) => start < end);
}

/** The time off that overlaps `span`, longest first, so that lunch never hides a day away. */
export function listTimeOffDuring(
	salon: Salon,
	all: readonly TimeOff[],
	span: Interval,
): TimeOff[] {
	const firstDay = toSalonTime(salon, span.start).day;
	return daysFrom(firstDay, countDaysBetween(firstDay, toSalonTime(salon, span.end).day) + 1)
		.flatMap((day) => listTimeOffSpans(salon, all, day))
		.filter((timeOffSpan) => overlaps(timeOffSpan, span))
		.sort((a, b) => minutesIn(b) - minutesIn(a))
		.map(({ timeOff }) => timeOff);
}

/** What is left of `spans` outside every one of `taken`. */
export function withoutSpans(
	spans: readonly Interval[],
	taken: readonly Interval[],
): readonly Interval[] {
	return taken.reduce(
		(left, cut) =>
			left
				.flatMap((span) =>
					overlaps(span, cut)
						? [
								{ start: span.start, end: cut.start },
								{ start: cut.end, end: span.end },
							]
						: span,
				)
				.filter(({ start, end }) => start < end),
		spans,
	);
}

/** The day's working hours less its time off, in order. */
export function listWorkingIntervals(calendar: Calendar, day: Day): readonly Interval[] {
	const hours = calendar.getWorkingHours(day);
	if (!hours) return [];
	const { salon, timeOff } = calendar;
	return withoutSpans([getHoursInterval(salon, day, hours)], listTimeOffSpans(salon, timeOff, day));
}

/** Every reason that booking `slot` needs confirmation, most significant first. */
export function listHoursConflicts(book: CalendarSource, slot: Slot): HoursConflict[] {
	const calendar = getCalendar(book, slot.memberId);
	const conflicts = listTimeOffDuring(book.owner, calendar.timeOff, slot).map(
		(timeOff): HoursConflict => ({ kind: "timeOff", timeOff }),
	);
	const { day } = toSalonTime(book.owner, slot.start);
	const hours = calendar.getWorkingHours(day);
	if (!hours) return [{ kind: "closed" }, ...conflicts];

	const open = getHoursInterval(book.owner, day, hours);
	const isOutside = slot.start < open.start || slot.end > open.end;
	return isOutside ? [...conflicts, { kind: "outsideHours", hours }] : conflicts;
}

export function hoursConflict(book: CalendarSource, slot: Slot): HoursConflict | null {
	return listHoursConflicts(book, slot)[0] ?? null;
}
