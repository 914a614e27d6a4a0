import { foldText } from "./clean";

const SORT_KEY_NUMBER_WIDTH = 12;

export function compareStrings(a: string, b: string): number {
	return a < b ? -1 : a > b ? 1 : 0;
}

/**
 * Zero-pads each number in `text`, so that `compareStrings` puts "gel 2" before "gel 10". Digits after
 * a decimal separator stay as they are. Hermes's `Intl.Collator` would call the platform for each
 * comparison, and its order varies with the system version.
 */
export function toNaturalSortKey(text: string): string {
	return text.replace(
		/(\d+)([.,]\d+)?/g,
		(_, whole: string, fraction: string = "") =>
			whole.padStart(SORT_KEY_NUMBER_WIDTH, "0") + fraction,
	);
}

export function sortByName<T extends { name: string }>(records: readonly T[]): T[] {
	return records
		.map((record) => ({ record, sortKey: toNaturalSortKey(foldText(record.name)) }))
		.sort((a, b) => compareStrings(a.sortKey, b.sortKey))
		.map(({ record }) => record);
}
