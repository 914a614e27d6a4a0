import { memoizeByKey } from "../book/memoize";
import { clockTimeAt, DAY_MS, MINUTE_MS } from "./clock";

/** ISO 8601 in UTC with milliseconds. Instants compare as strings. */
export type Instant = string;

/** From `start` up to, but not including, `end`. */
export interface Interval {
	start: Instant;
	end: Instant;
}

const formatDatePart = memoizeByKey((epochDay: number) =>
	new Date(epochDay * DAY_MS).toISOString().slice(0, -"T00:00:00.000Z".length),
);

const formatTimePart = memoizeByKey((minutes: number) => `T${clockTimeAt(minutes)}:00.000Z`);

/** Equals `Date`'s `toISOString`, which takes several times as long as joining two cached parts. */
export function toInstant(epochMs: number): Instant {
	if (epochMs % MINUTE_MS !== 0) return new Date(epochMs).toISOString();
	const epochDay = Math.floor(epochMs / DAY_MS);
	return formatDatePart(epochDay) + formatTimePart((epochMs - epochDay * DAY_MS) / MINUTE_MS);
}

export function shiftInstant(instant: Instant, minutes: number): Instant {
	return toInstant(Date.parse(instant) + minutes * MINUTE_MS);
}

export function minutesIn({ start, end }: Interval): number {
	return (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
}

/** Spans that merely touch do not overlap. */
export function intersectsInterval(a: Interval, b: Interval): boolean {
	return a.start < b.end && b.start < a.end;
}
