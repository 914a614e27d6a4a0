import { createPutChange } from "@halfmoon/domain/book/changes";
import { buildClient } from "../../domain/test/builders";
import { createApiError } from "../standIns/memoryBook";
import { dropRequests, isWrite, dropReplies, buildList, MINUTE, createDevicePair } from "./harness";

const client = buildClient();
const rejectBadName = ({ name }) => name === "Bad" && { name: "invalid" };

test("offline edits of one record go in one request, and the last one holds", async () => {
	const { a, serverBook } = await createDevicePair({ clients: [client] });
	a.api.offline = true;
	for (const name of ["One", "Two", "Three"]) await a.edit("clients", client, { name });
	a.api.calls.length = 0;
	await a.reconnect();
	expect(a.api.calls.filter(isWrite)).toHaveLength(1);
	expect(serverBook.get("clients", client.id).name).toBe("Three");
	expect(a.state().book.conflicts.size).toBe(0);
});

test.each(["Good", "Bad"])("the reply to edit %s does not settle the next edit", async (name) => {
	const { a, clock, serverBook } = await createDevicePair({ clients: [client] });
	Object.assign(a.api, { delayMs: 1_000, validateRecord: rejectBadName });
	await a.edit("clients", client, { name });
	await clock.pass(500);
	expect(a.callsTo("put")).toHaveLength(1);
	await a.edit("clients", client, { name: "Next" });
	await clock.pass(MINUTE);
	expect(serverBook.get("clients", client.id).name).toBe("Next");
	expect(a.state()).toMatchObject({ waitingCount: 0, rejected: [] });
	expect(a.state().book.conflicts.size).toBe(0);
});

test("the phone adopts the record as the server cleaned it", async () => {
	const { a } = await createDevicePair();
	await a.add("clients", { ...client, name: " Ana   Test " });
	expect([a.get("clients", client).name, a.state().book.conflicts.all()]).toEqual(["Ana Test", []]);
});

test.each([
	["a reply about another record", (reply) => ({ ...reply, id: buildClient().id })],
	["a reply with no record", (reply) => ({ ...reply, record: undefined })],
	["a 404", () => Promise.reject(createApiError(404, "not_found"))],
	["a 429", () => Promise.reject(createApiError(429, "throttled"))],
])("%s leaves the edit in the queue", async (_, forgeReply) => {
	const { a, serverBook } = await createDevicePair();
	const reply = { id: client.id, applied: true, updatedAt: client.updatedAt, record: client };
	a.api.intercept = (call, sendCall) => (isWrite(call) ? forgeReply(reply) : sendCall());
	await a.add("clients", client);
	expect(a.state()).toMatchObject({ waitingCount: 1, rejected: [], offline: true });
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
	expect([a.get("clients", client), a.state().book.conflicts.all()]).toEqual([undefined, []]);
});

test("a pull does not overwrite a queued edit", async () => {
	const { a, b } = await createDevicePair({ clients: [client] });
	a.api.offline = true;
	await b.edit("clients", client, { name: "Theirs" });
	await a.edit("clients", client, { name: "Mine" });
	await b.edit("clients", client, { notes: "Almond" });
	Object.assign(a.api, { offline: false, intercept: dropRequests(isWrite) });
	await a.sync();
	expect(a.get("clients", client)).toMatchObject({ name: "Mine", notes: "Almond" });
});

test.each([1, 100])("%i actions that keep failing block no other", async (count) => {
	const { a, clock, serverBook } = await createDevicePair();
	a.api.intercept = dropRequests(({ args }) => JSON.stringify(args).includes("Stuck"));
	const stuck = buildList(count, () => createPutChange("clients", buildClient({ name: "Stuck" })));
	await a.commit([...stuck, createPutChange("clients", client)], { bulk: true });
	await clock.pass(20_000);
	expect(serverBook.get("clients", client.id)).toBeDefined();
	expect(a.state().waitingCount).toBe(count);
});
