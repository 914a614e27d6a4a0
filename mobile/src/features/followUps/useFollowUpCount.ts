import { countUrgentTasks } from "@halfmoon/domain/followUps/followUps";
import { useEffect, useState } from "react";
import { useBook, useBookIsWhole } from "../book/useBook";
import { useNow } from "../book/useNow";
import { useReviewCount } from "../sync/useRejectedEdits";

const DEBOUNCE_MS = 300;

/** The number of today's tasks in Follow-ups. Debounced, so that it never delays a render. */
export function useFollowUpCount(): number {
	const book = useBook();
	const now = useNow();
	const isFullyLoaded = useBookIsWhole();
	const [count, setCount] = useState(0);

	useEffect(() => {
		if (!isFullyLoaded) return;
		const timer = setTimeout(() => setCount(countUrgentTasks(book, now)), DEBOUNCE_MS);
		return () => clearTimeout(timer);
	}, [book, now, isFullyLoaded]);

	return useReviewCount() > 0 ? count + 1 : count;
}
