import * as field from "../records/fields";
import type { ActionRequest } from "../wire/actions";
import type { ActionErrorBody } from "../wire/messages";
import {
	requireClients,
	resolveClientDeletions,
	type PendingMerge,
	type PendingMerges,
} from "./clientIntegrity";
import { mergeWrite } from "./merge";
import { recordConflicts } from "./recordConflicts";
import { ActionError, findRecordRef, validateWrite, type ServerContext } from "./validateWrite";
import {
	getLatestTime,
	getRecordKey,
	getTypedRecord,
	type RecordRef,
	type Version,
	type Write,
} from "./version";
import { WorkingSet, type RecordSource, type VersionChange } from "./workingSet";

export interface ActionContext extends ServerContext {
	/** The last check of each action, which it rejects by throwing an `ActionError`. */
	checkQuota?(merges: readonly PendingMerge[]): void;
}

export interface BatchOutcome {
	/** How many actions, from the first, are applied or had been before. */
	appliedCount: number;
	/** Why the next action was rejected. The actions after it were not tried. */
	error?: ActionErrorBody;
	/** What the caller must store. */
	changes: VersionChange[];
	/** The resulting version of each record that the applied actions name. */
	versions: Version[];
	/** The outcome of each write that was applied now. */
	merges: PendingMerge[];
}

/** A dependency changes no field: it only competes with a tombstone, at the time of `writes`. */
export function toDependencyWrite(dependency: Version, writes: readonly Write[]): Write {
	const { kind, id, record, fieldTimes } = dependency;
	return {
		kind,
		id,
		record,
		updatedAt: getLatestTime(writes.map(({ updatedAt }) => updatedAt)),
		fieldTimes: fieldTimes ?? { default: dependency.updatedAt },
		changedFields: [],
		base: {},
	};
}

/** True for a client who is missing, and for the appointments that were deleted with her. */
function isDependencyNeeded(records: WorkingSet, dependency: Write): boolean {
	const stored = records.get(dependency);
	if (dependency.kind === "clients") return dependency.record !== null && !stored?.record;
	const appointment = getTypedRecord("appointments", dependency);
	const client = appointment && records.get({ kind: "clients", id: appointment.clientId });
	return (
		client?.record === null && stored?.record === null && stored.updatedAt === client.updatedAt
	);
}

/** Changes `records` only once nothing can reject the action. */
async function applyAction(
	records: WorkingSet,
	action: ActionRequest,
	context: ActionContext,
): Promise<PendingMerge[]> {
	const { now } = context;
	const writes = action.writes.map((request) => validateWrite(records, request, context));
	const dependencies = (action.dependencies ?? [])
		.map((request) => toDependencyWrite(validateWrite(records, request, context), writes))
		.filter((dependency) => isDependencyNeeded(records, dependency));

	const mergesByKey: PendingMerges = new Map();
	for (const write of [...dependencies, ...writes]) {
		const stored = records.get(write);
		mergesByKey.set(getRecordKey(write), { stored, write, ...mergeWrite(stored, write) });
	}
	if (action.id) {
		const hasDependencies = action.dependencies !== undefined;
		await requireClients(records, mergesByKey, { hasDependencies, now });
		await resolveClientDeletions(records, mergesByKey, now);
	}

	const merges = [...mergesByKey.values()];
	context.checkQuota?.(merges);
	for (const { version } of merges) records.set(version);
	if (action.id) await recordConflicts(records, action.id, merges, context);
	return merges;
}

function listWrittenRefs(actions: readonly ActionRequest[], ownerId: string): RecordRef[] {
	return actions
		.flatMap(({ writes, dependencies = [] }) => [...dependencies, ...writes])
		.flatMap((request) => findRecordRef(request, ownerId) ?? []);
}

/** The clients of new appointments and of dependencies, so that one query can read them all. */
function listBookedClientRefs(actions: readonly ActionRequest[]): RecordRef[] {
	return actions
		.flatMap(({ writes, dependencies = [] }) => [
			...dependencies,
			...writes.filter(({ base }) => typeof base === "string"),
		])
		.filter(({ kind }) => kind === "appointments")
		.flatMap(({ record }) => field.id.safeParse(record?.clientId).data ?? [])
		.map((id) => ({ kind: "clients", id }));
}

/**
 * The server's write path, shared by the API and its stand-in. Applies `actions` in order, each
 * whole or not at all, skipping those in `appliedActionIds` and stopping at the first rejected one.
 */
export async function applyActions(
	source: RecordSource,
	actions: readonly ActionRequest[],
	appliedActionIds: ReadonlySet<string>,
	context: ActionContext,
): Promise<BatchOutcome> {
	const records = new WorkingSet(source);
	await records.load([
		...listWrittenRefs(actions, context.ownerId),
		...listBookedClientRefs(actions),
	]);

	const merges: PendingMerge[] = [];
	let appliedCount = 0;
	let error: ActionErrorBody | undefined;
	try {
		for (const action of actions) {
			const isRepeated = action.id !== undefined && appliedActionIds.has(action.id);
			if (!isRepeated) merges.push(...(await applyAction(records, action, context)));
			appliedCount++;
		}
	} catch (thrown) {
		if (!(thrown instanceof ActionError)) throw thrown;
		error = thrown.body;
	}

	const appliedRefs = listWrittenRefs(actions.slice(0, appliedCount), context.ownerId);
	const versions = [...new Set(appliedRefs.flatMap((ref) => records.get(ref) ?? []))];
	return { appliedCount, error, changes: records.listChanges(), versions, merges };
}
