import { getCleanupMs } from "../appointments/daySchedule";
import { listFittingStarts, SHORT_VISIT_MIN } from "../appointments/freeTimes";
import { minutesOfLines } from "../appointments/lines";
import type { Book } from "../book/book";
import { memoizeByReference } from "../book/memoize";
import { endMinutesOf, MINUTE_MS, minutesOf } from "../calendar/clock";
import { minutesIn, toInstant, type Instant, type Interval } from "../calendar/interval";
import { fromSalonTime } from "../calendar/salonTime";
import { sumOf } from "../money/sum";
import { compareStrings } from "../text/order";
import type { Gap } from "./gaps";
import { includesDay, listSearchMemberIds, type TimeSearch } from "./timeSearch";

/** One position of a visit within a gap. */
export interface Placement extends Interval {
	memberId: string;
	/** How many parts of the gap stay free: 0, 1 or 2. */
	remainderCount: number;
	/** The minutes of those parts that are too short for another visit. */
	unusableMinutes: number;
}

const getMinUsableMinutes = memoizeByReference((services: Book["services"]) => {
	const durations = services
		.all()
		.filter(({ archived, addOn }) => !archived && !addOn)
		.map(({ durationMin }) => durationMin);
	return Math.max(SHORT_VISIT_MIN, Math.min(...durations));
});

/** Best first: the least unusable time, then the least fragmentation, then the earliest. */
export function comparePlacements(a: Placement, b: Placement): number {
	return (
		a.unusableMinutes - b.unusableMinutes ||
		a.remainderCount - b.remainderCount ||
		compareStrings(a.start, b.start)
	);
}

/** Every placement in `gap`, from `now` on, that satisfies `search`. Best first. */
export function listPlacements(
	book: Book,
	gap: Gap,
	search: TimeSearch,
	now: Instant,
): Placement[] {
	const { day, memberId } = gap;
	const minutes = minutesOfLines(search.lines);
	if (minutes === 0 || !includesDay(search, day) || minutes > minutesIn(gap)) return [];
	if (!listSearchMemberIds(book, search).includes(memberId)) return [];

	const startWindow = {
		start: fromSalonTime(book.owner, day, minutesOf(search.startTime)),
		end: fromSalonTime(book.owner, day, endMinutesOf(search.endTime)),
	};
	const [gapStart, gapEnd] = [Date.parse(gap.start), Date.parse(gap.end)];
	const [windowStart, windowEnd] = [Date.parse(startWindow.start), Date.parse(startWindow.end)];
	const earliestStart = Math.max(gapStart, Date.parse(now));
	const latestStart = gapEnd - minutes * MINUTE_MS;
	// Skips listing the day's starts, which is the slow step, if none of them could match.
	if (earliestStart >= windowEnd || Math.max(earliestStart, windowStart) > latestStart) return [];

	const starts = listFittingStarts(book, day, { memberId, minutes, services: search.lines }).filter(
		(start) => start >= earliestStart && start < gapEnd,
	);
	// Time that has passed is lost whichever start is chosen.
	const usableStart = gap.start < now ? Math.min(...starts) : gapStart;
	const usableEnd = gapEnd - getCleanupMs(book, search.lines);
	const minUsableMinutes = getMinUsableMinutes(book.services);

	const createPlacement = (start: number): Placement => {
		const end = start + minutes * MINUTE_MS;
		const remainders = [start - usableStart, usableEnd - end]
			.map((remainderMs) => remainderMs / MINUTE_MS)
			.filter((remainder) => remainder > 0);
		return {
			memberId,
			start: toInstant(start),
			end: toInstant(end),
			remainderCount: remainders.length,
			unusableMinutes: sumOf(remainders, (each) => (each < minUsableMinutes ? each : 0)),
		};
	};
	return starts
		.filter((start) => start >= windowStart && start < windowEnd)
		.map(createPlacement)
		.sort(comparePlacements);
}
