import type { Book } from "../book/book";
import { put, type Change } from "../book/changes";
import { timeZoneSchema, type Owner } from "../records/owner";
import type { Day } from "./days";
import type { Instant } from "./interval";
import { getTimeZoneName, toWallClock, toWallClockIn } from "./timeZone";

type Salon = Pick<Owner, "timeZone">;

/** The date and the minutes that the salon's wall clock reads at `instant`. */
export function toSalonTime({ timeZone }: Salon, instant: Instant): { day: Day; minutes: number } {
	const wallClock = toWallClockIn(timeZone, Date.parse(instant));
	return {
		day: wallClock.toISOString().slice(0, 10),
		minutes: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes(),
	};
}

/** True if the device and the salon have the same UTC offset at `instant`. */
export function hasSalonOffset({ timeZone }: Salon, instant: Instant): boolean {
	const epochMs = Date.parse(instant);
	return toWallClockIn(timeZone, epochMs).getTime() === toWallClock(epochMs).getTime();
}

/** Gives an account without a time zone the device's. */
export function planInitialTimeZone({ owner }: Book): Change[] {
	const timeZone = timeZoneSchema.safeParse(getTimeZoneName()).data;
	return timeZone && !owner.timeZone ? [put("owner", { ...owner, timeZone })] : [];
}
