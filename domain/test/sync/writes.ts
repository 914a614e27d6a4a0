import { getTopLevelField, listDifferingFields } from "../../src/sync/fieldGroups";

/** `minute` minutes after 08:00 on the tests' day. */
export const toInstant = (minute) => new Date(Date.UTC(2027, 0, 7, 8, minute)).toISOString();

export function buildVersion(kind, record) {
	return { kind, id: record.id, updatedAt: record.updatedAt, record, fieldTimes: null };
}

export function buildCreation(kind, record, minute) {
	const version = buildVersion(kind, { ...record, updatedAt: toInstant(minute) });
	return { ...version, changedFields: [], base: "absent" };
}

/** The write of a device that showed `shown` and saved it with `fields`. */
export function buildEdit(kind, shown, fields, minute) {
	const record = { ...shown, ...fields, updatedAt: toInstant(minute) };
	const changedFields = listDifferingFields(kind, shown, record);
	const base = Object.fromEntries(
		changedFields.map(getTopLevelField).map((name) => [name, shown[name]]),
	);
	return { ...buildVersion(kind, record), changedFields, base };
}

export function buildDeletion(kind, shown, minute) {
	const updatedAt = toInstant(minute);
	return { ...buildVersion(kind, shown), updatedAt, record: null, changedFields: [], base: shown };
}
