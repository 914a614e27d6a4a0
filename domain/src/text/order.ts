import { foldText } from "./clean";

export function compareStrings(a: string, b: string): number {
	return a < b ? -1 : a > b ? 1 : 0;
}

export function sortedByName<T extends { name: string }>(records: readonly T[]): T[] {
	return [...records].sort((a, b) => compareStrings(foldText(a.name), foldText(b.name)));
}
