import { listClientAppointments, holdsSlot, listOverlapping } from "../appointments/lookup";
import { findCommonest } from "../appointments/seriesPattern";
import { listWorkingIntervals } from "../calendar/availability";
import { getDaysSpan, type Day } from "../calendar/days";
import { getCalendar, type CalendarSource } from "../calendar/memberCalendar";
import { getMemberId, type TeamMember } from "../records/teamMember";
import { getMember, listActiveMembers, listMembers, offersServices, type Team } from "./members";

type Lines = readonly { serviceId: string }[];

const RECENT_VISIT_COUNT = 3;

/** Those who have working time on `day`, in the order of `listMembers`. */
export function listWorkingMembers(book: CalendarSource, day: Day): TeamMember[] {
	return listMembers(book).filter(
		({ id }) => listWorkingIntervals(getCalendar(book, id), day).length > 0,
	);
}

/**
 * Those who have working time or an appointment of any status on `day`, so that no appointment is
 * out of sight. Members without a record come last.
 */
export function listMembersOnDay(book: CalendarSource, day: Day): TeamMember[] {
	const presentIds = [
		...listWorkingMembers(book, day).map(({ id }) => id),
		...listOverlapping(book.appointments, getDaysSpan(day)).map(getMemberId),
	].sort();
	const orderedIds = new Set([...listMembers(book).map(({ id }) => id), ...presentIds]);
	return [...orderedIds].filter((id) => presentIds.includes(id)).map((id) => getMember(book, id));
}

/** The active members who do all of `lines`. */
export function listQualifiedMembers(team: Team, lines: Lines): TeamMember[] {
	return listActiveMembers(team).filter((member) => offersServices(member, lines));
}

/**
 * Who had most of the client's latest bookings, among the active members who do `lines`. A tie
 * goes to the latest booking.
 */
export function findUsualMemberId(
	book: CalendarSource,
	clientId: string,
	lines: Lines = [],
): string | undefined {
	const qualifiedIds = listQualifiedMembers(book, lines).map(({ id }) => id);
	const [latestId, ...earlierIds] = listClientAppointments(book.appointments, clientId)
		.filter(holdsSlot)
		.map(getMemberId)
		.filter((id) => qualifiedIds.includes(id))
		.slice(-RECENT_VISIT_COUNT)
		.reverse();
	return latestId && findCommonest([latestId, ...earlierIds], (id) => id);
}

/** True if anyone has working hours on `day`, whatever their time off. */
export function isSalonOpen(book: CalendarSource, day: Day): boolean {
	return listMembers(book).some(({ id }) => getCalendar(book, id).getWorkingHours(day));
}
