import { createPutChange, createRemoveChange } from "@halfmoon/domain/book/changes";
import { collections } from "@halfmoon/domain/records/collections";
import { buildClient, buildAppointment, builders } from "../../domain/test/builders";
import { StorageError } from "../../mobile/src/services/storage/storageError";
import { WAITING_PREVIEW_COUNT } from "../../mobile/src/store/publishReplica";
import { buildList, MINUTE, createDevicePair } from "./harness";

const client = buildClient();

test("edits of every kind outlast a restart offline, then reach the other phone", async () => {
	const { a, b } = await createDevicePair();
	a.api.offline = true;
	const changes = collections.map((kind) =>
		createPutChange(kind, kind === "clients" ? client : builders[kind]({ clientId: client.id })),
	);
	changes.push(createPutChange("owner", { ...a.state().book.owner, theme: "dark" }));
	await a.commit(changes);
	await a.restart();
	expect(a.state()).toMatchObject({ waitingCount: changes.length, offline: true });
	expect(a.state().nextWaiting).toMatchObject(
		changes.slice(0, WAITING_PREVIEW_COUNT).map(({ kind, id }) => ({ kind, id })),
	);

	await a.reconnect();
	await b.sync();
	for (const { kind, record } of changes) {
		expect(b.get(kind, record)).toEqual({ ...record, updatedAt: a.get(kind, record).updatedAt });
	}
	expect([...a.disk.values.keys()].join()).not.toContain("/queue/");
});

test.each([
	[0, { bulk: false }],
	[1, { bulk: false }],
	[4, { bulk: true }],
])("a disk with room for %i values refuses a whole commit with %j", async (room, options) => {
	const { a, serverBook } = await createDevicePair();
	const { book } = a.state();
	a.disk.room = room;
	const changes = buildList(30, () =>
		createPutChange("clients", buildClient({ notes: "x".repeat(5_000) })),
	);
	await expect(a.commit(changes, options)).rejects.toThrow(StorageError);
	expect(a.state().book).toBe(book);

	a.disk.room = Infinity;
	await a.add("clients", client);
	await a.restart();
	expect(a.state().book.clients.size).toBe(1);
	expect(serverBook.listRows()).toHaveLength(2);
});

test("planners run one at a time, each on the other's result", async () => {
	const { a, settle } = await createDevicePair();
	const addOnce = (book) =>
		book.clients.size ? { error: "taken" } : [createPutChange("clients", buildClient())];
	expect(await settle(Promise.all(buildList(2, () => a.appStore.commit(addOnce))))).toMatchObject([
		{ ok: true },
		{ ok: false, error: "taken" },
	]);
});

test("a planner waits for the months that are still on disk", async () => {
	const old = buildAppointment({ start: "2021-05-03T10:00" });
	const { a, clock } = await createDevicePair({ appointments: [old, buildAppointment()] });
	await clock.until(a.launch());
	expect([...a.state().unreadMonths]).toEqual(["2021-05"]);
	expect(a.state().book.appointments.size).toBe(1);

	const counted = a.appStore.commit((book) => ({ error: book.appointments.all().length }));
	expect(await clock.until(counted)).toEqual({ ok: false, error: 2 });
	expect(a.state().unreadMonths.size).toBe(0);
});

test("a plan that changes nothing writes and sends nothing", async () => {
	const { a } = await createDevicePair({ clients: [client] });
	const [{ bytesWritten }, { book }] = [a.disk, a.state()];
	const unchanged = createPutChange("clients", {
		...client,
		updatedAt: "2027-01-01T00:00:00.000Z",
	});
	const thereAndBack = [createRemoveChange("clients", client.id), unchanged];
	for (const plan of [
		[],
		[unchanged],
		[createRemoveChange("clients", buildClient().id)],
		thereAndBack,
	]) {
		expect(await a.commit(plan)).toEqual({ ok: true, undo: [] });
	}
	expect([a.disk.bytesWritten, a.api.calls]).toEqual([bytesWritten, []]);
	expect(a.state().book).toBe(book);
});

test("undo brings back a deletion that has synced", async () => {
	const { a, b } = await createDevicePair({ clients: [client] });
	const { undo } = await a.remove("clients", client);
	await b.sync();
	await a.commit(undo);
	await b.sync();
	expect(b.get("clients", client).name).toBe(client.name);
	expect(a.state().book.conflicts.size).toBe(0);
});

test("neither the echo of an edit nor an empty poll redraws anything", async () => {
	const { a, clock } = await createDevicePair();
	a.api.delayMs = 100;
	await a.add("appointments", buildAppointment());
	const shown = a.appStore.book.getState();
	await clock.pass(MINUTE);
	const { lastSyncAt, ...rest } = a.appStore.sync.getState();
	await clock.pass(MINUTE);

	expect(a.appStore.book.getState()).toBe(shown);
	expect(a.state().lastSyncAt > lastSyncAt).toBe(true);
	for (const [field, value] of Object.entries(rest)) expect(a.state()[field]).toBe(value);
});
