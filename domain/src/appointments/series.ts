import * as z from "zod/mini";
import type { Book } from "../book/book";
import { applyChanges, put } from "../book/changes";
import { isSameValue } from "../book/equality";
import { listHoursConflicts, type HoursConflict } from "../calendar/availability";
import {
	toLocalDate,
	daysBetween,
	instantAt,
	sameTimeInDays,
	shiftDay,
	shiftDayByMonths,
	wallMinutesOf,
} from "../calendar/days";
import type { Instant } from "../calendar/interval";
import type { Appointment, AppointmentService } from "../records/appointment";
import { wholeNumber } from "../records/fields";
import { limits } from "../records/limits";
import type { TimeOff } from "../records/timeOff";
import { findClash, takesNewTime } from "./clashes";
import { startingFrom, type Appointments } from "./lookup";

export const repeatSchema = z.object({
	everyWeeks: wholeNumber(1, limits.maxRepeatWeeks, "invalid"),
	months: wholeNumber(1, limits.maxRepeatMonths, "invalid"),
});

export type Repeat = z.output<typeof repeatSchema>;

export const scopes = ["thisOne", "thisAndLater"] as const;
export type Scope = (typeof scopes)[number];

/** A date of a series that cannot simply be booked. */
export interface TroubledDate {
	appointment: Appointment;
	trouble: HoursConflict | { kind: "clash"; conflictingAppointment: Appointment };
}

/** By the start that a troubled date would have had: skip it, or move it to another start. */
export type DateDecisions = Readonly<Record<Instant, Instant | "skip">>;

/** The starts that follow the first, at the same local time whatever the clocks do. */
export function repeatStarts(first: Instant, { everyWeeks, months }: Repeat): Instant[] {
	const days = daysBetween(toLocalDate(first), shiftDayByMonths(toLocalDate(first), months));
	const step = everyWeeks * 7;
	return Array.from({ length: Math.floor(days / step) }, (_, index) =>
		sameTimeInDays(first, (index + 1) * step),
	);
}

/** The later appointments of the same series, without the visits and no-shows that figures count. */
export function laterInSeries(
	appointments: Appointments,
	{ id, seriesId, start, status }: Appointment,
): Appointment[] {
	if (!seriesId || status === "completed") return [];
	return startingFrom(appointments, start).filter(
		(other) =>
			other.seriesId === seriesId &&
			other.id !== id &&
			(other.status === "scheduled" || other.status === "cancelled"),
	);
}

/** Moves a later date as the edited one moved. One with a time of its own keeps it if only the day changed. */
export function followMove(start: Instant, from: Instant, to: Instant): Instant {
	if (from === to) return start;
	const day = shiftDay(toLocalDate(start), daysBetween(toLocalDate(from), toLocalDate(to)));
	return instantAt(day, wallMinutesOf(wallMinutesOf(from) === wallMinutesOf(to) ? start : to));
}

/** Applies the difference between `before` and `after` to the `lines` of a later date. */
export function applyServiceEdit(
	lines: readonly AppointmentService[],
	before: readonly AppointmentService[],
	after: readonly AppointmentService[],
	newId: () => string,
): AppointmentService[] {
	const kept = lines.flatMap((line) => {
		const [oldLine, newLine] = [findSameService(before, line), findSameService(after, line)];
		if (!oldLine || oldLine.durationMin === newLine?.durationMin) return line;
		return newLine ? { ...line, durationMin: newLine.durationMin } : [];
	});
	const added =
		kept.length === 0
			? after
			: after.filter((line) => !findSameService([...before, ...kept], line));
	return [...kept, ...added.map((line) => ({ ...line, id: newId() }))];
}

function findSameService(
	lines: readonly AppointmentService[],
	{ serviceId }: AppointmentService,
): AppointmentService | undefined {
	return lines.find((line) => line.serviceId === serviceId);
}

function isHoliday({ lastDay, startTime, endTime }: TimeOff): boolean {
	return lastDay !== null && startTime === "00:00" && endTime === "00:00";
}

/** Agreeing to a late hour or a break on the first date covers the series, but a holiday does not. */
function findUnagreedConflict(
	book: Book,
	appointment: Appointment,
	agreed: readonly HoursConflict[],
): HoursConflict | undefined {
	return listHoursConflicts(book, appointment).find(
		(conflict) =>
			(conflict.kind === "timeOff" && isHoliday(conflict.timeOff)) ||
			!agreed.some((other) => isSameValue(other, conflict)),
	);
}

export function troubledDates(
	book: Book,
	first: Appointment,
	followers: readonly Appointment[],
): TroubledDate[] {
	const { appointments } = applyChanges(
		book,
		[first, ...followers].map((each) => put("appointments", each)),
	);
	const agreed = listHoursConflicts(book, first);

	return followers.flatMap((appointment): TroubledDate[] => {
		if (!takesNewTime(book.appointments.get(appointment.id), appointment)) return [];
		const conflictingAppointment = findClash(appointments, appointment);
		if (conflictingAppointment)
			return [{ appointment, trouble: { kind: "clash", conflictingAppointment } }];
		const trouble = findUnagreedConflict(book, appointment, agreed);
		return trouble ? [{ appointment, trouble }] : [];
	});
}
