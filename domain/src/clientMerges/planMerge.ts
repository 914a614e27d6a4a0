import type { Book } from "../book/book";
import { createPutChange, type EditContext, type Plan } from "../book/changes";
import { validateRecord } from "../records/validate";
import { getTimeAfter } from "../sync/version";
import { combineClients, type NoteLineFormatter } from "./clientDetails";
import { resolveClientId } from "./mergeGroups";

export interface ClientMergeRequest {
	/** The client whose name stays, and whose phone and birthday come first. */
	clientId: string;
	duplicateId: string;
	formatNoteLine: NoteLineFormatter;
}

export type ClientMergeError = "clientChanged" | "alertTooLong" | "notesTooLong" | "invalidDetails";

/** Makes at most two writes and reads no month, however long either client's history is. */
export function planClientMerge(
	book: Book,
	{ now, newId }: EditContext,
	{ clientId, duplicateId, formatNoteLine }: ClientMergeRequest,
): Plan<ClientMergeError> {
	if (resolveClientId(book, clientId) === resolveClientId(book, duplicateId)) return [];
	const [client, duplicate] = [book.clients.get(clientId), book.clients.get(duplicateId)];
	if (!client || !duplicate) return { error: "clientChanged" };

	const combined = validateRecord("clients", combineClients(client, duplicate, formatNoteLine));
	if (!combined.ok) {
		if (combined.errors.alert) return { error: "alertTooLong" };
		return { error: combined.errors.notes ? "notesTooLong" : "invalidDetails" };
	}
	// Merges apply in order of `createdAt`, so a slow clock must not put this before one that it follows.
	const createdAt = getTimeAfter(
		now,
		book.clientMerges.all().map((merge) => merge.createdAt),
	);
	return [
		createPutChange("clientMerges", {
			id: newId(),
			clientId,
			duplicateId,
			createdAt,
			updatedAt: now,
		}),
		createPutChange("clients", combined.value),
	];
}
