import { randomUUID } from "node:crypto";
import { createPutChange } from "@halfmoon/domain/book/changes";
import { findRecord } from "@halfmoon/domain/book/book";
import { listConflictGroups } from "@halfmoon/domain/conflicts/conflictGroups";
import { planConflictResolution } from "@halfmoon/domain/conflicts/resolveConflict";
import { validateRecord } from "@halfmoon/domain/records/validate";
import { buildExpense } from "../../domain/test/builders";
import { createMemoryApi } from "../standIns/memoryApi";
import { createMemoryServer } from "../standIns/memoryServer";
import { createPhone } from "../standIns/phone";
import { createVirtualClock } from "../standIns/virtualClock";
// What a phone once stored. Never change a fixture: a new format gets a new one beside it.
import format1 from "./fixtures/format-1.json";
import { ANA } from "./harness";

const { values, secrets, shown } = format1;
// Format 1 hid another device's phone number behind this client's queued note. The two now merge.
const expectedRecords = {
	...shown.records,
	clients: shown.records.clients.map((client) =>
		client.name === "Álvaro" ? { ...client, phone: "555 0199" } : client,
	),
};

/** An offline phone with the fixture on its disk, not yet launched. */
function createFormat1Phone() {
	const clock = createVirtualClock("2027-01-09T08:00:00.000Z");
	const ids = [shown.owner.id];
	const server = createMemoryServer({ clock, newId: () => ids.pop() ?? randomUUID() });
	const api = Object.assign(createMemoryApi(server), { offline: true });
	const phone = createPhone({ clock, connect: () => api });
	phone.disk.values = new Map(Object.entries(values));
	phone.disk.secrets = new Map(Object.entries(secrets));

	return Object.assign(phone, {
		listKeys: (text) => [...phone.disk.values.keys()].filter((key) => key.includes(text)),
		/** Resolves even if the app is killed during the launch. */
		async restart() {
			void phone.launch();
			await clock.pass(1_000);
		},
		commitPlan: (planner) => clock.until(phone.appStore.commit(planner)),
		/** Resolves to the server's book. */
		async syncWithEmptyServer() {
			server.calls.signup(ANA);
			api.offline = false;
			await clock.until(phone.appStore.account.signIn(ANA));
			await clock.pass(1_000);
			return server.bookOf(ANA.email);
		},
	});
}

function expectWholeBook({ appStore }) {
	const { book, download } = appStore.book.getState();
	expect(download).toBeNull();
	expect(book.owner).toMatchObject(shown.owner);
	for (const [kind, records] of Object.entries(expectedRecords)) {
		expect(book[kind].size).toBe(records.length);
		for (const record of records) {
			expect(validateRecord(kind, book[kind].get(record.id))).toMatchObject({ value: record });
		}
	}
	expect(book.conflicts.all()).toMatchObject(
		shown.sync.lost.map(({ lost, fields }) => ({
			recordId: lost.id,
			record: lost.record,
			fields: expect.arrayContaining(fields),
		})),
	);

	const { nextWaiting, rejected, lastSyncAt, hasLostEdits } = appStore.sync.getState();
	for (const change of shown.sync.nextWaiting) {
		expect(nextWaiting.findLast(({ id }) => id === change.id)).toMatchObject(change);
	}
	expect(rejected).toMatchObject(
		shown.sync.refused.map(({ problems, ...ref }) => ({ ...ref, fieldErrors: problems })),
	);
	expect([lastSyncAt, hasLostEdits]).toEqual([shown.sync.lastSyncAt, false]);
	expect(appStore.preferences.getState()).toMatchObject(shown.preferences);
}

describe("a phone stored in format 1", () => {
	test("opens whole offline, at the launch that migrates it and at the next", async () => {
		const phone = createFormat1Phone();
		await phone.restart();
		expectWholeBook(phone);
		expect(phone.listKeys("/1/books/")).toEqual([]);
		await phone.restart();
		expectWholeBook(phone);
	});

	test("can restore the values of its unreviewed conflict offline", async () => {
		const phone = createFormat1Phone();
		await phone.restart();
		const getBook = () => phone.appStore.book.getState().book;
		const request = { group: listConflictGroups(getBook())[0], choice: "useOther" };
		await phone.commitPlan((book, context) => planConflictResolution(book, context, request));

		const [{ lost, fields }] = shown.sync.lost;
		const lostValues = Object.fromEntries(fields.map((name) => [name, lost.record[name]]));
		expect(findRecord(getBook(), lost.kind, lost.id)).toMatchObject(lostValues);
		expect(getBook().conflicts.all()).toEqual([]);
	});

	test("still sends its waiting edits", async () => {
		const phone = createFormat1Phone();
		await phone.restart();
		const serverBook = await phone.syncWithEmptyServer();
		const [edited, deleted, imported] = shown.sync.nextWaiting;
		expect(serverBook.get("clients", edited.id)).toMatchObject({
			...edited.record,
			phone: "555 0199",
		});
		expect(serverBook.get("clients", deleted.id)).toBeNull();
		expect(serverBook.get("clients", imported.id)).toMatchObject(imported.record);
		expect(phone.appStore.sync.getState().waitingCount).toBe(0);
	});

	test("opens whole after a kill at any write of the migration", async () => {
		for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
			const phone = createFormat1Phone();
			phone.writesUntilKill = writeCount;
			await phone.restart();
			wasKilled = phone.appStore === null;
			expect(wasKilled || writeCount > Object.keys(values).length).toBe(true);

			phone.kill();
			await phone.restart();
			expectWholeBook(phone);
			expect(phone.listKeys("/1/books/")).toEqual([]);
		}
	});

	test("opens whole with a disk that fills at any write of the migration, and migrates later", async () => {
		for (let room = 0, wasFull = true; wasFull; room++) {
			const phone = createFormat1Phone();
			phone.disk.room = room;
			await phone.restart();
			wasFull = phone.disk.room === 0;
			expectWholeBook(phone);

			phone.disk.room = Infinity;
			await phone.restart();
			expectWholeBook(phone);
			expect(phone.listKeys("/1/books/")).toEqual([]);
		}
	});

	test("keeps an edit that is saved once a full disk has room again", async () => {
		const phone = createFormat1Phone();
		phone.disk.room = 0;
		await phone.restart();
		expect(phone.appStore.sync.getState().storageFull).toBe(true);

		phone.disk.room = Infinity;
		await phone.appStore.commit(() => [createPutChange("expenses", buildExpense())]);
		await phone.restart();
		expect(phone.appStore.book.getState().book.expenses.size).toBe(
			shown.records.expenses.length + 1,
		);
	});

	test("reports a damaged queue, also after a restart", async () => {
		const phone = createFormat1Phone();
		for (const key of phone.listKeys("/queue/edits/6")) phone.disk.values.set(key, "corrupt");
		await phone.restart();
		await phone.restart();
		expect(phone.appStore.sync.getState().hasLostEdits).toBe(true);
	});
});
