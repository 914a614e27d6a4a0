// Converts changes between the book that the app shows and the book as it is stored.

import { findRecord, type Book } from "../book/book";
import { applyChanges, createPutChange, type Change } from "../book/changes";
import { isSameValue } from "../book/equality";
import type { Client } from "../records/client";
import type { FieldValues } from "../sync/version";
import { omitMissingDetails } from "./clientDetails";
import { listClientFields } from "./clientFields";
import { listMergedIds } from "./mergeGroups";
import { resolveClientFields } from "./resolveBook";

function toStoredClient(storedBook: Book, client: Client): Client {
	const [shownClient, ...duplicates] = listMergedIds(storedBook, client.id).flatMap(
		(id) => storedBook.clients.get(id) ?? [],
	);
	const hasDuplicates = shownClient?.id === client.id && duplicates.length > 0;
	return hasDuplicates ? omitMissingDetails(client, duplicates) : client;
}

/** Keeps a duplicate's id in the fields that `change` does not edit, so that they make no conflict. */
function keepStoredClientIds(book: Book, storedBook: Book, change: Change): Change {
	const { kind, id } = change;
	const shown = findRecord(book, kind, id) as FieldValues | undefined;
	const stored = findRecord(storedBook, kind, id) as FieldValues | undefined;
	if (!change.record || !shown || !stored || shown === stored) return change;

	const record: FieldValues = { ...change.record };
	for (const name of listClientFields(kind)) {
		const value = stored[name];
		// The server rejects a future appointment of a deleted client.
		const isDeletedClient = typeof value === "string" && !storedBook.clients.get(value);
		if (!isDeletedClient && isSameValue(record[name], shown[name])) record[name] = value;
	}
	return { ...change, record } as Change;
}

/** What to store for `changes`, which were planned on the shown `book`. */
export function toStoredChanges(book: Book, changes: readonly Change[]): readonly Change[] {
	const mergeChanges = changes.filter(({ kind }) => kind === "clientMerges");
	if (book.clientMerges.size + mergeChanges.length === 0) return changes;

	const { storedBook = book } = book;
	const clientChanges = changes.filter(({ kind }) => kind === "clients");
	const changedBook = applyChanges(storedBook, [...mergeChanges, ...clientChanges]);
	return changes.map((change) =>
		change.kind === "clients" && change.record
			? createPutChange("clients", toStoredClient(changedBook, change.record))
			: keepStoredClientIds(book, storedBook, change),
	);
}

/** `changes`, which restore records to their stored state, as the shown `book` has those records. */
export function toShownChanges(book: Book, changes: Change[]): Change[] {
	const { storedBook } = book;
	if (!storedBook) return changes;
	return changes.map((change) => {
		const { kind, id, record } = change;
		if (!record) return change;
		const shownClient = kind === "clients" ? book.clients.get(id) : undefined;
		return {
			...change,
			record: shownClient ?? resolveClientFields(storedBook, kind, record),
		} as Change;
	});
}
