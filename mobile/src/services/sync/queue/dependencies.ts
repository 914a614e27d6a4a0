import { isScheduled } from "@halfmoon/domain/appointments/lookup";
import { groupBy } from "@halfmoon/domain/book/groupBy";
import {
	getRecordKey,
	getTypedRecord,
	type RecordRef,
	type Version,
} from "@halfmoon/domain/sync/version";
import type { BookDatabase } from "../database/bookDatabase";
import { MAX_BATCH_BYTES, measureWrite } from "./batchSize";
import { listClientIds, type QueuedAction } from "./queuedAction";

/** By client id: her appointments that are scheduled on the server or in any queued write. */
function groupScheduledAppointments(database: BookDatabase): Map<unknown, Version[]> {
	const versions = [
		...database.getRecordTable("appointments").listRows(),
		...database.queue.listActions().flatMap(({ writes }) => writes),
	].filter((version) => {
		const appointment = getTypedRecord("appointments", version);
		return appointment && isScheduled(appointment);
	});
	return groupBy(versions, ({ record }) => record?.clientId);
}

/** The live versions of `refs` just before `action`, as many as fit in a batch beside its writes. */
function collectVersions(
	database: BookDatabase,
	action: QueuedAction,
	refs: readonly RecordRef[],
): Version[] {
	const collectedKeys = new Set(action.writes.map(getRecordKey));
	let bytes = action.writes.reduce((sum, write) => sum + measureWrite(write), 0);
	return refs.flatMap((ref) => {
		const version = database.queue.overlayWrites(ref, database.getVersion(ref), action);
		if (!version?.record || collectedKeys.has(getRecordKey(ref))) return [];
		collectedKeys.add(getRecordKey(ref));
		bytes += measureWrite(version);
		return bytes <= MAX_BATCH_BYTES ? version : [];
	});
}

/**
 * Adds to each of `actions` the device's copies of its clients and of their scheduled appointments.
 * With those, the server can bring back a client whom another device has deleted.
 */
export function attachDependencies(database: BookDatabase, actions: readonly QueuedAction[]): void {
	if (actions.length === 0) return;
	const appointmentsByClient = groupScheduledAppointments(database);
	const updatedActions = actions.map((action) => {
		const clientIds = listClientIds(action);
		const refs = [
			...clientIds.map((id): RecordRef => ({ kind: "clients", id })),
			...clientIds.flatMap((id) => appointmentsByClient.get(id) ?? []),
		];
		return { ...action, dependencies: collectVersions(database, action, refs) };
	});
	for (const action of updatedActions) database.queue.table.set(action);
}
