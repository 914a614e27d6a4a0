import { createEmptyBook, findRecord, type Book } from "@halfmoon/domain/book/book";
import { applyChanges, type Change } from "@halfmoon/domain/book/changes";
import { isSameValue } from "@halfmoon/domain/book/equality";
import { resolveClientMerges } from "@halfmoon/domain/clientMerges/resolveBook";
import { isRecordType } from "@halfmoon/domain/records/collections";
import { fillDefaults, toReadableRecord } from "@halfmoon/domain/sync/unknownData";
import {
	getRecordKey,
	type FieldValues,
	type RecordRef,
	type Version,
} from "@halfmoon/domain/sync/version";
import type { Clock } from "../clock";
import { createMutex, type RunExclusive } from "../mutex";
import type { TransactionOptions } from "../storage/transactionalStore";
import { mapInTimeSlices } from "../timeSlicing";
import type { BookDatabase } from "./database/bookDatabase";
import type { StoredBook } from "./database/storedBooks";
import { BookClosedError } from "./errors";
import { listAllWrites } from "./queue/queuedAction";

/** The open book: the server's copy of each record, with the queued actions merged over it. */
export class Replica {
	readonly database: BookDatabase;
	book: Book;

	private isClosed = false;
	private readonly mutex: RunExclusive = createMutex();
	private readonly listeners = new Set<() => void>();

	constructor(
		{ owner, database }: StoredBook,
		readonly clock: Clock,
		readonly newId: () => string,
	) {
		this.database = database;
		this.book = createEmptyBook(owner);
	}

	/** `book` as screens and planners read it, with merged clients as one. */
	get shownBook(): Book {
		return resolveClientMerges(this.book);
	}

	/** Calls `listener` after each change. Returns a function that removes it. */
	subscribe(listener: () => void): () => void {
		this.listeners.add(listener);
		return () => void this.listeners.delete(listener);
	}

	notifyListeners(): void {
		for (const listener of [...this.listeners]) listener();
	}

	/** Everything that reads or changes the database goes through here, so that nothing interleaves. */
	runExclusive<T>(task: () => T | Promise<T>): Promise<T> {
		return this.isClosed ? Promise.reject(new BookClosedError()) : this.mutex(task);
	}

	/**
	 * Runs `changeDatabase` as a transaction, and then updates the book's copies of the records that
	 * it returns, and of those whose queued actions it changed. Call it within `runExclusive`.
	 */
	async applyTransaction(
		changeDatabase: () => readonly RecordRef[] | Promise<readonly RecordRef[]>,
		options?: TransactionOptions,
	): Promise<void> {
		const { queue, store } = this.database;
		const previousActions = queue.listActions();
		const refs = [
			...(await store.runTransaction(changeDatabase, options)),
			...queue.listActionsChangedSince(previousActions).flatMap(listAllWrites),
		];
		await this.refreshRecords([...new Map(refs.map((ref) => [getRecordKey(ref), ref])).values()]);
		this.notifyListeners();
	}

	/** For what the server sent, which can be pulled again, so a full disk does not stop sync. */
	applyServerChanges(
		changeDatabase: () => readonly RecordRef[] | Promise<readonly RecordRef[]>,
	): Promise<void> {
		return this.runExclusive(() =>
			this.applyTransaction(changeDatabase, { deferOnStorageError: true }),
		);
	}

	/** The server's copy of a record with the queued writes merged over it. */
	getCurrentVersion(ref: RecordRef): Version | undefined {
		return this.database.queue.overlayWrites(ref, this.database.getVersion(ref));
	}

	/** A record that is unchanged keeps its identity, so that nothing derived from it is recomputed. */
	async refreshRecords(refs: readonly RecordRef[]): Promise<void> {
		const knownRefs = refs.filter(({ kind }) => isRecordType(kind));
		const changes = await mapInTimeSlices(this.clock, knownRefs, ({ kind, id }) => {
			const record = this.readRecord({ kind, id });
			return isSameValue(findRecord(this.book, kind, id), record)
				? []
				: [{ kind, id, record } as Change];
		});
		this.book = applyChanges(this.book, changes.flat());
	}

	/** Rejects later tasks with `BookClosedError`, and resolves once the earlier ones have ended. */
	close(): Promise<void> {
		this.isClosed = true;
		return this.mutex(() => undefined);
	}

	private readRecord(ref: RecordRef): FieldValues | null {
		const stored = this.database.getVersion(ref);
		const current = this.database.queue.overlayWrites(ref, stored);
		if (!current?.record) return null;
		const isVerified = current === stored && !stored.isUnverified;
		return isVerified
			? current.record
			: toReadableRecord(ref.kind, fillDefaults(ref.kind, current.record));
	}
}
