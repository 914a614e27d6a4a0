import { inSlices, type Clock } from "../sync/timing";
import { BoxFiles, type BoxLabel } from "./boxFiles";
import type { Folder } from "./folder";

/** In characters of JSON. Only a row that is longer by itself makes a larger box. */
const BOX_SIZE = 32_000;
const ROWS_PER_SLICE = 500;

export interface ShelfLayout<Row> {
	area: string;
	/** Stores each box twice, for rows that the server could not give back. */
	withSpare: boolean;
	keyOf(row: Row): string;
	/** A box holds rows of one group, so that a group can be read without the others. */
	groupOf(row: Row): string;
	/** Decides between two rows of one key, which a kill between two writes leaves behind. */
	isNewer(row: Row, other: Row): boolean;
	pack(row: Row): unknown;
	/** Undefined if the stored item is not such a row. */
	unpack(item: Record<string, unknown>, group: string): Row | undefined;
}

interface Box<Row> extends BoxLabel {
	rows: Map<string, Row>;
	/** Measured when first needed, which keeps it out of a cold start. */
	size?: number;
}

/**
 * A map whose rows are stored in small boxes, so that a change costs the same however many rows
 * there are. `put` and `remove` change memory, and `save` brings the disk up to date.
 */
export class Shelf<Row> {
	/** Boxes on disk that have not been read yet. */
	unread: readonly BoxLabel[] = [];
	/** Boxes of which no copy could be read. */
	damaged: BoxLabel[] = [];
	/** Grows with each new box. A row only ever moves to its group's newest box. */
	lastNumber = 0;

	private readonly files: BoxFiles<Box<Row>>;
	private readonly homes = new Map<string, Box<Row>>();
	private readonly newest = new Map<string, Box<Row>>();
	private readonly changed = new Set<Box<Row>>();
	private readonly removed = new Map<string, Box<Row>>();
	private leftBehind: [key: string, box: Box<Row>][] = [];

	constructor(
		folder: Folder,
		private readonly clock: Clock,
		private readonly layout: ShelfLayout<Row>,
	) {
		this.files = new BoxFiles(folder, clock, layout, (box) => this.contentsOf(box));
	}

	async find(names: readonly string[]): Promise<void> {
		const { boxes, lastNumber } = await this.files.find(names);
		this.unread = boxes.sort((a, b) => a.number - b.number);
		this.lastNumber = lastNumber;
	}

	/** Reads some of the unread boxes, and returns their rows. */
	async read(labels: readonly BoxLabel[] = this.unread): Promise<Row[]> {
		const stored = await this.files.read(labels);
		const done = new Set(labels);
		this.unread = this.unread.filter((label) => !done.has(label));

		return labels.flatMap((label, index) => {
			const copies = (stored[index] ?? []).map((value) => this.unpack(value, label.group));
			const rows = copies.find(Boolean);
			if (!rows) {
				this.damaged.push(label);
				return [];
			}
			const box: Box<Row> = { ...label, rows: new Map() };
			this.shelve(box, rows);
			// One copy is damaged, or a write behind: the next save makes the two alike.
			if (copies.length > 1) this.changed.add(box);
			return rows;
		});
	}

	get(key: string): Row | undefined {
		return this.homes.get(key)?.rows.get(key);
	}

	all(): Row[] {
		return Array.from(this.homes, ([key, box]) => box.rows.get(key) as Row);
	}

	keys(): Iterable<string> {
		return this.homes.keys();
	}

	put(row: Row): void {
		const [key, group, size] = [this.layout.keyOf(row), this.layout.groupOf(row), this.sizeOf(row)];
		const sizeWithRow = (box: Box<Row>): number => {
			box.size ??= JSON.stringify(this.contentsOf(box)).length;
			return box.size - this.sizeOf(box.rows.get(key)) + size;
		};
		const box =
			[this.homes.get(key), this.newest.get(group)].find(
				(each) => each?.group === group && sizeWithRow(each) <= BOX_SIZE,
			) ?? this.newBox(group);

		box.size = sizeWithRow(box);
		box.rows.set(key, row);
		this.moveHome(key, box);
		this.changed.add(box);
	}

	/** Writes the rows first, all or none, and changes memory only once they are on disk. */
	async putNow(rows: readonly Row[], onProgress?: (fraction: number) => void): Promise<void> {
		const boxes: Box<Row>[] = [];
		await inSlices(this.clock, rows, ROWS_PER_SLICE, (slice) => {
			for (const row of slice) {
				const [group, size] = [this.layout.groupOf(row), this.sizeOf(row)];
				let box = boxes.at(-1);
				if (box?.group !== group || (box.size ?? 0) + size > BOX_SIZE) {
					box = this.newBox(group);
					boxes.push(box);
				}
				box.size = (box.size ?? 0) + size;
				box.rows.set(this.layout.keyOf(row), row);
			}
		});
		await this.files.writeTogether(boxes, onProgress);
		for (const box of boxes) for (const key of box.rows.keys()) this.moveHome(key, box);
	}

	remove(key: string): void {
		const home = this.homes.get(key);
		if (home) this.removed.set(key, home);
		this.homes.delete(key);
	}

	/**
	 * In three steps, so that a kill at any point neither loses a row nor uncovers an older one: rows
	 * reach their new boxes, then leave their old ones, and only then are removed rows dropped.
	 */
	async save(): Promise<void> {
		await this.writeWithout([]);
		await this.writeWithout(this.leftBehind);
		this.leftBehind = [];
		await this.writeWithout(this.removed);
		this.removed.clear();
	}

	async removeDamaged(): Promise<void> {
		await this.files.remove(this.damaged);
		this.damaged = [];
	}

	private async writeWithout(dropped: Iterable<[string, Box<Row>]>): Promise<void> {
		for (const [key, box] of dropped) {
			if (this.homes.get(key) === box || !box.rows.delete(key)) continue;
			box.size = undefined;
			this.changed.add(box);
		}
		await this.files.write([...this.changed]);
		this.changed.clear();
	}

	private shelve(box: Box<Row>, rows: readonly Row[]): void {
		for (const row of rows) {
			const key = this.layout.keyOf(row);
			const other = this.get(key);
			box.rows.set(key, row);
			if (!other || this.layout.isNewer(row, other)) this.moveHome(key, box);
			else this.leftBehind.push([key, box]);
		}
	}

	private moveHome(key: string, box: Box<Row>): void {
		const old = this.homes.get(key) ?? this.removed.get(key);
		if (old && old !== box) this.leftBehind.push([key, old]);
		this.removed.delete(key);
		this.homes.set(key, box);
		if (box.number > (this.newest.get(box.group)?.number ?? 0)) this.newest.set(box.group, box);
	}

	private newBox(group: string): Box<Row> {
		return { group, number: ++this.lastNumber, rows: new Map() };
	}

	private unpack(value: unknown, group: string): Row[] | undefined {
		if (!Array.isArray(value) || value.length === 0) return undefined;
		const rows = value.map((item) => item && this.layout.unpack(item, group));
		return rows.every(Boolean) ? rows : undefined;
	}

	private contentsOf(box: Box<Row>): unknown[] {
		return Array.from(box.rows.values(), (row) => this.layout.pack(row));
	}

	private sizeOf(row: Row | undefined): number {
		return row ? JSON.stringify(this.layout.pack(row)).length + 1 : 0;
	}
}
