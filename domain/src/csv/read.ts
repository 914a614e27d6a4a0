import { ensureString } from "ensure-string";
import Papa from "papaparse";
import { CsvFileError } from "./fileError";
import type { IncrementalTask } from "./incrementalTask";
import { unguardText } from "./textGuard";

export interface CsvRow {
	/** 1-based and counting empty rows, as in a spreadsheet. */
	rowNumber: number;
	cells: readonly string[];
}

// In tie-break order. The comma is last because names and notes often contain one.
const DELIMITERS = ["\t", ";", "|", ","];
/** The closing quote is optional because a sample can end inside a cell. */
const QUOTED_CELL = /(^|[\t;|,]) *"[^"]*(?:""[^"]*)*"?/gm;
const SAMPLE_LENGTH = 16_384;
const CHUNK_LENGTH = 32_768;
const MAX_COLUMNS = 500;

/* eslint-disable no-control-regex */
const ZIP_OR_XLS_SIGNATURE = /^(PK\x03\x04|\xd0\xcf\x11\xe0)/;
const CONTROL_CHARACTERS = /[\x00-\x08\x0e-\x1a]/g;
/* eslint-enable no-control-regex */
/** PDF, iCalendar, HTML or XML, RTF and JSON. */
const DOCUMENT_SIGNATURE = /^\s*(%PDF|BEGIN:|<[?!a-z]|\{\s*["\\]|\[\s*[{["])/i;

function assertCsvFormat(sample: string): void {
	if (ZIP_OR_XLS_SIGNATURE.test(sample)) throw new CsvFileError("workbook");
	if (/^\s*BEGIN:VCARD/i.test(sample)) throw new CsvFileError("vCard");

	const controlCount = sample.match(CONTROL_CHARACTERS)?.length ?? 0;
	const isBinary = controlCount > 1 + sample.length / 100;
	if (isBinary || DOCUMENT_SIGNATURE.test(sample)) throw new CsvFileError("notCsv");
}

/** Hand-typed files have a space before an opening quote, which Papa then reads as literal text. */
function trimBeforeQuotes(text: string, delimiter: string): string {
	if (!text.includes(' "')) return text;
	return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "gm"), "$1$2");
}

/** Returns the delimiter that splits the most rows. Papa's own detection fails on title rows. */
function detectDelimiter(sample: string): string {
	const lines = sample.replace(QUOTED_CELL, "$1").split("\n");
	const splitRowCounts = DELIMITERS.map(
		(delimiter) => lines.filter((line) => line.includes(delimiter)).length,
	);
	return DELIMITERS[splitRowCounts.indexOf(Math.max(...splitRowCounts))] ?? ",";
}

function normalizeCells(rawCells: readonly string[]): string[] {
	// Some programs write `="0123"` so that a spreadsheet keeps the leading zero.
	const cells = rawCells.map((cell) => cell && unguardText(cell.trim().replace(/^="(.*)"$/, "$1")));
	while (cells.at(-1) === "") cells.pop();
	return cells;
}

/** `text` must end with a line break. */
function* parseRows(text: string, delimiter: string, maxRows: number): IncrementalTask<CsvRow[]> {
	const rows: CsvRow[] = [];
	let rowNumber = 0;
	let offset = 0;
	while (offset < text.length) {
		yield offset / text.length;
		const chunkStart = offset;
		offset = text.length;
		Papa.parse<string[]>(text.slice(chunkStart), {
			delimiter,
			newline: "\n",
			// Fast mode would split all the remaining text for every chunk.
			fastMode: false,
			step: ({ data, errors, meta }, parser) => {
				rowNumber += 1;
				// A misplaced quote matters only if its cell extends over the following rows.
				if (errors.length > 0 && data.some((cell) => cell.includes("\n"))) {
					throw new CsvFileError("unclosedQuote", rowNumber);
				}
				const cells = normalizeCells(data);
				if (cells.length > MAX_COLUMNS) throw new CsvFileError("notCsv");
				if (cells.length > 0) rows.push({ rowNumber, cells });
				if (rows.length > maxRows) throw new CsvFileError("tooManyRows");
				if (meta.cursor >= CHUNK_LENGTH) {
					offset = chunkStart + meta.cursor;
					parser.abort();
				}
			},
		});
	}
	return rows;
}

/** Returns the non-empty rows. Throws `CsvFileError`. */
export function* readCsv(bytes: Uint8Array, maxRows: number): IncrementalTask<CsvRow[]> {
	const decodedText = ensureString(bytes);
	assertCsvFormat(decodedText.slice(0, SAMPLE_LENGTH));
	yield 0;

	// Excel's `sep=;` directive and a Markdown code fence are not rows.
	const text = decodedText
		.replace(/\r\r?\n|\r/g, "\n")
		.replace(/^sep=.\n/i, "")
		.replace(/^```\w*\n([^]*)```\s*$/, "$1");
	const delimiter = detectDelimiter(text.slice(0, SAMPLE_LENGTH));
	return yield* parseRows(`${trimBeforeQuotes(text, delimiter)}\n`, delimiter, maxRows);
}
