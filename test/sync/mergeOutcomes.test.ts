import { planBooking } from "@halfmoon/domain/appointments/booking";
import { createPutChange } from "@halfmoon/domain/book/changes";
import { shiftInstant } from "@halfmoon/domain/calendar/interval";
import { planClientDeletion } from "@halfmoon/domain/clients/clients";
import { listConflictChoices } from "@halfmoon/domain/conflicts/choices";
import { listConflictGroups } from "@halfmoon/domain/conflicts/conflictGroups";
import { buildAppointment, buildClient, buildTeamMember } from "../../domain/test/builders";
import { createDevicePair, buildList, MINUTE } from "./harness";

const client = buildClient({ phone: "555 0100", notes: "Short almond" });
const visit = buildAppointment({ clientId: client.id, start: "2027-01-07T07:00Z" });
const upcoming = buildAppointment({ clientId: client.id, start: "2027-01-20T10:00Z" });
const booking = buildAppointment({ clientId: client.id, start: "2027-02-03T10:00Z" });
const records = { clients: [client], appointments: [visit, upcoming] };

const editClient = (fields) => (phone) => phone.edit("clients", client, fields);
const editOwner = (fields) => (phone) => phone.edit("owner", phone.state().book.owner, fields);
const editUpcoming = (phone) => phone.edit("appointments", upcoming, { notes: "Chrome" });
const bookClient = (phone) => phone.add("appointments", booking);
const deleteClient = (phone) =>
	phone.runPlanner((book, { now }) => planClientDeletion(book, client.id, now));
const saveVisit = (request) => (phone) =>
	phone.runPlanner((book, context) =>
		planBooking(book, context, { originalRecord: visit, hoursAgreed: true, ...request }),
	);
const completeVisit = (paymentMethod) =>
	saveVisit({ status: "completed", fields: { paymentMethod, tipCents: 500 } });

const listConflicts = (book) => book.conflicts.all();
const countConflictActions = (book) =>
	new Set(listConflicts(book).map(({ actionId }) => actionId)).size;
const listIds = (list) => new Set(list.map(({ id }) => id));

describe.each(["a", "b"])("when phone %s syncs first, and b edited later,", (firstPhone) => {
	/** Makes both edits offline, syncs, checks that the phones agree, and returns the book. */
	async function mergeEdits(editOnA, editOnB, initialRecords = records) {
		const { a, b, clock } = await createDevicePair(initialRecords);
		a.api.offline = b.api.offline = true;
		await editOnA(a);
		await clock.pass(MINUTE);
		await editOnB(b);
		for (const phone of firstPhone === "a" ? [a, b, a] : [b, a, b]) await phone.reconnect();

		const [bookA, bookB] = [a.state().book, b.state().book];
		expect(bookA.owner).toEqual(bookB.owner);
		for (const name of ["clients", "appointments", "conflicts"]) {
			expect(new Set(bookA[name].all())).toEqual(new Set(bookB[name].all()));
		}
		for (const phone of [a, b])
			expect(phone.state()).toMatchObject({ waitingCount: 0, rejected: [] });
		return bookA;
	}

	test("a note and a phone number both stay, with nothing to review", async () => {
		const book = await mergeEdits(
			editClient({ notes: "Allergic" }),
			editClient({ phone: "555 0199" }),
		);
		expect(book.clients.get(client.id)).toMatchObject({ notes: "Allergic", phone: "555 0199" });
		expect(listConflicts(book)).toEqual([]);
	});

	test("a paid visit keeps its payment and gains a note", async () => {
		const book = await mergeEdits(completeVisit("card"), saveVisit({ fields: { notes: "Red" } }));
		expect(book.appointments.get(visit.id)).toMatchObject({
			status: "completed",
			paymentMethod: "card",
			tipCents: 500,
			notes: "Red",
		});
	});

	test("currency, hours and theme all change", async () => {
		const book = await mergeEdits(
			editOwner({ currency: "EUR", workStart: "08:00" }),
			editOwner({ theme: "dark" }),
		);
		expect(book.owner).toMatchObject({ currency: "EUR", workStart: "08:00", theme: "dark" });
	});

	test("two different templates both change", async () => {
		const unset = { reminder: null, comeBack: null, birthday: null };
		const book = await mergeEdits(
			editOwner({ templates: { ...unset, reminder: "See you" } }),
			editOwner({ templates: { ...unset, birthday: "Happy day" } }),
		);
		expect(book.owner.templates).toMatchObject({ reminder: "See you", birthday: "Happy day" });
	});

	describe("a series of 53", () => {
		const dates = buildList(53, (week) =>
			buildAppointment({
				clientId: client.id,
				start: shiftInstant(upcoming.start, week * 7 * 24 * 60),
			}),
		);
		const editDates = (getFields) => (phone) =>
			phone.commit(
				dates.map((date) => createPutChange("appointments", { ...date, ...getFields(date) })),
			);
		const getMovedTimes = ({ start, end }) => ({
			start: shiftInstant(start, 60),
			end: shiftInstant(end, 60),
		});
		const seriesRecords = { clients: [client], appointments: dates };

		test("is moved and gains a note", async () => {
			const book = await mergeEdits(
				editDates(getMovedTimes),
				editDates(() => ({ notes: "Gel" })),
				seriesRecords,
			);
			for (const date of dates)
				expect(book.appointments.get(date.id)).toMatchObject({
					...getMovedTimes(date),
					notes: "Gel",
				});
		});

		test("with two notes makes one conflict", async () => {
			const book = await mergeEdits(
				editDates(() => ({ notes: "A" })),
				editDates(() => ({ notes: "B" })),
				seriesRecords,
			);
			expect(countConflictActions(book)).toBe(1);
		});
	});

	test("a completed visit keeps its person, and a conflict holds the hand-over", async () => {
		const colleague = buildTeamMember();
		const book = await mergeEdits(
			completeVisit("cash"),
			saveVisit({ fields: { memberId: colleague.id } }),
			{ ...records, teamMembers: [colleague] },
		);
		expect(book.appointments.get(visit.id)).toMatchObject({
			status: "completed",
			paymentMethod: "cash",
			memberId: null,
		});
		expect(listConflicts(book)).toMatchObject([{ record: { memberId: colleague.id } }]);
	});

	test("a lost hand-over does not offer to book the same time again", async () => {
		const book = await mergeEdits(
			completeVisit("cash"),
			saveVisit({ fields: { memberId: buildTeamMember().id } }),
		);
		const [group] = listConflictGroups(book);
		expect(listConflictChoices(group, shiftInstant(visit.start, -60))).toEqual([
			"keepCurrent",
			"useOther",
		]);
	});

	test("the same checkout twice makes no conflict", async () => {
		const book = await mergeEdits(completeVisit("cash"), completeVisit("cash"));
		expect(book.appointments.get(visit.id)).toMatchObject({
			status: "completed",
			paymentMethod: "cash",
		});
		expect(listConflicts(book)).toEqual([]);
	});

	test("the later note wins, and a conflict holds the earlier", async () => {
		const book = await mergeEdits(editClient({ notes: "A" }), editClient({ notes: "B" }));
		expect(book.clients.get(client.id).notes).toBe("B");
		expect(listConflicts(book)).toMatchObject([{ fields: ["notes"], record: { notes: "A" } }]);
	});

	test("several losing edits of one note make one conflict, which holds the last", async () => {
		const editTwice = async (phone) => {
			await editClient({ notes: "A1" })(phone);
			await editClient({ notes: "A2" })(phone);
		};
		const book = await mergeEdits(editTwice, editClient({ notes: "B" }));
		expect(listConflicts(book)).toMatchObject([{ record: { notes: "A2" } }]);
	});

	test("a completed visit stays when it took place, and a conflict holds the move", async () => {
		const start = "2027-01-14T10:00:00.000Z";
		const book = await mergeEdits(completeVisit("cash"), saveVisit({ fields: { start } }));
		expect(book.appointments.get(visit.id)).toMatchObject({
			status: "completed",
			start: visit.start,
			end: visit.end,
		});
		expect(listConflicts(book)).toMatchObject([
			{ fields: expect.arrayContaining(["start"]), record: { start } },
		]);
	});

	test("a completed visit keeps the price that was paid", async () => {
		const book = await mergeEdits(
			completeVisit("cash"),
			saveVisit({ fields: { customPriceCents: 100 } }),
		);
		expect(book.appointments.get(visit.id).priceCents).toBe(visit.priceCents);
		expect(listConflicts(book)).toMatchObject([{ record: { priceCents: 100 } }]);
	});

	test("a completed visit survives a deletion that had not seen it", async () => {
		const book = await mergeEdits(completeVisit("cash"), (phone) =>
			phone.remove("appointments", visit),
		);
		expect(book.appointments.get(visit.id).status).toBe("completed");
		expect(listConflicts(book)).toMatchObject([{ recordId: visit.id, record: null }]);
	});

	describe.each([
		["booking", bookClient, [upcoming, booking]],
		["edit", editClient({ birthday: "--03-25" }), [upcoming]],
		["appointment edit", editUpcoming, [upcoming]],
	])("a client's %s", (_name, useClient, futureAppointments) => {
		test("after her deletion keeps her whole, with one notice", async () => {
			const book = await mergeEdits(deleteClient, useClient);
			expect(book.clients.get(client.id)).toMatchObject({
				phone: client.phone,
				notes: client.notes,
			});
			expect(listIds(book.appointments.all())).toEqual(listIds([visit, ...futureAppointments]));
			expect(countConflictActions(book)).toBe(1);
			expect(listConflicts(book)).toContainEqual(
				expect.objectContaining({ recordId: client.id, record: null }),
			);
		});

		test("before her deletion leaves one conflict that holds her and her bookings", async () => {
			const book = await mergeEdits(useClient, deleteClient);
			expect(book.clients.size).toBe(0);
			expect(listIds(book.appointments.all())).toEqual(listIds([visit]));
			expect(countConflictActions(book)).toBe(1);
			expect(listIds(listConflicts(book).map(({ record }) => record))).toEqual(
				listIds([client, ...futureAppointments]),
			);
		});
	});

	test("a booking and an edit before her deletion make one conflict", async () => {
		const bookAndEdit = async (phone) => {
			await bookClient(phone);
			await editClient({ notes: "Allergic" })(phone);
		};
		const book = await mergeEdits(bookAndEdit, deleteClient);
		expect([countConflictActions(book), listConflicts(book).length]).toEqual([1, 3]);
	});
});
