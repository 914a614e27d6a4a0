import type { Book } from "../book/book";
import { createPutChange, type Change } from "../book/changes";
import { timeZoneSchema, type Owner } from "../records/owner";
import { MINUTE_MS, MINUTES_IN_DAY } from "./clock";
import { getWallClockDay, getWallClockMinutes, parseDay, type Day } from "./days";
import { toInstant, type Instant, type Interval } from "./interval";
import { fromWallClockIn, getTimeZoneName, toWallClock, toWallClockIn } from "./timeZone";

export type Salon = Pick<Owner, "timeZone">;

/** The date and the minutes that the salon's wall clock reads at `instant`. */
export function toSalonTime({ timeZone }: Salon, instant: Instant): { day: Day; minutes: number } {
	const wallClockMs = toWallClockIn(timeZone, Date.parse(instant));
	return { day: getWallClockDay(wallClockMs), minutes: getWallClockMinutes(wallClockMs) };
}

/** The inverse of `toSalonTime`. */
export function fromSalonTime({ timeZone }: Salon, day: Day, minutes: number): Instant {
	return toInstant(fromWallClockIn(timeZone, parseDay(day) + minutes * MINUTE_MS).getTime());
}

export function getSalonDayInterval(salon: Salon, day: Day): Interval {
	return { start: fromSalonTime(salon, day, 0), end: fromSalonTime(salon, day, MINUTES_IN_DAY) };
}

/** True if the device and the salon have the same UTC offset at `instant`. */
export function hasSalonOffset({ timeZone }: Salon, instant: Instant): boolean {
	const epochMs = Date.parse(instant);
	return toWallClockIn(timeZone, epochMs) === toWallClock(epochMs);
}

/** Gives an account without a time zone the device's. */
export function planInitialTimeZone({ owner }: Book): Change[] {
	const timeZone = timeZoneSchema.safeParse(getTimeZoneName()).data;
	return timeZone && !owner.timeZone ? [createPutChange("owner", { ...owner, timeZone })] : [];
}
