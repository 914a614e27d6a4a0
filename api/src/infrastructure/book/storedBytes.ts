import type { FieldValues, Version } from "@halfmoon/domain/sync/version";

/** The keys and times that every row has, which are all that a tombstone has. */
const ROW_OVERHEAD_BYTES = 120;

/** Records are immutable, and a write measures each for the quota and again for the usage. */
const bytesByRecord = new WeakMap<FieldValues, number>();

function getRecordBytes(record: FieldValues): number {
	const bytes = bytesByRecord.get(record) ?? Buffer.byteLength(JSON.stringify(record));
	bytesByRecord.set(record, bytes);
	return bytes;
}

/** What `version` adds to its owner's storage usage. */
export function getStoredBytes(version: Pick<Version, "record"> | undefined): number {
	if (!version) return 0;
	const { record } = version;
	return ROW_OVERHEAD_BYTES + (record ? getRecordBytes(record) : 0);
}
