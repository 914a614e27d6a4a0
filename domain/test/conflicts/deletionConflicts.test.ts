import { findClientName } from "../../src/conflicts/conflictGroups";
import { buildAppointment, buildBook, buildService } from "../builders";
import { listAppointments, listField } from "../helpers";
import { buildLostDeletion, buildLostValues } from "./builders";
import { applyChoice, client, planChoice, upcoming, visit } from "./fixtures";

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
