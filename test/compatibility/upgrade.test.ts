import { setTimeout } from "node:timers/promises";
import { generateBook } from "@halfmoon/dev/sampleBook/generateBook";
import { createPutChange, createRemoveChange } from "@halfmoon/domain/book/changes";
import { shiftDay, shiftMonth, toLocalDate, toYearMonth } from "@halfmoon/domain/calendar/days";
import { earningsIn } from "@halfmoon/domain/finance/profit";
import { computeStock } from "@halfmoon/domain/supplies/stock";
import { createHttpApi } from "../../mobile/src/services/api/httpApi";
import { systemClock } from "../../mobile/src/services/clock";
import { createMemoryDisk } from "../standIns/memoryStorage";
import { createPhone } from "../standIns/phone";
import { createVirtualClock } from "../standIns/virtualClock";
import { createTestDatabase } from "../support/database";
import { seedNewAccount, startApiProcess } from "../support/revision/api";
import {
	FIRST_RELEASE,
	loadModules,
	openRevision,
	workingTree,
} from "../support/revision/revision";

const RELEASED_MODULES = [
	"domain/src/appointments/booking",
	"domain/src/finance/profit",
	"domain/src/records/collections",
	"domain/src/supplies/counting",
	"domain/src/supplies/stock",
	"domain/test/builders",
	"mobile/src/services/api/httpApi",
	"test/standIns/phone",
];

const today = toLocalDate(new Date());
const months = [-3, -2, -1, 0].map((offset) => shiftMonth(toYearMonth(today), offset));
const sampleBook = generateBook({ seed: 5, clients: 40, appointments: 200, today });
const [conflicted, rejected, unacknowledged, edited] = sampleBook.records.clients;
const rejectRequest = () => Promise.reject(new TypeError("Network request failed"));
const getBook = (appStore) => appStore.book.getState().book;

let postgres, api, login, released, releasedDisk, releasedBook;
const runningStores = [];

/** A signed-in phone with the released app. Set `sendRequest` to change its network. */
async function signInReleasedPhone() {
	const phone = released.createPhone({
		clock: systemClock,
		connect: () => released.createHttpApi(api.url, (url, init) => phone.sendRequest(url, init)),
	});
	phone.sendRequest = fetch;
	phone.editClient = async ({ id }, fields) => {
		await phone.device.commit(({ clients }) => [
			createPutChange("clients", { ...clients.get(id), ...fields }),
		]);
		await phone.device.syncNow();
		// Gives the next edit a later time.
		await setTimeout(2);
	};
	await phone.launch();
	runningStores.push(phone.device);
	await phone.device.account.signIn(login);
	await phone.device.syncNow();
	return phone;
}

async function makeOfflineEdits({ device, editClient }) {
	const { appointments, services, supplies } = getBook(device);
	const newClient = released.aClient({ name: "Booked offline" });
	const line = released.aLine(services.all().find(({ supplyUse }) => supplyUse?.length));
	const [visit, booking] = [`${shiftDay(today, -1)}T04:00`, `${shiftDay(today, 200)}T10:00`].map(
		(start) => released.anAppointment({ clientId: newClient.id, start, services: [line] }),
	);
	const planners = [
		() => [
			createPutChange("clients", newClient),
			createPutChange("appointments", visit),
			createPutChange("appointments", booking),
		],
		(book, context) =>
			released.planRestock(book, context, supplies.all()[0].id, { added: 4, costCents: 1800 }),
		(book, context) =>
			released.planBooking(book, context, {
				opened: visit,
				status: "completed",
				fields: { paymentMethod: "card", tipCents: 500 },
			}),
		() => [
			createRemoveChange(
				"appointments",
				appointments.all().find(({ status }) => status === "completed").id,
			),
		],
	];
	for (const planner of planners) expect(await device.commit(planner)).toMatchObject({ ok: true });
	await editClient(newClient, { notes: "Edited after her booking" });
	await editClient(edited, { notes: "Allergic to acetone" });
	const imported = Array.from({ length: 60 }, () => createPutChange("clients", released.aClient()));
	await device.commit(() => imported, { bulk: true });
}

beforeAll(async () => {
	const release = openRevision(FIRST_RELEASE);
	released = await loadModules(release, "upgrade", RELEASED_MODULES);
	postgres = await createTestDatabase();
	api = await startApiProcess(release, postgres.url);
	login = await seedNewAccount(release, postgres.url, sampleBook);
	const [phone, tablet] = [await signInReleasedPhone(), await signInReleasedPhone()];

	phone.sendRequest = rejectRequest;
	await phone.editClient(conflicted, { notes: "Earlier note" });
	await tablet.editClient(conflicted, { notes: "Later note" });
	phone.sendRequest = fetch;
	await phone.editClient(rejected, { phone: "1" });
	phone.sendRequest = (url, init) => fetch(url, init).then(rejectRequest);
	await phone.editClient(unacknowledged, { notes: "Stored, but the reply was lost" });
	phone.sendRequest = rejectRequest;
	await phone.editClient(unacknowledged, { notes: "Edited again" });
	await makeOfflineEdits(phone);

	for (const appStore of runningStores) appStore.stop();
	[releasedDisk, releasedBook] = [phone.disk, getBook(phone.device)];
	await api.stop();
	api = await startApiProcess(workingTree, postgres.url);
});

afterAll(async () => {
	for (const appStore of runningStores) appStore.stop();
	await api?.stop();
	await postgres?.drop();
});

function copyReleasedDisk() {
	const { values, secrets } = releasedDisk;
	return Object.assign(createMemoryDisk(), { values: new Map(values), secrets: new Map(secrets) });
}

function createOfflinePhone() {
	const clock = createVirtualClock(new Date().toISOString());
	const phone = createPhone({
		clock,
		disk: copyReleasedDisk(),
		connect: () => createHttpApi(api.url, rejectRequest),
	});
	return Object.assign(phone, {
		/** Resolves even if the app is killed during the launch. */
		async restart() {
			void phone.launch();
			await clock.pass(1_000);
		},
	});
}

function expectReleasedBook(book, { exceptId = undefined } = {}) {
	for (const collection of released.collections) {
		const expected = releasedBook[collection].all().filter(({ id }) => id !== exceptId);
		expect(book[collection].size).toBe(releasedBook[collection].size);
		expect(expected.map(({ id }) => book[collection].get(id))).toMatchObject(expected);
	}
	expect(book.owner).toMatchObject(releasedBook.owner);
	expect(book.conflicts.all()).toMatchObject([
		{ recordId: conflicted.id, record: { notes: "Earlier note" } },
	]);
	for (const month of months) {
		expect(earningsIn(book, month)).toMatchObject(released.earningsIn(releasedBook, month));
	}
	for (const supply of releasedBook.supplies.all()) {
		expect(computeStock(book, book.supplies.get(supply.id))).toBe(
			released.stockOf(releasedBook, supply),
		);
	}
}

describe("a phone that the released app wrote", () => {
	test("opens offline with the same records, stock, money, conflict and rejected edit", async () => {
		const phone = createOfflinePhone();
		await phone.restart();

		expectReleasedBook(getBook(phone.appStore));
		expect(phone.appStore.sync.getState().rejected).toMatchObject([
			{ id: rejected.id, fieldErrors: { phone: "phoneInvalid" } },
		]);
	});

	test("opens whole on a full disk", async () => {
		const phone = createOfflinePhone();
		phone.disk.room = 0;
		await phone.restart();

		expectReleasedBook(getBook(phone.appStore));
	});

	test("opens whole after a kill at any write of the migration", async () => {
		for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
			const phone = createOfflinePhone();
			phone.writesUntilKill = writeCount;
			await phone.restart();
			wasKilled = phone.appStore === null;
			phone.kill();
			await phone.restart();

			expectReleasedBook(getBook(phone.appStore));
		}
	});

	test("sends its edits to the upgraded server in the same session, with no new conflict", async () => {
		const [upgraded, added] = [copyReleasedDisk(), createMemoryDisk()].map((disk) =>
			createPhone({ clock: systemClock, disk, connect: () => createHttpApi(api.url) }),
		);
		await Promise.all([upgraded.launch(), added.launch()]);
		runningStores.push(upgraded.appStore, added.appStore);

		await upgraded.appStore.syncNow();
		await added.appStore.account.signIn(login);
		await added.appStore.syncNow();

		expect(upgraded.appStore.sync.getState()).toMatchObject({
			offline: false,
			waitingCount: 0,
			rejected: [{ id: rejected.id }],
		});
		expectReleasedBook(getBook(upgraded.appStore));
		expectReleasedBook(getBook(added.appStore), { exceptId: rejected.id });
	});
});
