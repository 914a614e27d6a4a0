// Works out where and when a saved value was stored, from the history of the server and the disks.

import { groupBy } from "@halfmoon/domain/book/groupBy";
import { memoizeByReference } from "@halfmoon/domain/book/memoize";
import { CLOCK_FIELDS, findFieldGroups, getFieldTime } from "@halfmoon/domain/sync/fieldGroups";
import { hasValue } from "./fieldValues";

const CHUNK_KEY = /\/(?<chunkPath>(?<table>[^/]+)\/[^/]+\/\d+)\/(?<generation>\d+)[+-]?$/;
const MARKER_KEY = /\/uncommitted\/(\d+)$/;

/** The stored chunks that a launch would read: the latest committed generation of each. */
function listReadableChunks(values) {
	const keys = [...values.keys()];
	if (!keys.some((key) => key.endsWith("/manifest"))) return [];
	const uncommitted = keys.map((key) => MARKER_KEY.exec(key)?.[1]);
	const chunks = [...values.values()].filter(
		({ generation }) => generation && !uncommitted.includes(generation),
	);
	return [...groupBy(chunks, ({ chunkPath }) => chunkPath).values()].flatMap((generations) => {
		const latest = Math.max(...generations.map(({ generation }) => Number(generation)));
		return generations.filter(({ generation, fault }) => Number(generation) === latest && !fault);
	});
}

/** A new time sets the values of its group again, as in `listChangedValues`. */
function listWrittenPaths({ kind, changedFields }) {
	const changedTimes = changedFields.filter((path) => CLOCK_FIELDS.includes(path));
	return [...changedFields, ...findFieldGroups(kind, changedTimes).flat()];
}

/** A resend over a tombstone names no field, and holds the whole record. */
function isPartialWrite({ record, base, changedFields }, origin) {
	return record && typeof base === "object" && (origin !== "resend" || changedFields.length > 0);
}

/** A queued edit holds only the fields that it would set. */
function parseChunk({ table, text }) {
	const rows = JSON.parse(text) ?? [];
	if (table === "queue") {
		return rows.flatMap(({ writes, origin }) =>
			writes.map((write) => ({
				version: write,
				paths: isPartialWrite(write, origin) ? listWrittenPaths(write) : undefined,
				isOwnEdit: origin !== "resend",
			})),
		);
	}
	const [prefix, kind] = table.split(".");
	if (prefix !== "records") return [];
	return rows.map(({ record = null, id = record.id }) => ({ version: { kind, id, record } }));
}

/** Removing a chunk whose commit failed goes back to the previous generation, which may be corrupt. */
function findEarlierCorruption(values, { chunkPath, generation }) {
	return [...values.values()].find(
		(other) =>
			other.fault && other.chunkPath === chunkPath && Number(other.generation) < Number(generation),
	)?.fault;
}

/** Replays the writes to one phone's disk. */
function listDiskCopies(phone, diskWrites) {
	const values = new Map();
	const lifetimes = new Map();
	let readableChunks = [];
	for (const { key, text, tick, fault } of diskWrites) {
		if (text === undefined) values.delete(key);
		else values.set(key, { ...CHUNK_KEY.exec(key)?.groups, text, fault });

		const previousChunks = readableChunks;
		readableChunks = listReadableChunks(values);
		const cause = key.endsWith("/manifest") ? "wipe" : fault;
		for (const chunk of previousChunks.filter((each) => !readableChunks.includes(each))) {
			const destroyedBy =
				cause ?? (text === undefined ? findEarlierCorruption(values, chunk) : undefined);
			Object.assign(lifetimes.get(chunk), { endTick: tick, destroyedBy });
		}
		for (const chunk of readableChunks.filter((each) => !previousChunks.includes(each)))
			lifetimes.set(chunk, { startTick: tick, endTick: Infinity });
	}
	return [...lifetimes].flatMap(([chunk, lifetime]) =>
		parseChunk(chunk).map((copy) => ({ ...copy, ...lifetime, phone })),
	);
}

/** By the id of the record, and for a conflict also by the id of the record that it is about. */
const indexCopies = memoizeByReference(({ serverRows, diskWrites }) => {
	const diskCopies = [...groupBy(diskWrites, ({ phone }) => phone)].flatMap(([phone, writes]) =>
		listDiskCopies(phone, writes),
	);
	const copies = [...serverRows, ...diskCopies];
	const conflictCopies = copies.filter(({ version }) => version.kind === "conflicts");
	return {
		byId: groupBy(copies, ({ version }) => version.id),
		byConflictSubject: groupBy(conflictCopies, ({ version }) => version.record?.recordId),
	};
});

export function isHeldInConflict(conflict, saved) {
	return (
		conflict?.reason === "concurrentEdit" &&
		conflict.recordId === saved.id &&
		hasValue(conflict.record, saved)
	);
}

/** The `copies` that hold `saved`, and not an equal value from another edit. */
export function filterMatchingCopies(saved, copies) {
	const [group] = findFieldGroups(saved.kind, [saved.path]);
	const getTime = ({ version }) => (group ? getFieldTime(version, group) : version.updatedAt);
	const equalCopies = copies
		.filter(({ isOwnEdit, phone }) => !isOwnEdit || phone === saved.action.phone)
		.filter(
			({ version, paths }) =>
				hasValue(version.record, saved) && (paths?.includes(saved.path) ?? true),
		);
	const earlierTimes = equalCopies
		.filter(({ startTick }) => startTick < saved.action.tick)
		.map(getTime);
	return equalCopies.filter((copy) => !earlierTimes.includes(getTime(copy)));
}

/**
 * Every copy of `saved` that the server or a disk has held, in records and in conflicts. Each has an
 * `endTick`, and a `destroyedBy` unless the app or the server itself replaced it.
 */
export function listCopies(history, saved) {
	const { byId, byConflictSubject } = indexCopies(history);
	return {
		inRecords: filterMatchingCopies(saved, byId.get(saved.id) ?? []),
		inConflicts: (byConflictSubject.get(saved.id) ?? []).filter(({ version }) =>
			isHeldInConflict(version.record, saved),
		),
	};
}
