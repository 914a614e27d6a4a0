import { randomUUID } from "node:crypto";
import { generateBook } from "@halfmoon/dev/sampleBook/generateBook";
import { createPutChange, createRemoveChange } from "@halfmoon/domain/book/changes";
import { shiftDay, toLocalDate } from "@halfmoon/domain/calendar/days";
import { collections } from "@halfmoon/domain/records/collections";
import { fullRecord, fullSettings } from "../../api/test/support/fullRecords";
import { mergeClients } from "../../domain/test/clientMerges/helpers";
import { planChange, rent } from "../../domain/test/finance/expenseHelpers";
import { createTestDatabase } from "../support/database";
import { seedNewAccount, startApiProcess } from "../support/revision/api";
import { createHeadlessDevice } from "../support/revision/device";
import { FIRST_RELEASE, openRevision, workingTree } from "../support/revision/revision";

/** One valid edit for each collection that the released app has. */
const EDITS_BY_COLLECTION = {
	clients: { notes: "Edited by the released app" },
	services: { name: "Edited by the released app" },
	appointments: { notes: "Edited by the released app" },
	supplies: { notes: "Edited by the released app" },
	timeOff: { label: "Edited by the released app" },
	followUpMarks: { until: "2030-01-01" },
	expenses: { note: "Edited by the released app" },
	salonShares: { basisPoints: 1234 },
};

const MAX_RELEASED_AMOUNT_CENTS = 100_000_000;

const today = toLocalDate(new Date());
// More records than one page of a pull holds.
const book = generateBook({ seed: 3, clients: 60, appointments: 600, today });
const [service] = book.records.services;

let postgres, api, releasedApp, currentApp;
let bookingCount = 0;

async function signInNewDevice(revision, login) {
	const device = await createHeadlessDevice(revision, api.url, { timeoutMs: 30_000 });
	await device.launch();
	await device.signInAndDownload(login);
	return device;
}

beforeAll(async () => {
	postgres = await createTestDatabase();
	api = await startApiProcess(workingTree, postgres.url);
	const login = await seedNewAccount(workingTree, postgres.url, book);
	releasedApp = await signInNewDevice(openRevision(FIRST_RELEASE), login);
	currentApp = await signInNewDevice(workingTree, login);
});

afterAll(async () => {
	releasedApp?.stop();
	currentApp?.stop();
	await api?.stop();
	await postgres?.drop();
});

async function syncBothApps(first = releasedApp, second = currentApp) {
	for (const device of [first, second, first]) {
		device.isOffline = false;
		await device.syncFully();
	}
	expect(releasedApp.appStore.sync.getState()).toMatchObject({ offline: false, refused: [] });
}

/** Sets every current field, with amounts in the range that the released app accepts. */
const buildReadableRecord = (collection) => ({
	...fullRecord(collection),
	...(collection === "expenses" && { amountCents: MAX_RELEASED_AMOUNT_CENTS }),
});

async function addRecord(device, collection, record = buildReadableRecord(collection)) {
	await device.appStore.commit(() => [createPutChange(collection, record)]);
	await syncBothApps();
	return record;
}

/** Books `client`, or a new one, on a day of its own after the generated book's last appointment. */
async function addBooking(device, client = undefined) {
	const { id: clientId } = client ?? (await addRecord(device, "clients"));
	const start = new Date(`${shiftDay(today, 100 + bookingCount++)}T10:00`).toISOString();
	const booking = { id: randomUUID(), clientId, start };
	expect(await device.bookAppointment({ ...booking, service })).toMatchObject({ ok: true });
	await syncBothApps();
	return booking;
}

const sortById = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));

function expectConvergence() {
	for (const collection of Object.keys(EDITS_BY_COLLECTION)) {
		expect(sortById(currentApp.getBook()[collection].all())).toMatchObject(
			sortById(releasedApp.getBook()[collection].all()),
		);
	}
	expect(currentApp.getBook().owner).toMatchObject(releasedApp.getBook().owner);
}

describe("the released app against the current API", () => {
	test("downloads the whole book", () => {
		for (const collection of Object.keys(EDITS_BY_COLLECTION)) {
			const table = releasedApp.getBook()[collection];
			expect(book.records[collection].filter(({ id }) => !table.get(id))).toEqual([]);
		}
		expectConvergence();
	});

	test("uploads a booking", async () => {
		const booking = await addBooking(releasedApp);

		expect(currentApp.getBook().appointments.get(booking.id)).toMatchObject(booking);
		expectConvergence();
	});

	test("pulls a booking of the current app", async () => {
		const booking = await addBooking(currentApp);

		expect(releasedApp.getBook().appointments.get(booking.id)).toMatchObject(booking);
		expectConvergence();
	});

	test("stores a changed monthly expense as records that do not overlap", async () => {
		const originalRecord = await addRecord(currentApp, "expenses", { ...rent, note: "Split rent" });

		await currentApp.appStore.commit((currentBook) =>
			planChange(
				currentBook,
				"2027-03",
				"thisMonth",
				{ amountCents: 0, refundCents: 70 },
				originalRecord,
			),
		);
		await syncBothApps();

		const parts = releasedApp
			.getBook()
			.expenses.all()
			.filter(({ note }) => note === "Split rent");
		expect(parts.map((part) => [part.date, part.lastMonth, part.amountCents]).sort()).toEqual([
			["2027-01-05", "2027-02", 500],
			["2027-03-05", "2027-03", 0],
			["2027-04-05", null, 500],
		]);
	});

	test("skips an expense above its limit and leaves it on the server", async () => {
		const amountCents = MAX_RELEASED_AMOUNT_CENTS + 1;

		const { id } = await addRecord(currentApp, "expenses", {
			...fullRecord("expenses"),
			amountCents,
		});

		expect(releasedApp.getBook().expenses.get(id)).toBeUndefined();
		expect(currentApp.getBook().expenses.get(id)).toMatchObject({ amountCents });
		// Later tests share the book and expect both apps to hold the same records.
		await currentApp.appStore.commit(() => [createRemoveChange("expenses", id)]);
	});

	test("uploads a deletion", async () => {
		const { id } = await addBooking(currentApp);

		await releasedApp.deleteAppointment(id);
		await syncBothApps();

		expect(currentApp.getBook().appointments.get(id)).toBeUndefined();
		expectConvergence();
	});

	test("pulls a deletion of the current app", async () => {
		const { id } = await addBooking(releasedApp);

		await currentApp.deleteAppointment(id);
		await syncBothApps();

		expect(releasedApp.getBook().appointments.get(id)).toBeUndefined();
		expectConvergence();
	});

	test.each(["released", "current"])(
		"converges after both apps edit one client offline and the %s app syncs first",
		async (firstApp) => {
			const { id } = await addRecord(currentApp, "clients");
			const devices = [releasedApp, currentApp];
			for (const device of devices) device.isOffline = true;

			await releasedApp.editRecord("clients", id, { notes: "Allergic to acetone" });
			await currentApp.editRecord("clients", id, { notes: "Prefers mornings" });
			await syncBothApps(...(firstApp === "released" ? devices : devices.toReversed()));

			expect(currentApp.getBook().clients.get(id).notes).toMatch(/acetone|mornings/);
			expectConvergence();
		},
	);

	test("pulls a page that holds collections added after the release", async () => {
		const changes = collections.map((collection) =>
			createPutChange(collection, buildReadableRecord(collection)),
		);

		await currentApp.appStore.commit(() => changes);
		await syncBothApps();

		const { id } = changes.find(({ kind }) => kind === "clients");
		expect(releasedApp.getBook().clients.get(id)).toBeDefined();
		expectConvergence();
	});

	// `fullRecord` and `fullSettings` set every field of the current schema, so these two tests cover
	// each field that is added after the release.
	test.each(Object.entries(EDITS_BY_COLLECTION))(
		"erases no other field when it edits %s",
		async (collection, edit) => {
			const record = await addRecord(currentApp, collection);

			await releasedApp.editRecord(collection, record.id, edit);
			await syncBothApps();

			const { updatedAt, ...expected } = { ...record, ...edit };
			expect(currentApp.getBook()[collection].get(record.id)).toMatchObject(expected);
		},
	);

	test("erases no other field when it edits the settings", async () => {
		const { id } = currentApp.getBook().owner;
		await currentApp.editRecord("owner", id, fullSettings);
		await syncBothApps();

		await releasedApp.editRecord("owner", id, { businessName: "Renamed" });
		await syncBothApps();

		expect(currentApp.getBook().owner).toMatchObject({ ...fullSettings, businessName: "Renamed" });
	});
});

// Last, because the two apps show different clients once the book has a merge.
test("the released app's booking for a merged duplicate goes to the merged client", async () => {
	const client = await addRecord(currentApp, "clients");
	const duplicate = await addRecord(currentApp, "clients");
	await currentApp.appStore.commit(mergeClients(client, duplicate));
	await syncBothApps();

	const { id } = await addBooking(releasedApp, duplicate);

	expect(currentApp.getBook().appointments.get(id).clientId).toBe(client.id);
	expect(currentApp.getBook().clients.get(duplicate.id)).toBeUndefined();
});
