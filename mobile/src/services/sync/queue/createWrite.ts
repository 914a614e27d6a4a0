import type { Instant } from "@halfmoon/domain/calendar/interval";
import {
	buildFieldTimes,
	findFieldGroups,
	getFieldTime,
	getTopLevelField,
	listDifferingFields,
} from "@halfmoon/domain/sync/fieldGroups";
import { restoreUnknownFields } from "@halfmoon/domain/sync/unknownData";
import { getDeclaration, type FieldValues, type Version } from "@halfmoon/domain/sync/version";
import type { QueuedWrite } from "./queuedAction";

/**
 * Describes how `edit` differs from the `current` version. `shownRecord` is `current` as the book
 * showed it. Only the fields that differ from it are taken from `edit`, so values and fields that
 * the app does not understand go back to the server unchanged.
 */
export function createWrite(
	current: Version | undefined,
	edit: Pick<Version, "kind" | "id" | "record">,
	updatedAt: Instant,
	shownRecord: FieldValues | undefined = current?.record ?? undefined,
): QueuedWrite {
	const { kind, id, record: editedRecord } = edit;
	const write = {
		kind,
		id,
		updatedAt,
		previousUpdatedAt: current?.updatedAt,
		fieldTimes: null,
		changedFields: [],
	};
	if (!editedRecord) return { ...write, record: null, base: current?.record ?? {} };
	if (!current?.record) {
		return {
			...write,
			record: { ...editedRecord, updatedAt },
			base: current ? "deleted" : "absent",
		};
	}

	const changedFields = listDifferingFields(kind, shownRecord ?? {}, editedRecord);
	const record: FieldValues = { ...current.record, updatedAt };
	const base: FieldValues = {};
	for (const name of changedFields.map(getTopLevelField)) {
		base[name] = current.record[name] ?? null;
		record[name] = restoreUnknownFields(base[name], editedRecord[name] ?? null);
	}
	for (const name of Object.keys(getDeclaration(kind).derivedFields ?? {})) {
		record[name] = editedRecord[name];
	}
	const changedGroups = findFieldGroups(kind, changedFields);
	const fieldTimes = buildFieldTimes(kind, updatedAt, (group) =>
		changedGroups.includes(group) ? updatedAt : getFieldTime(current, group),
	);
	return { ...write, record, fieldTimes, changedFields, base };
}
