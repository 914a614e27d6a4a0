import { holdsSlot, listStartingIn } from "../appointments/lookup";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { listWorkingIntervals, subtractSpans } from "../calendar/availability";
import { daysOfMonth, getMonthSpan, type Month } from "../calendar/days";
import { minutesIn } from "../calendar/interval";
import { getCalendar } from "../calendar/memberCalendar";
import { sumOf } from "../money/sum";
import { listKeptTips, sumMemberTips } from "../payments/keptTips";
import { getMemberId, type TeamMember } from "../records/teamMember";
import { getMember, listMembers } from "../team/members";
import { sumCommission } from "./commission";
import { tallyAppointments } from "./tally";

interface WorkingTime {
	/** Working hours less time off. */
	workingMinutes: number;
	/** The part of `workingMinutes` without a scheduled or completed appointment. */
	freeMinutes: number;
}

export interface MemberFigures extends WorkingTime {
	member: TeamMember;
	visitCount: number;
	revenueCents: number;
	tipsCents: number;
	commissionCents: number;
	/** The length of her scheduled and completed appointments, within working hours or not, to two decimals. */
	bookedHours: number;
}

function measureWorkingTime(book: Book, memberId: string, month: Month): WorkingTime {
	const calendar = getCalendar(book, memberId);
	const working = daysOfMonth(month).flatMap((day) => listWorkingIntervals(calendar, day));
	const [first, last] = [working[0], working.at(-1)];
	if (!first || !last) return { workingMinutes: 0, freeMinutes: 0 };
	const booked = calendar.listAppointments({ start: first.start, end: last.end }).filter(holdsSlot);
	const free = subtractSpans(working, booked);
	return { workingMinutes: sumOf(working, minutesIn), freeMinutes: sumOf(free, minutesIn) };
}

/** The booked fraction of all `times` together. Null without working time. */
export function getBookedShare(times: readonly WorkingTime[]): number | null {
	const workingMinutes = sumOf(times, (time) => time.workingMinutes);
	return workingMinutes > 0 ? 1 - sumOf(times, (time) => time.freeMinutes) / workingMinutes : null;
}

/** Everyone with working time, a booking or a tip in `month`, in the order of `listMembers`. */
export function listMemberFigures(book: Book, month: Month): MemberFigures[] {
	const appointmentsByMember = groupBy(
		listStartingIn(book.appointments, getMonthSpan(month)),
		getMemberId,
	);
	const keptTips = listKeptTips(book, getMonthSpan(month));
	const memberIds = new Set([
		...listMembers(book).map(({ id }) => id),
		...appointmentsByMember.keys(),
		...keptTips.map(getMemberId),
	]);
	return [...memberIds]
		.map((memberId) => {
			const appointments = appointmentsByMember.get(memberId) ?? [];
			const { visits, revenueCents, tipsCents } = tallyAppointments(appointments);
			const bookedMinutes = sumOf(appointments.filter(holdsSlot), minutesIn);
			return {
				...measureWorkingTime(book, memberId, month),
				member: getMember(book, memberId),
				visitCount: visits.length,
				revenueCents,
				tipsCents: tipsCents + sumMemberTips(keptTips, memberId),
				commissionCents: sumCommission(book, visits),
				bookedHours: Number((bookedMinutes / 60).toFixed(2)),
			};
		})
		.filter(
			({ workingMinutes, bookedHours, tipsCents }) =>
				workingMinutes > 0 || bookedHours > 0 || tipsCents > 0,
		);
}
