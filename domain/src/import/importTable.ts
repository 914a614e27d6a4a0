import type { Sheet, SheetRow } from "../csv/sheet";
import type { Column } from "./columnMatching";

/** A parsed file and its column mapping. */
export interface ImportTable<Role extends string> {
	sheet: Sheet;
	/** `sheet.rows` without titles and headers. */
	dataRows: readonly SheetRow[];
	hasHeader: boolean;
	columns: readonly Column<Role>[];
}

/** `headerIndex` is an index into `sheet.rows`, or null if the file has no header. */
export function buildImportTable<Role extends string>(
	sheet: Sheet,
	headerIndex: number | null,
	matchColumns: (headers: readonly string[], dataRows: readonly SheetRow[]) => Column<Role>[],
): ImportTable<Role> {
	if (headerIndex === null) {
		return { sheet, dataRows: sheet.rows, hasHeader: false, columns: matchColumns([], sheet.rows) };
	}
	const headers = sheet.rows[headerIndex]?.cells ?? [];
	// Concatenated files repeat their header.
	const isRepeatedHeader = ({ cells }: SheetRow): boolean =>
		headers.every((header, index) => cells[index] === header);
	const dataRows = sheet.rows.slice(headerIndex + 1).filter((row) => !isRepeatedHeader(row));
	return { sheet, dataRows, hasHeader: true, columns: matchColumns(headers, dataRows) };
}

export function setColumnRole<Role extends string>(
	table: ImportTable<Role>,
	index: number,
	role: Role,
): ImportTable<Role> {
	const columns = table.columns.map((column) =>
		column.index === index ? { ...column, role } : column,
	);
	return { ...table, columns };
}

/** Returns the columns whose values are not imported. */
export function listIgnoredColumns({ columns }: ImportTable<string>): Column<string>[] {
	return columns.filter(({ role }) => role === "ignored");
}
