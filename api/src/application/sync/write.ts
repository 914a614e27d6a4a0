import { MINUTE_MS } from "@halfmoon/domain/calendar/clock";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import { validateRecord } from "@halfmoon/domain/records/validate";
import type { Collection, RecordType } from "@halfmoon/domain/records/collections";
import type { WriteResult } from "@halfmoon/domain/wire/messages";
import type { OwnerBook, Version } from "../../infrastructure/ownerBook";
import { requireValid, ApiError } from "../apiError";

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
const FIXED_OWNER_FIELDS = ["email", "createdAt"];

/** The time of an edit that names none: now, yet never a tie with the version before it. */
function timeAfter(stored: Version<RecordType> | undefined): Instant {
	const earliest = stored ? Date.parse(stored.updatedAt) + 1 : 0;
	return new Date(Math.max(Date.now(), earliest)).toISOString();
}

// Clamping the time instead would let a retry of this edit beat a later one.
function refuseIfAhead(updatedAt: Instant): void {
	if (Date.parse(updatedAt) > Date.now() + CLOCK_TOLERANCE_MS) {
		throw new ApiError("clock_ahead", { serverTime: new Date().toISOString() });
	}
}

async function lastWriteWins<K extends RecordType>(
	book: OwnerBook,
	kind: K,
	id: string,
	propose: (stored: Version<K> | undefined) => Version<K>,
): Promise<WriteResult<K>> {
	const { before, after } = await book.write(kind, id, (stored) => {
		const proposed = propose(stored);
		refuseIfAhead(proposed.updatedAt);
		return stored && stored.updatedAt >= proposed.updatedAt ? stored : proposed;
	});
	const applied = after !== before;
	const replaced = (applied && before) || { record: null, updatedAt: null };
	return { id, applied, ...after, replaced: replaced.record, replacedAt: replaced.updatedAt };
}

/** Lays `fields` over the stored record, so that an older app erases nothing it has not heard of. */
export function putRecord<K extends RecordType>(
	book: OwnerBook,
	kind: K,
	id: string,
	fields: Record<string, unknown>,
): Promise<WriteResult<K>> {
	return lastWriteWins(book, kind, id, (stored) => {
		const now = timeAfter(stored);
		const whole = { createdAt: now, ...stored?.record, updatedAt: now, ...fields, id };
		const record = requireValid(validateRecord(kind, whole));
		return { updatedAt: record.updatedAt, record };
	});
}

export function putSettings(
	book: OwnerBook,
	ownerId: string,
	fields: Record<string, unknown>,
): Promise<WriteResult<"owner">> {
	const settings = Object.entries(fields).filter(([name]) => !FIXED_OWNER_FIELDS.includes(name));
	return putRecord(book, "owner", ownerId, Object.fromEntries(settings));
}

export function deleteRecord<C extends Collection>(
	book: OwnerBook,
	collection: C,
	id: string,
	updatedAt: Instant | undefined,
): Promise<WriteResult<C>> {
	return lastWriteWins(book, collection, id, (stored) => ({
		updatedAt: updatedAt ?? timeAfter(stored),
		record: null,
	}));
}
