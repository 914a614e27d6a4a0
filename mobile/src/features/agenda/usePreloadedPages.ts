import type { Book } from "@halfmoon/domain/book/book";
import { startTransition, useEffect, useState } from "react";
import type { AgendaPage } from "./useAgendaPeriod";

/** Lets the visible page paint before any hidden page renders. */
const PRELOAD_DELAY_MS = 100;

interface PreloadedPages {
	pages: readonly AgendaPage[];
	book: Book;
}

/**
 * Returns `pages` and `book` after a delay, in an interruptible render. At first it has no pages.
 * Without `isFocused` it keeps its last result, so that hidden pages never delay another screen.
 */
export function usePreloadedPages(
	pages: readonly AgendaPage[],
	book: Book,
	isFocused: boolean,
): PreloadedPages {
	const [preloaded, setPreloaded] = useState<PreloadedPages>({ pages: [], book });

	useEffect(() => {
		if (!isFocused) return;
		const preload = (): void => startTransition(() => setPreloaded({ pages, book }));
		const timer = setTimeout(preload, PRELOAD_DELAY_MS);
		return () => clearTimeout(timer);
	}, [pages, book, isFocused]);

	return preloaded;
}
