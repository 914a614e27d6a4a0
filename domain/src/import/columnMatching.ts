import type { SheetRow } from "../csv/sheet";
import { isFirstNameLike, isLastNameLike, isNameLike, isPhoneLike } from "./cellTypes";
import {
	isAnniversaryHeader,
	isClientHeader,
	isContactHeader,
	matchHeaderRole,
	type ColumnRole,
} from "./headers";

interface SampledColumn {
	index: number;
	/** Empty if the column has no header. */
	header: string;
	/** The first non-empty values. */
	samples: readonly string[];
}

export interface Column<Role extends string = ColumnRole> extends SampledColumn {
	role: Role;
}

const SAMPLE_SIZE = 20;

export function prefixWithHeader({ header }: SampledColumn, value: string): string {
	return header ? `${header}: ${value}` : value;
}

/** Omits columns that have no values. */
export function sampleColumns(
	headers: readonly string[],
	dataRows: readonly SheetRow[],
): SampledColumn[] {
	const samplesByColumn: string[][] = [];
	for (const { cells } of dataRows) {
		cells.forEach((cell, index) => {
			const samples = (samplesByColumn[index] ??= []);
			if (cell && samples.length < SAMPLE_SIZE) samples.push(cell);
		});
	}
	return samplesByColumn
		.map((samples, index) => ({ index, header: headers[index] ?? "", samples }))
		.filter(({ samples }) => samples.length > 0);
}

export function hasMajority(
	{ samples }: SampledColumn,
	predicate: (cell: string) => boolean,
): boolean {
	return samples.filter(predicate).length * 2 >= samples.length;
}

/** Picks the name column, or adjacent first and last name columns, from their values. */
function inferNameRoles(columns: readonly SampledColumn[]): Record<number, ColumnRole> {
	const candidates = columns.filter((column) => hasMajority(column, isNameLike));
	const clientColumn = candidates.find(({ header }) => isClientHeader(header));
	if (clientColumn) return { [clientColumn.index]: "name" };

	const [first, second] = candidates;
	if (!first) return {};
	const isSplitName =
		second?.index === first.index + 1 &&
		hasMajority(first, isFirstNameLike) &&
		hasMajority(second, isLastNameLike);
	return isSplitName
		? { [first.index]: "firstName", [second.index]: "lastName" }
		: { [first.index]: "name" };
}

/** "Aniversario" is the birthday only if no other header names one. */
function matchHeaderRoles(headers: readonly string[]): (ColumnRole | null)[] {
	const hasOtherBirthday = headers.some(
		(header) => matchHeaderRole(header) === "birthday" && !isAnniversaryHeader(header),
	);
	return headers.map((header) =>
		hasOtherBirthday && isAnniversaryHeader(header) ? "ignored" : matchHeaderRole(header),
	);
}

/** Assigns each column a role from its header or, if the header is unknown, from its values. */
export function matchColumns(headers: readonly string[], dataRows: readonly SheetRow[]): Column[] {
	const columns = sampleColumns(headers, dataRows);
	const headerRoles = matchHeaderRoles(headers);
	const hasNameHeader = headerRoles.includes("name") || headerRoles.includes("firstName");
	const hasOnlyUnknownHeaders = headerRoles.every((role) => role === null);
	const unmatchedColumns = columns.filter(({ index }) => !headerRoles[index]);
	const nameRoles = hasNameHeader ? {} : inferNameRoles(unmatchedColumns);

	function inferOtherRole(column: SampledColumn): ColumnRole {
		const { header } = column;
		const canBePhone = !header || isContactHeader(header) || hasOnlyUnknownHeaders;
		if (canBePhone && hasMajority(column, isPhoneLike)) return "phone";
		// Without a header, a date may be a last visit as well as a birthday, so it stays a note.
		return header ? "ignored" : "notes";
	}

	return columns.map((column) => ({
		...column,
		role: headerRoles[column.index] ?? nameRoles[column.index] ?? inferOtherRole(column),
	}));
}
