import { takesNewTime } from "../appointments/clashes";
import type { Book } from "../book/book";
import { createPutChange, type Change } from "../book/changes";
import { listTimeOffDuring } from "../calendar/availability";
import { appliesToMember } from "../calendar/memberCalendar";
import type { Salon } from "../calendar/salonTime";
import type { Appointment } from "../records/appointment";
import { limits } from "../records/limits";
import { getMemberId } from "../records/teamMember";
import type { TimeOff } from "../records/timeOff";

function listCoveringTimeOff(
	salon: Salon,
	all: readonly TimeOff[],
	appointment: Appointment,
): TimeOff[] {
	const applicable = all.filter((timeOff) => appliesToMember(timeOff, getMemberId(appointment)));
	return [...new Set(listTimeOffDuring(salon, applicable, appointment))];
}

function isAgreed(appointment: Appointment, timeOff: TimeOff): boolean {
	if (appointment.agreedTimeOffIds?.includes(timeOff.id)) return true;
	// Version 1.0 asked before booking into time off, and did not store the answer.
	return timeOff.createdAt === null && appointment.createdAt > timeOff.updatedAt;
}

/** Those of `all` that overlap `appointment` without the owner's agreement, longest first. */
export function listUnagreedTimeOff(
	salon: Salon,
	all: readonly TimeOff[],
	appointment: Appointment,
): TimeOff[] {
	return listCoveringTimeOff(salon, all, appointment).filter(
		(timeOff) => !isAgreed(appointment, timeOff),
	);
}

/** Records that `appointment` stands in spite of the time off that it overlaps in `book`. */
export function agreeToTimeOff(book: Book, appointment: Appointment): Appointment {
	const ids = listCoveringTimeOff(book.owner, book.timeOff.all(), appointment)
		.map(({ id }) => id)
		.sort()
		.slice(0, limits.timeOffPerAppointment);
	return { ...appointment, agreedTimeOffIds: ids.length > 0 ? ids : null };
}

/** Applies `agreeToTimeOff` to each appointment that takes new time. The owner has confirmed `changes`. */
export function recordTimeOffAgreements(book: Book, changes: readonly Change[]): Change[] {
	return changes.map((change) => {
		if (change.kind !== "appointments" || !change.record) return change;
		if (!takesNewTime(book.appointments.get(change.id), change.record)) return change;
		return { ...change, record: agreeToTimeOff(book, change.record) };
	});
}

/** Stores the agreements that version 1.0 left implicit, which an edit of the time off would end. */
export function planLegacyAgreements(book: Book, appointments: readonly Appointment[]): Change[] {
	const all = book.timeOff.all();
	return appointments.flatMap((appointment) => {
		const agreedTimeOffIds = listCoveringTimeOff(book.owner, all, appointment)
			.filter((timeOff) => isAgreed(appointment, timeOff))
			.map(({ id }) => id)
			.slice(0, limits.timeOffPerAppointment);
		const isStored = agreedTimeOffIds.every((id) => appointment.agreedTimeOffIds?.includes(id));
		return isStored ? [] : createPutChange("appointments", { ...appointment, agreedTimeOffIds });
	});
}
