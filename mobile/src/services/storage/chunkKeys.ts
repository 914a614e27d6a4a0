// A chunk's key is `<table>/<partition>/<number>/<generation>`, and an optional suffix.

const MARKER_PREFIX = "uncommitted/";
const MIRROR_SUFFIX = "+";
const DELETED_SUFFIX = "-";
const CHUNK_KEY = /^[^/]+\/[^/]+\/\d+\/\d+[+-]?$/;

export interface PartitionId {
	table: string;
	partition: string;
}

export interface ChunkId extends PartitionId {
	/** Unique within the partition. */
	number: number;
}

export function isChunkKey(key: string): boolean {
	return CHUNK_KEY.test(key);
}

export function isMarkerKey(key: string): boolean {
	return key.startsWith(MARKER_PREFIX);
}

export function isDeletionKey(key: string): boolean {
	return key.endsWith(DELETED_SUFFIX);
}

export function toMarkerKey(generation: number): string {
	return MARKER_PREFIX + generation;
}

export function toPartitionPath({ table, partition }: PartitionId): string {
	return `${table}/${partition}`;
}

export function toDeletionKey(chunk: ChunkId, generation: number): string {
	return `${toPartitionPath(chunk)}/${chunk.number}/${generation}${DELETED_SUFFIX}`;
}

/** The key of each copy of `chunk`. */
export function listCopyKeys(chunk: ChunkId, generation: number, isMirrored: boolean): string[] {
	const key = `${toPartitionPath(chunk)}/${chunk.number}/${generation}`;
	return isMirrored ? [key, key + MIRROR_SUFFIX] : [key];
}

export function readPartitionPath(chunkKey: string): string {
	return chunkKey.slice(0, chunkKey.indexOf("/", chunkKey.indexOf("/") + 1));
}

export function readChunkNumber(chunkKey: string): number {
	return Number(chunkKey.split("/")[2]);
}

/** `key` is a chunk's or a marker's. */
export function readGeneration(key: string): number {
	return parseInt(key.slice(key.lastIndexOf("/") + 1), 10);
}
