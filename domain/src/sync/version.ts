import { MINUTE_MS } from "../calendar/clock";
import type { Instant } from "../calendar/interval";
import { declarations, type RecordOf, type RecordType } from "../records/collections";
import type { Declaration } from "../records/declaration";

/** The server takes no write that is further ahead of its clock. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** A record of any type, which may hold fields and values from a newer schema. */
export type FieldValues = Record<string, unknown>;

/**
 * When each field was last set. A group is listed under its first field, and `default` covers the
 * fields not listed. Null means that every field was set at the record's `updatedAt`.
 */
export type FieldTimes = Record<string, Instant> | null;

export interface RecordRef {
	kind: RecordType;
	id: string;
}

/** One state of a record. A null `record` is a tombstone. */
export interface Version extends RecordRef {
	updatedAt: Instant;
	record: FieldValues | null;
	fieldTimes: FieldTimes;
	/** When the server stored it. */
	stamp?: Instant;
}

/** The version that a device saved, and how it differs from the one that the device showed. */
export interface Write extends Version {
	changedFields: readonly string[];
	/**
	 * What the device showed before the edit: the previous values of the changed fields (all fields,
	 * for a deletion), no record at all, or a tombstone. A write without it reports no conflict.
	 */
	base?: FieldValues | "absent" | "deleted";
}

export function getRecordKey({ kind, id }: { kind: string; id: string }): string {
	return `${kind}/${id}`;
}

/** The declaration of `kind`, for code that treats all record types alike. */
export function getDeclaration(kind: RecordType): Declaration<FieldValues> {
	return declarations[kind] as unknown as Declaration<FieldValues>;
}

/** The record of `version` if it is a live record of type `kind`. */
export function getTypedRecord<K extends RecordType>(
	kind: K,
	version: Pick<Version, "kind" | "record"> | undefined,
): RecordOf<K> | undefined {
	return version?.kind === kind && version.record ? (version.record as RecordOf<K>) : undefined;
}

export function createTombstone({ kind, id }: RecordRef, updatedAt: Instant): Version {
	return { kind, id, updatedAt, record: null, fieldTimes: null };
}

/** Lists each field, because V8 is slow to add a property to a spread copy. */
export function stampVersion(version: Version, stamp: Instant): Version {
	const { kind, id, updatedAt, record, fieldTimes } = version;
	return { kind, id, updatedAt, record, fieldTimes, stamp };
}

/** `time`, or 1 ms after the latest of `earlierTimes` if `time` is not later than all of them. */
export function getTimeAfter(
	time: Instant,
	earlierTimes: Iterable<Instant | null | undefined>,
): Instant {
	let result = time;
	for (const earlier of earlierTimes) {
		if (earlier && earlier >= result) result = new Date(Date.parse(earlier) + 1).toISOString();
	}
	return result;
}

export function getLatestTime(times: readonly Instant[]): Instant {
	return times.reduce((latest, time) => (time > latest ? time : latest), "");
}
