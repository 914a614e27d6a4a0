import type { Book } from "../book/book";
import type { Change, EditContext, Plan } from "../book/changes";
import { planBooking } from "./booking";
import type { BookingError } from "./bookingRequest";
import { isScheduled } from "./lookup";

/** Completes those of `appointmentIds` that are still scheduled, each as Mark completed does. */
export function planBulkCompletion(
	book: Book,
	context: EditContext,
	appointmentIds: readonly string[],
): Plan<BookingError> {
	const changes: Change[] = [];
	const appointments = appointmentIds.flatMap((id) => book.appointments.get(id) ?? []);
	for (const originalRecord of appointments.filter(isScheduled)) {
		const plan = planBooking(book, context, { originalRecord, status: "completed" });
		if ("error" in plan) return plan;
		changes.push(...plan);
	}
	return changes;
}
