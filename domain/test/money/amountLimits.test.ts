import { reviseAppointment } from "../../src/appointments/revise";
import { validateRecord } from "../../src/records/validate";
import { planRestock } from "../../src/supplies/counting";
import {
	buildAppointment,
	buildBook,
	buildExpense,
	buildLine,
	buildService,
	buildSupply,
	createEditContext,
} from "../builders";
import { applyPlan } from "../helpers";

test("an expense may exceed the price limit", () => {
	expect(validateRecord("expenses", { ...buildExpense(), amountCents: 150_000_000 }).ok).toBe(true);
});

test("a restock may exceed the price limit", () => {
	const supply = buildSupply();
	const book = buildBook({ supplies: [supply] });
	const plan = planRestock(book, createEditContext(), supply.id, {
		added: 1,
		costCents: 120_000_000,
	});
	expect(applyPlan(book, plan).expenses.all()).toMatchObject([{ amountCents: 120_000_000 }]);
});

test("a sum of services may exceed the price limit", () => {
	const services = [85_000_000, 18_000_000].map((priceCents) =>
		buildLine(buildService({ priceCents })),
	);
	expect(reviseAppointment(buildAppointment(), { services }).value.priceCents).toBe(103_000_000);
});

test("a typed custom price may not exceed the price limit", () => {
	expect(reviseAppointment(buildAppointment(), { customPriceCents: 100_000_001 }).errors).toEqual({
		priceCents: "priceRange",
	});
});

test("a service's price may not exceed the price limit", () => {
	expect(validateRecord("services", { ...buildService(), priceCents: 100_000_001 }).errors).toEqual(
		{ priceCents: "priceRange" },
	);
});
