import { listOverlapping } from "../appointments/lookup";
import type { Day } from "../calendar/days";
import type { Interval } from "../calendar/interval";
import type { CalendarSource } from "../calendar/memberCalendar";
import { getMemberId, type TeamMember } from "../records/teamMember";
import { listMembersOnDay } from "../team/assignment";
import { getMember, listActiveMembers } from "../team/members";

/** The columns of everyone's Day. If nobody works or is booked, every active member has one. */
export function listDayColumnMembers(book: CalendarSource, day: Day): readonly TeamMember[] {
	const members = listMembersOnDay(book, day);
	return members.length > 0 ? members : listActiveMembers(book);
}

/** The active members, then any other who has an appointment in `interval` or is `selectedId`. */
export function listSelectableMembers(
	book: CalendarSource,
	interval: Interval,
	selectedId: string | null,
): TeamMember[] {
	const ids = new Set([
		...listActiveMembers(book).map(({ id }) => id),
		...listOverlapping(book.appointments, interval).map(getMemberId),
	]);
	if (selectedId) ids.add(selectedId);
	return [...ids].map((id) => getMember(book, id));
}
