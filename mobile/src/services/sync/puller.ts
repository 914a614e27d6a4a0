import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Page } from "@halfmoon/domain/wire/messages";
import { mergeVersion } from "./merge";
import type { Remote } from "./remote";
import type { Replica } from "./replica";
import { itemsOf, readItem } from "./replies";
import { correctClock } from "./serverClock";
import { keyOf, type Version } from "./versions";

/**
 * A pull from the start, on a device that already holds records, checks them off as they come. It
 * lives in memory only, so after a restart it begins again.
 */
interface RollCall {
	since: Instant | null;
	unseen: Set<string>;
}

export class Puller {
	private rollCall: RollCall | null = null;

	constructor(
		private readonly replica: Replica,
		private readonly remote: Remote,
	) {}

	/** Pulls one page, and says whether there are more. */
	async pullPage(): Promise<boolean> {
		const { files, clock } = this.replica;
		const since = this.rollCall?.since ?? files.cursor.since;
		const sentAt = clock.now();
		const page = await this.remote.pull(since);
		const receivedAt = clock.now();
		// A head behind the cursor reveals a rollback that kept its epoch, such as a failover.
		const wasRestored =
			since !== null && (page.epoch !== files.cursor.epoch || page.syncedAt < since);

		await this.replica.update(() => {
			correctClock(this.replica, { serverTime: page.serverTime, sentAt, receivedAt });
			if (wasRestored) {
				this.rollCall = null;
				files.rewind();
				return [];
			}
			if (since === null) this.beginRollCall();
			return this.takePage(page, since === null);
		});
		return wasRestored || page.hasMore;
	}

	private beginRollCall(): void {
		const { files, book } = this.replica;
		const unseen = new Set(files.records.keys());
		unseen.delete(keyOf({ kind: "owner", id: book.owner.id }));
		this.rollCall = unseen.size > 0 ? { since: null, unseen } : null;
	}

	private async takePage(page: Page, isFirst: boolean): Promise<Version[]> {
		const { files } = this.replica;
		const versions: Version[] = [];
		await this.replica.forEach(itemsOf(page), (item) => {
			const version = readItem(item);
			if (!version) return;
			const key = keyOf(version);
			versions.push(version);
			mergeVersion(files, version);
			this.rollCall?.unseen.delete(key);
			if (files.records.get(key)?.updatedAt !== version.updatedAt) this.resend(key);
		});

		if (this.rollCall && page.hasMore) {
			this.rollCall.since = page.syncedAt;
		} else {
			await this.replica.forEach([...(this.rollCall?.unseen ?? [])], (key) => this.resend(key));
			this.rollCall = null;
			files.moveCursor({ since: page.syncedAt });
		}
		this.noteProgress(page, isFirst, versions.length);
		return versions;
	}

	private noteProgress({ epoch, hasMore, total }: Page, isFirst: boolean, count: number): void {
		const { files, clock } = this.replica;
		const { download } = files.cursor;
		files.moveCursor({ epoch });
		if (!hasMore) {
			files.moveCursor({ download: null, lastSyncAt: new Date(clock.now()).toISOString() });
		} else if (download) {
			const before = isFirst ? { received: 0, total: total ?? null } : download;
			const received = Math.min(before.received + count, before.total ?? Infinity);
			files.moveCursor({ download: { ...before, received } });
		}
	}

	/** Queues a version that the server has forgotten, with its own `updatedAt`. */
	private resend(key: string): void {
		const { records, queue } = this.replica.files;
		const edit = records.get(key);
		if (!edit) return;
		const [revision, madeAt] = [queue.lastNumber, Date.parse(edit.updatedAt)];
		queue.put({ edit, revision, origin: "resend", madeAt, base: null, earlier: [] });
	}
}
