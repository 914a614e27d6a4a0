import type { Versioned } from "../records/collections";

export type Shard<T> = ReadonlyMap<string, T>;

/** An immutable set of records. A change shares every shard that it does not touch. */
export class Table<T extends Versioned> {
	private listed: readonly T[] | undefined;

	constructor(
		private readonly sharding: { shardOf(record: T): string },
		readonly shards: ReadonlyMap<string, Shard<T>> = new Map(),
		readonly size: number = 0,
	) {}

	get(id: string): T | undefined {
		for (const shard of this.shards.values()) {
			const record = shard.get(id);
			if (record) return record;
		}
		return undefined;
	}

	/** Every record, in no particular order. */
	all(): readonly T[] {
		return (this.listed ??= [...this.shards.values()].flatMap((shard) => [...shard.values()]));
	}

	/** A table with these records put, by id. Null removes one. */
	with(edits: Iterable<readonly [id: string, record: T | null]>): Table<T> {
		const shards = new Map(this.shards);
		const copies = new Map<string, Map<string, T>>();
		let size = this.size;

		const writable = (key: string): Map<string, T> => {
			const copy = copies.get(key) ?? new Map(shards.get(key));
			copies.set(key, copy);
			shards.set(key, copy);
			return copy;
		};

		for (const [id, record] of new Map(edits)) {
			const old = this.get(id);
			if (old) writable(this.sharding.shardOf(old)).delete(id);
			if (record) writable(this.sharding.shardOf(record)).set(id, record);
			size += (record ? 1 : 0) - (old ? 1 : 0);
		}
		for (const [key, shard] of copies) if (shard.size === 0) shards.delete(key);
		return copies.size === 0 ? this : new Table(this.sharding, shards, size);
	}
}
