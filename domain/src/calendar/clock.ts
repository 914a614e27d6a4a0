/** A time on the wall clock, `HH:mm`. */
export type ClockTime = string;

export const MINUTES_IN_DAY = 24 * 60;
export const MINUTE_MS = 60_000;
export const DAY_MS = MINUTES_IN_DAY * MINUTE_MS;

export function twoDigits(value: number): string {
	return String(value).padStart(2, "0");
}

export function minutesOf(time: ClockTime): number {
	return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** As the end of a stretch, 00:00 is the midnight that closes the day. */
export function endMinutesOf(time: ClockTime): number {
	return minutesOf(time) || MINUTES_IN_DAY;
}

export function clockTimeAt(minutes: number): ClockTime {
	return `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;
}

export function endsAfter(start: ClockTime, end: ClockTime): boolean {
	return endMinutesOf(end) > minutesOf(start);
}
