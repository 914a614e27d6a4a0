// Loads the book from disk: at launch only what the first screen needs, and the rest afterwards.

import { getTable } from "@halfmoon/domain/book/book";
import { collections, type Collection } from "@halfmoon/domain/records/collections";
import type { Versioned } from "@halfmoon/domain/records/declaration";
import { waitForDelay } from "../clock";
import type { StoreTable } from "../storage/storeTable";
import { CURRENT_PARTITION, TOMBSTONE_PARTITION, type StoredVersion } from "./database/recordTable";
import { listAllWrites } from "./queue/queuedAction";
import type { Replica } from "./replica";

const FIRST_RENDER_DELAY_MS = 500;
const NOTIFY_INTERVAL_MS = 1_000;

/** How many months `partition` is from the current one. Tombstones come after every month. */
function getMonthDistance(partition: string, now: Date): number {
	if (partition === CURRENT_PARTITION) return 0;
	if (partition === TOMBSTONE_PARTITION) return Number.MAX_SAFE_INTEGER;
	const years = Number(partition.slice(0, 4)) - now.getUTCFullYear();
	return Math.abs(years * 12 + Number(partition.slice(5)) - 1 - now.getUTCMonth());
}

export function listUnloadedPartitions({ database }: Replica): string[] {
	const tables = database.listRecordTables();
	return [...new Set(tables.flatMap(([, table]) => table.listUnloadedPartitions()))];
}

/** Adds to the book the versions that `loadVersions` returns, none of which it may hold yet. */
async function addToBook(
	replica: Replica,
	loadVersions: (table: StoreTable<StoredVersion>) => Promise<StoredVersion[]>,
): Promise<void> {
	const { database } = replica;
	const loadedTables = await Promise.all(
		database.listRecordTables().map(async ([kind, table]) => ({
			collection: kind as Collection,
			versions: await loadVersions(table),
		})),
	);
	const queuedIds = new Set(
		database.queue
			.listActions()
			.flatMap(listAllWrites)
			.map(({ id }) => id),
	);
	for (const { collection, versions } of loadedTables) {
		if (versions.length === 0 || !collections.includes(collection)) continue;
		const needsRefresh = versions.filter(
			({ id, isUnverified }) => isUnverified || queuedIds.has(id),
		);
		const records = versions
			.filter(({ id, record, isUnverified }) => record && !isUnverified && !queuedIds.has(id))
			.map(({ record }) => record as unknown as Versioned);
		replica.book = {
			...replica.book,
			[collection]: getTable(replica.book, collection).addRecords(records),
		};
		await replica.refreshRecords(needsRefresh);
	}
	await database.repairDamagedRecords();
}

/** Adds `partitions` of every collection to the book. Call it within `runExclusive`. */
export function loadPartitions(replica: Replica, partitions: readonly string[]): Promise<void> {
	return addToBook(replica, (table) => table.loadPartitions(partitions));
}

/** Loads every record but tombstones and those dated more than a month from the current one. */
export async function loadRecentRecords(replica: Replica): Promise<void> {
	const now = new Date(replica.clock.now());
	const partitions = listUnloadedPartitions(replica).filter(
		(partition) => getMonthDistance(partition, now) <= 1,
	);
	await addToBook(replica, async (table) => {
		await table.loadPartitions(partitions);
		// Includes the rows that a migration has just left in memory.
		return table.listRows();
	});
	await replica.refreshRecords([
		{ kind: "owner", id: replica.book.owner.id },
		...replica.database.queue.listActions().flatMap(listAllWrites),
	]);
}

/** Loads the other partitions once the first screen has rendered, nearest month first. */
export async function loadHistory(replica: Replica): Promise<void> {
	const { clock } = replica;
	const now = new Date(clock.now());
	const partitions = listUnloadedPartitions(replica).sort(
		(a, b) => getMonthDistance(a, now) - getMonthDistance(b, now),
	);
	let delayMs = partitions[0] === TOMBSTONE_PARTITION ? 0 : FIRST_RENDER_DELAY_MS;
	let nextNotificationAt = 0;
	for (const partition of partitions) {
		await waitForDelay(clock, delayMs);
		delayMs = 0;
		await replica.runExclusive(async () => {
			await loadPartitions(replica, [partition]);
			if (clock.monotonicNow() < nextNotificationAt && partition !== partitions.at(-1)) return;
			nextNotificationAt = clock.monotonicNow() + NOTIFY_INTERVAL_MS;
			replica.notifyListeners();
		});
	}
}
