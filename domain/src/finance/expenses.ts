import type { Book } from "../book/book";
import { put, remove, type Change, type EditContext, type Plan } from "../book/changes";
import { planEdit, type Edit } from "../book/edit";
import { dayOf, monthOf, shiftMonth, type Month } from "../calendar/days";
import { checkRecord } from "../records/check";
import type { Expense } from "../records/expense";
import type { FieldProblems } from "../records/problems";
import { compareStrings } from "../text/order";
import { derivePartId, getDueDate, listParts } from "./expenseParts";

/** Which months a change to an expense reaches, when it is made while looking at one month. */
export type Reach = "all" | "thatMonth" | "fromThatMonth";

function isPaidIn({ date, monthly, lastMonth }: Expense, month: Month): boolean {
	return monthly
		? monthOf(date) <= month && month <= (lastMonth ?? month)
		: monthOf(date) === month;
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

/** A past month changes only when the owner opens that very month to correct it. */
export function reachOfChange(expense: Expense | undefined, month: Month, thisMonth: Month): Reach {
	if (!expense?.monthly) return "all";
	if (month < thisMonth) return "thatMonth";
	const continuesEarlierPart = expense.id === derivePartId(expense, month);
	return month > monthOf(expense.date) || continuesEarlierPart ? "fromThatMonth" : "all";
}

/** Removes the months within `reach` from one of an expense's `parts` and keeps its other months. */
function planPartRemoval(
	part: Expense,
	month: Month,
	reach: Reach,
	parts: readonly Expense[],
): Change[] {
	if (reach === "all" || (reach === "fromThatMonth" && monthOf(part.date) >= month))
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
): Plan<FieldProblems> {
	const plan = planEdit(book, context, edit);
	if (!("refused" in plan)) return plan;
	const { lastMonth, ...problems } = plan.refused;
	return lastMonth ? { refused: { date: lastMonth, ...problems } } : plan;
}

export function planExpenseEdit(
	book: Book,
	context: EditContext,
	edit: Edit<"expenses">,
	month: Month,
): Plan<FieldProblems> {
	const { opened, fields } = edit;
	if (!opened || Object.keys(fields).length === 0) return planEdit(book, context, edit);
	const reach = reachOfChange(opened, month, monthOf(dayOf(context.now)));
	if (reach === "all") return planWholeEdit(book, context, edit);

	const parts = listParts(book.expenses, book.expenses.get(opened.id) ?? opened);
	const stored = parts.find((part) => isPaidIn(part, month));
	const current = stored ?? opened;
	const edited = checkRecord("expenses", {
		...current,
		...fields,
		id: derivePartId(current, month),
		date: getDueDate(parts, current, month),
		lastMonth: reach === "thatMonth" ? month : current.lastMonth,
	});
	if (!edited.ok) return { refused: edited.problems };
	const rest = stored ? planPartRemoval(stored, month, reach, parts) : [];
	return [...rest.filter(({ id }) => id !== edited.value.id), put("expenses", edited.value)];
}
