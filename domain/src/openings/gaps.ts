import { cleanupMs } from "../appointments/freeTimes";
import { holdsSlot } from "../appointments/lookup";
import type { Book } from "../book/book";
import { memoizeByReference } from "../book/memoize";
import { listWorkingIntervals, withoutSpans } from "../calendar/availability";
import { MINUTE_MS } from "../calendar/clock";
import type { Day } from "../calendar/days";
import { shiftInstant, type Interval } from "../calendar/interval";
import { getCalendar } from "../calendar/memberCalendar";
import { getSalonDayInterval } from "../calendar/salonTime";
import { listActiveMembers } from "../team/members";

/** A maximal interval of one person's working time without an appointment or its clean-up. */
export interface Gap extends Interval {
	memberId: string;
	/** The date at the salon. */
	day: Day;
}

function computeMemberGaps(book: Book, memberId: string, day: Day): Gap[] {
	const calendar = getCalendar(book, memberId);
	const takenIntervals = calendar
		.listAppointments(getSalonDayInterval(book.owner, day))
		.filter(holdsSlot)
		.map(({ start, end, services }) => ({
			start,
			end: shiftInstant(end, cleanupMs(book, services) / MINUTE_MS),
		}));
	return withoutSpans(listWorkingIntervals(calendar, day), takenIntervals).map((interval) => ({
		...interval,
		memberId,
		day,
	}));
}

const getGapCache = memoizeByReference<Book, Map<Day, readonly Gap[]>>(() => new Map());

/** The gaps of every active member on `day`. They keep their identity for one `book`. */
export function listGaps(book: Book, day: Day): readonly Gap[] {
	const cache = getGapCache(book);
	const gaps =
		cache.get(day) ?? listActiveMembers(book).flatMap(({ id }) => computeMemberGaps(book, id, day));
	cache.set(day, gaps);
	return gaps;
}
