import { listStockEvents } from "../../src/supplies/history";
import { isLow } from "../../src/supplies/stock";
import { buildSupply } from "../builders";
import { putRecord } from "../helpers";
import {
	adjustStock,
	completed,
	completeVisit,
	editSupply,
	EVENING,
	first,
	getStock,
	initial,
	MORNING,
	second,
	topCoat,
} from "./fixtures";

const syncVisit = (target, source, { id }) =>
	putRecord(target, "appointments", source.appointments.get(id));

describe("a supply's history", () => {
	const book = adjustStock(completed, 3);

	test("lists its movements, visits and count, newest first", () => {
		expect(listStockEvents(book, topCoat, 10)).toMatchObject([
			{ type: "adjustment", quantity: 3 },
			{ type: "visit", quantity: -2, clientId: first.clientId },
			{ type: "count", quantity: 10 },
		]);
	});

	const listQuantities = (book) =>
		listStockEvents(book, book.supplies.get(topCoat.id), 10).map(({ quantity }) => quantity);

	test("sums consecutive adjustments in one direction", () => {
		const adjusted = [1, 1, 1, -1, -1].reduce((book, delta) => adjustStock(book, delta), initial);
		expect(listQuantities(adjusted)).toEqual([-2, 3, 10]);
	});

	test("separates adjustments that are hours apart", () => {
		expect(listQuantities(adjustStock(adjustStock(initial, 1, MORNING), 1))).toEqual([1, 1, 10]);
	});

	test("separates the adjustments before and after a count", () => {
		const counted = editSupply(adjustStock(initial, 1), { quantity: 4 });
		expect(listQuantities(adjustStock(counted, 1))).toEqual([1, 4, 1]);
	});

	test("ends at the limit", () => {
		expect(listStockEvents(book, topCoat, 1)).toMatchObject([{ type: "adjustment" }]);
	});
});

describe("two offline devices", () => {
	test("that complete different visits deduct both", () => {
		expect(getStock(syncVisit(completed, completeVisit(initial, second), second))).toBe(5.5);
	});

	test("that complete the same visit deduct once", () => {
		expect(getStock(syncVisit(completed, completeVisit(initial, first, EVENING), first))).toBe(8);
	});

	test.each([
		["before", MORNING, 18],
		["after", EVENING, 20],
	])("where one counts 20 %s the other's completion", (_, now, expected) => {
		expect(getStock(syncVisit(editSupply(initial, { quantity: 20 }, now), completed, first))).toBe(
			expected,
		);
	});
});

test.each([
	[1, 2, true],
	[2, 2, true],
	[10, 2, false],
	[0, 0, true],
	[0, null, false],
])("quantity %d with threshold %j is low: %s", (stock, lowStockThreshold, expected) => {
	expect(isLow(buildSupply({ lowStockThreshold }), stock)).toBe(expected);
});
