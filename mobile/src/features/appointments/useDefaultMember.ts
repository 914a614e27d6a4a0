import type { Day } from "@halfmoon/domain/calendar/days";
import { hasTeam } from "@halfmoon/domain/team/members";
import { useCallback, useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useAppStore } from "../../context/AppStoreContext";
import type { DraftControls } from "../editing/useDraft";
import { type AppointmentDraft, findDraftMemberId } from "./appointmentDraft";

/**
 * Keeps the draft with the default person for its client and services on `day`, until the returned
 * function sets one. With a null `day`, the person never changes by itself.
 */
export function useDefaultMember(
	{ form, set }: DraftControls<AppointmentDraft>,
	day: Day | null,
): (memberId: string) => void {
	const appStore = useAppStore();
	const clientId = useWatch({ control: form.control, name: "clientId" });
	const services = useWatch({ control: form.control, name: "services" });
	const isMemberPicked = useRef(false);

	useEffect(() => {
		// Not a dependency: saving the draft changes the book, and must not change the person.
		const { book } = appStore.book.getState();
		if (book && hasTeam(book) && day && !isMemberPicked.current)
			form.setValue("memberId", findDraftMemberId(book, clientId, day, services));
	}, [appStore, form, day, clientId, services]);

	return useCallback(
		(memberId) => {
			isMemberPicked.current = true;
			set("memberId", memberId);
		},
		[set],
	);
}
