import { joinDateParts } from "./birthdays";
import { isPlaceholder } from "./cellTypes";
import { prefixWithHeader, type Column } from "./columnMatching";
import { isDatePartHeader, type DatePart } from "./headers";

interface RowBirthday {
	birthday: string | null;
	/** The values of birthday columns that `birthday` does not include. */
	notes: string[];
}

/** Reads a row's birthday from one column, or from separate day, month and year columns. */
export function createBirthdayReader(
	columns: readonly Column[],
): (cells: readonly string[]) => RowBirthday {
	const birthdayColumns = columns.filter(({ role }) => role === "birthday");
	const findPartColumn = (part: DatePart): Column | undefined =>
		birthdayColumns.find(({ header }) => isDatePartHeader(header, part));
	const [dayColumn, monthColumn] = [findPartColumn("day"), findPartColumn("month")];
	// Alone, "Birth Day" or "Birthday (day/month)" holds a whole date.
	const isSplit = dayColumn && monthColumn && dayColumn !== monthColumn;
	const partColumns = isSplit ? [dayColumn, monthColumn, findPartColumn("year")] : [];

	return (cells) => {
		function getValue(column: Column | undefined): string {
			const cell = column && cells[column.index];
			return cell && !isPlaceholder(cell) ? cell : "";
		}
		const listUnusedValues = (usedColumns: readonly (Column | undefined)[]): string[] =>
			birthdayColumns
				.filter((column) => getValue(column) && !usedColumns.includes(column))
				.map((column) => prefixWithHeader(column, getValue(column)));

		const [day, month, year = ""] = partColumns.map(getValue);
		if (day && month) {
			return { birthday: joinDateParts(day, month, year), notes: listUnusedValues(partColumns) };
		}
		const dateColumn = birthdayColumns.find(
			(column) => getValue(column) && !partColumns.includes(column),
		);
		return { birthday: getValue(dateColumn) || null, notes: listUnusedValues([dateColumn]) };
	};
}
