import type { Owner } from "@halfmoon/domain/records/owner";
import { getTimeAfter, type Version } from "@halfmoon/domain/sync/version";
import type { SessionGrant } from "@halfmoon/domain/wire/messages";
import type { BookDatabase } from "./database/bookDatabase";
import { restartDownload } from "./database/cursor";
import type { StoredVersion } from "./database/recordTable";
import type { StoredBook } from "./database/storedBooks";

/** True if a server restore dropped the account `previous`, and `grant` is for its replacement. */
export function isReplacementAccount(grant: SessionGrant, previous: Owner): boolean {
	const { owner, restoreGaps = [] } = grant;
	return (
		owner.email === previous.email &&
		restoreGaps.some(({ start, end }) => start < previous.createdAt && previous.createdAt < end)
	);
}

/** Dated 1 ms after sign-up, so the settings replace the defaults but no later edit. */
function copySettings({ owner, database }: StoredBook, { id, createdAt }: Owner): Version {
	const ref = { kind: "owner", id: owner.id } as const;
	const current = database.queue.overlayWrites(ref, database.getVersion(ref));
	const updatedAt = getTimeAfter(createdAt, [createdAt]);
	const record = { ...owner, ...current?.record, id, createdAt, updatedAt };
	return { kind: "owner", id, updatedAt, record, fieldTimes: null };
}

async function loadAllVersions(database: BookDatabase): Promise<StoredVersion[]> {
	const tables = database.listRecordTables().map(([, table]) => table);
	for (const table of tables) await table.loadPartitions();
	return tables.flatMap((table) => table.listRows());
}

/** True if a loaded partition could not be read, so that a copy would lack its records. */
export function hasUnreadableRecords({ database }: StoredBook): boolean {
	return database.listRecordTables().some(([, table]) => table.listDamagedPartitions().length > 0);
}

/** Copies `source` into `target` on disk. The next download resends what the server lacks. */
export async function copyBook(source: StoredBook, target: StoredBook): Promise<void> {
	const { database } = target;
	const records = (await loadAllVersions(source.database)).filter(({ kind }) => kind !== "owner");
	await loadAllVersions(database);

	await database.store.runTransaction(() => {
		for (const version of [copySettings(source, target.owner), ...records]) {
			const isLater = version.updatedAt > (database.getVersion(version)?.updatedAt ?? "");
			if (isLater) database.setVersion({ ...version, stamp: undefined });
		}
		for (const action of source.database.queue.listActions()) {
			const writes = action.writes.filter(({ kind }) => kind !== "owner");
			database.queue.addAction({ ...action, writes, error: undefined });
		}
		database.updateCursor({
			download: restartDownload(database.cursor.download, { mayResend: true }),
			hasLostEdits: database.hasLostEdits() || source.database.hasLostEdits(),
		});
	});
}
