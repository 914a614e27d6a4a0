import type { BookFiles } from "../storage/bookFiles";
import { findLoss, type LostEdit } from "./lostEdits";
import { entryKeyOf, type QueueEntry } from "./queueEntry";
import type { Answer } from "./replies";
import { keyOf, sameVersion, type Version } from "./versions";

function report(files: BookFiles, loss: LostEdit | undefined): void {
	if (loss) files.lost.put(loss);
}

/** One of this device's writes reached the server, over any rival that was there before it. */
function noteLanding(files: BookFiles, entry: QueueEntry, landed: Version): void {
	const { edit, base, rival, earlier } = entry;
	if (rival && rival.updatedAt < landed.updatedAt) {
		report(files, findLoss("anotherDevice", rival, landed, [base]));
	}
	if (landed.updatedAt === edit.updatedAt) return files.queue.remove(keyOf(edit));

	const later = earlier.filter(({ updatedAt }) => updatedAt > landed.updatedAt);
	files.queue.put({ ...entry, base: landed, rival: undefined, earlier: later });
}

/** Tells the record's queued edit, if it has one, of a version that the server has held. */
function tellQueue(files: BookFiles, version: Version, isOwn: boolean): void {
	const entry = files.queue.get(keyOf(version));
	if (!entry) return;
	const { edit, base, rival, earlier } = entry;
	if (isOwn || [edit, ...earlier].some((own) => sameVersion(own, version))) {
		noteLanding(files, entry, version);
	} else if (
		[base, rival].every(
			(known) => !known || (known.updatedAt <= version.updatedAt && !sameVersion(known, version)),
		)
	) {
		files.queue.put({ ...entry, rival: version });
	}
}

/** Takes in the server's version of a record. Only a restored server sends an older one. */
export function mergeVersion(files: BookFiles, version: Version, isOwn: boolean = false): void {
	const held = files.records.get(keyOf(version));
	if (!held || (held.updatedAt <= version.updatedAt && !sameVersion(held, version))) {
		files.records.put(version);
	}
	tellQueue(files, version, isOwn);
}

/** The entry as the queue holds it now, unless it has been settled or edited again. */
export function stillQueued(files: BookFiles, sent: QueueEntry): QueueEntry | undefined {
	const entry = files.queue.get(entryKeyOf(sent));
	return entry?.revision === sent.revision ? entry : undefined;
}

export function mergeAnswer(files: BookFiles, sent: QueueEntry, answer: Answer): void {
	const { applied, kept, replaced } = answer;
	const isEdit = sent.origin !== "resend";
	if (replaced) tellQueue(files, replaced, false);
	mergeVersion(files, kept, applied && isEdit);

	// An edit that landed has left the queue by now, so one that is still there has lost.
	const entry = stillQueued(files, sent);
	if (!entry) return;
	files.queue.remove(entryKeyOf(entry));
	if (isEdit) {
		report(files, findLoss("thisDevice", entry.edit, kept, [entry.base, ...entry.earlier]));
	}
}
