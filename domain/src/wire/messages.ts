import type { Instant, Interval } from "../calendar/interval";
import type { Appointment, AppointmentService } from "../records/appointment";
import type { Collection, RecordType, RecordOf } from "../records/collections";
import type { Owner } from "../records/owner";
import type { FieldErrors } from "../records/problems";

export const errorCodes = [
	"invalid",
	"too_large",
	"clock_ahead",
	"email_taken",
	"wrong_credentials",
	"wrong_password",
	"wrong_code",
	"unauthorized",
	"account_deleted",
	"sign_in_again",
	"throttled",
	"not_found",
	"unavailable",
] as const;

export type ErrorCode = (typeof errorCodes)[number];

export interface ErrorBody {
	code: ErrorCode;
	message: string;
	fields?: FieldErrors;
	/** With `clock_ahead`. */
	serverTime?: Instant;
	/** With `throttled`: the seconds until the next try. */
	retryAfter?: number;
}

export interface SessionGrant {
	token: string;
	refreshToken: string;
	owner: Owner;
	/** On sign-up and sign-in after a restore: accounts created within these spans were dropped. */
	restoreGaps?: Interval[];
}

/** What the server holds after a write, and the version that the write replaced. */
export interface WriteResult<K extends RecordType = RecordType> {
	id: string;
	applied: boolean;
	updatedAt: Instant;
	/** Null once deleted. An appointment comes with its `services`. */
	record: RecordOf<K> | null;
	replaced: RecordOf<K> | null;
	/** When the replaced version was made. With a null `replaced`, that version was a deletion. */
	replacedAt: Instant | null;
}

export interface Tombstone {
	collection: Collection;
	id: string;
	updatedAt: Instant;
}

type PageRecords = { [C in Exclude<Collection, "appointments">]: RecordOf<C>[] };

export interface Page extends PageRecords {
	/** Null unless it changed within the page. */
	owner: Owner | null;
	appointments: Omit<Appointment, "services">[];
	appointmentServices: (AppointmentService & { appointmentId: string })[];
	deleted: Tombstone[];
	/** The next `since`. */
	syncedAt: Instant;
	hasMore: boolean;
	/** On the first page of a pull from the start: how many records the whole pull holds. */
	total?: number;
	serverTime: Instant;
	/** Changes when the server is restored from a backup. */
	epoch: string;
}
