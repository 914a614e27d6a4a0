import { isRecordType } from "@halfmoon/domain/records/collections";
import type { Version, Write } from "@halfmoon/domain/sync/version";
import { mapInTimeSlices } from "../timeSlicing";
import { undeferRequiredClients } from "./database/deferredRecords";
import type { StoredVersion } from "./database/recordTable";
import { attachDependencies } from "./queue/dependencies";
import { listClientIds } from "./queue/queuedAction";
import type { ChangedRecord, Replica } from "./replica";
import { createResendWrite, findLostChanges, findStampGap } from "./resend";
import { verifyRecord } from "./verifyRecord";

function verifyVersion(version: Version): StoredVersion {
	const { kind, record } = version;
	if (!record) return version;
	const isValid = isRecordType(kind) && verifyRecord(kind, record) === record;
	return isValid ? version : { ...version, isUnverified: true };
}

function queueResend({ database, newId }: Replica, write: Write): void {
	const madeAt = Date.parse(write.updatedAt);
	database.queue.addAction({ id: newId(), origin: "resend", madeAt, writes: [write] });
}

function storeVersion(replica: Replica, version: Version): ChangedRecord {
	const { database } = replica;
	const held = database.getVersion(version);
	if (held?.stamp && held.stamp === version.stamp && !findStampGap(database.cursor, held)) {
		return version;
	}
	const received = verifyVersion(version);
	const lostChanges = held && findLostChanges(database.cursor, held, received);
	if (lostChanges) queueResend(replica, lostChanges);
	database.setVersion(received);
	return { kind: version.kind, id: version.id, isNew: !held };
}

/**
 * Replaces the device's copies with the server's `versions`. What the server needs of the replaced
 * copies moves into the queue first. Call it within a transaction.
 */
export async function receiveVersions(
	replica: Replica,
	versions: readonly Version[],
): Promise<ChangedRecord[]> {
	const { database, clock } = replica;
	const deletedClientIds = new Set(
		versions.filter(({ kind, record }) => kind === "clients" && !record).map(({ id }) => id),
	);
	if (deletedClientIds.size > 0) {
		const affectedActions = database.queue
			.listActions()
			.filter(
				(action) =>
					!action.dependencies && listClientIds(action).some((id) => deletedClientIds.has(id)),
			);
		attachDependencies(database, affectedActions);
	}

	const refs = await mapInTimeSlices(clock, versions, (version) => storeVersion(replica, version));
	undeferRequiredClients(database, versions);
	return refs;
}

/** Once a download has ended, moves into the queue each version that it showed the server to lack. */
export async function resendMissingVersions(replica: Replica): Promise<void> {
	const { database, clock } = replica;
	const { cursor } = database;
	for (const [, table] of database.listRecordTables()) {
		const missing = table.listRows().filter((held) => !held.stamp || findStampGap(cursor, held));
		await mapInTimeSlices(clock, missing, (held) => {
			queueResend(replica, createResendWrite(held));
			table.delete(held.id);
		});
	}
}
