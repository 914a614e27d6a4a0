import { findEarliestTeamStarts } from "@halfmoon/domain/appointments/freeTimes";
import { listActiveMembers } from "@halfmoon/domain/team/members";
import { type ReactNode, useState } from "react";
import { useText } from "../../context/LocaleContext";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useDraftTime } from "../../features/appointments/useDraftTime";
import { useBook } from "../../features/book/useBook";
import { Panel } from "../ui/Panel";
import { MemberFields } from "./MemberFields";
import { WhenFields } from "./WhenFields";

/** The time of a new appointment and, in a team, its person. */
export function WhenPanel({ editor }: { editor: AppointmentEditor }): ReactNode {
	const t = useText();
	const book = useBook();
	const { query } = useDraftTime(editor);
	const [isAnyone, setIsAnyone] = useState(false);
	const hasMemberChoice = listActiveMembers(book).length > 1;

	const selectAnyone = (): void => {
		setIsAnyone(true);
		if (query.minutes === 0) return;
		const [earliest] = findEarliestTeamStarts(book, query, new Date().toISOString());
		if (earliest) editor.pickSlot(earliest);
	};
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
					groupOption={{ label: t("team.anyone"), onSelect: selectAnyone }}
				/>
			)}
			<WhenFields editor={editor} isAnyone={isAnyone} />
		</Panel>
	);
}
