import type { Slot } from "../appointments/lookup";
import type { OpenHours } from "../records/owner";
import type { TimeOff } from "../records/timeOff";
import { endMinutesOf, minutesOf } from "./clock";
import { toLocalDate, daysBetween, daysFrom, instantAt, weekdayOf, type Day } from "./days";
import { minutesIn, overlaps, type Interval } from "./interval";
import { getCalendar, type Calendar, type CalendarSource } from "./memberCalendar";

export type TimeOffSpan = Interval & { timeOff: TimeOff };

/** Why booking a time needs the owner's say-so. */
export type HoursConflict =
	| { kind: "closed" }
	| { kind: "outsideHours"; hours: OpenHours }
	| { kind: "timeOff"; timeOff: TimeOff };

function spanOn(day: Day, { start, end }: OpenHours): Interval {
	return { start: instantAt(day, minutesOf(start)), end: instantAt(day, endMinutesOf(end)) };
}

export function timeOffOn(all: readonly TimeOff[], day: Day): TimeOffSpan[] {
	return all
		.filter((off) => off.firstDay <= day && day <= (off.lastDay ?? day))
		.filter((off) => off.weekdays?.includes(weekdayOf(day)) ?? true)
		.map((timeOff) => ({
			...spanOn(day, { start: timeOff.startTime, end: timeOff.endTime }),
			timeOff,
		}))
		.filter(({ start, end }) => start < end);
}

/** The time off that overlaps `span`, longest first, so that lunch never hides a day away. */
export function listTimeOffDuring(all: readonly TimeOff[], span: Interval): TimeOff[] {
	const firstDay = toLocalDate(span.start);
	return daysFrom(firstDay, daysBetween(firstDay, toLocalDate(span.end)) + 1)
		.flatMap((day) => timeOffOn(all, day))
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
	return hours ? withoutSpans([spanOn(day, hours)], timeOffOn(calendar.timeOff, day)) : [];
}

/** Every reason that booking `slot` needs confirmation, most significant first. */
export function listHoursConflicts(book: CalendarSource, slot: Slot): HoursConflict[] {
	const calendar = getCalendar(book, slot.memberId);
	const conflicts = listTimeOffDuring(calendar.timeOff, slot).map((record): HoursConflict => ({
		kind: "timeOff",
		timeOff: record,
	}));
	const day = toLocalDate(slot.start);
	const hours = calendar.getWorkingHours(day);
	if (!hours) return [{ kind: "closed" }, ...conflicts];

	const open = spanOn(day, hours);
	const isOutside = slot.start < open.start || slot.end > open.end;
	return isOutside ? [...conflicts, { kind: "outsideHours", hours }] : conflicts;
}

export function hoursConflict(book: CalendarSource, slot: Slot): HoursConflict | null {
	return listHoursConflicts(book, slot)[0] ?? null;
}
