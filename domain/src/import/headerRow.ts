import type { SheetRow } from "../csv/sheet";
import { isPhoneLike } from "./cellTypes";
import { isClientHeader, matchHeaderRole } from "./headers";

/** How many leading rows are searched for the header, which may follow titles and export details. */
export const HEADER_SEARCH_ROWS = 30;

const CAPITALIZED_WORDS = /^\p{Lu}\p{L}{2}\D*$/u;

/** Counts the distinct fields that `cells` name. A row without a name field counts 0. */
function countHeaderFields(cells: readonly string[]): number {
	if (cells.some(isPhoneLike)) return 0;
	const roles = new Set(
		cells.map((cell) => (isClientHeader(cell) ? "name" : matchHeaderRole(cell))),
	);
	roles.delete(null);
	roles.delete("ignored");
	return roles.has("name") || roles.has("firstName") || roles.has("lastName") ? roles.size : 0;
}

/** Finds a header in an unsupported language: a capitalized word above the first phone number. */
function findHeaderAbovePhone(rows: readonly SheetRow[], phoneRowIndex: number): number | null {
	const columnIndex = rows[phoneRowIndex]?.cells.findIndex(isPhoneLike) ?? 0;
	for (let rowIndex = phoneRowIndex - 1; rowIndex >= 0; rowIndex--) {
		const cell = rows[rowIndex]?.cells[columnIndex];
		if (cell) return CAPITALIZED_WORDS.test(cell) ? rowIndex : null;
	}
	return null;
}

/** Returns the index of the header in `rows`, or null if there is none. */
export function findHeaderIndex(rows: readonly SheetRow[]): number | null {
	const leadingRows = rows.slice(0, HEADER_SEARCH_ROWS);
	const phoneRowIndex = leadingRows.findIndex(({ cells }) => cells.some(isPhoneLike));
	const scores = leadingRows.map(({ cells }, index) => {
		const fieldCount = countHeaderFields(cells);
		// Below the first phone number, a single match is more likely to be a value than a header.
		const isBelowData = phoneRowIndex >= 0 && index > phoneRowIndex;
		return fieldCount === 1 && isBelowData ? 0 : fieldCount;
	});

	const maxScore = Math.max(0, ...scores);
	if (maxScore === 0) return findHeaderAbovePhone(leadingRows, phoneRowIndex);
	const bestIndex = scores.indexOf(maxScore);
	// The title "Clients" ties with a header directly below it that names only one field.
	const isTitle =
		rows[bestIndex]?.cells.every(isClientHeader) && scores[bestIndex + 1] === maxScore;
	return isTitle ? bestIndex + 1 : bestIndex;
}
