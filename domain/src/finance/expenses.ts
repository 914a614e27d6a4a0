import type { Book } from "../book/book";
import { put, remove, type Change, type EditContext, type Plan } from "../book/changes";
import { planEdit, type Edit } from "../book/edit";
import { toLocalDate, toYearMonth, shiftMonth, type Month } from "../calendar/days";
import { validateRecord } from "../records/validate";
import type { Expense } from "../records/expense";
import type { FieldErrors } from "../records/problems";
import { compareStrings } from "../text/order";
import { derivePartId, getDueDate, listParts } from "./expenseParts";

/** Which months a change to an expense reaches, when it is made while looking at one month. */
export type Reach = "all" | "thatMonth" | "fromThatMonth";

function isPaidIn({ date, monthly, lastMonth }: Expense, month: Month): boolean {
	return monthly
		? toYearMonth(date) <= month && month <= (lastMonth ?? month)
		: toYearMonth(date) === month;
}

/** The month's expenses, newest first, with each monthly one dated as that month's payment. */
export function expensesIn({ expenses }: Pick<Book, "expenses">, month: Month): Expense[] {
	return expenses
		.all()
		.filter((expense) => isPaidIn(expense, month))
		.flatMap((expense) => {
			// Parts overlap after offline devices have split one expense at different months.
			const parts = listParts(expenses, expense);
			const applies = parts.find((part) => isPaidIn(part, month)) === expense;
			return applies ? { ...expense, date: getDueDate(parts, expense, month) } : [];
		})
		.sort((a, b) => compareStrings(b.date, a.date) || compareStrings(a.id, b.id));
}

/** True if `book` no longer has `expense` or, for a monthly one, its payment in `month`. */
export function isExpenseDeleted(book: Book, expense: Expense, month: Month): boolean {
	const stored = book.expenses.get(expense.id);
	if (!(stored ?? expense).monthly || !isPaidIn(expense, month)) return !stored;
	return !listParts(book.expenses, stored ?? expense).some(
		(part) => book.expenses.get(part.id) && isPaidIn(part, month),
	);
}

/** A past month changes only when the owner opens that very month to correct it. */
export function reachOfChange(expense: Expense | undefined, month: Month, thisMonth: Month): Reach {
	if (!expense?.monthly) return "all";
	if (month < thisMonth) return "thatMonth";
	const continuesEarlierPart = expense.id === derivePartId(expense, month);
	return month > toYearMonth(expense.date) || continuesEarlierPart ? "fromThatMonth" : "all";
}

/** Removes the months within `reach` from one of an expense's `parts` and keeps its other months. */
function planPartRemoval(
	part: Expense,
	month: Month,
	reach: Reach,
	parts: readonly Expense[],
): Change[] {
	if (reach === "all" || (reach === "fromThatMonth" && toYearMonth(part.date) >= month))
		return [remove("expenses", part.id)];
	if (!isPaidIn(part, month)) return [];

	const [previous, next] = [shiftMonth(month, -1), shiftMonth(month, 1)];
	const earlier = isPaidIn(part, previous)
		? put("expenses", { ...part, lastMonth: previous })
		: remove("expenses", part.id);
	const remainder = { ...part, id: derivePartId(part, next), date: getDueDate(parts, part, next) };
	const needsRemainder =
		reach === "thatMonth" && isPaidIn(part, next) && !parts.some(({ id }) => id === remainder.id);
	return needsRemainder ? [earlier, put("expenses", remainder)] : [earlier];
}

/** Deletes the months within `reach` from the expense `id`, including those with another amount. */
export function planExpenseDeletion(book: Book, id: string, month: Month, reach: Reach): Change[] {
	const expense = book.expenses.get(id);
	const parts = expense ? listParts(book.expenses, expense) : [];
	// Oldest first: overlapping parts write the same remainder id, and the last write applies.
	return [...parts].reverse().flatMap((part) => planPartRemoval(part, month, reach, parts));
}

/** Edits a record in place. The editor has no `lastMonth` field, so its problem goes on `date`. */
function planWholeEdit(
	book: Book,
	context: EditContext,
	edit: Edit<"expenses">,
): Plan<FieldErrors> {
	const plan = planEdit(book, context, edit);
	if (!("error" in plan)) return plan;
	const { lastMonth, ...errors } = plan.error;
	return lastMonth ? { error: { date: lastMonth, ...errors } } : plan;
}

export function planExpenseEdit(
	book: Book,
	context: EditContext,
	edit: Edit<"expenses">,
	month: Month,
): Plan<FieldErrors> {
	const { originalRecord, fields } = edit;
	if (!originalRecord || Object.keys(fields).length === 0) return planEdit(book, context, edit);
	const reach = reachOfChange(originalRecord, month, toYearMonth(toLocalDate(context.now)));
	if (reach === "all") return planWholeEdit(book, context, edit);

	const parts = listParts(book.expenses, book.expenses.get(originalRecord.id) ?? originalRecord);
	const stored = parts.find((part) => isPaidIn(part, month));
	const current = stored ?? originalRecord;
	const edited = validateRecord("expenses", {
		...current,
		...fields,
		id: derivePartId(current, month),
		date: getDueDate(parts, current, month),
		lastMonth: reach === "thatMonth" ? month : current.lastMonth,
	});
	if (!edited.ok) return { error: edited.errors };
	const rest = stored ? planPartRemoval(stored, month, reach, parts) : [];
	return [...rest.filter(({ id }) => id !== edited.value.id), put("expenses", edited.value)];
}
