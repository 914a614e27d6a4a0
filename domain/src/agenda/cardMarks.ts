import { isScheduled } from "../appointments/lookup";
import type { Book } from "../book/book";
import { getDepositCents } from "../payments/deposits";
import type { Appointment } from "../records/appointment";

/** Clients can see the agenda, so a mark carries neither text nor amount. */
export type CardMark = "alert" | "debt" | "deposit";

/** The most important first. A debt is marked on visits still to come and on those left unpaid. */
export function listCardMarks(
	book: Book,
	appointment: Appointment,
	debtorIds?: ReadonlySet<string>,
): CardMark[] {
	const { clientId, paysLater } = appointment;
	const marks: CardMark[] = [];
	if (book.clients.get(clientId)?.alert) marks.push("alert");
	if (debtorIds?.has(clientId) && (isScheduled(appointment) || paysLater)) marks.push("debt");
	if (isScheduled(appointment) && getDepositCents(book, appointment) > 0) marks.push("deposit");
	return marks;
}
