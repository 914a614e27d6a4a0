import { recordTypes, shardOfInstant, type RecordType } from "@halfmoon/domain/records/collections";
import type { LostEdit } from "../sync/lostEdits";
import { entryKeyOf, type QueueEntry } from "../sync/queueEntry";
import { keyOf, type Version } from "../sync/versions";
import type { ShelfLayout } from "./shelf";

export const TOMBSTONES = "deleted";
const MONTH_PREFIX = "appointments.";

/** The month that a group of records covers, if it is one of appointments. */
export function monthOfGroup(group: string): string | undefined {
	return group.startsWith(MONTH_PREFIX) ? group.slice(MONTH_PREFIX.length) : undefined;
}

/** Only a glance: checking every field would slow each start. */
function looksLikeVersion({ kind, id, updatedAt, record }: Record<string, unknown>): boolean {
	return (
		recordTypes.includes(kind as RecordType) &&
		typeof id === "string" &&
		typeof updatedAt === "string" &&
		typeof record === "object"
	);
}

export const recordsLayout: ShelfLayout<Version> = {
	area: "records",
	withSpare: false,
	keyOf,
	groupOf({ kind, record }) {
		if (!record) return TOMBSTONES;
		return kind === "appointments" ? MONTH_PREFIX + shardOfInstant(record.start) : kind;
	},
	isNewer: (version, other) => version.updatedAt > other.updatedAt,
	pack: (version) => version.record ?? version,
	unpack(item, group) {
		const kind = monthOfGroup(group) ? "appointments" : group;
		const version =
			group === TOMBSTONES ? item : { kind, id: item.id, updatedAt: item.updatedAt, record: item };
		return looksLikeVersion(version) ? (version as unknown as Version) : undefined;
	},
};

export const queueLayout: ShelfLayout<QueueEntry> = {
	area: "queue",
	withSpare: true,
	keyOf: entryKeyOf,
	groupOf: () => "edits",
	isNewer: (entry, other) => entry.revision >= other.revision,
	pack: (entry) => entry,
	unpack: (item) =>
		looksLikeVersion(Object(item.edit)) ? (item as unknown as QueueEntry) : undefined,
};

export const lostLayout: ShelfLayout<LostEdit> = {
	area: "lost",
	withSpare: true,
	keyOf: (edit) => edit.key,
	groupOf: () => "edits",
	isNewer: () => true,
	pack: (edit) => edit,
	unpack: (item) =>
		looksLikeVersion(Object(item.lost)) ? (item as unknown as LostEdit) : undefined,
};
