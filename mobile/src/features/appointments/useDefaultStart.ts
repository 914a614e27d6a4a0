import type { Day } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import { useCallback, useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useAppStore } from "../../context/AppStoreContext";
import type { DraftControls } from "../editing/useDraft";
import { type AppointmentDraft, findDefaultStart } from "./appointmentDraft";

/**
 * Keeps the draft's start at the first time on `day` that fits its services, until the returned
 * function sets a start. With a null `day`, the start never changes by itself.
 */
export function useDefaultStart(
	{ form, set }: DraftControls<AppointmentDraft>,
	day: Day | null,
): (start: Instant) => void {
	const appStore = useAppStore();
	const memberId = useWatch({ control: form.control, name: "memberId" });
	const lines = useWatch({ control: form.control, name: "services" });
	const isStartPicked = useRef(false);

	useEffect(() => {
		// Not a dependency: saving the draft changes the book, and must not move the start.
		const { book } = appStore.book.getState();
		if (book && day && !isStartPicked.current)
			form.setValue("start", findDefaultStart(book, memberId, day, lines));
	}, [appStore, form, memberId, day, lines]);

	return useCallback(
		(start) => {
			isStartPicked.current = true;
			set("start", start);
		},
		[set],
	);
}
