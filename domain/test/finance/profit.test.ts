import { changeOnMonthBefore, earningsIn, summarizeYear } from "../../src/finance/profit";
import { planShare } from "../../src/finance/salonShare";
import { buildBook, buildExpense, buildSalonShare, createEditContext } from "../builders";
import { applyPlan, buildVisit, putRecord } from "../helpers";

const buildVisits = (centsByDay) =>
	Object.entries(centsByDay).map(([day, priceCents]) => buildVisit(`${day}T17:00`, { priceCents }));

test("profit is revenue less expenses and the salon's share, with tips apart", () => {
	const book = buildBook({
		appointments: [buildVisit("2027-01-07T10:00", { priceCents: 10_005, tipCents: 2000 })],
		expenses: [buildExpense({ amountCents: 2500 })],
		salonShares: [buildSalonShare({ basisPoints: 3000 })],
	});
	expect(earningsIn(book, "2027-01")).toEqual({
		revenueCents: 10_005,
		productsCents: 0,
		feesCents: 0,
		refundsCents: 0,
		writeOffsCents: 0,
		receivedCents: 10_005,
		expensesCents: 2500,
		salonShareCents: 3002,
		commissionCents: 0,
		profitCents: 4503,
		tipsCents: 2000,
		visitCount: 1,
	});
});

test("a month with only expenses makes a loss", () => {
	expect(
		earningsIn(buildBook({ expenses: [buildExpense({ amountCents: 2500 })] }), "2027-01")
			.profitCents,
	).toBe(-2500);
});

describe("changing a salon share of 30% in February", () => {
	const initial = buildBook({
		appointments: buildVisits({
			"2026-12-10": 10_000,
			"2027-01-10": 10_000,
			"2027-02-10": 10_000,
			"2027-03-10": 10_000,
		}),
		salonShares: [buildSalonShare({ firstMonth: "2027-01", basisPoints: 3000 })],
	});
	const planChange = (book, basisPoints) =>
		planShare(book, createEditContext("2027-02-20T12:00"), "2027-02", basisPoints);
	const setShare = (book, basisPoints) => applyPlan(book, planChange(book, basisPoints));
	const listShares = (book) =>
		["2026-12", "2027-01", "2027-02", "2027-03"].map(
			(month) => earningsIn(book, month).salonShareCents,
		);

	test.each([
		[4250, [0, 3000, 4250, 4250]],
		[null, [0, 3000, 0, 0]],
	])("to %j leaves past months alone", (basisPoints, expected) => {
		expect(listShares(setShare(initial, basisPoints))).toEqual(expected);
	});

	test("for a past month holds from that month until the next share", () => {
		const book = setShare(initial, 4000);
		const plan = planShare(book, createEditContext("2027-03-20T12:00"), "2027-01", 1000);
		expect(listShares(applyPlan(book, plan))).toEqual([0, 1000, 4000, 4000]);
	});

	test("twice keeps the second share", () => {
		expect(listShares(setShare(setShare(initial, 400), 4000))).toEqual([0, 3000, 4000, 4000]);
	});

	test("on two devices keeps the later edit", () => {
		const later = buildSalonShare({
			firstMonth: "2027-02",
			basisPoints: 5000,
			updatedAt: "2027-02-21T00:00:00Z",
		});
		expect(listShares(putRecord(setShare(initial, 4000), "salonShares", later))).toEqual([
			0, 3000, 5000, 5000,
		]);
	});

	test("to the same share writes nothing", () => {
		expect(planChange(initial, 3000)).toEqual([]);
	});

	test.each([-1, 10_001])("to %i basis points is refused", (basisPoints) => {
		expect(planChange(initial, basisPoints).error).toEqual({ basisPoints: "percentRange" });
	});
});

describe("the change on the month before", () => {
	const book = buildBook({
		appointments: buildVisits({
			"2027-02-10": 1000,
			"2027-02-11": 2000,
			"2027-02-28": 4000,
			"2027-03-01": 1500,
		}),
		expenses: [
			buildExpense({ date: "2027-02-20", amountCents: 900, monthly: true }),
			buildExpense({ date: "2027-03-02", amountCents: 200 }),
		],
	});

	test("compares a month under way with the same days of the last", () => {
		expect(changeOnMonthBefore(book, "2027-03", "2027-03-10")).toEqual({
			firstDay: "2027-02-01",
			lastDay: "2027-02-10",
			isComparable: true,
			revenueCents: 500,
			profitCents: 300,
		});
	});

	test.each(["2027-03-30", "2027-04-02"])("compares March with all of February on %s", (today) => {
		expect(changeOnMonthBefore(book, "2027-03", today)).toMatchObject({
			lastDay: "2027-02-28",
			revenueCents: -5500,
			profitCents: -5700,
		});
	});

	test.each([
		["the first month", "2027-02"],
		["a future month", "2027-04"],
	])("is not shown for %s", (_, month) => {
		expect(changeOnMonthBefore(book, month, "2027-03-10").isComparable).toBe(false);
	});
});

describe("the year summary", () => {
	const book = buildBook({
		appointments: buildVisits({ "2026-12-31": 8000, "2027-01-01": 1000, "2027-03-05": 2000 }),
		expenses: [buildExpense({ date: "2026-11-01", amountCents: 300, monthly: true })],
	});

	test("of this year leaves out the rent of months to come", () => {
		expect(summarizeYear(book, 2027, "2027-03")).toMatchObject({
			months: [
				{ month: "2027-01", profitCents: 700 },
				{ month: "2027-02", profitCents: -300 },
				{ month: "2027-03", profitCents: 1700 },
			],
			total: { revenueCents: 3000, expensesCents: 900, profitCents: 2100, visitCount: 2 },
		});
	});

	test("of a past year has twelve months", () => {
		const { months, total } = summarizeYear(book, 2026, "2027-03");
		expect(months).toHaveLength(12);
		expect(total.profitCents).toBe(7400);
	});
});
