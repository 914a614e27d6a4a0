import { planBooking } from "@halfmoon/domain/appointments/booking";
import {
	buildAppointment,
	buildClient,
	buildClientMerge,
	buildExpense,
	buildLine,
} from "../../domain/test/builders";
import { MIN_DEFERRED_RECORDS } from "../../mobile/src/services/sync/database/deferredRecords";
import { buildList, createHarness } from "./harness";

const regular = buildClient({ name: "Regular" });
const lapsed = buildClient({ name: "Lapsed", notes: "Almond" });
const clients = [regular, lapsed, ...buildList(MIN_DEFERRED_RECORDS, () => buildClient())];
const recentVisit = buildAppointment({ clientId: regular.id, start: "2027-01-05T10:00Z" });
const oldVisit = buildAppointment({ clientId: lapsed.id, start: "2025-03-15T10:00Z" });

/** `relaunch` ends before the records that are not needed at launch have been read. */
async function createScene(records = {}) {
	const harness = createHarness({ clients, appointments: [recentVisit, oldVisit], ...records });
	const phone = await harness.addPhone();
	const relaunch = () => harness.clock.until(phone.launch());
	await relaunch();
	return { ...harness, phone, relaunch };
}

const listClientNames = (phone) =>
	phone
		.state()
		.book.clients.all()
		.map(({ name }) => name)
		.sort();

const bookLapsedClient = (phone) =>
	phone.runPlanner((book, context) =>
		planBooking(book, context, {
			fields: { clientId: lapsed.id, start: "2027-01-20T10:00:00.000Z", services: [buildLine()] },
			hoursAgreed: true,
		}),
	);

describe("a launch", () => {
	test("reads only the clients of recent records", async () => {
		const { phone } = await createScene();
		expect(listClientNames(phone)).toEqual(["Regular"]);
	});

	test("reads the other clients after the first screen", async () => {
		const { phone, clock } = await createScene();
		phone.api.offline = true;
		await clock.pass(1_000);
		expect(new Set(phone.state().book.clients.all())).toEqual(new Set(clients));
	});

	test("reports a book without history as unread until it has every client", async () => {
		const { phone, clock } = await createScene({ appointments: [] });
		expect(phone.state().unreadMonths.size).toBe(1);
		await clock.pass(1_000);
		expect(phone.state().unreadMonths.size).toBe(0);
	});

	test("reads a client who has been booked again", async () => {
		const { phone, relaunch } = await createScene();
		await bookLapsedClient(phone);
		await phone.sync();
		await relaunch();
		expect(listClientNames(phone)).toEqual(["Lapsed", "Regular"]);
	});

	test("reads a client whom another device has booked again", async () => {
		const { phone, addPhone, relaunch } = await createScene();
		await phone.sync();
		await bookLapsedClient(await addPhone());
		await phone.sync();
		await relaunch();
		expect(listClientNames(phone)).toEqual(["Lapsed", "Regular"]);
	});

	test("reads a deferred client whose booking is unsent", async () => {
		const { phone, relaunch } = await createScene();
		await bookLapsedClient(phone);
		await relaunch();
		expect(phone.get("clients", lapsed)).toEqual(lapsed);
	});

	test("reads the clients of an old month after the clock is set back to it", async () => {
		const { phone, clock, relaunch } = await createScene();
		phone.clockErrorMs = Date.parse(oldVisit.start) - clock.now();
		await relaunch();
		expect(phone.get("clients", lapsed)).toEqual(lapsed);
	});

	test("does not take a deleted client for a deferred one", async () => {
		const { phone, relaunch } = await createScene();
		await phone.remove("clients", regular);
		await phone.sync();
		await relaunch();
		expect(listClientNames(phone)).toEqual([]);
	});

	test("shows a duplicate's visit under the client whom she was merged into", async () => {
		const clientMerges = [buildClientMerge({ clientId: lapsed.id, duplicateId: regular.id })];
		const { phone } = await createScene({ clientMerges });
		expect(phone.get("appointments", recentVisit).clientId).toBe(lapsed.id);
	});
});

describe("a Save before the deferred records are read", () => {
	test("does not read them for a client who is in memory", async () => {
		const { phone } = await createScene();
		await phone.edit("appointments", recentVisit, { notes: "Coffin" });
		expect(listClientNames(phone)).toEqual(["Regular"]);
	});

	test("finds a deferred client by id", async () => {
		const { phone } = await createScene();
		const outcome = await phone.runPlanner((book) => ({ error: book.clients.get(lapsed.id) }));
		expect(outcome.error).toEqual(lapsed);
	});

	test.each([
		["clients", clients],
		["expenses", buildList(MIN_DEFERRED_RECORDS, () => buildExpense())],
	])("sees all of the %s in a scan", async (kind, records) => {
		const { phone } = await createScene({ [kind]: records });
		expect(phone.state().book[kind].size).toBeLessThan(records.length);
		const outcome = await phone.runPlanner((book) => ({ error: book[kind].all().length }));
		expect(outcome.error).toBe(records.length);
	});

	test("deletes a deferred client whom the planner did not read", async () => {
		const { phone } = await createScene();
		await phone.remove("clients", lapsed);
		await phone.restart();
		expect(phone.get("clients", lapsed)).toBeUndefined();
	});
});

test("damaged deferred records are downloaded again", async () => {
	const { phone } = await createScene();
	const key = [...phone.disk.values.keys()].find((each) => each.includes("/deferred/"));
	phone.disk.values.set(key, "corrupt");
	await phone.restart();
	expect(new Set(phone.state().book.clients.all())).toEqual(new Set(clients));
});
