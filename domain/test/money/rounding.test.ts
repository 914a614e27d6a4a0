import fc from "fast-check";
import { earningsIn } from "../../src/finance/profit";
import { getMonthReport } from "../../src/finance/report";
import { allocateMoney, roundMoney } from "../../src/money/rounding";
import { buildBook, buildLine, buildOwner, buildSalonShare, buildService } from "../builders";
import { buildVisit } from "../helpers";

test.each([
	["USD", 1234.5, 1235],
	["JOD", 1234.4, 1234],
	["JPY", 296_340, 296_300],
	["CLP", 150, 200],
	["COP", -150, -200],
	["COP", -49, 0],
])("in %s, %d cents round to %i", (currency, cents, expected) => {
	expect(roundMoney(cents, currency)).toBe(expected);
});

test("yen are allocated in whole units", () => {
	expect(allocateMoney(1_000_000, [1, 1, 1], "JPY")).toEqual([333_300, 333_400, 333_300]);
});

test("a zero weight gets nothing from an unrounded total", () => {
	expect(allocateMoney(1240, [1, 1, 0], "JPY")).toEqual([600, 640, 0]);
});

test.each(["USD", "JPY", "JOD"])(
	"%s parts are non-negative and add up to any total",
	(currency) => {
		fc.assert(
			fc.property(fc.nat(), fc.array(fc.nat(), { minLength: 1 }), (totalCents, weights) => {
				const parts = allocateMoney(totalCents, weights, currency);
				expect(Math.min(...parts)).toBeGreaterThanOrEqual(0);
				expect(parts.reduce((sum, part) => sum + part)).toBe(totalCents);
			}),
			{ seed: 1 },
		);
	},
);

describe("a visit of ¥8,980 for two services, with a 33% share", () => {
	const services = [600_000, 350_000].map((priceCents) => buildLine(buildService({ priceCents })));
	const book = buildBook({
		owner: buildOwner({ currency: "JPY" }),
		appointments: [buildVisit("2027-01-10T10:00", { services, priceCents: 898_000 })],
		salonShares: [buildSalonShare({ basisPoints: 3300 })],
	});

	test("has a share and a profit in whole yen", () => {
		expect(earningsIn(book, "2027-01")).toMatchObject({
			salonShareCents: 296_300,
			profitCents: 601_700,
		});
	});

	test("has revenue by service in whole yen", () => {
		expect(getMonthReport(book, "2027-01").services).toMatchObject([
			{ revenueCents: 567_200 },
			{ revenueCents: 330_800 },
		]);
	});
});
