import { planExpenseDeletion, planExpenseEdit } from "../../src/finance/expenseEdits";
import { listMonthExpenses } from "../../src/finance/expenses";
import { sumOf } from "../../src/money/sum";
import { buildExpense, createEditContext } from "../builders";
import { applyPlan } from "../helpers";

export const MONTHS = ["2027-01", "2027-02", "2027-03", "2027-04", "2027-05"];
export const rent = buildExpense({
	date: "2027-01-05",
	amountCents: 500,
	category: "rent",
	monthly: true,
});

export const listTotals = (book) =>
	MONTHS.map((month) => sumOf(listMonthExpenses(book, month), ({ amountCents }) => amountCents));
export const listDueDays = (book) =>
	MONTHS.flatMap((month) =>
		listMonthExpenses(book, month).map(({ date }) => Number(date.slice(8))),
	);
export const openExpense = (book, month) => book.expenses.get(listMonthExpenses(book, month)[0].id);

export const planChange = (book, month, scope, fields, originalRecord = openExpense(book, month)) =>
	planExpenseEdit(
		book,
		createEditContext(),
		{ kind: "expenses", originalRecord, fields },
		{ month, scope },
	);
export const editExpense = (book, month, scope, fields) =>
	applyPlan(book, planChange(book, month, scope, fields));
export const setAmount = (book, month, scope, amountCents) =>
	editExpense(book, month, scope, { amountCents });
export const deleteExpense = (book, month, scope) =>
	applyPlan(book, planExpenseDeletion(book, openExpense(book, month).id, { month, scope }));
