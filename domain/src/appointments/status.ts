import type { Book } from "../book/book";
import type { Instant } from "../calendar/interval";
import type { Appointment, Status } from "../records/appointment";
import { momentAfterCounts, suppliesUsedBy } from "../supplies/stock";

export function nextStatuses(status: Status): readonly Status[] {
	return status === "scheduled" ? ["completed", "cancelled", "no_show"] : ["scheduled"];
}

/** Completing a visit notes what it takes from stock; any other status gives that back. */
export function withStatus(
	book: Book,
	appointment: Appointment,
	status: Status,
	now: Instant,
): Appointment {
	if (status !== "completed") return { ...appointment, status, completedAt: null, supplyUse: null };
	const used = suppliesUsedBy(book, appointment);
	const completedAt =
		appointment.status === "completed" ? appointment.completedAt : momentAfterCounts(book, now);
	return { ...appointment, status, completedAt, supplyUse: used.length > 0 ? used : null };
}
