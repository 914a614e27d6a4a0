import { randomUUID } from "node:crypto";
import type { Transaction } from "sequelize";
import { applyActions, type BatchOutcome } from "@halfmoon/domain/sync/applyActions";
import { getRecordKey } from "@halfmoon/domain/sync/version";
import type { ActionRequest, EditDetails, WriteRequest } from "@halfmoon/domain/wire/actions";
import type { BatchResult, WriteResult } from "@halfmoon/domain/wire/messages";
import { findSyncedRange } from "@halfmoon/domain/wire/syncedRange";
import { BookTransaction } from "../../infrastructure/book/bookTransaction";
import { ApiError } from "../apiError";
import type { Dependencies } from "../dependencies";
import { getServerState, toReplyRecord, type BookAccess } from "./bookAccess";
import { createQuotaCheck } from "./quota";

type StoredOutcome = BatchOutcome & Pick<BatchResult, "syncedRange">;

function listActionIds(actions: readonly ActionRequest[]): string[] {
	return actions.flatMap(({ id }) => id ?? []);
}

/** Applies and stores `actions`. The returned versions carry their stamps. */
async function applyToBook(
	{ rows, schemaVersion }: BookAccess,
	actions: readonly ActionRequest[],
	quotaBytes: number,
	transaction: Transaction,
): Promise<StoredOutcome> {
	const book = await BookTransaction.lockBook(rows, transaction);
	if (!book) throw new ApiError("unauthorized");

	const repeatedIds = await book.findAppliedActions(listActionIds(actions));
	const outcome = await applyActions(book, actions, repeatedIds, {
		ownerId: rows.ownerId,
		now: new Date().toISOString(),
		newId: randomUUID,
		callerSchemaVersion: schemaVersion,
		checkQuota: createQuotaCheck(book.storedBytes, quotaBytes),
	});
	const appliedIds = listActionIds(actions.slice(0, outcome.appliedCount));
	const newIds = appliedIds.filter((id) => !repeatedIds.has(id));
	const storedVersions = await book.storeChanges(outcome.changes, newIds);

	const versions = outcome.versions.map(
		(version) => storedVersions.get(getRecordKey(version)) ?? version,
	);
	const syncedRange = findSyncedRange(book.previousHead, { ...outcome, versions });
	return { ...outcome, versions, syncedRange };
}

/** Runs `actions` in one transaction, after the owner's earlier writes in this process. */
function storeActions(
	{ database, quotaBytes }: Dependencies,
	access: BookAccess,
	actions: readonly ActionRequest[],
): Promise<StoredOutcome> {
	return database.connectionQueue.runExclusive(`write/${access.caller.ownerId}`, () =>
		database.sequelize.transaction((transaction) =>
			applyToBook(access, actions, quotaBytes, transaction),
		),
	);
}

export async function writeBatch(
	dependencies: Dependencies,
	access: BookAccess,
	actions: readonly ActionRequest[],
): Promise<BatchResult> {
	const { appliedCount, error, versions, syncedRange } = await storeActions(
		dependencies,
		access,
		actions,
	);
	return { appliedCount, error, versions, syncedRange, ...getServerState(access.caller) };
}

/** A `PUT` or `DELETE`: a batch of one write, whose rejection is the request's. */
export async function writeRecord(
	dependencies: Dependencies,
	access: BookAccess,
	request: WriteRequest,
	{ actionId, ...edit }: Partial<EditDetails> = {},
): Promise<WriteResult> {
	const action = { id: actionId, writes: [{ ...request, ...edit }] };
	const outcome = await storeActions(dependencies, access, [action]);
	if (outcome.error) {
		const { code, fields, serverTime } = outcome.error;
		throw new ApiError(code, { fields, serverTime });
	}
	const [version] = outcome.versions;
	// The action id was used before, for another record.
	if (!version) throw new ApiError("invalid", { fields: { "edit.actionId": "invalid" } });

	const applied = outcome.merges[0]?.applied ?? false;
	const replaced = applied ? outcome.merges[0]?.stored : undefined;
	return {
		id: version.id,
		applied,
		updatedAt: version.updatedAt,
		record: toReplyRecord(version, access.caller),
		fieldTimes: version.fieldTimes,
		stamp: version.stamp,
		replaced: replaced ? toReplyRecord(replaced, access.caller) : null,
		replacedAt: replaced?.updatedAt ?? null,
		...getServerState(access.caller),
	} as WriteResult;
}
