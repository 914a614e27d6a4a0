import { pageLimits, type PullQuery } from "@halfmoon/domain/wire/pullQuery";
import { countChanges, readChanges } from "../../infrastructure/book/changeFeed";
import type { Database } from "../../infrastructure/database";
import { getServerState, type BookAccess } from "./bookAccess";
import { PAGE_OVERHEAD_BYTES, serializePage } from "./pageJson";

/**
 * Returns a `Page` as fragments of JSON text. The head is read before any row: every stamp up to it
 * is committed, which is not true of now.
 */
export async function pullPageJson(
	{ connectionQueue }: Database,
	{ caller, rows }: BookAccess,
	query: PullQuery,
): Promise<Iterable<string>> {
	const { maxBytes = pageLimits.defaultBytes, ...filter } = query;
	const head = caller.head.toISOString();
	const isUpToDate = query.since !== undefined && query.since >= head;
	const queueKey = `pull/${caller.ownerId}`;
	const maxCount = query.datedFrom ? pageLimits.recentChanges : pageLimits.changes;
	const limits = { maxCount, maxBytes: maxBytes - PAGE_OVERHEAD_BYTES };
	const { entries, until: syncedAt } = isUpToDate
		? { entries: [], until: head }
		: await connectionQueue.runExclusive(queueKey, () =>
				readChanges(rows, { ...filter, until: head }, limits),
			);
	const total =
		query.since === undefined
			? await connectionQueue.runExclusive(queueKey, () => countChanges(rows, { until: head }))
			: undefined;

	return serializePage(entries, {
		syncedAt,
		hasMore: syncedAt !== head,
		head,
		total,
		stampGaps: caller.stampGaps,
		...getServerState(caller),
	});
}
