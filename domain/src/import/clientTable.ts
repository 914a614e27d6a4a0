import type { Sheet } from "../csv/sheet";
import { hasMajority, matchColumns, type Column } from "./columnMatching";
import { findHeaderIndex } from "./headerRow";
import { isClientHeader, matchHeaderRole, type ColumnRole } from "./headers";
import { buildImportTable, listIgnoredColumns, type ImportTable } from "./importTable";

const NAME_ROLES: readonly ColumnRole[] = ["name", "firstName", "lastName", "company"];

export type ClientTable = ImportTable<ColumnRole>;

export function buildClientTable(sheet: Sheet, headerIndex: number | null): ClientTable {
	return buildImportTable(sheet, headerIndex, matchColumns);
}

export function setHasHeader({ sheet }: ClientTable, hasHeader: boolean): ClientTable {
	return buildClientTable(sheet, hasHeader ? (findHeaderIndex(sheet.rows) ?? 0) : null);
}

export function hasNameColumn({ columns }: ClientTable): boolean {
	return columns.some(({ role }) => NAME_ROLES.includes(role));
}

function isRoleInferred({ header, role }: Column): boolean {
	if (role === "ignored" || (role === "name" && isClientHeader(header))) return false;
	return role !== matchHeaderRole(header);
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
