import { getTable } from "@halfmoon/domain/book/book";
import { collections } from "@halfmoon/domain/records/collections";
import type { ApiClient } from "../services/api/apiClient";
import type { Authorized } from "../services/api/authorizer";
import type { Clock } from "../services/clock";
import type { Logger } from "../services/logger";
import { commitPlan } from "../services/sync/commit";
import type { StoredBook } from "../services/sync/database/storedBooks";
import { BookClosedError } from "../services/sync/errors";
import { loadHistory, loadRecentRecords } from "../services/sync/hydration";
import { discardRejectedChanges, retryActions } from "../services/sync/queue/rejections";
import { Replica } from "../services/sync/replica";
import { SyncLoop } from "../services/sync/syncLoop";
import type { BookActions } from "./appStore.types";
import { publishReplica } from "./publishReplica";
import { setIfChanged, type Stores } from "./stores";

/** The signed-in owner's book, from signing in until the session ends. */
export interface OpenBook extends BookActions {
	loop: SyncLoop;
	/** After this, nothing that the session had begun reaches the disk or the stores. */
	close(): Promise<void>;
}

export interface BookDependencies {
	api: ApiClient;
	clock: Clock;
	logger: Logger;
	stores: Stores;
	newId(): string;
}

export async function openBook(
	{ api, clock, logger, stores, newId }: BookDependencies,
	stored: StoredBook,
	authorized: Authorized,
): Promise<OpenBook> {
	const { database } = stored;
	const { queue } = database;
	let isOpen = true;

	function logUnlessClosed(message: string): (error: unknown) => void {
		return (error) => {
			if (!(error instanceof BookClosedError)) logger.error(message, error);
		};
	}

	const replica = new Replica(stored, clock, newId);
	await loadRecentRecords(replica);
	replica.subscribe(() => publishReplica(stores, replica));
	replica.notifyListeners();

	const loop = new SyncLoop(replica, {
		api,
		authorized,
		logger,
		hydration: loadHistory(replica).catch(logUnlessClosed("Loading the book failed")),
		onConnectivityChange(isReachable) {
			if (isOpen) setIfChanged(stores.sync, { offline: !isReachable });
		},
		onUpToDate() {
			if (isOpen) stores.sync.setState({ lastSyncAt: new Date(clock.now()).toISOString() });
		},
	});

	async function updateQueue(changeQueue: () => void): Promise<void> {
		await replica.runExclusive(() =>
			replica.applyTransaction(() => {
				changeQueue();
				return [];
			}),
		);
		void loop.requestRound();
	}

	async function retryRejectedActions(): Promise<void> {
		if (!queue.listActions().some(({ error }) => error)) return;
		await replica.applyServerChanges(() => {
			retryActions(queue, queue.listActions());
			return [];
		});
	}

	return {
		loop,

		async commit(planner, options = {}) {
			const { revision } = queue.table;
			const outcome = await commitPlan(replica, planner, options);
			if (outcome.ok && queue.table.revision !== revision) void loop.requestRound();
			return outcome;
		},

		async syncNow() {
			await retryRejectedActions().catch(logUnlessClosed("Retrying rejected actions failed"));
			await loop.syncNow();
		},

		discardRejectedEdit: ({ actionId }) =>
			updateQueue(() => discardRejectedChanges(queue, actionId)),

		dismissLostEditsNotice: () => updateQueue(() => database.forgetLostEdits()),

		republishBook() {
			const tables = collections.map((name) => [name, getTable(replica.book, name).clone()]);
			replica.book = { ...replica.book, ...Object.fromEntries(tables) };
			stores.book.setState({ book: replica.shownBook });
		},

		close() {
			isOpen = false;
			loop.stop();
			return replica.close();
		},
	};
}
