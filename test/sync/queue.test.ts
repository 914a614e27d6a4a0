import { put } from "@halfmoon/domain/book/changes";
import { buildClient } from "../../domain/test/builders";
import { pause } from "../../mobile/src/services/sync/timing";
import { refusal } from "../standIns/memoryBook";
import { dropRequests, isWrite, dropReplies, buildList, MINUTE, createDevicePair } from "./harness";

const client = buildClient();
const refuseBadName = ({ name }) => name === "Bad" && { name: "invalid" };

test("edits of one record share one entry", async () => {
	const { a } = await createDevicePair({ clients: [client] });
	a.api.offline = true;
	for (const name of ["One", "Two", "Three"]) await a.edit("clients", client, { name });
	expect(a.state().waitingCount).toBe(1);
	a.api.calls.length = 0;
	await a.reconnect();
	expect(a.callsTo("put").map(({ args }) => args[2].name)).toEqual(["Three"]);
});

test.each(["Good", "Bad"])("the reply to edit %s does not settle the next edit", async (name) => {
	const { a, clock, serverBook } = await createDevicePair({ clients: [client] });
	Object.assign(a.api, { delayMs: 1_000, refuse: refuseBadName });
	await a.edit("clients", client, { name });
	await clock.pass(1_500);
	expect(a.callsTo("put")).toHaveLength(1);
	await a.edit("clients", client, { name: "Next" });
	await clock.pass(MINUTE);
	expect(serverBook.get("clients", client.id).name).toBe("Next");
	expect(a.state()).toMatchObject({ waitingCount: 0, refused: [], lost: [] });
});

test("the phone adopts the record as the server cleaned it", async () => {
	const { a } = await createDevicePair();
	await a.add("clients", { ...client, name: " Ana   Test " });
	expect([a.get("clients", client).name, a.state().lost]).toEqual(["Ana Test", []]);
});

test.each([
	["a reply about another record", (reply) => ({ ...reply, id: buildClient().id })],
	["a reply with no record", (reply) => ({ ...reply, record: undefined })],
	["a 404", () => Promise.reject(refusal(404, "not_found"))],
	["a 429", () => Promise.reject(refusal(429, "throttled"))],
])("%s leaves the edit in the queue", async (_, forge) => {
	const { a, serverBook } = await createDevicePair();
	const reply = { id: client.id, applied: true, updatedAt: client.updatedAt, record: client };
	a.api.intercept = (call, answer) => (isWrite(call) ? forge(reply) : answer());
	await a.add("clients", client);
	expect(a.state()).toMatchObject({ waitingCount: 1, refused: [], offline: true });
	await a.reconnect();
	expect(serverBook.get("clients", client.id)).toBeDefined();
});

test("a delete does not cancel a create whose reply was lost", async () => {
	const { a, serverBook } = await createDevicePair();
	a.api.intercept = dropReplies(isWrite);
	await a.add("clients", client);
	a.api.offline = true;
	await a.remove("clients", client);
	await a.reconnect();
	expect(serverBook.get("clients", client.id)).toBeNull();
	expect([a.get("clients", client), a.state().lost]).toEqual([undefined, []]);
});

test("a pull does not overwrite a queued edit", async () => {
	const { a, b } = await createDevicePair({ clients: [client] });
	a.api.intercept = dropRequests(isWrite);
	await a.edit("clients", client, { name: "Mine" });
	await b.edit("clients", client, { name: "Theirs" });
	await a.sync();
	expect(a.get("clients", client).name).toBe("Mine");
});

test("an import goes six at a time, never beside a pull, and behind the owner's edit", async () => {
	const { a, clock, serverBook } = await createDevicePair();
	const [inFlight, seen] = [new Set(), new Set()];
	a.api.intercept = async (call, answer) => {
		seen.add(Array.from(inFlight.add(call), ({ name }) => name).join());
		await pause(clock, 500);
		inFlight.delete(call);
		return answer();
	};
	await a.commit(
		buildList(300, () => put("clients", buildClient())),
		{ bulk: true },
	);
	await clock.pass(2_000);
	await a.add("clients", client);
	void a.appStore.syncNow();
	await clock.pass(1_500);
	expect(serverBook.get("clients", client.id)).toBeDefined();

	await clock.pass(MINUTE);
	expect(serverBook.rows()).toHaveLength(302);
	expect(seen).toEqual(new Set(["sync", ...buildList(6, (more) => `put${",put".repeat(more)}`)]));
});

test.each([1, 100])("%i entries that keep failing hold up no other", async (count) => {
	const { a, clock, serverBook } = await createDevicePair();
	a.api.intercept = dropRequests(({ args }) => args[2]?.name === "Stuck");
	const stuck = buildList(count, () => put("clients", buildClient({ name: "Stuck" })));
	await a.commit([...stuck, put("clients", client)]);
	await clock.pass(20_000);
	expect(serverBook.get("clients", client.id)).toBeDefined();
	expect(a.state().waitingCount).toBe(count);
});

describe("a refused edit", () => {
	async function refusedOnA() {
		const harness = await createDevicePair({ clients: [client] });
		harness.a.api.refuse = refuseBadName;
		await harness.a.edit("clients", client, { name: "Bad" });
		return harness;
	}

	test("leaves the queue but stays in the book, through pulls and restarts", async () => {
		const { a, b, clock } = await refusedOnA();
		expect(a.state().offline).toBe(false);
		await b.edit("clients", client, { name: "Theirs" });
		await clock.pass(MINUTE);
		await a.restart();
		expect(a.state()).toMatchObject({
			waitingCount: 0,
			refused: [{ kind: "clients", id: client.id, problems: { name: "invalid" } }],
		});
		expect([a.get("clients", client).name, a.callsTo("put").length]).toEqual(["Bad", 1]);
	});

	test("is sent again once fixed", async () => {
		const { a, serverBook } = await refusedOnA();
		await a.edit("clients", client, { name: "Fixed" });
		expect([serverBook.get("clients", client.id).name, a.state().refused]).toEqual(["Fixed", []]);
	});

	test("gives way to the server's latest copy when discarded", async () => {
		const { a, b, settle } = await refusedOnA();
		await b.edit("clients", client, { name: "Theirs" });
		await a.sync();
		a.api.offline = true;
		await settle(a.appStore.discardRefused(a.state().refused[0]));
		expect(a.get("clients", client).name).toBe("Theirs");
		await a.restart();
		expect(a.state().refused).toEqual([]);
	});
});

test("a 413 from the API marks the edit as refused", async () => {
	const { a } = await createDevicePair();
	a.api.intercept = (call, answer) => {
		if (isWrite(call)) throw refusal(413, "too_large");
		return answer();
	};
	await a.add("clients", client);
	expect(a.state()).toMatchObject({ waitingCount: 0, refused: [{ id: client.id }] });
});
