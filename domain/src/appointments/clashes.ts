import type { Book } from "../book/book";
import { applyChanges, type Change } from "../book/changes";
import { memoizeByReference } from "../book/memoize";
import type { Shard } from "../book/table";
import type { Instant, Interval } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import {
	byStart,
	holdsSlot,
	overlapping,
	shardsInOrder,
	sortedShard,
	type Appointments,
} from "./lookup";

export interface Clash {
	appointment: Appointment;
	/** The appointment that already has the time. */
	conflictingAppointment: Appointment;
}

/** The first appointment that holds any of this time, other than `span.id` itself. */
export function findClash(
	appointments: Appointments,
	span: Interval & { id?: string },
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

export function takesNewTime(
	before: Appointment | undefined,
	after: Interval & Pick<Appointment, "status">,
): boolean {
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
		const conflictingAppointment = findClash(appointments, record);
		if (conflictingAppointment) return { appointment: record, conflictingAppointment };
	}
	return undefined;
}

/** Those that begin before an earlier one has ended, and the latest end of all. */
function sweep(
	inOrder: readonly Appointment[],
	takenUntil: Instant,
): { flagged: Appointment[]; takenUntil: Instant } {
	const flagged: Appointment[] = [];
	for (const appointment of inOrder.filter(holdsSlot)) {
		if (appointment.start < takenUntil) flagged.push(appointment);
		if (appointment.end > takenUntil) takenUntil = appointment.end;
	}
	return { flagged, takenUntil };
}

const sweepShard = memoizeByReference((shard: Shard<Appointment>) => sweep(sortedShard(shard), ""));

/** Every flagged appointment in the book, in order. */
export function allClashes(appointments: Appointments): Clash[] {
	let takenUntil = "";
	return shardsInOrder(appointments).flatMap(([month, shard]) => {
		const spillsIn = takenUntil > month;
		const swept = spillsIn ? sweep(sortedShard(shard), takenUntil) : sweepShard(shard);
		takenUntil = swept.takenUntil;
		return swept.flagged.flatMap((appointment) => {
			const conflictingAppointment = flaggedClash(appointments, appointment);
			return conflictingAppointment ? { appointment, conflictingAppointment } : [];
		});
	});
}
