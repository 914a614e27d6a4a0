// Loads the book from disk: at launch only what the first screen needs, and the rest afterwards.

import { waitForDelay } from "../clock";
import { ignoreStorageError } from "../storage/storageError";
import {
	deferUnneededRecords,
	listRequiredClientIds,
	type RecordState,
} from "./database/deferredRecords";
import { CURRENT_PARTITION, DEFERRED_PARTITION, TOMBSTONE_PARTITION } from "./database/recordTable";
import { listAllWrites } from "./queue/queuedAction";
import type { Replica } from "./replica";
import { getMonthPartition } from "./utcMonths";

const FIRST_RENDER_DELAY_MS = 500;

/** Deferred records come first, then each month by its distance from `now`, and tombstones last. */
function getLoadOrder(partition: string, now: Date): number {
	if (partition === DEFERRED_PARTITION) return 0;
	if (partition === TOMBSTONE_PARTITION) return Number.MAX_SAFE_INTEGER;
	const years = Number(partition.slice(0, 4)) - now.getUTCFullYear();
	return Math.abs(years * 12 + Number(partition.slice(5)) - 1 - now.getUTCMonth());
}

/** Loads the deferred records if a client that `versions` require may be one. Returns true if so. */
export async function loadRequiredClients(
	replica: Replica,
	versions: readonly RecordState[],
): Promise<boolean> {
	const clients = replica.database.getRecordTable("clients");
	if (clients.isPartitionLoaded(DEFERRED_PARTITION)) return false;
	const isMissing = (id: string): boolean => !clients.get(id) && !replica.book.clients.get(id);
	const missingIds = listRequiredClientIds(versions).filter(isMissing);
	if (missingIds.length === 0) return false;

	// A past visit outlives its client.
	await replica.addVersions("clients", await clients.loadPartitions([TOMBSTONE_PARTITION]));
	await replica.database.repairDamagedRecords();
	if (!missingIds.some(isMissing)) return false;
	await loadPartitions(replica, [DEFERRED_PARTITION]);
	return true;
}

/** Adds `partitions` of every collection to the book. Call it within `runExclusive`. */
export async function loadPartitions(
	replica: Replica,
	partitions: readonly string[],
): Promise<void> {
	const { database } = replica;
	const loadedTables = await Promise.all(
		database.listRecordTables().map(async ([kind, table]) => ({
			kind,
			versions: await table.loadPartitions(partitions),
		})),
	);
	const nonEmptyTables = loadedTables.filter(({ versions }) => versions.length > 0);
	for (const { kind, versions } of nonEmptyTables) await replica.addVersions(kind, versions);
	for (const { versions } of nonEmptyTables) await loadRequiredClients(replica, versions);
	await database.repairDamagedRecords();
}

/** Loads the current month, the two beside it, and the undated records that are not deferred. */
export async function loadRecentRecords(replica: Replica): Promise<void> {
	const { database } = replica;
	// A migration leaves its rows in memory.
	for (const [kind, table] of database.listRecordTables()) {
		const versions = table.listRows();
		if (versions.length > 0) await replica.addVersions(kind, versions);
	}
	const months = [-1, 0, 1].map((monthOffset) => getMonthPartition(replica.clock, monthOffset));
	await loadPartitions(replica, [CURRENT_PARTITION, ...months]);

	const writes = database.queue.listActions().flatMap(listAllWrites);
	if (writes.some((write) => write.base !== "absent" && database.mayBeDeferred(write))) {
		await loadPartitions(replica, [DEFERRED_PARTITION]);
	}
	await replica.refreshRecords(writes);
	await loadRequiredClients(replica, writes);
}

/** Rearranges the disk so that the next launch reads less. Call it once the whole book is loaded. */
export async function prepareNextLaunch(replica: Replica): Promise<void> {
	const { database } = replica;
	const { store } = database;
	// Lets the screens show the whole book first.
	await waitForDelay(replica.clock, 0);
	await replica.runExclusive(async () => {
		// A download may yet bring records that require a client, and a full disk has no room to spare.
		if (database.cursor.download || store.hasDeferredChanges) return;
		await store
			.runTransaction(() => {
				deferUnneededRecords(database);
				database.compactOldMonth();
			})
			.catch(ignoreStorageError);
	});
}

/** Loads the other partitions once the first screen has rendered. */
export async function loadHistory(replica: Replica): Promise<void> {
	const { clock, database } = replica;
	const partitions = database.listUnloadedPartitions();
	if (partitions.some((partition) => partition !== TOMBSTONE_PARTITION)) {
		await waitForDelay(clock, FIRST_RENDER_DELAY_MS);
	}
	const now = new Date(clock.now());
	partitions.sort((a, b) => getLoadOrder(a, now) - getLoadOrder(b, now));
	for (const partition of partitions) {
		await waitForDelay(clock, 0);
		await replica.runExclusive(async () => {
			await loadPartitions(replica, [partition]);
			if (partition === partitions[0] || partition === partitions.at(-1)) replica.notifyListeners();
			else replica.scheduleNotification();
		});
	}
	await prepareNextLaunch(replica);
}
