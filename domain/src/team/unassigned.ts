// An upcoming appointment is unassigned if its member is archived or deleted. Booking never makes
// one, but a merge can: one device books a member while another archives her.

import { listAllScheduled, isUpcoming } from "../appointments/lookup";
import type { Book } from "../book/book";
import type { Instant } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import { getMemberId, hasSameMember } from "../records/teamMember";
import { getMember, type Team } from "./members";

function isUnassigned(team: Team, appointment: Appointment, now: Instant): boolean {
	return isUpcoming(appointment, now) && getMember(team, getMemberId(appointment)).archived;
}

export function listUnassignedAppointments(book: Book, now: Instant): Appointment[] {
	return listAllScheduled(book.appointments).filter((each) => isUnassigned(book, each, now));
}

/** True if saving `appointment` gives an archived member an upcoming one that she did not have. */
export function booksArchivedMember(book: Book, appointment: Appointment, now: Instant): boolean {
	const stored = book.appointments.get(appointment.id);
	const wasHers = stored && hasSameMember(stored, appointment) && isUpcoming(stored, now);
	return isUnassigned(book, appointment, now) && !wasHers;
}
