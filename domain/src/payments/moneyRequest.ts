import type { EditContext } from "../book/changes";
import { toZonedDate, toLocalDate, type Day } from "../calendar/days";
import type { Instant } from "../calendar/interval";

/** What the requests for a new account entry, product sale or refund share. */
export interface MoneyRequest {
	/** The form generates it, so that a repeated Save creates nothing. */
	id?: string;
	/** Today by default. */
	day?: Day;
}

/** The id and times of the record for `request`. A record of another day is dated at its noon. */
export function createRecordBase(
	{ now, newId }: EditContext,
	{ id = newId(), day }: MoneyRequest,
): { id: string; occurredAt: Instant; updatedAt: Instant } {
	const occurredAt = !day || day === toLocalDate(now) ? now : toZonedDate(day).toISOString();
	return { id, occurredAt, updatedAt: now };
}
