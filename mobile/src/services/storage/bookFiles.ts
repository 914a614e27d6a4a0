import { instant } from "@halfmoon/domain/records/fields";
import * as z from "zod/mini";
import type { LostEdit } from "../sync/lostEdits";
import type { QueueEntry } from "../sync/queueEntry";
import type { Clock } from "../sync/timing";
import type { Version } from "../sync/versions";
import type { BoxLabel } from "./boxFiles";
import type { Folder } from "./folder";
import { lostLayout, queueLayout, recordsLayout } from "./layouts";
import { Shelf } from "./shelf";

const CURSOR = "cursor";

const cursorSchema = z.object({
	/** Null until a pull from the start can be taken up where it stopped. */
	since: z.nullable(instant),
	epoch: z.nullable(z.string()),
	download: z.nullable(z.object({ received: z.number(), total: z.nullable(z.number()) })),
	/** The server's clock less the device's, in milliseconds. */
	clockOffset: z.number(),
	lastSyncAt: z.nullable(instant),
});

export type Cursor = z.output<typeof cursorSchema>;

const FROM_THE_START = { since: null, epoch: null, download: { received: 0, total: null } };

/** What the device stores for one owner. */
export class BookFiles {
	/** The server's copy of each record and tombstone, as last heard. */
	readonly records: Shelf<Version>;
	readonly queue: Shelf<QueueEntry>;
	readonly lost: Shelf<LostEdit>;
	cursor: Cursor = { ...FROM_THE_START, clockOffset: 0, lastSyncAt: null };

	private savedCursor: Cursor | undefined;

	constructor(
		private readonly folder: Folder,
		clock: Clock,
	) {
		this.records = new Shelf(folder, clock, recordsLayout);
		this.queue = new Shelf(folder, clock, queueLayout);
		this.lost = new Shelf(folder, clock, lostLayout);
	}

	/** Reads everything but the records, given the names that the folder holds. */
	async open(names: readonly string[]): Promise<void> {
		for (const shelf of [this.records, this.queue, this.lost]) await shelf.find(names);
		const [cursor] = await Promise.all([
			this.folder.read(CURSOR),
			this.queue.read(),
			this.lost.read(),
		]);
		this.savedCursor = cursorSchema.safeParse(cursor).data;
		this.cursor = this.savedCursor ?? this.cursor;
	}

	async readRecords(boxes: readonly BoxLabel[]): Promise<Version[]> {
		const versions = await this.records.read(boxes);
		if (this.records.damaged.length > 0) this.rewind();
		return versions;
	}

	moveCursor(changed: Partial<Cursor>): void {
		this.cursor = { ...this.cursor, ...changed };
	}

	rewind(): void {
		this.moveCursor(FROM_THE_START);
	}

	/** In an order such that a kill at any point only makes sync repeat some work. */
	async save(): Promise<void> {
		if (this.records.damaged.length > 0) {
			await this.saveCursor({ ...this.cursor, ...FROM_THE_START });
			await this.records.removeDamaged();
		}
		await this.records.save();
		await this.lost.save();
		await this.queue.save();
		await this.saveCursor(this.cursor);
	}

	private async saveCursor(cursor: Cursor): Promise<void> {
		if (cursor !== this.savedCursor) await this.folder.write([[CURSOR, cursor]]);
		this.savedCursor = cursor;
	}
}
