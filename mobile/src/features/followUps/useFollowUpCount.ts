import { countUrgentTasks } from "@halfmoon/domain/followUps/followUps";
import { hasUrgentOpening, listUrgentOpeningInputs } from "@halfmoon/domain/openings/urgency";
import { useEffect, useRef, useState } from "react";
import { shallow } from "zustand/shallow";
import { useBook, useBookIsWhole } from "../book/useBook";
import { useNow } from "../book/useNow";
import { useReviewCount } from "../sync/useRejectedEdits";

const DEBOUNCE_MS = 300;

/** The number of today's tasks in Follow-ups. Debounced, so that it never delays a render. */
export function useFollowUpCount(): number {
	const book = useBook();
	const now = useNow();
	const isFullyLoaded = useBookIsWhole();
	const hasEditsToReview = useReviewCount() > 0;
	const [taskCount, setTaskCount] = useState(0);
	const [hasOpening, setHasOpening] = useState(false);
	const lastOpeningInputs = useRef<unknown[]>([]);

	useEffect(() => {
		if (!isFullyLoaded) return;
		const updateCounts = (): void => {
			setTaskCount(countUrgentTasks(book, now));
			const openingInputs = [now, ...listUrgentOpeningInputs(book, now)];
			if (shallow(openingInputs, lastOpeningInputs.current)) return;
			lastOpeningInputs.current = openingInputs;
			setHasOpening(hasUrgentOpening(book, now));
		};
		const timer = setTimeout(updateCounts, DEBOUNCE_MS);
		return () => clearTimeout(timer);
	}, [book, now, isFullyLoaded]);

	return taskCount + Number(hasOpening) + Number(hasEditsToReview);
}
