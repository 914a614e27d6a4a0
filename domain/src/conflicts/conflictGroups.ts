import { findRecord, type Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import type { Instant } from "../calendar/interval";
import type { RecordOf } from "../records/collections";
import {
	differsInGroup,
	findFieldGroups,
	listFieldGroups,
	type FieldGroup,
} from "../sync/fieldGroups";
import { getDeclaration, type FieldValues } from "../sync/version";
import { compareStrings } from "../text/order";

export type Conflict = RecordOf<"conflicts">;

/** A conflict, compared with its record as the book has it now. */
export interface ConflictEntry {
	conflict: Conflict;
	kind: Conflict["recordType"];
	id: string;
	/**
	 * `edited`: the record has other values than the conflict. `deleted`: only the conflict holds the
	 * record. `kept`: a deletion of the record lost. `settled`: nothing differs any more.
	 */
	state: "edited" | "deleted" | "kept" | "settled";
	current: FieldValues | null;
	other: FieldValues | null;
	/** Empty unless `state` is `edited`. */
	differingGroups: FieldGroup[];
}

/** The conflicts of one action, which the owner reviews as one. */
export interface ConflictGroup {
	actionId: string;
	reason: Conflict["reason"];
	occurredAt: Instant;
	/** Records without a start come first, then the others in order of time. */
	entries: ConflictEntry[];
}

export function toConflictEntry(book: Book, conflict: Conflict): ConflictEntry {
	const { recordType: kind, recordId: id, record: other } = conflict;
	const current = (findRecord(book, kind, id) ?? null) as FieldValues | null;
	const entry = { conflict, kind, id, current, other, differingGroups: [] };
	const { reportsConflicts = true } = getDeclaration(kind);

	if (conflict.reason !== "concurrentEdit" || !reportsConflicts)
		return { ...entry, state: "settled" };
	if (!current) return { ...entry, state: other ? "deleted" : "settled" };
	if (!other) return { ...entry, state: "kept" };
	// A conflict without fields holds a whole record that was deleted, and has come back since.
	const lostGroups =
		conflict.fields.length > 0 ? findFieldGroups(kind, conflict.fields) : listFieldGroups(kind);
	const differingGroups = lostGroups.filter((group) => differsInGroup(current, other, group));
	return { ...entry, differingGroups, state: differingGroups.length > 0 ? "edited" : "settled" };
}

function getSortKey({ current, other, id }: ConflictEntry): string {
	const start = (current ?? other)?.start;
	return `${typeof start === "string" ? start : ""}/${id}`;
}

/** Newest first. `book` must be fully loaded, or a record in an unread month counts as deleted. */
export function listConflictGroups(book: Book): ConflictGroup[] {
	return [...groupBy(book.conflicts.all(), ({ actionId }) => actionId).values()]
		.map((conflicts) => {
			const [{ actionId, reason, occurredAt }] = conflicts;
			const entries = conflicts
				.map((conflict) => toConflictEntry(book, conflict))
				.sort((a, b) => compareStrings(getSortKey(a), getSortKey(b)));
			return { actionId, reason, occurredAt, entries };
		})
		.sort(
			(a, b) =>
				compareStrings(b.occurredAt, a.occurredAt) || compareStrings(a.actionId, b.actionId),
		);
}

export const countConflictGroups = memoizeByReference(
	(conflicts: Book["conflicts"]): number =>
		new Set(conflicts.all().map(({ actionId }) => actionId)).size,
);

/** The client's name, from a conflict that holds her if she is deleted. */
export function findClientName(book: Book, clientId: string): string | undefined {
	const client =
		book.clients.get(clientId) ??
		book.conflicts.all().find(({ recordId, record }) => recordId === clientId && record)?.record;
	return client ? String(client.name) : undefined;
}
