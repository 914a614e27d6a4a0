import Papa from "papaparse";
import { memoizeByKey } from "../book/memoize";
import type { NumberStyle } from "../money/typedNumbers";
import { guardText } from "./textGuard";

/** Write days as `YYYY-MM-DD` and times as `HH:mm`, which every spreadsheet reads alike. */
export type CsvCell = string | number | null;
export type CsvRows = readonly (readonly CsvCell[])[];

// Without it, Excel reads UTF-8 in the computer's own code page.
const BYTE_ORDER_MARK = "\ufeff";

const MAY_NEED_QUOTES = /[\t\n\r",;|\ufeff]|^ | $/;

function getDelimiter({ decimal }: NumberStyle): string {
	// Where the comma is the decimal mark, spreadsheets expect semicolons between cells.
	return decimal === "," ? ";" : ",";
}

/** Escapes each distinct value once, since most cells of a long sheet are repeats. */
function createCellSerializer(style: NumberStyle): (cell: CsvCell) => string {
	const delimiter = getDelimiter(style);
	const decimal = style.decimal === "," ? "," : ".";
	const otherSeparators = delimiter === "," ? /[;\t|]/ : /[\t|]|,(?!\d+$)/;
	const options = { delimiter, quotes: (text: string) => otherSeparators.test(text) };
	return memoizeByKey((cell) => {
		const text =
			typeof cell === "number" ? String(cell).replace(".", decimal) : guardText(cell ?? "");
		return MAY_NEED_QUOTES.test(text) ? Papa.unparse([[text]], options) : text;
	});
}

/** Returns a function that serializes one record, for appending to a file begun by `toCsv`. */
export function createRowSerializer<T>(
	cellGetters: readonly ((record: T) => CsvCell)[],
	style: NumberStyle,
): (record: T) => string {
	const serializeCell = createCellSerializer(style);
	const delimiter = getDelimiter(style);
	// These hold the previous row, with which most of a row's cells are equal.
	const cells: CsvCell[] = cellGetters.map(() => null);
	const texts = cellGetters.map(() => "");
	return (record) => {
		for (let index = 0; index < cellGetters.length; index++) {
			const cell = cellGetters[index]?.(record) ?? null;
			if (cell === cells[index]) continue;
			cells[index] = cell;
			texts[index] = serializeCell(cell);
		}
		return `${texts.join(delimiter)}\r\n`;
	};
}

export function toCsv(rows: CsvRows, style: NumberStyle): string {
	const serializeCell = createCellSerializer(style);
	const lines = rows.map((row) => `${row.map(serializeCell).join(getDelimiter(style))}\r\n`);
	return BYTE_ORDER_MARK + lines.join("");
}
