import type { Book } from "../book/book";
import { applyChanges, type Change } from "../book/changes";
import type { Instant } from "../calendar/interval";
import { listClientUpcoming } from "../clients/clients";
import { clashMadeBy, type Clash } from "./clashes";
import { isUpcoming } from "./lookup";

export type IntegrityError = { kind: "clash"; clash: Clash } | { kind: "clientDeleted" };

/** True if `changes` leave an upcoming appointment without its client that was not so before. */
export function orphansAppointment(book: Book, changes: readonly Change[], now: Instant): boolean {
	const { clients } = applyChanges(
		book,
		changes.filter(({ kind }) => kind === "clients"),
	);
	return changes.some(({ kind, id, record }) => {
		if (kind === "clients" && !record)
			return listClientUpcoming(applyChanges(book, changes), id, now).length > 0;
		if (kind !== "appointments" || !record || clients.get(record.clientId)) return false;
		const stored = book.appointments.get(id);
		const wasOrphaned = stored?.clientId === record.clientId && isUpcoming(stored, now);
		return isUpcoming(record, now) && !wasOrphaned;
	});
}

/** Checks the two rules that no action may break: no missing client, and no double booking. */
export function findIntegrityError(
	book: Book,
	changes: readonly Change[],
	now: Instant,
): IntegrityError | undefined {
	if (orphansAppointment(book, changes, now)) return { kind: "clientDeleted" };
	const clash = clashMadeBy(book, changes);
	return clash && { kind: "clash", clash };
}
