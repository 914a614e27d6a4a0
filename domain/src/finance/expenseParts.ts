// A change to a monthly expense splits it into parts: one record for each range of months. Every
// later part names the first in `originalExpenseId`.
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import type { Table } from "../book/table";
import { lastDayOf, toYearMonth, type Day, type Month } from "../calendar/days";
import type { Expense } from "../records/expense";
import { compareStrings } from "../text/order";
import { createLinkResolver, isLaterPart } from "./legacyExpenseLinks";

export function getDayOfMonth(date: Day): number {
	return Number(date.slice(8));
}

/** Day `dueDay` of `month`, or its last day if the month is shorter. */
export function toDueDate(month: Month, dueDay: number): Day {
	const day = Math.min(dueDay, getDayOfMonth(lastDayOf(month)));
	return `${month}-${String(day).padStart(2, "0")}`;
}

/** Null if `expense` has no end. */
export function getLastMonth({ date, monthly, lastMonth }: Expense): Month | null {
	return monthly ? lastMonth : toYearMonth(date);
}

export function coversMonth(expense: Expense, month: Month): boolean {
	return toYearMonth(expense.date) <= month && month <= (getLastMonth(expense) ?? month);
}

function getPrecedence({ date, updatedAt, id }: Expense): string {
	return toYearMonth(date) + updatedAt + id;
}

function compareLatestFirst(a: Expense, b: Expense): number {
	return compareStrings(getPrecedence(b), getPrecedence(a));
}

const indexPartsById = memoizeByReference((expenses: Table<Expense>) => {
	const laterParts = expenses.all().filter(isLaterPart).sort(compareLatestFirst);
	const partsById = new Map<string, readonly Expense[]>();
	for (const parts of groupBy(expenses.all(), createLinkResolver(laterParts)).values()) {
		parts.sort(compareLatestFirst);
		for (const { id } of parts) partsById.set(id, parts);
	}
	return partsById;
});

/** Every part of the expense that the record `id` belongs to, latest first. */
export function listParts(expenses: Table<Expense>, id: string): readonly Expense[] {
	return indexPartsById(expenses).get(id) ?? [];
}

/** Parts overlap after offline devices have split one expense at different months. The latest applies. */
export function findEffectivePart(parts: readonly Expense[], month: Month): Expense | undefined {
	return parts.find((part) => coversMonth(part, month));
}

/** The day of the month, 1 to 31, on which `part` is due. */
export function getDueDay(parts: readonly Expense[], { date, dueDay }: Expense): number {
	const firstMonth = toYearMonth(date);
	// A client that predates `dueDay` can change `date` and leave it stale.
	if (dueDay && toDueDate(firstMonth, dueDay) === date) return dueDay;

	// Without `dueDay`, a date on the last day of a short month keeps the previous part's day.
	const previous = parts.find((part) => toYearMonth(part.date) < firstMonth);
	return previous && date === lastDayOf(firstMonth)
		? Math.max(getDayOfMonth(date), getDueDay(parts, previous))
		: getDayOfMonth(date);
}
