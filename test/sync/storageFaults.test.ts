import { createPutChange } from "@halfmoon/domain/book/changes";
import { buildClient, buildAppointment } from "../../domain/test/builders";
import { buildList, MINUTE, createDevicePair } from "./harness";

const client = buildClient();
const visit = buildAppointment({ clientId: client.id, start: "2026-03-02T10:00" });
const moved = buildAppointment({ id: visit.id, clientId: client.id, start: "2027-01-08T10:00" });
const buildLargeClient = () => buildClient({ notes: "x".repeat(5_000) });

/** Repeats a scenario, killing phone A at each of its writes in turn. */
async function killAtEveryWrite({ records, prepare, act, check }) {
	for (let writes = 0, wasKilled = true; wasKilled; writes++) {
		const harness = await createDevicePair(records);
		const { a, clock } = harness;
		await prepare?.(harness);
		a.writesUntilKill = writes;
		let hasEnded = false;
		act(harness).then(() => (hasEnded = true));
		await clock.pass(1_000);

		wasKilled = a.appStore === null;
		expect(wasKilled || writes > 2).toBe(true);
		a.kill();
		a.api.offline = true;
		await a.restart();
		await check({ ...harness, hasEnded });
	}
}

test.each([{ bulk: false }, { bulk: true }])(
	"a commit with %j is stored whole or not at all",
	(options) =>
		killAtEveryWrite({
			act: ({ a }) =>
				a.appStore.commit(
					() => buildList(20, () => createPutChange("clients", buildLargeClient())),
					options,
				),
			async check({ a, serverBook, hasEnded }) {
				const { size } = a.state().book.clients;
				expect(hasEnded ? [20] : [0, 20]).toContain(size);
				await a.reconnect();
				expect(serverBook.listRows()).toHaveLength(1 + size);
			},
		}),
);

test("a kill while sending never uncovers an earlier edit", () =>
	killAtEveryWrite({
		records: { appointments: [visit], clients: [client] },
		async prepare({ a }) {
			a.appStore.stop();
			await a.edit("appointments", visit, { notes: "First thought" });
			await a.add("appointments", moved);
		},
		act: ({ a }) => a.appStore.start(),
		async check({ a, serverBook }) {
			expect(a.state().book.appointments.all()).toMatchObject([
				{ start: moved.start, notes: null },
			]);
			await a.reconnect();
			expect(serverBook.get("appointments", visit.id)).toEqual(a.get("appointments", visit));
			expect(a.state()).toMatchObject({ waitingCount: 0, rejected: [] });
			expect(a.state().book.conflicts.size).toBe(0);
		},
	}));

test("a kill while storing a pull loses no record, even as two swap months", () => {
	const other = buildAppointment({ clientId: client.id });
	return killAtEveryWrite({
		records: { appointments: [visit, other] },
		async prepare({ a, b }) {
			a.appStore.stop();
			await b.commit([
				createPutChange("appointments", moved),
				createPutChange("appointments", { ...visit, id: other.id }),
				createPutChange("clients", client),
			]);
		},
		act: ({ a }) => a.appStore.start(),
		async check({ a }) {
			expect(a.state().book.appointments.all()).toHaveLength(2);
			await a.reconnect();
			expect(a.get("appointments", visit).start).toBe(moved.start);
			expect(a.get("appointments", other).start).toBe(visit.start);
			expect(a.state().book.clients.size).toBe(1);
		},
	});
});

test("a kill while settling a losing edit keeps its conflict", () =>
	killAtEveryWrite({
		records: { clients: [client] },
		async prepare({ a, b }) {
			a.appStore.stop();
			await a.edit("clients", client, { name: "Earlier" });
			await b.edit("clients", client, { name: "Later" });
		},
		act: ({ a }) => a.appStore.start(),
		async check({ a }) {
			await a.reconnect();
			expect(a.state().book.conflicts.all()).toMatchObject([{ record: { name: "Earlier" } }]);
		},
	}));

test("a kill while replacing a corrupt value still pulls its records again", () =>
	killAtEveryWrite({
		records: { clients: [client] },
		prepare({ a }) {
			const clientsKey = [...a.disk.values.keys()].find((key) => key.includes("/records.clients/"));
			a.disk.values.set(clientsKey, "corrupt");
		},
		act: ({ a }) => a.launch(),
		async check({ a }) {
			await a.reconnect();
			expect(a.get("clients", client)).toEqual(client);
		},
	}));

test("an edit whose second copy the disk refused is absent after a restart", async () => {
	const { a } = await createDevicePair();
	a.disk.room = 1;
	await expect(a.add("clients", client)).rejects.toMatchObject({ name: "StorageError" });

	await a.restart();
	expect(a.get("clients", client)).toBeUndefined();
});

test("a kill while signing out leaves the whole book or none of it", () =>
	killAtEveryWrite({
		records: { appointments: [visit], clients: [client] },
		act: ({ a }) => a.appStore.account.signOut(),
		async check({ a, server }) {
			const { book } = a.state();
			if (book) expect([book.clients.size, book.appointments.size]).toEqual([1, 1]);
			else expect([...a.disk.values.keys()]).toEqual(["halfmoon/1/preferences"]);
			expect(a.disk.secrets.has("halfmoon.session")).toBe(book !== null);

			a.api.offline = false;
			await a.restart();
			expect(a.disk.secrets.size).toBe(book ? 1 : 0);
			expect(server.sessionCount()).toBe(book ? 2 : 1);
		},
	}));

test.each([
	["cut short", (text) => text.slice(0, -9)],
	["of another shape", () => "[{}]"],
	["too large to read", () => "x".repeat(3_000_000)],
])("any one stored value %s costs neither a record nor an edit", async (_, corruptText) => {
	for (let index = 0, count = 1; index < count; index++) {
		const { a, serverBook } = await createDevicePair({ appointments: [visit], clients: [client] });
		a.api.offline = true;
		const unsent = buildClient();
		await a.add("clients", unsent);
		count = a.disk.values.size;
		const [key, text] = [...a.disk.values][index];
		a.disk.values.set(key, corruptText(text));

		await a.restart();
		const { book, download } = a.state();
		expect(a.get("clients", unsent)).toBeDefined();
		expect(book.clients.size + book.appointments.size === 3 || download !== null).toBe(true);

		await a.reconnect();
		a.api.offline = true;
		await a.restart();
		expect([a.get("clients", client), a.get("appointments", visit)]).toEqual([client, visit]);
		expect(a.state().download).toBeNull();
		expect(serverBook.get("clients", unsent.id)).toBeDefined();
	}
});

test("a pull that the disk refuses is shown, said, and stored once there is room", async () => {
	const { a, b, clock } = await createDevicePair();
	a.disk.room = 0;
	await b.add("clients", client);
	await a.sync();
	expect([a.state().storageFull, a.state().book.clients.size]).toEqual([true, 1]);

	a.disk.room = Infinity;
	await clock.pass(MINUTE);
	expect(a.state().storageFull).toBe(false);
	a.api.offline = true;
	await a.restart();
	expect(a.state().book.clients.size).toBe(1);
});

test("a damaged queue is reported across syncs and restarts, until the notice is dismissed", async () => {
	const { a, settle } = await createDevicePair();
	a.api.offline = true;
	await a.add("clients", client);
	for (const key of a.disk.values.keys()) {
		if (key.includes("/queue/")) a.disk.values.set(key, "corrupt");
	}
	await a.restart();
	await a.add("clients", buildClient());
	await a.reconnect();
	await a.restart();
	expect(a.state()).toMatchObject({ hasLostEdits: true, waitingCount: 0 });

	await settle(a.appStore.dismissLostEditsNotice());
	await a.restart();
	expect(a.state().hasLostEdits).toBe(false);
});
