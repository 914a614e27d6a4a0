import { isUpcoming, startingFrom } from "../appointments/lookup";
import type { Book } from "../book/book";
import { createRemoveChange, type Change } from "../book/changes";
import { twoDigits } from "../calendar/clock";
import type { Instant } from "../calendar/interval";
import { listMergedIds } from "../clientMerges/mergeGroups";
import { cascadeToWaitlist } from "../openings/entryRemoval";
import type { Appointment } from "../records/appointment";
import { cleanFigures } from "../text/clean";

export function listClientUpcoming(book: Book, clientId: string, now: Instant): Appointment[] {
	return startingFrom(book.appointments, now).filter(
		(appointment) => appointment.clientId === clientId && isUpcoming(appointment, now),
	);
}

/** Merged duplicates, series patterns, waitlist entries and upcoming appointments go with the client. */
export function planClientDeletion(book: Book, clientId: string, now: Instant): Change[] {
	return cascadeToWaitlist(book, [
		...listMergedIds(book, clientId).map((id) => createRemoveChange("clients", id)),
		...listClientUpcoming(book, clientId, now).map(({ id }) =>
			createRemoveChange("appointments", id),
		),
		...book.seriesPatterns
			.all()
			.filter((pattern) => pattern.clientId === clientId)
			.map(({ id }) => createRemoveChange("seriesPatterns", id)),
	]);
}

/** The number as a dialer takes it. The "(0)" of "+44 (0)20…" is not dialled. */
export function dialable(phone: string): string {
	const isInternational = /^\D*\+/.test(phone);
	return isInternational
		? `+${phone.replace("(0)", "").replace(/\D/g, "")}`
		: phone.replace(/\D/g, "");
}

export interface BirthdayParts {
	day: string;
	/** 1 to 12, or 0 for none. */
	month: number;
	year: string;
}

export function splitBirthday(birthday: string | null): BirthdayParts {
	const [, year = "", month = "0", day = ""] =
		/^(\d{4})?-+(\d\d)-0?(\d+)$/.exec(birthday ?? "") ?? [];
	return { day, month: Number(month), year };
}

/** The stored form of what was typed, for the client's schema to judge. */
export function joinBirthday(parts: BirthdayParts): string | null {
	const [day, year] = [cleanFigures(parts.day), cleanFigures(parts.year)];
	return day || parts.month || year
		? `${year || "-"}-${twoDigits(parts.month)}-${day.padStart(2, "0")}`
		: null;
}
