import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { WaitResult } from "@halfmoon/domain/wire/messages";
import type { ApiClient } from "../api/apiClient";
import type { Authorized } from "../api/authorizer";
import { isRequestError } from "../api/errors";
import { getBackoffMs } from "../backoff";
import type { Logger } from "../logger";
import { createMutex, type RunExclusive } from "../mutex";
import { ConnectivityMonitor } from "./connectivity";
import type { BookDatabase } from "./database/bookDatabase";
import { BookClosedError, ServerOutdatedError } from "./errors";
import { Puller } from "./puller";
import { Pusher } from "./pusher";
import { Remote } from "./remote";
import type { Replica } from "./replica";
import { recordServerSchemaVersion } from "./serverVersion";

/** After this many failed batches in a round, the fault is taken to be the server's. */
const MAX_FAILED_BATCHES = 30;
/** During a long upload, new changes are still pulled after this many batches. */
const BATCHES_PER_PULL = 8;

export interface SyncLoopDependencies {
	api: ApiClient;
	authorized: Authorized;
	logger: Logger;
	/** Resolves once the whole book is loaded from disk. */
	hydration: Promise<void>;
	onConnectivityChange(isReachable: boolean): void;
	/** A long poll has confirmed that nothing is new. */
	onUpToDate(): void;
}

/** Whether the long poll that waited from `since` calls for a round. */
function isRoundNeeded(
	{ cursor, store }: BookDatabase,
	since: Instant,
	result: WaitResult,
): boolean {
	// The changes may be this device's own, which a round has pulled meanwhile.
	if (result.hasChanges) return cursor.since === since;
	return store.hasDeferredChanges || result.schemaVersion !== cursor.serverSchemaVersion;
}

/**
 * Decides when to sync. One round runs at a time, and has one pull or push in flight, so each reply
 * is newer than the one before. Between rounds a long poll, which carries no data, waits for changes.
 */
export class SyncLoop {
	private readonly connectivity: ConnectivityMonitor;
	private readonly remote: Remote;
	// The first round creates these two, which keeps their modules out of the launch.
	private puller: Puller | undefined;
	private pusher: Pusher | undefined;
	private readonly runExclusive: RunExclusive = createMutex();
	private pendingRound: Promise<void> | null = null;
	private cancelRetryTimer: (() => void) | undefined;
	private isRunning = false;
	private isForeground = true;
	private isLongPolling = false;
	private roundFailureCount = 0;
	private longPollFailureCount = 0;
	/** Counts as unreachable, even if pulls are answered. */
	private isPushFailing = false;
	/** False until a pull has shown the server's epoch, schema version and clock to be current. */
	private isServerKnown = false;

	constructor(
		private readonly replica: Replica,
		private readonly dependencies: SyncLoopDependencies,
	) {
		const { api, authorized, onConnectivityChange } = dependencies;
		this.connectivity = new ConnectivityMonitor(api, replica.clock, {
			onChange: (isReachable) => onConnectivityChange(isReachable && !this.isPushFailing),
			onRecovery: () => {
				this.isServerKnown = false;
				this.remote.abortPendingRequests();
				void this.syncNow();
			},
		});
		this.remote = new Remote(api, authorized, this.connectivity);
	}

	start(isForeground: boolean): void {
		this.isRunning = true;
		this.isForeground = isForeground;
		this.connectivity.setEnabled(isForeground);
		void this.syncNow();
	}

	stop(): void {
		this.isRunning = false;
		this.isServerKnown = false;
		this.connectivity.setEnabled(false);
		this.cancelRetryTimer?.();
		this.remote.abortPendingRequests();
	}

	setForeground(isForeground: boolean): void {
		if (isForeground === this.isForeground) return;
		this.isForeground = isForeground;
		this.connectivity.setEnabled(isForeground && this.isRunning);
		if (isForeground) void this.syncNow();
		// The system would close its connection, which must not count as a failure.
		else this.remote.abortLongPoll();
	}

	/** Runs a round without waiting out any backoff. */
	syncNow(): Promise<void> {
		this.pusher?.resetBackoff();
		return this.requestRound();
	}

	/** Runs a round once the current one has ended. Calls made meanwhile share it. Never rejects. */
	requestRound(): Promise<void> {
		this.pendingRound ??= this.runExclusive(async () => {
			await this.dependencies.hydration;
			this.pendingRound = null;
			this.cancelRetryTimer?.();
			try {
				this.scheduleRound(await this.runRound());
				void this.runLongPoll();
			} catch (error) {
				this.handleFailure(error, ++this.roundFailureCount);
			}
		});
		return this.pendingRound;
	}

	/** Resolves to the delay until the next round is due, which is Infinity if nothing failed. */
	private async runRound(): Promise<number> {
		const { database, clock } = this.replica;
		const puller = (this.puller ??= new Puller(this.replica, this.remote));
		const pusher = (this.pusher ??= new Pusher(this.replica, this.remote));
		let failedBatchCount = 0;
		let retryAt = Infinity;
		let hasNewChanges = true;
		while (this.isRunning) {
			const mayPush = failedBatchCount < MAX_FAILED_BATCHES;
			let hasMoreToPush = this.isPushFailing || this.hasUnsentActions();
			if (this.isServerKnown && mayPush) {
				hasMoreToPush = await this.pushBatches(pusher).catch((error: unknown) => {
					if (!isRequestError(error)) throw error;
					this.isPushFailing = true;
					failedBatchCount++;
					return true;
				});
				// Read before the pull, during which a retry may fall due.
				retryAt = clock.monotonicNow() + pusher.getRetryDelayMs();
			}
			if (!this.isRunning) break;

			const queueRevision = database.queue.table.revision;
			const wasDownloading = database.cursor.download !== null;
			const head = await puller.pullPages(
				hasNewChanges,
				() => this.isRunning && !this.hasUnsentActions(),
			);
			// Actions that failed while the server was unreachable were not at fault.
			if (!this.isServerKnown) pusher.resetBackoff();
			this.isServerKnown = true;
			hasNewChanges = head !== database.cursor.since;
			// A download holds some actions back until it has brought their records.
			hasMoreToPush ||=
				database.queue.table.revision !== queueRevision ||
				(wasDownloading && this.hasUnsentActions());
			if (!hasNewChanges && !(mayPush && hasMoreToPush) && !database.cursor.download) break;
		}
		if (failedBatchCount >= MAX_FAILED_BATCHES) return getBackoffMs(++this.roundFailureCount);
		this.roundFailureCount = 0;
		return Math.max(0, retryAt - clock.monotonicNow());
	}

	/** Resolves to true if the queue may hold more to send. */
	private async pushBatches(pusher: Pusher): Promise<boolean> {
		for (let count = 0; count < BATCHES_PER_PULL && this.isRunning; count++) {
			const hasSentBatch = await pusher.pushBatch();
			this.isPushFailing &&= pusher.getRetryDelayMs() < Infinity;
			if (!hasSentBatch) return false;
		}
		return true;
	}

	private async runLongPoll(): Promise<void> {
		if (this.isLongPolling) return;
		this.isLongPolling = true;
		try {
			for (;;) {
				const { since } = this.replica.database.cursor;
				if (!since || !this.isRunning || !this.isForeground || !this.isServerKnown) return;
				const result = await this.remote.waitForChanges(since);
				if (!result) continue;
				this.longPollFailureCount = 0;
				if (!result.hasChanges) this.dependencies.onUpToDate();
				await this.runExclusive(() => undefined);
				if (isRoundNeeded(this.replica.database, since, result)) await this.requestRound();
			}
		} catch (error) {
			// A round that has failed meanwhile has scheduled the retry already.
			if (this.isServerKnown || !isRequestError(error)) {
				this.handleFailure(error, ++this.longPollFailureCount);
			}
		} finally {
			this.isLongPolling = false;
		}
	}

	private handleFailure(error: unknown, failureCount: number): void {
		if (error instanceof BookClosedError) return;
		if (error instanceof ServerOutdatedError) this.recordOutdatedServer(error);
		else if (!isRequestError(error)) this.dependencies.logger.error("Sync failed", error);
		this.isServerKnown = false;
		this.scheduleRound(getBackoffMs(failureCount));
	}

	private hasUnsentActions(): boolean {
		return this.replica.database.queue.listActions().some(({ error }) => !error);
	}

	private recordOutdatedServer({ schemaVersion }: ServerOutdatedError): void {
		const { replica } = this;
		const update = replica.applyServerChanges(() => {
			recordServerSchemaVersion(replica.database, schemaVersion);
			return [];
		});
		update.catch((error: unknown) => this.handleFailure(error, ++this.roundFailureCount));
	}

	/** In the background, only unsent actions are worth a timer. */
	private scheduleRound(delayMs: number): void {
		this.cancelRetryTimer?.();
		if (!this.isRunning || delayMs === Infinity || !(this.isForeground || this.hasUnsentActions()))
			return;
		this.cancelRetryTimer = this.replica.clock.after(delayMs, () => void this.requestRound());
	}
}
