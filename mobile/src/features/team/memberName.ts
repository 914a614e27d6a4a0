import type { Book } from "@halfmoon/domain/book/book";
import {
	type Assigned,
	getMemberId,
	OWNER_MEMBER_ID,
	type TeamMember,
} from "@halfmoon/domain/records/teamMember";
import { getMember, hasTeam } from "@halfmoon/domain/team/members";
import type { Locale } from "../../localization/locale";

export function getMemberName(t: Locale["t"], { id, name }: TeamMember): string {
	return name ?? t(id === OWNER_MEMBER_ID ? "sync.ownerName" : "sync.kinds.teamMembers");
}

export function getAssigneeName(t: Locale["t"], book: Book, appointment: Assigned): string {
	return getMemberName(t, getMember(book, getMemberId(appointment)));
}

/** Such as "Gel nails · Bea". Without a team, `text` alone. */
export function appendAssigneeName(
	t: Locale["t"],
	book: Book,
	appointment: Assigned,
	text: string,
): string {
	return hasTeam(book) ? `${text} · ${getAssigneeName(t, book, appointment)}` : text;
}
