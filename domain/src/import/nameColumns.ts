import { getNameKey } from "../clients/duplicates";
import { isNamePlaceholder } from "./cellTypes";
import { prefixWithHeader, type Column } from "./columnMatching";
import type { ColumnRole } from "./headers";

interface RowName {
	name: string;
	/** The company, and further full names, unless `name` includes them. */
	notes: string[];
}

function containsWords(name: string, words: string): boolean {
	const padWords = (text: string): string => ` ${getNameKey(text.replaceAll(",", " "))} `;
	return name === words || padWords(name).includes(padWords(words));
}

/** `isVerbatim` keeps a name that looks like a placeholder. */
export function createNameReader(
	columns: readonly Column[],
	isVerbatim: boolean,
): (cells: readonly string[]) => RowName {
	const listColumns = (...roles: ColumnRole[]): Column[] =>
		roles.flatMap((role) => columns.filter((column) => column.role === role));
	const nameColumns = listColumns("name");
	const companyColumns = listColumns("company");
	const firstNameColumns = listColumns("firstName");
	const laterPartColumns = listColumns("middleName", "lastName", "nameSuffix");
	const noteColumns = listColumns("name", "company");
	const hasFirstNameColumn = firstNameColumns.length > 0;

	/** `name` may be the full name, which repeats the parts, or only a first name ("Nombre"). */
	function isPartRepeated(name: string, part: string): boolean {
		if (!name) return false;
		return getNameKey(name) === getNameKey(part) ? hasFirstNameColumn : containsWords(name, part);
	}

	return (cells) => {
		function getValue({ index }: Column): string {
			const cell = cells[index] ?? "";
			return isVerbatim || !isNamePlaceholder(cell) ? cell : "";
		}
		const listValues = (selected: readonly Column[]): string[] =>
			selected.map(getValue).filter(Boolean);

		const [nameCell = ""] = listValues(nameColumns);
		const [company = ""] = listValues(companyColumns);
		const isMissing = (part: string): boolean => !isPartRepeated(nameCell, part);
		const parts = [
			...listValues(firstNameColumns).filter(isMissing),
			nameCell,
			...listValues(laterPartColumns).filter(isMissing),
		];
		const name = parts.filter(Boolean).join(" ") || company;
		const notes = noteColumns
			.filter(getValue)
			.filter((column) => !containsWords(name, getValue(column)))
			.map((column) => prefixWithHeader(column, getValue(column)));
		return { name, notes };
	};
}
