// A merge rewrites no record. Screens and planners get a view of the stored book in which each
// duplicate is hidden, and her id is replaced by that of the client who stands for her.

import { getTable, type Book } from "../book/book";
import { memoizeByReference } from "../book/memoize";
import type { Shard, Table } from "../book/table";
import type { Client } from "../records/client";
import { collections, type Collection } from "../records/collections";
import type { Versioned } from "../records/declaration";
import type { FieldValues } from "../sync/version";
import { addLaterDetails } from "./clientDetails";
import { listClientFields } from "./clientFields";
import { indexMergeGroups, resolveClientId } from "./mergeGroups";

interface Aliases {
	/** By the id of each duplicate: the id that replaces it. */
	targetIds: ReadonlyMap<string, string>;
	/** The duplicates that are not deleted. */
	hiddenIds: ReadonlySet<string>;
}

const getAliasCache = memoizeByReference(
	(_merges: Book["clientMerges"]) => new Map<string, Aliases>(),
);

/** Keeps its identity until a merge changes, or a merged client is deleted or restored. */
const getAliases = memoizeByReference((book: Book): Aliases => {
	const mergedIds = [...indexMergeGroups(book.clientMerges).keys()];
	const cache = getAliasCache(book.clientMerges);
	const cacheKey = mergedIds.filter((id) => !book.clients.get(id)).join();
	const cached = cache.get(cacheKey);
	if (cached) return cached;

	const duplicateIds = mergedIds.filter((id) => resolveClientId(book, id) !== id);
	const aliases = {
		targetIds: new Map(duplicateIds.map((id) => [id, resolveClientId(book, id)])),
		hiddenIds: new Set(duplicateIds.filter((id) => book.clients.get(id))),
	};
	cache.set(cacheKey, aliases);
	return aliases;
});

/** Returns `value` itself if it holds no duplicate's id. */
function replaceIds(value: unknown, aliases: Aliases): unknown {
	if (typeof value === "string") return aliases.targetIds.get(value) ?? value;
	if (typeof value !== "object" || value === null) return value;
	if (!Array.isArray(value)) return replaceIdsInFields(value, Object.keys(value), aliases);
	const items = value.map((item) => replaceIds(item, aliases));
	return items.every((item, index) => item === value[index]) ? value : items;
}

function replaceIdsInFields<T extends object>(
	record: T,
	names: readonly string[],
	aliases: Aliases,
): T {
	let result = record;
	for (const name of names) {
		const value = (record as FieldValues)[name];
		const replaced = replaceIds(value, aliases);
		if (replaced !== value) result = { ...result, [name]: replaced };
	}
	return result;
}

/** True for a conflict over a duplicate's deletion, whose choices must not act on the merged client. */
function isClientDeletionConflict(conflict: FieldValues, { hiddenIds }: Aliases): boolean {
	const isEditConflict = conflict.record !== null && hiddenIds.has(String(conflict.recordId));
	return conflict.recordType === "clients" && !isEditConflict;
}

function resolveRecord<T extends object>(kind: string, record: T, aliases: Aliases): T {
	if (kind === "conflicts" && isClientDeletionConflict(record as FieldValues, aliases))
		return record;
	return replaceIdsInFields(record, listClientFields(kind), aliases);
}

type TableResolver<T extends Versioned> = (table: Table<T>) => Table<T>;

/** `mapRecord` returns null to hide a record. A shard that it does not change keeps its identity. */
function createTableResolver<T extends Versioned>(
	mapRecord: (record: T) => T | null,
): TableResolver<T> {
	const getMappedRecord = memoizeByReference(mapRecord);
	const resolveShard = memoizeByReference((shard: Shard<T>): Shard<T> => {
		const changedRecords = [...shard.values()].filter((record) => mapRecord(record) !== record);
		if (changedRecords.length === 0) return shard;
		const copy = new Map(shard);
		for (const record of changedRecords) {
			const mapped = getMappedRecord(record);
			if (mapped) copy.set(record.id, mapped);
			else copy.delete(record.id);
		}
		return copy;
	});
	return memoizeByReference((table) => table.mapShards(resolveShard));
}

const getTableResolvers = memoizeByReference((aliases: Aliases) =>
	collections
		.filter((name) => listClientFields(name).length > 0)
		.map((name): [Collection, TableResolver<Versioned>] => [
			name,
			createTableResolver((record) => resolveRecord(name, record, aliases)),
		]),
);

const getClientResolver = memoizeByReference(({ targetIds, hiddenIds }: Aliases) => {
	const hideDuplicates = createTableResolver<Client>((client) =>
		hiddenIds.has(client.id) ? null : client,
	);
	return memoizeByReference((clients: Table<Client>) => {
		const extendedClients = new Map<string, Client>();
		for (const [duplicateId, id] of targetIds) {
			const client = extendedClients.get(id) ?? clients.get(id);
			const duplicate = clients.get(duplicateId);
			const extended = client && duplicate && addLaterDetails(client, duplicate);
			if (extended && extended !== client) extendedClients.set(id, extended);
		}
		return hideDuplicates(clients).with(extendedClients);
	});
});

/** The book as the app shows it. After an edit, only the shards that it touched are read again. */
export const resolveClientMerges = memoizeByReference((storedBook: Book): Book => {
	if (storedBook.clientMerges.size === 0) return storedBook;
	const aliases = getAliases(storedBook);
	const tables = getTableResolvers(aliases).map(([name, resolveTable]) => [
		name,
		resolveTable(getTable(storedBook, name)),
	]);
	const clients = getClientResolver(aliases)(storedBook.clients);
	return { ...storedBook, ...Object.fromEntries(tables), clients, storedBook };
});

/** `record`, of type `kind`, with the client ids that the app shows for `storedBook`. */
export function resolveClientFields<T extends object>(
	storedBook: Book,
	kind: string,
	record: T,
): T {
	return resolveRecord(kind, record, getAliases(storedBook));
}
