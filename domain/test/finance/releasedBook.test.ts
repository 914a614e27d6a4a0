import { getMonthSpan } from "../../src/calendar/days";
import { earningsIn } from "../../src/finance/profit";
import { getMoneyTotals } from "../../src/payments/totals";
import { buildAppointment, buildBook, buildExpense, buildSalonShare } from "../builders";

describe("a book with only the fields of version 1.0", () => {
	const appointments = [
		{ status: "completed", paymentMethod: "cash", tipCents: 300 },
		{ status: "completed", paymentMethod: "card", tipCents: 500, priceCents: 5555 },
		{ status: "completed", tipCents: 200 },
		{ status: "scheduled", paymentMethod: "card", tipCents: 900 },
		{ status: "no_show", paymentMethod: "cash" },
	].map((fields, index) => buildAppointment({ start: `2027-01-1${index}T10:00`, ...fields }));
	const book = buildBook({
		appointments,
		expenses: [buildExpense({ date: "2026-10-31", monthly: true })],
		salonShares: [buildSalonShare()],
	});

	test("keeps its revenue, tips and profit", () => {
		expect(earningsIn(book, "2027-01")).toMatchObject({
			revenueCents: 13_555,
			tipsCents: 1000,
			profitCents: 6988,
		});
	});

	test("received each visit's price and tip by the visit's method", () => {
		expect(getMoneyTotals(book, getMonthSpan("2027-01")).byMethod).toEqual([
			{ method: "cash", receivedCents: 4000, tipsCents: 300 },
			{ method: "card", receivedCents: 5555, tipsCents: 500 },
			{ method: null, receivedCents: 4000, tipsCents: 200 },
		]);
	});
});
