import { hasCode, type ApiError } from "../api/errors";
import { ignoreStorageError } from "../storage/storageError";
import { mergeAnswer, stillQueued } from "./merge";
import { entryKeyOf, type QueueEntry } from "./queueEntry";
import type { Remote } from "./remote";
import type { Replica } from "./replica";
import type { Answer } from "./replies";
import { correctClock, type ClockReading } from "./serverClock";
import { backoffMs } from "./timing";
import { stamp } from "./versions";

const WRITES_IN_FLIGHT = 6;
/** Replies are stored and shown a batch at a time. */
const BATCH_SIZE = 120;
/** The server takes no version further ahead of its clock than this. */
const LONGEST_LEAD_MS = 5 * 60_000;

interface Batch {
	answered: [QueueEntry, Answer][];
	refused: [QueueEntry, ApiError][];
	ahead: [QueueEntry, ClockReading][];
	failed: QueueEntry[];
}

interface Retry {
	revision: number;
	failures: number;
	failedAt: number;
}

export class Pusher {
	private readonly retries = new Map<string, Retry>();

	constructor(
		private readonly replica: Replica,
		private readonly remote: Remote,
	) {}

	forgetFailures(): void {
		this.retries.clear();
	}

	/** How long until an entry is due to be sent: Infinity when none is waiting. */
	nextDueMs(): number {
		return this.waiting().reduce((least, entry) => Math.min(least, this.dueInMs(entry)), Infinity);
	}

	hasUntried(): boolean {
		return this.waiting().some((entry) => !this.retryOf(entry));
	}

	/** Sends a batch of the entries that are due, for as long as `mayGoOn` agrees. */
	async pushBatch(mayGoOn: (failures: number) => boolean): Promise<{ failures: number }> {
		const due = await this.replica.inTurn(() => this.nextBatch());
		const batch: Batch = { answered: [], refused: [], ahead: [], failed: [] };
		const unsent = [...due];
		const work = async (): Promise<void> => {
			for (let entry = unsent.shift(); entry; entry = unsent.shift()) {
				await this.send(entry, batch);
				if (!mayGoOn(batch.failed.length)) return;
			}
		};
		await Promise.all(Array.from({ length: WRITES_IN_FLIGHT }, work));

		if (due.length > 0) {
			await this.replica.update(async () => {
				await this.settle(batch);
				return due.map(({ edit }) => edit);
			});
		}
		return { failures: batch.failed.length };
	}

	private waiting(): QueueEntry[] {
		return this.replica.files.queue.all().filter(({ problems }) => !problems);
	}

	/** The owner's own edits go first, and entries that have failed go last. */
	private nextBatch(): QueueEntry[] {
		const ranks: [QueueEntry[], QueueEntry[], QueueEntry[]] = [[], [], []];
		for (const entry of this.waiting()) {
			if (this.dueInMs(entry) > 0) continue;
			ranks[this.retryOf(entry) ? 2 : entry.origin === "owner" ? 0 : 1].push(entry);
		}
		return ranks.flatMap((rank) => rank.slice(0, BATCH_SIZE));
	}

	private retryOf(entry: QueueEntry): Retry | undefined {
		const retry = this.retries.size > 0 ? this.retries.get(entryKeyOf(entry)) : undefined;
		return retry?.revision === entry.revision ? retry : undefined;
	}

	private dueInMs(entry: QueueEntry): number {
		const retry = this.retryOf(entry);
		if (!retry) return 0;
		// The clock may have been set back since.
		const waited = Math.abs(this.replica.clock.now() - retry.failedAt);
		return Math.max(0, backoffMs(retry.failures) - waited);
	}

	private async send(entry: QueueEntry, batch: Batch): Promise<void> {
		const { clock } = this.replica;
		const sentAt = clock.now();
		try {
			batch.answered.push([entry, await this.remote.write(entry.edit)]);
		} catch (error) {
			const serverTime = hasCode(error, "clock_ahead") && error.serverTime;
			if (hasCode(error, "invalid", "too_large")) batch.refused.push([entry, error]);
			else if (!serverTime || entry.origin === "resend") batch.failed.push(entry);
			else batch.ahead.push([entry, { serverTime, sentAt, receivedAt: clock.now() }]);
		}
	}

	private async settle({ answered, refused, ahead, failed }: Batch): Promise<void> {
		const { files, clock } = this.replica;
		for (const [sent, answer] of answered) {
			mergeAnswer(files, sent, answer);
			this.retries.delete(entryKeyOf(sent));
		}
		for (const [sent, { fields }] of refused) {
			const entry = stillQueued(files, sent);
			const problems = Object.keys(fields).length > 0 ? fields : { body: "invalid" as const };
			if (entry) files.queue.put({ ...entry, problems });
		}
		// On disk before it is resent: corrected again after a restart, it could beat a later edit.
		const corrected = ahead.flatMap(([sent, reading]) => this.withTimeCorrected(sent, reading));
		await files.queue.putNow(corrected).catch(ignoreStorageError);

		// A corrected entry has a new revision, which this backoff does not hold.
		for (const entry of [...failed, ...ahead.map(([sent]) => sent)]) {
			const failures = (this.retryOf(entry)?.failures ?? 0) + 1;
			const { revision } = entry;
			this.retries.set(entryKeyOf(entry), { revision, failures, failedAt: clock.now() });
		}
	}

	private withTimeCorrected(sent: QueueEntry, reading: ClockReading): QueueEntry[] {
		const { files } = this.replica;
		correctClock(this.replica, reading);
		const entry = stillQueued(files, sent);
		if (!entry) return [];

		const serverTime = Date.parse(reading.serverTime);
		const earlier = entry.earlier.filter(
			({ updatedAt }) => Date.parse(updatedAt) <= serverTime + LONGEST_LEAD_MS,
		);
		const time = Math.min(entry.madeAt + files.cursor.clockOffset, serverTime);
		const edit = stamp(entry.edit, time, [entry.base, ...earlier]);
		if (edit.updatedAt >= entry.edit.updatedAt) return [];
		return [{ ...entry, edit, earlier, revision: files.queue.lastNumber + 1 }];
	}
}
