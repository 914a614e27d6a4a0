import type { Book } from "../book/book";
import { memoizeByKey, memoizeByReference } from "../book/memoize";
import { listWorkingIntervals } from "../calendar/availability";
import { MINUTE_MS } from "../calendar/clock";
import type { Day } from "../calendar/days";
import type { Interval } from "../calendar/interval";
import { getCalendar, type Calendar } from "../calendar/memberCalendar";
import { getSalonDayInterval } from "../calendar/salonTime";
import { getMemberId, type Assigned } from "../records/teamMember";
import { holdsSlot } from "./lookup";

/** One person's day at the salon, as the searches for free time read it. */
export interface DaySchedule {
	workingIntervals: readonly Interval[];
	/** The appointments that hold their time, each with its clean-up, in order of start. */
	taken: readonly { id: string; startMs: number; endMs: number }[];
	/** The starts of the cancelled and no-show appointments. */
	freedStartsMs: readonly number[];
}

const DAY_OFF: DaySchedule = { workingIntervals: [], taken: [], freedStartsMs: [] };

const indexCleanupMinutes = memoizeByReference(
	(services: Book["services"]) =>
		new Map(services.all().map(({ id, cleanupMin }) => [id, cleanupMin])),
);

/** One clean-up follows a visit: the longest that any of its services needs. */
export function getCleanupMs(book: Book, lines: readonly { serviceId: string }[]): number {
	const minutesById = indexCleanupMinutes(book.services);
	let minutes = 0;
	for (const { serviceId } of lines) minutes = Math.max(minutes, minutesById.get(serviceId) ?? 0);
	return minutes * MINUTE_MS;
}

function buildDaySchedule(book: Book, calendar: Calendar, day: Day): DaySchedule {
	const workingIntervals = listWorkingIntervals(calendar, day);
	if (workingIntervals.length === 0) return DAY_OFF;
	const appointments = calendar.listAppointments(getSalonDayInterval(calendar.salon, day));
	return {
		workingIntervals,
		taken: appointments.filter(holdsSlot).map(({ id, start, end, services }) => ({
			id,
			startMs: Date.parse(start),
			endMs: Date.parse(end) + getCleanupMs(book, services),
		})),
		freedStartsMs: appointments
			.filter((appointment) => !holdsSlot(appointment))
			.map(({ start }) => Date.parse(start)),
	};
}

const getScheduleCache = memoizeByReference((book: Book) =>
	memoizeByKey((memberId: string) => {
		const calendar = getCalendar(book, memberId);
		return memoizeByKey((day: Day) => buildDaySchedule(book, calendar, day));
	}),
);

/** A day without working time lists no appointments either. */
export function getDaySchedule(book: Book, assigned: Assigned, day: Day): DaySchedule {
	return getScheduleCache(book)(getMemberId(assigned))(day);
}
