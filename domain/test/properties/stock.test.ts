import fc from "fast-check";
import { planMovement, planSupplyEdit } from "../../src/supplies/counting";
import { computeStock } from "../../src/supplies/stock";
import {
	buildBook,
	buildLine,
	buildService,
	buildStockMovement,
	buildSupply,
	createEditContext,
} from "../builders";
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
		return applyPlan(
			book,
			planMovement(book, createEditContext(now), {
				supplyId: supply.id,
				reason: "adjustment",
				delta: delta / 1000,
			}),
		);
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
	return computeStock(book, book.supplies.get(supply.id));
}

/** Every visit took place before the first step, however late it is marked completed. */
function computeModelStock(steps) {
	const completedVisits = new Set<number>();
	for (const { action, index } of steps) {
		if (action === "complete") completedVisits.add(index);
		if (action === "reopen") completedVisits.delete(index);
	}
	let stock = INITIAL_QUANTITY;
	for (const index of completedVisits) stock = Math.max(0, stock - VISIT_USES[index]);
	for (const { action, delta, quantity } of steps) {
		if (action === "count") stock = quantity;
		if (action === "adjust") stock = Math.max(0, stock + delta);
	}
	return stock / 1000;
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

test("movements and visits over several months apply in time order, stopping at zero", () => {
	const anyEvent = fc.record({ isVisit: fc.boolean(), delta: generateInteger(-3000, 3000) });
	fc.assert(
		fc.property(fc.array(anyEvent, { maxLength: 30, size: "max" }), (events) => {
			const records = { supplies: [supply], appointments: [], stockMovements: [] };
			let expected = INITIAL_QUANTITY;
			for (const [index, { isVisit, delta }] of events.entries()) {
				const time = new Date(2027, 0, 1 + index * 5).toISOString();
				const change = isVisit ? -Math.abs(delta) : delta;
				expected = Math.max(0, expected + change);
				if (isVisit) {
					const supplyUse = [{ supplyId: supply.id, quantity: Math.abs(delta) / 1000 }];
					records.appointments.push(
						buildAppointmentAt(time, { status: "completed", completedAt: time, supplyUse }),
					);
				} else {
					records.stockMovements.push(
						buildStockMovement({ supplyId: supply.id, occurredAt: time, delta: delta / 1000 }),
					);
				}
			}
			expect(computeStock(buildBook(records), supply)).toBe(expected / 1000);
		}),
		{ seed: 3, numRuns: 200 },
	);
});
