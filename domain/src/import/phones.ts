import { isSamePhone } from "../clients/duplicates";
import { phoneSchema } from "../records/client";
import { selectFastestSchema } from "../records/compiledSchemas";
import { cleanFigures } from "../text/clean";

export interface ParsedPhones {
	/** Distinct numbers, in the order of their cells. */
	valid: string[];
	invalid: string[];
}

/** Bounds the pairwise comparison of the numbers in one cell. */
const MAX_CELL_LENGTH = 200;
/** The limit of E.164, which counts the country code. */
const MAX_DIGITS = 15;
/** One more than the longest area codes have: 033203, or +49 (0)33203. */
const MIN_NATIONAL_DIGITS = 7;
const MIN_INTERNATIONAL_DIGITS = 9;

const GOOGLE_VALUE_SEPARATOR = /\s*:::\s*/;
const LIST_SEPARATOR = /[,;|\n]| (?:or|ou?|and|y|e) /i;

function countDigits(text: string): number {
	return text.replace(/\D/g, "").replace(/^00/, "").length;
}

function parsePhone(text: string): string | null {
	const normalized = text
		.trim()
		.replace(/^tel[:.]|^'/i, "")
		// A numeric column appends a zero fraction.
		.replace(/^(\d{6,})[.,]0+$/, "$1")
		.replace(/([\d)]) ?\/ ?(?=\d)/g, "$1-");
	const phone = selectFastestSchema(phoneSchema).safeParse(normalized).data;
	return phone && countDigits(phone) <= MAX_DIGITS ? phone : null;
}

/** A valid number that is too long to be only an area code. */
function isCompleteNumber(text: string): boolean {
	const minDigits = /^\D*(\+|00)/.test(text) ? MIN_INTERNATIONAL_DIGITS : MIN_NATIONAL_DIGITS;
	return countDigits(text) >= minDigits && parsePhone(text) !== null;
}

/** Splits at the only possible gap, or else before a "+", or else into two equal layouts. */
function splitInTwo(text: string): string[] | undefined {
	const pairs = [...text.matchAll(/[ -]+/g)]
		.map((gap) => [text.slice(0, gap.index), text.slice(gap.index + gap[0].length)])
		.filter((pair) => pair.every(isCompleteNumber));
	if (pairs.length === 1) return pairs[0];
	return (
		pairs.find(([, second]) => second?.startsWith("+")) ??
		pairs.find((pair) => new Set(pair.map(getNumberLayout)).size === 1)
	);
}

/** "(202) 555-0101" gives "(000) 000-0000". */
function getNumberLayout(text: string): string {
	return text.replace(/\d/g, "0");
}

function splitNumbers(text: string): string[] {
	const listItems = text.split(LIST_SEPARATOR);
	if (listItems.length > 1 && listItems.every(parsePhone)) return listItems;

	const cleaned = cleanFigures(text);
	if (countDigits(cleaned) < 2 * MIN_NATIONAL_DIGITS) return [text];
	// Slashes and spaces also occur inside one number.
	for (const parts of [cleaned.split("/"), cleaned.split(" ")]) {
		if (parts.length > 1 && parts.every(isCompleteNumber)) return parts;
	}
	return countDigits(cleaned) > MAX_DIGITS ? (splitInTwo(cleaned) ?? [text]) : [text];
}

/** As in "655111222/23", whose digits together are nobody's number. */
function hasAlternativeEnding(text: string): boolean {
	return text.includes("/") && isCompleteNumber(text.slice(0, text.indexOf("/")));
}

export function parsePhones(cells: readonly string[]): ParsedPhones {
	const phones: ParsedPhones = { valid: [], invalid: [] };
	for (const cell of cells) {
		if (cell.length > MAX_CELL_LENGTH) {
			phones.invalid.push(cell);
			continue;
		}
		for (const text of cell.split(GOOGLE_VALUE_SEPARATOR).filter(Boolean).flatMap(splitNumbers)) {
			const phone = hasAlternativeEnding(text) ? null : parsePhone(text);
			if (!phone) phones.invalid.push(text);
			else if (!phones.valid.some((other) => isSamePhone(other, phone))) phones.valid.push(phone);
		}
	}
	return phones;
}

/** Keeps a number that the client schema accepts as it is, even if it looks like two. */
export function parseExportedPhones(cells: readonly string[]): ParsedPhones {
	const phone = cells.length === 1 && selectFastestSchema(phoneSchema).safeParse(cells[0]).data;
	return phone ? { valid: [phone], invalid: [] } : parsePhones(cells);
}
