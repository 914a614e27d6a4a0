import type { Instant } from "../calendar/interval";
import { isRecordType } from "../records/collections";
import { validateRecord } from "../records/validate";
import type { WriteRequest } from "../wire/actions";
import { SCHEMA_VERSION, type ActionErrorBody } from "../wire/messages";
import { hasUnknownFields } from "./unknownData";
import {
	getTimeAfter,
	MAX_CLOCK_SKEW_MS,
	type FieldValues,
	type RecordRef,
	type Write,
} from "./version";
import type { WorkingSet } from "./workingSet";

export interface ServerContext {
	ownerId: string;
	now: Instant;
	newId(): string;
	callerSchemaVersion: number;
}

/** The server rejects the whole action. */
export class ActionError extends Error {
	constructor(readonly body: ActionErrorBody) {
		super(`Action rejected with code ${body.code}`);
	}
}

/** Undefined if this schema version has no such collection. The token decides the owner's id. */
export function findRecordRef({ kind, id }: WriteRequest, ownerId: string): RecordRef | undefined {
	return isRecordType(kind) ? { kind, id: kind === "owner" ? ownerId : id } : undefined;
}

/** Lays `sentFields` over the stored record, so that an older app erases no field that it lacks. */
function validateFields(
	ref: RecordRef,
	storedRecord: FieldValues | null | undefined,
	sentFields: FieldValues,
	{ isCallerNewer, now }: { isCallerNewer: boolean; now: Instant },
): FieldValues {
	const { email, createdAt } = storedRecord ?? {};
	const result = validateRecord(ref.kind, {
		createdAt: now,
		...storedRecord,
		...sentFields,
		...(ref.kind === "owner" && { email, createdAt }),
		id: ref.id,
	});
	if (isCallerNewer && (!result.ok || hasUnknownFields(sentFields, result.value))) {
		throw new ActionError({ code: "server_outdated", record: ref });
	}
	if (!result.ok) throw new ActionError({ code: "invalid", record: ref, fields: result.errors });
	return { ...result.value };
}

/** Completes and validates `request`, whose record `records` must have loaded. */
export function validateWrite(
	records: WorkingSet,
	request: WriteRequest,
	{ ownerId, now, callerSchemaVersion }: ServerContext,
): Write {
	const isCallerNewer = callerSchemaVersion > SCHEMA_VERSION;
	const ref = findRecordRef(request, ownerId);
	if (!ref && isCallerNewer) throw new ActionError({ code: "server_outdated" });
	if (!ref) throw new ActionError({ code: "invalid", fields: { kind: "invalid" } });
	if (ref.kind === "owner" && !request.record) {
		throw new ActionError({ code: "invalid", record: ref, fields: { record: "required" } });
	}

	const stored = records.get(ref);
	const updatedAt = request.updatedAt ?? getTimeAfter(now, [stored?.updatedAt]);
	const record =
		request.record &&
		validateFields(ref, stored?.record, { ...request.record, updatedAt }, { isCallerNewer, now });
	// Clamping the time instead would let a retry of this write beat a later one.
	if (Date.parse(updatedAt) > Date.parse(now) + MAX_CLOCK_SKEW_MS) {
		throw new ActionError({ code: "clock_ahead", serverTime: now });
	}
	const sentFields = Object.keys(record ?? {}).filter((name) => name in (request.record ?? {}));
	const { fieldTimes = null, changedFields = sentFields, base } = request;
	return { kind: ref.kind, id: ref.id, updatedAt, record, fieldTimes, changedFields, base };
}
