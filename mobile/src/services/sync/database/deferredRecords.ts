// Keeps a launch from growing with the years, by deferring the undated records that it does not need.
// The choice affects only speed: a deferred record that turns out to be needed is loaded at once.

import { datedCollections, type Collection } from "@halfmoon/domain/records/collections";
import type { FieldValues, Version } from "@halfmoon/domain/sync/version";
import type { BookDatabase } from "./bookDatabase";
import { CURRENT_PARTITION, isOldMonth, type StoredVersion } from "./recordTable";

/** Fewer records than this are quicker to load than to move. */
export const MIN_DEFERRED_RECORDS = 200;

/** The collections whose records cannot be shown without their clients. */
const DEPENDENT_KINDS = new Set<string>([...datedCollections, "waitlistEntries", "clientMerges"]);

/** A version or a planned change. */
export interface RecordState {
	kind: string;
	record: object | null;
}

/** The ids of the clients who must be in memory whenever `versions` are. */
export function listRequiredClientIds(versions: readonly RecordState[]): string[] {
	const ids = new Set<string>();
	for (const { kind, record } of versions) {
		if (!record || !DEPENDENT_KINDS.has(kind)) continue;
		const { clientId, toClientId, duplicateId } = record as FieldValues;
		if (typeof clientId === "string") ids.add(clientId);
		if (typeof toClientId === "string") ids.add(toClientId);
		if (typeof duplicateId === "string") ids.add(duplicateId);
	}
	return [...ids];
}

/** Makes the next launch load the clients that `versions` require. Call it within a transaction. */
export function undeferRequiredClients(database: BookDatabase, versions: readonly Version[]): void {
	const clients = database.getRecordTable("clients");
	for (const id of listRequiredClientIds(versions)) {
		const client = clients.get(id);
		if (client?.isDeferred) clients.set({ ...client, isDeferred: undefined });
	}
}

/** The queued writes, and the stored records that are undated or from last month on. */
function listDependentVersions(database: BookDatabase): Version[] {
	const isRecent = (partition: string): boolean =>
		!isOldMonth(partition, database.firstRecentMonth);
	const stored = [...DEPENDENT_KINDS].flatMap((kind) =>
		database.getRecordTable(kind).listRows(isRecent),
	);
	return [...stored, ...database.queue.listActions().flatMap(({ writes }) => writes)];
}

function deferRecords(
	database: BookDatabase,
	kind: Collection,
	isNeeded: (version: StoredVersion) => boolean,
): void {
	const table = database.getRecordTable(kind);
	const unneeded = table
		.listRows((partition) => partition === CURRENT_PARTITION)
		.filter((version) => !version.isUnverified && !isNeeded(version));
	if (unneeded.length < MIN_DEFERRED_RECORDS) return;
	for (const version of unneeded) table.set({ ...version, isDeferred: true });
}

/**
 * Defers the expenses, and the clients that no record from last month on requires. Call it within a
 * transaction, once the whole book is loaded.
 */
export function deferUnneededRecords(database: BookDatabase): void {
	const versions = listDependentVersions(database);
	const requiredIds = new Set(listRequiredClientIds(versions));
	undeferRequiredClients(database, versions);
	deferRecords(database, "clients", ({ id }) => requiredIds.has(id));
	deferRecords(database, "expenses", () => false);
}
