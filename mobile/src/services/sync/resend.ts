// After the server is restored from a backup, each device sends back the versions that it lost.

import type { Interval } from "@halfmoon/domain/calendar/interval";
import { isRecordType } from "@halfmoon/domain/records/collections";
import { getFieldValue, listDifferingFields } from "@halfmoon/domain/sync/fieldGroups";
import type { Version, Write } from "@halfmoon/domain/sync/version";
import type { Cursor } from "./database/cursor";

/** The gap that holds the stamp of `version`, if a restore has dropped it from the server. */
export function findStampGap(
	{ stampGaps }: Cursor,
	version: Version | undefined,
): Interval | undefined {
	const stamp = version?.stamp;
	return stamp ? stampGaps.find(({ start, end }) => start < stamp && stamp < end) : undefined;
}

/** The write that gives `held` to a server that has no version of the record. */
export function createResendWrite(held: Version): Write {
	const { kind, id, updatedAt, record, fieldTimes } = held;
	return {
		kind,
		id,
		updatedAt,
		record,
		fieldTimes,
		changedFields: [],
		base: record ? "absent" : {},
	};
}

/** The write that gives the server what its version, `received`, lacks of `held`, if anything. */
export function findLostChanges(
	cursor: Cursor,
	held: Version,
	received: Version,
): Write | undefined {
	const gap = findStampGap(cursor, held);
	// A version without a stamp comes from format 1, or from an account that a restore dropped.
	const isLost = held.stamp ? gap !== undefined : held.updatedAt > received.updatedAt;
	if (!isLost || !(held.record || received.record)) return undefined;

	// If the record has also changed since the restore, neither side has seen the other.
	const hasDiverged = gap !== undefined && (received.stamp ?? "") > gap.start;
	const write = {
		...createResendWrite(held),
		base: hasDiverged ? {} : (received.record ?? "deleted"),
	} as const;
	const { kind, record } = held;
	if (!record || !received.record) return write;
	if (!isRecordType(kind)) return { ...write, changedFields: Object.keys(record) };

	// Format 1 dropped the fields that it did not know, so its nulls must not clear them.
	const changedFields = listDifferingFields(kind, record, received.record).filter(
		(path) => held.stamp || getFieldValue(record, path) !== null,
	);
	return changedFields.length > 0 ? { ...write, changedFields } : undefined;
}
