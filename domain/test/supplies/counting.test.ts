import { planRestock } from "../../src/supplies/counting";
import { buildBook, buildProductSale, createEditContext } from "../builders";
import { applyPlan, putRecord } from "../helpers";
import {
	adjustStock,
	AFTERNOON,
	completed,
	completeVisit,
	editSupply,
	EVENING,
	first,
	getStock,
	initial,
	MORNING,
	second,
	setQuantity,
	topCoat,
} from "./fixtures";

test("a product sold with a visit completed early does not postdate the next count", () => {
	const sale = buildProductSale({
		supplyId: topCoat.id,
		appointmentId: second.id,
		occurredAt: second.start,
	});
	const sold = putRecord(completeVisit(initial, second, MORNING), "productSales", sale);
	const counted = editSupply(sold, { quantity: 20 }, "2027-01-07T09:00");
	expect(getStock(completeVisit(counted, first))).toBe(18);
});

describe("counting", () => {
	test.each([EVENING, AFTERNOON, MORNING])(
		"a quantity set at device time %s replaces the use before it",
		(now) => {
			expect(getStock(editSupply(completed, { quantity: 10 }, now))).toBe(10);
		},
	);

	test("renaming a supply is not a count", () => {
		expect(getStock(editSupply(completed, { name: "Gloss" }))).toBe(8);
	});

	test.each([
		[1, 9],
		[-1, 7],
		[-9, 0],
	])("adjusting a shown stock of 8 by %i gives %i", (delta, expected) => {
		expect(getStock(adjustStock(completed, delta))).toBe(expected);
	});

	test("0.3 less 0.1 three times is 0", () => {
		expect(
			getStock(
				[-0.1, -0.1, -0.1].reduce((book, delta) => adjustStock(book, delta), setQuantity(0.3)),
			),
		).toBe(0);
	});

	test("adding to overdrawn stock starts from zero", () => {
		expect(getStock(adjustStock(completeVisit(setQuantity(1), first), 1))).toBe(1);
	});
});

describe("restocking", () => {
	const planPurchase = (added, costCents) =>
		planRestock(completed, createEditContext(EVENING), topCoat.id, { added, costCents });

	test("adds to the shown stock", () => {
		expect(getStock(applyPlan(completed, planPurchase(5, null)))).toBe(13);
	});

	test("records its cost as an expense on the local day", () => {
		setTimeZone("America/Los_Angeles");
		expect(applyPlan(completed, planPurchase(5, 2450)).expenses.all()).toMatchObject([
			{
				date: "2027-01-07",
				amountCents: 2450,
				category: "supplies",
				note: "Top coat",
				monthly: false,
			},
		]);
	});

	test("without a cost records no expense", () => {
		expect(applyPlan(completed, planPurchase(5, null)).expenses.size).toBe(0);
	});

	test("a deleted supply is rejected, so no expense is recorded", () => {
		const input = { added: 5, costCents: 2450 };
		expect(planRestock(buildBook(), createEditContext(), topCoat.id, input)).toEqual({
			error: { added: "supplyDeleted" },
		});
	});

	test("reports each invalid field", () => {
		expect(planPurchase(null, -1).error).toEqual({ added: "required", costCents: "amountRange" });
	});
});
