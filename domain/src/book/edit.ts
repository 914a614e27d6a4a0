import { validateRecord } from "../records/validate";
import type { RecordType, RecordOf } from "../records/collections";
import type { FieldErrors } from "../records/problems";
import { findRecord, type Book } from "./book";
import { createPutChange, type EditContext, type Plan } from "./changes";
import { isSameValue } from "./equality";

/** A record's fields as an editor read them, not yet checked. */
export type Fields<K extends RecordType> = { [Name in keyof RecordOf<K>]?: unknown };

export function changedFields<T extends object>(before: T, after: T): Partial<T> {
	const changed = Object.entries(after).filter(
		([name, value]) => !isSameValue(value, before[name as keyof T]),
	);
	return Object.fromEntries(changed) as Partial<T>;
}

export interface Edit<K extends RecordType> {
	kind: K;
	/** The record as the editor opened it, unless it is new. */
	originalRecord: RecordOf<K> | undefined;
	/** Only what the owner changed, so that a change synced in while she typed is kept. */
	fields: Fields<K>;
}

export function planEdit<K extends RecordType>(
	book: Book,
	{ now, newId }: EditContext,
	{ kind, originalRecord, fields }: Edit<K>,
): Plan<FieldErrors> {
	const current = originalRecord
		? (findRecord(book, kind, originalRecord.id) ?? originalRecord)
		: { id: newId(), createdAt: now, updatedAt: now };
	const checked = validateRecord(kind, { ...current, ...fields });
	return checked.ok ? [createPutChange(kind, checked.value)] : { error: checked.errors };
}
