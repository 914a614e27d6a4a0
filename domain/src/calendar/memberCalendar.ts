import { listMemberAppointments } from "../appointments/lookup";
import type { Book } from "../book/book";
import type { Appointment } from "../records/appointment";
import type { OpenHours } from "../records/owner";
import { OWNER_MEMBER_ID, type TeamMember } from "../records/teamMember";
import type { TimeOff } from "../records/timeOff";
import { getMember } from "../team/members";
import { toLocalDate, type Day } from "./days";
import { findPastHours, getOpenHours } from "./hoursHistory";
import type { Interval } from "./interval";
import type { Salon } from "./salonTime";

/** The parts of the book that a calendar depends on. */
export type CalendarSource = Pick<
	Book,
	"owner" | "teamMembers" | "pastHours" | "timeOff" | "appointments"
>;

/** One person's hours, time off and appointments. A solo owner's calendar is the whole book. */
export interface Calendar {
	member: TeamMember;
	/** Supplies the time zone of the hours and the time off. */
	salon: Salon;
	/** Her own and everyone's. */
	timeOff: readonly TimeOff[];
	/** The hours that hold on `day`. Null on a closed day, before she was added and after she left. */
	getWorkingHours(day: Day): OpenHours | null;
	/** Her appointments of any status that overlap `interval`, in order. */
	listAppointments(interval: Interval): Appointment[];
}

export function appliesToMember(timeOff: TimeOff, memberId: string): boolean {
	return timeOff.memberId === null || timeOff.memberId === memberId;
}

function getMemberHours(book: CalendarSource, member: TeamMember, day: Day): OpenHours | null {
	if (member.id !== OWNER_MEMBER_ID && day < toLocalDate(member.createdAt)) return null;
	const past = findPastHours(book, member.id, day);
	if (!past && member.archived) return null;
	const ownHours = (past ?? member).hours;
	return getOpenHours(ownHours ?? findPastHours(book, null, day)?.hours ?? book.owner, day);
}

/** A null or missing `memberId` is the owner, as on an appointment. */
export function getCalendar(book: CalendarSource, memberId: string | null | undefined): Calendar {
	const member = getMember(book, memberId ?? OWNER_MEMBER_ID);
	return {
		member,
		salon: book.owner,
		timeOff: book.timeOff.all().filter((timeOff) => appliesToMember(timeOff, member.id)),
		getWorkingHours: (day) => getMemberHours(book, member, day),
		listAppointments: ({ start, end }) =>
			listMemberAppointments(book.appointments, { start, end, memberId }),
	};
}
