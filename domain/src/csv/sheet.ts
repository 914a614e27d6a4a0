import { ImportFileError } from "./fileError";
import { unguardText } from "./textGuard";

export interface SheetRow {
	/** 1-based and counting empty rows, as in a spreadsheet. */
	rowNumber: number;
	cells: readonly string[];
}

export interface Sheet {
	/** The non-empty rows. */
	rows: readonly SheetRow[];
	/** A workbook's other visible, non-empty sheets. */
	skippedSheetNames: readonly string[];
	/** True for a non-Unicode CSV with accents. It is read as Windows-1252, which it may not be. */
	isEncodingAmbiguous?: boolean;
}

export const MAX_COLUMNS = 500;

/** Normalizes and appends a row unless it is empty. Throws `ImportFileError` past a limit. */
export function appendRow(rows: SheetRow[], rawRow: SheetRow, maxRows: number): void {
	// Some programs write `="0123"` so that a spreadsheet keeps the leading zero.
	const cells = rawRow.cells.map(
		(cell) => cell && unguardText(cell.trim().replace(/^="(.*)"$/, "$1")),
	);
	while (cells.at(-1) === "") cells.pop();
	if (cells.length > MAX_COLUMNS) throw new ImportFileError("tooManyColumns");
	if (cells.length > 0) rows.push({ rowNumber: rawRow.rowNumber, cells });
	if (rows.length > maxRows) throw new ImportFileError("tooManyRows");
}
