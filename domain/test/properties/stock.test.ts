import fc from "fast-check";
import { planAdjustment, planSupplyEdit } from "../../src/supplies/counting";
import { stockOf } from "../../src/supplies/stock";
import { buildBook, buildLine, buildService, buildSupply, createEditContext } from "../builders";
import { applyPlan, buildAppointmentAt, saveBooking, toInstant } from "../helpers";
import { generateInteger } from "./arbitraries";

// Quantities are in thousandths here, so that the model needs no rounding.
const INITIAL_QUANTITY = 3000;
const VISIT_USES = [100, 333, 1000, 2500];

const supply = buildSupply({ quantity: INITIAL_QUANTITY / 1000 });
const services = VISIT_USES.map((use) =>
	buildService({ supplyUse: [{ supplyId: supply.id, quantity: use / 1000 }] }),
);
const appointments = services.map((service, index) =>
	buildAppointmentAt(`2027-01-07T1${index}:00`, { services: [buildLine(service)] }),
);

// `now` is unordered: the device's clock may stand still or go back between steps.
const anyStep = fc.record({
	action: fc.constantFrom("complete", "reopen", "adjust", "count"),
	index: fc.nat(VISIT_USES.length - 1),
	delta: generateInteger(-3000, 3000),
	quantity: fc.nat(5000),
	now: fc.nat(9).map((minute) => toInstant(`2027-01-07T18:0${minute}`)),
});
const anySteps = fc.array(anyStep, { maxLength: 30, size: "max" });

function applyStep(book, { action, index, delta, quantity, now }) {
	if (action === "adjust")
		return applyPlan(book, planAdjustment(book, supply.id, delta / 1000, now));
	if (action === "count") {
		const edit = {
			kind: "supplies",
			originalRecord: supply,
			fields: { quantity: quantity / 1000 },
		};
		return applyPlan(book, planSupplyEdit(book, createEditContext(now), edit));
	}
	return saveBooking(
		book,
		{
			originalRecord: appointments[index],
			status: action === "complete" ? "completed" : "scheduled",
		},
		now,
	);
}

function computeShownStock(steps) {
	const book = steps.reduce(applyStep, buildBook({ supplies: [supply], services, appointments }));
	return stockOf(book, book.supplies.get(supply.id));
}

function computeModelStock(steps) {
	const deductions = new Map();
	let lastCount = INITIAL_QUANTITY;
	const getStock = () =>
		Math.max(
			0,
			[...deductions.values()].reduce((stock, use) => stock - use, lastCount),
		);
	for (const { action, index, delta, quantity } of steps) {
		if (action === "complete") deductions.set(index, deductions.get(index) ?? VISIT_USES[index]);
		else if (action === "reopen") deductions.delete(index);
		else {
			lastCount = action === "count" ? quantity : Math.max(0, getStock() + delta);
			for (const visitIndex of deductions.keys()) deductions.set(visitIndex, 0);
		}
	}
	return getStock() / 1000;
}

test("stock never shows below zero", () => {
	fc.assert(
		fc.property(anySteps, (steps) => computeShownStock(steps) >= 0),
		{ seed: 1, numRuns: 300 },
	);
});

test("stock is the last count less the use since, whatever the clock does", () => {
	fc.assert(
		fc.property(anySteps, (steps) => {
			expect(computeShownStock(steps)).toBe(computeModelStock(steps));
		}),
		{ seed: 2, numRuns: 300 },
	);
});
