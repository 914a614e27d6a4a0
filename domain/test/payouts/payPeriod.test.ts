import { getDefaultPayPeriod, getPayPeriod, shiftPayPeriod } from "../../src/payouts/payPeriod";
import { buildBook, buildPayout } from "../builders";

const MONDAY = 1;
const formatRange = ({ firstDay, lastDay }) => `${firstDay}..${lastDay}`;

test.each([
	["week", "2027-02-08..2027-02-14", "2027-02-15..2027-02-21", "2027-02-22..2027-02-28"],
	["fortnight", "2027-01-25..2027-02-07", "2027-02-08..2027-02-21", "2027-02-22..2027-03-07"],
	["halfMonth", "2027-02-01..2027-02-15", "2027-02-16..2027-02-28", "2027-03-01..2027-03-15"],
	["month", "2027-01-01..2027-01-31", "2027-02-01..2027-02-28", "2027-03-01..2027-03-31"],
])("periods of a %s follow each other without a gap", (unit, ...expected) => {
	const period = getPayPeriod(unit, "2027-02-17", MONDAY);
	expect([shiftPayPeriod(period, -1), period, shiftPayPeriod(period, 1)].map(formatRange)).toEqual(
		expected,
	);
});

test("the default period is this week before any payout", () => {
	expect(formatRange(getDefaultPayPeriod(buildBook(), "2027-02-17", MONDAY))).toBe(
		"2027-02-15..2027-02-21",
	);
});

test("the default period follows the schedule of the latest payout", () => {
	const book = buildBook({
		payouts: [buildPayout({ firstDay: "2027-01-02", lastDay: "2027-01-15" })],
	});
	expect(getDefaultPayPeriod(book, "2027-02-17", MONDAY)).toEqual({
		unit: "fortnight",
		firstDay: "2027-02-13",
		lastDay: "2027-02-26",
	});
});
