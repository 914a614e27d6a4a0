import type { Page } from "@halfmoon/domain/wire/messages";
import { buildPageContents, takeWithinBytes } from "@halfmoon/domain/wire/pageContents";
import { pageLimits, type PullQuery } from "@halfmoon/domain/wire/pullQuery";
import { countChanges, readChanges } from "../../infrastructure/book/changeFeed";
import type { Database } from "../../infrastructure/database";
import { getServerState, type BookAccess } from "./bookAccess";

/** The head is read before any row: every stamp up to it is committed, which is not true of now. */
export async function pullPage(
	{ connectionQueue }: Database,
	{ caller, rows }: BookAccess,
	query: PullQuery,
): Promise<Page> {
	const { maxBytes = pageLimits.defaultBytes, ...filter } = query;
	const head = caller.head.toISOString();
	const isUpToDate = query.since !== undefined && query.since >= head;
	const queueKey = `pull/${caller.ownerId}`;
	const maxCount = query.datedFrom ? pageLimits.recentChanges : pageLimits.changes;
	const limits = { maxCount, maxBytes };
	const changes = isUpToDate
		? { versions: [], until: head }
		: await connectionQueue.runExclusive(queueKey, () =>
				readChanges(rows, { ...filter, until: head }, limits),
			);
	const total =
		query.since === undefined
			? await connectionQueue.runExclusive(queueKey, () => countChanges(rows, { until: head }))
			: undefined;

	const versions = takeWithinBytes(changes.versions, maxBytes);
	const isCut = versions.length < changes.versions.length;
	const syncedAt = (isCut && versions.at(-1)?.stamp) || changes.until;
	return {
		...buildPageContents(versions, caller.ownerId),
		...getServerState(caller),
		syncedAt,
		hasMore: syncedAt !== head,
		head,
		total,
		stampGaps: caller.stampGaps,
	};
}
