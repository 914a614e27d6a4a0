import { declarations } from "@halfmoon/domain/records/collections";
import { applyActions } from "@halfmoon/domain/sync/applyActions";
import { createRestoreNotice } from "@halfmoon/domain/sync/recordConflicts";
import { getRecordKey } from "@halfmoon/domain/sync/version";
import { SCHEMA_VERSION } from "@halfmoon/domain/wire/messages";
import { takeWithinBytes } from "@halfmoon/domain/wire/jsonSize";
import { LONG_POLL_MS, pageLimits } from "@halfmoon/domain/wire/pullQuery";
import { findSyncedRange } from "@halfmoon/domain/wire/syncedRange";
import { ApiError } from "../../mobile/src/services/api/errors";
import { createMutex } from "../../mobile/src/services/mutex";
import { buildPageContents } from "./pageContents";

export const toInstant = (ms) => new Date(ms).toISOString();

export const createApiError = (status, code, details = {}) =>
	new ApiError(status, { code, message: code, ...details });

export function requireValid(result) {
	if (!result.ok) throw createApiError(422, "invalid", { fields: result.errors });
	return result.value;
}

function matchesDateFilter({ kind, record }, { datedFrom, datedBefore }) {
	const date = record?.[declarations[kind]?.dateField];
	if (!date) return record ? !datedBefore : !datedFrom;
	return !(date < datedFrom) && !(date >= datedBefore);
}

/** One owner's rows, written through the same function as the API's. */
export function createMemoryBook(owner, { clock, newId, pageSize }) {
	const runExclusive = createMutex();
	const waiters = new Set<() => void>();
	let state = { head: 0, epoch: newId(), stampGaps: [], rows: new Map(), actionIds: new Set() };

	const listRows = () => [...state.rows.values()];
	const findRows = (kind, matches) =>
		listRows().filter((row) => row.kind === kind && row.record && matches(row.record));
	const getServerState = () => ({
		schemaVersion: book.schemaVersion,
		epoch: state.epoch,
		serverTime: toInstant(clock.now()),
	});

	const source = {
		readVersions: async (refs) => refs.flatMap((ref) => state.rows.get(getRecordKey(ref)) ?? []),
		readClientAppointments: async (id, after) =>
			findRows(
				"appointments",
				({ clientId, start, createdAt }) => clientId === id && (start > after || createdAt > after),
			),
		readConflicts: async (ids) => findRows("conflicts", ({ recordId }) => ids.includes(recordId)),
	};

	function storeVersion(version) {
		state.head = Math.max(clock.now(), state.head + 1);
		state.rows.set(getRecordKey(version), { ...version, stamp: toInstant(state.head) });
		book.wakeWaiters();
	}

	async function writeBatch(actions) {
		const context = {
			ownerId: owner.id,
			now: toInstant(clock.now()),
			newId,
			callerSchemaVersion: SCHEMA_VERSION,
		};
		const outcome = await applyActions(source, actions, state.actionIds, context);
		const previousHead = toInstant(state.head);
		for (const { after } of outcome.changes) storeVersion(after);
		for (const { id } of actions.slice(0, outcome.appliedCount)) state.actionIds.add(id);
		const versions = outcome.versions.map((version) => state.rows.get(getRecordKey(version)));
		const syncedRange = findSyncedRange(previousHead, { ...outcome, versions });
		return { ...outcome, versions, syncedRange };
	}

	const book = {
		/** What replies name. Change it to stand in for an older or newer server. */
		schemaVersion: SCHEMA_VERSION,
		listRows,
		get: (kind, id = owner.id) => state.rows.get(`${kind}/${id}`)?.record,
		/** Stores `record` as it is, without validation or merging. */
		seedRecord: (kind, record) =>
			storeVersion({ kind, id: record.id, updatedAt: record.updatedAt, record, fieldTimes: null }),

		async writeBatch(actions) {
			const { appliedCount, error, versions, syncedRange } = await runExclusive(() =>
				writeBatch(actions),
			);
			return { appliedCount, error, versions, syncedRange, ...getServerState() };
		},

		async writeRecord(write, { actionId, ...edit } = {}) {
			const actions = [{ id: actionId, writes: [{ ...write, ...edit }] }];
			const { error, versions, merges } = await runExclusive(() => writeBatch(actions));
			if (error) throw createApiError(error.code === "invalid" ? 422 : 409, error.code, error);
			const { kind, ...version } = versions[0];
			const applied = merges[0]?.applied ?? false;
			const { record = null, updatedAt = null } = (applied && merges[0].stored) || {};
			return { ...version, applied, replaced: record, replacedAt: updatedAt, ...getServerState() };
		},

		pullPage({ since, maxBytes = pageLimits.defaultBytes, ...dateFilter }) {
			const pending = listRows()
				.filter((row) => row.stamp > (since ?? "") && matchesDateFilter(row, dateFilter))
				.sort((a, b) => (a.stamp < b.stamp ? -1 : 1));
			const versions = takeWithinBytes(pending.slice(0, pageSize), maxBytes);
			const hasMore = versions.length < pending.length;
			return {
				...buildPageContents(versions, owner.id),
				...getServerState(),
				syncedAt: hasMore ? versions.at(-1).stamp : toInstant(state.head),
				hasMore,
				head: toInstant(state.head),
				...(!since && { total: state.rows.size }),
				stampGaps: state.stampGaps,
			};
		},

		async waitForChanges(since) {
			if (toInstant(state.head) === since) {
				await new Promise<void>((resolve) => {
					const wakeWaiter = () => {
						cancelTimer();
						waiters.delete(wakeWaiter);
						resolve();
					};
					const cancelTimer = clock.after(LONG_POLL_MS, wakeWaiter);
					waiters.add(wakeWaiter);
				});
			}
			return { hasChanges: toInstant(state.head) !== since, ...getServerState() };
		},

		wakeWaiters() {
			for (const wakeWaiter of [...waiters]) wakeWaiter();
		},

		/** Returns a function that restores the book as it is now. `keepEpoch` makes that a failover. */
		backUp() {
			const copyState = (from) => ({
				...from,
				rows: new Map(from.rows),
				actionIds: new Set(from.actionIds),
			});
			const backup = copyState(state);
			return ({ keepEpoch = false } = {}) => {
				// A real restore takes long enough for the clock to pass every lost stamp.
				const restoredAt = Math.max(clock.now(), state.head + 1);
				state = copyState(backup);
				if (keepEpoch) return book.wakeWaiters();
				const gap = { start: toInstant(backup.head), end: toInstant(restoredAt) };
				Object.assign(state, {
					epoch: newId(),
					head: restoredAt - 1,
					stampGaps: [...backup.stampGaps, gap],
				});
				storeVersion(createRestoreNotice(owner.id, gap, newId()));
			};
		},
	};
	book.seedRecord("owner", owner);
	return book;
}
