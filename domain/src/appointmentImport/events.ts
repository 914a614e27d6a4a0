import type { Day } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import type { DateOrder } from "../import/dateOrder";
import type { Appointment, Status } from "../records/appointment";

const MAX_QUOTED_LENGTH = 60;

/** One row of a sheet or one date of a calendar, before its names are matched to records. */
export interface ImportEvent {
	/** The same for this event in every export of its source. */
	key: string;
	rowNumber?: number;
	start: Instant;
	/** Null if the file gives no length. */
	durationMin: number | null;
	/** The length comes from an end time, which every row of one booking may repeat. */
	hasEndTime?: boolean;
	isAllDay: boolean;
	/** Free text, such as "Ana R - gel". */
	title: string;
	notes: readonly string[];
	/** Null if the file does not say what became of the booking. */
	status: Status | null;
	/** The text of a status that is not recognized. */
	unknownStatus?: string;
	series?: { key: string; everyWeeks: number };
	clientName?: string;
	phone?: string;
	serviceText?: string;
	/** Takes the place of `serviceText`. */
	serviceLines?: readonly ServiceLine[];
	memberName?: string;
	priceCents?: number;
	depositCents?: number;
	bookedOn?: Day;
	visitNote?: string;
	/** Applies only if the appointment is completed. */
	payment?: Pick<Appointment, "paymentMethod" | "paymentParts" | "tipCents" | "tipMethod">;
}

export interface ServiceLine {
	name: string;
	priceCents?: number;
	durationMin?: number | null;
}

export type EventErrorCode =
	| "dateMissing"
	| "dateInvalid"
	| "dateAmbiguous"
	| "timeMissing"
	| "timeAmbiguous"
	| "lengthInvalid"
	| "lengthOutOfRange"
	| "amountInvalid"
	| "amountRepeated"
	| "pricePartial"
	| "otherCurrency"
	| "zoneUnknown"
	| "ruleUnsupported"
	| "lineInvalid"
	| "rowRepeated"
	| "clientMissing"
	| "nameTooLong"
	| "notesTooLong"
	| "teamFull"
	| "valueOutOfRange";

/** Rejects one event. `code` selects the message that the user sees, which may quote `text`. */
export class EventError extends Error {
	readonly text: string;

	constructor(
		readonly code: EventErrorCode,
		text: string = "",
		options?: ErrorOptions,
	) {
		super(`Event rejected: code=${code}`, options);
		this.text = text.slice(0, MAX_QUOTED_LENGTH);
	}
}

export interface RejectedEvent {
	label: string;
	rowNumber?: number;
	error: EventError;
}

export interface EventList {
	events: readonly ImportEvent[];
	rejectedEvents: readonly RejectedEvent[];
	/** A date such as 03/04/2027, if nothing in the file settles the order. */
	ambiguousDate?: Record<DateOrder | "text", string>;
	/** The time zones that the file does not define, including those that the user has answered. */
	unknownZoneIds: readonly string[];
}

/** Numbers the keys that repeat, as those of one booking with two team members do. */
export function makeKeysUnique(events: readonly ImportEvent[]): ImportEvent[] {
	const countsByKey = new Map<string, number>();
	return events.map((event) => {
		const count = countsByKey.get(event.key) ?? 0;
		countsByKey.set(event.key, count + 1);
		return count === 0 ? event : { ...event, key: `${event.key}#${count}` };
	});
}
