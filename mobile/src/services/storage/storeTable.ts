export interface TableDefinition<Row> {
	name: string;
	/** Stores each row twice, for rows that the server could not give back. */
	isMirrored: boolean;
	/** A partition can be loaded without the others. */
	getPartition: (row: Row) => string;
	/** In characters of JSON. Only a row that is longer by itself makes a larger chunk. */
	getMaxChunkSize: (partition: string) => number;
	encodeRow: (row: Row) => unknown;
	/** Undefined if `item` is not an encoded row. */
	decodeRow: (item: Record<string, unknown>) => Row | undefined;
}

/**
 * Rows by id. Reads see only loaded partitions, and a row in an unloaded one must not be changed.
 * Changes must be made within a transaction of the store.
 */
export interface StoreTable<Row extends { id: string }> {
	/** Increases whenever the rows change. */
	readonly revision: number;
	get(id: string): Row | undefined;
	/** The rows of the partitions that `includesPartition` accepts, by default all. */
	listRows(includesPartition?: (partition: string) => boolean): Row[];
	set(row: Row): void;
	delete(id: string): void;
	/** Rewrites a loaded partition if that would at least halve its chunks. Returns true if so. */
	compactPartition(partition: string): boolean;

	listLoadedPartitions(): string[];
	listUnloadedPartitions(): string[];
	/** True for a partition without rows too. */
	isPartitionLoaded(partition: string): boolean;
	/** Loads `partitions`, by default all, and returns the rows that were not loaded before. */
	loadPartitions(partitions?: readonly string[]): Promise<Row[]>;
	/** Partitions in which some rows could not be read. They are reported until deleted. */
	listDamagedPartitions(): string[];
	deleteDamagedRows(): void;
}
