import { isScheduled, listStartingIn } from "../appointments/lookup";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { daysFrom, shiftDay, getDaysSpan, toLocalDate, type Day } from "../calendar/days";
import { toSalonTime } from "../calendar/salonTime";
import { isSamePhone } from "../clients/duplicates";
import type { Appointment } from "../records/appointment";
import type { Client } from "../records/client";
import { isCovered } from "../rescheduling/coveredAppointments";
import { listWorkingMembers } from "../team/assignment";
import { isMarked, type Mark } from "./marks";

const LONGEST_BREAK_DAYS = 31;

/** One message, for the visits of a day that reach the same client or phone number. */
export interface Reminder {
	kind: "reminder";
	appointments: readonly [Appointment, ...Appointment[]];
	marks: readonly Mark[];
	sent: boolean;
}

export function buildReminderMark({ id, clientId, start }: Appointment): Mark {
	return { kind: "reminder", subjectId: id, clientId, occasion: start, until: toLocalDate(start) };
}

/** The first of `clients` who has the phone number of `client`. */
function findRecipient(clients: readonly Client[], client: Client | undefined): Client | undefined {
	return clients.find(({ phone }) => phone && client?.phone && isSamePhone(phone, client.phone));
}

/**
 * From tomorrow up to the next working day, without the appointments in time off that are still to
 * be moved. A sent reminder stays, to show that it was.
 */
export function listReminders(book: Book, today: Day): Reminder[] {
	const tomorrow = shiftDay(today, 1);
	const nextWorkingDay = daysFrom(tomorrow, LONGEST_BREAK_DAYS).find(
		(day) => listWorkingMembers(book, day).length > 0,
	);
	const due = listStartingIn(book.appointments, getDaysSpan(tomorrow, nextWorkingDay)).filter(
		(appointment) => isScheduled(appointment) && !isCovered(book, appointment),
	);
	const clients = due.flatMap(({ clientId }) => book.clients.get(clientId) ?? []);
	const groups = groupBy(due, ({ clientId, start }) => {
		const recipientId = findRecipient(clients, book.clients.get(clientId))?.id ?? clientId;
		return `${toSalonTime(book.owner, start).day}/${recipientId}`;
	});
	return [...groups.values()].map((appointments) => {
		const marks = appointments.map(buildReminderMark);
		const sent = marks.every((mark) => isMarked(book, mark, today));
		return { kind: "reminder", appointments, marks, sent };
	});
}

/** The reminder in `book` for any of the appointments of `earlier`, if one is still due. */
export function findCurrentReminder(
	book: Book,
	earlier: Reminder,
	today: Day,
): Reminder | undefined {
	const ids = earlier.appointments.map(({ id }) => id);
	return listReminders(book, today).find(({ appointments }) =>
		appointments.some(({ id }) => ids.includes(id)),
	);
}
