import { isUpcoming } from "../appointments/lookup";
import type { Book } from "../book/book";
import { deriveId } from "../book/derivedIds";
import { toLocalDate } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import type { Client } from "../records/client";
import type { WaitlistEntry } from "../records/waitlistEntry";
import { compareStrings } from "../text/order";
import { toSearchLines, type TimeSearch } from "./timeSearch";

/** A waitlist entry that has not ended, with the records that it refers to. */
export interface ActiveEntry {
	entry: WaitlistEntry;
	client: Client;
	/** The appointment that the client would like sooner. */
	appointment?: Appointment;
	search: TimeSearch;
}

/** An appointment has at most one entry, whichever device creates it. */
export function getSoonerEntryId(appointmentId: string): string {
	return deriveId(appointmentId, "sooner");
}

function toActiveEntry(book: Book, entry: WaitlistEntry, now: Instant): ActiveEntry | undefined {
	const client = book.clients.get(entry.clientId);
	if (!client) return undefined;

	if (entry.appointmentId) {
		const appointment = book.appointments.get(entry.appointmentId);
		if (appointment?.clientId !== client.id || !isUpcoming(appointment, now)) return undefined;
		const lastDay = toLocalDate(appointment.start);
		const search = { ...entry, lastDay, lines: appointment.services };
		return { entry, client, appointment, search };
	}

	const { lastDay, serviceIds } = entry;
	if (!lastDay || !serviceIds || lastDay < toLocalDate(now)) return undefined;
	return { entry, client, search: { ...entry, lastDay, lines: toSearchLines(book, serviceIds) } };
}

/** Oldest first. Leaves out the expired, and those whose client or appointment is gone. */
export function listActiveEntries(book: Book, now: Instant): ActiveEntry[] {
	return book.waitlistEntries
		.all()
		.flatMap((entry) => toActiveEntry(book, entry, now) ?? [])
		.sort(
			({ entry: a }, { entry: b }) =>
				compareStrings(a.createdAt, b.createdAt) || compareStrings(a.id, b.id),
		);
}
