import type { ApiClient } from "../services/api/apiClient";
import type { Authorized } from "../services/api/authorizer";
import { ignoreStorageError, StorageError } from "../services/storage/storageError";
import type { StoredBook } from "../services/storage/storedBooks";
import { planPutBack } from "../services/sync/lostEdits";
import { queueEdits } from "../services/sync/queueEdits";
import { entryKeyOf } from "../services/sync/queueEntry";
import { readHistory, readRecent } from "../services/sync/reading";
import { createRemote } from "../services/sync/remote";
import { Replica } from "../services/sync/replica";
import { correctedNow } from "../services/sync/serverClock";
import { SyncLoop } from "../services/sync/syncLoop";
import type { Clock } from "../services/sync/timing";
import { keyOf, type RecordRef } from "../services/sync/versions";
import type { AppStore } from "./appStore.types";
import { setIfChanged, showReplica, type Stores } from "./stores";

type Edits = Pick<AppStore, "commit" | "discardRefused" | "putBack" | "dismissLost">;

/** The signed-in owner's book, from signing in until the session ends. */
export interface OpenBook extends Edits {
	loop: SyncLoop;
	/** After this, nothing that the session had begun reaches the disk or the stores. */
	close(): Promise<void>;
}

export interface BookSetting {
	api: ApiClient;
	clock: Clock;
	stores: Stores;
	newId(): string;
}

export async function openBook(
	{ api, clock, stores, newId }: BookSetting,
	stored: StoredBook,
	authorized: Authorized,
): Promise<OpenBook> {
	const { queue, lost } = stored.files;
	let isOpen = true;

	const replica: Replica = new Replica(stored, clock, () => showReplica(stores, replica));
	await readRecent(replica);
	replica.publish();

	const wholeBook = readHistory(replica).catch(ignoreStorageError);
	const remote = createRemote(api, authorized, (reached) => {
		if (isOpen) setIfChanged(stores.sync, { offline: !reached });
	});
	const loop = new SyncLoop(replica, remote, wholeBook);

	async function review(change: () => RecordRef[]): Promise<void> {
		await wholeBook;
		await replica.update(change);
		if (replica.storageFull) throw new StorageError();
	}

	const book: OpenBook = {
		loop,

		async commit(planner, options = {}) {
			await wholeBook;
			return replica.inTurn(async () => {
				const now = new Date(correctedNow(replica)).toISOString();
				const plan = planner(replica.book, { now, newId });
				if ("error" in plan) return { ok: false, error: plan.error };

				const undo = await queueEdits(replica, plan, options);
				if (undo.length > 0) void loop.sync();
				return { ok: true, undo };
			});
		},

		discardRefused: (edit) =>
			review(() => {
				for (const entry of queue.all()) {
					if (entry.problems && keyOf(entry.edit) === keyOf(edit)) queue.remove(entryKeyOf(entry));
				}
				return [edit];
			}),

		async putBack(edit) {
			const outcome = await book.commit((current) => planPutBack(current, edit));
			if (outcome.ok) await book.dismissLost(edit).catch(ignoreStorageError);
			return outcome;
		},

		dismissLost: ({ key }) =>
			review(() => {
				lost.remove(key);
				return [];
			}),

		close() {
			isOpen = false;
			loop.stop();
			return replica.close();
		},
	};
	return book;
}
