import { listMonthExpenses } from "../../src/finance/expenses";
import { buildBook } from "../builders";
import { putRecord } from "../helpers";
import {
	deleteExpense,
	listDueDays,
	listTotals,
	openExpense,
	rent,
	setAmount,
} from "./expenseHelpers";

/** The part that version 1.0 writes when it splits `source` at `date`. */
const buildLegacyPart = (source, date, amountCents) => ({
	...source,
	id: source.id.slice(0, -6) + date.slice(0, 7).replace("-", ""),
	date,
	amountCents,
	originalExpenseId: null,
	dueDay: null,
});

describe("overlapping parts written by version 1.0", () => {
	const book = buildBook({
		expenses: [
			{ ...rent, date: "2027-01-31", lastMonth: "2027-03" },
			buildLegacyPart(rent, "2027-02-28", 600),
			buildLegacyPart(rent, "2027-04-30", 700),
		],
	});

	test("charge one rent a month", () => {
		expect(listTotals(book)).toEqual([500, 600, 600, 700, 700]);
	});

	test("keep the due day across short months", () => {
		expect(listDueDays(book)).toEqual([31, 28, 31, 30, 31]);
	});

	test("keep their other months when one is changed", () => {
		expect(listTotals(setAmount(book, "2027-03", "thisMonth", 1))).toEqual([500, 600, 1, 700, 700]);
	});

	test("stay linked to a newer part after the original record is deleted", () => {
		const mixed = deleteExpense(setAmount(book, "2027-03", "thisMonth", 1), "2027-01", "thisMonth");
		expect(listTotals(setAmount(mixed, "2027-03", "all", 9))).toEqual([0, 9, 9, 9, 9]);
	});
});

test("a part that version 1.0 splits from a linked part belongs to the same expense", () => {
	const linked = setAmount(buildBook({ expenses: [rent] }), "2027-02", "thisAndLater", 600);
	const legacyPart = buildLegacyPart(openExpense(linked, "2027-02"), "2027-04-05", 700);
	const book = putRecord(linked, "expenses", legacyPart);
	expect(listTotals(setAmount(book, "2027-01", "all", 9))).toEqual([9, 9, 9, 9, 9]);
});

test("a date changed by version 1.0 overrides the stored due day", () => {
	const book = buildBook({ expenses: [{ ...rent, date: "2027-04-10", dueDay: 31 }] });
	expect(listDueDays(book)).toEqual([10, 10]);
});

test("monthly expenses with consecutive ids are separate expenses", () => {
	const expenses = ["1", "2"].map((digit) => ({
		...rent,
		id: `00000000-0000-4000-8000-00000000000${digit}`,
	}));
	expect(listMonthExpenses(buildBook({ expenses }), "2027-01")).toHaveLength(2);
});
