import { flaggedClash } from "@halfmoon/domain/appointments/clashes";
import { buildClient, buildAppointment } from "../../domain/test/builders";
import { ANA, dropRequests, buildList, createHarness, createDevicePair } from "./harness";

const client = buildClient();

function dropPullsAfter(count) {
	let left = count;
	return dropRequests(({ name }) => name === "sync" && left-- <= 0);
}

test("a first download shows its progress, and goes on from there after a restart", async () => {
	const phone = await createHarness({
		pageSize: 10,
		clients: buildList(34, () => buildClient()),
	}).addPhone(null);
	phone.api.intercept = dropPullsAfter(0);
	await phone.signIn(ANA);
	expect(phone.state().download).toEqual({ received: 0, total: null });

	phone.api.intercept = dropPullsAfter(2);
	await phone.sync();
	await phone.restart();
	expect(phone.state()).toMatchObject({ download: { received: 20, total: 35 }, lastSyncAt: null });

	phone.api.calls.length = 0;
	await phone.reconnect();
	expect(phone.callsTo("sync").filter(({ args }) => args[1].datedFrom)).toHaveLength(2);
	expect([phone.state().download, phone.state().book.clients.size]).toEqual([null, 34]);
});

test("two phones that book one time both flag the later visit, and write nothing for it", async () => {
	const { a, b } = await createDevicePair({ clients: [client] });
	const visits = ["2027-01-07T10:00", "2027-01-07T10:30"].map((start) =>
		buildAppointment({ start, clientId: client.id }),
	);
	a.api.offline = true;
	await a.add("appointments", visits[1]);
	await b.add("appointments", visits[0]);
	await a.reconnect();
	await b.sync();
	for (const phone of [a, b]) {
		const { appointments } = phone.state().book;
		const flags = visits.map((visit) => flaggedClash(appointments, visit)?.id);
		expect(flags).toEqual([undefined, visits[0].id]);
	}
	expect(b.callsTo("put")).toHaveLength(1);
});

test("malformed items are skipped, and the rest of the page is stored", async () => {
	const { a, b } = await createDevicePair();
	a.api.intercept = async ({ name }, sendCall) => {
		const reply = await sendCall();
		return name === "sync" ? { ...reply, clients: [null, { id: "x" }, ...reply.clients] } : reply;
	};
	await b.add("clients", client);
	await a.sync();
	expect(a.state().book.clients.all()).toEqual([b.get("clients", client)]);
});

describe("after the server is restored from a backup", () => {
	async function restoreServer() {
		const kept = buildList(9, () => buildClient());
		const harness = await createDevicePair({ pageSize: 3, clients: kept });
		const { a, b, clock, serverBook } = harness;
		const restore = serverBook.backUp();
		await a.add("clients", client);
		await a.edit("clients", kept[0], { name: "Renamed" });
		await a.remove("clients", kept[1]);
		await a.edit("owner", {}, { theme: "dark" });
		const versions = () =>
			new Set(
				serverBook
					.listRows()
					.filter(({ kind }) => kind !== "conflicts")
					.map(({ stamp, ...version }) => version),
			);
		const before = versions();
		for (const { api } of [a, b]) api.offline = true;
		restore();
		await clock.pass(0);
		a.api.offline = false;
		a.api.calls.length = 0;
		return { ...harness, kept, before, versions };
	}

	test("the phone gives back just what the server forgot, with its own times", async () => {
		const { a, before, versions } = await restoreServer();
		await a.sync();
		expect(versions()).toEqual(before);
		const batchedWrites = a
			.callsTo("writeBatch")
			.flatMap(({ args }) => args[1])
			.flatMap(({ writes }) => writes);
		expect([...a.callsTo("put"), ...a.callsTo("delete"), ...batchedWrites]).toHaveLength(4);
		expect(a.state()).toMatchObject({ waitingCount: 0, download: null });
		expect(a.state().book.conflicts.all()).toMatchObject([{ reason: "serverRestore" }]);
	});

	test("a restart part way through forgets none of it", async () => {
		const { a, before, versions } = await restoreServer();
		a.api.intercept = dropPullsAfter(3);
		await a.sync();
		await a.restart();
		await a.reconnect();
		expect(versions()).toEqual(before);
	});

	test("it does so after signing in again, too", async () => {
		const { a, server, before, versions } = await restoreServer();
		server.endSessions();
		await a.sync();
		await a.signIn(ANA);
		expect(versions()).toEqual(before);
	});

	test("an edit made since the restore wins", async () => {
		const { a, b, kept } = await restoreServer();
		await b.edit("clients", kept[0], { name: "Newest" });
		await b.reconnect();
		await a.sync();
		expect(a.get("clients", kept[0]).name).toBe("Newest");
	});
});

test("a rollback that keeps the epoch is detected from the server's head", async () => {
	const { a, serverBook } = await createDevicePair();
	const restore = serverBook.backUp();
	await a.add("clients", client);
	await a.sync();
	restore({ keepEpoch: true });

	await a.sync();
	expect(serverBook.get("clients", client.id)).toEqual(a.get("clients", client));
});

test("a restore is detected from the epoch once the head has passed the cursor", async () => {
	const { a, serverBook } = await createDevicePair();
	const restore = serverBook.backUp();
	await a.add("clients", client);
	await a.sync();
	restore();
	serverBook.seedRecord("clients", buildClient());

	await a.sync();
	expect(serverBook.get("clients", client.id)).toEqual(a.get("clients", client));
});

test("clashing appointments with equal starts are ordered by createdAt, then id", async () => {
	const appointments = [
		["c", "2027-01-01T00:00:00Z"],
		["a", "2027-01-02T00:00:00Z"],
		["b", "2027-01-02T00:00:00Z"],
	].map(([idPrefix, createdAt]) =>
		buildAppointment({ id: idPrefix + client.id.slice(1), createdAt }),
	);
	const { a } = await createDevicePair({ appointments: appointments.toReversed() });
	const isFlagged = (appointment) =>
		Boolean(flaggedClash(a.state().book.appointments, appointment));

	expect(appointments.map(isFlagged)).toEqual([false, true, true]);
	await a.remove("appointments", appointments[0]);
	expect(appointments.slice(1).map(isFlagged)).toEqual([false, true]);
});

describe("a first download of many pages", () => {
	const history = buildList(100, () => buildAppointment({ start: "2025-03-15T10:00Z" }));

	async function createScene() {
		const harness = createHarness({ pageSize: 5, appointments: history });
		return { ...harness, phone: await harness.addPhone(null) };
	}

	test("requests the next page before it stores the previous one", async () => {
		const { phone } = await createScene();
		const hasStoredHistory = [];
		phone.api.intercept = ({ args }, sendCall) => {
			const keys = [...phone.disk.values.keys()];
			if (args[1]?.datedBefore) hasStoredHistory.push(keys.some((key) => key.includes("2025-03")));
			return sendCall();
		};
		await phone.signIn(ANA);
		expect(hasStoredHistory.slice(0, 3)).toEqual([false, false, true]);
	});

	test("updates the screens about once a second", async () => {
		const { phone, clock } = await createScene();
		const sizes = new Set();
		phone.appStore.book.subscribe(({ book }) => sizes.add(book.appointments.size));
		phone.api.delayMs = 90;
		await phone.signIn(ANA);
		await clock.pass(5_000);
		expect([...sizes]).toEqual([0, 60, 100]);
	});

	test("pauses to send an edit", async () => {
		const { phone, clock, serverBook } = await createScene();
		phone.api.delayMs = 100;
		await phone.signIn(ANA);
		await clock.pass(500);
		await phone.add("clients", client);
		await clock.pass(300);
		expect(serverBook.get("clients", client.id)).toMatchObject({ name: client.name });
		expect(phone.state().download).not.toBeNull();
	});
});
