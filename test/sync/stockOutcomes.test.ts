import { planBooking } from "@halfmoon/domain/appointments/booking";
import { planMovement, planRestock, planSupplyEdit } from "@halfmoon/domain/supplies/counting";
import { computeStock } from "@halfmoon/domain/supplies/stock";
import { buildAppointment, buildLine, buildService, buildSupply } from "../../domain/test/builders";
import { createDevicePair, MINUTE, YEAR } from "./harness";

const supply = buildSupply({ quantity: 10 });
const service = buildService({ supplyUse: [{ supplyId: supply.id, quantity: 1.5 }] });
const visit = buildAppointment({ start: "2027-01-07T07:00Z", services: [buildLine(service)] });
const records = { supplies: [supply], services: [service], appointments: [visit] };

const restockFive = (book, context) =>
	planRestock(book, context, supply.id, { added: 5, costCents: null });
const takeOne = (book, context) =>
	planMovement(book, context, { supplyId: supply.id, reason: "adjustment", delta: -1 });
const countSeven = (book, context) =>
	planSupplyEdit(book, context, {
		kind: "supplies",
		originalRecord: supply,
		fields: { quantity: 7 },
	});
const completeVisit = (book, context) =>
	planBooking(book, context, { originalRecord: visit, status: "completed" });

function getStock(phone) {
	const { book } = phone.state();
	return computeStock(book, book.supplies.get(supply.id));
}

describe.each(["a", "b"])("when phone %s syncs first, a stock of 10", (firstPhone) => {
	test.each([
		["restocked by 5 and then lowered by 1", 14, restockFive, takeOne],
		["restocked by 5 on each", 20, restockFive, restockFive],
		["lowered by 1 and then counted as 7", 7, takeOne, countSeven],
		["used by one visit that both complete", 8.5, completeVisit, completeVisit],
	])("%s is %d, with nothing to review", async (_name, expected, planOnA, planOnB) => {
		const { a, b, clock } = await createDevicePair(records);
		a.api.offline = b.api.offline = true;
		await a.runPlanner(planOnA);
		await clock.pass(MINUTE);
		await b.runPlanner(planOnB);
		for (const phone of firstPhone === "a" ? [a, b, a] : [b, a, b]) await phone.reconnect();

		expect([getStock(a), getStock(b), a.state().book.conflicts.size]).toEqual([
			expected,
			expected,
			0,
		]);
	});
});

describe.each(["a", "b"])("when phone %s syncs first, a visit that both complete", (firstPhone) => {
	const addService = (book, context) =>
		planBooking(book, context, {
			originalRecord: visit,
			fields: { services: [...visit.services, buildLine(service)] },
			hoursAgreed: true,
		});

	test.each(["a", "b"])("uses supplies for the service that phone %s added", async (editorName) => {
		const { clock, ...phones } = await createDevicePair(records);
		const { a, b } = phones;
		a.api.offline = b.api.offline = true;
		await phones[editorName].runPlanner(addService);
		for (const phone of [a, b]) {
			await clock.pass(MINUTE);
			await phone.runPlanner(completeVisit);
		}
		for (const phone of firstPhone === "a" ? [a, b, a] : [b, a, b]) await phone.reconnect();

		expect(a.state().book.appointments.get(visit.id).services).toHaveLength(2);
		expect([getStock(a), getStock(b)]).toEqual([7, 7]);
	});
});

test("a count made under a clock a year fast does not hide a later restock", async () => {
	const { a, b, clock } = await createDevicePair(records);
	a.api.offline = b.api.offline = true;
	a.clockErrorMs = YEAR;
	await a.runPlanner(countSeven);
	await clock.pass(MINUTE);
	await b.runPlanner(restockFive);
	for (const phone of [a, b, a]) await phone.reconnect();

	expect([getStock(a), getStock(b)]).toEqual([12, 12]);
});
