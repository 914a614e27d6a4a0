import { groupBy } from "@halfmoon/domain/book/groupBy";
import {
	isDeletionKey,
	isMarkerKey,
	listCopyKeys,
	parseChunkKey,
	readMarkerGeneration,
	toDeletionKey,
	toMarkerKey,
	toPartitionPath,
	type ChunkId,
	type ChunkKey,
	type PartitionId,
} from "./chunkKeys";
import type { NamespacedStorage } from "./namespacedStorage";
import { ignoreStorageError } from "./storageError";

/** In characters. It bounds the time that one call to the storage blocks the app. */
const WRITE_BATCH_SIZE = 500_000;

export interface ChunkWrite extends ChunkId {
	isMirrored: boolean;
	/** Null deletes the chunk. */
	serialize: (() => string) | null;
}

interface PartitionIndex {
	/** The keys of each chunk's latest generation. */
	keysByNumber: Map<number, string[]>;
	lastNumber: number;
}

function listChunkKeys(write: ChunkWrite, generation: number): string[] {
	return write.serialize
		? listCopyKeys(write, generation, write.isMirrored)
		: [toDeletionKey(write, generation)];
}

/**
 * Writes sets of chunks atomically on a storage whose writes are not. No value is overwritten: a
 * commit writes each chunk under a new generation, which counts only once its marker is removed.
 */
export class ChunkFiles {
	/** By table: the partitions that were on disk when the store was opened. */
	readonly initialPartitions = new Map<string, string[]>();

	private readonly initialKeysByPath: ReadonlyMap<string, ChunkKey[]>;
	/** Filled on first use, so that opening a long book does not index its history. */
	private readonly indexesByPath = new Map<string, PartitionIndex>();
	private readonly obsoleteKeys: Set<string>;
	private lastGeneration: number;

	/** `keys` lists the contents of `storage`. */
	constructor(
		private readonly storage: NamespacedStorage,
		keys: readonly string[],
	) {
		const markers = keys.filter(isMarkerKey);
		const uncommitted = markers.map(readMarkerGeneration);
		this.lastGeneration = Math.max(0, ...uncommitted);
		this.obsoleteKeys = new Set(markers);

		const committedKeys: ChunkKey[] = [];
		for (const key of keys) {
			const chunkKey = parseChunkKey(key);
			if (!chunkKey) continue;
			this.lastGeneration = Math.max(this.lastGeneration, chunkKey.generation);
			if (uncommitted.includes(chunkKey.generation)) this.obsoleteKeys.add(key);
			else committedKeys.push(chunkKey);
		}
		this.initialKeysByPath = groupBy(committedKeys, ({ partitionPath }) => partitionPath);
		for (const path of this.initialKeysByPath.keys()) {
			const table = path.slice(0, path.indexOf("/"));
			const partitions = this.initialPartitions.get(table) ?? [];
			partitions.push(path.slice(table.length + 1));
			this.initialPartitions.set(table, partitions);
		}
	}

	/** In the order in which they were created. */
	listChunks({ table, partition }: PartitionId): ChunkId[] {
		return [...this.getIndex({ table, partition }).keysByNumber.keys()]
			.sort((a, b) => a - b)
			.map((number) => ({ table, partition, number }));
	}

	allocateNumber(partition: PartitionId): number {
		return ++this.getIndex(partition).lastNumber;
	}

	/** The text of each stored copy of each chunk. */
	async readChunks(chunks: readonly ChunkId[]): Promise<(string | null)[][]> {
		const keyLists = chunks.map(
			(chunk) => this.getIndex(chunk).keysByNumber.get(chunk.number) ?? [],
		);
		const texts = await this.storage.readTexts(keyLists.flat());
		return keyLists.map(({ length }) => texts.splice(0, length));
	}

	/** Stores all of `chunkWrites`, or rejects with `StorageError` and stores none. */
	async commitChunks(
		chunkWrites: readonly ChunkWrite[],
		onProgress?: (fraction: number) => void,
	): Promise<void> {
		const writes = chunkWrites.filter(
			(write) => write.serialize || this.getIndex(write).keysByNumber.has(write.number),
		);
		if (writes.length === 0) return;
		const generation = ++this.lastGeneration;
		// A single value is written atomically, and either copy of a mirrored chunk is enough.
		const markers = writes.length > 1 ? [toMarkerKey(generation)] : [];
		try {
			await this.storage.writeTexts(markers.map((key) => [key, "true"]));
			await this.writeGeneration(writes, generation, onProgress);
			await this.storage.removeKeys(markers);
			for (const write of writes) this.replaceKeys(write, listChunkKeys(write, generation));
		} catch (error) {
			const keys = writes.flatMap((write) => listChunkKeys(write, generation));
			this.markObsolete([...keys, ...markers]);
			throw error;
		} finally {
			await this.removeObsoleteKeys();
		}
	}

	/** Markers and deletion keys go last, since they hide the other keys until those are gone. */
	async removeObsoleteKeys(): Promise<void> {
		if (this.obsoleteKeys.size === 0) return;
		const keys = [...this.obsoleteKeys];
		try {
			await this.storage.removeKeys(keys.filter((key) => !isMarkerKey(key) && !isDeletionKey(key)));
			await this.storage.removeKeys(keys.filter(isDeletionKey));
			await this.storage.removeKeys(keys.filter(isMarkerKey));
			for (const key of keys) this.obsoleteKeys.delete(key);
		} catch (error) {
			ignoreStorageError(error);
		}
	}

	/** Picks the latest generation of each chunk, and marks the others as obsolete. */
	private getIndex(partition: PartitionId): PartitionIndex {
		const path = toPartitionPath(partition);
		const existing = this.indexesByPath.get(path);
		if (existing) return existing;

		const index: PartitionIndex = { keysByNumber: new Map(), lastNumber: 0 };
		const partitionKeys = this.initialKeysByPath.get(path) ?? [];
		for (const [number, chunkKeys] of groupBy(partitionKeys, (chunkKey) => chunkKey.number)) {
			const latest = Math.max(...chunkKeys.map(({ generation }) => generation));
			const liveKeys: string[] = [];
			for (const { key, generation } of chunkKeys) {
				if (generation === latest && !isDeletionKey(key)) liveKeys.push(key);
				else this.obsoleteKeys.add(key);
			}
			if (liveKeys.length > 0) index.keysByNumber.set(number, liveKeys);
			index.lastNumber = Math.max(index.lastNumber, number);
		}
		this.indexesByPath.set(path, index);
		return index;
	}

	private async writeGeneration(
		writes: readonly ChunkWrite[],
		generation: number,
		onProgress?: (fraction: number) => void,
	): Promise<void> {
		let entries: [key: string, text: string][] = [];
		let size = 0;
		for (const [index, write] of writes.entries()) {
			const text = write.serialize?.() ?? "null";
			for (const key of listChunkKeys(write, generation)) {
				entries.push([key, text]);
				size += text.length;
			}
			if (size < WRITE_BATCH_SIZE && index < writes.length - 1) continue;
			await this.storage.writeTexts(entries);
			onProgress?.((index + 1) / writes.length);
			entries = [];
			size = 0;
		}
	}

	private replaceKeys(write: ChunkWrite, keys: string[]): void {
		const { keysByNumber } = this.getIndex(write);
		this.markObsolete(keysByNumber.get(write.number) ?? []);
		if (write.serialize) {
			keysByNumber.set(write.number, keys);
		} else {
			keysByNumber.delete(write.number);
			this.markObsolete(keys);
		}
	}

	private markObsolete(keys: readonly string[]): void {
		for (const key of keys) this.obsoleteKeys.add(key);
	}
}
