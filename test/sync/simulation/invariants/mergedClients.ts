import { collections } from "@halfmoon/domain/records/collections";

/** An import batch lists the ids that it created, which a merge must leave alone. */
const MERGED_COLLECTIONS = collections.filter(
	(kind) => kind !== "clientMerges" && kind !== "conflicts" && kind !== "importBatches",
);

/** The sets of client ids that `merges` connect. */
function listConnectedIds(merges) {
	let groups = [];
	for (const { clientId, duplicateId } of merges) {
		const joined = groups.filter((ids) => ids.includes(clientId) || ids.includes(duplicateId));
		const others = groups.filter((ids) => !joined.includes(ids));
		groups = [...others, [...new Set([clientId, duplicateId, ...joined.flat()])]];
	}
	return groups;
}

/** All phones show merged clients under one id, and show the client unless all of them are deleted. */
export function* findUnmergedClients({ phones, serverBook }) {
	const merges = serverBook
		.listRows()
		.flatMap(({ kind, record }) => (kind === "clientMerges" && record) || []);
	const books = phones.map(({ appStore }) => appStore.book.getState().book);
	for (const ids of listConnectedIds(merges)) {
		const shownText = JSON.stringify(
			books.map((book) => MERGED_COLLECTIONS.map((kind) => book[kind].all())),
		);
		const shownIds = ids.filter((id) => shownText.includes(id));
		if (shownIds.length > 1) yield `Merged clients are shown under several ids: ${shownIds}`;

		const isStored = ids.some((id) => serverBook.get("clients", id));
		if (isStored && books.some(({ clients }) => !clients.get(shownIds[0])))
			yield `A phone shows none of the merged clients ${ids}`;
	}
}
