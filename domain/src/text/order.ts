import { foldText } from "./clean";

export function compareStrings(a: string, b: string): number {
	return a < b ? -1 : a > b ? 1 : 0;
}

export function sortedByName<T extends { name: string }>(records: readonly T[]): T[] {
	return records
		.map((record) => ({ record, sortKey: foldText(record.name) }))
		.sort((a, b) => compareStrings(a.sortKey, b.sortKey))
		.map(({ record }) => record);
}
