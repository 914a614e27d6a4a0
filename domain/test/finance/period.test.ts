import { summarizePeriod } from "../../src/finance/period";
import { buildBook, buildExpense, buildSalonShare } from "../builders";
import { buildVisit } from "../helpers";

describe("a tax year from 6 April to 5 April", () => {
	const book = buildBook({
		appointments: ["2026-04-05", "2026-04-06", "2027-04-05", "2027-04-06"].map((day) =>
			buildVisit(`${day}T10:00`),
		),
		expenses: [
			buildExpense({ date: "2026-01-01", category: "rent", amountCents: 30_000, monthly: true }),
			buildExpense({ date: "2026-04-06", category: "supplies", amountCents: 2500 }),
			buildExpense({ date: "2027-04-06", category: "training" }),
		],
		salonShares: [buildSalonShare({ firstMonth: "2027-01", basisPoints: 2500 })],
	});
	const { earnings, expensesByCategory } = summarizePeriod(book, "2026-04-06", "2027-04-05");

	test("includes the visits of its first and last day", () => {
		expect(earnings).toMatchObject({ visitCount: 2, revenueCents: 8000 });
	});

	test("has twelve payments of the rent, and categories that add up to its expenses", () => {
		expect(expensesByCategory).toEqual([
			{ category: "rent", amountCents: 360_000 },
			{ category: "supplies", amountCents: 2500 },
		]);
		expect(earnings.expensesCents).toBe(362_500);
	});

	test("applies the salon's share only from its first month", () => {
		expect(earnings.salonShareCents).toBe(1000);
	});
});
