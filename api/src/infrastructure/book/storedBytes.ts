import type { Version } from "@halfmoon/domain/sync/version";

/** The keys and times that every row has, which are all that a tombstone has. */
const ROW_OVERHEAD_BYTES = 120;

/** What `version` adds to its owner's storage usage. */
export function getStoredBytes(version: Pick<Version, "record"> | undefined): number {
	if (!version) return 0;
	const { record } = version;
	return ROW_OVERHEAD_BYTES + (record ? Buffer.byteLength(JSON.stringify(record)) : 0);
}
