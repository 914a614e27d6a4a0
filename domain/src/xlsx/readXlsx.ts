import { ImportFileError } from "../csv/fileError";
import { scaleProgress, type IncrementalTask } from "../csv/incrementalTask";
import { appendRow, MAX_COLUMNS, type Sheet, type SheetRow } from "../csv/sheet";
import { MAX_UNZIPPED_BYTES, unzipXmlParts } from "./archive";
import { formatNumericCell, shortenIsoDateTime, unescapeCellText } from "./cellText";
import { DEFAULT_NUMBER_FORMAT, readWorkbook, type Workbook } from "./workbook";
import { parseXml, type XmlAttributes } from "./xml";

const CELL_VALUE_END_TAG = /<\/(\w+:)?(v|is)>/;
const COLUMN_LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** Returns the 0-based column of a cell reference: 27 for "AB3". */
function parseColumnIndex(reference: string): number {
	let columnNumber = 0;
	for (const letter of reference.replace(/[^A-Z]/g, "")) {
		columnNumber = columnNumber * COLUMN_LETTERS.length + COLUMN_LETTERS.indexOf(letter) + 1;
	}
	if (columnNumber === 0) throw new Error(`Cell has no column: reference=${reference}`);
	return columnNumber - 1;
}

function formatCell(value: string, cell: XmlAttributes, workbook: Workbook): string {
	const { t: type = "n", s: styleIndex = "0" } = cell;
	switch (type) {
		case "n": {
			const numberFormat = workbook.numberFormats[Number(styleIndex)] ?? DEFAULT_NUMBER_FORMAT;
			return formatNumericCell(value, numberFormat, workbook.uses1904Dates);
		}
		case "s": {
			const text = workbook.sharedStrings[Number(value)];
			if (text === undefined) throw new Error(`Shared string is missing: index=${value}`);
			return text;
		}
		case "b":
			return value === "1" ? "TRUE" : "FALSE";
		case "d":
			return shortenIsoDateTime(value);
		default:
			return unescapeCellText(value);
	}
}

function* readRows(xml: string, workbook: Workbook, maxRows: number): IncrementalTask<SheetRow[]> {
	const rows: SheetRow[] = [];
	let rowNumber = 0;
	let cells: string[] = [];
	let columnIndex = -1;
	let cellAttributes: XmlAttributes = {};
	let valueRuns: string[] = [];
	let totalTextLength = 0;

	function storeCell(): void {
		const value = valueRuns.join("");
		if (!value) return;
		if (columnIndex >= MAX_COLUMNS) throw new ImportFileError("tooManyColumns");
		const text = formatCell(value, cellAttributes, workbook);
		// Many cells can refer to one long shared string.
		totalTextLength += text.length;
		if (totalTextLength > MAX_UNZIPPED_BYTES) throw new ImportFileError("unzippedTooLarge");
		while (cells.length < columnIndex) cells.push("");
		cells[columnIndex] = text;
	}

	yield* parseXml(xml, {
		// A row or cell without a reference, `r`, follows the previous one.
		onOpen(name, attributes) {
			if (name === "row") {
				rowNumber = Number(attributes.r) || rowNumber + 1;
				cells = [];
				columnIndex = -1;
			} else if (name === "c") {
				columnIndex = attributes.r ? parseColumnIndex(attributes.r) : columnIndex + 1;
				cellAttributes = attributes;
				valueRuns = [];
			}
		},
		onClose(name, text) {
			if (name === "v" || name === "t") valueRuns.push(text);
			else if (name === "rPh") valueRuns.pop();
			else if (name === "c") storeCell();
			else if (name === "row") appendRow(rows, { rowNumber, cells }, maxRows);
		},
	});
	return rows;
}

/** Reads the first visible sheet that has a value. Throws `ImportFileError`. */
export function* readXlsx(bytes: Uint8Array, maxRows: number): IncrementalTask<Sheet> {
	try {
		const parts = yield* scaleProgress(0, 0.2, unzipXmlParts(bytes));
		const workbook = yield* scaleProgress(0.2, 0.4, readWorkbook(parts));
		const [sheet, ...otherSheets] = workbook.sheets.filter(({ xml }) =>
			CELL_VALUE_END_TAG.test(xml),
		);
		const rows = sheet ? yield* scaleProgress(0.4, 1, readRows(sheet.xml, workbook, maxRows)) : [];
		return { rows, skippedSheetNames: otherSheets.map(({ name }) => name) };
	} catch (error) {
		if (error instanceof ImportFileError) throw error;
		throw new ImportFileError("corruptWorkbook", undefined, { cause: error });
	}
}
