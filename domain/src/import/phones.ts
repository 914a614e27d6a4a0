import { isSamePhone } from "../clients/duplicates";
import { phoneSchema } from "../records/client";

interface ParsedPhones {
	/** Distinct numbers, in the order of their cells. */
	valid: string[];
	invalid: string[];
	/** All but the first value of a Google multi-value cell. */
	omitted: string[];
}

/** Bounds the pairwise comparison of the numbers in one cell. */
const MAX_CELL_LENGTH = 200;
const NUMBER_SEPARATOR = /[,;/\n]| (?:or|o|y) /i;
const GOOGLE_VALUE_SEPARATOR = /\s?:::\s?/;

function parsePhone(text: string): string | null {
	const normalized = text
		.replace(/^tel[:.]|^'/i, "")
		// A numeric column appends a zero fraction.
		.replace(/^(\d{6,})[.,]0+$/, "$1")
		.replace(/([\d)])[./](?=\d)/g, "$1-");
	return phoneSchema.safeParse(normalized).data ?? null;
}

function splitNumbers(text: string): string[] {
	const parts = text.split(NUMBER_SEPARATOR).map((part) => part.trim());
	return parts.length > 1 && parts.every(parsePhone) ? parts : [text];
}

export function parsePhones(cells: readonly string[]): ParsedPhones {
	const phones: ParsedPhones = { valid: [], invalid: [], omitted: [] };
	const isUnseen = (phone: string): boolean =>
		!phones.valid.some((seenPhone) => isSamePhone(seenPhone, phone));

	for (const cell of cells) {
		if (cell.length > MAX_CELL_LENGTH) {
			phones.invalid.push(cell);
			continue;
		}
		const values = cell.split(GOOGLE_VALUE_SEPARATOR);
		const primaryValue = values.length > 1 ? values.find(parsePhone) : undefined;
		for (const text of splitNumbers(primaryValue ?? cell)) {
			const phone = parsePhone(text);
			if (!phone) phones.invalid.push(text);
			else if (isUnseen(phone)) phones.valid.push(phone);
		}
		if (primaryValue) phones.omitted.push(...values.filter(isUnseen));
	}
	return phones;
}
