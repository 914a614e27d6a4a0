import Papa from "papaparse";
import { memoizeByKey } from "../book/memoize";
import type { NumberStyle } from "../money/typedNumbers";
import { guardText } from "./textGuard";

/** Write days as `YYYY-MM-DD` and times as `HH:mm`, which every spreadsheet reads alike. */
export type CsvCell = string | number | null;
export type CsvRows = readonly (readonly CsvCell[])[];

// Without it, Excel reads UTF-8 in the computer's own code page.
const BYTE_ORDER_MARK = "\ufeff";

/**
 * Returns a function that serializes rows, for appending to a file begun by `toCsv`. It escapes each
 * distinct cell once, since most cells of a long sheet are repeats.
 */
export function createCsvSerializer(style: NumberStyle): (rows: CsvRows) => string {
	// Where the comma is the decimal mark, spreadsheets expect semicolons between cells.
	const [decimal, delimiter] = style.decimal === "," ? [",", ";"] : [".", ","];
	const otherSeparators = delimiter === "," ? /[;\t|]/ : /[\t|]|,(?!\d+$)/;
	const options = { delimiter, quotes: (text: string) => otherSeparators.test(text) };
	const serializeCell = memoizeByKey((cell: CsvCell) => {
		const text =
			typeof cell === "number" ? String(cell).replace(".", decimal) : guardText(cell ?? "");
		return Papa.unparse([[text]], options);
	});
	return (rows) => rows.map((row) => `${row.map(serializeCell).join(delimiter)}\r\n`).join("");
}

export function toCsv(rows: CsvRows, style: NumberStyle): string {
	return BYTE_ORDER_MARK + createCsvSerializer(style)(rows);
}
