import { hasTeam, listActiveMembers } from "@halfmoon/domain/team/members";
import { useCallback, useMemo, useState } from "react";
import { useBookSelector } from "../book/useBook";
import type { AgendaView } from "./useAgendaPeriod";

export interface MemberFilter {
	/** Whose calendar each view shows. Null is everyone, which Week shows only without a team. */
	memberIds: Record<AgendaView, string | null>;
	selectMember(view: AgendaView, memberId: string | null): void;
}

/** Week must show one person, so a choice there does not narrow a Day that shows everyone. */
export function useMemberFilter(): MemberFilter {
	const isTeam = useBookSelector(hasTeam);
	const [isEveryone, setIsEveryone] = useState(true);
	const [selectedId, setSelectedId] = useState<string | null>(null);
	const activeMembers = useBookSelector(listActiveMembers);
	const memberId = isTeam ? (selectedId ?? activeMembers[0].id) : null;

	// Archiving or deleting the selected member clears the filter. She can be selected again.
	const [previousMembers, setPreviousMembers] = useState(activeMembers);
	if (activeMembers !== previousMembers) {
		setPreviousMembers(activeMembers);
		if (!activeMembers.some(({ id }) => id === selectedId)) {
			setSelectedId(null);
			setIsEveryone(true);
		}
	}

	const selectMember = useCallback((view: AgendaView, id: string | null) => {
		if (id) setSelectedId(id);
		if (view !== "week") setIsEveryone(id === null);
	}, []);

	return useMemo(() => {
		const filterId = isEveryone ? null : memberId;
		return { memberIds: { day: filterId, week: memberId, month: filterId }, selectMember };
	}, [isEveryone, memberId, selectMember]);
}
