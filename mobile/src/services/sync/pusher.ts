import type { ActionErrorBody } from "@halfmoon/domain/wire/messages";
import { getBackoffMs } from "../backoff";
import { MAX_BATCH_BYTES } from "./queue/batchSize";
import { attachDependencies } from "./queue/dependencies";
import type { QueuedAction } from "./queue/queuedAction";
import { recordRejection } from "./queue/rejections";
import { selectBatch } from "./queue/selectBatch";
import { receiveVersions } from "./receiveVersions";
import type { PushResult, Remote } from "./remote";
import type { Replica } from "./replica";
import { findStampGap } from "./resend";
import { correctClockOffset, correctQueuedTimes } from "./serverClock";
import { TransferSize } from "./transferSize";

const INITIAL_BATCH_BYTES = 64_000;
const MIN_BATCH_BYTES = 250;

interface Retry {
	failureCount: number;
	/** On the monotonic clock. */
	dueAt: number;
}

/** Sends the queue, one batch at a time. */
export class Pusher {
	private readonly batchSize = new TransferSize(
		INITIAL_BATCH_BYTES,
		MIN_BATCH_BYTES,
		MAX_BATCH_BYTES,
	);
	/** By action id: the actions that failed when sent alone, which others may overtake. */
	private readonly retries = new Map<string, Retry>();

	constructor(
		private readonly replica: Replica,
		private readonly remote: Remote,
	) {}

	resetBackoff(): void {
		this.retries.clear();
	}

	/** The time until a failed action is due again, or Infinity if none is waiting. */
	getRetryDelayMs(): number {
		const now = this.replica.clock.monotonicNow();
		const delays = Array.from(this.retries.values(), ({ dueAt }) => dueAt - now);
		return Math.min(Infinity, ...delays.filter((delay) => delay > 0));
	}

	/** Resolves to false if there was nothing to send. Rejects if the batch got no answer. */
	async pushBatch(): Promise<boolean> {
		const { replica, batchSize } = this;
		const { database, clock } = replica;
		const actions = await replica.runExclusive(() => this.selectActions());
		if (actions.length === 0) return false;

		const sentAt = clock.now();
		const result = await this.remote.pushActions(actions).catch((error: unknown) => {
			this.recordFailure(actions);
			throw error;
		});
		const receivedAt = clock.now();
		if (result.error) batchSize.recordFailure();
		else batchSize.recordDuration(receivedAt - sentAt);
		// Until a pull has noticed the restore, the reply would overwrite versions that must be resent.
		if (result.epoch !== undefined && result.epoch !== database.cursor.epoch) return false;

		await replica.applyServerChanges(async () => {
			await this.acknowledgeActions(actions, result);
			const rejected = actions[result.appliedCount];
			if (result.error && rejected) {
				const { serverTime } = result.error;
				if (serverTime) correctClockOffset(database, { serverTime, sentAt, receivedAt });
				this.handleRejection(rejected, result.error);
			}
			return result.versions;
		});
		return true;
	}

	/** Actions that have failed go last, or their retries could starve the ones behind them. */
	private selectActions(): QueuedAction[] {
		const actions = this.replica.database.queue.listActions();
		const { bytes } = this.batchSize;
		const isUntried = (action: QueuedAction): boolean =>
			!this.retries.has(action.id) && this.isReady(action);
		const untried = selectBatch(actions, isUntried, bytes);
		return untried.length > 0
			? untried
			: selectBatch(actions, (action) => this.isReady(action), bytes);
	}

	/** An action on a record that the server may have lost waits until the download has resent that. */
	private isReady({ id, error, writes }: QueuedAction): boolean {
		const { database, clock } = this.replica;
		const retry = this.retries.get(id);
		if (error || (retry && retry.dueAt > clock.monotonicNow())) return false;
		const { cursor } = database;
		const { download } = cursor;
		if (!download) return true;
		return !writes.some((write) => {
			const held = database.getVersion(write);
			return held && (held.stamp ? findStampGap(cursor, held) : download.mayResend);
		});
	}

	/** Smaller and smaller batches isolate an action that always fails, so that it blocks no other. */
	private recordFailure(actions: readonly QueuedAction[]): void {
		const [action] = actions;
		if (action && actions.length === 1) this.delayAction(action.id);
		else this.batchSize.recordFailure();
	}

	private delayAction(id: string): void {
		const failureCount = (this.retries.get(id)?.failureCount ?? 0) + 1;
		const dueAt = this.replica.clock.monotonicNow() + getBackoffMs(failureCount);
		this.retries.set(id, { failureCount, dueAt });
	}

	private async acknowledgeActions(
		actions: readonly QueuedAction[],
		{ appliedCount, versions, syncedRange }: PushResult,
	): Promise<void> {
		const { database } = this.replica;
		const applied = actions.slice(0, appliedCount);
		await receiveVersions(this.replica, versions);
		// If no other device wrote in between, the batch need not be pulled back.
		if (syncedRange?.since === database.cursor.since) {
			database.updateCursor({ since: syncedRange.syncedAt });
		}
		for (const { id } of applied) {
			database.queue.table.delete(id);
			this.retries.delete(id);
		}
	}

	private handleRejection(sent: QueuedAction, error: ActionErrorBody): void {
		const { database } = this.replica;
		const { queue } = database;
		const action = queue.table.get(sent.id);
		if (!action) return;

		if (error.code === "clock_ahead" && error.serverTime) {
			const corrected = correctQueuedTimes(database, error.serverTime);
			if (!corrected.some(({ id }) => id === sent.id)) this.delayAction(sent.id);
			return;
		}
		if (error.code === "client_missing" && !sent.dependencies) {
			if (!action.dependencies) attachDependencies(database, [action]);
			return;
		}
		recordRejection(queue, action, error);
	}
}
