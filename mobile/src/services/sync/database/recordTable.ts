import { isRecordType } from "@halfmoon/domain/records/collections";
import { fillDefaults } from "@halfmoon/domain/sync/unknownData";
import { getDeclaration, type FieldValues, type Version } from "@halfmoon/domain/sync/version";
import type { TableDefinition } from "../../storage/storeTable";

export const RECORD_TABLE_PREFIX = "records.";
/** Loaded at launch. A dated collection's other partitions are its months. */
export const CURRENT_PARTITION = "current";
export const TOMBSTONE_PARTITION = "deleted";

export function isMonthPartition(partition: string): boolean {
	return /^\d{4}-\d\d$/.test(partition);
}

/** The server's copy of a record, with any fields and values that this app does not know. */
export interface StoredVersion extends Version {
	/** The record did not pass this app's schema when it arrived, so each launch checks it again. */
	isUnverified?: true;
}

export type StringPool = Map<string, string>;

/** Fields whose few values recur across many records. */
function isPooledField(name: string): boolean {
	return name.endsWith("Id") || name === "nameSnapshot";
}

/** Makes equal strings within `value` share memory, which is a third of a large book's heap. */
function poolStrings(value: FieldValues, pool: StringPool): void {
	for (const name in value) {
		const entry = value[name];
		if (Array.isArray(entry)) {
			for (const item of entry) if (typeof item === "object" && item) poolStrings(item, pool);
		} else if (typeof entry === "string" && isPooledField(name)) {
			const pooled = pool.get(entry);
			if (pooled === undefined) pool.set(entry, entry);
			else value[name] = pooled;
		}
	}
}

/** Reduces the memory that `version` takes. Most field times equal one of the record's own times. */
export function shareStrings({ record, fieldTimes }: Version, pool: StringPool): void {
	if (!record) return;
	poolStrings(record, pool);
	for (const name in fieldTimes) {
		if (fieldTimes[name] === record.updatedAt) fieldTimes[name] = String(record.updatedAt);
		else if (fieldTimes[name] === record.createdAt) fieldTimes[name] = String(record.createdAt);
	}
}

function getPartition({ kind, record, isUnverified }: StoredVersion): string {
	if (!record) return TOMBSTONE_PARTITION;
	if (isUnverified) return CURRENT_PARTITION;
	const declaration = getDeclaration(kind);
	return declaration.dateField ? declaration.getShardKey(record) : CURRENT_PARTITION;
}

/** `kind` may name a collection that only a later release knows. */
export function defineRecordTable(kind: string, pool: StringPool): TableDefinition<StoredVersion> {
	const knownKind = isRecordType(kind) ? kind : undefined;
	return {
		name: RECORD_TABLE_PREFIX + kind,
		isMirrored: false,
		getPartition,
		encodeRow: ({ id, updatedAt, record, fieldTimes, stamp, isUnverified }) =>
			record ? { record, fieldTimes, stamp, isUnverified } : { id, updatedAt, stamp },
		// Checks only the id and time, since validating every field would slow each launch.
		decodeRow(item) {
			const {
				record = null,
				fieldTimes = null,
				stamp,
				isUnverified,
			} = item as Partial<StoredVersion>;
			const { id, updatedAt } = record ?? item;
			if (typeof id !== "string" || typeof updatedAt !== "string") return undefined;
			if (record && knownKind) fillDefaults(knownKind, record);
			const version = { kind, id, updatedAt, record, fieldTimes, stamp } as StoredVersion;
			shareStrings(version, pool);
			return isUnverified ? { ...version, isUnverified } : version;
		},
	};
}
