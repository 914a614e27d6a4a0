import { allScheduled } from "../appointments/lookup";
import type { Book } from "../book/book";
import type { Appointment } from "../records/appointment";
import type { OpenHours, Owner } from "../records/owner";
import type { TimeOff } from "../records/timeOff";
import { endMinutesOf, minutesOf } from "./clock";
import { toLocalDate, daysBetween, daysFrom, instantAt, weekdayOf, type Day } from "./days";
import { minutesIn, overlaps, type Interval } from "./interval";

export type Schedule = Pick<Book, "owner" | "timeOff">;
export type TimeOffSpan = Interval & { timeOff: TimeOff };

/** Why booking a time needs the owner's say-so. */
export type HoursConflict =
	| { kind: "closed" }
	| { kind: "outsideHours"; hours: OpenHours }
	| { kind: "timeOff"; timeOff: TimeOff };

function spanOn(day: Day, { start, end }: OpenHours): Interval {
	return { start: instantAt(day, minutesOf(start)), end: instantAt(day, endMinutesOf(end)) };
}

/** Null on a closed day. */
export function hoursOn(owner: Owner, day: Day): OpenHours | null {
	const hours = owner.weekHours?.[weekdayOf(day)];
	return hours === "closed" ? null : (hours ?? { start: owner.workStart, end: owner.workEnd });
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
function listTimeOffDuring(all: readonly TimeOff[], span: Interval): TimeOff[] {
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
export function workingSpansOn({ owner, timeOff }: Schedule, day: Day): readonly Interval[] {
	const hours = hoursOn(owner, day);
	return hours ? withoutSpans([spanOn(day, hours)], timeOffOn(timeOff.all(), day)) : [];
}

/** Every reason that booking `span` needs confirmation, most significant first. */
export function listHoursConflicts({ owner, timeOff }: Schedule, span: Interval): HoursConflict[] {
	const conflicts = listTimeOffDuring(timeOff.all(), span).map((record): HoursConflict => ({
		kind: "timeOff",
		timeOff: record,
	}));
	const day = toLocalDate(span.start);
	const hours = hoursOn(owner, day);
	if (!hours) return [{ kind: "closed" }, ...conflicts];

	const open = spanOn(day, hours);
	const isOutside = span.start < open.start || span.end > open.end;
	return isOutside ? [...conflicts, { kind: "outsideHours", hours }] : conflicts;
}

export function hoursConflict(schedule: Schedule, span: Interval): HoursConflict | null {
	return listHoursConflicts(schedule, span)[0] ?? null;
}

/** The scheduled appointments that fall in this time off. */
export function coveredBy(
	timeOff: TimeOff,
	{ appointments }: Pick<Book, "appointments">,
): Appointment[] {
	return allScheduled(appointments).filter(
		(appointment) => listTimeOffDuring([timeOff], appointment).length > 0,
	);
}
