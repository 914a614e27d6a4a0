// The invariants' own view of a record, which shares no code with the merge that they check.

import { declarations } from "@halfmoon/domain/records/collections";
import { CLOCK_FIELDS } from "@halfmoon/domain/sync/fieldGroups";

/** The only path of a deleted record, so that a deletion is checked like any other value. */
export const DELETION_PATH = "(deleted)";
export const EMPTY_VALUE = "null";

const DELETED_VALUES = new Map([[DELETION_PATH, "true"]]);
const GENERATED_KEYS = ["id", "updatedAt", ...CLOCK_FIELDS];
const valuesByRecord = new WeakMap();

/** Ignores key order, null entries and the ids and times that the app generates. */
function serializeValue(value) {
	if (typeof value !== "object" || value === null) return JSON.stringify(value ?? null);
	const keys = Object.keys(value).filter(
		(key) => value[key] != null && !GENERATED_KEYS.includes(key),
	);
	return `{${keys.sort().map((key) => `${key}:${serializeValue(value[key])}`)}}`;
}

/** By path, each value that the owner can set and that is not empty. */
export function getFieldValues(kind, record) {
	if (!record) return DELETED_VALUES;
	if (valuesByRecord.has(record)) return valuesByRecord.get(record);

	const { nestedFields = {}, derivedFields = {} } = declarations[kind];
	const values = new Map();
	for (const [name, value] of Object.entries(record)) {
		if (value == null || GENERATED_KEYS.includes(name) || name in derivedFields) continue;
		const entries =
			name in nestedFields
				? Object.entries(value).map(([key, entry]) => [`${name}.${key}`, entry])
				: [[name, value]];
		for (const [path, entry] of entries) if (entry != null) values.set(path, serializeValue(entry));
	}
	valuesByRecord.set(record, values);
	return values;
}

/** True if `record`, or a tombstone if it is null, has `value` at `path`. */
export function hasValue(record, { kind, path, value }) {
	if (!record) return path === DELETION_PATH;
	return (getFieldValues(kind, record).get(path) ?? EMPTY_VALUE) === value;
}

/** A new time sets the values of its group again, as when a supply is counted at the same quantity. */
function listRestatedPaths({ kind, before, after }) {
	const hasNewTime = (name) => CLOCK_FIELDS.includes(name) && before?.[name] !== after?.[name];
	return (declarations[kind].fieldGroups ?? []).filter((group) => group.some(hasNewTime)).flat();
}

/** What an edit sets, as `{ kind, path, value }`. */
export function listChangedValues({ kind, before, after }) {
	if (!before && !after) return [];
	const previous = before && after ? getFieldValues(kind, before) : new Map();
	const next = getFieldValues(kind, after);
	const restatedPaths = listRestatedPaths({ kind, before, after });
	return [...new Set([...previous.keys(), ...next.keys()])]
		.filter((path) => previous.get(path) !== next.get(path) || restatedPaths.includes(path))
		.map((path) => ({ kind, path, value: next.get(path) ?? EMPTY_VALUE }));
}
