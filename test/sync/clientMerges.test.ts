import { planBooking, planDeletion } from "@halfmoon/domain/appointments/booking";
import { listClientAppointments } from "@halfmoon/domain/appointments/lookup";
import { planUndo } from "@halfmoon/domain/appointments/undo";
import { createPutChange } from "@halfmoon/domain/book/changes";
import { shiftInstant } from "@halfmoon/domain/calendar/interval";
import { planClientDeletion } from "@halfmoon/domain/clients/clients";
import { listConflictGroups } from "@halfmoon/domain/conflicts/conflictGroups";
import { planAccountEntry } from "@halfmoon/domain/payments/accountEntries";
import { getAccount } from "@halfmoon/domain/payments/accounts";
import { buildAppointment, buildClient, buildLine } from "../../domain/test/builders";
import { mergeClients } from "../../domain/test/clientMerges/helpers";
import { completeVisit, editCheckout } from "../../domain/test/payments/helpers";
import { buildList, createDevicePair, MINUTE } from "./harness";

const ana = buildClient({ phone: "202-555-0100", notes: "Almond" });
const duplicate = buildClient({ phone: "202-555-0199", alert: "HEMA" });
const third = buildClient({ notes: "Tea" });
const visit = buildAppointment({ clientId: duplicate.id, start: "2026-03-03T10:00Z" });
const upcoming = buildAppointment({ clientId: duplicate.id, start: "2027-02-02T10:00Z" });
const records = { clients: [ana, duplicate], appointments: [visit, upcoming] };
const MERGED_NOTES = "Almond\nOther phone: 202-555-0199";

const merge = mergeClients(ana, duplicate);
const editClient =
	({ id }, fields) =>
	(book) => [createPutChange("clients", { ...book.clients.get(id), ...fields })];
const deleteClient =
	({ id }) =>
	(book, { now }) =>
		planClientDeletion(book, id, now);
const bookDuplicate = (book, context) =>
	planBooking(book, context, {
		fields: { clientId: duplicate.id, start: "2027-03-02T10:00:00.000Z", services: [buildLine()] },
		hoursAgreed: true,
	});
const addDuplicateEntry = (fields) => (book, context) =>
	planAccountEntry(book, context, {
		clientId: duplicate.id,
		type: "prepayment",
		amountCents: 1500,
		...fields,
	});

const listClientIds = (book) => book.clients.all().map(({ id }) => id);
const countAppointments = (book, { id }) => listClientAppointments(book.appointments, id).length;

async function commitAndUndo(phone, planner, runBetween = async () => {}) {
	const { undo } = await phone.runPlanner(planner);
	const { book: afterAction } = phone.state();
	await runBetween();
	const outcome = await phone.runPlanner((book, { now }) => planUndo(book, afterAction, undo, now));
	expect(outcome).toMatchObject({ ok: true });
}

describe.each([
	["a", "a"],
	["a", "b"],
	["b", "a"],
	["b", "b"],
])("when phone %s edits first and phone %s syncs first,", (firstEditor, firstToSync) => {
	/** Runs the planners offline, syncs, and returns the book that both phones then show. */
	async function syncEdits({ onA = [merge], onB, clients = records.clients }) {
		const { a, b, clock } = await createDevicePair({ ...records, clients });
		a.api.offline = b.api.offline = true;
		for (const phone of firstEditor === "a" ? [a, b] : [b, a]) {
			for (const planner of phone === a ? onA : onB)
				expect(await phone.runPlanner(planner)).toMatchObject({ ok: true });
			await clock.pass(MINUTE);
		}
		for (const phone of firstToSync === "a" ? [a, b, a] : [b, a, b]) await phone.reconnect();

		for (const phone of [a, b])
			expect(phone.state()).toMatchObject({ waitingCount: 0, rejected: [] });
		for (const kind of ["clients", "appointments"])
			expect(new Set(a.state().book[kind].all())).toEqual(new Set(b.state().book[kind].all()));
		return a.state().book;
	}

	test("a booking for the duplicate goes to the merged client", async () => {
		const book = await syncEdits({ onB: [bookDuplicate] });
		expect(listClientIds(book)).toEqual([ana.id]);
		expect(countAppointments(book, ana)).toBe(3);
		expect(book.conflicts.size).toBe(0);
	});

	test("the duplicate's checkout, prepayment and deposit go to the merged account", async () => {
		const book = await syncEdits({
			onB: [
				completeVisit(visit),
				editCheckout(visit, { remainderMethod: "account" }),
				addDuplicateEntry({}),
				addDuplicateEntry({ type: "deposit", appointmentId: upcoming.id, amountCents: 1000 }),
			],
		});
		expect(getAccount(book, ana.id)).toMatchObject({ debtCents: 2500, heldCents: 1000 });
		expect(book.conflicts.size).toBe(0);
	});

	test("an edit of the duplicate shows on the merged client", async () => {
		const fields = { alert: "HEMA; Diabetic", notes: "Short", birthday: "--03-25" };
		const book = await syncEdits({ onB: [editClient(duplicate, fields)] });
		expect(book.clients.all()).toMatchObject([
			{ ...fields, id: ana.id, notes: `${MERGED_NOTES}\nShort` },
		]);
	});

	test("a conflict about the duplicate is reviewed on the merged client", async () => {
		const book = await syncEdits({
			onA: [editClient(duplicate, { alert: "Latex" }), merge],
			onB: [editClient(duplicate, { alert: "Diabetic" })],
		});
		expect(listConflictGroups(book)).toMatchObject([
			{ entries: [{ id: ana.id, state: "edited" }] },
		]);
	});

	test("opposite merges leave the client whom the earlier one kept", async () => {
		const book = await syncEdits({ onB: [mergeClients(duplicate, ana)] });
		const [kept, other] = firstEditor === "a" ? [ana, duplicate] : [duplicate, ana];
		const notes = `Almond\nOther phone: ${other.phone}`;
		expect(book.clients.all()).toMatchObject([{ id: kept.id, alert: "HEMA", notes }]);
		expect(countAppointments(book, kept)).toBe(2);
	});

	test("a chain of merges ends in one client", async () => {
		const book = await syncEdits({
			clients: [ana, duplicate, third],
			onB: [mergeClients(third, ana)],
		});
		expect(book.clients.all()).toMatchObject([
			{ id: third.id, phone: ana.phone, alert: "HEMA", notes: `Tea\n${MERGED_NOTES}` },
		]);
		expect(countAppointments(book, third)).toBe(2);
	});

	test("deleting the duplicate leaves her details and past visits with the merged client", async () => {
		const book = await syncEdits({ onB: [deleteClient(duplicate)] });
		expect(book.clients.all()).toMatchObject([{ id: ana.id, alert: "HEMA", notes: MERGED_NOTES }]);
		expect(book.appointments.get(visit.id).clientId).toBe(ana.id);
	});

	test("deleting the kept client leaves one client with the duplicate's appointments", async () => {
		const book = await syncEdits({ onB: [deleteClient(ana)] });
		expect(book.clients.all().map((client) => countAppointments(book, client))).toEqual([2]);
	});
});

describe("after a merge,", () => {
	let a, b, serverBook;
	beforeEach(async () => {
		({ a, b, serverBook } = await createDevicePair(records));
		await a.runPlanner(merge);
		for (const phone of [a, b]) await phone.sync();
	});

	test("an editor that was open on the duplicate books the merged client", async () => {
		await b.runPlanner(bookDuplicate);
		expect(countAppointments(b.state().book, ana)).toBe(3);
	});

	test("a detail that the owner removes stays removed", async () => {
		await b.runPlanner(editClient(ana, { alert: null, notes: null }));
		for (const phone of [b, a]) await phone.sync();
		expect(a.get("clients", ana)).toMatchObject({ alert: null, notes: null });
	});

	test("a restart shows the old months under the merged client", async () => {
		await b.restart();
		expect(countAppointments(b.state().book, ana)).toBe(2);
	});

	test("deleting the merged client deletes the duplicate and her future appointments", async () => {
		await b.runPlanner(deleteClient(ana));
		await b.sync();
		const liveKinds = serverBook.listRows().flatMap(({ kind, record }) => (record ? kind : []));
		expect(liveKinds.sort()).toEqual(["appointments", "clientMerges", "owner"]);
	});

	test("the deletion of a duplicate's appointment can be undone", async () => {
		await commitAndUndo(b, (book) => planDeletion(book, upcoming.id, "thisOne"));
		expect(countAppointments(b.state().book, ana)).toBe(2);
	});
});

test("Undo restores both clients on every phone", async () => {
	const { a, b } = await createDevicePair(records);
	await commitAndUndo(a, merge, () => b.sync());
	for (const phone of [a, b]) await phone.sync();
	for (const client of [ana, duplicate])
		expect(b.get("clients", client)).toEqual({ ...client, updatedAt: expect.any(String) });
});

test("Undo gives the duplicate back an appointment that was edited meanwhile", async () => {
	const { a } = await createDevicePair(records);
	await commitAndUndo(a, merge, () => a.edit("appointments", upcoming, { notes: "Chrome" }));
	expect(a.get("appointments", upcoming)).toMatchObject({
		clientId: duplicate.id,
		notes: "Chrome",
	});
});

test("a client with more appointments than a batch holds is merged in two writes", async () => {
	const appointments = buildList(600, (index) =>
		buildAppointment({ clientId: duplicate.id, start: shiftInstant(visit.start, index * 60) }),
	);
	const { a } = await createDevicePair({ ...records, appointments });
	await a.sync();
	a.api.offline = true;
	await a.runPlanner(merge);
	expect(a.state().waitingCount).toBe(2);
	expect(countAppointments(a.state().book, ana)).toBe(600);
});
