import { type Appointments, holdsSlot, startingIn } from "../appointments/lookup";
import type { Book } from "../book/book";
import { listWorkingIntervals, timeOffOn, withoutSpans } from "../calendar/availability";
import { type Day, spanOfDays } from "../calendar/days";
import { type Interval, minutesIn } from "../calendar/interval";
import { getCalendar } from "../calendar/memberCalendar";
import { sumOf } from "../money/sum";
import type { Appointment } from "../records/appointment";

/** What a Month cell shows. */
export interface DaySummary {
	count: number;
	/** The share of the working time that is booked, from 0 to 100. */
	bookedPercent: number;
	/** Why the day has no working time, or null if it has some. */
	closure: "closed" | "timeOff" | null;
	timeOffLabel: string | null;
}

/** The scheduled and completed appointments that start within `interval`. */
export function listCountedAppointments(
	appointments: Appointments,
	interval: Interval,
): Appointment[] {
	return startingIn(appointments, interval).filter(holdsSlot);
}

export function summarizeDay(book: Book, day: Day): DaySummary {
	const appointments = listCountedAppointments(book.appointments, spanOfDays(day));
	const summary = {
		count: appointments.length,
		bookedPercent: 0,
		closure: null,
		timeOffLabel: null,
	};
	const calendar = getCalendar(book, null);
	if (!calendar.getWorkingHours(day)) return { ...summary, closure: "closed" };

	const working = listWorkingIntervals(calendar, day);
	if (working.length === 0) {
		const [longest] = timeOffOn(calendar.timeOff, day).sort((a, b) => minutesIn(b) - minutesIn(a));
		return { ...summary, closure: "timeOff", timeOffLabel: longest?.timeOff.label ?? null };
	}

	const freeShare =
		sumOf(withoutSpans(working, appointments), minutesIn) / sumOf(working, minutesIn);
	return { ...summary, bookedPercent: Math.round((1 - freeShare) * 100) };
}
