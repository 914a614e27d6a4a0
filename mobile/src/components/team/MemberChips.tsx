import type { TeamMember } from "@halfmoon/domain/records/teamMember";
import { getMember, listActiveMembers } from "@halfmoon/domain/team/members";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { getMemberName } from "../../features/team/memberName";
import { ChipChoice } from "../ui/Chip";

interface MemberChipsProps {
	label: string;
	/** The active members by default. The selected member is always offered. */
	members?: readonly TeamMember[];
	/** Null selects `groupOption`. */
	selectedId: string | null;
	onSelect(memberId: string): void;
	/** A first choice that is no single person, such as "Everyone". */
	groupOption?: { label: string; onSelect(): void };
}

export function MemberChips({
	label,
	members,
	selectedId,
	onSelect,
	groupOption,
}: MemberChipsProps): ReactNode {
	const t = useText();
	const book = useBook();
	const memberIds = new Set((members ?? listActiveMembers(book)).map(({ id }) => id));
	if (selectedId) memberIds.add(selectedId);
	const options = [...memberIds].map((id) => ({
		value: id,
		label: getMemberName(t, getMember(book, id)),
	}));

	return (
		<ChipChoice<string | null>
			label={label}
			options={groupOption ? [{ value: null, label: groupOption.label }, ...options] : options}
			value={selectedId}
			onChange={(id) => (id ? onSelect(id) : groupOption?.onSelect())}
		/>
	);
}
