import type { Instant } from "@halfmoon/domain/calendar/interval";
import { getTimeAfter } from "@halfmoon/domain/sync/version";
import type { Page } from "@halfmoon/domain/wire/messages";
import { pageLimits, type PullQuery } from "@halfmoon/domain/wire/pullQuery";
import type { BookDatabase } from "./database/bookDatabase";
import { restartDownload, type Cursor, type Download } from "./database/cursor";
import { prepareNextLaunch } from "./hydration";
import { listPageVersions } from "./readPage";
import { receiveVersions, resendMissingVersions } from "./receiveVersions";
import type { Remote } from "./remote";
import type { ChangedRecord, Replica } from "./replica";
import { correctClockOffset, getCorrectedNow } from "./serverClock";
import { recordServerSchemaVersion } from "./serverVersion";
import { TransferSize } from "./transferSize";
import { getMonthStart } from "./utcMonths";

/** The times are the device's clock. */
interface PageReply {
	page: Page;
	sentAt: number;
	receivedAt: number;
}

/** False if `page` shows a new change or a rollback. */
function isServerUnchanged({ since, epoch }: Cursor, page: Page): boolean {
	return (since ?? page.head) === page.head && (epoch ?? page.epoch) === page.epoch;
}

/** Restarts the download if `page` shows that the server was rolled back. Returns true if so. */
function detectRollback(database: BookDatabase, { epoch, head, stampGaps }: Page): boolean {
	const { cursor } = database;
	const { since } = cursor;
	// A head behind the cursor reveals a rollback that kept its epoch, such as a failover.
	const failoverGaps =
		since && head < since ? [{ start: head, end: getTimeAfter(since, [since]) }] : [];
	if (epoch === cursor.epoch && failoverGaps.length === 0) return false;

	const isFirstPage = cursor.epoch === null;
	database.updateCursor({
		epoch,
		stampGaps: [...stampGaps, ...failoverGaps],
		since: failoverGaps.length > 0 ? head : since,
		download: isFirstPage ? cursor.download : restartDownload(cursor.download, { mayResend: true }),
	});
	return !isFirstPage;
}

/** The download after `page`, or null once it has ended. */
function advanceDownload(download: Download, page: Page, versionCount: number): Download | null {
	const total = download.total ?? page.total ?? null;
	const next = {
		...download,
		total,
		received: Math.min(download.received + versionCount, total ?? Infinity),
	};
	if (page.hasMore) return { ...next, since: page.syncedAt };
	return download.phase === "recent" ? { ...next, phase: "history", since: null } : null;
}

export class Puller {
	private readonly pageSize = new TransferSize(
		pageLimits.defaultBytes,
		pageLimits.minBytes,
		pageLimits.maxBytes,
	);

	constructor(
		private readonly replica: Replica,
		private readonly remote: Remote,
	) {}

	/**
	 * Pulls a page of new changes if `preferChanges` or no download is running, or else pages of the
	 * download for as long as `shouldContinue` allows. Returns the head of the last page.
	 */
	pullPages(preferChanges: boolean, shouldContinue: () => boolean): Promise<Instant> {
		const { since, download } = this.replica.database.cursor;
		return download && !(preferChanges && since)
			? this.pullDownloadPages(download, shouldContinue)
			: this.pullChanges(since);
	}

	private async pullChanges(since: Instant | null): Promise<Instant> {
		const reply = await this.requestPage({ since: since ?? undefined });
		const { syncedAt, head } = reply.page;
		await this.storePage(reply, () => this.replica.database.updateCursor({ since: syncedAt }));
		return head;
	}

	/** Requests each page while it stores the one before, so one request is still in flight at most. */
	private async pullDownloadPages(
		download: Download,
		shouldContinue: () => boolean,
	): Promise<Instant> {
		const { database, clock } = this.replica;
		const now = new Date(getCorrectedNow(clock, database));
		// The previous UTC month covers the start of this one in every time zone.
		const recentFrom = download.recentFrom ?? getMonthStart(now, -1);
		const range =
			download.phase === "recent" ? { datedFrom: recentFrom } : { datedBefore: recentFrom };

		let reply = await this.requestPage({ ...range, since: download.since ?? undefined });
		while (
			reply.page.hasMore &&
			isServerUnchanged(database.cursor, reply.page) &&
			shouldContinue()
		) {
			const nextReply = this.requestPage({ ...range, since: reply.page.syncedAt });
			// Its failure is thrown below, once this page is stored.
			nextReply.catch(() => undefined);
			await this.storeDownloadPage(reply, recentFrom);
			reply = await nextReply;
		}
		await this.storeDownloadPage(reply, recentFrom);
		if (!database.cursor.download) await prepareNextLaunch(this.replica);
		return reply.page.head;
	}

	private storeDownloadPage(reply: PageReply, recentFrom: Instant): Promise<void> {
		const { database } = this.replica;
		const { page } = reply;
		return this.storePage(reply, async (versionCount) => {
			const { download } = database.cursor;
			if (!download) return;
			const since = database.cursor.since ?? page.head;
			const next = advanceDownload({ ...download, recentFrom }, page, versionCount);
			if (!next && since < page.head) {
				// A record may have moved between the phases, so new changes are pulled before it ends.
				database.updateCursor({ download: { ...download, since: page.syncedAt } });
				return;
			}
			if (!next) await resendMissingVersions(this.replica);
			database.updateCursor({ since, download: next });
		});
	}

	private async requestPage(query: PullQuery): Promise<PageReply> {
		const { pageSize } = this;
		const { clock } = this.replica;
		const sentAt = clock.now();
		const page = await this.remote
			.pullPage({ ...query, maxBytes: pageSize.bytes })
			.catch((error: unknown) => {
				pageSize.recordFailure();
				throw error;
			});
		const receivedAt = clock.now();
		if (page.hasMore) pageSize.recordDuration(receivedAt - sentAt);
		return { page, sentAt, receivedAt };
	}

	private storePage(
		{ page, sentAt, receivedAt }: PageReply,
		advanceCursor: (versionCount: number) => void | Promise<void>,
	): Promise<void> {
		const { replica } = this;
		const { database } = replica;
		const isHistoryPage = page.hasMore && database.cursor.download?.phase === "history";
		const storeVersions = async (): Promise<ChangedRecord[]> => {
			correctClockOffset(database, { serverTime: page.serverTime, sentAt, receivedAt });
			recordServerSchemaVersion(database, page.schemaVersion);
			if (detectRollback(database, page)) return [];

			const versions = listPageVersions(page);
			const refs = await receiveVersions(replica, versions);
			await advanceCursor(versions.length);
			const { since, download } = database.cursor;
			if (since === page.head && !download) {
				database.updateCursor({ lastSyncAt: new Date(receivedAt).toISOString() });
			}
			return refs;
		};
		return replica.applyServerChanges(storeVersions, { delaysNotification: isHistoryPage });
	}
}
