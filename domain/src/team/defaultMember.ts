import { findFirstFittingStart, type SlotQuery } from "../appointments/freeTimes";
import type { Book } from "../book/book";
import type { Day } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { findUsualMemberId, listQualifiedMembers, listWorkingMembers } from "./assignment";
import { listActiveMembers } from "./members";

interface DefaultMemberQuery extends Pick<SlotQuery, "minutes" | "services"> {
	clientId: string | null;
	day: Day;
}

/**
 * Whom a new appointment starts with: the client's usual person, or else the first with room for it
 * on `day`, or else the first who works that day.
 */
export function findDefaultMemberId(
	book: Book,
	{ clientId, services, minutes, day }: DefaultMemberQuery,
	now: Instant,
): string {
	const [firstMember, ...otherMembers] = listActiveMembers(book);
	if (otherMembers.length === 0) return firstMember.id;
	const usualId = clientId && findUsualMemberId(book, clientId, services);
	if (usualId) return usualId;

	const qualified = listQualifiedMembers(book, services);
	const working = listWorkingMembers(book, day).filter((member) => qualified.includes(member));
	const available = working.find(({ id: memberId }) =>
		findFirstFittingStart(book, day, now, { memberId, minutes, services }),
	);
	return (available ?? working[0] ?? qualified[0] ?? firstMember).id;
}
