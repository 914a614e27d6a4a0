import { groupBy } from "../book/groupBy";
import type { Interval } from "../calendar/interval";
import type { SyncConflict } from "../records/conflict";
import type { PendingMerge } from "./clientIntegrity";
import { differsInGroup, findFieldGroups, listFieldGroups } from "./fieldGroups";
import { listUnseenGroups } from "./merge";
import type { ServerContext } from "./validateWrite";
import { createTombstone, getTimeAfter, getTypedRecord, type Version } from "./version";
import type { WorkingSet } from "./workingSet";

function toConflictVersion(conflict: SyncConflict): Version {
	const { id, updatedAt } = conflict;
	return { kind: "conflicts", id, updatedAt, record: { ...conflict }, fieldTimes: null };
}

/**
 * True if `merge` makes `conflict` redundant, because its writer had seen the conflict's values and
 * carried them on. Several offline edits of one field so end as one conflict.
 */
function isSuperseded(conflict: SyncConflict, { write, stored, loss }: PendingMerge): boolean {
	if (!write || write.kind !== conflict.recordType || write.id !== conflict.recordId) return false;
	const { record } = conflict;
	if (!record) return loss?.record === null;

	const unseenGroups = listUnseenGroups(record, write);
	const storedRecord = stored?.record;
	if (!storedRecord) return unseenGroups.length === 0;

	const changedGroups = write.record
		? findFieldGroups(write.kind, write.changedFields)
		: listFieldGroups(write.kind);
	const heldGroups = findFieldGroups(write.kind, conflict.fields).filter((group) =>
		differsInGroup(record, storedRecord, group),
	);
	return (
		heldGroups.length > 0 &&
		heldGroups.every((group) => changedGroups.includes(group) && !unseenGroups.includes(group))
	);
}

/** An empty list stands for the whole record. */
function combineLostFields(a: readonly string[], b: readonly string[]): string[] {
	return a.length === 0 || b.length === 0 ? [] : [...new Set([...a, ...b])];
}

/** Adds a conflict to `records` for each loss in `merges`, and deletes those that it supersedes. */
export async function recordConflicts(
	records: WorkingSet,
	actionId: string,
	merges: readonly PendingMerge[],
	{ now, newId }: ServerContext,
): Promise<void> {
	const lostMerges = merges.filter(({ loss }) => loss);
	if (lostMerges.length === 0) return;

	const conflictsByRecord = groupBy(
		await records.listConflicts(lostMerges.map((merge) => merge.version.id)),
		({ record }) => record?.recordId,
	);
	for (const merge of lostMerges) {
		const { version, loss } = merge;
		let fields = loss?.fields ?? [];
		for (const stored of conflictsByRecord.get(version.id) ?? []) {
			const conflict = getTypedRecord("conflicts", stored);
			if (conflict?.reason !== "concurrentEdit" || !isSuperseded(conflict, merge)) continue;
			records.set(createTombstone(stored, getTimeAfter(now, [stored.updatedAt])));
			// The record may come back from an older copy, which would lack the earlier edits too.
			if (!version.record) fields = combineLostFields(conflict.fields, fields);
		}
		records.set(
			toConflictVersion({
				id: newId(),
				reason: "concurrentEdit",
				actionId,
				recordType: version.kind,
				recordId: version.id,
				record: loss?.record ?? null,
				fields: [...fields],
				occurredAt: now,
				updatedAt: now,
			}),
		);
	}
}

/** Tells the owner that a restore dropped the writes within `gap` that no device still holds. */
export function createRestoreNotice(ownerId: string, gap: Interval, id: string): Version {
	return toConflictVersion({
		id,
		reason: "serverRestore",
		actionId: id,
		recordType: "owner",
		recordId: ownerId,
		record: null,
		fields: [],
		occurredAt: gap.start,
		updatedAt: gap.end,
	});
}
