import { isSameValue } from "@halfmoon/domain/book/equality";
import { recordTypes } from "@halfmoon/domain/records/collections";
import type { RecordRef } from "@halfmoon/domain/sync/version";
import type { Clock } from "../../clock";
import type { NamespacedStorage } from "../../storage/namespacedStorage";
import type { StoreTable } from "../../storage/storeTable";
import { TransactionalStore } from "../../storage/transactionalStore";
import { getMonthPartition } from "../utcMonths";
import { ActionQueue } from "../queue/actionQueue";
import { isQueuedAction, type QueuedAction } from "../queue/queuedAction";
import { INITIAL_CURSOR, isCursor, restartDownload, type Cursor } from "./cursor";
import {
	CURRENT_PARTITION,
	DEFERRED_PARTITION,
	defineRecordTable,
	isOldMonth,
	RECORD_TABLE_PREFIX,
	type StoredVersion,
} from "./recordTable";
import { ValuePool } from "./valuePool";

const MIRRORED_TABLE = {
	isMirrored: true,
	getPartition: () => CURRENT_PARTITION,
	getMaxChunkSize: () => 8_000,
	encodeRow: (row: unknown) => row,
};

/** What the device stores for one owner: the server's records, the unsent actions and the cursor. */
export class BookDatabase {
	readonly queue: ActionQueue;

	private readonly cursors: StoreTable<Cursor>;
	private readonly recordTables = new Map<string, StoreTable<StoredVersion>>();
	private readonly valuePool = new ValuePool();

	private constructor(
		readonly store: TransactionalStore,
		/** The month before the one in which the book was opened. */
		readonly firstRecentMonth: string,
	) {
		const actions = store.openTable<QueuedAction>({
			...MIRRORED_TABLE,
			name: "queue",
			decodeRow: (item) => (isQueuedAction(item) ? item : undefined),
		});
		this.queue = new ActionQueue(actions);
		this.cursors = store.openTable<Cursor>({
			...MIRRORED_TABLE,
			name: "cursor",
			decodeRow: (item) => (isCursor(item) ? item : undefined),
		});
		const storedKinds = store
			.listStoredTables()
			.filter((name) => name.startsWith(RECORD_TABLE_PREFIX))
			.map((name) => name.slice(RECORD_TABLE_PREFIX.length));
		for (const kind of [...recordTypes, ...storedKinds]) this.getRecordTable(kind);
	}

	/** Loads the queue, the cursor and the owner's record. `keys` lists the contents of `storage`. */
	static async open(
		storage: NamespacedStorage,
		keys: readonly string[],
		clock: Clock,
	): Promise<BookDatabase> {
		const store = await TransactionalStore.open(storage, keys);
		const database = new BookDatabase(store, getMonthPartition(clock, -1));
		const tables = [database.queue.table, database.cursors, database.getRecordTable("owner")];
		await Promise.all(tables.map((table) => table.loadPartitions()));
		return database;
	}

	get cursor(): Cursor {
		return this.cursors.get(INITIAL_CURSOR.id) ?? INITIAL_CURSOR;
	}

	updateCursor(changes: Partial<Cursor>): void {
		const cursor = { ...this.cursor, ...changes };
		if (isSameValue(cursor, this.cursors.get(cursor.id))) return;
		this.cursors.deleteDamagedRows();
		this.cursors.set(cursor);
	}

	getRecordTable(kind: string): StoreTable<StoredVersion> {
		let table = this.recordTables.get(kind);
		if (!table) {
			table = this.store.openTable(defineRecordTable(kind, this.valuePool, this.firstRecentMonth));
			this.recordTables.set(kind, table);
		}
		return table;
	}

	/** In the order of `recordTypes`, and then the collections that this app does not know. */
	listRecordTables(): [kind: string, table: StoreTable<StoredVersion>][] {
		return [...this.recordTables];
	}

	getVersion({ kind, id }: RecordRef): StoredVersion | undefined {
		return this.getRecordTable(kind).get(id);
	}

	setVersion(version: StoredVersion): void {
		this.valuePool.shareValues(version);
		this.getRecordTable(version.kind).set(version);
	}

	/** The partitions that any collection has yet to load. */
	listUnloadedPartitions(): string[] {
		const tables = [...this.recordTables.values()];
		return [...new Set(tables.flatMap((table) => table.listUnloadedPartitions()))];
	}

	/** True if `ref` is not in memory, but could be among the deferred records on disk. */
	mayBeDeferred({ kind, id }: RecordRef): boolean {
		const table = this.getRecordTable(kind);
		return !table.isPartitionLoaded(DEFERRED_PARTITION) && !table.get(id);
	}

	/** Merges the small chunks of one old month, if any has them. Call it within a transaction. */
	compactOldMonth(): void {
		for (const table of this.recordTables.values()) {
			for (const partition of table.listLoadedPartitions()) {
				if (isOldMonth(partition, this.firstRecentMonth) && table.compactPartition(partition))
					return;
			}
		}
	}

	/** True if unsent edits could not be read, until `forgetLostEdits` is called. */
	hasLostEdits(): boolean {
		return this.cursor.hasLostEdits || this.queue.table.listDamagedPartitions().length > 0;
	}

	forgetLostEdits(): void {
		this.queue.table.deleteDamagedRows();
		this.updateCursor({ hasLostEdits: false });
	}

	/** For a new account, whose book on the server is known to be empty. */
	markComplete(): Promise<void> {
		const { download } = this.cursor;
		return this.store.runTransaction(
			() => this.updateCursor({ download: download && { ...download, missingPartitions: [] } }),
			{ deferOnStorageError: true },
		);
	}

	/** Deletes the records that could not be read, and starts a download that replaces them. */
	async repairDamagedRecords(): Promise<void> {
		const tables = [...this.recordTables.values()];
		const partitions = tables.flatMap((table) => table.listDamagedPartitions());
		if (partitions.length === 0) return;
		await this.store.runTransaction(
			() => {
				for (const table of tables) table.deleteDamagedRows();
				this.updateCursor({
					download: restartDownload(this.cursor.download, { missingPartitions: partitions }),
				});
			},
			{ deferOnStorageError: true },
		);
	}
}
