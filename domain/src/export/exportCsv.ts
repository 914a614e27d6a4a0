import type { Book } from "../book/book";
import { mapIncrementally, scaleProgress, type IncrementalTask } from "../csv/incrementalTask";
import { createRowSerializer, toCsv } from "../csv/write";
import type { NumberStyle } from "../money/typedNumbers";
import type { Collection, RecordOf } from "../records/collections";
import { compareStrings } from "../text/order";
import type { ExportLabels } from "./labels";
import { defineSheets, type Sheet } from "./sheets";
import type { SheetType } from "./sheetTypes";

const ROWS_PER_BATCH = 50;
const SORT_PROGRESS = 0.1;

function listRecords<K extends SheetType>(book: Book, kind: K): readonly RecordOf<K>[] {
	const records = kind === "owner" ? [book.owner] : book[kind as Collection].all();
	return records as readonly RecordOf<K>[];
}

/** Serializes one collection, or the owner's settings, as human-readable CSV. */
export function* exportCsv<K extends SheetType>(
	book: Book,
	kind: K,
	labels: ExportLabels,
	numberStyle: NumberStyle,
): IncrementalTask<string> {
	const { getSortKey, columns }: Sheet<RecordOf<K>> = defineSheets(book, labels)[kind];
	const keyTask = mapIncrementally(listRecords(book, kind), (record) => ({
		record,
		sortKey: getSortKey(record),
	}));
	const entries = yield* scaleProgress(0, SORT_PROGRESS, keyTask);
	entries.sort((a, b) => compareStrings(a.sortKey, b.sortKey));

	const cellGetters = columns.map(([, getCell]) => getCell);
	const serializeRow = createRowSerializer(cellGetters, numberStyle);
	const chunks = [toCsv([columns.map(([header]) => header)], numberStyle)];
	for (let offset = 0; offset < entries.length; offset += ROWS_PER_BATCH) {
		yield SORT_PROGRESS + (1 - SORT_PROGRESS) * (offset / entries.length);
		const batch = entries.slice(offset, offset + ROWS_PER_BATCH);
		chunks.push(batch.map(({ record }) => serializeRow(record)).join(""));
	}
	const csvText = chunks.join("");
	yield 1;
	return csvText;
}
