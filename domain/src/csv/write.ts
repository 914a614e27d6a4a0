import Papa from "papaparse";
import { memoizeByKey } from "../book/memoize";
import type { NumberStyle } from "../money/typedNumbers";
import { guardText } from "./textGuard";

/** Write days as `YYYY-MM-DD` and times as `HH:mm`, which every spreadsheet reads alike. */
export type CsvCell = string | number | null;
export type CsvRows = readonly (readonly CsvCell[])[];

// Without it, Excel reads UTF-8 in the computer's own code page.
const BYTE_ORDER_MARK = "\ufeff";

export interface CsvWriter {
	/** Escapes each distinct value once, since most cells of a long sheet are repeats. */
	serializeCell(cell: CsvCell): string;
	joinRow(serializedCells: readonly string[]): string;
}

/** For appending rows to a file begun by `toCsv`. */
export function createCsvWriter(style: NumberStyle): CsvWriter {
	// Where the comma is the decimal mark, spreadsheets expect semicolons between cells.
	const [decimal, delimiter] = style.decimal === "," ? [",", ";"] : [".", ","];
	const otherSeparators = delimiter === "," ? /[;\t|]/ : /[\t|]|,(?!\d+$)/;
	const options = { delimiter, quotes: (text: string) => otherSeparators.test(text) };
	return {
		serializeCell: memoizeByKey((cell: CsvCell) => {
			const text =
				typeof cell === "number" ? String(cell).replace(".", decimal) : guardText(cell ?? "");
			return Papa.unparse([[text]], options);
		}),
		joinRow: (serializedCells) => `${serializedCells.join(delimiter)}\r\n`,
	};
}

export function toCsv(rows: CsvRows, style: NumberStyle): string {
	const { serializeCell, joinRow } = createCsvWriter(style);
	return BYTE_ORDER_MARK + rows.map((row) => joinRow(row.map(serializeCell))).join("");
}
