import { findRecord, type Book } from "../book/book";
import type { Change, Plan } from "../book/changes";
import type { Instant } from "../calendar/interval";
import { orphansBillItems } from "../payments/bill";
import type { RecordType } from "../records/collections";
import {
	copyFieldGroups,
	findFieldGroups,
	listDifferingFields,
	type FieldGroup,
} from "../sync/fieldGroups";
import { getDeclaration, type FieldValues } from "../sync/version";
import { findIntegrityError, type IntegrityError } from "./integrity";

export type UndoError = IntegrityError | { kind: "changedSince" };

function findValues(book: Book, { kind, id }: Change): FieldValues | undefined {
	return findRecord(book, kind, id) as FieldValues | undefined;
}

function listDifferingGroups(kind: RecordType, a: FieldValues, b: FieldValues): FieldGroup[] {
	return findFieldGroups(kind, listDifferingFields(kind, a, b));
}

/** The groups that a final state, entered after the action, has locked. */
function listLockedGroups(
	kind: RecordType,
	after: FieldValues,
	current: FieldValues,
): FieldGroup[] {
	const { finalState } = getDeclaration(kind);
	const becameFinal = finalState?.isFinal(current) && !finalState.isFinal(after);
	return becameFinal ? findFieldGroups(kind, finalState?.lockedFields ?? []) : [];
}

/** Applies `change` to the current record, or returns null if that would erase a later edit. */
function rebaseChange(book: Book, afterAction: Book, change: Change): Change | null {
	const { kind } = change;
	const before = change.record as FieldValues | null;
	const [after, current] = [findValues(afterAction, change), findValues(book, change)];
	if (!after) return current ? null : change;
	if (!current) return before ? null : change;

	const editedGroups = listDifferingGroups(kind, after, current);
	if (!before) return editedGroups.length > 0 ? null : change;

	const actionGroups = listDifferingGroups(kind, before, after);
	const blockedGroups = [...editedGroups, ...listLockedGroups(kind, after, current)];
	if (actionGroups.some((group) => blockedGroups.includes(group))) return null;
	return { ...change, record: copyFieldGroups(kind, current, before, actionGroups) } as Change;
}

/**
 * Narrows `undo` to `fields` and to the records that the action deleted. What
 * else the action saved, including the records that it created, is kept.
 */
export function restrictUndo(
	afterAction: Book,
	undo: readonly Change[],
	fields: readonly string[],
): Change[] {
	return undo.flatMap((change) => {
		const [before, after] = [change.record as FieldValues | null, findValues(afterAction, change)];
		if (!before) return [];
		if (!after) return change;
		const groups = listDifferingFields(change.kind, before, after)
			.filter((path) => fields.includes(path))
			.map((path): FieldGroup => [path]);
		if (groups.length === 0) return [];
		return { ...change, record: copyFieldGroups(change.kind, after, before, groups) } as Change;
	});
}

/** Reverts the fields that an action changed, and keeps later edits to other fields. */
export function planUndo(
	book: Book,
	afterAction: Book,
	undo: readonly Change[],
	now: Instant,
): Plan<UndoError> {
	const changes = undo.flatMap((change) => rebaseChange(book, afterAction, change) ?? []);
	if (changes.length < undo.length || orphansBillItems(book, changes))
		return { error: { kind: "changedSince" } };
	const error = findIntegrityError(book, changes, now);
	return error ? { error } : changes;
}
