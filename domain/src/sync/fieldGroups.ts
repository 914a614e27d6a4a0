import { isSameValue } from "../book/equality";
import { memoizeByKey } from "../book/memoize";
import type { Instant } from "../calendar/interval";
import type { RecordType } from "../records/collections";
import { getDeclaration, type FieldTimes, type FieldValues, type Version } from "./version";

/** The paths of fields that merge as one, such as `["workStart", "workEnd"]` or `["weekHours.3"]`. */
export type FieldGroup = readonly [name: string, ...others: string[]];

/** Fields that a device fills in from its clock. */
export const CLOCK_FIELDS = ["createdAt", "completedAt", "countedAt", "occurredAt"];

/**
 * Two devices that make the same edit still differ in these. `id` covers an appointment's lines.
 * `occurredAt` is not one, because the owner can change the date of a payment.
 */
const GENERATED_FIELDS = ["id", "createdAt", "completedAt", "countedAt"];

export const listFieldGroups = memoizeByKey((kind: RecordType): readonly FieldGroup[] => {
	const { schema, fieldGroups = [], nestedFields = {}, derivedFields = {} } = getDeclaration(kind);
	const excluded = ["id", "updatedAt", ...Object.keys(derivedFields), ...fieldGroups.flat()];
	const singleFields = Object.keys(schema.shape)
		.filter((name) => !excluded.includes(name))
		.flatMap((name) => {
			const entries = nestedFields[name];
			return entries ? Object.keys(entries).map((key) => `${name}.${key}`) : [name];
		});
	return [...(fieldGroups as FieldGroup[]), ...singleFields.map((path): FieldGroup => [path])];
});

/** Most paths have no key, and `includes` costs far less than `split`. */
function splitPath(path: string): [name: string, key?: string] {
	return path.includes(".") ? (path.split(".") as [string, string]) : [path];
}

export function getTopLevelField(path: string): string {
	return splitPath(path)[0];
}

/** The groups that hold any of `paths`. A top-level field selects all of its entries. */
export function findFieldGroups(kind: RecordType, paths: readonly string[]): FieldGroup[] {
	return listFieldGroups(kind).filter((group) =>
		group.some((path) => paths.includes(path) || paths.includes(getTopLevelField(path))),
	);
}

export function getFieldValue(record: FieldValues, path: string): unknown {
	const [name, key] = splitPath(path);
	const value = record[name];
	return (key === undefined ? value : (value as FieldValues | null)?.[key]) ?? null;
}

/** True if the owner would see a difference in `group`, so not for generated ids and times. */
export function differsInGroup(a: FieldValues, b: FieldValues, group: FieldGroup): boolean {
	return group.some(
		(path) =>
			!GENERATED_FIELDS.includes(path) &&
			!isSameValue(getFieldValue(a, path), getFieldValue(b, path), GENERATED_FIELDS),
	);
}

/** The paths at which two records differ in any way. */
export function listDifferingFields(kind: RecordType, a: FieldValues, b: FieldValues): string[] {
	return listFieldGroups(kind)
		.flat()
		.filter((path) => !isSameValue(getFieldValue(a, path), getFieldValue(b, path)));
}

/** Returns `target` with the `groups` of `source`, and with its derived fields recomputed. */
export function copyFieldGroups(
	kind: RecordType,
	target: FieldValues,
	source: FieldValues,
	groups: readonly FieldGroup[],
): FieldValues {
	const { nestedFields = {}, derivedFields = {} } = getDeclaration(kind);
	const result = { ...target };
	for (const group of groups) {
		for (const path of group) {
			const [name, key] = splitPath(path);
			const value = getFieldValue(source, path);
			result[name] =
				key === undefined ? value : replaceEntry(result[name] ?? nestedFields[name], key, value);
		}
	}
	for (const [name, deriveValue] of Object.entries(derivedFields)) {
		result[name] = deriveValue?.(result);
	}
	return result;
}

/** Returns null once every entry of the object or array is null. */
function replaceEntry(entries: unknown, key: string, value: unknown): object | null {
	const copy = Object.assign(Array.isArray(entries) ? [] : {}, entries, { [key]: value });
	return Object.values(copy).some((entry) => entry !== null) ? copy : null;
}

/** Never later than `updatedAt`, so correcting a write's clock corrects its field times too. */
export function getFieldTime({ fieldTimes, updatedAt }: Version, [name]: FieldGroup): Instant {
	const time = fieldTimes?.[name] ?? fieldTimes?.default ?? updatedAt;
	return time < updatedAt ? time : updatedAt;
}

/** Builds the shortest `FieldTimes` that gives each group the time from `getTime`. */
export function buildFieldTimes(
	kind: RecordType,
	updatedAt: Instant,
	getTime: (group: FieldGroup) => Instant,
): FieldTimes {
	const entries = listFieldGroups(kind).map((group) => [group[0], getTime(group)] as const);
	const earliest = entries.reduce((least, [, time]) => (time < least ? time : least), updatedAt);
	if (earliest === updatedAt) return null;
	return {
		default: earliest,
		...Object.fromEntries(entries.filter(([, time]) => time > earliest)),
	};
}
