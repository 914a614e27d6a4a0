import type { Appointment } from "@halfmoon/domain/records/appointment";
import { getMemberId, hasSameMember } from "@halfmoon/domain/records/teamMember";
import { findCurrentCandidate } from "@halfmoon/domain/rescheduling/delay";
import { hasTeam, listMembers } from "@halfmoon/domain/team/members";
import { type ReactNode, useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useNow } from "../../features/book/useNow";
import { getClientName } from "../../features/clients/clientName";
import { MemberChips } from "../team/MemberChips";
import { ChipChoice } from "../ui/Chip";
import { Panel } from "../ui/Panel";
import { ListRow, RowGroup } from "../ui/Rows";

interface DelayStartPanelProps {
	candidates: readonly Appointment[];
	selected: Appointment;
	onSelect(appointmentId: string): void;
}

/** Chooses the person who is late, and her first appointment to move. */
export function DelayStartPanel({
	candidates,
	selected,
	onSelect,
}: DelayStartPanelProps): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const now = useNow();
	const [isExpanded, setIsExpanded] = useState(false);

	const listMemberCandidates = (memberId: string): Appointment[] =>
		candidates.filter((candidate) => hasSameMember(candidate, { memberId }));
	const describeCandidate = ({ start, clientId }: Appointment): string =>
		`${format.time(start)} · ${getClientName(t, book, clientId)}`;
	const selectMember = (memberId: string): void => {
		const current = findCurrentCandidate(listMemberCandidates(memberId), now);
		if (current) onSelect(current.id);
	};
	const selectCandidate = (id: string): void => {
		onSelect(id);
		setIsExpanded(false);
	};

	return (
		<Panel title={hasTeam(book) ? t("rescheduling.late.who") : undefined}>
			{hasTeam(book) && (
				<MemberChips
					label={t("rescheduling.late.who")}
					members={listMembers(book).filter(({ id }) => listMemberCandidates(id).length > 0)}
					selectedId={getMemberId(selected)}
					onSelect={selectMember}
				/>
			)}
			<RowGroup>
				<ListRow
					icon="time-outline"
					label={t("rescheduling.late.startingWith")}
					detail={describeCandidate(selected)}
					isExpanded={isExpanded}
					onPress={() => setIsExpanded(!isExpanded)}
				/>
			</RowGroup>
			{isExpanded && (
				<ChipChoice
					label={t("rescheduling.late.startingWith")}
					options={listMemberCandidates(getMemberId(selected)).map((candidate) => ({
						value: candidate.id,
						label: describeCandidate(candidate),
					}))}
					value={selected.id}
					onChange={selectCandidate}
				/>
			)}
		</Panel>
	);
}
