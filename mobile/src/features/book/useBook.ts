import type { Book } from "@halfmoon/domain/book/book";
import { monthsRead } from "@halfmoon/domain/appointments/lookup";
import type { Interval } from "@halfmoon/domain/calendar/interval";
import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useAppStore } from "../../context/AppStoreContext";
import { IsAlwaysVisibleContext } from "../../context/PaneContext";
import { DEFERRED_PARTITION } from "../../services/sync/database/recordTable";

function requireBook(book: Book | null): Book {
	if (!book) throw new Error("The book is read while signed out");
	return book;
}

/**
 * Renders when the result of `select` changes, so that must be a primitive or keep its identity. A
 * screen out of sight catches up when it comes back, not on each edit.
 */
export function useBookSelector<Selected>(select: (book: Book) => Selected): Selected {
	const store = useAppStore().book;
	const screen = useContext(NavigationContext);
	const isAlwaysVisible = useContext(IsAlwaysVisibleContext);
	const subscribe = useCallback(
		(redraw: () => void) => {
			const stopWatchingBook = store.subscribe(() => {
				if (isAlwaysVisible || !screen || screen.isFocused()) redraw();
			});
			const stopWatchingFocus = screen?.addListener("focus", redraw);
			return () => {
				stopWatchingBook();
				stopWatchingFocus?.();
			};
		},
		[store, screen, isAlwaysVisible],
	);
	return useSyncExternalStore(subscribe, () => select(requireBook(store.getState().book)));
}

/** As `useBookSelector`, for an object whose fields are primitives or keep their identity. */
export function useBookFields<Fields extends object>(select: (book: Book) => Fields): Fields {
	return useBookSelector(useShallow(select));
}

/** Returns a function that reads the current book, for event handlers. It causes no render. */
export function useBookReader(): () => Book {
	const store = useAppStore().book;
	// A handler that awaits a dialog can resume after the session has ended.
	const [initialBook] = useState(() => requireBook(store.getState().book));
	return useCallback(() => store.getState().book ?? initialBook, [store, initialBook]);
}

/** Renders on every edit. For what is derived from several tables. */
export function useBook(): Book {
	return useBookSelector((book) => book);
}

/** One table of the book, or its owner. */
export function useBookPart<Name extends keyof Book>(name: Name): Book[Name] {
	return useBookSelector((book) => book[name]);
}

/** False while old months are being read or the first download is running. */
export function useBookIsWhole(): boolean {
	return useStore(
		useAppStore().book,
		({ unreadMonths, download }) => unreadMonths.size === 0 && !download,
	);
}

/** True just after a launch, while the book lacks the clients and expenses that were deferred. */
export function useIsLoadingDeferredRecords(): boolean {
	return useStore(useAppStore().book, ({ unreadMonths }) => unreadMonths.has(DEFERRED_PARTITION));
}

export function useIsDownloading(): boolean {
	return useStore(useAppStore().book, ({ download }) => download !== null);
}

/** Whether every appointment that touches the span has been read from disk. */
export function useSpanIsRead(span: Interval): boolean {
	const [first, last] = monthsRead(span);
	return useStore(
		useAppStore().book,
		({ unreadMonths }) => ![...unreadMonths].some((month) => first <= month && month <= last),
	);
}
