// A change to a monthly expense splits it into parts: one record for each range of months. The
// parts share an id prefix, and the last six digits of a new part's id are its first month.
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import type { Table } from "../book/table";
import { lastDayOf, toYearMonth, sameDateIn, type Day, type Month } from "../calendar/days";
import type { Expense } from "../records/expense";
import { compareStrings } from "../text/order";

const MONTH_SUFFIX = /2\d{3}(0[1-9]|1[0-2])$/;

function getIdPrefix({ id }: Expense): string {
	return id.slice(0, -6);
}

/** Deterministic, so that two devices making the same change offline write the same record. */
export function derivePartId(expense: Expense, firstMonth: Month): string {
	return getIdPrefix(expense) + firstMonth.replace("-", "");
}

function getPrecedence({ date, updatedAt, id }: Expense): string {
	return toYearMonth(date) + updatedAt + id;
}

const groupByIdPrefix = memoizeByReference((expenses: Table<Expense>) =>
	groupBy(expenses.all(), getIdPrefix),
);

/** Every part of `expense`, latest first. Where parts overlap, the first in this order applies. */
export function listParts(expenses: Table<Expense>, expense: Expense): Expense[] {
	const parts: Expense[] = groupByIdPrefix(expenses).get(getIdPrefix(expense)) ?? [];
	return parts.some(({ id }) => MONTH_SUFFIX.test(id))
		? [...parts].sort((a, b) => compareStrings(getPrecedence(b), getPrecedence(a)))
		: [expense];
}

/** The due date in `month`. A part whose `date` was clamped to a short month keeps the earlier day. */
export function getDueDate(parts: readonly Expense[], part: Expense, month: Month): Day {
	const firstMonth = toYearMonth(part.date);
	const previous = parts.find(({ date }) => toYearMonth(date) < firstMonth);
	const ownDate = sameDateIn(month, part.date);
	if (!previous || part.date !== lastDayOf(firstMonth)) return ownDate;
	const inheritedDate = getDueDate(parts, previous, month);
	return inheritedDate > ownDate ? inheritedDate : ownDate;
}
