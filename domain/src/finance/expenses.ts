import type { Book } from "../book/book";
import { applyChanges, createPutChange } from "../book/changes";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import { toYearMonth, type Day, type Month } from "../calendar/days";
import type { ParsedNumber } from "../money/typedNumbers";
import type { Expense } from "../records/expense";
import { compareStrings } from "../text/order";
import { coversMonth, findEffectivePart, getDueDay, listParts, toDueDate } from "./expenseParts";

/** Negative for a supplier's refund. */
export function getNetExpenseCents({ amountCents, refundCents }: Expense): number {
	return amountCents - (refundCents ?? 0);
}

/** The stored form of a typed `amount`. A negative one is a refund, whatever `isRefund` says. */
export function toExpenseAmountFields(
	amount: ParsedNumber,
	isRefund: boolean,
): Record<"amountCents" | "refundCents", ParsedNumber> {
	return typeof amount === "number" && (isRefund || amount < 0)
		? { amountCents: 0, refundCents: Math.abs(amount) }
		: { amountCents: amount, refundCents: null };
}

/** The date of the payment in `month`, which a monthly `expense` must cover. */
export function getPaymentDate(
	{ expenses }: Pick<Book, "expenses">,
	expense: Expense,
	month: Month,
): Day {
	return expense.monthly
		? toDueDate(month, getDueDay(listParts(expenses, expense.id), expense))
		: expense.date;
}

/** The monthly expenses are under null. */
const groupByMonth = memoizeByReference((expenses: Book["expenses"]) =>
	groupBy(expenses.all(), ({ monthly, date }) => (monthly ? null : toYearMonth(date))),
);

/**
 * The payments of `month`, newest first, for display and totals: `date` is in that month, and
 * `amountCents` is net, so negative for a refund.
 */
export function listMonthExpenses(book: Pick<Book, "expenses">, month: Month): Expense[] {
	return [null, month]
		.flatMap((key) => groupByMonth(book.expenses).get(key) ?? [])
		.filter((expense) => coversMonth(expense, month))
		.filter(({ id }) => findEffectivePart(listParts(book.expenses, id), month)?.id === id)
		.map((expense) => ({
			...expense,
			date: getPaymentDate(book, expense, month),
			amountCents: getNetExpenseCents(expense),
			refundCents: null,
		}))
		.sort((a, b) => compareStrings(b.date, a.date) || compareStrings(a.id, b.id));
}

/** True if `book` no longer has `expense` or, for a monthly one, its payment in `month`. */
export function isExpenseDeleted(book: Book, expense: Expense, month: Month): boolean {
	if (!expense.monthly || !coversMonth(expense, month)) return !book.expenses.get(expense.id);
	return !findEffectivePart(listStoredParts(book, expense), month);
}

/** The parts of `expense` that `book` has, even if `expense` itself has been deleted or replaced. */
export function listStoredParts(book: Book, expense: Expense): readonly Expense[] {
	if (book.expenses.get(expense.id)) return listParts(book.expenses, expense.id);
	return listRestoredParts(book, expense).filter(({ id }) => id !== expense.id);
}

/** The parts that `expense` would have if it were written back to `book`. */
export function listRestoredParts(book: Book, expense: Expense): readonly Expense[] {
	return listParts(applyChanges(book, [createPutChange("expenses", expense)]).expenses, expense.id);
}
