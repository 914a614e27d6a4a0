import type { Collection, RecordType, RecordOf } from "../records/collections";
import type { Owner } from "../records/owner";
import { findRecord, getTable, type Book } from "./book";
import { groupBy } from "./groupBy";

/** A record put or, where `record` is null, deleted. */
export type Change<K extends RecordType = RecordType> = {
	[P in K]: {
		kind: P;
		id: string;
		record: RecordOf<P> | null;
		/**
		 * For a record that was derived until now: its derived values. The change is then an edit of
		 * those, so it merges by field with another device's, and its undo restores them.
		 */
		derivedRecord?: RecordOf<P>;
	};
}[K];

/** What a rule needs from outside to stay pure. */
export interface EditContext {
	/** The device's clock, corrected by the server's. */
	now: string;
	newId(): string;
}

/** What an action would change, or why it may not. */
export type Plan<PlanError = never> = readonly Change[] | { error: PlanError };
export type Planner<PlanError = never> = (book: Book, context: EditContext) => Plan<PlanError>;

export function createPutChange<K extends RecordType>(kind: K, record: RecordOf<K>): Change {
	return { kind, id: record.id, record } as Change;
}

export function createRemoveChange(kind: Collection, id: string): Change {
	return { kind, id, record: null };
}

export function applyChanges(book: Book, changes: readonly Change[]): Book {
	let next = book;
	for (const [kind, kindChanges] of groupBy(changes, (change) => change.kind)) {
		if (kind === "owner") {
			for (const { record } of kindChanges) if (record) next = { ...next, owner: record as Owner };
		} else {
			const edits = kindChanges.map(({ id, record }) => [id, record] as const);
			next = { ...next, [kind]: getTable(book, kind).with(edits) };
		}
	}
	return next;
}

/** The changes that bring `book` back once `changes` have been applied to it. */
export function invertChanges(book: Book, changes: readonly Omit<Change, "record">[]): Change[] {
	return changes.map(
		({ kind, id, derivedRecord }) =>
			({ kind, id, record: findRecord(book, kind, id) ?? derivedRecord ?? null }) as Change,
	);
}
