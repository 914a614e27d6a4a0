import Papa from "papaparse";
import type { NumberStyle } from "../money/typedNumbers";
import { guardText } from "./textGuard";

/** Write days as `YYYY-MM-DD` and times as `HH:mm`, which every spreadsheet reads alike. */
export type CsvCell = string | number | null;
export type CsvRows = readonly (readonly CsvCell[])[];

// Without it, Excel reads UTF-8 in the computer's own code page.
const BYTE_ORDER_MARK = "\ufeff";

/** Rows that can be appended to a file begun by `toCsv`. */
export function toCsvLines(rows: CsvRows, style: NumberStyle): string {
	// Where the comma is the decimal mark, spreadsheets expect semicolons between cells.
	const [decimal, delimiter] = style.decimal === "," ? [",", ";"] : [".", ","];
	const written = (cell: CsvCell): string =>
		typeof cell === "number" ? String(cell).replace(".", decimal) : guardText(cell ?? "");
	const otherSeparators = delimiter === "," ? /[;\t|]/ : /[\t|]|,(?!\d+$)/;
	const lines = Papa.unparse(
		rows.map((row) => row.map(written)),
		{ delimiter, quotes: (text: string) => otherSeparators.test(text) },
	);
	return rows.length > 0 ? `${lines}\r\n` : "";
}

export function toCsv(rows: CsvRows, style: NumberStyle): string {
	return BYTE_ORDER_MARK + toCsvLines(rows, style);
}
