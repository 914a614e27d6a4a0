import type { Owner } from "@halfmoon/domain/records/owner";
import type { SessionGrant } from "@halfmoon/domain/wire/messages";
import type { StoredBook } from "../storage/storedBooks";
import { mergeVersion } from "./merge";
import { keyOf, versionOf } from "./versions";

/** True if a server restore dropped the account `previous`, and `grant` is for its replacement. */
export function isReplacementAccount(grant: SessionGrant, previous: Owner): boolean {
	const { owner, restoreGaps = [] } = grant;
	return (
		owner.email === previous.email &&
		restoreGaps.some(({ start, end }) => start < previous.createdAt && previous.createdAt < end)
	);
}

/** Dated 1 ms after sign-up, so the settings replace the defaults but no later edit. */
function copySettings(source: StoredBook, { id, createdAt }: Owner): Owner {
	const queued = source.files.queue.get(keyOf({ kind: "owner", id: source.owner.id }));
	const updatedAt = new Date(Date.parse(createdAt) + 1).toISOString();
	return { ...source.owner, ...queued?.edit.record, id, createdAt, updatedAt };
}

/** Copies `source` into `target` on disk. The next pull queues every record that the server lacks. */
export async function copyBook(source: StoredBook, target: StoredBook): Promise<void> {
	const { records, queue, lost } = source.files;
	const { files } = target;
	const settings = versionOf("owner", copySettings(source, target.owner));

	await files.readRecords(files.records.unread);
	// Opening `source` already read its owner record, so `read` returns only the collections.
	for (const version of [settings, ...(await records.read())]) mergeVersion(files, version);
	for (const entry of queue.all()) {
		if (entry.edit.kind !== "owner") files.queue.put({ ...entry, revision: 0 });
	}
	for (const edit of lost.all()) {
		if (edit.lost.kind !== "owner") files.lost.put(edit);
	}
	files.rewind();
	await files.save();
}
