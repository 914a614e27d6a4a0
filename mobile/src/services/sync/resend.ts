// After the server is restored from a backup, each device sends back the versions that it lost.

import type { Instant, Interval } from "@halfmoon/domain/calendar/interval";
import { isRecordType } from "@halfmoon/domain/records/collections";
import {
	copyFieldGroups,
	getFieldTime,
	getFieldValue,
	listDifferingFields,
	listFieldGroups,
	type FieldGroup,
} from "@halfmoon/domain/sync/fieldGroups";
import type { FieldValues, Version, Write } from "@halfmoon/domain/sync/version";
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

function getEarliestFieldTime(version: Version): Instant | undefined {
	return listFieldGroups(version.kind)
		.map((group) => getFieldTime(version, group))
		.sort()[0];
}

/** True if `group` of `source` still has the value that both it and `other` started from. */
function isUnedited(source: Version, other: Version, group: FieldGroup): boolean {
	const time = getFieldTime(source, group);
	return [source, other].every((version) => getEarliestFieldTime(version) === time);
}

/**
 * A later field time is resent even with an equal value, or else another device's copy of a value in
 * between would win.
 */
function listLostFields(held: Version, received: Version): string[] {
	const { kind, record, stamp } = held;
	const differingFields = listDifferingFields(kind, record ?? {}, received.record ?? {});
	// Format 1 dropped the fields that it did not know, so its nulls must not clear them.
	if (!stamp) return differingFields.filter((path) => getFieldValue(record ?? {}, path) !== null);
	return listFieldGroups(kind)
		.filter(
			(group) =>
				getFieldTime(held, group) > getFieldTime(received, group) ||
				(group.some((path) => differingFields.includes(path)) &&
					!isUnedited(held, received, group)),
		)
		.flat();
}

/** The base of a resend to a record that has also changed since the restore. */
function buildDivergedBase(held: Version, received: Version): FieldValues {
	const { kind, record } = held;
	if (!record || !received.record || !isRecordType(kind)) return {};
	const seenGroups = listFieldGroups(kind).filter((group) => isUnedited(received, held, group));
	return copyFieldGroups(kind, record, received.record, seenGroups);
}

/** The write that gives the server what its version, `received`, lacks of `held`, if anything. */
export function findLostChanges(
	cursor: Cursor,
	held: Version,
	received: Version,
): Write | undefined {
	const gap = findStampGap(cursor, held);
	const isLater = held.updatedAt > received.updatedAt;
	// A version without a stamp comes from format 1, or from an account that a restore dropped.
	const isLost = held.stamp ? gap !== undefined : isLater;
	if (!isLost || !(held.record || received.record || isLater)) return undefined;

	const hasDiverged = gap !== undefined && (received.stamp ?? "") > gap.start;
	const base = hasDiverged ? buildDivergedBase(held, received) : (received.record ?? "deleted");
	const write = { ...createResendWrite(held), base } as const;
	const { kind, record } = held;
	if (!record || !received.record) return write;

	const changedFields = isRecordType(kind) ? listLostFields(held, received) : Object.keys(record);
	return changedFields.length > 0 ? { ...write, changedFields } : undefined;
}
