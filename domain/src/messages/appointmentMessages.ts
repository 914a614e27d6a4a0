import { isScheduled } from "../appointments/lookup";
import type { Book } from "../book/book";
import { toLocalDate } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { listReminders } from "../followUps/reminders";
import type { Appointment } from "../records/appointment";
import type { MessageKind } from "../records/messageKinds";
import { hasTeam } from "../team/members";

/** The templates that apply to `appointment` as it stands, the likeliest first. */
export function listMessageKinds(
	book: Book,
	appointment: Appointment,
	now: Instant,
): MessageKind[] {
	if (appointment.end <= now) return [];
	if (appointment.status === "cancelled") return ["cancelled"];
	if (!isScheduled(appointment)) return [];

	const today = toLocalDate(now);
	const changeKinds: MessageKind[] = hasTeam(book) ? ["moved", "handedOver"] : ["moved"];
	if (toLocalDate(appointment.start) === today)
		return ["reminder", "late", "booked", ...changeKinds];
	const isReminderDue = listReminders(book, today).some(({ appointments }) =>
		appointments.some(({ id }) => id === appointment.id),
	);
	return isReminderDue
		? ["reminder", "booked", ...changeKinds]
		: ["booked", "reminder", ...changeKinds];
}
