import { supplyOutlooks } from "../../src/supplies/outlook";
import { buildBook, buildLine, buildService, buildSupply } from "../builders";
import { buildAppointmentAt } from "../helpers";

const TODAY = "2027-01-07";

/** Each appointment in `days` uses 2 of the supply. */
function getOutlook(supplyFields, days, status = "scheduled") {
	const supply = buildSupply(supplyFields);
	const service = buildService({ supplyUse: [{ supplyId: supply.id, quantity: 2 }] });
	const appointments = days.map((day) =>
		buildAppointmentAt(`${day}T10:00`, { status, services: [buildLine(service)] }),
	);
	return supplyOutlooks(
		buildBook({ supplies: [supply], services: [service], appointments }),
		TODAY,
	)[0];
}

test.each([
	[2, TODAY],
	[3, "2027-01-20"],
	[6, "2027-03-01"],
	[7, null],
])("a stock of %d runs out on %s", (quantity, expected) => {
	expect(getOutlook({ quantity }, ["2027-03-01", TODAY, "2027-01-20"]).runsOutOn).toBe(expected);
});

test("cancelled appointments use nothing", () => {
	expect(getOutlook({ quantity: 2 }, [TODAY], "cancelled").runsOutOn).toBeNull();
});

test.each([
	["is low", { quantity: 2, lowStockThreshold: 2 }, [], true],
	["has run out and has no threshold", { quantity: 0 }, [], true],
	["will be low in 14 days", { quantity: 4, lowStockThreshold: 2 }, ["2027-01-21"], true],
	["will run out in 14 days", { quantity: 2 }, ["2027-01-21"], true],
	["will be low in 15 days", { quantity: 4, lowStockThreshold: 2 }, ["2027-01-22"], false],
	["stays above its threshold", { quantity: 5, lowStockThreshold: 2 }, [TODAY], false],
])("the shopping list and a supply that %s", (_, fields, days, expected) => {
	expect(getOutlook(fields, days).toBuy).toBe(expected);
});

test("supplies that no service uses are listed by name without a forecast", () => {
	const book = buildBook({
		supplies: [buildSupply({ name: "Files" }), buildSupply({ name: "acetone" })],
	});
	expect(supplyOutlooks(book, TODAY)).toMatchObject([
		{ supply: { name: "acetone" }, usedByServices: false },
		{ supply: { name: "Files" }, usedByServices: false },
	]);
});
