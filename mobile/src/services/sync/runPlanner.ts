import { getTable } from "@halfmoon/domain/book/book";
import type { EditContext, Plan, Planner } from "@halfmoon/domain/book/changes";
import { isDerivedId } from "@halfmoon/domain/book/derivedIds";
import type { ShardRange } from "@halfmoon/domain/book/table";
import { datedCollections } from "@halfmoon/domain/records/collections";
import { toMonthShardKey } from "@halfmoon/domain/records/declaration";
import type { Download } from "./database/cursor";
import { isMonthPartition, TOMBSTONE_PARTITION } from "./database/recordTable";
import { NotDownloadedError } from "./errors";
import { listUnloadedPartitions, loadPartitions } from "./hydration";
import type { Replica } from "./replica";

function includesMonth({ first, last }: ShardRange, partition: string): boolean {
	return isMonthPartition(partition) && first <= partition && partition <= last;
}

function isRangeDownloaded(download: Download | null, range: ShardRange): boolean {
	if (!download) return true;
	const { missingPartitions, phase, recentFrom } = download;
	if (missingPartitions !== "all") {
		return !missingPartitions.some((partition) => includesMonth(range, partition));
	}
	return phase === "history" && recentFrom !== null && range.first >= toMonthShardKey(recentFrom);
}

function runWithReadTracking<PlanError>(
	{ shownBook: book }: Replica,
	planner: Planner<PlanError>,
	context: EditContext,
): { plan: Plan<PlanError>; readRanges: ShardRange[] } {
	const rangesByKey = new Map<string, ShardRange>();
	const trackedTables = datedCollections.map((name) => [
		name,
		getTable(book, name).trackReads((range) =>
			rangesByKey.set(`${range.first}/${range.last}`, range),
		),
	]);
	const plan = planner({ ...book, ...Object.fromEntries(trackedTables) }, context);
	return { plan, readRanges: [...rangesByKey.values()] };
}

/**
 * Runs `planner` until every month that it reads is loaded, so that Save waits only for those. Rejects
 * with `NotDownloadedError` if one has not arrived from the server. Call it within `runExclusive`.
 */
export async function runPlanner<PlanError>(
	replica: Replica,
	planner: Planner<PlanError>,
	context: EditContext,
): Promise<Plan<PlanError>> {
	for (;;) {
		const { plan, readRanges } = runWithReadTracking(replica, planner, context);
		const { download } = replica.database.cursor;
		if (!readRanges.every((range) => isRangeDownloaded(download, range)))
			throw new NotDownloadedError();

		// A record with a derived id can be created again only by a device that knows of its tombstone.
		const createsDerivedId =
			!("error" in plan) &&
			plan.some((change) => isDerivedId(change.id) && !replica.getCurrentVersion(change));
		const neededPartitions = listUnloadedPartitions(replica).filter(
			(partition) =>
				(createsDerivedId && partition === TOMBSTONE_PARTITION) ||
				readRanges.some((range) => includesMonth(range, partition)),
		);
		if (neededPartitions.length === 0) return plan;
		await loadPartitions(replica, neededPartitions);
		replica.notifyListeners();
	}
}
