import { createEmptyBook, findRecord, getTable, type Book } from "@halfmoon/domain/book/book";
import { applyChanges, type Change } from "@halfmoon/domain/book/changes";
import { isSameValue } from "@halfmoon/domain/book/equality";
import { groupBy } from "@halfmoon/domain/book/groupBy";
import { resolveClientMerges } from "@halfmoon/domain/clientMerges/resolveBook";
import { isRecordType } from "@halfmoon/domain/records/collections";
import type { Versioned } from "@halfmoon/domain/records/declaration";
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
import type { StoredVersion } from "./database/recordTable";
import type { StoredBook } from "./database/storedBooks";
import { BookClosedError } from "./errors";
import { listAllWrites } from "./queue/queuedAction";
import { verifyRecord } from "./verifyRecord";

const NOTIFICATION_DELAY_MS = 1_000;

interface ChangeOptions extends TransactionOptions {
	/** For one of many steps: notifies through `scheduleNotification`. */
	delaysNotification?: boolean;
}

export interface ChangedRecord extends RecordRef {
	/** The database held no version of the record before the transaction. */
	isNew?: boolean;
}

/** The open book: the server's copy of each record, with the queued actions merged over it. */
export class Replica {
	readonly database: BookDatabase;
	book: Book;

	private isClosed = false;
	private cancelNotificationTimer: (() => void) | undefined;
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
		this.cancelNotificationTimer?.();
		this.cancelNotificationTimer = undefined;
		for (const listener of [...this.listeners]) listener();
	}

	/** Notifies within a second, once for all the calls made meanwhile, since each notification renders. */
	scheduleNotification(): void {
		this.cancelNotificationTimer ??= this.clock.after(NOTIFICATION_DELAY_MS, () => {
			if (!this.isClosed) void this.mutex(() => this.notifyListeners());
		});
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
		changeDatabase: () => readonly ChangedRecord[] | Promise<readonly ChangedRecord[]>,
		options: ChangeOptions = {},
	): Promise<void> {
		const { queue, store } = this.database;
		const previousActions = queue.listActions();
		const refs: ChangedRecord[] = [
			...(await store.runTransaction(changeDatabase, options)),
			...queue.listActionsChangedSince(previousActions).flatMap(listAllWrites),
		];
		const replacedRefs = new Map(
			refs.filter(({ isNew }) => !isNew).map((ref) => [getRecordKey(ref), ref]),
		);
		const newVersions = refs
			.filter(
				(ref) => ref.isNew && (replacedRefs.size === 0 || !replacedRefs.has(getRecordKey(ref))),
			)
			.flatMap((ref) => this.database.getVersion(ref) ?? []);
		for (const [kind, versions] of groupBy(newVersions, (version) => version.kind)) {
			await this.addVersions(kind, versions);
		}
		await this.refreshRecords([...replacedRefs.values()]);
		if (options.delaysNotification) this.scheduleNotification();
		else this.notifyListeners();
	}

	/** For what the server sent, which can be pulled again, so a full disk does not stop sync. */
	applyServerChanges(
		changeDatabase: () => readonly ChangedRecord[] | Promise<readonly ChangedRecord[]>,
		options?: ChangeOptions,
	): Promise<void> {
		return this.runExclusive(() =>
			this.applyTransaction(changeDatabase, { ...options, deferOnStorageError: true }),
		);
	}

	/** The server's copy of a record with the queued writes merged over it. */
	getCurrentVersion(ref: RecordRef): Version | undefined {
		return this.database.queue.overlayWrites(ref, this.database.getVersion(ref));
	}

	/**
	 * Adds the stored `versions` of one collection to the book. It skips the lookups of
	 * `refreshRecords`, so the book may hold one of them only through a queued write.
	 */
	async addVersions(kind: string, versions: readonly StoredVersion[]): Promise<void> {
		if (!isRecordType(kind)) return;
		if (kind === "owner") return this.refreshRecords(versions);
		const { queue } = this.database;
		const records: Versioned[] = [];
		const refsToRefresh: RecordRef[] = [];
		for (const version of versions) {
			if (version.isUnverified || queue.hasWritesTo(version.id)) refsToRefresh.push(version);
			else if (version.record) records.push(version.record as unknown as Versioned);
		}
		this.book = { ...this.book, [kind]: getTable(this.book, kind).addRecords(records) };
		if (refsToRefresh.length > 0) await this.refreshRecords(refsToRefresh);
	}

	/** A record that is unchanged keeps its identity, so that nothing derived from it is recomputed. */
	async refreshRecords(refs: readonly RecordRef[]): Promise<void> {
		const knownRefs = refs.filter(({ kind }) => isRecordType(kind));
		const changes = await mapInTimeSlices(this.clock, knownRefs, ({ kind, id }) => {
			const record = this.readRecord({ kind, id });
			return isSameValue(findRecord(this.book, kind, id), record)
				? undefined
				: ({ kind, id, record } as Change);
		});
		this.book = applyChanges(
			this.book,
			changes.filter((change) => change !== undefined),
		);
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
		return isVerified ? current.record : verifyRecord(ref.kind, current.record);
	}
}
