import { planBooking } from "@halfmoon/domain/appointments/booking";
import { planClientDeletion } from "@halfmoon/domain/clients/clients";
import {
	ana,
	buildExtension,
	buildMove,
	buildSeries,
	gel,
} from "../../domain/test/appointments/seriesHelpers";
import { toInstant } from "../../domain/test/helpers";
import { createDevicePair, MINUTE } from "./harness";

const { book: initialBook, originalRecord } = buildSeries();
const records = { clients: [ana], services: [gel], appointments: initialBook.appointments.all() };

const extendSeries = (phone) =>
	phone.runPlanner((book, context) =>
		planBooking(book, context, buildExtension(book, originalRecord)),
	);
const editSeries = (edit) => (phone) =>
	phone.runPlanner((book, context) =>
		planBooking(book, context, { originalRecord, scope: "thisAndLater", ...edit }),
	);
const deleteClient = (phone) =>
	phone.runPlanner((book, { now }) => planClientDeletion(book, ana.id, now));

describe.each(["a", "b"])("when phone %s syncs first, and b edited later,", (firstPhone) => {
	/** Makes both edits offline, syncs, and returns the book of each phone. */
	async function mergeEdits(editOnA, editOnB) {
		const { a, b, clock } = await createDevicePair(records);
		a.api.offline = b.api.offline = true;
		await editOnA(a);
		await clock.pass(MINUTE);
		await editOnB(b);
		for (const phone of firstPhone === "a" ? [a, b, a] : [b, a, b]) await phone.reconnect();
		return [a.state().book, b.state().book];
	}

	test("two extensions add each date once, with no conflict", async () => {
		for (const book of await mergeEdits(extendSeries, extendSeries)) {
			expect([book.appointments.size, book.conflicts.size]).toEqual([9, 0]);
		}
	});

	test("a move and a note both reach the pattern of a series that had none", async () => {
		const move = editSeries(buildMove("2027-03-11T14:00"));
		for (const book of await mergeEdits(move, editSeries({ fields: { notes: "Red" } }))) {
			expect(book.seriesPatterns.all()).toMatchObject([
				{ start: toInstant("2027-03-11T14:00"), notes: "Red" },
			]);
			expect(book.conflicts.size).toBe(0);
		}
	});

	test.each([
		["an extension", extendSeries],
		["a note", editSeries({ fields: { notes: "Red" } })],
	])("deleting the client deletes the pattern that %s stored", async (_, edit) => {
		for (const book of await mergeEdits(edit, deleteClient)) {
			expect([book.clients.size, book.seriesPatterns.size]).toEqual([0, 0]);
		}
	});
});
