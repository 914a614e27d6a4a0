import { findClash } from "../appointments/clashes";
import { findClientOverlap } from "../appointments/clientOverlap";
import { findFreeTimesNear } from "../appointments/freeTimes";
import { movedTo } from "../appointments/revise";
import type { Book } from "../book/book";
import { createPutChange } from "../book/changes";
import { listHoursConflicts } from "../calendar/availability";
import { getWallMinutes } from "../calendar/days";
import { minutesIn, type Instant } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import { getMemberId, type TeamMember } from "../records/teamMember";
import { listQualifiedMembers } from "../team/assignment";

const SUGGESTED_START_COUNT = 4;

/** Free starts with the same person, nearest to the client's own time of day, in order. */
export function suggestStarts(book: Book, appointment: Appointment, now: Instant): Instant[] {
	const getDistance = (start: Instant): number =>
		Math.abs(getWallMinutes(start) - getWallMinutes(appointment.start));
	return findFreeTimesNear(book, { ...appointment, minutes: minutesIn(appointment) }, now)
		.filter(
			(start) =>
				!findClientOverlap(book, [createPutChange("appointments", movedTo(appointment, start))]),
		)
		.sort((a, b) => getDistance(a) - getDistance(b))
		.slice(0, SUGGESTED_START_COUNT)
		.sort();
}

/** The colleagues who do the services of `appointment`, and are working and free at its time. */
export function suggestColleagues(
	book: Book,
	appointment: Appointment,
	now: Instant,
): TeamMember[] {
	if (appointment.end <= now) return [];
	return listQualifiedMembers(book, appointment.services).filter(({ id: memberId }) => {
		const slot = { ...appointment, memberId };
		return (
			memberId !== getMemberId(appointment) &&
			!findClash(book.appointments, slot) &&
			listHoursConflicts(book, slot).length === 0
		);
	});
}
