import { ChunkedMap } from "./chunkedMap";
import { ChunkFiles } from "./chunkFiles";
import type { NamespacedStorage } from "./namespacedStorage";
import { StorageError } from "./storageError";
import type { StoreTable, TableDefinition } from "./storeTable";

export interface TransactionOptions {
	/** If the disk is full, keeps the changes in memory for the next transaction to write. */
	deferOnStorageError?: boolean;
	onProgress?(fraction: number): void;
}

/** In-memory tables, persisted by transactions that survive a kill whole or not at all. */
export class TransactionalStore {
	/** True while deferred changes have not reached the disk. */
	hasDeferredChanges = false;

	private readonly tables = new Map<
		string,
		Pick<ChunkedMap<never>, "listChunkWrites" | "markClean">
	>();
	private undoLog: (() => void)[] | null = null;

	private constructor(private readonly files: ChunkFiles) {}

	/** `keys` lists the contents of `storage`. Keys that are not the store's are left alone. */
	static async open(
		storage: NamespacedStorage,
		keys: readonly string[],
	): Promise<TransactionalStore> {
		const files = new ChunkFiles(storage, keys);
		await files.removeObsoleteKeys();
		return new TransactionalStore(files);
	}

	/** Each table may be opened once. It starts with no partition loaded. */
	openTable<Row extends { id: string }>(definition: TableDefinition<Row>): StoreTable<Row> {
		const table = new ChunkedMap(definition, this.files, (revert) => {
			if (!this.undoLog) throw new Error(`Table ${definition.name} changed outside a transaction`);
			this.undoLog.push(revert);
		});
		this.tables.set(definition.name, table);
		return table;
	}

	/** The tables that held rows when the store was opened. */
	listStoredTables(): string[] {
		return [...this.files.initialPartitions.keys()];
	}

	/**
	 * Runs `changeTables` and writes its changes. If either fails, the tables are rolled back. The
	 * caller must not run two transactions at once.
	 */
	async runTransaction<T>(
		changeTables: () => T | Promise<T>,
		options: TransactionOptions = {},
	): Promise<T> {
		if (this.undoLog) throw new Error("A transaction is already running");
		const undoLog: (() => void)[] = [];
		this.undoLog = undoLog;
		try {
			const result = await changeTables();
			await this.writeChanges(options);
			return result;
		} catch (error) {
			for (const revert of undoLog.reverse()) revert();
			throw error;
		} finally {
			this.undoLog = null;
		}
	}

	private async writeChanges({
		deferOnStorageError,
		onProgress,
	}: TransactionOptions): Promise<void> {
		const tables = [...this.tables.values()];
		try {
			await this.files.commitChunks(
				tables.flatMap((table) => table.listChunkWrites()),
				onProgress,
			);
		} catch (error) {
			if (!deferOnStorageError || !(error instanceof StorageError)) throw error;
			this.hasDeferredChanges = true;
			return;
		}
		for (const table of tables) table.markClean();
		this.hasDeferredChanges = false;
	}
}
