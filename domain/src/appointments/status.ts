import type { Book } from "../book/book";
import type { Instant } from "../calendar/interval";
import type { Appointment, Status } from "../records/appointment";
import { getSupplyUseTime, listSuppliesUsed } from "../supplies/supplyUse";

export function nextStatuses(status: Status): readonly Status[] {
	return status === "scheduled" ? ["completed", "cancelled", "no_show"] : ["scheduled"];
}

/**
 * Completing a visit records what it takes from stock. Any other status gives that back, and keeps
 * `completedAt` for the next completion. A change of status clears the fee.
 */
export function withStatus(
	book: Book,
	appointment: Appointment,
	status: Status,
	now: Instant,
): Appointment {
	const feeCents = status === appointment.status ? appointment.feeCents : null;
	if (status !== "completed") return { ...appointment, status, feeCents, supplyUse: null };
	const used = listSuppliesUsed(book, appointment);
	const completedAt =
		appointment.status === "completed" && appointment.completedAt
			? appointment.completedAt
			: getSupplyUseTime(book, appointment, now);
	return { ...appointment, status, completedAt, supplyUse: used.length > 0 ? used : null };
}
