import { listBillingMonths, getAverageTicketCents, getMonthTally } from "../../src/finance/tally";
import { buildBook } from "../builders";
import { buildAppointmentAt, buildVisit } from "../helpers";

const buildTable = (...appointments) => buildBook({ appointments }).appointments;

describe("a month with every status", () => {
	const open = buildAppointmentAt("2027-01-20T10:00");
	const tally = getMonthTally(
		buildTable(
			buildVisit("2027-01-01T00:00", { priceCents: 4000, tipCents: 500 }),
			buildVisit("2027-01-15T10:00", { priceCents: 0 }),
			buildVisit("2027-01-31T23:30", { priceCents: 2500 }),
			buildVisit("2027-02-01T00:00"),
			buildAppointmentAt("2027-01-10T10:00", { status: "cancelled", tipCents: 900 }),
			buildAppointmentAt("2027-01-11T10:00", { status: "no_show", priceCents: 3500 }),
			open,
		),
		"2027-01",
	);

	test("has the revenue of completed appointments that start in it, with tips apart", () => {
		expect(tally).toMatchObject({ revenueCents: 6500, tipsCents: 500 });
	});

	test("has an average ticket that counts free visits and rounds to the cent", () => {
		expect(getAverageTicketCents(tally, "USD")).toBe(2167);
	});

	test("has an average ticket in whole yen", () => {
		expect(getAverageTicketCents(tally, "JPY")).toBe(2200);
	});

	test("counts each status", () => {
		expect(tally.visits).toHaveLength(3);
		expect(tally).toMatchObject({ cancelledCount: 1, noShowCount: 1, open: [open] });
	});

	test("values no-shows at their booked price", () => {
		expect(tally.noShowCents).toBe(3500);
	});
});

test("a month without visits has no average ticket", () => {
	expect(getAverageTicketCents(getMonthTally(buildTable(), "2027-01"), "USD")).toBeNull();
});

test("a visit on 31 January at 22:00 in São Paulo is January's revenue", () => {
	setTimeZone("America/Sao_Paulo");
	const table = buildTable(buildVisit("2027-02-01T01:00Z"));
	expect(getMonthTally(table, "2027-01").revenueCents).toBe(4000);
	expect(getMonthTally(table, "2027-02").revenueCents).toBe(0);
});

test("months follow a change of the device's time zone", () => {
	const table = buildTable(buildVisit("2027-02-01T01:00Z"));
	expect(getMonthTally(table, "2027-01").revenueCents).toBe(0);
	setTimeZone("America/New_York");
	expect(getMonthTally(table, "2027-01").revenueCents).toBe(4000);
});

describe("billing history", () => {
	test("runs from this month back to the first visit, without gaps", () => {
		const table = buildTable(
			buildAppointmentAt("2026-08-01T10:00"),
			buildVisit("2026-11-05T10:00"),
			buildAppointmentAt("2027-05-01T10:00"),
		);
		expect(listBillingMonths(table, "2027-01")).toEqual(["2027-01", "2026-12", "2026-11"]);
	});

	test("reaches a visit completed ahead of its month", () => {
		expect(listBillingMonths(buildTable(buildVisit("2027-02-01T10:00")), "2027-01")).toEqual([
			"2027-02",
		]);
	});

	test("is empty without visits", () => {
		expect(
			listBillingMonths(buildTable(buildAppointmentAt("2027-01-07T10:00")), "2027-01"),
		).toEqual([]);
	});
});
