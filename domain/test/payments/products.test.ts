import { computeSaleTotal, suggestProducts } from "../../src/payments/products";
import { buildBook, buildProductSale, buildSupply } from "../builders";

test.each([
	[800, 3, "USD", 2400],
	[12_500, 1.5, "JPY", 18_800],
	[null, 2, "USD", null],
])("%p cents × %p in %s totals %p", (unitPriceCents, quantity, currency, expected) => {
	expect(computeSaleTotal(unitPriceCents, quantity, currency)).toBe(expected);
});

test("suggestions list a sold product at its unit price, then matching supplies", () => {
	const [sold, unsold, unrelated] = ["Cuticle oil", "Argan oil", "Top coat"].map((name) =>
		buildSupply({ name }),
	);
	const sale = buildProductSale({
		name: sold.name,
		supplyId: sold.id,
		quantity: 2,
		amountCents: 1600,
	});
	expect(
		suggestProducts(
			buildBook({ supplies: [sold, unsold, unrelated], productSales: [sale] }),
			" OIL",
		),
	).toEqual([
		{ name: "Cuticle oil", unitPriceCents: 800, supplyId: sold.id },
		{ name: "Argan oil", unitPriceCents: null, supplyId: unsold.id },
	]);
});
