import type { ApiClient } from "../api/apiClient";
import type { Authorized } from "../api/authorizer";
import { ApiError, UnreachableError } from "../api/errors";
import { getBackoffMs } from "../backoff";
import type { Logger } from "../logger";
import { createMutex, type RunExclusive } from "../mutex";
import { ConnectivityMonitor } from "./connectivity";
import { BookClosedError, ServerOutdatedError } from "./errors";
import { Puller } from "./puller";
import { Pusher } from "./pusher";
import { Remote } from "./remote";
import type { Replica } from "./replica";
import { recordServerSchemaVersion } from "./serverVersion";

/** After this many failed batches in a round, the fault is taken to be the server's. */
const MAX_FAILED_BATCHES = 10;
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

function isRequestError(error: unknown): boolean {
	return error instanceof UnreachableError || error instanceof ApiError;
}

/**
 * Decides when to sync. One round runs at a time, and has one pull or push in flight, so each reply
 * is newer than the one before. Between rounds a long poll, which carries no data, waits for changes.
 */
export class SyncLoop {
	private readonly connectivity: ConnectivityMonitor;
	private readonly remote: Remote;
	private readonly puller: Puller;
	private readonly pusher: Pusher;
	private readonly runExclusive: RunExclusive = createMutex();
	private pendingRound: Promise<void> | null = null;
	private cancelRetryTimer: (() => void) | undefined;
	private isRunning = false;
	private isForeground = true;
	private isLongPolling = false;
	private failureCount = 0;
	/** False until a pull has shown the server's epoch, schema version and clock to be current. */
	private isServerKnown = false;

	constructor(
		private readonly replica: Replica,
		private readonly dependencies: SyncLoopDependencies,
	) {
		const { api, authorized, onConnectivityChange } = dependencies;
		this.connectivity = new ConnectivityMonitor(api, replica.clock, {
			onChange: onConnectivityChange,
			onRecovery: () => {
				this.remote.abortPendingRequests();
				void this.syncNow();
			},
		});
		this.remote = new Remote(api, authorized, this.connectivity);
		this.puller = new Puller(replica, this.remote);
		this.pusher = new Pusher(replica, this.remote);
	}

	start(isForeground: boolean): void {
		this.isRunning = true;
		this.isForeground = isForeground;
		this.connectivity.setEnabled(isForeground);
		void this.syncNow();
	}

	stop(): void {
		this.isRunning = false;
		this.connectivity.setEnabled(false);
		this.cancelRetryTimer?.();
		this.remote.abortPendingRequests();
	}

	setForeground(isForeground: boolean): void {
		if (isForeground === this.isForeground) return;
		this.isForeground = isForeground;
		this.connectivity.setEnabled(isForeground && this.isRunning);
		if (isForeground) void this.syncNow();
	}

	/** Runs a round without waiting out any backoff. */
	syncNow(): Promise<void> {
		this.pusher.resetBackoff();
		return this.requestRound();
	}

	/** Runs a round once the current one has ended. Calls made meanwhile share it. Never rejects. */
	requestRound(): Promise<void> {
		this.pendingRound ??= this.runExclusive(async () => {
			await this.dependencies.hydration;
			this.pendingRound = null;
			this.cancelRetryTimer?.();
			try {
				await this.runRound();
				if (!this.isForeground) this.failureCount = 0;
				this.scheduleRound(this.pusher.getRetryDelayMs());
				void this.runLongPoll();
			} catch (error) {
				this.handleFailure(error);
			}
		});
		return this.pendingRound;
	}

	private async runRound(): Promise<void> {
		const { database } = this.replica;
		let failedBatchCount = 0;
		let hasNewChanges = true;
		while (this.isRunning) {
			let hasMoreToPush = true;
			if (this.isServerKnown) {
				hasMoreToPush = await this.pushBatches().catch((error: unknown) => {
					if (!isRequestError(error) || ++failedBatchCount >= MAX_FAILED_BATCHES) throw error;
					return true;
				});
			}
			if (!this.isRunning) return;

			const queueRevision = database.queue.table.revision;
			const head = await this.puller.pullPage(hasNewChanges);
			// Actions that failed while the server was unreachable were not at fault.
			if (!this.isServerKnown) this.pusher.resetBackoff();
			this.isServerKnown = true;
			hasNewChanges = head !== database.cursor.since;
			hasMoreToPush ||= database.queue.table.revision !== queueRevision;
			if (!hasNewChanges && !hasMoreToPush && !database.cursor.download) return;
		}
	}

	/** Resolves to true if the queue may hold more to send. */
	private async pushBatches(): Promise<boolean> {
		for (let count = 0; count < BATCHES_PER_PULL && this.isRunning; count++) {
			if (!(await this.pusher.pushBatch())) return false;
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
				const hasChanges = await this.remote.waitForChanges(since);
				this.failureCount = 0;
				if (!hasChanges) this.dependencies.onUpToDate();
				// The changes may be this device's own, which a round has pulled meanwhile.
				await this.runExclusive(() => undefined);
				const { cursor, store } = this.replica.database;
				if (hasChanges ? cursor.since === since : store.hasDeferredChanges)
					await this.requestRound();
			}
		} catch (error) {
			this.handleFailure(error);
		} finally {
			this.isLongPolling = false;
		}
	}

	private handleFailure(error: unknown): void {
		if (error instanceof BookClosedError) return;
		if (error instanceof ServerOutdatedError) this.recordOutdatedServer(error);
		else if (!isRequestError(error)) this.dependencies.logger.error("Sync failed", error);
		this.isServerKnown = false;
		this.failureCount++;
		this.scheduleRound(getBackoffMs(this.failureCount));
	}

	private recordOutdatedServer({ schemaVersion }: ServerOutdatedError): void {
		const { replica } = this;
		const update = replica.applyServerChanges(() => {
			recordServerSchemaVersion(replica.database, schemaVersion);
			return [];
		});
		update.catch((error: unknown) => this.handleFailure(error));
	}

	/** In the background, only unsent actions are worth a timer. */
	private scheduleRound(delayMs: number): void {
		this.cancelRetryTimer?.();
		const hasUnsentActions = this.replica.database.queue.listActions().some(({ error }) => !error);
		if (!this.isRunning || delayMs === Infinity || !(this.isForeground || hasUnsentActions)) return;
		this.cancelRetryTimer = this.replica.clock.after(delayMs, () => void this.requestRound());
	}
}
