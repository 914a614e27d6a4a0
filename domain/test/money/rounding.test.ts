import fc from "fast-check";
import { allocateMoney, roundMoney } from "../../src/money/rounding";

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
