import { checkRecord } from "../records/check";
import type { Kind, RecordOf } from "../records/collections";
import type { FieldProblems } from "../records/problems";
import { findRecord, type Book } from "./book";
import { put, type EditContext, type Plan } from "./changes";

/** A record's fields as an editor read them, not yet checked. */
export type Fields<K extends Kind> = { [Name in keyof RecordOf<K>]?: unknown };

export function sameValue(a: unknown, b: unknown): boolean {
	return JSON.stringify(a) === JSON.stringify(b);
}

export function changedFields<T extends object>(before: T, after: T): Partial<T> {
	const changed = Object.entries(after).filter(
		([name, value]) => !sameValue(value, before[name as keyof T]),
	);
	return Object.fromEntries(changed) as Partial<T>;
}

export interface Edit<K extends Kind> {
	kind: K;
	/** The record as the editor opened it, unless it is new. */
	opened: RecordOf<K> | undefined;
	/** Only what the owner changed, so that a change synced in while she typed is kept. */
	fields: Fields<K>;
}

export function planEdit<K extends Kind>(
	book: Book,
	{ now, newId }: EditContext,
	{ kind, opened, fields }: Edit<K>,
): Plan<FieldProblems> {
	const current = opened
		? (findRecord(book, kind, opened.id) ?? opened)
		: { id: newId(), createdAt: now, updatedAt: now };
	const checked = checkRecord(kind, { ...current, ...fields });
	return checked.ok ? [put(kind, checked.value)] : { refused: checked.problems };
}
