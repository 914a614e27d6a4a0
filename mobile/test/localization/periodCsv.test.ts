import { summarizePeriod } from "@halfmoon/domain/finance/period";
import { summarizeYear } from "@halfmoon/domain/finance/profit";
import { buildBook, buildExpense, buildProductSale } from "../../../domain/test/builders";
import { buildVisit } from "../../../domain/test/helpers";
import { buildPeriodRows, buildYearRows } from "../../src/features/finance/csvRows";
import { getPresetRange } from "../../src/features/finance/periodPresets";
import { resolveLocale } from "../../src/localization/locale";

const book = buildBook({
	appointments: [buildVisit("2027-01-07T10:00", { paymentMethod: "card", tipCents: 500 })],
	productSales: [buildProductSale()],
	expenses: [buildExpense()],
});
const { t } = resolveLocale({ locales: [{ languageCode: "en" }], calendar: {} }, "system", "USD");

test("a period's CSV lists the lines of its profit, then categories and methods", () => {
	const rows = buildPeriodRows(t, "USD", summarizePeriod(book, "2027-01-01", "2027-03-31"));
	expect(rows.map((row) => row.join())).toEqual([
		"Section,Name,Date,Count,Amount (USD)",
		"Period,First day,2027-01-01,,",
		"Period,Last day,2027-03-31,,",
		"Summary,Completed,,1,",
		"Summary,Revenue,,,40",
		"Summary,Products,,,8",
		"Summary,Expenses,,,-25",
		"Summary,Profit,,,23",
		"Summary,Tips,,,5",
		"Summary,Received,,,48",
		"Expenses by category,Supplies,,,25",
		"By payment method,Cash,,,8",
		"By payment method,Card,,,40",
		"Tips by payment method,Card,,,5",
	]);
});

test("the year's CSV has a column for each method in use and for its tips", () => {
	const [headers, january] = buildYearRows(t, book, summarizeYear(book, 2027, "2027-02"));
	expect(
		Object.fromEntries(headers.map((header, index) => [header, january[index]])),
	).toMatchObject({
		"Products (USD)": 8,
		"Received (USD)": 48,
		"By payment method: Cash (USD)": 8,
		"Tips by payment method: Card (USD)": 5,
	});
});

test.each([
	["thisQuarter", "2027-01-01", "2027-02-10"],
	["lastQuarter", "2026-10-01", "2026-12-31"],
	["thisYear", "2027-01-01", "2027-02-10"],
	["lastYear", "2026-01-01", "2026-12-31"],
])("on 10 February 2027, %s runs from %s to %s", (preset, firstDay, lastDay) => {
	expect(getPresetRange(preset, "2027-02-10")).toEqual({ firstDay, lastDay });
});
