import type { Instant } from "@halfmoon/domain/calendar/interval";
import { getTimeAfter, type Version } from "@halfmoon/domain/sync/version";
import type { Page } from "@halfmoon/domain/wire/messages";
import { pageLimits, type PullQuery } from "@halfmoon/domain/wire/pullQuery";
import type { BookDatabase } from "./database/bookDatabase";
import { restartDownload, type Download } from "./database/cursor";
import { prepareNextLaunch } from "./hydration";
import { getMonthStart } from "./monthStart";
import { listPageVersions } from "./readPage";
import { receiveVersions, resendMissingVersions } from "./receiveVersions";
import type { Remote } from "./remote";
import type { Replica } from "./replica";
import { correctClockOffset, getCorrectedNow } from "./serverClock";
import { recordServerSchemaVersion } from "./serverVersion";
import { TransferSize } from "./transferSize";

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

	/** Pulls one page: of new changes if `preferChanges` or no download is running. Returns its head. */
	pullPage(preferChanges: boolean): Promise<Instant> {
		const { since, download } = this.replica.database.cursor;
		return download && !(preferChanges && since)
			? this.pullDownloadPage(download)
			: this.pullChanges(since);
	}

	private pullChanges(since: Instant | null): Promise<Instant> {
		return this.fetchPage({ since: since ?? undefined }, (page) =>
			this.replica.database.updateCursor({ since: page.syncedAt }),
		);
	}

	private async pullDownloadPage(download: Download): Promise<Instant> {
		const { database, clock } = this.replica;
		const now = new Date(getCorrectedNow(clock, database));
		// The previous UTC month covers the start of this one in every time zone.
		const recentFrom = download.recentFrom ?? getMonthStart(now, -1);
		const query = {
			since: download.since ?? undefined,
			...(download.phase === "recent" ? { datedFrom: recentFrom } : { datedBefore: recentFrom }),
		};
		const head = await this.fetchPage(query, async (page, versions) => {
			const since = database.cursor.since ?? page.head;
			const next = advanceDownload({ ...download, recentFrom }, page, versions.length);
			if (!next && since < page.head) {
				// A record may have moved between the phases, so new changes are pulled before it ends.
				database.updateCursor({ download: { ...download, since: page.syncedAt } });
				return;
			}
			if (!next) await resendMissingVersions(this.replica);
			database.updateCursor({ since, download: next });
		});
		if (!database.cursor.download) await prepareNextLaunch(this.replica);
		return head;
	}

	private async fetchPage(
		query: PullQuery,
		advanceCursor: (page: Page, versions: readonly Version[]) => void | Promise<void>,
	): Promise<Instant> {
		const { replica, pageSize } = this;
		const { database, clock } = replica;
		const sentAt = clock.now();
		const page = await this.remote
			.pullPage({ ...query, maxBytes: pageSize.bytes })
			.catch((error: unknown) => {
				pageSize.recordFailure();
				throw error;
			});
		const receivedAt = clock.now();
		if (page.hasMore) pageSize.recordDuration(receivedAt - sentAt);

		await replica.applyServerChanges(async () => {
			correctClockOffset(database, { serverTime: page.serverTime, sentAt, receivedAt });
			recordServerSchemaVersion(database, page.schemaVersion);
			if (detectRollback(database, page)) return [];

			const versions = listPageVersions(page);
			const refs = await receiveVersions(replica, versions);
			await advanceCursor(page, versions);
			const { since, download } = database.cursor;
			if (since === page.head && !download) {
				database.updateCursor({ lastSyncAt: new Date(receivedAt).toISOString() });
			}
			return refs;
		});
		return page.head;
	}
}
