import { useDeferredValue, useMemo } from "react";

/** The number of cards that fit between a search field and a phone's keyboard. */
const IMMEDIATE_ROW_COUNT = 4;

/**
 * Returns `items`. When `query` changes, only the first rows follow in the same render. The others
 * follow in an interruptible one, which fast typing skips.
 */
export function useSearchRows<Item>(items: readonly Item[], query: string): readonly Item[] {
	const search = useMemo(() => ({ query, items }), [query, items]);
	const previousSearch = useDeferredValue(search);
	if (previousSearch.query === query) return items;
	return items
		.slice(0, IMMEDIATE_ROW_COUNT)
		.concat(previousSearch.items.slice(IMMEDIATE_ROW_COUNT, items.length));
}
