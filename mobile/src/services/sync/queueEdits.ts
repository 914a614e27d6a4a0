import { findRecord } from "@halfmoon/domain/book/book";
import { inverseOf, type Change } from "@halfmoon/domain/book/changes";
import { earlierThan, type QueueEntry } from "./queueEntry";
import type { Replica } from "./replica";
import { correctedNow } from "./serverClock";
import { keyOf, sameValue, stamp } from "./versions";

export interface CommitOptions {
	/** An import: sent after the owner's own edits, and written in steps that let the screen draw. */
	bulk?: boolean;
	onProgress?(fraction: number): void;
}

/**
 * Puts the changes in the queue on disk, all or none, and then in the book. Returns the changes that
 * undo them. Call it within the replica's turn.
 */
export async function queueEdits(
	replica: Replica,
	changes: readonly Change[],
	{ bulk, onProgress }: CommitOptions,
): Promise<Change[]> {
	const { queue, records } = replica.files;
	const [madeAt, now] = [replica.clock.now(), correctedNow(replica)];

	const entries = new Map<string, QueueEntry>();
	await replica.forEach(changes, (change) => {
		const key = keyOf(change);
		const shown = findRecord(replica.book, change.kind, change.id);
		if (sameValue(shown, change.record, ["updatedAt"])) {
			entries.delete(key);
			return;
		}
		const [waiting, held] = [queue.get(key), records.get(key) ?? null];
		entries.set(key, {
			edit: stamp(change, now, [waiting?.edit, held]),
			revision: queue.lastNumber + 1,
			origin: bulk ? "import" : "owner",
			madeAt,
			base: waiting ? waiting.base : held,
			rival: waiting?.rival,
			earlier: waiting ? earlierThan(waiting) : [],
		});
	});
	if (entries.size === 0) return [];

	await queue.putNow([...entries.values()], onProgress);
	const edits = Array.from(entries.values(), ({ edit }) => edit);
	const undo = inverseOf(replica.book, edits);
	await replica.show(edits);
	replica.publish();
	return undo;
}
