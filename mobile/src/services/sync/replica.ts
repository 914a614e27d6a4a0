import { emptyBook, findRecord, type Book } from "@halfmoon/domain/book/book";
import { applyChanges, type Change } from "@halfmoon/domain/book/changes";
import type { BookFiles } from "../storage/bookFiles";
import { ignoreStorageError, StorageError } from "../storage/storageError";
import type { StoredBook } from "../storage/storedBooks";
import { inSlices, takeTurns, type Clock, type InTurn } from "./timing";
import { keyOf, sameValue, type RecordRef } from "./versions";

const RECORDS_PER_SLICE = 250;
const SHOWN_PER_SLICE = 2_000;

/** The open book: the server's copy of each record, with this device's queued edits laid over it. */
export class Replica {
	readonly files: BookFiles;
	book: Book;
	/** Memory is ahead of the disk, which refused the last save. */
	storageFull = false;

	private closed = false;
	private readonly turns: InTurn = takeTurns();

	constructor(
		{ owner, files }: StoredBook,
		readonly clock: Clock,
		readonly publish: () => void,
	) {
		this.files = files;
		this.book = emptyBook(owner);
	}

	/** Everything that changes the replica goes through here, so no two changes interleave. */
	inTurn<T>(task: () => T | Promise<T>): Promise<T> {
		if (this.closed) return Promise.reject(new StorageError("The book is closed"));
		return this.turns(task);
	}

	/** Changes the files in memory, shows the records that `change` returns, then tries to save. */
	update(change: () => RecordRef[] | Promise<RecordRef[]>): Promise<void> {
		return this.inTurn(async () => {
			await this.show(await change());
			try {
				await this.files.save();
				this.storageFull = false;
			} catch (error) {
				ignoreStorageError(error);
				this.storageFull = true;
			}
			this.publish();
		});
	}

	/** Brings these records of the book up to date with the files. */
	show(refs: readonly RecordRef[], sliceSize: number = SHOWN_PER_SLICE): Promise<void> {
		const { queue, records } = this.files;
		return inSlices(this.clock, refs, sliceSize, (slice) => {
			const changes = slice.flatMap((ref): Change[] => {
				const { kind, id } = ref;
				const key = keyOf(ref);
				const change = queue.get(key)?.edit ?? records.get(key) ?? { kind, id, record: null };
				return sameValue(findRecord(this.book, kind, id), change.record) ? [] : [change];
			});
			this.book = applyChanges(this.book, changes);
		});
	}

	/** Visits a list of any length without holding the screen still. */
	forEach<T>(items: readonly T[], visit: (item: T) => void): Promise<void> {
		return inSlices(this.clock, items, RECORDS_PER_SLICE, (slice) => slice.forEach(visit));
	}

	/** Takes no more changes, and resolves once those already taken have ended. */
	close(): Promise<void> {
		this.closed = true;
		return this.turns(() => undefined);
	}
}
