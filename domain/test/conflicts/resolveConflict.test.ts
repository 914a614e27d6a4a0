import { randomUUID } from "node:crypto";
import { applyChanges, invertChanges } from "../../src/book/changes";
import { listConflictChoices } from "../../src/conflicts/choices";
import {
	countConflictGroups,
	findClientName,
	listConflictGroups,
} from "../../src/conflicts/conflictGroups";
import { planConflictResolution } from "../../src/conflicts/resolveConflict";
import { getAccount } from "../../src/payments/accounts";
import { getBill } from "../../src/payments/bill";
import {
	buildAppointment,
	buildBook,
	buildClient,
	buildConflict,
	buildLine,
	buildOwner,
	buildProductSale,
	buildService,
	buildSupply,
	createEditContext,
} from "../builders";
import { applyPlan, listAppointments, listField, putRecord } from "../helpers";
import { buildLostDeletion, buildLostValues } from "./builders";

const context = createEditContext();
const client = buildClient({ phone: "555 0100", notes: "Short almond\nLikes red" });
const upcoming = buildAppointment({ clientId: client.id, start: "2027-01-20T10:00" });
const moved = buildAppointment({
	id: upcoming.id,
	clientId: client.id,
	services: upcoming.services,
	start: "2027-01-21T10:00",
});
const visit = buildAppointment({
	id: upcoming.id,
	clientId: client.id,
	services: upcoming.services,
	start: "2027-01-06T10:00",
	status: "completed",
	paymentMethod: "cash",
	tipCents: 500,
});

const listChoices = (book) => listConflictChoices(listConflictGroups(book)[0], context.now);
const planChoice = (book, choice, answers = {}) =>
	planConflictResolution(book, context, { group: listConflictGroups(book)[0], choice, ...answers });
const applyChoice = (book, choice, answers = {}) =>
	applyPlan(book, planChoice(book, choice, answers));
const buildClientConflictBook = (lostValues) =>
	buildBook({
		clients: [client],
		conflicts: [buildLostValues("clients", { ...client, ...lostValues }, Object.keys(lostValues))],
	});

test("conflicts are grouped by action, newest first", () => {
	const newer = buildConflict({ actionId: randomUUID(), occurredAt: context.now });
	const book = buildBook({ conflicts: [buildConflict(), newer, buildConflict()] });
	expect(listConflictGroups(book).map(({ entries }) => entries.length)).toEqual([1, 2]);
	expect(countConflictGroups(book.conflicts)).toBe(2);
});

describe("a field conflict", () => {
	test("keepCurrent only removes the conflict", () => {
		expect(planChoice(buildClientConflictBook({ notes: "Allergic" }), "keepCurrent")).toMatchObject(
			[{ kind: "conflicts", record: null }],
		);
	});

	test("useOther keeps a later edit to another field", () => {
		const book = putRecord(buildClientConflictBook({ notes: "Allergic" }), "clients", {
			...client,
			phone: "555 0199",
		});
		expect(applyChoice(book, "useOther").clients.get(client.id)).toMatchObject({
			notes: "Allergic",
			phone: "555 0199",
		});
	});

	test("keepBoth writes a shared line once", () => {
		const book = applyChoice(
			buildClientConflictBook({ notes: "Short almond\nAllergic" }),
			"keepBoth",
		);
		expect(book.clients.get(client.id).notes).toBe("Short almond\nLikes red\nAllergic");
		expect(book.conflicts.size).toBe(0);
	});

	test("keepBoth joins two alerts on one line", () => {
		const book = putRecord(buildClientConflictBook({ alert: "Diabetic; No HEMA" }), "clients", {
			...client,
			alert: "Diabetic; No latex",
		});
		expect(applyChoice(book, "keepBoth").clients.get(client.id).alert).toBe(
			"Diabetic; No latex; No HEMA",
		);
	});

	test("keepBoth joins two visit notes", () => {
		const book = buildBook({
			appointments: [{ ...visit, visitNote: "Colour 102" }],
			conflicts: [
				buildLostValues("appointments", { ...visit, visitNote: "Chrome" }, ["visitNote"]),
			],
		});
		expect(listField(applyChoice(book, "keepBoth"), "visitNote")).toEqual(["Colour 102\nChrome"]);
	});

	test("useOther restores a count with its time", () => {
		const supply = buildSupply({ quantity: 4, countedAt: "2027-01-06T12:00:00.000Z" });
		const lost = { ...supply, quantity: 10, countedAt: "2027-01-06T08:00:00.000Z" };
		const book = buildBook({
			supplies: [supply],
			conflicts: [buildLostValues("supplies", lost, ["quantity"])],
		});
		expect(applyChoice(book, "useOther").supplies.all()).toEqual([lost]);
	});

	test("keepBoth leaves a conflicting phone number for review", () => {
		const book = applyChoice(
			buildClientConflictBook({ notes: "Allergic", phone: "555 0199" }),
			"keepBoth",
		);
		expect(book.conflicts.all()).toMatchObject([{ fields: ["phone"] }]);
	});

	test("keepBoth is rejected if the joined text exceeds the limit", () => {
		expect(
			planChoice(buildClientConflictBook({ notes: "x".repeat(5_000) }), "keepBoth").error,
		).toEqual({ kind: "invalid", errors: { notes: "notesTooLong" } });
	});

	test("keepBoth joins one template and keeps the others", () => {
		const templates = { reminder: "A", comeBack: null, birthday: "Happy day" };
		const owner = buildOwner({ templates });
		const lost = { ...owner, templates: { ...templates, reminder: "B", birthday: null } };
		const book = buildBook({
			owner,
			conflicts: [buildLostValues("owner", lost, ["templates.reminder"])],
		});
		expect(applyChoice(book, "keepBoth").owner.templates).toEqual({
			...templates,
			reminder: "A\nB",
		});
	});

	test.each([
		[{ notes: "Allergic" }, ["keepBoth", "keepCurrent", "useOther"]],
		[{ notes: null }, ["keepCurrent", "useOther"]],
		[{ name: "Anna" }, ["keepCurrent", "useOther"]],
		[{ notes: client.notes }, ["keepCurrent"]],
	])("that holds %j offers %j", (lostValues, expected) => {
		expect(listChoices(buildClientConflictBook(lostValues))).toEqual(expected);
	});

	test("a second resolution changes nothing", () => {
		const book = buildClientConflictBook({ notes: "Allergic" });
		const request = { group: listConflictGroups(book)[0], choice: "useOther" };
		expect(planConflictResolution(applyChoice(book, "keepCurrent"), context, request)).toEqual([]);
	});

	test("the inverse of a resolution restores the value and the conflict", () => {
		const book = buildClientConflictBook({ notes: "Allergic" });
		const plan = planChoice(book, "useOther");
		const reverted = applyChanges(applyPlan(book, plan), invertChanges(book, plan));
		expect(listConflictGroups(reverted)).toEqual(listConflictGroups(book));
	});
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

describe("a deleted client who is held in a conflict", () => {
	const booking = buildAppointment({ clientId: client.id, start: "2027-02-03T10:00" });
	const conflicts = [
		buildLostValues("clients", client),
		buildLostValues("appointments", upcoming),
		buildLostValues("appointments", booking),
	];
	const bookWithTakenSlot = buildBook({
		conflicts,
		appointments: [buildAppointment({ start: "2027-02-03T10:30" })],
	});

	test("is still named", () => {
		expect(findClientName(buildBook({ conflicts }), client.id)).toBe(client.name);
	});

	test("is restored with her appointments", () => {
		const book = applyChoice(buildBook({ conflicts }), "restore");
		expect([book.clients.all(), listAppointments(book), book.conflicts.size]).toEqual([
			[client],
			[upcoming, booking],
			0,
		]);
	});

	test("needs agreement to be restored if a slot is taken", () => {
		expect(planChoice(bookWithTakenSlot, "restore").error).toMatchObject({
			kind: "askRestoreAsCancelled",
			clashes: [{ appointment: booking }],
		});
	});

	test("gets the appointment in a taken slot back as cancelled", () => {
		const book = applyChoice(bookWithTakenSlot, "restore", { restoreAsCancelledAgreed: true });
		expect(listField(book, "status")).toEqual(["scheduled", "cancelled", "scheduled"]);
	});
});

test("an upcoming appointment is not restored without its client", () => {
	const book = buildBook({ conflicts: [buildLostValues("appointments", upcoming)] });
	expect(planChoice(book, "restore").error.kind).toBe("clientDeleted");
});

describe("a deletion that lost", () => {
	const book = buildBook({
		clients: [client],
		appointments: [visit, buildAppointment({ clientId: client.id, start: "2027-02-03T10:00" })],
		conflicts: [buildLostDeletion("clients", client), buildLostDeletion("appointments", visit)],
	});

	test("is not applied by useOther", () => {
		expect(planChoice(book, "useOther")).toEqual([]);
	});

	test("deletes the client's later booking and keeps her completed visit", () => {
		const result = applyChoice(book, "delete");
		expect([result.clients.size, listAppointments(result), result.conflicts.size]).toEqual([
			0,
			[visit],
			0,
		]);
	});

	test("archives a service that is in use", () => {
		const service = buildService({ id: upcoming.services[0].serviceId });
		const serviceBook = buildBook({
			services: [service],
			appointments: [upcoming],
			conflicts: [buildLostDeletion("services", service)],
		});
		expect(applyChoice(serviceBook, "delete").services.all()).toMatchObject([{ archived: true }]);
	});
});

test("a server restore notice can only be dismissed", () => {
	const notice = buildConflict({ reason: "serverRestore", recordType: "owner" });
	expect(listChoices(buildBook({ conflicts: [notice] }))).toEqual(["keepCurrent"]);
});
