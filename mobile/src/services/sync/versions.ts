import type { Change } from "@halfmoon/domain/book/changes";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { RecordType, RecordOf } from "@halfmoon/domain/records/collections";

export interface RecordRef {
	kind: RecordType;
	id: string;
}

/** A record, or its deletion, as of `updatedAt`. */
export type Version = Change & { updatedAt: Instant };

export function keyOf({ kind, id }: RecordRef): string {
	return `${kind}/${id}`;
}

export function versionOf<K extends RecordType>(kind: K, record: RecordOf<K>): Version {
	return { kind, id: record.id, updatedAt: record.updatedAt, record } as Version;
}

export function tombstoneOf({ kind, id }: RecordRef, updatedAt: Instant): Version {
	return { kind, id, updatedAt, record: null };
}

/** Dates a change at `time`, or just after the latest of the versions that it follows. */
export function stamp(
	{ kind, id, record }: Change,
	time: number,
	follows: readonly (Version | null | undefined)[],
): Version {
	const floors = follows.map((version) => (version ? Date.parse(version.updatedAt) + 1 : time));
	const updatedAt = new Date(Math.max(time, ...floors)).toISOString();
	return { kind, id, updatedAt, record: record && { ...record, updatedAt } } as Version;
}

/** Compares JSON values at any depth, leaving out the named fields. Null and absent are alike. */
export function sameValue(a: unknown, b: unknown, ignored: readonly string[] = []): boolean {
	if ((a ?? null) === (b ?? null)) return true;
	if (!a || !b || typeof a !== "object" || typeof b !== "object") return false;
	return differingFields(a, b, ignored).length === 0;
}

export function differingFields(a: object, b: object, ignored: readonly string[]): string[] {
	return Object.keys({ ...a, ...b }).filter(
		(field) =>
			!ignored.includes(field) && !sameValue(Reflect.get(a, field), Reflect.get(b, field), ignored),
	);
}

export function sameVersion(a: Version | null | undefined, b: Version): boolean {
	return a?.updatedAt === b.updatedAt && sameValue(a.record, b.record);
}
