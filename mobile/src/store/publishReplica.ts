import type { Change } from "@halfmoon/domain/book/changes";
import { isSameValue } from "@halfmoon/domain/book/equality";
import { sumOf } from "@halfmoon/domain/money/sum";
import { isRecordType } from "@halfmoon/domain/records/collections";
import { toReadableRecord } from "@halfmoon/domain/sync/unknownData";
import { getRecordKey, type Write } from "@halfmoon/domain/sync/version";
import { SCHEMA_VERSION } from "@halfmoon/domain/wire/messages";
import type { BookDatabase } from "../services/sync/database/bookDatabase";
import { TOMBSTONE_PARTITION } from "../services/sync/database/recordTable";
import type { QueuedAction } from "../services/sync/queue/queuedAction";
import { listDiscardedFields } from "../services/sync/queue/rejections";
import type { Replica } from "../services/sync/replica";
import { MIN_SERVER_SCHEMA_VERSION } from "../services/sync/serverVersion";
import type { RejectedEdit, SyncState } from "./appStore.types";
import { setIfChanged, type Stores } from "./stores";

export const WAITING_PREVIEW_COUNT = 20;

function reuseIfEqual<T>(previous: T, next: T, isEqual: (a: T, b: T) => boolean = isSameValue): T {
	return isEqual(previous, next) ? previous : next;
}

function hasSameItems<T>(a: ReadonlySet<T>, b: ReadonlySet<T>): boolean {
	return a.size === b.size && [...a].every((item) => b.has(item));
}

function toChanges({ kind, id, record }: Write): Change[] {
	if (!isRecordType(kind)) return [];
	return [{ kind, id, record: record && (toReadableRecord(kind, record) ?? record) } as Change];
}

/** An action that only awaits a newer server is not the owner's to fix, so it counts as waiting. */
function isRejected({ error }: QueuedAction): boolean {
	return error !== undefined && error.code !== "server_outdated";
}

function toRejectedEdits({ id: actionId, writes, error }: QueuedAction): RejectedEdit[] {
	const faultyKey = error?.record && getRecordKey(error.record);
	const write = writes.find((each) => getRecordKey(each) === faultyKey) ?? writes[0];
	if (!write || !error) return [];
	const recordIds = faultyKey ? [write.id] : writes.map(({ id }) => id);
	const { code, fields: fieldErrors = {} } = error;
	const discardedFields = listDiscardedFields(write, faultyKey ? Object.keys(fieldErrors) : []);
	return toChanges(write).map((change) => ({
		...change,
		actionId,
		recordIds,
		discardedFields,
		code,
		fieldErrors,
	}));
}

function findOutdatedSide({ cursor, queue }: BookDatabase): SyncState["outdated"] {
	const version = cursor.serverSchemaVersion ?? SCHEMA_VERSION;
	if (version > SCHEMA_VERSION) return "app";
	const hasHeldActions = queue.listActions().some(({ error }) => error?.code === "server_outdated");
	return version < MIN_SERVER_SCHEMA_VERSION || hasHeldActions ? "server" : null;
}

/** Copies the replica's state into the stores. Whatever has not changed keeps its identity. */
export function publishReplica(stores: Stores, { shownBook: book, database }: Replica): void {
	const previous = { ...stores.book.getState(), ...stores.sync.getState() };
	const { download, lastSyncAt } = database.cursor;
	const isIncomplete = download !== null && download.missingPartitions.length > 0;
	const progress = isIncomplete ? { received: download.received, total: download.total } : null;
	const unreadMonths = new Set(database.listUnloadedPartitions());
	unreadMonths.delete(TOMBSTONE_PARTITION);
	setIfChanged(stores.book, {
		book,
		unreadMonths: reuseIfEqual(previous.unreadMonths, unreadMonths, hasSameItems),
		download: reuseIfEqual(previous.download, progress),
	});

	const actions = database.queue.listActions();
	const waiting = actions.filter((action) => !isRejected(action));
	const nextWaiting = waiting
		.slice(0, WAITING_PREVIEW_COUNT)
		.flatMap(({ writes }) => writes)
		.slice(0, WAITING_PREVIEW_COUNT)
		.flatMap(toChanges);
	setIfChanged(stores.sync, {
		storageFull: database.store.hasDeferredChanges,
		lastSyncAt: (lastSyncAt ?? "") > (previous.lastSyncAt ?? "") ? lastSyncAt : previous.lastSyncAt,
		waitingCount: sumOf(waiting, ({ writes }) => writes.length),
		nextWaiting: reuseIfEqual(previous.nextWaiting, nextWaiting),
		rejected: reuseIfEqual(previous.rejected, actions.filter(isRejected).flatMap(toRejectedEdits)),
		isReconciling: download !== null && download.mayResend,
		hasLostEdits: database.hasLostEdits(),
		outdated: findOutdatedSide(database),
	});
}
