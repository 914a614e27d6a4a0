import type { Book } from "../book/book";
import { memoizeByReference } from "../book/memoize";
import { compareStrings } from "../text/order";

export type ClientTables = Pick<Book, "clients" | "clientMerges">;

/**
 * By client id: the ids of all clients who are the same person, the one who was kept first. Merges
 * apply oldest first, so one between clients who are already merged changes nothing.
 */
export const indexMergeGroups = memoizeByReference(
	(merges: Book["clientMerges"]): ReadonlyMap<string, readonly string[]> => {
		const groupsById = new Map<string, string[]>();
		const sortedMerges = [...merges.all()].sort(
			(a, b) => compareStrings(a.createdAt, b.createdAt) || compareStrings(a.id, b.id),
		);
		for (const { clientId, duplicateId } of sortedMerges) {
			const ids = [clientId, duplicateId].flatMap((id) => groupsById.get(id) ?? id);
			const group = [...new Set(ids)];
			for (const id of group) groupsById.set(id, group);
		}
		return groupsById;
	},
);

/** `clientId` and the ids merged with it, deleted clients included. */
export function listMergedIds({ clientMerges }: ClientTables, clientId: string): readonly string[] {
	return indexMergeGroups(clientMerges).get(clientId) ?? [clientId];
}

/** The id under which the book shows `clientId`: the first of its group that is not deleted. */
export function resolveClientId(book: ClientTables, clientId: string): string {
	const group = indexMergeGroups(book.clientMerges).get(clientId);
	return group?.find((id) => book.clients.get(id)) ?? group?.[0] ?? clientId;
}
