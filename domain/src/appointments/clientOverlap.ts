import type { Book } from "../book/book";
import { applyChanges, type Change } from "../book/changes";
import { intersectsInterval } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import { hasSameMember } from "../records/teamMember";
import { takesNewTime, type Clash } from "./clashes";
import { holdsSlot, listOverlapping } from "./lookup";

function isClientOverlap(a: Appointment, b: Appointment): boolean {
	return (
		a.clientId === b.clientId &&
		!hasSameMember(a, b) &&
		[a, b].every(holdsSlot) &&
		intersectsInterval(a, b)
	);
}

/** The first appointment of `changes` that newly books its client with two people at once. */
export function findClientOverlap(book: Book, changes: readonly Change[]): Clash | undefined {
	const { appointments } = applyChanges(book, changes);
	for (const { kind, id, record } of changes) {
		if (kind !== "appointments" || !record) continue;
		const before = book.appointments.get(id);
		if (before?.clientId === record.clientId && !takesNewTime(before, record)) continue;
		const conflictingAppointment = listOverlapping(appointments, record).find(
			(other) => isClientOverlap(record, other) && !(before && isClientOverlap(before, other)),
		);
		if (conflictingAppointment) return { appointment: record, conflictingAppointment };
	}
	return undefined;
}
