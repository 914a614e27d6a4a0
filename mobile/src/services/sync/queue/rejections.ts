import {
	buildFieldTimes,
	copyFieldGroups,
	findFieldGroups,
	getFieldTime,
	getTopLevelField,
	listDifferingFields,
} from "@halfmoon/domain/sync/fieldGroups";
import { getRecordKey } from "@halfmoon/domain/sync/version";
import type { ActionErrorBody } from "@halfmoon/domain/wire/messages";
import type { ActionQueue } from "./actionQueue";
import { splitByBatchLimit } from "./batchSize";
import type { QueuedAction, QueuedWrite } from "./queuedAction";

/** One write with the effect of `first` and then `second`, both of one record. */
function combineWrites(first: QueuedWrite, second: QueuedWrite): QueuedWrite {
	const { kind } = first;
	if (typeof first.base !== "object")
		return second.record ? { ...second, base: first.base } : second;

	const base = { ...(typeof second.base === "object" && second.base), ...first.base };
	if (!second.record) return { ...second, base };
	if (!first.record) {
		return { ...second, base, changedFields: listDifferingFields(kind, base, second.record) };
	}
	const secondGroups = findFieldGroups(kind, second.changedFields);
	const firstGroups = findFieldGroups(kind, first.changedFields).filter(
		(group) => !secondGroups.includes(group),
	);
	return {
		...second,
		base,
		changedFields: [...new Set([...first.changedFields, ...second.changedFields])],
		record: copyFieldGroups(kind, second.record, first.record, firstGroups),
		fieldTimes: buildFieldTimes(kind, second.updatedAt, (group) =>
			getFieldTime(firstGroups.includes(group) ? first : second, group),
		),
	};
}

function combineActions(first: QueuedAction, second: QueuedAction): QueuedAction {
	const writes = new Map(first.writes.map((write) => [getRecordKey(write), write]));
	for (const write of second.writes) {
		const earlier = writes.get(getRecordKey(write));
		writes.set(getRecordKey(write), earlier ? combineWrites(earlier, write) : write);
	}
	const dependenciesByKey = new Map(
		[first, second]
			.flatMap(({ dependencies = [] }) => dependencies)
			.map((dependency) => [getRecordKey(dependency), dependency]),
	);
	for (const key of writes.keys()) dependenciesByKey.delete(key);
	const dependencies = (first.dependencies ?? second.dependencies) && [
		...dependenciesByKey.values(),
	];
	// A corrected client keeps her place in the queue, ahead of the bookings made for her meanwhile.
	const correctsOnlyClients =
		writes.size === first.writes.length &&
		second.writes.every(({ kind, record }) => kind === "clients" && record);
	const { sequence } = correctsOnlyClients ? first : second;
	return { ...second, sequence, writes: [...writes.values()], dependencies, error: undefined };
}

function findNextActionOnRecords(
	queue: ActionQueue,
	action: QueuedAction,
): QueuedAction | undefined {
	const keys = new Set(action.writes.map(getRecordKey));
	const isShared = action.writes.some((write) => queue.listActionsForRecord(write).length > 1);
	if (!isShared) return undefined;
	const actions = queue.listActions();
	return actions
		.slice(actions.indexOf(action) + 1)
		.find(({ writes }) => writes.some((write) => keys.has(getRecordKey(write))));
}

/**
 * Merges each rejected action into the next action on any of its records, which may have corrected
 * it, so that the two are sent as one.
 */
export function mergeRejectedActions(queue: ActionQueue): void {
	for (const { id } of queue.listActions().filter(({ error }) => error)) {
		const rejected = queue.table.get(id);
		const next = rejected?.error && findNextActionOnRecords(queue, rejected);
		if (!next) continue;
		const combined = combineActions(rejected, next);
		if (splitByBatchLimit(combined.writes).length > 1) continue;
		queue.table.delete(id);
		queue.table.set(combined);
	}
}

/** An invalid dependency is not the owner's edit, so the action is sent again without it. */
export function recordRejection(
	queue: ActionQueue,
	action: QueuedAction,
	error: ActionErrorBody,
): void {
	const invalidKey = error.code === "invalid" && error.record && getRecordKey(error.record);
	const dependencies = action.dependencies?.filter(
		(dependency) => getRecordKey(dependency) !== invalidKey,
	);
	if (dependencies?.length !== action.dependencies?.length) {
		queue.table.set({ ...action, dependencies });
		return;
	}
	queue.table.set({ ...action, error });
	mergeRejectedActions(queue);
}

export function retryActions(queue: ActionQueue, actions: readonly QueuedAction[]): void {
	for (const action of actions) {
		if (action.error) queue.table.set({ ...action, error: undefined });
	}
}

/** `write` without its changes to `invalidPaths`, or undefined if nothing valid is left of it. */
function revertInvalidFields(
	write: QueuedWrite,
	invalidPaths: readonly string[],
): QueuedWrite | undefined {
	const { kind, record, base } = write;
	if (!record || typeof base !== "object") return undefined;
	const invalidGroups = findFieldGroups(kind, invalidPaths.map(getTopLevelField));
	const changedFields = write.changedFields.filter((path) => !invalidGroups.flat().includes(path));
	if (changedFields.length === 0 || changedFields.length === write.changedFields.length)
		return undefined;
	const original = { ...record, ...base };
	return {
		...write,
		changedFields,
		record: copyFieldGroups(kind, record, original, invalidGroups),
	};
}

/** The changed fields of `write` that a discard reverts. Empty for a creation or a deletion. */
export function listDiscardedFields(write: QueuedWrite, invalidPaths: readonly string[]): string[] {
	if (typeof write.base !== "object") return [];
	const keptFields = revertInvalidFields(write, invalidPaths)?.changedFields ?? [];
	return write.changedFields.filter((path) => !keptFields.includes(path));
}

/**
 * Drops the least that the server's error allows: the fields that it names, else the record that it
 * names, else the whole action. The rest is sent again.
 */
export function discardRejectedChanges(queue: ActionQueue, actionId: string): void {
	const action = queue.table.get(actionId);
	if (!action?.error) return;
	const { record, fields = {} } = action.error;
	const writes = action.writes.flatMap((write) => {
		if (!record) return [];
		if (getRecordKey(write) !== getRecordKey(record)) return write;
		return revertInvalidFields(write, Object.keys(fields)) ?? [];
	});
	if (writes.length > 0) queue.table.set({ ...action, writes, error: undefined });
	else queue.table.delete(actionId);
}
