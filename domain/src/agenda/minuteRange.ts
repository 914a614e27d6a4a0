import { endMinutesOf, MINUTES_IN_DAY, minutesOf } from "../calendar/clock";
import { type Day, toLocalDate, getWallMinutes } from "../calendar/days";
import { type Interval, minutesIn } from "../calendar/interval";
import type { OpenHours } from "../records/owner";

/** Wall-clock minutes, from `from` up to but not including `to`. */
export interface MinuteRange {
	from: number;
	to: number;
}

export function getHoursRange({ start, end }: OpenHours): MinuteRange {
	return { from: minutesOf(start), to: endMinutesOf(end) };
}

/** The part of `interval` that falls on `day`. */
export function getRangeOnDay(day: Day, interval: Interval): MinuteRange {
	const from = toLocalDate(interval.start) < day ? 0 : getWallMinutes(interval.start);
	const to = toLocalDate(interval.end) > day ? MINUTES_IN_DAY : getWallMinutes(interval.end);
	// When daylight saving ends, an interval can end at an earlier wall-clock time than it starts.
	return { from, to: to > from ? to : from + minutesIn(interval) };
}

export function hasOverlap(a: MinuteRange, b: MinuteRange): boolean {
	return a.from < b.to && b.from < a.to;
}

/** The non-empty parts of `range` that lie outside all of `excluded`, in order. */
export function subtractRanges(
	range: MinuteRange,
	excluded: readonly MinuteRange[],
): MinuteRange[] {
	let parts = [range];
	for (const cut of excluded) {
		parts = parts.flatMap((part) => {
			if (!hasOverlap(part, cut)) return part;
			return [
				{ from: part.from, to: cut.from },
				{ from: cut.to, to: part.to },
			];
		});
	}
	return parts.filter(({ from, to }) => from < to);
}
