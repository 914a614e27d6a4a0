import { CsvFileError } from "../csv/fileError";
import type { IncrementalTask } from "../csv/incrementalTask";
import { readCsv } from "../csv/read";
import { buildClientTable, type ClientTable } from "./clientTable";
import { findHeaderIndex, HEADER_SEARCH_ROWS } from "./headerRow";

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_DATA_ROWS = 20_000;

/** Call this before loading the file into memory. Throws `CsvFileError`. */
export function assertFileSize(byteCount: number): void {
	if (byteCount > MAX_FILE_BYTES) throw new CsvFileError("tooLarge");
}

/** Parses a CSV file and matches its columns. Throws `CsvFileError`. */
export function* readClientFile(bytes: Uint8Array): IncrementalTask<ClientTable> {
	assertFileSize(bytes.length);
	const rows = yield* readCsv(bytes, HEADER_SEARCH_ROWS + MAX_DATA_ROWS);
	yield 1;
	const table = buildClientTable(rows, findHeaderIndex(rows));
	if (table.dataRows.length > MAX_DATA_ROWS) throw new CsvFileError("tooManyRows");
	if (table.dataRows.length === 0) throw new CsvFileError("empty");
	return table;
}
