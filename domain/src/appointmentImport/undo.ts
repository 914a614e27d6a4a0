import { getTable, type Book } from "../book/book";
import { createRemoveChange, type Change, type Planner } from "../book/changes";
import { memoizeByReference } from "../book/memoize";
import type { Shard } from "../book/table";
import { listMergedIds } from "../clientMerges/mergeGroups";
import type { IncrementalTask } from "../csv/incrementalTask";
import { collections, type Collection } from "../records/collections";
import type { Versioned } from "../records/declaration";
import type { ImportBatch } from "../records/importBatch";
import { compareStrings } from "../text/order";
import { collectDerivedIds, computeChecksum } from "./recordContents";

interface ShardScan {
	/** The import's records that have not been edited. */
	unedited: Versioned[];
	/** The ids in all other records, their own included. */
	referencedIds: Set<string>;
}

/** A sent reminder or a conflict is no reason to keep the record that it names. */
const SCANNED_COLLECTIONS = collections.filter(
	(kind) => kind !== "importBatches" && kind !== "followUpMarks" && kind !== "conflicts",
);
/** A record that is kept can keep those of later collections. */
const DEPENDENCY_ORDER = [
	"appointments",
	"accountEntries",
	"seriesPatterns",
	"timeOff",
	"teamMembers",
	"services",
	"clients",
] as const;

/** One batch of each import that can be undone, newest first. */
export function listImports({ importBatches }: Pick<Book, "importBatches">): ImportBatch[] {
	const batchesByImport = new Map(importBatches.all().map((batch) => [batch.importId, batch]));
	return [...batchesByImport.values()].sort((a, b) => compareStrings(b.createdAt, a.createdAt));
}

function getChecksums(book: Book, importId: string): Map<string, string | null> {
	const batches = book.importBatches.all().filter((batch) => batch.importId === importId);
	return new Map(
		batches.flatMap(({ entries }) => entries).map(({ id, checksum }) => [id, checksum]),
	);
}

/** Counts the appointments of an import that are still in the book. */
export function countImportedAppointments(book: Book, importId: string): number {
	return [...getChecksums(book, importId).keys()].filter((id) => book.appointments.get(id)).length;
}

/** A deposit stays with its appointment, and a pattern with any date of its series. */
function getParentId(book: Book, kind: Collection, id: string): string | null | undefined {
	if (kind === "accountEntries") return book.accountEntries.get(id)?.appointmentId;
	return kind === "seriesPatterns" ? book.seriesPatterns.get(id)?.seriesId : undefined;
}

/** A client merge is not an edit of `record`, although the book shows it with another client id. */
function listPreMergeVariants(book: Book, record: Versioned): object[] {
	if (!("clientId" in record) || typeof record.clientId !== "string") return [record];
	return listMergedIds(book, record.clientId).map((clientId) => ({ ...record, clientId }));
}

/**
 * Returns a planner that deletes what an import added, except for each record that has been edited
 * or that a remaining record refers to. The book is scanned here, so that the planner scans only the
 * shards that change meanwhile.
 */
export function* prepareImportUndo(initialBook: Book, importId: string): IncrementalTask<Planner> {
	const checksums = getChecksums(initialBook, importId);
	const matchesChecksum = memoizeByReference((record: Versioned) =>
		listPreMergeVariants(initialBook, record).some(
			(variant) => computeChecksum(variant) === checksums.get(record.id),
		),
	);
	const isUnedited = (record: Versioned): boolean =>
		checksums.has(record.id) && matchesChecksum(record);
	const scanShard = memoizeByReference((shard: Shard<Versioned>): ShardScan => {
		const scan: ShardScan = { unedited: [], referencedIds: new Set() };
		for (const record of shard.values()) {
			if (isUnedited(record)) scan.unedited.push(record);
			else collectDerivedIds(record, scan.referencedIds);
		}
		return scan;
	});
	const listShards = (book: Book, kind: Collection): Shard<Versioned>[] => [
		...getTable(book, kind).shards.values(),
	];

	const shards = SCANNED_COLLECTIONS.flatMap((kind) => listShards(initialBook, kind));
	for (const [index, shard] of shards.entries()) {
		for (const record of shard.values()) {
			if (isUnedited(record)) yield index / shards.length;
		}
		scanShard(shard);
		yield index / shards.length;
	}

	return (book) => {
		const scans = SCANNED_COLLECTIONS.flatMap((kind) => listShards(book, kind).map(scanShard));
		const neededIds = new Set(scans.flatMap(({ referencedIds }) => [...referencedIds]));
		const deletions: Change[] = [];
		for (const kind of DEPENDENCY_ORDER) {
			for (const record of listShards(book, kind).flatMap((shard) => scanShard(shard).unedited)) {
				const isNeeded =
					neededIds.has(record.id) || neededIds.has(getParentId(book, kind, record.id) ?? "");
				if (isNeeded) collectDerivedIds(record, neededIds);
				else deletions.push(createRemoveChange(kind, record.id));
			}
		}
		// This includes the batches of another device that imported the same file while offline.
		const batches = book.importBatches
			.all()
			.filter(({ entries }) => entries.every(({ id }) => checksums.has(id)));
		return [...deletions, ...batches.map(({ id }) => createRemoveChange("importBatches", id))];
	};
}
