import type * as z from "zod/mini";
import { memoizeByReference } from "../book/memoize";
import type { RecordType } from "../records/collections";
import type { Declaration } from "../records/declaration";
import { getDeclaration, type FieldValues } from "./version";

/** The value has the expected type, and only breaks a limit that a newer schema may have raised. */
const LIMIT_ISSUES = ["too_big", "too_small", "custom"];

function isObject(value: unknown): value is FieldValues {
	return typeof value === "object" && value !== null;
}

const buildDefaults = memoizeByReference(({ schema }: Declaration<FieldValues>): FieldValues => {
	const entries = Object.entries(schema.shape).map(([name, fieldSchema]) => [
		name,
		(fieldSchema as z.ZodMiniType).safeParse(undefined).data,
	]);
	return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
});

/** Adds, in place, the optional fields that `record` lacks because it predates them. */
export function fillDefaults(kind: RecordType, record: FieldValues): FieldValues {
	const defaults = buildDefaults(getDeclaration(kind));
	for (const name in defaults) {
		if (record[name] === undefined) record[name] = defaults[name];
	}
	return record;
}

/**
 * Returns `record` itself if the app can show it, a copy with fallbacks for the values that it does
 * not understand, or null if one of those has no fallback. Unknown fields are kept.
 */
export function toReadableRecord(kind: RecordType, record: FieldValues): FieldValues | null {
	const declaration = getDeclaration(kind);
	const issues = declaration.schema.safeParse(record).error?.issues ?? [];
	const unknownFields = issues
		.filter(({ code }) => !LIMIT_ISSUES.includes(code))
		.map(({ path }) => String(path[0]));
	if (unknownFields.length === 0) return record;

	const fallbacks = { ...buildDefaults(declaration), ...declaration.fallbacks };
	if (!unknownFields.every((name) => name in fallbacks)) return null;
	return { ...record, ...Object.fromEntries(unknownFields.map((name) => [name, fallbacks[name]])) };
}

function getItemIdentity(item: unknown, index: number): unknown {
	return (isObject(item) && (item.id ?? item.supplyId)) || index;
}

/** Adds to `edited` the keys, at any depth, that validation stripped from `original`. */
export function restoreUnknownFields(original: unknown, edited: unknown): unknown {
	if (!isObject(original) || !isObject(edited)) return edited;
	if (Array.isArray(edited)) {
		const originalItems = Object.values(original);
		const itemsByIdentity = new Map(
			originalItems.map((item, index) => [getItemIdentity(item, index), item]),
		);
		return edited.map((item, index) =>
			restoreUnknownFields(itemsByIdentity.get(getItemIdentity(item, index)), item),
		);
	}
	const entries = Object.entries(edited).map(([key, value]) => [
		key,
		restoreUnknownFields(original[key], value),
	]);
	return { ...original, ...Object.fromEntries(entries) };
}

/** True if validation stripped a value, at any depth, from `input` to make `validated`. */
export function hasUnknownFields(input: unknown, validated: unknown): boolean {
	if (!isObject(input) || !isObject(validated)) return false;
	return Object.entries(input).some(([key, value]) =>
		key in validated ? hasUnknownFields(value, validated[key]) : value != null,
	);
}
