// Working hours and time off are dates and clock times at the salon, whatever the device's zone.

import type { Slot } from "../appointments/lookup";
import type { OpenHours } from "../records/owner";
import type { TimeOff } from "../records/timeOff";
import { compareStrings } from "../text/order";
import { endMinutesOf, minutesOf } from "./clock";
import { countDaysBetween, shiftDay, getWeekday, type Day } from "./days";
import { minutesIn, intersectsInterval, type Interval } from "./interval";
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
	const spans: TimeOffSpan[] = [];
	for (const timeOff of all) {
		if (day < timeOff.firstDay || day > (timeOff.lastDay ?? day)) continue;
		if (timeOff.weekdays && !timeOff.weekdays.includes(getWeekday(day))) continue;
		const hours = { start: timeOff.startTime, end: timeOff.endTime };
		const { start, end } = getHoursInterval(salon, day, hours);
		if (start < end) spans.push({ start, end, timeOff });
	}
	return spans;
}

/** The time off that overlaps `span`, longest first, so that lunch never hides a day away. */
export function listTimeOffDuring(
	salon: Salon,
	all: readonly TimeOff[],
	span: Interval,
): TimeOff[] {
	if (all.length === 0) return [];
	const firstDay = toSalonTime(salon, span.start).day;
	const dayCount = countDaysBetween(firstDay, toSalonTime(salon, span.end).day) + 1;
	const timeOffSpans: TimeOffSpan[] = [];
	for (let offset = 0; offset < dayCount; offset++)
		timeOffSpans.push(...listTimeOffSpans(salon, all, shiftDay(firstDay, offset)));
	return timeOffSpans
		.filter((timeOffSpan) => intersectsInterval(timeOffSpan, span))
		.sort((a, b) => minutesIn(b) - minutesIn(a))
		.map(({ timeOff }) => timeOff);
}

/** What is left of `spans`, which must be in order, outside every one of `taken`. */
export function subtractSpans(
	spans: readonly Interval[],
	taken: readonly Interval[],
): readonly Interval[] {
	const cuts = [...taken].sort((a, b) => compareStrings(a.start, b.start));
	const remainders: Interval[] = [];
	let cutIndex = 0;
	let freeFrom = "";
	for (const { start, end } of spans) {
		if (freeFrom < start) freeFrom = start;
		for (let cut = cuts[cutIndex]; cut && cut.start < end; cut = cuts[++cutIndex]) {
			if (freeFrom < cut.start) remainders.push({ start: freeFrom, end: cut.start });
			if (freeFrom < cut.end) freeFrom = cut.end;
		}
		if (freeFrom < end) remainders.push({ start: freeFrom, end });
	}
	return remainders;
}

/** The day's working hours less its time off, in order. */
export function listWorkingIntervals(calendar: Calendar, day: Day): readonly Interval[] {
	const hours = calendar.getWorkingHours(day);
	if (!hours) return [];
	const { salon, timeOff } = calendar;
	return subtractSpans(
		[getHoursInterval(salon, day, hours)],
		listTimeOffSpans(salon, timeOff, day),
	);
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
