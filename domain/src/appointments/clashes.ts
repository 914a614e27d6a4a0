import type { Book } from "../book/book";
import { applyChanges, type Change } from "../book/changes";
import type { Span } from "../calendar/span";
import type { Appointment } from "../records/appointment";
import { byStart, holdsSlot, overlapping, type Appointments } from "./lookup";

export interface Clash {
	appointment: Appointment;
	/** The appointment that already has the time. */
	holder: Appointment;
}

/** The first appointment that holds any of this time, other than `span.id` itself. */
export function findClash(
	appointments: Appointments,
	span: Span & { id?: string },
): Appointment | undefined {
	return overlapping(appointments, span).find((other) => other.id !== span.id && holdsSlot(other));
}

/** Where two devices booked one time, the later appointment is flagged with the earlier one. */
export function flaggedClash(
	appointments: Appointments,
	appointment: Appointment,
): Appointment | undefined {
	const other = holdsSlot(appointment) ? findClash(appointments, appointment) : undefined;
	return other && byStart(other, appointment) < 0 ? other : undefined;
}

function takesNewTime(before: Appointment | undefined, after: Appointment): boolean {
	if (!holdsSlot(after)) return false;
	return !before || !holdsSlot(before) || after.start < before.start || after.end > before.end;
}

/**
 * The first double booking that these changes would make. A clash that came from another device
 * does not block an edit that takes no new time, such as completing the visit.
 */
export function clashMadeBy(book: Book, changes: readonly Change[]): Clash | undefined {
	const { appointments } = applyChanges(
		book,
		changes.filter(({ kind }) => kind === "appointments"),
	);
	for (const { kind, id, record } of changes) {
		if (kind !== "appointments" || !record || !takesNewTime(book.appointments.get(id), record))
			continue;
		const holder = findClash(appointments, record);
		if (holder) return { appointment: record, holder };
	}
	return undefined;
}
