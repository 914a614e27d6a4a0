import { MINUTE_MS } from "./clock";

/** ISO 8601 in UTC with milliseconds. Instants compare as strings. */
export type Instant = string;

/** From `start` up to, but not including, `end`. */
export interface Interval {
	start: Instant;
	end: Instant;
}

export function shiftInstant(instant: Instant, minutes: number): Instant {
	return new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();
}

export function minutesIn({ start, end }: Interval): number {
	return (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
}

/** Spans that merely touch do not overlap. */
export function overlaps(a: Interval, b: Interval): boolean {
	return a.start < b.end && b.start < a.end;
}
