import { findEarliestTeamStarts } from "@halfmoon/domain/appointments/freeTimes";
import { getMemberId } from "@halfmoon/domain/records/teamMember";
import { getMember, listActiveMembers } from "@halfmoon/domain/team/members";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useText } from "../../context/LocaleContext";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useDraftTime } from "../../features/appointments/useDraftTime";
import { useBookFields, useBookReader } from "../../features/book/useBook";
import { getMemberName } from "../../features/team/memberName";
import { Panel } from "../ui/Panel";
import { WarningText } from "../ui/Text";
import { MemberFields } from "./MemberFields";
import { WhenFields } from "./WhenFields";

/** The time of a new appointment and, in a team, its person. */
export function WhenPanel({ editor }: { editor: AppointmentEditor }): ReactNode {
	const t = useText();
	const readBook = useBookReader();
	const { query } = useDraftTime(editor);
	const [isAnyone, setIsAnyone] = useState(false);
	const { archivedName, hasMemberChoice } = useBookFields((book) => {
		// Another device can archive the draft's member.
		const member = getMember(book, getMemberId(query));
		return {
			archivedName: member.archived ? getMemberName(t, member) : null,
			hasMemberChoice: listActiveMembers(book).length > 1 || member.archived,
		};
	});

	const pickEarliestSlot = useEffectEvent(() => {
		const [earliest] = findEarliestTeamStarts(readBook(), query, new Date().toISOString());
		if (earliest) editor.pickSlot(earliest);
	});
	// "Anyone" can be selected before or after the services.
	const hasDuration = query.minutes > 0;
	useEffect(() => {
		if (isAnyone && hasDuration) pickEarliestSlot();
	}, [isAnyone, hasDuration]);

	const selectMember = (memberId: string): void => {
		setIsAnyone(false);
		editor.pickMember(memberId);
	};

	return (
		<Panel title={t(hasMemberChoice ? "team.whoAndWhen" : "booking.when")}>
			{hasMemberChoice && (
				<MemberFields
					editor={editor}
					selectedId={isAnyone ? null : query.memberId}
					onSelect={selectMember}
					groupOption={{ label: t("team.anyone"), onSelect: () => setIsAnyone(true) }}
				/>
			)}
			{archivedName !== null && (
				<WarningText>{t("team.archivedNotice", { name: archivedName })}</WarningText>
			)}
			<WhenFields editor={editor} isAnyone={isAnyone} />
		</Panel>
	);
}
