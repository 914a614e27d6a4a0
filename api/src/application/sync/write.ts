import { randomUUID } from "node:crypto";
import { applyActions, type BatchOutcome } from "@halfmoon/domain/sync/applyActions";
import { getRecordKey } from "@halfmoon/domain/sync/version";
import {
	batchLimits,
	type ActionRequest,
	type EditDetails,
	type WriteRequest,
} from "@halfmoon/domain/wire/actions";
import type { BatchResult, WriteResult } from "@halfmoon/domain/wire/messages";
import { BookTransaction } from "../../infrastructure/book/bookTransaction";
import { ApiError } from "../apiError";
import { getServerState, toReplyRecord, type BookAccess } from "./bookAccess";

function listActionIds(actions: readonly ActionRequest[]): string[] {
	return actions.flatMap(({ id }) => id ?? []);
}

/** Applies and stores `actions` in one transaction. The returned versions carry their stamps. */
function storeActions(
	{ rows, schemaVersion }: BookAccess,
	actions: readonly ActionRequest[],
): Promise<BatchOutcome> {
	return rows.tables.sequelize.transaction(async (transaction) => {
		const book = await BookTransaction.lockBook(rows, transaction);
		if (!book) throw new ApiError("unauthorized");

		const repeatedIds = await book.findAppliedActions(listActionIds(actions));
		const outcome = await applyActions(book, actions, repeatedIds, {
			ownerId: rows.ownerId,
			now: new Date().toISOString(),
			newId: randomUUID,
			callerSchemaVersion: schemaVersion,
		});
		const stamps = await book.storeChanges(outcome.changes);
		const appliedIds = listActionIds(actions.slice(0, outcome.appliedCount));
		await book.markActionsApplied(appliedIds.filter((id) => !repeatedIds.has(id)));

		const versions = outcome.versions.map((version) => ({
			...version,
			stamp: stamps.get(getRecordKey(version)) ?? version.stamp,
		}));
		return { ...outcome, versions };
	});
}

export async function writeBatch(
	access: BookAccess,
	actions: readonly ActionRequest[],
): Promise<BatchResult> {
	const writeCount = actions.reduce((count, { writes }) => count + writes.length, 0);
	if (writeCount > batchLimits.writes) throw new ApiError("too_large");
	const { appliedCount, error, versions } = await storeActions(access, actions);
	return { appliedCount, error, versions, ...getServerState(access.caller) };
}

/** A `PUT` or `DELETE`: a batch of one write, whose rejection is the request's. */
export async function writeRecord(
	access: BookAccess,
	request: WriteRequest,
	{ actionId, ...edit }: Partial<EditDetails> = {},
): Promise<WriteResult> {
	const outcome = await storeActions(access, [{ id: actionId, writes: [{ ...request, ...edit }] }]);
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
