import { ImportFileError } from "../csv/fileError";
import type { IncrementalTask } from "../csv/incrementalTask";
import { readSheet } from "../csv/readSheet";
import { buildClientTable, type ClientTable } from "./clientTable";
import { findHeaderIndex, HEADER_SEARCH_ROWS } from "./headerRow";

const MAX_DATA_ROWS = 20_000;

/** Parses a CSV or .xlsx file and matches its columns. Throws `ImportFileError`. */
export function* readClientFile(bytes: Uint8Array): IncrementalTask<ClientTable> {
	const sheet = yield* readSheet(bytes, HEADER_SEARCH_ROWS + MAX_DATA_ROWS);
	yield 1;
	const table = buildClientTable(sheet, findHeaderIndex(sheet.rows));
	if (table.dataRows.length > MAX_DATA_ROWS) throw new ImportFileError("tooManyRows");
	if (table.dataRows.length === 0) throw new ImportFileError("empty");
	return table;
}
