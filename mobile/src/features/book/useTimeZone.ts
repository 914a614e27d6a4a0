import type { Book } from "@halfmoon/domain/book/book";
import { Table } from "@halfmoon/domain/book/table";
import { getTimeZoneName, refreshTimeZone } from "@halfmoon/domain/calendar/timeZone";
import { collections, declarations, type Versioned } from "@halfmoon/domain/records/collections";
import { useEffect, useState } from "react";
import { useAppStore } from "../../context/AppStoreContext";
import { watchClock } from "./useNow";

/** The same records in new tables, which invalidates each `useMemo` that depends on one. */
function shallowCopyBook(book: Book): Book {
	const tables = collections.map((name) => {
		const { shards, size } = book[name];
		return [name, new Table<Versioned>(declarations[name], shards, size)];
	});
	return { ...book, ...Object.fromEntries(tables) };
}

/**
 * Follows the phone's time zone and returns its name. A change recomputes what is derived from the
 * book, and unmounts nothing, so drafts are kept. Call it once, at the root.
 */
export function useTimeZone(): string {
	const { book: bookStore } = useAppStore();
	const [timeZone, setTimeZone] = useState(getTimeZoneName);

	useEffect(
		() =>
			watchClock(() => {
				if (!refreshTimeZone()) return;
				setTimeZone(getTimeZoneName());
				bookStore.setState(({ book }) => ({ book: book && shallowCopyBook(book) }));
			}),
		[bookStore],
	);

	return timeZone;
}
