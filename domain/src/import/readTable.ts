import { ImportFileError } from "../csv/fileError";
import type { IncrementalTask } from "../csv/incrementalTask";
import { readSheet } from "../csv/readSheet";
import type { Sheet } from "../csv/sheet";
import { HEADER_SEARCH_ROWS } from "./headerRow";
import type { ImportTable } from "./importTable";

const MAX_DATA_ROWS = 20_000;

/** Parses a CSV or .xlsx file and matches its columns. Throws `ImportFileError`. */
export function* readTable<Role extends string>(
	bytes: Uint8Array,
	buildTable: (sheet: Sheet) => ImportTable<Role>,
	emptyFileCode: ImportFileError["code"],
): IncrementalTask<ImportTable<Role>> {
	const sheet = yield* readSheet(bytes, HEADER_SEARCH_ROWS + MAX_DATA_ROWS);
	yield 1;
	const table = buildTable(sheet);
	if (table.dataRows.length > MAX_DATA_ROWS) throw new ImportFileError("tooManyRows");
	if (table.dataRows.length === 0) throw new ImportFileError(emptyFileCode);
	return table;
}
