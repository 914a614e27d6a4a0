import { randomUUID } from "node:crypto";
import { validateRecord } from "@halfmoon/domain/records/validate";
import { createMemoryApi } from "../standIns/memoryApi";
import { createMemoryServer } from "../standIns/memoryServer";
import { createPhone } from "../standIns/phone";
import { createVirtualClock } from "../standIns/virtualClock";
// What a phone once stored. Never change a fixture: a new format gets a new one beside it.
import format1 from "./fixtures/format-1.json";
import { ANA } from "./harness";

describe.each([[1, format1]])("a phone stored in format %i", (_, { values, secrets, shown }) => {
	let clock, server, api, appStore;

	beforeEach(async () => {
		clock = createVirtualClock("2027-01-09T08:00:00.000Z");
		const ids = [shown.owner.id];
		server = createMemoryServer({ clock, newId: () => ids.pop() ?? randomUUID() });
		api = Object.assign(createMemoryApi(server), { offline: true });
		const phone = createPhone({ clock, connect: () => api });
		phone.disk.values = new Map(Object.entries(values));
		phone.disk.secrets = new Map(Object.entries(secrets));
		await clock.until(phone.launch());
		await clock.pass(1_000);
		({ appStore } = phone);
	});

	test("opens whole", () => {
		const { book, download } = appStore.book.getState();
		expect(download).toBeNull();
		expect(book.owner).toMatchObject(shown.owner);
		for (const [kind, records] of Object.entries(shown.records)) {
			expect(book[kind].size).toBe(records.length);
			for (const record of records) {
				expect(validateRecord(kind, book[kind].get(record.id))).toMatchObject({ value: record });
			}
		}
		expect(appStore.sync.getState()).toMatchObject(shown.sync);
		expect(appStore.preferences.getState()).toMatchObject(shown.preferences);
	});

	test("still sends its waiting edits", async () => {
		server.calls.signup(ANA);
		api.offline = false;
		await clock.until(appStore.account.signIn(ANA));
		await clock.pass(1_000);
		for (const { kind, id, record } of shown.sync.nextWaiting) {
			expect({ record: server.bookOf(ANA.email).get(kind, id) }).toMatchObject({ record });
		}
		expect(appStore.sync.getState().waitingCount).toBe(0);
	});
});
