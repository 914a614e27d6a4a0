import { findRecord, type Book } from "../book/book";
import type { Change, Plan } from "../book/changes";
import { changedFields } from "../book/edit";
import type { Versioned } from "../records/declaration";
import { clashMadeBy, type Clash } from "./clashes";

export type UndoError = { kind: "clash"; clash: Clash } | { kind: "changedSince" };

function differs(then: Versioned | undefined, now: Versioned | undefined): boolean {
	if (!then || !now) return then !== now;
	return Object.keys(changedFields(then, now)).some((field) => field !== "updatedAt");
}

/** Takes an action back, unless that would double-book or erase what was done to the records since. */
export function planUndo(book: Book, afterAction: Book, undo: readonly Change[]): Plan<UndoError> {
	if (
		undo.some(({ kind, id }) =>
			differs(findRecord(afterAction, kind, id), findRecord(book, kind, id)),
		)
	) {
		return { error: { kind: "changedSince" } };
	}
	const clash = clashMadeBy(book, undo);
	return clash ? { error: { kind: "clash", clash } } : undo;
}
