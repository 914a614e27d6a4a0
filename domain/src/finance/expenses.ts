import type { Book } from "../book/book";
import { put, remove, type Change, type EditContext, type Plan } from "../book/changes";
import { planEdit, type Edit } from "../book/edit";
import { dayOf, monthOf, sameDateIn, shiftMonth, type Month } from "../calendar/days";
import { checkRecord } from "../records/check";
import type { Expense } from "../records/expense";
import type { FieldProblems } from "../records/problems";
import { compareStrings } from "../text/order";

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
		.map((expense) => ({ ...expense, date: sameDateIn(month, expense.date) }))
		.sort((a, b) => compareStrings(b.date, a.date) || compareStrings(a.id, b.id));
}

/** A past month changes only when the owner opens that very month to correct it. */
export function reachOfChange(expense: Expense | undefined, month: Month, thisMonth: Month): Reach {
	if (!expense?.monthly) return "all";
	if (month < thisMonth) return "thatMonth";
	return month > monthOf(expense.date) ? "fromThatMonth" : "all";
}

/**
 * The id of the part of a monthly expense that begins in a month. It is derived, so that two devices
 * making the same change offline end with one rent and not two.
 */
function idOfPart({ id }: Expense, month: Month): string {
	return id.slice(0, -6) + month.replace("-", "");
}

/** Takes the months within reach out of an expense and keeps the rest as they were. */
export function planExpenseRemoval(expense: Expense, month: Month, reach: Reach): Change[] {
	const [previous, next] = [shiftMonth(month, -1), shiftMonth(month, 1)];
	if (reach !== "all" && !isPaidIn(expense, month)) return [];
	const earlier =
		reach !== "all" && isPaidIn(expense, previous)
			? put("expenses", { ...expense, lastMonth: previous })
			: remove("expenses", expense.id);
	if (reach !== "thatMonth" || !isPaidIn(expense, next)) return [earlier];
	return [
		earlier,
		put("expenses", {
			...expense,
			id: idOfPart(expense, next),
			date: sameDateIn(next, expense.date),
		}),
	];
}

export function planExpenseEdit(
	book: Book,
	context: EditContext,
	edit: Edit<"expenses">,
	month: Month,
): Plan<FieldProblems> {
	const { opened, fields } = edit;
	const reach = reachOfChange(opened, month, monthOf(dayOf(context.now)));
	if (!opened || reach === "all" || Object.keys(fields).length === 0)
		return planEdit(book, context, edit);

	const part = checkRecord("expenses", {
		...opened,
		...fields,
		id: idOfPart(opened, month),
		date: sameDateIn(month, opened.date),
		lastMonth: reach === "thatMonth" ? month : opened.lastMonth,
	});
	if (!part.ok) return { refused: part.problems };
	const rest = planExpenseRemoval(book.expenses.get(opened.id) ?? opened, month, reach);
	return [...rest.filter(({ id }) => id !== part.value.id), put("expenses", part.value)];
}
