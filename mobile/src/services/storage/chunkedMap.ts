import { sumOf } from "@halfmoon/domain/money/sum";
import type { ChunkFiles, ChunkWrite } from "./chunkFiles";
import type { ChunkId } from "./chunkKeys";
import { parseStoredJson } from "./namespacedStorage";
import type { StoreTable, TableDefinition } from "./storeTable";

const CHUNKS_PER_READ = 64;

interface Chunk<Row> extends ChunkId {
	rows: Map<string, Row>;
	/** Approximate, in characters of JSON. */
	size: number;
}

/** A map whose rows are stored in small chunks, so that a change costs the same at any size. */
export class ChunkedMap<Row extends { id: string }> implements StoreTable<Row> {
	revision = 0;

	private readonly unloadedPartitions: Set<string>;
	private damagedChunks: ChunkId[] = [];
	private readonly chunkByKey = new Map<string, Chunk<Row>>();
	private readonly chunksByPartition = new Map<string, Chunk<Row>[]>();
	private readonly dirtyChunks = new Set<Chunk<Row>>();
	/** The JSON of the rows that were measured since the last commit, which then writes it. */
	private readonly textsByRow = new Map<Row, string>();

	constructor(
		private readonly definition: TableDefinition<Row>,
		private readonly files: ChunkFiles,
		/** Called before each change, with the function that reverts it. */
		private readonly onChange: (revert: () => void) => void,
	) {
		this.unloadedPartitions = new Set(files.initialPartitions.get(definition.name));
	}

	get(id: string): Row | undefined {
		return this.chunkByKey.get(id)?.rows.get(id);
	}

	listRows(includesPartition: (partition: string) => boolean = () => true): Row[] {
		const rows: Row[] = [];
		for (const [partition, chunks] of this.chunksByPartition) {
			if (!includesPartition(partition)) continue;
			for (const chunk of chunks) rows.push(...chunk.rows.values());
		}
		return rows;
	}

	set(row: Row): void {
		const previousChunk = this.chunkByKey.get(row.id);
		this.delete(row.id);
		const size = this.measureRow(row);
		const chunk = this.selectChunk(this.definition.getPartition(row), size, previousChunk);
		this.onChange(() => this.removeRow(chunk, row, size));
		this.markDirty(chunk);
		this.insertRow(chunk, row, size);
	}

	delete(id: string): void {
		const chunk = this.chunkByKey.get(id);
		const row = chunk?.rows.get(id);
		if (!chunk || !row) return;
		const size = this.measureRow(row);
		this.onChange(() => this.insertRow(chunk, row, size));
		this.markDirty(chunk);
		this.removeRow(chunk, row, size);
	}

	compactPartition(partition: string): boolean {
		const chunks = this.chunksByPartition.get(partition)?.filter(({ rows }) => rows.size > 0) ?? [];
		const totalSize = sumOf(chunks, ({ size }) => size);
		const neededCount = Math.ceil(totalSize / this.definition.getMaxChunkSize(partition));
		if (chunks.length === 0 || chunks.length < 2 * neededCount) return false;

		const rows = this.listRows((name) => name === partition);
		for (const { id } of rows) this.delete(id);
		for (const row of rows) this.set(row);
		return true;
	}

	listLoadedPartitions(): string[] {
		return [...this.chunksByPartition.keys()];
	}

	listUnloadedPartitions(): string[] {
		return [...this.unloadedPartitions];
	}

	isPartitionLoaded(partition: string): boolean {
		return !this.unloadedPartitions.has(partition);
	}

	async loadPartitions(
		partitions: readonly string[] = this.listUnloadedPartitions(),
	): Promise<Row[]> {
		const unloaded = partitions.filter((partition) => this.unloadedPartitions.has(partition));
		if (unloaded.length === 0) return [];
		const table = this.definition.name;
		const chunks = unloaded.flatMap((partition) => this.files.listChunks({ table, partition }));
		const rows: Row[] = [];
		for (let start = 0; start < chunks.length; start += CHUNKS_PER_READ) {
			const batch = chunks.slice(start, start + CHUNKS_PER_READ);
			const copies = await this.files.readChunks(batch);
			for (const [index, id] of batch.entries())
				rows.push(...this.loadChunk(id, copies[index] ?? []));
		}
		for (const partition of unloaded) this.unloadedPartitions.delete(partition);
		this.revision++;
		await this.files.removeObsoleteKeys();
		return rows;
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
		const { isMirrored } = this.definition;
		return Array.from(this.dirtyChunks, ({ table, partition, number, rows }) => {
			const serialize = (): string =>
				`[${Array.from(rows.values(), (row) => this.serializeRow(row)).join()}]`;
			return { table, partition, number, isMirrored, serialize: rows.size > 0 ? serialize : null };
		});
	}

	markClean(): void {
		this.dirtyChunks.clear();
		this.textsByRow.clear();
	}

	private markDirty(chunk: Chunk<Row>): void {
		if (this.dirtyChunks.has(chunk)) return;
		// A rollback must not add to the next commit, except where one of two copies may have been written.
		if (!this.definition.isMirrored) this.onChange(() => this.dirtyChunks.delete(chunk));
		this.dirtyChunks.add(chunk);
	}

	private selectChunk(partition: string, rowSize: number, preferred?: Chunk<Row>): Chunk<Row> {
		if (preferred?.partition === partition && this.hasRoom(preferred, rowSize)) return preferred;
		const last = this.chunksByPartition.get(partition)?.at(-1);
		return last && this.hasRoom(last, rowSize) ? last : this.createChunk(partition);
	}

	private hasRoom({ partition, rows, size }: Chunk<Row>, rowSize: number): boolean {
		return rows.size === 0 || size + rowSize <= this.definition.getMaxChunkSize(partition);
	}

	private insertRow(chunk: Chunk<Row>, row: Row, size: number): void {
		chunk.rows.set(row.id, row);
		chunk.size += size;
		this.chunkByKey.set(row.id, chunk);
		this.revision++;
	}

	private removeRow(chunk: Chunk<Row>, { id }: Row, size: number): void {
		chunk.rows.delete(id);
		chunk.size -= size;
		this.chunkByKey.delete(id);
		this.revision++;
	}

	private createChunk(partition: string): Chunk<Row> {
		const table = this.definition.name;
		const number = this.files.allocateNumber({ table, partition });
		return this.addChunk({ table, partition, number }, 0);
	}

	private addChunk({ table, partition, number }: ChunkId, size: number): Chunk<Row> {
		const chunk: Chunk<Row> = { table, partition, number, rows: new Map(), size };
		const chunks = this.chunksByPartition.get(partition) ?? [];
		chunks.push(chunk);
		this.chunksByPartition.set(partition, chunks);
		return chunk;
	}

	private loadChunk(id: ChunkId, [text, mirrorText]: readonly (string | null)[]): Row[] {
		const rows = this.decodeRows(text) ?? this.decodeRows(mirrorText);
		if (!rows) {
			this.damagedChunks.push(id);
			return [];
		}
		const size = Math.max(text?.length ?? 0, mirrorText?.length ?? 0);
		const chunk = this.addChunk(id, size);
		for (const row of rows) {
			chunk.rows.set(row.id, row);
			this.chunkByKey.set(row.id, chunk);
		}
		// One copy is damaged or was never written, so the next commit writes both again.
		if (this.definition.isMirrored && text !== mirrorText) this.dirtyChunks.add(chunk);
		return rows;
	}

	private decodeRows(text: string | null | undefined): Row[] | undefined {
		const items = parseStoredJson(text);
		if (!Array.isArray(items) || items.length === 0) return undefined;
		const rows = items.map((item) => this.definition.decodeRow(Object(item)));
		return rows.includes(undefined) ? undefined : (rows as Row[]);
	}

	private measureRow(row: Row): number {
		return this.serializeRow(row).length + 1;
	}

	private serializeRow(row: Row): string {
		let text = this.textsByRow.get(row);
		if (text === undefined) {
			text = JSON.stringify(this.definition.encodeRow(row));
			this.textsByRow.set(row, text);
		}
		return text;
	}
}
