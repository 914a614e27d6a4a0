import type { Instant } from "@halfmoon/domain/calendar/interval";
import { isRecordType, type Collection } from "@halfmoon/domain/records/collections";
import { getRecordKey, type Version, type Write } from "@halfmoon/domain/sync/version";
import {
	MAX_BODY_BYTES,
	type ActionRequest,
	type WriteRequest,
} from "@halfmoon/domain/wire/actions";
import type { BatchResult, Page, ServerState, WaitResult } from "@halfmoon/domain/wire/messages";
import { LONG_POLL_MS, type PullQuery } from "@halfmoon/domain/wire/pullQuery";
import type { ApiClient } from "../api/apiClient";
import type { Authorized } from "../api/authorizer";
import { hasCode, UnreachableError } from "../api/errors";
import type { ConnectivityMonitor } from "./connectivity";
import { ServerOutdatedError } from "./errors";
import { measureWrite } from "./queue/batchSize";
import type { QueuedAction } from "./queue/queuedAction";
import { readVersion } from "./readPage";
import { MIN_SERVER_SCHEMA_VERSION } from "./serverVersion";

/** The errors that are an action's own. Any other failure is retried with backoff. */
const REJECTION_CODES = [
	"invalid",
	"too_large",
	"clock_ahead",
	"client_missing",
	"server_outdated",
	"quota_exceeded",
] as const;

export type PushResult = Pick<
	BatchResult,
	"appliedCount" | "error" | "versions" | "syncedRange"
> & {
	epoch?: string;
};

function toWriteRequest(write: Version & Partial<Write>): WriteRequest {
	const { kind, id, updatedAt, record, fieldTimes, changedFields, base } = write;
	return { kind, id, updatedAt, record, fieldTimes, changedFields: changedFields?.slice(), base };
}

function toActionRequest({ id, writes, dependencies }: QueuedAction): ActionRequest {
	return {
		id,
		writes: writes.map(toWriteRequest),
		dependencies: dependencies?.map(toWriteRequest),
	};
}

/** The write of a batch that a `PUT` or `DELETE` can carry. */
function findSingleWrite([action, ...otherActions]: readonly QueuedAction[]): Write | undefined {
	const [write, ...otherWrites] = action?.writes ?? [];
	if (!write || otherActions.length + otherWrites.length > 0 || action?.dependencies)
		return undefined;
	return isRecordType(write.kind) && measureWrite(write) < MAX_BODY_BYTES ? write : undefined;
}

/** The server, as one session's sync sees it. */
export class Remote {
	private readonly pendingRequests = new Set<AbortController>();
	private longPollController: AbortController | undefined;

	constructor(
		private readonly api: ApiClient,
		private readonly authorized: Authorized,
		private readonly connectivity: ConnectivityMonitor,
	) {}

	pullPage(query: PullQuery): Promise<Page> {
		return this.sendRequest((token, signal) => this.api.sync(token, query, signal));
	}

	/** Resolves once the server has changes after `since` or the wait times out, or to null if aborted. */
	async waitForChanges(since: Instant): Promise<WaitResult | null> {
		const controller = new AbortController();
		this.longPollController = controller;
		try {
			return await this.sendRequest(
				(token, signal) => this.api.waitForChanges(token, since, signal),
				LONG_POLL_MS,
				controller,
			);
		} catch (error) {
			if (controller.signal.aborted) return null;
			throw error;
		}
	}

	abortLongPoll(): void {
		this.longPollController?.abort();
	}

	async pushActions(actions: readonly QueuedAction[]): Promise<PushResult> {
		const write = findSingleWrite(actions);
		try {
			const result = write
				? await this.sendWrite(actions[0]?.id ?? "", write)
				: await this.sendRequest((token, signal) =>
						this.api.writeBatch(token, actions.map(toActionRequest), signal),
					);
			requireVersions(actions, result);
			return result;
		} catch (error) {
			if (actions.length > 1 || !hasCode(error, ...REJECTION_CODES)) throw error;
			const { code, fields, serverTime } = error;
			const record = write && { kind: write.kind, id: write.id };
			return { appliedCount: 0, versions: [], error: { code, fields, serverTime, record } };
		}
	}

	/** Their connections may be dead, and a new request is quicker than their timeouts. */
	abortPendingRequests(): void {
		for (const controller of this.pendingRequests) controller.abort();
	}

	private async sendWrite(actionId: string, write: Write): Promise<PushResult> {
		const { kind, id, updatedAt, record, fieldTimes, base } = write;
		const edit = { actionId, fieldTimes, changedFields: [...write.changedFields], base };
		const result = await this.sendRequest((token, signal) =>
			record
				? this.api.put(token, kind, { ...record, id, updatedAt, edit }, signal)
				: this.api.delete(token, kind as Collection, { id, updatedAt, edit }, signal),
		);
		if (result.id !== id || result.record === undefined) throw new UnreachableError();
		const version = result.record
			? readVersion(kind, { ...result.record, fieldTimes: result.fieldTimes, stamp: result.stamp })
			: {
					kind,
					id: result.id,
					updatedAt: result.updatedAt,
					record: null,
					fieldTimes: null,
					stamp: result.stamp,
				};
		return { appliedCount: 1, versions: [version], epoch: result.epoch };
	}

	private async sendRequest<Reply extends ServerState>(
		request: (token: string, signal: AbortSignal) => Promise<Reply>,
		expectedMs: number = 0,
		controller: AbortController = new AbortController(),
	): Promise<Reply> {
		const reportEnd = this.connectivity.watchRequest(expectedMs);
		this.pendingRequests.add(controller);
		let reply: Reply;
		try {
			reply = await this.authorized((token) => request(token, controller.signal));
		} catch (error) {
			reportEnd(controller.signal.aborted ? undefined : hasCode(error, ...REJECTION_CODES));
			throw error;
		} finally {
			this.pendingRequests.delete(controller);
		}
		reportEnd(true);
		if (reply.schemaVersion < MIN_SERVER_SCHEMA_VERSION)
			throw new ServerOutdatedError(reply.schemaVersion);
		return reply;
	}
}

/** An action leaves the queue only if the reply holds each of its records. */
function requireVersions(
	actions: readonly QueuedAction[],
	{ appliedCount, error, versions }: PushResult,
): void {
	const keys = new Set(versions.map(getRecordKey));
	const writes = actions.slice(0, appliedCount).flatMap((action) => action.writes);
	const isComplete = writes.every((write) => keys.has(getRecordKey(write)));
	if (!isComplete || (appliedCount === 0 && !error)) throw new UnreachableError();
}
