import { getTable } from "@halfmoon/domain/book/book";
import type { EditContext, Plan, Planner } from "@halfmoon/domain/book/changes";
import { isDerivedId } from "@halfmoon/domain/book/derivedIds";
import type { ShardRange } from "@halfmoon/domain/book/table";
import { collections, datedCollections } from "@halfmoon/domain/records/collections";
import { toMonthShardKey } from "@halfmoon/domain/records/declaration";
import type { Download } from "./database/cursor";
import { DEFERRED_PARTITION, isMonthPartition, TOMBSTONE_PARTITION } from "./database/recordTable";
import { NotDownloadedError } from "./errors";
import { loadPartitions, loadRequiredClients } from "./hydration";
import type { Replica } from "./replica";

function includesMonth({ first, last }: ShardRange, partition: string): boolean {
	return first <= partition && partition <= last && isMonthPartition(partition);
}

function isRangeDownloaded(download: Download | null, range: ShardRange): boolean {
	if (!download) return true;
	const { missingPartitions, phase, recentFrom } = download;
	if (missingPartitions !== "all") {
		return !missingPartitions.some((partition) => includesMonth(range, partition));
	}
	return phase === "history" && recentFrom !== null && range.first >= toMonthShardKey(recentFrom);
}

interface TrackedPlan<PlanError> {
	plan: Plan<PlanError>;
	/** The months that the planner scanned. */
	readRanges: ShardRange[];
	/** The planner scanned, or missed a record in, a table whose deferred records are not loaded. */
	readsDeferred: boolean;
}

function runWithReadTracking<PlanError>(
	{ shownBook: book, database }: Replica,
	planner: Planner<PlanError>,
	context: EditContext,
): TrackedPlan<PlanError> {
	const rangesByKey = new Map<string, ShardRange>();
	let readsDeferred = false;
	const datedTables = datedCollections.map((name) => [
		name,
		getTable(book, name).trackReads((range) =>
			rangesByKey.set(`${range.first}/${range.last}`, range),
		),
	]);
	const partialTables = collections
		.filter((name) => !database.getRecordTable(name).isPartitionLoaded(DEFERRED_PARTITION))
		.map((name) => [name, getTable(book, name).trackReads(() => (readsDeferred = true))]);
	const trackedTables = Object.fromEntries([...datedTables, ...partialTables]);
	const plan = planner({ ...book, ...trackedTables }, context);
	return { plan, readRanges: [...rangesByKey.values()], readsDeferred };
}

/**
 * Runs `planner` until every partition that it reads is loaded, so that Save waits only for those.
 * Rejects with `NotDownloadedError` if a month has not arrived. Call it within `runExclusive`.
 */
export async function runPlanner<PlanError>(
	replica: Replica,
	planner: Planner<PlanError>,
	context: EditContext,
): Promise<Plan<PlanError>> {
	const { database } = replica;
	for (;;) {
		const { plan, readRanges, readsDeferred } = runWithReadTracking(replica, planner, context);
		const { download } = database.cursor;
		if (!readRanges.every((range) => isRangeDownloaded(download, range)))
			throw new NotDownloadedError();

		const changes = "error" in plan ? [] : plan;
		// A record with a derived id can be created again only by a device that knows of its tombstone.
		const createsDerivedId = changes.some(
			(change) => isDerivedId(change.id) && !replica.getCurrentVersion(change),
		);
		const needsDeferred = readsDeferred || changes.some((change) => database.mayBeDeferred(change));
		const neededPartitions = database
			.listUnloadedPartitions()
			.filter(
				(partition) =>
					(createsDerivedId && partition === TOMBSTONE_PARTITION) ||
					(needsDeferred && partition === DEFERRED_PARTITION) ||
					readRanges.some((range) => includesMonth(range, partition)),
			);
		if (neededPartitions.length > 0) await loadPartitions(replica, neededPartitions);
		else if (!(await loadRequiredClients(replica, changes))) return plan;
		replica.notifyListeners();
	}
}
