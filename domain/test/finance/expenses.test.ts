import fc from "fast-check";
import { listExpenseScopes } from "../../src/finance/expenseEdits";
import { coversMonth } from "../../src/finance/expenseParts";
import {
	listMonthExpenses,
	isExpenseDeleted,
	toExpenseAmountFields,
} from "../../src/finance/expenses";
import { buildBook, buildExpense } from "../builders";
import { applyPlan, putRecord } from "../helpers";
import {
	deleteExpense,
	editExpense,
	listDueDays,
	listTotals,
	MONTHS,
	planChange,
	rent,
	setAmount,
} from "./expenseHelpers";

const initial = buildBook({ expenses: [rent] });
const withRiseInMay = setAmount(initial, "2027-05", "thisAndLater", 700);

describe("a single expense", () => {
	const book = buildBook({ expenses: [buildExpense({ date: "2027-02-28", amountCents: 70 })] });

	test("counts in its own month", () => {
		expect(listTotals(book)).toEqual([0, 70, 0, 0, 0]);
	});

	test("can be moved to another month", () => {
		expect(listTotals(editExpense(book, "2027-02", "all", { date: "2027-03-01" }))).toEqual([
			0, 0, 70, 0, 0,
		]);
	});

	test("can be deleted", () => {
		expect(deleteExpense(book, "2027-02", "all").expenses.size).toBe(0);
	});
});

describe("a supplier's refund", () => {
	test("lowers its month's expenses", () => {
		const expenses = [
			buildExpense({ amountCents: 5000 }),
			buildExpense(toExpenseAmountFields(1850, true)),
		];
		expect(listTotals(buildBook({ expenses }))).toEqual([3150, 0, 0, 0, 0]);
	});

	test.each([
		[1850, true],
		[-1850, false],
		[-1850, true],
	])("typed as %i with isRefund %s is stored with a zero amountCents", (amount, isRefund) => {
		expect(toExpenseAmountFields(amount, isRefund)).toEqual({ amountCents: 0, refundCents: 1850 });
	});

	test("above the limit is refused on the amount field", () => {
		expect(planChange(initial, "2027-03", "all", toExpenseAmountFields(1e15, true)).error).toEqual({
			amountCents: "amountRange",
		});
	});
});

test("a month's expenses are listed newest first", () => {
	const book = putRecord(initial, "expenses", buildExpense({ date: "2027-03-02" }));
	expect(listMonthExpenses(book, "2027-03").map(({ date }) => date)).toEqual([
		"2027-03-05",
		"2027-03-02",
	]);
});

test("a monthly expense counts from its first month to its last", () => {
	expect(
		listTotals(buildBook({ expenses: [{ ...rent, date: "2027-02-05", lastMonth: "2027-04" }] })),
	).toEqual([0, 500, 500, 500, 0]);
});

test.each([
	[null, "2027-01", ["thisMonth", "all"]],
	[null, "2027-03", ["thisMonth", "thisAndLater", "all"]],
	["2027-03", "2027-03", ["thisMonth", "all"]],
	["2027-01", "2027-01", ["thisMonth"]],
])("a rent from January to %s, opened in %s, has the scopes %j", (lastMonth, month, expected) => {
	const book = buildBook({ expenses: [{ ...rent, lastMonth }] });
	expect(listExpenseScopes(book, rent.id, month)).toEqual(expected);
});

describe("a rent that rises in May", () => {
	test.each([
		["2027-01", "thisMonth", [600, 500, 500, 500, 700]],
		["2027-02", "thisMonth", [500, 600, 500, 500, 700]],
		["2027-02", "thisAndLater", [500, 600, 600, 600, 600]],
		["2027-05", "thisAndLater", [500, 500, 500, 500, 600]],
		["2027-03", "all", [600, 600, 600, 600, 600]],
	])("changed in %s with scope %s gives %j", (month, scope, expected) => {
		expect(listTotals(setAmount(withRiseInMay, month, scope, 600))).toEqual(expected);
	});

	test.each([
		["2027-02", "thisMonth", [500, 0, 500, 500, 700]],
		["2027-01", "thisMonth", [0, 500, 500, 500, 700]],
		["2027-03", "thisAndLater", [500, 500, 0, 0, 0]],
		["2027-05", "thisAndLater", [500, 500, 500, 500, 0]],
		["2027-03", "all", [0, 0, 0, 0, 0]],
	])("deleted in %s with scope %s gives %j", (month, scope, expected) => {
		expect(listTotals(deleteExpense(withRiseInMay, month, scope))).toEqual(expected);
	});

	test("keeps its amounts when the note of every month changes", () => {
		const book = editExpense(withRiseInMay, "2027-02", "all", { note: "Chair 2" });
		expect(listMonthExpenses(book, "2027-05")).toMatchObject([
			{ amountCents: 700, note: "Chair 2" },
		]);
	});
});

describe("changing the rent from March", () => {
	test("to an invalid amount is refused", () => {
		expect(planChange(initial, "2027-03", "thisAndLater", { amountCents: -1 }).error).toEqual({
			amountCents: "amountRange",
		});
	});

	test("links the new part to the original record", () => {
		const book = setAmount(initial, "2027-03", "thisAndLater", 600);
		expect(listMonthExpenses(book, "2027-03")).toMatchObject([{ originalExpenseId: rent.id }]);
	});

	test("keeps a note that synced in while the editor was open", () => {
		const synced = putRecord(initial, "expenses", { ...rent, note: "Chair 2" });
		const plan = planChange(synced, "2027-03", "thisAndLater", { amountCents: 600 }, rent);
		expect(listMonthExpenses(applyPlan(synced, plan), "2027-03")).toMatchObject([
			{ amountCents: 600, note: "Chair 2" },
		]);
	});

	test("restores a rent that was deleted while the editor was open", () => {
		const synced = deleteExpense(initial, "2027-03", "all");
		const plan = planChange(synced, "2027-03", "thisAndLater", { amountCents: 600 }, rent);
		expect(listTotals(applyPlan(synced, plan))).toEqual([500, 500, 600, 600, 600]);
	});

	test.each([
		["2027-03", [500, 500, 700, 700, 700]],
		["2027-04", [500, 500, 600, 700, 700]],
	])("while an offline device changes it from %s charges one rent a month", (month, expected) => {
		const otherDevicePlan = planChange(initial, month, "thisAndLater", { amountCents: 700 });
		const book = setAmount(initial, "2027-03", "thisAndLater", 600);
		expect(listTotals(applyPlan(book, otherDevicePlan))).toEqual(expected);
	});
});

describe("turning the recurrence off", () => {
	const turnOff = (month) => editExpense(withRiseInMay, month, "all", { monthly: false });

	test.each([
		["2027-01", [500, 0, 0, 0, 0]],
		["2027-03", [500, 500, 500, 0, 0]],
	])("in %s charges no later month", (month, expected) => {
		expect(listTotals(turnOff(month))).toEqual(expected);
	});

	test("can be reversed", () => {
		const book = editExpense(turnOff("2027-03"), "2027-03", "all", { monthly: true });
		expect(listTotals(book)).toEqual([500, 500, 500, 500, 500]);
	});

	test("leaves a last payment that is deleted alone", () => {
		expect(listTotals(deleteExpense(turnOff("2027-03"), "2027-03", "all"))).toEqual([
			500, 500, 0, 0, 0,
		]);
	});

	test("leaves a last payment that adds to the month that it is moved to", () => {
		const book = editExpense(turnOff("2027-03"), "2027-03", "all", { date: "2027-02-27" });
		expect(listTotals(book)).toEqual([500, 1000, 0, 0, 0]);
	});
});

describe("changing the date", () => {
	test.each([
		["thisMonth", [5, 5, 31, 5, 5]],
		["thisAndLater", [5, 5, 31, 30, 31]],
		["all", [31, 28, 31, 30, 31]],
	])("to March 31 with scope %s gives the due days %j", (scope, expected) => {
		expect(
			listDueDays(editExpense(withRiseInMay, "2027-03", scope, { date: "2027-03-31" })),
		).toEqual(expected);
	});

	test("of the first payment moves the first month", () => {
		const book = editExpense(withRiseInMay, "2027-01", "all", { date: "2027-02-05" });
		expect(listTotals(book)).toEqual([0, 500, 500, 500, 700]);
	});

	test("of the first payment to after the last month is refused", () => {
		const book = buildBook({ expenses: [{ ...rent, lastMonth: "2027-04" }] });
		expect(planChange(book, "2027-01", "all", { date: "2027-05-05" }).error).toEqual({
			date: "endBeforeStart",
		});
	});

	test("of a later payment to another month is refused", () => {
		expect(planChange(initial, "2027-03", "all", { date: "2027-04-05" }).error).toEqual({
			date: "dateOutsideMonth",
		});
	});
});

describe("rent that is due on the 31st", () => {
	const book = buildBook({ expenses: [{ ...rent, date: "2027-01-31" }] });
	const expected = [31, 28, 31, 30, 31];

	test("falls on the last day of shorter months", () => {
		expect(listDueDays(book)).toEqual(expected);
	});

	describe.each(["thisMonth", "thisAndLater"])("changed with scope %s", (scope) => {
		test.each(MONTHS)("in %s keeps its due day", (month) => {
			expect(listDueDays(setAmount(book, month, scope, 600))).toEqual(expected);
		});

		test("in every month keeps its due day", () => {
			const changed = MONTHS.reduce((result, month) => setAmount(result, month, scope, 600), book);
			expect(listDueDays(changed)).toEqual(expected);
		});
	});

	test("can move to the 28th from February", () => {
		const moved = editExpense(book, "2027-02", "thisAndLater", { date: "2027-02-28" });
		expect(listDueDays(moved)).toEqual([31, 28, 28, 28, 28]);
	});
});

test.each([
	["all", [true, true, true, true, true]],
	["thisAndLater", [false, false, true, true, true]],
	["thisMonth", [false, false, true, false, false]],
])("isExpenseDeleted follows a deletion in March with scope %s", (scope, expected) => {
	const book = deleteExpense(initial, "2027-03", scope);
	expect(MONTHS.map((month) => isExpenseDeleted(book, rent, month))).toEqual(expected);
});

test("isExpenseDeleted is false once another part has replaced the record", () => {
	expect(isExpenseDeleted(deleteExpense(initial, "2027-01", "thisMonth"), rent, "2027-03")).toBe(
		false,
	);
});

// Version 1.0 does not know the link, and so adds up every record that covers a month.
test("after any edits, each month is covered by one record with its last amount", () => {
	const anyEdit = fc.record({
		month: fc.constantFrom(...MONTHS),
		scope: fc.constantFrom("thisMonth", "thisAndLater", "all"),
		amountCents: fc.nat(1000),
	});
	const affectsMonth = ({ month, scope }, other) =>
		scope === "all" || other === month || (scope === "thisAndLater" && other > month);
	fc.assert(
		fc.property(fc.array(anyEdit), (edits) => {
			const book = edits.reduce(
				(result, { month, scope, amountCents }) => setAmount(result, month, scope, amountCents),
				initial,
			);
			for (const month of MONTHS) {
				const { amountCents } = edits.findLast((edit) => affectsMonth(edit, month)) ?? rent;
				expect(book.expenses.all().filter((part) => coversMonth(part, month))).toMatchObject([
					{ amountCents },
				]);
			}
		}),
		{ seed: 1 },
	);
});
