import { SHORT_VISIT_MIN } from "../appointments/freeTimes";
import type { Book } from "../book/book";
import type { Day } from "../calendar/days";
import { minutesIn, type Instant } from "../calendar/interval";
import { toSalonTime } from "../calendar/salonTime";
import { compareStrings } from "../text/order";
import { listGaps } from "./gaps";
import { comparePlacements, listPlacements, type Placement } from "./placements";
import { listSearchDays, type TimeSearch } from "./timeSearch";

const MAX_TIMES_PER_DAY = 4;
export const MAX_RESULT_DAYS = 10;

export interface FreeDay {
	day: Day;
	/** In order of time, and never empty. */
	times: Placement[];
}

function compareStarts(a: Placement, b: Placement): number {
	return compareStrings(a.start, b.start);
}

/** Drops each placement that starts within a visit's length of a better one. */
function dropNearDuplicates(bestFirst: readonly Placement[]): Placement[] {
	const kept: Placement[] = [];
	for (const placement of bestFirst) {
		const minSpacing = Math.max(minutesIn(placement), SHORT_VISIT_MIN);
		const isSpaced = kept.every(
			({ start }) => Math.abs(minutesIn({ start, end: placement.start })) >= minSpacing,
		);
		if (isSpaced) kept.push(placement);
	}
	return kept;
}

/** `count` evenly spaced items, including the first and the last. */
function sampleEvenly<Item>(items: readonly Item[], count: number): Item[] {
	const step = (items.length - 1) / (count - 1);
	const indexes = Array.from({ length: count }, (_, position) => Math.round(position * step));
	return items.filter((_, index) => indexes.includes(index));
}

function selectTimes(placements: readonly Placement[]): Placement[] {
	const bestFirst = dropNearDuplicates([...placements].sort(comparePlacements));
	const lossless = bestFirst.filter(({ unusableMinutes }) => unusableMinutes === 0);
	return lossless.length > MAX_TIMES_PER_DAY
		? sampleEvenly(lossless.sort(compareStarts), MAX_TIMES_PER_DAY)
		: bestFirst.slice(0, MAX_TIMES_PER_DAY).sort(compareStarts);
}

/** The best few times on each of the first `MAX_RESULT_DAYS` days on which `search` has any. */
export function findTimes(book: Book, search: TimeSearch, now: Instant): FreeDay[] {
	const freeDays: FreeDay[] = [];
	for (const day of listSearchDays(search, toSalonTime(book.owner, now).day)) {
		const placements = listGaps(book, day).flatMap((gap) => {
			const bestFirst = listPlacements(book, gap, search, now);
			return bestFirst.filter((each) => each.unusableMinutes === bestFirst[0]?.unusableMinutes);
		});
		if (placements.length > 0) freeDays.push({ day, times: selectTimes(placements) });
		if (freeDays.length === MAX_RESULT_DAYS) break;
	}
	return freeDays;
}
