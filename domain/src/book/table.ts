import { sumOf } from "../money/sum";
import { toIdShardKey, type Versioned } from "../records/declaration";
import { compareStrings } from "../text/order";
import { countLeadingItems } from "./binarySearch";

export type Shard<T> = ReadonlyMap<string, T>;
export type KeyedShard<T> = readonly [key: string, shard: Shard<T>];

/** Shard keys from `first` to `last`, inclusive. */
export interface ShardRange {
	first: string;
	last: string;
}

export interface Sharding<T> {
	/** Without it, `getShardKey` must give the `toIdShardKey` of the record's id. */
	dateField?: string;
	getShardKey(record: T): string;
}

export const ALL_SHARDS: ShardRange = { first: "", last: "\uffff" };

/** An immutable set of records. A change shares every shard that it does not touch. */
export class Table<T extends Versioned> {
	private records: readonly T[] | undefined;
	private sortedShards: readonly KeyedShard<T>[] | undefined;
	/** A miss in a dated table scans every shard, and a commit looks up each new id several times. */
	private readonly missingIds = new Set<string>();

	constructor(
		private readonly sharding: Sharding<T>,
		private readonly shardsByKey: ReadonlyMap<string, Shard<T>> = new Map(),
		readonly size: number = 0,
		private readonly onRead?: (range: ShardRange) => void,
	) {}

	get shards(): ReadonlyMap<string, Shard<T>> {
		this.onRead?.(ALL_SHARDS);
		return this.shardsByKey;
	}

	/** The shards that are in memory. It reports no read, so a planner waits for none. */
	get loadedShards(): ReadonlyMap<string, Shard<T>> {
		return this.shardsByKey;
	}

	/** A miss counts as a read of the id's shard. In a dated table that is unknown, so none is reported. */
	get(id: string): T | undefined {
		if (!this.sharding.dateField) {
			const key = toIdShardKey(id);
			const record = this.shardsByKey.get(key)?.get(id);
			if (!record) this.onRead?.({ first: key, last: key });
			return record;
		}
		if (this.missingIds.has(id)) return undefined;
		for (const shard of this.shardsByKey.values()) {
			const record = shard.get(id);
			if (record) return record;
		}
		this.missingIds.add(id);
		return undefined;
	}

	/** Every record, in no particular order. */
	all(): readonly T[] {
		return (this.records ??= [...this.shards.values()].flatMap((shard) => [...shard.values()]));
	}

	/** The shards within `range`, sorted by key. */
	listShards(range: ShardRange = ALL_SHARDS): KeyedShard<T>[] {
		this.onRead?.(range);
		this.sortedShards ??= [...this.shardsByKey].sort(([a], [b]) => compareStrings(a, b));
		return this.sortedShards.slice(
			countLeadingItems(this.sortedShards, ([key]) => key < range.first),
			countLeadingItems(this.sortedShards, ([key]) => key <= range.last),
		);
	}

	/** A table with these records put, by id. Null removes one. */
	with(edits: Iterable<readonly [id: string, record: T | null]>): Table<T> {
		const recordsById = new Map(edits);
		return this.replaceRecords(
			[...recordsById.keys()].flatMap((id) => this.get(id) ?? []),
			[...recordsById.values()].filter((record) => record !== null),
		);
	}

	/** Skips the lookups of `with`, so no id in `records` may be in the table already. */
	addRecords(records: readonly T[]): Table<T> {
		return this.replaceRecords([], records);
	}

	/** A table of the shards that `transform` returns. A record must keep its shard key. */
	mapShards(transform: (shard: Shard<T>) => Shard<T>): Table<T> {
		const shards = Array.from(this.shardsByKey, ([key, shard]) => [key, transform(shard)] as const);
		if (shards.every(([key, shard]) => shard === this.shardsByKey.get(key))) return this;
		const size = sumOf(shards, ([, shard]) => shard.size);
		return new Table(this.sharding, new Map(shards), size, this.onRead);
	}

	clone(): Table<T> {
		return new Table(this.sharding, this.shardsByKey, this.size, this.onRead);
	}

	/** A copy that reports each scan of its shards to `onRead`, as do the tables derived from it. */
	trackReads(onRead: (range: ShardRange) => void): Table<T> {
		return new Table(this.sharding, this.shardsByKey, this.size, onRead);
	}

	private replaceRecords(removed: readonly T[], added: readonly T[]): Table<T> {
		if (removed.length + added.length === 0) return this;
		const copies = new Map<string, Map<string, T>>();
		const getWritableShard = (record: T): Map<string, T> => {
			const key = this.sharding.getShardKey(record);
			let copy = copies.get(key);
			if (!copy) {
				copy = new Map(this.shardsByKey.get(key));
				copies.set(key, copy);
			}
			return copy;
		};
		for (const record of removed) getWritableShard(record).delete(record.id);
		for (const record of added) getWritableShard(record).set(record.id, record);

		const shards = new Map(this.shardsByKey);
		for (const [key, shard] of copies) {
			if (shard.size === 0) shards.delete(key);
			else shards.set(key, shard);
		}
		const size = this.size + added.length - removed.length;
		return new Table(this.sharding, shards, size, this.onRead);
	}
}
