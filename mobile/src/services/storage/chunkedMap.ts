import type { ChunkFiles, ChunkId, ChunkWrite } from "./chunkFiles";
import { parseStoredJson } from "./namespacedStorage";
import type { StoreTable, TableDefinition } from "./storeTable";

/** In characters of JSON. Only a row that is longer by itself makes a larger chunk. */
const CHUNK_SIZE = 32_000;
const MIRRORED_CHUNK_SIZE = 8_000;
const CHUNKS_PER_READ = 32;

interface Chunk<Row> extends ChunkId {
	rows: Map<string, Row>;
	/** Approximate, in characters of JSON. */
	size: number;
}

/** A map whose rows are stored in small chunks, so that a change costs the same at any size. */
export class ChunkedMap<Row extends { id: string }> implements StoreTable<Row> {
	revision = 0;

	private unloadedChunks: ChunkId[];
	private damagedChunks: ChunkId[] = [];
	private readonly chunkByKey = new Map<string, Chunk<Row>>();
	private readonly lastChunkByPartition = new Map<string, Chunk<Row>>();
	private readonly dirtyChunks = new Set<Chunk<Row>>();

	constructor(
		private readonly definition: TableDefinition<Row>,
		private readonly files: ChunkFiles,
		/** Called before each change, with the function that reverts it. */
		private readonly onChange: (revert: () => void) => void,
	) {
		this.unloadedChunks = files.initialChunks
			.filter(({ table }) => table === definition.name)
			.sort((a, b) => a.number - b.number);
	}

	get(id: string): Row | undefined {
		return this.chunkByKey.get(id)?.rows.get(id);
	}

	listRows(): Row[] {
		return Array.from(this.chunkByKey, ([id, chunk]) => chunk.rows.get(id) as Row);
	}

	set(row: Row): void {
		this.recordChange(row.id);
		this.insertRow(row);
	}

	delete(id: string): void {
		this.recordChange(id);
		this.removeRow(id);
	}

	listUnloadedPartitions(): string[] {
		return [...new Set(this.unloadedChunks.map(({ partition }) => partition))];
	}

	async loadPartitions(
		partitions: readonly string[] = this.listUnloadedPartitions(),
	): Promise<Row[]> {
		const chunks = this.unloadedChunks.filter(({ partition }) => partitions.includes(partition));
		const rowLists: Row[][] = [];
		for (let start = 0; start < chunks.length; start += CHUNKS_PER_READ) {
			const batch = chunks.slice(start, start + CHUNKS_PER_READ);
			const copies = await this.files.readChunks(batch);
			rowLists.push(...batch.map((id, index) => this.loadChunk(id, copies[index] ?? [])));
		}
		this.unloadedChunks = this.unloadedChunks.filter(
			({ partition }) => !partitions.includes(partition),
		);
		this.revision++;
		return rowLists.flat();
	}

	listDamagedPartitions(): string[] {
		return [...new Set(this.damagedChunks.map(({ partition }) => partition))];
	}

	deleteDamagedRows(): void {
		const { damagedChunks } = this;
		const emptyChunks = damagedChunks.map((id): Chunk<Row> => ({
			...id,
			rows: new Map(),
			size: 0,
		}));
		this.onChange(() => {
			this.damagedChunks = damagedChunks;
			for (const chunk of emptyChunks) this.dirtyChunks.delete(chunk);
		});
		this.damagedChunks = [];
		for (const chunk of emptyChunks) this.dirtyChunks.add(chunk);
	}

	listChunkWrites(): ChunkWrite[] {
		const { isMirrored, encodeRow } = this.definition;
		return Array.from(this.dirtyChunks, ({ table, partition, number, rows }) => {
			const serialize = (): string => JSON.stringify(Array.from(rows.values(), encodeRow));
			return { table, partition, number, isMirrored, serialize: rows.size > 0 ? serialize : null };
		});
	}

	markClean(): void {
		this.dirtyChunks.clear();
	}

	private recordChange(id: string): void {
		const previous = this.get(id);
		this.onChange(() => (previous ? this.insertRow(previous) : this.removeRow(id)));
	}

	private insertRow(row: Row): void {
		const { isMirrored, getPartition } = this.definition;
		const previousChunk = this.removeRow(row.id);
		const partition = getPartition(row);
		const size = this.measureRow(row);
		const maxSize = isMirrored ? MIRRORED_CHUNK_SIZE : CHUNK_SIZE;
		const hasRoom = (chunk: Chunk<Row> | undefined): boolean =>
			chunk?.partition === partition && (chunk.rows.size === 0 || chunk.size + size <= maxSize);
		const chunk =
			[previousChunk, this.lastChunkByPartition.get(partition)].find(hasRoom) ??
			this.createChunk(partition);

		chunk.rows.set(row.id, row);
		chunk.size += size;
		this.chunkByKey.set(row.id, chunk);
		this.dirtyChunks.add(chunk);
		this.revision++;
	}

	private removeRow(id: string): Chunk<Row> | undefined {
		const chunk = this.chunkByKey.get(id);
		const row = chunk?.rows.get(id);
		if (!chunk || !row) return undefined;
		chunk.rows.delete(id);
		chunk.size -= this.measureRow(row);
		this.chunkByKey.delete(id);
		this.dirtyChunks.add(chunk);
		this.revision++;
		return chunk;
	}

	private createChunk(partition: string): Chunk<Row> {
		const id = { table: this.definition.name, partition, number: this.files.allocateNumber() };
		const chunk: Chunk<Row> = { ...id, rows: new Map(), size: 0 };
		this.lastChunkByPartition.set(partition, chunk);
		return chunk;
	}

	private loadChunk(id: ChunkId, [text, mirrorText]: readonly (string | null)[]): Row[] {
		const rows = this.decodeRows(text) ?? this.decodeRows(mirrorText);
		if (!rows) {
			this.damagedChunks.push(id);
			return [];
		}
		const size = Math.max(text?.length ?? 0, mirrorText?.length ?? 0);
		const chunk: Chunk<Row> = { ...id, rows: new Map(), size };
		for (const row of rows) {
			chunk.rows.set(row.id, row);
			this.chunkByKey.set(row.id, chunk);
		}
		this.lastChunkByPartition.set(id.partition, chunk);
		// One copy is damaged or was never written, so the next commit writes both again.
		if (this.definition.isMirrored && text !== mirrorText) this.dirtyChunks.add(chunk);
		return rows;
	}

	private decodeRows(text: string | null | undefined): Row[] | undefined {
		const items = parseStoredJson(text);
		if (!Array.isArray(items) || items.length === 0) return undefined;
		const rows = items.map((item) => this.definition.decodeRow(Object(item)));
		return rows.every((row) => row !== undefined) ? rows : undefined;
	}

	private measureRow(row: Row): number {
		return JSON.stringify(this.definition.encodeRow(row)).length + 1;
	}
}
