import type { Book } from "../book/book";
import { createPutChange, type Change } from "../book/changes";
import type { Instant } from "../calendar/interval";
import { OWNER_MEMBER_ID } from "../records/teamMember";
import { planLegacyAgreements } from "../rescheduling/timeOffAgreement";
import { listUpcomingAppointments } from "./handOver";
import { hasTeam } from "./members";

/** Assigns a solo owner's time off to her, so that it does not apply to the first member she adds. */
export function planOwnerTimeOff(book: Book, now: Instant): Change[] {
	const unassigned = book.timeOff.all().filter(({ memberId }) => memberId === null);
	if (hasTeam(book) || unassigned.length === 0) return [];
	return [
		...unassigned.map((timeOff) =>
			createPutChange("timeOff", { ...timeOff, memberId: OWNER_MEMBER_ID }),
		),
		...planLegacyAgreements(book, listUpcomingAppointments(book, OWNER_MEMBER_ID, now)),
	];
}
