import {
	expensesIn,
	isExpenseDeleted,
	planExpenseDeletion,
	planExpenseEdit,
	reachOfChange,
} from "../../src/finance/expenses";
import { earningsIn } from "../../src/finance/profit";
import { buildBook, buildExpense, createEditContext } from "../builders";
import { applyPlan, putRecord } from "../helpers";

const MONTHS = ["2027-01", "2027-02", "2027-03", "2027-04", "2027-05"];
const NOW = "2027-03-15T12:00";
const rent = buildExpense({
	date: "2027-01-05",
	amountCents: 500,
	category: "rent",
	monthly: true,
});
const initial = buildBook({ expenses: [rent] });

const listTotals = (book) => MONTHS.map((month) => earningsIn(book, month).expensesCents);
const listDates = (book) =>
	MONTHS.flatMap((month) => expensesIn(book, month).map(({ date }) => date));
const openExpense = (book, month) => book.expenses.get(expensesIn(book, month)[0].id);
const planChange = (book, month, fields, originalRecord = openExpense(book, month)) =>
	planExpenseEdit(
		book,
		createEditContext(NOW),
		{ kind: "expenses", originalRecord, fields },
		month,
	);
const editExpense = (book, month, fields) => applyPlan(book, planChange(book, month, fields));
const setAmount = (book, month, amountCents) => editExpense(book, month, { amountCents });
const deleteExpense = (book, month, reach) =>
	applyPlan(book, planExpenseDeletion(book, openExpense(book, month).id, month, reach));

describe("a single expense", () => {
	const book = buildBook({ expenses: [buildExpense({ date: "2027-02-28", amountCents: 70 })] });

	test("counts in its own month", () => {
		expect(listTotals(book)).toEqual([0, 70, 0, 0, 0]);
	});

	test("can be moved to another month", () => {
		expect(listTotals(editExpense(book, "2027-02", { date: "2027-03-01" }))).toEqual([
			0, 0, 70, 0, 0,
		]);
	});

	test("can be deleted", () => {
		expect(deleteExpense(book, "2027-02", "all").expenses.size).toBe(0);
	});
});

test("a month's expenses are listed newest first", () => {
	const book = putRecord(initial, "expenses", buildExpense({ date: "2027-03-02" }));
	expect(expensesIn(book, "2027-03").map(({ date }) => date)).toEqual(["2027-03-05", "2027-03-02"]);
});

test("a monthly expense counts from its first month to its last", () => {
	expect(
		listTotals(buildBook({ expenses: [{ ...rent, date: "2027-02-05", lastMonth: "2027-04" }] })),
	).toEqual([0, 500, 500, 500, 0]);
});

test("monthly expenses with consecutive ids are separate expenses", () => {
	const expenses = ["1", "2"].map((digit) => ({
		...rent,
		id: `00000000-0000-4000-8000-00000000000${digit}`,
	}));
	expect(expensesIn(buildBook({ expenses }), "2027-01")).toHaveLength(2);
});

describe("changing the rent in March", () => {
	test.each([
		["2027-03", [500, 500, 600, 600, 600]],
		["2027-05", [500, 500, 500, 500, 600]],
		["2027-02", [500, 600, 500, 500, 500]],
		["2027-01", [600, 500, 500, 500, 500]],
	])("from the list of %s gives %j", (month, expected) => {
		expect(listTotals(setAmount(initial, month, 600))).toEqual(expected);
	});

	test("twice keeps the second amount", () => {
		expect(listTotals(setAmount(setAmount(initial, "2027-03", 6000), "2027-03", 600))).toEqual([
			500, 500, 600, 600, 600,
		]);
	});

	test("keeps a rise that is already entered for May", () => {
		expect(listTotals(setAmount(setAmount(initial, "2027-05", 700), "2027-03", 600))).toEqual([
			500, 500, 600, 600, 700,
		]);
	});

	test("to an invalid amount is refused", () => {
		expect(planChange(initial, "2027-03", { amountCents: -1 }).error).toEqual({
			amountCents: "priceRange",
		});
	});

	test("keeps a note that synced in while the editor was open", () => {
		const synced = putRecord(initial, "expenses", { ...rent, note: "Chair 2" });
		const book = applyPlan(synced, planChange(synced, "2027-03", { amountCents: 600 }, rent));
		expect(expensesIn(book, "2027-03")).toMatchObject([{ amountCents: 600, note: "Chair 2" }]);
	});

	test.each([
		["2027-03", [500, 500, 700, 700, 700]],
		["2027-04", [500, 500, 600, 700, 700]],
	])("while an offline device changes it from %s charges one rent a month", (month, expected) => {
		const otherDevicePlan = planChange(initial, month, { amountCents: 700 });
		expect(listTotals(applyPlan(setAmount(initial, "2027-03", 600), otherDevicePlan))).toEqual(
			expected,
		);
	});
});

test("a rent entered this month is corrected as a whole", () => {
	expect(reachOfChange(rent, "2027-01", "2027-01")).toBe("all");
});

test("a rent changed this month can be stopped without deleting its past", () => {
	const originalRecord = openExpense(setAmount(initial, "2027-03", 600), "2027-03");
	expect(reachOfChange(originalRecord, "2027-03", "2027-03")).toBe("fromThatMonth");
});

test("a first payment moved past the last month is refused on the date field", () => {
	const book = buildBook({ expenses: [{ ...rent, date: "2027-03-05", lastMonth: "2027-04" }] });
	expect(planChange(book, "2027-03", { date: "2027-05-05" }).error).toEqual({
		date: "endBeforeStart",
	});
});

describe("rent that is due on the 31st", () => {
	const book = buildBook({ expenses: [{ ...rent, date: "2027-01-31" }] });
	const expected = ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30", "2027-05-31"];

	test("falls on the last day of shorter months", () => {
		expect(listDates(book)).toEqual(expected);
	});

	test.each(MONTHS)("keeps its due date after a change to %s", (month) => {
		expect(listDates(setAmount(book, month, 600))).toEqual(expected);
	});

	test("keeps its due date after a change to every month", () => {
		expect(
			listDates(MONTHS.reduce((result, month) => setAmount(result, month, 600), book)),
		).toEqual(expected);
	});
});

test.each([
	["2027-02", "thatMonth", [500, 0, 500, 500, 700]],
	["2027-01", "thatMonth", [0, 500, 500, 500, 700]],
	["2027-03", "fromThatMonth", [500, 500, 0, 0, 0]],
	["2027-05", "fromThatMonth", [500, 500, 500, 500, 0]],
	["2027-03", "all", [0, 0, 0, 0, 0]],
])(
	"deleting a rent that rises in May, from %s with reach %s, gives %j",
	(month, reach, expected) => {
		expect(listTotals(deleteExpense(setAmount(initial, "2027-05", 700), month, reach))).toEqual(
			expected,
		);
	},
);

describe("isExpenseDeleted", () => {
	test.each([
		["all", [true, true, true, true, true]],
		["fromThatMonth", [false, false, true, true, true]],
		["thatMonth", [false, false, true, false, false]],
	])("follows a deletion in March with reach %s", (reach, expected) => {
		const book = applyPlan(initial, planExpenseDeletion(initial, rent.id, "2027-03", reach));
		expect(MONTHS.map((month) => isExpenseDeleted(book, rent, month))).toEqual(expected);
	});

	test("is false once a correction has replaced the record with parts", () => {
		const book = applyPlan(initial, planChange(initial, "2027-01", { amountCents: 600 }));
		expect(isExpenseDeleted(book, rent, "2027-03")).toBe(false);
	});
});
