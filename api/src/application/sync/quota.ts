import type { PendingMerge } from "@halfmoon/domain/sync/clientIntegrity";
import { ActionError } from "@halfmoon/domain/sync/validateWrite";
import { getStoredBytes } from "../../infrastructure/book/storedBytes";

export const DEFAULT_QUOTA_BYTES = 2_000_000_000;

/** A deletion can add a tombstone or a conflict, so deletions may exceed the quota by this factor. */
const DELETION_QUOTA_FACTOR = 1.1;

function getAddedBytes({ stored, version, loss }: PendingMerge): number {
	return getStoredBytes(version) - getStoredBytes(stored) + getStoredBytes(loss);
}

/**
 * Returns a check to call for each action of one transaction, in order. It rejects an action that
 * would raise the usage, which starts at `storedBytes`, above `quotaBytes`.
 */
export function createQuotaCheck(
	storedBytes: number,
	quotaBytes: number,
): (merges: readonly PendingMerge[]) => void {
	let usedBytes = storedBytes;
	return (merges) => {
		const addedBytes = merges.reduce((sum, merge) => sum + getAddedBytes(merge), 0);
		const isDeletion = merges.every(({ write }) => !write?.record);
		const maxBytes = isDeletion ? quotaBytes * DELETION_QUOTA_FACTOR : quotaBytes;
		if (addedBytes > 0 && usedBytes + addedBytes > maxBytes) {
			throw new ActionError({ code: "quota_exceeded" });
		}
		usedBytes += addedBytes;
	};
}
