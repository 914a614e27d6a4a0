import { ensureString } from "ensure-string";
import Papa from "papaparse";
import { ImportFileError } from "./fileError";
import type { IncrementalTask } from "./incrementalTask";
import { appendRow, type Sheet, type SheetRow } from "./sheet";

interface DelimiterScore {
	delimiter: string;
	lineCount: number;
	medianCellCount: number;
}

// In tie-break order. The comma is last because names and notes often contain one.
const DELIMITERS = ["\t", ";", "|", ","];
/** The closing quote is optional because a sample can end inside a cell. */
const QUOTED_CELL = /(^|[\t;|,]) *"[^"]*(?:""[^"]*)*"?/gm;
const SAMPLE_LENGTH = 16_384;
const CHUNK_LENGTH = 32_768;

// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\x00-\x08\x0e-\x1a]/g;
/** PDF, iCalendar, HTML or XML, RTF and JSON. */
const DOCUMENT_SIGNATURE = /^\s*(%PDF|BEGIN:|<[?!a-z]|\{\s*["\\]|\[\s*[{["])/i;
const NON_ASCII = /[\u0080-\uffff]/;
/** What Windows-1252 makes of the accents of Mac Roman and MS-DOS text, as in "JosŽ" and "L¢pez". */
const MOJIBAKE = /[\x81\x8d\x8f\x90\x9d]|[a-z][ŽŸÆ]|[A-Za-z][‚‡¤]|[A-Za-z][¡¢£‰‹›™][a-z]/;

function assertCsvFormat(sample: string): void {
	if (/^\s*BEGIN:VCARD/i.test(sample)) throw new ImportFileError("vCard");

	const controlCount = sample.match(CONTROL_CHARACTERS)?.length ?? 0;
	const isBinary = controlCount > 1 + sample.length / 100;
	if (isBinary || DOCUMENT_SIGNATURE.test(sample)) throw new ImportFileError("unsupportedFormat");
}

/** Hand-typed files have a space before an opening quote, which Papa then reads as literal text. */
function trimBeforeQuotes(text: string, delimiter: string): string {
	if (!text.includes(' "')) return text;
	return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "gm"), "$1$2");
}

/** Counts the lines that `delimiter` splits, and the cells that it splits the median one into. */
function scoreDelimiter(lines: readonly string[], delimiter: string): DelimiterScore {
	const splitLines = lines.filter((line) => line.includes(delimiter));
	// A mark before a space is more likely punctuation, as in "Ruiz, Ana".
	const cellCounts = splitLines
		.map((line) => line.replaceAll(`${delimiter} `, "").split(delimiter).length)
		.sort((a, b) => a - b);
	const medianCellCount = cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 0;
	return { delimiter, lineCount: splitLines.length, medianCellCount };
}

/** Returns the delimiter that splits the most rows. Papa's own detection fails on title rows. */
function detectDelimiter(sample: string): string {
	const lines = sample.replace(QUOTED_CELL, "$1").split("\n");
	const [best] = DELIMITERS.map((delimiter) => scoreDelimiter(lines, delimiter)).sort(
		(a, b) => b.lineCount - a.lineCount || b.medianCellCount - a.medianCellCount,
	);
	return best?.delimiter ?? ",";
}

/** `text` must end with a line break. */
function* parseRows(text: string, delimiter: string, maxRows: number): IncrementalTask<SheetRow[]> {
	const rows: SheetRow[] = [];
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
					throw new ImportFileError("unclosedQuote", rowNumber);
				}
				appendRow(rows, { rowNumber, cells: data }, maxRows);
				if (meta.cursor >= CHUNK_LENGTH) {
					offset = chunkStart + meta.cursor;
					parser.abort();
				}
			},
		});
	}
	return rows;
}

/** Throws `ImportFileError`. */
export function* readCsv(bytes: Uint8Array, maxRows: number): IncrementalTask<Sheet> {
	const decodedText = ensureString(bytes);
	assertCsvFormat(decodedText.slice(0, SAMPLE_LENGTH));
	const isSingleByte = decodedText.length === bytes.length;
	if (isSingleByte && MOJIBAKE.test(decodedText)) throw new ImportFileError("unsupportedEncoding");
	yield 0;

	// Excel's `sep=;` directive and a Markdown code fence are not rows.
	const text = decodedText
		.replace(/\r\r?\n|\r/g, "\n")
		.replace(/^sep=.\n/i, "")
		.replace(/^```\w*\n([^]*)```\s*$/, "$1");
	const delimiter = detectDelimiter(text.slice(0, SAMPLE_LENGTH));
	const rows = yield* parseRows(`${trimBeforeQuotes(text, delimiter)}\n`, delimiter, maxRows);
	const isEncodingAmbiguous = isSingleByte && NON_ASCII.test(text);
	return { rows, skippedSheetNames: [], isEncodingAmbiguous };
}
