import type { Book } from "../book/book";
import { memoizeByReference } from "../book/memoize";
import type { Table } from "../book/table";
import { OWNER_MEMBER_ID, type TeamMember } from "../records/teamMember";
import { compareStrings } from "../text/order";

export type Team = Pick<Book, "teamMembers">;

const EPOCH = new Date(0).toISOString();

/** The owner until she edits her calendar. */
export const DEFAULT_OWNER_MEMBER: TeamMember = {
	id: OWNER_MEMBER_ID,
	name: null,
	serviceIds: null,
	hours: null,
	archived: false,
	createdAt: EPOCH,
	updatedAt: EPOCH,
};

const sortMembers = memoizeByReference((table: Table<TeamMember>) => {
	const others = table
		.all()
		.filter(({ id }) => id !== OWNER_MEMBER_ID)
		.sort((a, b) => compareStrings(a.createdAt, b.createdAt) || compareStrings(a.id, b.id));
	const owner = table.get(OWNER_MEMBER_ID) ?? DEFAULT_OWNER_MEMBER;
	// Two devices can each archive one of the last two calendars.
	const isNobodyActive = [owner, ...others].every(({ archived }) => archived);
	const all = [isNobodyActive ? { ...owner, archived: false } : owner, ...others];
	return { all, active: all.filter(({ archived }) => !archived) as [TeamMember, ...TeamMember[]] };
});

/** The owner, then everyone else in the order in which they were added. Includes the archived. */
export function listMembers({ teamMembers }: Team): readonly TeamMember[] {
	return sortMembers(teamMembers).all;
}

/** Those who take bookings, in the order of `listMembers`. */
export function listActiveMembers({ teamMembers }: Team): readonly [TeamMember, ...TeamMember[]] {
	return sortMembers(teamMembers).active;
}

/** True if the book has anyone besides the owner, archived or not. */
export function hasTeam(team: Team): boolean {
	return listMembers(team).length > 1;
}

/** An `id` without a record, deleted or not yet downloaded, gives a nameless archived member. */
export function getMember(team: Team, id: string): TeamMember {
	const member = listMembers(team).find((each) => each.id === id);
	return member ?? { ...DEFAULT_OWNER_MEMBER, id, archived: true };
}

export function offersServices(
	{ serviceIds }: TeamMember,
	lines: readonly { serviceId: string }[],
): boolean {
	return !serviceIds || lines.every(({ serviceId }) => serviceIds.includes(serviceId));
}
