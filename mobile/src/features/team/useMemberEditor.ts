import type { TeamMember } from "@halfmoon/domain/records/teamMember";
import { planMemberEdit } from "@halfmoon/domain/team/memberEdits";
import { type RecordEditor, useRecordEditor } from "../editing/useRecordEditor";

interface MemberDraft extends Pick<TeamMember, "serviceIds"> {
	name: string;
}

export type MemberEditor = RecordEditor<"teamMembers", MemberDraft>;

export function useMemberEditor(id: string | undefined): MemberEditor {
	const editor: MemberEditor = useRecordEditor({
		kind: "teamMembers",
		id,
		toDraft: (member) => ({ name: member?.name ?? "", serviceIds: member?.serviceIds ?? null }),
		toFields: (draft) => draft,
		plan: (book, context, { originalRecord, fields }) => {
			const deletedRecord = book.teamMembers.get(editor.id) ? undefined : originalRecord;
			return planMemberEdit(book, context, editor.id, { ...deletedRecord, ...fields });
		},
	});
	return editor;
}
