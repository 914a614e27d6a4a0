import { applyChanges } from "../../src/book/changes";
import {
	getCommissionBasisPoints,
	planCommissionRate,
	planCommissionRateDeletion,
} from "../../src/finance/commission";
import { earningsIn } from "../../src/finance/profit";
import {
	buildBook,
	buildCommissionRate,
	buildOwner,
	buildTeamMember,
	createEditContext,
} from "../builders";
import { applyPlan, buildVisit, putRecord } from "../helpers";

const { id: memberId } = buildTeamMember();
const rate = buildCommissionRate({ memberId, firstDay: "2027-01-01", basisPoints: 4000 });
const buildSalon = (priceCents, currency = "USD") =>
	buildBook({
		owner: buildOwner({ currency }),
		commissionRates: [rate],
		appointments: ["2026-12-31", "2027-01-14", "2027-01-15"].map((day) =>
			buildVisit(`${day}T10:00`, { memberId, priceCents }),
		),
	});
const book = buildSalon(10_000);
const planRate = (basisPoints) =>
	planCommissionRate(book, createEditContext(), { memberId, firstDay: "2027-01-15", basisPoints });

test("a visit before the first rate earns no commission", () => {
	expect(earningsIn(book, "2026-12").commissionCents).toBe(0);
});

test("a new rate holds from its first day", () => {
	expect(earningsIn(applyPlan(book, planRate(5000)), "2027-01").commissionCents).toBe(4000 + 5000);
});

test("an empty rate ends the commission", () => {
	expect(earningsIn(applyPlan(book, planRate(null)), "2027-01").commissionCents).toBe(4000);
});

test("a rate above 100% is refused", () => {
	expect(planRate(10_001)).toEqual({ error: { basisPoints: "percentRange" } });
});

test("each visit's commission is rounded to whole yen", () => {
	expect(earningsIn(buildSalon(433_400, "JPY"), "2027-01").commissionCents).toBe(2 * 173_400);
});

describe("with two devices' rates for one day,", () => {
	const laterRate = buildCommissionRate({
		memberId,
		firstDay: rate.firstDay,
		basisPoints: 4500,
		updatedAt: "2027-01-02T00:00:00.000Z",
	});
	const mergedBook = putRecord(book, "commissionRates", laterRate);

	test("the later edit holds", () => {
		expect(getCommissionBasisPoints(mergedBook, memberId, "2027-01-14")).toBe(4500);
	});

	test("a deletion removes both", () => {
		const plan = planCommissionRateDeletion(mergedBook, laterRate);
		expect(applyChanges(mergedBook, plan).commissionRates.size).toBe(0);
	});
});
