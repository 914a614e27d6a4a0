import { listOverlapping } from "../appointments/lookup";
import type { Book } from "../book/book";
import { shiftDay, type Day } from "../calendar/days";
import type { Instant, Interval } from "../calendar/interval";
import { getSalonDayInterval, toSalonTime } from "../calendar/salonTime";
import { listGaps } from "./gaps";
import { wasOffered } from "./offers";
import { listEntryPlacements } from "./openings";
import { listActiveEntries, type ActiveEntry } from "./waitlist";

/** The rest of today and all of tomorrow, at the salon. */
function getUrgentPeriod({ owner }: Book, now: Instant): Interval & { days: Day[] } {
	const today = toSalonTime(owner, now).day;
	const tomorrow = shiftDay(today, 1);
	return { start: now, end: getSalonDayInterval(owner, tomorrow).end, days: [today, tomorrow] };
}

/** True if waiting clients fit a gap of today or tomorrow, and none has an offer for those days. */
export function hasUrgentOpening(book: Book, now: Instant): boolean {
	const entries = listActiveEntries(book, now);
	if (entries.length === 0) return false;
	const period = getUrgentPeriod(book, now);
	const offeredEntries = entries.filter(({ client }) => wasOffered(book, client.id, period));
	const gaps = period.days.flatMap((day) => listGaps(book, day)).filter(({ end }) => end > now);
	return gaps.some((gap) => {
		const fitsGap = (active: ActiveEntry): boolean =>
			listEntryPlacements(book, gap, active, now).length > 0;
		return !offeredEntries.some(fitsGap) && entries.some(fitsGap);
	});
}

/** The records that `hasUrgentOpening` depends on, for a shallow comparison. */
export function listUrgentOpeningInputs(book: Book, now: Instant): unknown[] {
	const entries = listActiveEntries(book, now);
	if (entries.length === 0) return [];
	return [
		book.owner,
		book.teamMembers,
		book.pastHours,
		book.timeOff,
		book.services,
		book.followUpMarks,
		...entries.flatMap(({ entry, client, appointment }) => [entry, client, appointment]),
		...listOverlapping(book.appointments, getUrgentPeriod(book, now)),
	];
}
