import { getPayoutStatement, listPayoutStatements } from "../../src/payouts/statement";
import { buildBook, buildCommissionRate, buildTeamMember } from "../builders";
import { buildVisit, putRecord } from "../helpers";
import { runPlanners } from "../payments/helpers";
import { markPaid } from "./helpers";

const FIRST_WEEK = { firstDay: "2026-12-28", lastDay: "2027-01-03" };
const SECOND_WEEK = { firstDay: "2027-01-04", lastDay: "2027-01-10" };
const THIRD_WEEK = { firstDay: "2027-01-11", lastDay: "2027-01-17" };
const JUNE = { firstDay: "2027-06-01", lastDay: "2027-06-30" };

const bea = buildTeamMember({ name: "Bea" });
const visits = ["2026-12-30", "2027-01-07", "2027-01-12"].map((day) =>
	buildVisit(`${day}T10:00`, { memberId: bea.id, priceCents: 5000, tipCents: 500 }),
);
const unpaidBook = buildBook({
	teamMembers: [bea],
	commissionRates: [
		buildCommissionRate({ memberId: bea.id, basisPoints: 4000, firstDay: "2026-01-01" }),
	],
	appointments: visits,
});

const payRange = (range) => runPlanners(unpaidBook, [markPaid(bea, range)], "2027-01-17T18:00");
const getEarlierUnpaid = (book, range = THIRD_WEEK) =>
	getPayoutStatement(book, bea.id, range).earlierUnpaid;

test("a statement gives the dates and the sum of the earlier unpaid visits", () => {
	expect(getEarlierUnpaid(unpaidBook)).toEqual({
		firstDay: "2026-12-30",
		lastDay: "2027-01-10",
		dueCents: 5000,
	});
});

test("marking a week as paid leaves the earlier weeks unpaid", () => {
	expect(getPayoutStatement(payRange(THIRD_WEEK), bea.id, THIRD_WEEK)).toMatchObject({
		paidCents: 2500,
		earlierUnpaid: { dueCents: 5000 },
	});
});

test("nothing is left once those dates are marked as paid", () => {
	expect(getEarlierUnpaid(payRange(getEarlierUnpaid(unpaidBook)))).toBeNull();
});

test("a change to a paid week is carried, and not counted as unpaid too", () => {
	const book = putRecord(payRange(SECOND_WEEK), "appointments", { ...visits[1], tipCents: 900 });
	expect(getPayoutStatement(book, bea.id, THIRD_WEEK)).toMatchObject({
		carriedCents: 400,
		earlierUnpaid: { dueCents: 2500 },
	});
});

test("a visit since the first payout counts however old it is", () => {
	expect(getEarlierUnpaid(payRange(FIRST_WEEK), JUNE)).toMatchObject({ dueCents: 5000 });
});

test.each([
	["2027-03-09", 2500],
	["2027-03-10", undefined],
])("without a payout, a statement from %s looks back eight weeks", (day, dueCents) => {
	expect(getEarlierUnpaid(unpaidBook, { firstDay: day, lastDay: day })?.dueCents).toBe(dueCents);
});

test("an archived member stays listed while she has earlier unpaid visits", () => {
	const book = putRecord(payRange(FIRST_WEEK), "teamMembers", { ...bea, archived: true });
	expect(listPayoutStatements(book, JUNE)).toMatchObject([{ member: { id: bea.id } }]);
});
