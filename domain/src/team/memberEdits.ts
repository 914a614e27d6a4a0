import type { Book } from "../book/book";
import { createRemoveChange, type Change, type EditContext, type Plan } from "../book/changes";
import type { Fields } from "../book/edit";
import { memoizeByReference } from "../book/memoize";
import type { Shard } from "../book/table";
import { shiftDay, getDaysSpan, toLocalDate } from "../calendar/days";
import { planHoursHistory } from "../calendar/hoursHistory";
import { getCalendar } from "../calendar/memberCalendar";
import { limits } from "../records/limits";
import type { FieldErrors } from "../records/problems";
import {
	getMemberId,
	OWNER_MEMBER_ID,
	type Assigned,
	type TeamMember,
} from "../records/teamMember";
import { validateRecord } from "../records/validate";
import type { WeeklyHours } from "../records/weeklyHours";
import { listUpcomingAppointments } from "./handOver";
import { DEFAULT_OWNER_MEMBER, getMember, listActiveMembers, type Team } from "./members";
import { planOwnerTimeOff } from "./ownerTimeOff";

export type MemberError = "teamFull" | "lastMember" | "hasUpcoming" | "hasHistory";

const CLOSED_WEEK: WeeklyHours = {
	workStart: "00:00",
	workEnd: "00:00",
	weekHours: Array<"closed">(7).fill("closed"),
};

export function isTeamFull(team: Team): boolean {
	return listActiveMembers(team).length >= limits.activeMembers;
}

export function isLastActiveMember(team: Team, id: string): boolean {
	return listActiveMembers(team).every((member) => member.id === id);
}

/** The owner's first edit is one of her default values, so it merges with another device's. */
function putMember(book: Book, record: TeamMember): Change {
	const isOwnersFirstEdit = record.id === OWNER_MEMBER_ID && !book.teamMembers.get(record.id);
	const derivedRecord = isOwnersFirstEdit ? DEFAULT_OWNER_MEMBER : undefined;
	return { kind: "teamMembers", id: record.id, record, derivedRecord };
}

/** Applies `fields` to the member `id`, and adds her if she is new. */
export function planMemberEdit(
	book: Book,
	{ now }: EditContext,
	id: string,
	fields: Fields<"teamMembers">,
): Plan<FieldErrors> {
	const current = id === OWNER_MEMBER_ID ? getMember(book, id) : book.teamMembers.get(id);
	if (!current && isTeamFull(book)) return { error: { name: "teamFull" } };
	const base = current ?? { id, createdAt: now, updatedAt: now };
	const result = validateRecord("teamMembers", { ...base, ...fields });
	if (!result.ok) return { error: result.errors };
	return [putMember(book, result.value), ...(current ? [] : planOwnerTimeOff(book, now))];
}

/** Archives a member, or hides the owner. Her hours end yesterday, or today if she had clients. */
export function planMemberArchival(
	book: Book,
	{ now }: EditContext,
	id: string,
): Plan<MemberError> {
	const { member, listAppointments } = getCalendar(book, id);
	if (member.archived) return [];
	if (isLastActiveMember(book, id)) return { error: "lastMember" };
	if (listUpcomingAppointments(book, id, now).length > 0) return { error: "hasUpcoming" };

	const today = toLocalDate(now);
	const firstDay = listAppointments(getDaysSpan(today)).length > 0 ? shiftDay(today, 1) : today;
	return [
		putMember(book, { ...member, archived: true }),
		...planHoursHistory(book, now, { memberId: id, latestHours: member.hours, firstDay }),
	];
}

/** Brings a member back from today. The days on which she was away stay without working hours. */
export function planMemberRestoration(
	book: Book,
	{ now }: EditContext,
	id: string,
): Plan<MemberError> {
	const member = book.teamMembers.get(id);
	if (!member?.archived) return [];
	if (isTeamFull(book)) return { error: "teamFull" };
	const firstDay = toLocalDate(now);
	return [
		putMember(book, { ...member, archived: false }),
		...planHoursHistory(book, now, { memberId: id, latestHours: CLOSED_WEEK, firstDay }),
	];
}

const collectMemberIds = memoizeByReference(
	(shard: Shard<Assigned>) => new Set([...shard.values()].map(getMemberId)),
);

/** True for a member other than the owner whom no appointment, kept tip or payout names. */
export function canDeleteMember(
	{ appointments, accountEntries, payouts }: Book,
	id: string,
): boolean {
	const shards = [
		...appointments.shards.values(),
		...accountEntries.shards.values(),
		...payouts.shards.values(),
	];
	return id !== OWNER_MEMBER_ID && !shards.some((shard) => collectMemberIds(shard).has(id));
}

/** Deletes a member who was added by mistake, with her hours, time off and commission. */
export function planMemberDeletion(book: Book, id: string): Plan<MemberError> {
	if (!canDeleteMember(book, id)) return { error: "hasHistory" };
	if (isLastActiveMember(book, id)) return { error: "lastMember" };
	const dependents = (["pastHours", "timeOff", "commissionRates"] as const).flatMap((kind) =>
		book[kind]
			.all()
			.flatMap((record) => (record.memberId === id ? createRemoveChange(kind, record.id) : [])),
	);
	return [createRemoveChange("teamMembers", id), ...dependents];
}
