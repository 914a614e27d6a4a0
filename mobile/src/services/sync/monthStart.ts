import type { Instant } from "@halfmoon/domain/calendar/interval";

/** The start of the UTC month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: Date, monthOffset: number): Instant {
	return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset)).toISOString();
}
