import type { Book } from "../book/book";
import { createPutChange, createRemoveChange, type Change } from "../book/changes";
import { deriveId } from "../book/derivedIds";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import type { Table } from "../book/table";
import type { OpenHours } from "../records/owner";
import type { PastHours, WeeklyHours } from "../records/weeklyHours";
import { compareStrings } from "../text/order";
import { shiftDay, getWeekday, type Day } from "./days";
import type { Instant } from "./interval";

type HoursHistory = Pick<Book, "pastHours">;

/** Null on a closed day. */
export function getOpenHours(hours: WeeklyHours, day: Day): OpenHours | null {
	const dayHours = hours.weekHours?.[getWeekday(day)];
	return dayHours === "closed"
		? null
		: (dayHours ?? { start: hours.workStart, end: hours.workEnd });
}

const groupByMember = memoizeByReference((table: Table<PastHours>) =>
	groupBy(
		[...table.all()].sort((a, b) => compareStrings(a.lastDay + a.id, b.lastDay + b.id)),
		({ memberId }) => memberId,
	),
);

/** Oldest first. A null `memberId` is the salon. */
export function listPastHours(
	{ pastHours }: HoursHistory,
	memberId: string | null,
): readonly PastHours[] {
	return groupByMember(pastHours).get(memberId) ?? [];
}

/** Undefined if the latest hours hold on `day`. */
export function findPastHours(
	history: HoursHistory,
	memberId: string | null,
	day: Day,
): PastHours | undefined {
	return listPastHours(history, memberId).find(({ lastDay }) => day <= lastDay);
}

export function createPastHours(fields: Omit<PastHours, "id">): PastHours {
	return { ...fields, id: deriveId("pastHours", fields.memberId ?? "salon", fields.lastDay) };
}

/**
 * Fixes the hours of the days before `firstDay`, so that the replacement of `latestHours` holds
 * only from then on. Earlier changes that begin after `firstDay` are dropped.
 */
export function planHoursHistory(
	history: HoursHistory,
	now: Instant,
	change: { memberId: string | null; latestHours: WeeklyHours | null; firstDay: Day },
): Change[] {
	const { memberId, latestHours, firstDay } = change;
	const lastDay = shiftDay(firstDay, -1);
	const removals = listPastHours(history, memberId)
		.filter((record) => record.lastDay > lastDay)
		.map(({ id }) => createRemoveChange("pastHours", id));
	const covering = findPastHours(history, memberId, lastDay);
	if (covering?.lastDay === lastDay) return removals;

	const hours = covering ? covering.hours : latestHours;
	return [
		createPutChange("pastHours", createPastHours({ memberId, lastDay, hours, updatedAt: now })),
		...removals,
	];
}
