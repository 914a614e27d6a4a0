// Format 1 stored whole versions without field times, in JSON arrays under `<area>/<group>/<n>`.
// A key that ends in `+` is a second copy, and a kill could leave two rows for one record.

import { deriveId } from "@halfmoon/domain/book/derivedIds";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import { isRecordType } from "@halfmoon/domain/records/collections";
import type { SyncConflict } from "@halfmoon/domain/records/conflict";
import { instant } from "@halfmoon/domain/records/fields";
import type { FieldErrors } from "@halfmoon/domain/records/problems";
import { findFieldGroups } from "@halfmoon/domain/sync/fieldGroups";
import { fillDefaults } from "@halfmoon/domain/sync/unknownData";
import { getRecordKey, type FieldValues, type Version } from "@halfmoon/domain/sync/version";
import { compareStrings } from "@halfmoon/domain/text/order";
import type { ActionErrorBody } from "@halfmoon/domain/wire/messages";
import * as z from "zod/mini";
import type { Clock } from "../../clock";
import { parseStoredJson, type NamespacedStorage } from "../../storage/namespacedStorage";
import { mapInTimeSlices } from "../../timeSlicing";
import { createWrite } from "../queue/createWrite";
import type { NewAction } from "../queue/queuedAction";
import type { BookDatabase } from "./bookDatabase";
import { restartDownload } from "./cursor";

const CHUNK_KEY = /^(records|queue|lost)\/([^/]+)\/(\d+)\+?$/;
/** Marks the queue's chunks of an action that was not written to the end. */
const UNFINISHED_KEY = /^queue\/unfinished\/(\d+)\/(\d+)$/;

const cursorSchema = z.object({
	since: z.nullable(instant),
	epoch: z.nullable(z.string()),
	download: z.nullable(z.unknown()),
	clockOffset: z.number(),
	lastSyncAt: z.nullable(instant),
});

interface QueueEntry {
	edit: Version;
	revision: number;
	origin: unknown;
	madeAt: number;
	/** The server's copy that the edit was made on. */
	base: Version | undefined;
	/** The edits that this one replaced, any of which may have reached the server. */
	earlier: Version[];
	/** Set if the server rejected the edit. */
	fieldErrors: FieldErrors | undefined;
}

interface LostEdit {
	lost: Version;
	fields: string[];
}

function parseVersion(value: unknown): Version | undefined {
	const { kind, id, updatedAt, record } = Object(value);
	const hasIdentity = isRecordType(kind) && typeof id === "string" && typeof updatedAt === "string";
	if (!hasIdentity || typeof record !== "object") return undefined;
	return { kind, id, updatedAt, record: record && fillDefaults(kind, record), fieldTimes: null };
}

function parseRecordRow(item: FieldValues, group: string): Version | undefined {
	if (group === "deleted") return parseVersion(item);
	return parseVersion({ ...item, kind: group.split(".")[0], record: item });
}

function parseQueueEntry(item: FieldValues): QueueEntry | undefined {
	const edit = parseVersion(item.edit);
	const earlier = Array.isArray(item.earlier) ? item.earlier : [];
	return (
		edit && {
			edit,
			revision: Number(item.revision),
			origin: item.origin,
			madeAt: Number(item.madeAt),
			base: parseVersion(item.base),
			fieldErrors: item.problems as FieldErrors | undefined,
			earlier: earlier.flatMap((version) => parseVersion(version) ?? []),
		}
	);
}

function parseLostEdit(item: FieldValues): LostEdit | undefined {
	const lost = parseVersion(item.lost);
	return lost && { lost, fields: Array.isArray(item.fields) ? item.fields : [] };
}

async function readArea<Row>(
	storage: NamespacedStorage,
	keys: readonly string[],
	area: string,
	parseRow: (item: FieldValues, group: string) => Row | undefined,
): Promise<{ rows: Row[]; damagedGroups: string[] }> {
	const unfinishedRanges = keys
		.map((key) => UNFINISHED_KEY.exec(key))
		.filter((match) => match !== null);
	const groupsByNumber = new Map<number, string>();
	for (const key of keys) {
		const [, keyArea, group = "", digits] = CHUNK_KEY.exec(key) ?? [];
		const number = Number(digits);
		const isUnfinished =
			area === "queue" &&
			unfinishedRanges.some(([, first, last]) => Number(first) <= number && number <= Number(last));
		if (keyArea === area && !isUnfinished) groupsByNumber.set(number, group);
	}

	const rows: Row[] = [];
	const damagedGroups: string[] = [];
	for (const [number, group] of [...groupsByNumber].sort(([a], [b]) => a - b)) {
		const key = `${area}/${group}/${number}`;
		const copies = (await storage.readTexts([key, `${key}+`])).map((text) => {
			const items = parseStoredJson(text);
			return Array.isArray(items) ? items.map((item) => parseRow(Object(item), group)) : [];
		});
		const intactCopy = copies.find((copy) => copy.length > 0 && !copy.includes(undefined));
		if (intactCopy) rows.push(...(intactCopy as Row[]));
		else damagedGroups.push(group);
	}
	return { rows, damagedGroups };
}

/** One action for each edit that `entry` stands for, each based on the one before. */
function convertQueueEntry(entry: QueueEntry): { updatedAt: Instant; action: NewAction }[] {
	const { edit, base, earlier, fieldErrors } = entry;
	const error: ActionErrorBody | undefined = fieldErrors && {
		code: "invalid",
		record: { kind: edit.kind, id: edit.id },
		fields: fieldErrors,
	};
	return [...earlier, edit].map((version, index) => {
		const { updatedAt } = version;
		const action: NewAction = {
			id: deriveId("format 1 edit", getRecordKey(edit), updatedAt, String(entry.madeAt)),
			origin: entry.origin === "import" ? "import" : "edit",
			madeAt: entry.madeAt - (Date.parse(edit.updatedAt) - Date.parse(updatedAt)),
			writes: [createWrite(earlier[index - 1] ?? base, version, updatedAt)],
			error: version === edit ? error : undefined,
		};
		return { updatedAt, action };
	});
}

/**
 * Restores the order in which the edits were made, so that a client is created before she is booked.
 * The owner's edits that share a time were one action.
 */
function convertQueue(rows: readonly QueueEntry[]): NewAction[] {
	const latestEntries = new Map<string, QueueEntry>();
	// The download that follows the migration queues the resends again.
	for (const entry of rows.filter(({ origin }) => origin !== "resend")) {
		const key = getRecordKey(entry.edit);
		if (entry.revision >= (latestEntries.get(key)?.revision ?? 0)) latestEntries.set(key, entry);
	}

	const edits = [...latestEntries.values()]
		.flatMap(convertQueueEntry)
		.sort((a, b) => compareStrings(a.updatedAt, b.updatedAt));
	const actions = new Map<string, NewAction>();
	for (const { updatedAt, action } of edits) {
		const groupKey = action.origin === "import" || action.error ? action.id : updatedAt;
		const group = actions.get(groupKey);
		actions.set(
			groupKey,
			group ? { ...group, writes: [...group.writes, ...action.writes] } : action,
		);
	}
	return [...actions.values()];
}

function convertLostEdit({ lost, fields }: LostEdit): NewAction {
	const id = deriveId("format 1 conflict", getRecordKey(lost), lost.updatedAt);
	const record = {
		id,
		reason: "concurrentEdit",
		actionId: deriveId("format 1 action", lost.updatedAt),
		recordType: lost.kind,
		recordId: lost.id,
		record: lost.record,
		fields: findFieldGroups(lost.kind, fields).flat(),
		occurredAt: lost.updatedAt,
		updatedAt: lost.updatedAt,
	} satisfies SyncConflict;
	const write = createWrite(undefined, { kind: "conflicts", id, record }, lost.updatedAt);
	return { id, origin: "edit", madeAt: Date.parse(lost.updatedAt), writes: [write] };
}

/** Copies the book under `keys` of `storage` into the empty `database`, in one transaction. */
export async function migrateFormat1(
	storage: NamespacedStorage,
	keys: readonly string[],
	database: BookDatabase,
	clock: Clock,
): Promise<void> {
	const cursor = cursorSchema.safeParse(await storage.readJson("cursor")).data;
	const records = await readArea(storage, keys, "records", parseRecordRow);
	const queue = await readArea(storage, keys, "queue", parseQueueEntry);
	const lostEdits = await readArea(storage, keys, "lost", parseLostEdit);
	const missingPartitions =
		cursor && !cursor.download
			? records.damagedGroups.map((group) => group.replace(/.*\./, ""))
			: "all";

	const copyBook = async (): Promise<void> => {
		await mapInTimeSlices(clock, records.rows, (version) => {
			const isLatest = version.updatedAt > (database.getVersion(version)?.updatedAt ?? "");
			if (isLatest) database.setVersion(version);
		});
		const actions = [...convertQueue(queue.rows), ...lostEdits.rows.map(convertLostEdit)];
		await mapInTimeSlices(clock, actions, (action) => database.queue.addAction(action));
		database.updateCursor({
			...cursor,
			// Continuing an unfinished download of format 1 would bring this month last.
			since: cursor && !cursor.download ? cursor.since : null,
			// Format 1 skipped the fields and collections that it did not know, so all is pulled again.
			download: restartDownload(null, { missingPartitions }),
			hasLostEdits: queue.damagedGroups.length + lostEdits.damagedGroups.length > 0,
		});
	};
	await database.store.runTransaction(copyBook, { deferOnStorageError: true });
}
