import { getNameKey } from "../clients/duplicates";
import { mapIncrementally, type IncrementalTask } from "../csv/incrementalTask";
import { isHalfmoonExport, type ClientTable } from "./clientTable";
import { isMobileHeader, isNotesHeader, type ColumnRole } from "./headers";

/** The unvalidated fields of one file row or phone contact. */
export interface RawClient {
	/** Undefined for a phone contact. */
	rowNumber?: number;
	name: string;
	/** Mobile numbers first. */
	phones: readonly string[];
	birthday: string | null;
	notes?: readonly string[];
}

const NO_BREAK_SPACE = "\u00a0";
/** Text that means "no value". Outlook writes an empty birthday as 0/0/00. */
const PLACEHOLDER = /^([-–—?/. ]+|0|0+[/.]0+[/.]0+|#?n\/?a|nan|none|null)$/i;

function containsWords(name: string, words: string): boolean {
	const padWords = (text: string): string => ` ${getNameKey(text.replaceAll(",", " "))} `;
	return padWords(name).includes(padWords(words));
}

/** `name` may be the full name, which repeats the parts, or only a first name ("Nombre"). */
function joinName(
	leadingParts: string[],
	name: string | undefined,
	trailingParts: string[],
): string {
	if (!name) return [...leadingParts, ...trailingParts].join(" ");
	const isMissing = (part: string): boolean => !containsWords(name, part);
	return [...leadingParts.filter(isMissing), name, ...trailingParts.filter(isMissing)].join(" ");
}

export function extractRawClients(table: ClientTable): IncrementalTask<RawClient[]> {
	const columns = [
		...table.columns.filter(({ header }) => isMobileHeader(header)),
		...table.columns.filter(({ header }) => !isMobileHeader(header)),
	];
	// A value such as "Latex" needs its header, "Allergies", to make sense in the notes.
	const noteColumns = table.columns
		.filter(({ role }) => role === "notes")
		.map(({ index, header }) => ({
			index,
			prefix: header && !isNotesHeader(header) ? `${header}: ` : "",
		}));
	const keepsNotesVerbatim = isHalfmoonExport(table);

	return mapIncrementally(table.dataRows, ({ rowNumber, cells }) => {
		const getCells = (role: ColumnRole): string[] =>
			columns.filter((column) => column.role === role).flatMap(({ index }) => cells[index] || []);
		const getValues = (role: ColumnRole): string[] =>
			getCells(role).filter((cell) => !PLACEHOLDER.test(cell));
		const notes = noteColumns.flatMap(({ index, prefix }) =>
			cells[index] ? prefix + cells[index] : [],
		);
		const trailingNameParts = [...getCells("middleName"), ...getCells("lastName")];
		return {
			rowNumber,
			name: joinName(getCells("firstName"), getCells("name")[0], trailingNameParts),
			phones: getValues("phone"),
			birthday: getValues("birthday")[0] ?? null,
			notes: keepsNotesVerbatim ? notes : notes.map((note) => note.replaceAll(NO_BREAK_SPACE, " ")),
		};
	});
}
