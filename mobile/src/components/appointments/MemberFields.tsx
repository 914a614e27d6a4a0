import { getMember, offersServices } from "@halfmoon/domain/team/members";
import type { ComponentProps, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useText } from "../../context/LocaleContext";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useBook } from "../../features/book/useBook";
import { getMemberName } from "../../features/team/memberName";
import { MemberChips } from "../team/MemberChips";
import { WarningText } from "../ui/Text";

interface MemberFieldsProps extends Partial<ComponentProps<typeof MemberChips>> {
	editor: AppointmentEditor;
}

export function MemberFields({ editor, ...chips }: MemberFieldsProps): ReactNode {
	const t = useText();
	const [memberId, services] = useWatch({
		control: editor.form.control,
		name: ["memberId", "services"],
	});
	const member = getMember(useBook(), memberId);

	return (
		<>
			<MemberChips
				label={t("team.with")}
				selectedId={memberId}
				onSelect={editor.pickMember}
				{...chips}
			/>
			{!offersServices(member, services) && (
				<WarningText>{t("team.notOffered", { name: getMemberName(t, member) })}</WarningText>
			)}
		</>
	);
}
