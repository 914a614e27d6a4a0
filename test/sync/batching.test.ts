import { createPutChange } from "@halfmoon/domain/book/changes";
import { batchLimits } from "@halfmoon/domain/wire/actions";
import { buildClient } from "../../domain/test/builders";
import { waitForDelay } from "../../mobile/src/services/clock";
import { buildList, createDevicePair, createHarness, isWrite, MINUTE } from "./harness";

const buildCreations = (count, fields) =>
	buildList(count, () => createPutChange("clients", buildClient(fields)));
const listBatches = (phone) => phone.callsTo("writeBatch").map(({ args }) => args[1]);

test("3,000 queued edits take at most 12 requests, and 3 s at a 150 ms round trip", async () => {
	const clients = buildList(3_000, () => buildClient());
	const { addPhone, clock, serverBook } = createHarness({ clients });
	const phone = await addPhone();
	phone.api.offline = true;
	await phone.commit(
		clients.map((client) => createPutChange("clients", { ...client, notes: "Almond" })),
		{ bulk: true },
	);
	phone.api.calls.length = 0;
	phone.api.delayMs = 150;

	const startedAt = clock.now();
	await phone.reconnect();
	expect(serverBook.listRows().filter(({ record }) => record.notes === "Almond")).toHaveLength(
		3_000,
	);
	expect(
		phone.api.calls.filter(({ name }) => name !== "waitForChanges").length,
	).toBeLessThanOrEqual(12);
	expect(clock.now() - startedAt).toBeLessThan(3_000);
});

test("another device's write between two batches is still pulled", async () => {
	const { a, serverBook } = await createDevicePair();
	const client = buildClient();
	a.api.intercept = (call, sendCall) => {
		if (call === a.callsTo("writeBatch")[1]) serverBook.seedRecord("clients", client);
		return sendCall();
	};
	await a.commit(buildCreations(300), { bulk: true });
	expect(a.get("clients", client)).toEqual(client);
});

test("a single edit goes by PUT or DELETE", async () => {
	const { a } = await createDevicePair();
	const client = buildClient();
	await a.add("clients", client);
	await a.remove("clients", client);
	expect(a.api.calls.filter(isWrite).map(({ name }) => name)).toEqual(["put", "delete"]);
});

test.each([
	[batchLimits.writes, [batchLimits.writes]],
	[batchLimits.writes + 1, [batchLimits.writes, 1]],
])("an action on %i records is sent as actions of %j", async (count, expectedSizes) => {
	const { a, serverBook } = await createDevicePair();
	await a.commit(buildCreations(count));
	expect(
		listBatches(a)
			.flat()
			.map(({ writes }) => writes.length)
			.concat(a.callsTo("put").map(() => 1)),
	).toEqual(expectedSizes);
	expect(serverBook.listRows()).toHaveLength(count + 1);
});

test("no request exceeds the byte limit, with multi-byte text too", async () => {
	const { a, serverBook } = await createDevicePair();
	await a.commit(buildCreations(200, { notes: "漢".repeat(5_000) }));
	const sizes = listBatches(a).map((actions) => Buffer.byteLength(JSON.stringify({ actions })));
	expect(Math.max(...sizes)).toBeLessThanOrEqual(batchLimits.bytes);
	expect(serverBook.listRows()).toHaveLength(201);
});

test("the owner's edit overtakes an import", async () => {
	const { a, clock, serverBook } = await createDevicePair();
	const client = buildClient();
	a.api.delayMs = 500;
	await a.commit(buildCreations(2_000), { bulk: true });
	await a.add("clients", client);
	await clock.pass(600);
	expect(serverBook.get("clients", client.id)).toBeDefined();
	expect(a.state().waitingCount).toBeGreaterThan(1_000);

	await clock.pass(MINUTE);
	expect(serverBook.listRows()).toHaveLength(2_002);
});

test("one push or pull is in flight at a time", async () => {
	const { a, clock } = await createDevicePair();
	let [pendingCount, maxPendingCount] = [0, 0];
	a.api.intercept = async ({ name }, sendCall) => {
		if (name === "waitForChanges") return sendCall();
		maxPendingCount = Math.max(maxPendingCount, ++pendingCount);
		await waitForDelay(clock, 500);
		pendingCount--;
		return sendCall();
	};
	await a.commit(buildCreations(600), { bulk: true });
	await a.add("clients", buildClient());
	await a.sync();
	expect([a.state().waitingCount, maxPendingCount]).toEqual([0, 1]);
});
