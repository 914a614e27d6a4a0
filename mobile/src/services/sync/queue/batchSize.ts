import { memoizeByReference } from "@halfmoon/domain/book/memoize";
import type { Version } from "@halfmoon/domain/sync/version";
import { batchLimits } from "@halfmoon/domain/wire/actions";
import { estimateJsonBytes } from "@halfmoon/domain/wire/jsonSize";
import type { QueuedWrite } from "./queuedAction";

/** Leaves room in a request for the ids and brackets around the writes. */
export const MAX_BATCH_BYTES = batchLimits.bytes - 100 * batchLimits.writes;

export const measureWrite = memoizeByReference((write: Version) => estimateJsonBytes(write));

/** Splits `writes` into consecutive parts that each fit one batch. */
export function splitByBatchLimit(writes: readonly QueuedWrite[]): QueuedWrite[][] {
	if (writes.length === 1) return [[...writes]];
	const parts: QueuedWrite[][] = [];
	let partBytes = 0;
	for (const write of writes) {
		const part = parts.at(-1);
		partBytes += measureWrite(write);
		if (part && part.length < batchLimits.writes && partBytes <= MAX_BATCH_BYTES) {
			part.push(write);
		} else {
			parts.push([write]);
			partBytes = measureWrite(write);
		}
	}
	return parts;
}
