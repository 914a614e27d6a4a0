import { findRecord } from "@halfmoon/domain/book/book";
import { invertChanges, type Change, type Planner } from "@halfmoon/domain/book/changes";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import { toShownChanges, toStoredChanges } from "@halfmoon/domain/clientMerges/storedChanges";
import { listDifferingFields } from "@halfmoon/domain/sync/fieldGroups";
import { restoreUnknownFields } from "@halfmoon/domain/sync/unknownData";
import {
	getRecordKey,
	getTimeAfter,
	type FieldValues,
	type Version,
} from "@halfmoon/domain/sync/version";
import { mapInTimeSlices } from "../timeSlicing";
import { NotDownloadedError } from "./errors";
import { createWrite } from "./queue/createWrite";
import type { QueuedWrite } from "./queue/queuedAction";
import { mergeRejectedActions, retryActions } from "./queue/rejections";
import type { Replica } from "./replica";
import { runPlanner } from "./runPlanner";
import { getCorrectedNow } from "./serverClock";

const DOWNLOAD_WAIT_MS = 4_000;

export interface CommitOptions {
	/** An import: each record is an action of its own, sent after the owner's other edits. */
	bulk?: boolean;
	onProgress?(fraction: number): void;
}

export type CommitOutcome<PlanError> =
	{ ok: true; undo: Change[] } | { ok: false; error: PlanError };

function toDerivedVersion({ kind, id, derivedRecord }: Change): Version | undefined {
	if (!derivedRecord) return undefined;
	return {
		kind,
		id,
		record: { ...derivedRecord },
		updatedAt: derivedRecord.updatedAt,
		fieldTimes: null,
	};
}

/** Leaves out the changes that change nothing. All writes of an action share one time. */
async function createWrites(
	replica: Replica,
	changes: readonly Change[],
	now: Instant,
): Promise<QueuedWrite[]> {
	const lastChanges = [
		...new Map(changes.map((change) => [getRecordKey(change), change])).values(),
	];
	const candidates = await mapInTimeSlices(replica.clock, lastChanges, (change) => {
		const { kind, id } = change;
		const shown = findRecord(replica.book, kind, id) as FieldValues | undefined;
		const record = restoreUnknownFields(shown, change.record) as FieldValues | null;
		const isChanged =
			shown && record ? listDifferingFields(kind, shown, record).length > 0 : shown || record;
		const edit = { kind, id, record };
		const current = replica.getCurrentVersion(edit) ?? toDerivedVersion(change);
		return isChanged ? [{ edit, shown, current }] : [];
	});
	const edits = candidates.flat();
	const time = getTimeAfter(
		now,
		edits.map(({ current }) => current?.updatedAt),
	);
	return mapInTimeSlices(replica.clock, edits, ({ edit, shown, current }) =>
		createWrite(current, edit, time, shown),
	);
}

/** A deleted record comes back as it was stored, not with the fallbacks shown for unknown values. */
function listUndoChanges(
	replica: Replica,
	plan: readonly Change[],
	writes: readonly QueuedWrite[],
): Change[] {
	const changesByKey = new Map(plan.map((change) => [getRecordKey(change), change]));
	const writtenChanges = writes.flatMap((write) => changesByKey.get(getRecordKey(write)) ?? []);
	const deletedKeys = new Set(writes.filter(({ record }) => !record).map(getRecordKey));
	return invertChanges(replica.book, writtenChanges).map((change) =>
		deletedKeys.has(getRecordKey(change))
			? ({ ...change, record: replica.getCurrentVersion(change)?.record ?? null } as Change)
			: change,
	);
}

async function planAndQueue<PlanError>(
	replica: Replica,
	planner: Planner<PlanError>,
	{ bulk, onProgress }: CommitOptions,
): Promise<CommitOutcome<PlanError>> {
	const { clock, database, newId } = replica;
	const { queue } = database;
	const [madeAt, now] = [clock.now(), getCorrectedNow(clock, database)];
	const plan = await runPlanner(replica, planner, { now, newId });
	if ("error" in plan) return { ok: false, error: plan.error };

	const { shownBook } = replica;
	const writes = await createWrites(replica, toStoredChanges(shownBook, plan), now);
	const undo = toShownChanges(shownBook, listUndoChanges(replica, plan, writes));
	const rejectedIds = plan
		.flatMap((change) => queue.listActionsForRecord(change))
		.filter(({ error }) => error)
		.map(({ id }) => id);
	if (writes.length + rejectedIds.length === 0) return { ok: true, undo };

	const queueWrites = async (): Promise<QueuedWrite[]> => {
		const origin = bulk ? "import" : "edit";
		await mapInTimeSlices(clock, bulk ? writes.map((write) => [write]) : [writes], (actionWrites) =>
			queue.addAction({ id: newId(), origin, madeAt, writes: actionWrites }),
		);
		// Saving a rejected record sends it again, even unchanged.
		mergeRejectedActions(queue);
		retryActions(
			queue,
			rejectedIds.flatMap((id) => queue.table.get(id) ?? []),
		);
		return writes;
	};
	await replica.applyTransaction(queueWrites, { onProgress });
	return { ok: true, undo };
}

/** Resolves to true at the replica's next change, or to false after `timeoutMs`. */
function waitForChange(replica: Replica, timeoutMs: number): Promise<boolean> {
	return new Promise((resolve) => {
		const settle = (hasChanged: boolean): void => {
			unsubscribe();
			cancelTimer();
			resolve(hasChanged);
		};
		const unsubscribe = replica.subscribe(() => settle(true));
		const cancelTimer = replica.clock.after(timeoutMs, () => settle(false));
	});
}

/** Runs `planner` on the current book, and puts its changes in the queue on disk, all or none. */
export async function commitPlan<PlanError>(
	replica: Replica,
	planner: Planner<PlanError>,
	options: CommitOptions,
): Promise<CommitOutcome<PlanError>> {
	const deadline = replica.clock.monotonicNow() + DOWNLOAD_WAIT_MS;
	for (;;) {
		try {
			return await replica.runExclusive(() => planAndQueue(replica, planner, options));
		} catch (error) {
			const remainingMs = deadline - replica.clock.monotonicNow();
			const mayRetry = error instanceof NotDownloadedError && remainingMs > 0;
			if (!mayRetry || !(await waitForChange(replica, remainingMs))) throw error;
		}
	}
}
