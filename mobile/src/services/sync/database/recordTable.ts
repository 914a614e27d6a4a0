import { isRecordType } from "@halfmoon/domain/records/collections";
import { fillDefaults } from "@halfmoon/domain/sync/unknownData";
import { getDeclaration, type Version } from "@halfmoon/domain/sync/version";
import { SCHEMA_VERSION } from "@halfmoon/domain/wire/messages";
import type { TableDefinition } from "../../storage/storeTable";
import type { ValuePool } from "./valuePool";

export const RECORD_TABLE_PREFIX = "records.";
/** Loaded at launch. A dated collection's other partitions are its months. */
export const CURRENT_PARTITION = "current";
/** The records of an undated collection that the first screen does not need. */
export const DEFERRED_PARTITION = "deferred";
export const TOMBSTONE_PARTITION = "deleted";

const CHUNK_SIZE = 32_000;
/** Old months are seldom edited, and each launch lists the key of every chunk. */
const OLD_MONTH_CHUNK_SIZE = 160_000;

export function isMonthPartition(partition: string): boolean {
	return /^\d{4}-\d\d$/.test(partition);
}

export function isOldMonth(partition: string, firstRecentMonth: string): boolean {
	// The names of the other partitions sort after every month.
	return partition < firstRecentMonth;
}

/** The server's copy of a record, with any fields and values that this app does not know. */
export interface StoredVersion extends Version {
	/** The record did not pass this app's schema when it arrived, so each launch checks it again. */
	isUnverified?: true;
	/** The record is in `DEFERRED_PARTITION`. */
	isDeferred?: true;
}

function getPartition({ kind, record, isUnverified, isDeferred }: StoredVersion): string {
	if (!record) return TOMBSTONE_PARTITION;
	if (isUnverified) return CURRENT_PARTITION;
	if (isDeferred) return DEFERRED_PARTITION;
	const declaration = getDeclaration(kind);
	return declaration.dateField ? declaration.getShardKey(record) : CURRENT_PARTITION;
}

/** `kind` may name a collection that only a later release knows. */
export function defineRecordTable(
	kind: string,
	pool: ValuePool,
	firstRecentMonth: string,
): TableDefinition<StoredVersion> {
	const knownKind = isRecordType(kind) ? kind : undefined;
	return {
		name: RECORD_TABLE_PREFIX + kind,
		isMirrored: false,
		getPartition,
		getMaxChunkSize: (partition) =>
			isOldMonth(partition, firstRecentMonth) ? OLD_MONTH_CHUNK_SIZE : CHUNK_SIZE,
		encodeRow: ({ id, updatedAt, record, fieldTimes, stamp, isUnverified, isDeferred }) =>
			record
				? { record, fieldTimes, stamp, schema: SCHEMA_VERSION, isUnverified, isDeferred }
				: { id, updatedAt, stamp },
		// Checks only the id and time, since validating every field would slow each launch.
		decodeRow(item) {
			const { record = null, fieldTimes = null, stamp } = item as Partial<StoredVersion>;
			const { id, updatedAt } = record ?? item;
			if (typeof id !== "string" || typeof updatedAt !== "string") return undefined;
			if (item.schema !== SCHEMA_VERSION && record && knownKind) fillDefaults(knownKind, record);
			const version = { kind, id, updatedAt, record, fieldTimes, stamp } as StoredVersion;
			if (item.isUnverified) version.isUnverified = true;
			if (item.isDeferred) version.isDeferred = true;
			pool.shareValues(version);
			return version;
		},
	};
}
