import type { Instant, Interval } from "../calendar/interval";
import type { Appointment, AppointmentService } from "../records/appointment";
import type { Collection, RecordType, RecordOf } from "../records/collections";
import type { Owner } from "../records/owner";
import type { FieldErrors } from "../records/problems";
import type { FieldTimes, RecordRef, Version } from "../sync/version";

/** Rises with each release that adds a field, a value or a collection. */
export const SCHEMA_VERSION = 2;

export const errorCodes = [
	"invalid",
	"too_large",
	"clock_ahead",
	"client_missing",
	"server_outdated",
	"quota_exceeded",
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

/** Why one action of a batch was rejected. */
export interface ActionErrorBody extends Pick<ErrorBody, "code" | "fields" | "serverTime"> {
	/** The record at fault, if one is. */
	record?: RecordRef;
}

export interface SessionGrant {
	token: string;
	refreshToken: string;
	owner: Owner;
	/** On sign-up and sign-in after a restore: accounts created within these spans were dropped. */
	restoreGaps?: Interval[];
}

/** In every reply about records. */
export interface ServerState {
	schemaVersion: number;
	/** Changes when the server is restored from a backup. */
	epoch: string;
	serverTime: Instant;
}

/** Sent with each record, beside its own fields. */
export interface SyncFields {
	fieldTimes: FieldTimes;
	stamp: Instant;
}

/** What the server holds after a write, and the version that the write replaced. */
export interface WriteResult<K extends RecordType = RecordType> extends ServerState, SyncFields {
	id: string;
	applied: boolean;
	updatedAt: Instant;
	/** Null once deleted. An appointment comes with its `services`. */
	record: RecordOf<K> | null;
	replaced: RecordOf<K> | null;
	/** When the replaced version was made. With a null `replaced`, that version was a deletion. */
	replacedAt: Instant | null;
}

export interface BatchResult extends ServerState {
	/** How many actions, from the first, are applied. */
	appliedCount: number;
	/** Why the next action was rejected. The actions after it were not tried. */
	error?: ActionErrorBody;
	/** What the server now holds for each record that the applied actions name. */
	versions: Version[];
	/** Set if `versions` holds every change after `since`, up to `syncedAt`. */
	syncedRange?: { since: Instant; syncedAt: Instant };
}

export interface Tombstone {
	collection: Collection;
	id: string;
	updatedAt: Instant;
	stamp: Instant;
}

type PageRecords = { [C in Exclude<Collection, "appointments">]: (RecordOf<C> & SyncFields)[] };

export interface Page extends PageRecords, ServerState {
	/** Null unless it changed within the page. */
	owner: (Owner & SyncFields) | null;
	appointments: (Omit<Appointment, "services"> & SyncFields)[];
	appointmentServices: (AppointmentService & { appointmentId: string })[];
	deleted: Tombstone[];
	/** The next `since`. */
	syncedAt: Instant;
	hasMore: boolean;
	/** The owner's latest stamp. */
	head: Instant;
	/** Without `since`: how many changes the whole book holds. */
	total?: number;
	/** Restores dropped the writes with stamps between each `start` and `end`, exclusive. */
	stampGaps: Interval[];
}

export interface WaitResult extends ServerState {
	/** False if the wait timed out. */
	hasChanges: boolean;
}
