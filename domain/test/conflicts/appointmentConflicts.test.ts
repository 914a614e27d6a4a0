import { randomUUID } from "node:crypto";
import { getAccount } from "../../src/payments/accounts";
import { getBill } from "../../src/payments/bill";
import {
	buildAppointment,
	buildBook,
	buildLine,
	buildProductSale,
	buildService,
	buildSupply,
} from "../builders";
import { listAppointments, listField } from "../helpers";
import { buildLostDeletion, buildLostValues } from "./builders";
import { applyChoice, client, planChoice, upcoming, visit } from "./fixtures";

const moved = buildAppointment({
	id: upcoming.id,
	clientId: client.id,
	services: upcoming.services,
	start: "2027-01-21T10:00",
});

describe("useOther on an appointment", () => {
	test("does not double-book", () => {
		const book = buildBook({
			clients: [client],
			appointments: [upcoming, buildAppointment({ start: moved.start })],
			conflicts: [buildLostValues("appointments", moved, ["start"])],
		});
		expect(planChoice(book, "useOther").error.kind).toBe("clash");
	});

	test("restores services with their price, at the time to which it has moved", () => {
		const services = [buildLine(buildService({ durationMin: 90, priceCents: 5500 }))];
		const buildLonger = ({ id, clientId, start }) =>
			buildAppointment({ id, clientId, start, services });
		const book = buildBook({
			clients: [client],
			appointments: [moved],
			conflicts: [buildLostValues("appointments", buildLonger(upcoming), ["services"])],
		});
		expect(listAppointments(applyChoice(book, "useOther"))).toEqual([buildLonger(moved)]);
	});

	test("does not assign it to a deleted client", () => {
		const book = buildBook({
			clients: [client],
			appointments: [upcoming],
			conflicts: [
				buildLostValues("appointments", { ...upcoming, clientId: randomUUID() }, ["clientId"]),
			],
		});
		expect(planChoice(book, "useOther").error.kind).toBe("clientDeleted");
	});

	test("updates the supplies of a completed visit whose services change", () => {
		const supply = buildSupply();
		const service = buildService({ supplyUse: [{ supplyId: supply.id, quantity: 2 }] });
		const lost = { ...visit, services: [buildLine(service)] };
		const book = buildBook({
			supplies: [supply],
			services: [service],
			appointments: [visit],
			conflicts: [buildLostValues("appointments", lost, ["services"])],
		});
		expect(listField(applyChoice(book, "useOther"), "supplyUse")).toEqual([service.supplyUse]);
	});
});

describe("a paid visit with a product on its bill", () => {
	const sale = buildProductSale({
		appointmentId: visit.id,
		clientId: client.id,
		occurredAt: visit.start,
	});
	const receivedCents = visit.priceCents + sale.amountCents;
	const buildPaidBook = (conflict) =>
		buildBook({
			clients: [client],
			appointments: [visit],
			productSales: [sale],
			conflicts: [conflict],
		});

	test("keeps the product when useOther moves it to another month", () => {
		const { start, end } = buildAppointment({ start: "2026-12-30T10:00" });
		const conflict = buildLostValues("appointments", { ...visit, start, end }, ["start"]);
		const book = applyChoice(buildPaidBook(conflict), "useOther");
		expect(getBill(book, book.appointments.get(visit.id)).totalCents).toBe(receivedCents);
	});

	describe.each([
		["useOther", buildLostValues("appointments", { ...visit, status: "cancelled" }, ["status"])],
		["delete", buildLostDeletion("appointments", visit)],
	])("that %s takes out of revenue", (choice, conflict) => {
		test("needs an answer about its payment", () => {
			expect(planChoice(buildPaidBook(conflict), choice).error).toMatchObject({
				kind: "askPayment",
				receivedCents,
			});
		});

		test("can leave its payment as credit", () => {
			const book = applyChoice(buildPaidBook(conflict), choice, { paymentOutcome: "credit" });
			expect(getAccount(book, client.id).creditCents).toBe(receivedCents);
			expect(book.productSales.size).toBe(0);
		});
	});
});

test("bookOtherTime keeps a completed visit and adds an unpaid appointment", () => {
	const lost = { ...visit, start: moved.start, end: moved.end };
	const book = buildBook({
		clients: [client],
		appointments: [visit],
		conflicts: [buildLostValues("appointments", lost, ["start"])],
	});
	expect(listAppointments(applyChoice(book, "bookOtherTime"))).toMatchObject([
		visit,
		{ start: moved.start, status: "scheduled", paymentMethod: null, tipCents: null },
	]);
});
