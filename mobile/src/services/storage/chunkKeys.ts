// A chunk's key is `<table>/<partition>/<number>/<generation>`, and an optional suffix.

const MARKER_PREFIX = "uncommitted/";
const MIRROR_SUFFIX = "+";
const DELETED_SUFFIX = "-";
const CHUNK_KEY = /^([^/]+\/[^/]+)\/(\d+)\/(\d+)[+-]?$/;

export interface PartitionId {
	table: string;
	partition: string;
}

export interface ChunkId extends PartitionId {
	/** Unique within the partition. */
	number: number;
}

export interface ChunkKey {
	key: string;
	partitionPath: string;
	number: number;
	generation: number;
}

/** Undefined if `key` is not a chunk's. */
export function parseChunkKey(key: string): ChunkKey | undefined {
	const match = CHUNK_KEY.exec(key);
	if (!match?.[1]) return undefined;
	return { key, partitionPath: match[1], number: Number(match[2]), generation: Number(match[3]) };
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

export function readMarkerGeneration(markerKey: string): number {
	return Number(markerKey.slice(MARKER_PREFIX.length));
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
