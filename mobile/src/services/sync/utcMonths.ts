import type { Instant } from "@halfmoon/domain/calendar/interval";
import { toMonthShardKey } from "@halfmoon/domain/records/declaration";
import type { Clock } from "../clock";

/** The start of the UTC month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: Date, monthOffset: number): Instant {
	return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset)).toISOString();
}

/** The partition of the month that is `monthOffset` months after the current one. */
export function getMonthPartition(clock: Clock, monthOffset: number): string {
	return toMonthShardKey(getMonthStart(new Date(clock.now()), monthOffset));
}
