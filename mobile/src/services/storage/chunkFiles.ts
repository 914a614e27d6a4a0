import { groupBy } from "@halfmoon/domain/book/groupBy";
import type { NamespacedStorage } from "./namespacedStorage";
import { ignoreStorageError } from "./storageError";

const CHUNKS_PER_WRITE = 12;
const MARKER_PREFIX = "uncommitted/";
const MIRROR_SUFFIX = "+";
const DELETED_SUFFIX = "-";
/** `<table>/<partition>/<number>/<generation>`, and an optional suffix. */
const CHUNK_KEY = /^([^/]+)\/([^/]+)\/(\d+)\/(\d+)[+-]?$/;

export interface ChunkId {
	table: string;
	partition: string;
	/** Unique within the store. */
	number: number;
}

export interface ChunkWrite extends ChunkId {
	isMirrored: boolean;
	/** Null deletes the chunk. */
	serialize: (() => string) | null;
}

function parseChunkKey(key: string): (ChunkId & { key: string; generation: number })[] {
	const [, table, partition, number, generation] = CHUNK_KEY.exec(key) ?? [];
	if (!table || !partition) return [];
	return [{ key, table, partition, number: Number(number), generation: Number(generation) }];
}

function listChunkKeys(write: ChunkWrite, generation: number): string[] {
	const key = `${write.table}/${write.partition}/${write.number}/${generation}`;
	if (!write.serialize) return [key + DELETED_SUFFIX];
	return write.isMirrored ? [key, key + MIRROR_SUFFIX] : [key];
}

function isDeletionKey(key: string): boolean {
	return key.endsWith(DELETED_SUFFIX);
}

/**
 * Writes sets of chunks atomically on a storage whose writes are not. No value is overwritten: a
 * commit writes each chunk under a new generation, which counts only once its marker is removed.
 */
export class ChunkFiles {
	/** The chunks that were on disk when the store was opened. */
	readonly initialChunks: ChunkId[] = [];

	private readonly keysByNumber = new Map<number, string[]>();
	private obsoleteKeys: string[] = [];
	private lastGeneration = 0;
	private lastNumber = 0;

	/** Picks the latest committed generation of each chunk from `keys`, the contents of `storage`. */
	constructor(
		private readonly storage: NamespacedStorage,
		keys: readonly string[],
	) {
		const markers = keys.filter((key) => key.startsWith(MARKER_PREFIX));
		const uncommitted = markers.map((key) => Number(key.slice(MARKER_PREFIX.length)));
		const files = keys.flatMap(parseChunkKey).sort((a, b) => b.generation - a.generation);
		this.lastGeneration = Math.max(files[0]?.generation ?? 0, ...uncommitted);
		this.obsoleteKeys = markers;

		for (const [number, chunkFiles] of groupBy(files, (file) => file.number)) {
			this.lastNumber = Math.max(this.lastNumber, number);
			const latest = chunkFiles.find(({ generation }) => !uncommitted.includes(generation));
			const liveKeys: string[] = [];
			for (const { key, generation } of chunkFiles) {
				if (generation === latest?.generation && !isDeletionKey(key)) liveKeys.push(key);
				else this.obsoleteKeys.push(key);
			}
			if (!latest || liveKeys.length === 0) continue;
			this.keysByNumber.set(number, liveKeys);
			this.initialChunks.push({ table: latest.table, partition: latest.partition, number });
		}
	}

	allocateNumber(): number {
		return ++this.lastNumber;
	}

	/** The text of each stored copy of each chunk. */
	async readChunks(chunks: readonly ChunkId[]): Promise<(string | null)[][]> {
		const keyLists = chunks.map(({ number }) => this.keysByNumber.get(number) ?? []);
		const texts = await this.storage.readTexts(keyLists.flat());
		return keyLists.map(({ length }) => texts.splice(0, length));
	}

	/** Stores all of `chunkWrites`, or rejects with `StorageError` and stores none. */
	async commitChunks(
		chunkWrites: readonly ChunkWrite[],
		onProgress?: (fraction: number) => void,
	): Promise<void> {
		const writes = chunkWrites.filter(
			(write) => write.serialize || this.keysByNumber.has(write.number),
		);
		if (writes.length === 0) return;
		const generation = ++this.lastGeneration;
		// A single value is written atomically, and either copy of a mirrored chunk is enough.
		const markers = writes.length > 1 ? [MARKER_PREFIX + generation] : [];
		try {
			await this.storage.writeTexts(markers.map((key) => [key, "true"]));
			await this.writeGeneration(writes, generation, onProgress);
			await this.storage.removeKeys(markers);
			for (const write of writes) this.replaceKeys(write, listChunkKeys(write, generation));
		} catch (error) {
			const keys = writes.flatMap((write) => listChunkKeys(write, generation));
			this.obsoleteKeys = [...this.obsoleteKeys, ...keys, ...markers];
			throw error;
		} finally {
			await this.removeObsoleteKeys();
		}
	}

	/** Markers and deletion keys go last, since they hide the other keys until those are gone. */
	async removeObsoleteKeys(): Promise<void> {
		const markers = this.obsoleteKeys.filter((key) => key.startsWith(MARKER_PREFIX));
		const chunkKeys = this.obsoleteKeys.filter((key) => !markers.includes(key));
		try {
			await this.storage.removeKeys(chunkKeys.filter((key) => !isDeletionKey(key)));
			await this.storage.removeKeys(chunkKeys.filter(isDeletionKey));
			await this.storage.removeKeys(markers);
			this.obsoleteKeys = [];
		} catch (error) {
			ignoreStorageError(error);
		}
	}

	private async writeGeneration(
		writes: readonly ChunkWrite[],
		generation: number,
		onProgress?: (fraction: number) => void,
	): Promise<void> {
		for (let start = 0; start < writes.length; start += CHUNKS_PER_WRITE) {
			const batch = writes.slice(start, start + CHUNKS_PER_WRITE);
			const entries = batch.flatMap((write) => {
				const text = write.serialize?.() ?? "null";
				return listChunkKeys(write, generation).map((key) => [key, text] as const);
			});
			await this.storage.writeTexts(entries);
			onProgress?.((start + batch.length) / writes.length);
		}
	}

	private replaceKeys({ number, serialize }: ChunkWrite, keys: string[]): void {
		this.obsoleteKeys.push(...(this.keysByNumber.get(number) ?? []));
		if (serialize) {
			this.keysByNumber.set(number, keys);
		} else {
			this.keysByNumber.delete(number);
			this.obsoleteKeys.push(...keys);
		}
	}
}
