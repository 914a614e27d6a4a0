import { OWNER_MEMBER_ID, type TeamMember } from "@halfmoon/domain/records/teamMember";
import type { Locale } from "../../localization/locale";

export function getMemberName(t: Locale["t"], { id, name }: TeamMember): string {
	return name ?? t(id === OWNER_MEMBER_ID ? "sync.ownerName" : "sync.kinds.teamMembers");
}
