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

/** A change that alters its record, with the record's state before it. */
interface Edit extends Pick<Version, "kind" | "id" | "record"> {
	change: Change;
	shown: FieldValues | undefined;
	current: Version | undefined;
}

function toEdit(replica: Replica, change: Change): Edit | undefined {
	const { kind, id } = change;
	const shown = findRecord(replica.book, kind, id) as FieldValues | undefined;
	const record = restoreUnknownFields(shown, change.record) as FieldValues | null;
	const isChanged =
		shown && record ? listDifferingFields(kind, shown, record).length > 0 : shown || record;
	if (!isChanged) return undefined;
	const current = replica.getCurrentVersion(change) ?? toDerivedVersion(change);
	return { kind, id, record, change, shown, current };
}

/** Takes the last change to each record, and leaves out those that change nothing. */
async function listEdits(replica: Replica, changes: readonly Change[]): Promise<Edit[]> {
	const lastChanges = new Map<string, Change>();
	for (const change of changes) lastChanges.set(getRecordKey(change), change);
	const edits = await mapInTimeSlices(replica.clock, [...lastChanges.values()], (change) =>
		toEdit(replica, change),
	);
	return edits.filter((edit) => edit !== undefined);
}

/** All writes of an action share one time. */
function createWrites(
	{ clock }: Replica,
	edits: readonly Edit[],
	now: Instant,
): Promise<QueuedWrite[]> {
	const time = getTimeAfter(
		now,
		edits.map(({ current }) => current?.updatedAt),
	);
	return mapInTimeSlices(clock, edits, (edit) => createWrite(edit.current, edit, time, edit.shown));
}

/** A deleted record comes back as it was stored, not with the fallbacks shown for unknown values. */
function listUndoChanges({ book }: Replica, edits: readonly Edit[]): Change[] {
	const changes = edits.map(({ change }) => change);
	return invertChanges(book, changes).map((inverse, index) => {
		const edit = edits[index];
		return edit?.record
			? inverse
			: ({ ...inverse, record: edit?.current?.record ?? null } as Change);
	});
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
	const edits = await listEdits(replica, toStoredChanges(shownBook, plan));
	const writes = await createWrites(replica, edits, now);
	const undo = toShownChanges(shownBook, listUndoChanges(replica, edits));
	const rejectedIds = plan
		.filter(({ id }) => queue.hasWritesTo(id))
		.flatMap((change) => queue.listActionsForRecord(change))
		.filter(({ error }) => error)
		.map(({ id }) => id);
	if (writes.length + rejectedIds.length === 0) return { ok: true, undo };

	const queueWrites = async (): Promise<[]> => {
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
		return [];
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
