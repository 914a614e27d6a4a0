import { ignoreStorageError } from "../storage/storageError";
import { Puller } from "./puller";
import { Pusher } from "./pusher";
import type { Remote } from "./remote";
import type { Replica } from "./replica";
import { backoffMs, takeTurns, type InTurn } from "./timing";

const POLL_MS = 10_000;
/** So many failed writes mean that the trouble is the server's, not the entries'. */
const FAILURES_PER_ROUND = 30;

/** Decides when to sync. One round runs at a time, and within it pulls and pushes alternate. */
export class SyncLoop {
	private readonly puller: Puller;
	private readonly pusher: Pusher;
	private readonly inTurn: InTurn = takeTurns();
	private nextRound: Promise<void> | null = null;
	private cancelTimer: (() => void) | undefined;
	private running = false;
	private inFront = true;
	private failedRounds = 0;
	private pullFailed = false;
	private skipBackoff = false;

	constructor(
		private readonly replica: Replica,
		remote: Remote,
		private readonly wholeBook: Promise<void>,
	) {
		this.puller = new Puller(replica, remote);
		this.pusher = new Pusher(replica, remote);
	}

	start(inFront: boolean): void {
		this.running = true;
		this.inFront = inFront;
		void this.syncNow();
	}

	stop(): void {
		this.running = false;
		this.cancelTimer?.();
	}

	setForeground(inFront: boolean): void {
		if (inFront === this.inFront) return;
		this.inFront = inFront;
		if (inFront) void this.syncNow();
		else this.schedule();
	}

	/** Runs a round without waiting out any backoff. */
	syncNow(): Promise<void> {
		this.skipBackoff = true;
		return this.sync();
	}

	/** Runs a round once the present one has ended. Calls made meanwhile share it. */
	sync(): Promise<void> {
		return (this.nextRound ??= this.inTurn(async () => {
			await this.wholeBook;
			this.nextRound = null;
			this.cancelTimer?.();
			try {
				this.failedRounds = (await this.round()) ? 0 : this.failedRounds + 1;
			} catch (error) {
				// The book was closed under the round.
				ignoreStorageError(error);
			} finally {
				this.schedule();
			}
		}));
	}

	/**
	 * The pull goes first, so that an edit knows what it is about to overwrite even if its own reply
	 * is lost. Says whether the round got through.
	 */
	private async round(): Promise<boolean> {
		const { queue } = this.replica.files;
		// Writes that failed for want of a connection were not at fault.
		if (this.skipBackoff || this.pullFailed) this.pusher.forgetFailures();
		this.skipBackoff = false;

		let failuresLeft = FAILURES_PER_ROUND;
		while (this.running) {
			const hasMore = await this.puller.pullPage().catch(() => null);
			this.pullFailed = hasMore === null;
			if (!this.running) break;

			// A new edit ends the batch, so that it can go ahead of the rest.
			const { lastNumber } = queue;
			const allowed = this.pullFailed ? 1 : failuresLeft;
			const batch = await this.pusher.pushBatch(
				(failures) => this.running && failures < allowed && queue.lastNumber === lastNumber,
			);
			failuresLeft -= batch.failures;
			if (this.pullFailed || failuresLeft <= 0) return false;
			if (!hasMore && !this.pusher.hasUntried()) break;
		}
		return true;
	}

	private schedule(): void {
		this.cancelTimer?.();
		const dueMs = this.pusher.nextDueMs();
		if (!this.running || (!this.inFront && dueMs === Infinity)) return;

		const pollMs = this.inFront && !this.pullFailed ? POLL_MS : Infinity;
		const retryMs = this.failedRounds > 0 ? backoffMs(this.failedRounds) : dueMs;
		this.cancelTimer = this.replica.clock.after(Math.min(pollMs, retryMs), () => void this.sync());
	}
}
