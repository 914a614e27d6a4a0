import { isScheduled, startingFrom } from "../appointments/lookup";
import type { Book } from "../book/book";
import type { Appointment } from "../records/appointment";
import type { Owner } from "../records/owner";
import { getOpenHours } from "./hoursHistory";
import { endMinutesOf, minutesOf } from "./clock";
import { toLocalDate, wallMinutesOf } from "./days";
import { type Instant, minutesIn } from "./interval";

function isExcludedByChange(appointment: Appointment, owner: Owner, editedOwner: Owner): boolean {
	const day = toLocalDate(appointment.start);
	const [before, after] = [getOpenHours(owner, day), getOpenHours(editedOwner, day)];
	if (!before) return false;
	if (!after) return true;

	const start = wallMinutesOf(appointment.start);
	const includedStart = Math.max(start, minutesOf(before.start));
	const includedEnd = Math.min(start + minutesIn(appointment), endMinutesOf(before.end));
	if (includedStart >= includedEnd) return false;
	return includedStart < minutesOf(after.start) || includedEnd > endMinutesOf(after.end);
}

/**
 * Lists the scheduled appointments from `now` on whose day `editedOwner` closes, or of which a part
 * that was within the working hours no longer is.
 */
export function listExcludedAppointments(
	{ owner, appointments }: Pick<Book, "owner" | "appointments">,
	editedOwner: Owner,
	now: Instant,
): Appointment[] {
	return startingFrom(appointments, now)
		.filter(isScheduled)
		.filter((appointment) => isExcludedByChange(appointment, owner, editedOwner));
}
