import { type Appointments, holdsSlot, listStartingIn } from "../appointments/lookup";
import type { Book } from "../book/book";
import { listTimeOffSpans, listWorkingIntervals, subtractSpans } from "../calendar/availability";
import { type Day, getDaysSpan } from "../calendar/days";
import { type Interval, minutesIn } from "../calendar/interval";
import { type Calendar, getCalendar } from "../calendar/memberCalendar";
import { sumOf } from "../money/sum";
import type { Appointment } from "../records/appointment";
import { getMemberId } from "../records/teamMember";
import type { TimeOff } from "../records/timeOff";
import { isSalonOpen } from "../team/assignment";
import { listMembers } from "../team/members";

/** What a Month cell shows. */
export interface DaySummary {
	count: number;
	/** The share of the working time that is booked, from 0 to 100. */
	bookedPercent: number;
	/** Why the day has no working time, or null if it has some. One person's day off is "timeOff". */
	closure: "closed" | "timeOff" | null;
	timeOffLabel: string | null;
}

/** The scheduled and completed appointments that start within `interval`. A null `memberId` is everyone. */
export function listCountedAppointments(
	appointments: Appointments,
	interval: Interval,
	memberId: string | null = null,
): Appointment[] {
	const counted = listStartingIn(appointments, interval).filter(holdsSlot);
	return memberId ? counted.filter((each) => getMemberId(each) === memberId) : counted;
}

function findLongestTimeOff({ salon, timeOff }: Calendar, day: Day): TimeOff | undefined {
	return listTimeOffSpans(salon, timeOff, day).sort((a, b) => minutesIn(b) - minutesIn(a))[0]
		?.timeOff;
}

/** A null `memberId` is everyone. Time off is named only if all of them are away for the same reason. */
export function summarizeDay(book: Book, day: Day, memberId: string | null = null): DaySummary {
	const appointments = listCountedAppointments(book.appointments, getDaysSpan(day), memberId);
	const summary = {
		count: appointments.length,
		bookedPercent: 0,
		closure: null,
		timeOffLabel: null,
	};
	const openCalendars = (memberId ? [memberId] : listMembers(book).map(({ id }) => id))
		.map((id) => getCalendar(book, id))
		.filter((calendar) => calendar.getWorkingHours(day));
	if (openCalendars.length === 0)
		return { ...summary, closure: isSalonOpen(book, day) ? "timeOff" : "closed" };

	let workingMinutes = 0;
	let freeMinutes = 0;
	for (const calendar of openCalendars) {
		const working = listWorkingIntervals(calendar, day);
		const booked = appointments.filter((each) => getMemberId(each) === calendar.member.id);
		workingMinutes += sumOf(working, minutesIn);
		freeMinutes += sumOf(subtractSpans(working, booked), minutesIn);
	}
	if (workingMinutes > 0) {
		return { ...summary, bookedPercent: Math.round((1 - freeMinutes / workingMinutes) * 100) };
	}

	const [label = null, ...otherLabels] = new Set(
		openCalendars.map((calendar) => findLongestTimeOff(calendar, day)?.label),
	);
	return { ...summary, closure: "timeOff", timeOffLabel: otherLabels.length === 0 ? label : null };
}
