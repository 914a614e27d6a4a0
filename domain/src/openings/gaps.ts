import { getDaySchedule } from "../appointments/daySchedule";
import type { Book } from "../book/book";
import { memoizeByKey, memoizeByReference } from "../book/memoize";
import { subtractSpans } from "../calendar/availability";
import type { Day } from "../calendar/days";
import { toInstant, type Interval } from "../calendar/interval";
import { listActiveMembers } from "../team/members";

/** A maximal interval of one person's working time without an appointment or its clean-up. */
export interface Gap extends Interval {
	memberId: string;
	/** The date at the salon. */
	day: Day;
}

function computeMemberGaps(book: Book, memberId: string, day: Day): Gap[] {
	const { workingIntervals, taken } = getDaySchedule(book, { memberId }, day);
	const takenIntervals = taken.map(({ startMs, endMs }) => ({
		start: toInstant(startMs),
		end: toInstant(endMs),
	}));
	return subtractSpans(workingIntervals, takenIntervals).map(({ start, end }) => ({
		start,
		end,
		memberId,
		day,
	}));
}

const getGapCache = memoizeByReference((book: Book) =>
	memoizeByKey((day: Day) =>
		listActiveMembers(book).flatMap(({ id }) => computeMemberGaps(book, id, day)),
	),
);

/** The gaps of every active member on `day`. They keep their identity for one `book`. */
export function listGaps(book: Book, day: Day): readonly Gap[] {
	return getGapCache(book)(day);
}
