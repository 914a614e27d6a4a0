import * as z from "zod/mini";
import { toLocalDate, countDaysBetween, sameTimeInDays, shiftDayByMonths } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { repeatWeeksSchema, type Appointment } from "../records/appointment";
import { wholeNumber } from "../records/fields";
import { limits } from "../records/limits";
import {
	holdsSlot,
	isScheduled,
	listMemberAppointments,
	startingFrom,
	type Appointments,
	type Slot,
} from "./lookup";

export const repeatSchema = z.object({
	everyWeeks: repeatWeeksSchema,
	months: wholeNumber(1, limits.maxRepeatMonths, "invalid"),
});

export type Repeat = z.output<typeof repeatSchema>;

export const editScopes = ["thisOne", "thisAndLater"] as const;
export type EditScope = (typeof editScopes)[number];

export type SeriesDate = Appointment & { seriesId: string };

export function isSeriesDate(appointment: Appointment): appointment is SeriesDate {
	return appointment.seriesId !== null;
}

/** The starts that follow `first`, at the same local time across daylight-saving changes. */
export function listRepeatStarts(first: Instant, { everyWeeks, months }: Repeat): Instant[] {
	const days = countDaysBetween(toLocalDate(first), shiftDayByMonths(toLocalDate(first), months));
	const step = everyWeeks * 7;
	return Array.from({ length: Math.floor(days / step) }, (_, index) =>
		sameTimeInDays(first, (index + 1) * step),
	);
}

/** The dates of a series, of any status, that start at or after `from`, in order. */
export function listSeriesDates(
	appointments: Appointments,
	seriesId: string,
	from: Instant,
): Appointment[] {
	return startingFrom(appointments, from).filter((other) => other.seriesId === seriesId);
}

/** The later dates of the same series, without the visits and no-shows that figures count. */
export function listLaterDates(
	appointments: Appointments,
	{ id, seriesId, start, status }: Appointment,
): Appointment[] {
	if (!seriesId || status === "completed") return [];
	return listSeriesDates(appointments, seriesId, start).filter(
		(other) => other.id !== id && (other.status === "scheduled" || other.status === "cancelled"),
	);
}

/** True if `other` moves too when `appointment` is moved with the scope `thisAndLater`. */
export function isLaterScheduledDate(appointment: Appointment, other: Appointment): boolean {
	return (
		isSeriesDate(appointment) &&
		other.seriesId === appointment.seriesId &&
		other.start > appointment.start &&
		[appointment, other].every(isScheduled)
	);
}

/** The appointment that prevents saving `stored`, or a new one, in `slot` in either scope. */
export function findBlockingAppointment(
	appointments: Appointments,
	stored: Appointment | undefined,
	slot: Slot,
): Appointment | undefined {
	const isMoved = stored !== undefined && stored.start !== slot.start;
	return listMemberAppointments(appointments, slot)
		.filter((other) => other.id !== stored?.id && holdsSlot(other))
		.find((other) => !(isMoved && isLaterScheduledDate(stored, other)));
}
