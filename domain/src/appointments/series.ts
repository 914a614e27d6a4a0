import type { Book } from "../book/book";
import { applyChanges, put } from "../book/changes";
import { sameValue } from "../book/edit";
import { hoursConflict, type HoursConflict } from "../calendar/availability";
import {
	dayOf,
	daysBetween,
	instantAt,
	sameTimeInDays,
	shiftDay,
	shiftDayByMonths,
	wallMinutesOf,
} from "../calendar/days";
import type { Instant } from "../calendar/span";
import type { Appointment } from "../records/appointment";
import { findClash, takesNewTime } from "./clashes";
import { startingFrom, type Appointments } from "./lookup";

export interface Repeat {
	everyWeeks: number;
	months: number;
}

export const scopes = ["thisOne", "thisAndLater"] as const;
export type Scope = (typeof scopes)[number];

/** A date of a series that cannot simply be booked. */
export interface TroubledDate {
	appointment: Appointment;
	trouble: HoursConflict | { kind: "clash"; holder: Appointment };
}

/** By the start that a troubled date would have had: skip it, or move it to another start. */
export type DateDecisions = Readonly<Record<Instant, Instant | "skip">>;

/** The starts that follow the first, at the same local time whatever the clocks do. */
export function repeatStarts(first: Instant, { everyWeeks, months }: Repeat): Instant[] {
	const days = daysBetween(dayOf(first), shiftDayByMonths(dayOf(first), months));
	const step = everyWeeks * 7;
	return Array.from({ length: Math.floor(days / step) }, (_, index) =>
		sameTimeInDays(first, (index + 1) * step),
	);
}

/** The later appointments of the same series. Completed visits are history and never among them. */
export function laterInSeries(
	appointments: Appointments,
	{ id, seriesId, start, status }: Appointment,
): Appointment[] {
	if (!seriesId || status === "completed") return [];
	return startingFrom(appointments, start).filter(
		(other) => other.seriesId === seriesId && other.id !== id && other.status !== "completed",
	);
}

/** Moves a later date as the edited one moved. One with a time of its own keeps it if only the day changed. */
export function followMove(start: Instant, from: Instant, to: Instant): Instant {
	const day = shiftDay(dayOf(start), daysBetween(dayOf(from), dayOf(to)));
	return instantAt(day, wallMinutesOf(wallMinutesOf(from) === wallMinutesOf(to) ? start : to));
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
	// The owner has agreed to the first date's hours, and so to the same on every other.
	const agreed = hoursConflict(book, first);

	return followers.flatMap((appointment): TroubledDate[] => {
		if (!takesNewTime(book.appointments.get(appointment.id), appointment)) return [];
		const holder = findClash(appointments, appointment);
		if (holder) return [{ appointment, trouble: { kind: "clash", holder } }];
		const trouble = hoursConflict(book, appointment);
		return trouble && !sameValue(trouble, agreed) ? [{ appointment, trouble }] : [];
	});
}
