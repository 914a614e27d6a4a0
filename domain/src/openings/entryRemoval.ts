import { holdsSlot } from "../appointments/lookup";
import type { Book } from "../book/book";
import { createRemoveChange, type Change } from "../book/changes";
import { toLocalDate } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import { includesDay } from "./timeSearch";
import { listActiveEntries, type ActiveEntry } from "./waitlist";

/** True if `appointment` gives the client any of the entry's services by its last day. */
function matchesEntry({ client, search }: ActiveEntry, appointment: Appointment): boolean {
	const sharesService = appointment.services.some(({ serviceId }) =>
		search.lines.some((line) => line.serviceId === serviceId),
	);
	return (
		appointment.clientId === client.id &&
		holdsSlot(appointment) &&
		sharesService &&
		toLocalDate(appointment.start) <= search.lastDay
	);
}

function fulfillsEntry(book: Book, active: ActiveEntry, saved: Appointment, now: Instant): boolean {
	if (active.appointment)
		return saved.id === active.appointment.id && saved.start < active.appointment.start;

	const day = toLocalDate(saved.start);
	if (day < toLocalDate(now) || !matchesEntry(active, saved)) return false;
	const previous = book.appointments.get(saved.id);
	if (!previous || !matchesEntry(active, previous)) return true;
	// An appointment that she already had counts only when it moves to a day that she asked for.
	return day !== toLocalDate(previous.start) && includesDay(active.search, day);
}

/** Removes the waitlist entries that the appointments saved by `changes` fulfill. */
export function planFulfilledEntryRemoval(
	book: Book,
	changes: readonly Change[],
	now: Instant,
): Change[] {
	const savedAppointments = changes.flatMap(({ kind, record }) =>
		kind === "appointments" && record ? record : [],
	);
	return listActiveEntries(book, now)
		.filter((active) => savedAppointments.some((saved) => fulfillsEntry(book, active, saved, now)))
		.map(({ entry }) => createRemoveChange("waitlistEntries", entry.id));
}

/** Adds to `deletions` the waitlist entries of the clients and appointments that they delete. */
export function cascadeToWaitlist(book: Book, deletions: readonly Change[]): Change[] {
	const deletedIds = new Set<string | null>(deletions.map(({ id }) => id));
	const entries = book.waitlistEntries
		.all()
		.filter(
			({ clientId, appointmentId }) => deletedIds.has(clientId) || deletedIds.has(appointmentId),
		);
	return [...deletions, ...entries.map(({ id }) => createRemoveChange("waitlistEntries", id))];
}
