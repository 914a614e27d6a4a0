import type { Sheet, SheetRow } from "../csv/sheet";
import { sampleColumns, type Column } from "../import/columnMatching";
import { HEADER_SEARCH_ROWS } from "../import/headerRow";
import { buildImportTable, listIgnoredColumns, type ImportTable } from "../import/importTable";
import {
	clientRoles,
	isNetAmountHeader,
	matchAppointmentHeader,
	type AppointmentRole,
} from "./columnRoles";

export type AppointmentTable = ImportTable<AppointmentRole>;
export type AppointmentColumn = Column<AppointmentRole>;

const MIN_HEADER_FIELDS = 2;

/** True for the roles that several columns can share. */
export function isClientColumn(
	column: AppointmentColumn,
): column is Column<(typeof clientRoles)[number]> {
	return clientRoles.some((role) => role === column.role);
}

function matchColumns(
	headers: readonly string[],
	dataRows: readonly SheetRow[],
): AppointmentColumn[] {
	const columns = sampleColumns(headers, dataRows).map((column) => ({
		...column,
		...matchAppointmentHeader(column.header),
	}));
	const bestFirst = [...columns].sort((a, b) => a.rank - b.rank || a.index - b.index);
	const findBest = (role: AppointmentRole): AppointmentColumn | undefined =>
		bestFirst.find((column) => column.role === role);
	const isPriceNet = isNetAmountHeader(findBest("price")?.header ?? "");
	return columns.map((column) => {
		const isUsed = isClientColumn(column) || column === findBest(column.role);
		return isUsed && !(column.role === "discount" && isPriceNet)
			? column
			: { ...column, role: "ignored" };
	});
}

function findHeaderIndex({ rows }: Sheet): number | null {
	const fieldCounts = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => {
		const roles = cells.map((cell) => matchAppointmentHeader(cell).role);
		return new Set(roles.filter((role) => role !== "ignored")).size;
	});
	const maxCount = Math.max(0, ...fieldCounts);
	return maxCount >= MIN_HEADER_FIELDS ? fieldCounts.indexOf(maxCount) : null;
}

export function buildAppointmentTable(sheet: Sheet): AppointmentTable {
	return buildImportTable(sheet, findHeaderIndex(sheet), matchColumns);
}

export function setHasHeader({ sheet }: AppointmentTable, hasHeader: boolean): AppointmentTable {
	return buildImportTable(sheet, hasHeader ? (findHeaderIndex(sheet) ?? 0) : null, matchColumns);
}

function hasAnyRole({ columns }: AppointmentTable, ...roles: AppointmentRole[]): boolean {
	return columns.some(({ role }) => roles.includes(role));
}

export function hasRequiredColumns(table: AppointmentTable): boolean {
	return (
		hasAnyRole(table, "date", "startTime") &&
		hasAnyRole(table, "name", "firstName", "lastName", "title")
	);
}

/** True if the mapping is incomplete, or if a column that it leaves out may hold the services. */
export function needsColumnReview(table: AppointmentTable): boolean {
	if (!hasRequiredColumns(table)) return true;
	return !hasAnyRole(table, "services", "title") && listIgnoredColumns(table).length > 0;
}
