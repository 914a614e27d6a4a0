import type { Instant } from "../calendar/interval";
import type { BatchOutcome } from "../sync/applyActions";
import { getLatestTime } from "../sync/version";
import type { BatchResult } from "./messages";

/**
 * The pull from `previousHead` that the stamped `versions` of a batch make needless. Undefined if
 * the batch also changed other records, such as conflicts.
 */
export function findSyncedRange(
	previousHead: Instant,
	{ changes, versions }: Pick<BatchOutcome, "changes" | "versions">,
): BatchResult["syncedRange"] {
	const stamps = versions.flatMap(({ stamp }) => (stamp && stamp > previousHead ? stamp : []));
	if (stamps.length === 0 || stamps.length !== changes.length) return undefined;
	return { since: previousHead, syncedAt: getLatestTime(stamps) };
}
