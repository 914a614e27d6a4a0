import type { Sheet, SheetRow } from "../csv/sheet";
import { hasMajority, matchColumns, type Column } from "./columnMatching";
import { findHeaderIndex } from "./headerRow";
import { isClientHeader, matchHeaderRole, type ColumnRole } from "./headers";

const NAME_ROLES: readonly ColumnRole[] = ["name", "firstName", "lastName", "company"];

/** A parsed client file and its column mapping. */
export interface ClientTable {
	sheet: Sheet;
	/** `sheet.rows` without titles and headers. */
	dataRows: readonly SheetRow[];
	hasHeader: boolean;
	columns: readonly Column[];
}

/** `headerIndex` is an index into `sheet.rows`, or null if the file has no header. */
export function buildClientTable(sheet: Sheet, headerIndex: number | null): ClientTable {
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

export function setHasHeader({ sheet }: ClientTable, hasHeader: boolean): ClientTable {
	return buildClientTable(sheet, hasHeader ? (findHeaderIndex(sheet.rows) ?? 0) : null);
}

export function setColumnRole(table: ClientTable, index: number, role: ColumnRole): ClientTable {
	const columns = table.columns.map((column) =>
		column.index === index ? { ...column, role } : column,
	);
	return { ...table, columns };
}

export function hasNameColumn({ columns }: ClientTable): boolean {
	return columns.some(({ role }) => NAME_ROLES.includes(role));
}

function isRoleInferred({ header, role }: Column): boolean {
	if (role === "ignored" || (role === "name" && isClientHeader(header))) return false;
	return role !== matchHeaderRole(header);
}

/** Returns the columns whose values are not imported. */
export function listIgnoredColumns({ columns }: ClientTable): Column[] {
	return columns.filter(({ role }) => role === "ignored");
}

function holdsLastNames(column: Column): boolean {
	const isFullName = (cell: string): boolean => /\s/.test(cell);
	return column.role === "lastName" || (column.role === "name" && hasMajority(column, isFullName));
}

/** True if a column with an unknown header may hold the missing phones or last names. */
function mayOmitMainField(table: ClientTable): boolean {
	const hasPhones = table.columns.some(({ role }) => role === "phone");
	if (hasPhones && table.columns.some(holdsLastNames)) return false;
	return listIgnoredColumns(table).some(({ header }) => matchHeaderRole(header) === null);
}

/** True if the user should confirm the mapping, because it is incomplete or no header backs it. */
export function needsColumnReview(table: ClientTable): boolean {
	if (!hasNameColumn(table) || table.columns.some(isRoleInferred)) return true;
	return !isHalfmoonExport(table) && mayOmitMainField(table);
}

/** Detects this app's client export by its "Added to Halfmoon" header, in any language. */
export function isHalfmoonExport({ columns }: ClientTable): boolean {
	return columns.some(({ header }) => header.endsWith(" Halfmoon"));
}
