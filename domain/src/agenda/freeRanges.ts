import type { ColumnLayout } from "./columnLayout";
import { getRangeOnDay, type MinuteRange, subtractRanges } from "./minuteRange";

/**
 * The time within `visibleHours` that no appointment holds, in order. It is split at each freed
 * start and at each edge of unavailable time, so that those starts can be booked exactly.
 */
export function listFreeRanges(
	{ column: { day }, cards, markers, unavailable }: ColumnLayout,
	visibleHours: MinuteRange,
): MinuteRange[] {
	const booked = cards.map(({ appointment }) => getRangeOnDay(day, appointment));
	const freedStarts = markers
		.flatMap(({ appointments }) => appointments)
		.map((appointment) => getRangeOnDay(day, appointment).from);
	const splitMinutes = [...freedStarts, ...unavailable.flatMap(({ from, to }) => [from, to])];
	const emptyCuts = splitMinutes.map((minute) => ({ from: minute, to: minute }));
	return subtractRanges(visibleHours, [...booked, ...emptyCuts]);
}

/** The start that a tap at `minute` books. Within one slot of a free range's start, it is that start. */
export function findTappedStart(
	freeRanges: readonly MinuteRange[],
	minute: number,
	slotMinutes: number,
): number {
	const range = freeRanges.find(({ to }) => minute < to);
	if (range && Math.abs(minute - range.from) < slotMinutes) return range.from;
	return Math.floor(minute / slotMinutes) * slotMinutes;
}
