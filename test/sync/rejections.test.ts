import { createPutChange, createRemoveChange } from "@halfmoon/domain/book/changes";
import { buildAppointment, buildClient } from "../../domain/test/builders";
import { createApiError } from "../standIns/memoryBook";
import { createDevicePair, isWrite, MINUTE } from "./harness";

const client = buildClient();

/** The server rejects the name "Bad" from phone A. */
async function createRejectingPair() {
	const harness = await createDevicePair({ clients: [client] });
	const { a, settle } = harness;
	a.api.validateRecord = ({ name }) => name === "Bad" && { name: "invalid" };
	const discardEdit = () => settle(a.appStore.discardRejectedEdit(a.state().rejected[0]));
	return { ...harness, discardEdit };
}

describe("a rejected edit", () => {
	let a, b, clock, serverBook, discardEdit;
	beforeEach(async () => {
		({ a, b, clock, serverBook, discardEdit } = await createRejectingPair());
		await a.edit("clients", client, { name: "Bad" });
	});

	test("is not resent but stays in the book, through pulls and restarts", async () => {
		expect(a.state().offline).toBe(false);
		await b.edit("clients", client, { notes: "Theirs" });
		await clock.pass(MINUTE);
		await a.restart();
		expect(a.state()).toMatchObject({
			waitingCount: 0,
			rejected: [{ kind: "clients", id: client.id, fieldErrors: { name: "invalid" } }],
		});
		expect(a.get("clients", client)).toMatchObject({ name: "Bad", notes: "Theirs" });
		expect(a.api.calls.filter(isWrite)).toHaveLength(1);
	});

	test("is sent again once fixed", async () => {
		await a.edit("clients", client, { name: "Fixed" });
		expect([serverBook.get("clients", client.id).name, a.state().rejected]).toEqual(["Fixed", []]);
	});

	test.each([
		["Sync now", () => a.sync()],
		["an unchanged Save", () => a.edit("clients", client, {})],
	])("is sent again by %s", async (_, resendEdit) => {
		a.api.validateRecord = () => undefined;
		await resendEdit();
		expect([serverBook.get("clients", client.id).name, a.state().rejected]).toEqual(["Bad", []]);
	});

	test("is replaced by the server's latest copy when discarded", async () => {
		await b.edit("clients", client, { name: "Theirs" });
		await a.sync();
		a.api.offline = true;
		await discardEdit();
		expect(a.get("clients", client).name).toBe("Theirs");
		await a.restart();
		expect(a.state()).toMatchObject({ waitingCount: 0, rejected: [] });
	});
});

test.each([
	[
		"earlier and later edits of other fields",
		[{ notes: "Allergic" }, { name: "Bad" }, { phone: "555 0199" }],
		{ name: client.name, notes: "Allergic", phone: "555 0199" },
	],
	["an earlier edit of the same field", [{ name: "Good" }, { name: "Bad" }], { name: "Good" }],
	[
		"the valid fields of the same edit",
		[{ name: "Bad", notes: "Allergic" }],
		{ name: client.name, notes: "Allergic" },
	],
])("discarding keeps %s", async (_, edits, expected) => {
	const { a, serverBook, discardEdit } = await createRejectingPair();
	a.api.offline = true;
	for (const fields of edits) await a.edit("clients", client, fields);
	await a.reconnect();
	await discardEdit();
	expect(serverBook.get("clients", client.id)).toMatchObject(expected);
	expect(a.get("clients", client)).toMatchObject(expected);
	expect(a.state()).toMatchObject({ waitingCount: 0, rejected: [] });
});

test("one rejected record holds back its whole action until it is discarded", async () => {
	const { a, serverBook, discardEdit } = await createRejectingPair();
	const valid = buildClient();
	await a.commit([
		createPutChange("clients", valid),
		createPutChange("clients", buildClient({ name: "Bad" })),
	]);
	expect(serverBook.get("clients", valid.id)).toBeUndefined();
	await discardEdit();
	expect(serverBook.get("clients", valid.id)).toBeDefined();
});

test("a 413 from the API rejects the edit", async () => {
	const { a } = await createDevicePair();
	a.api.intercept = (call, sendCall) => {
		if (isWrite(call)) throw createApiError(413, "too_large");
		return sendCall();
	};
	await a.add("clients", client);
	expect(a.state()).toMatchObject({ waitingCount: 0, rejected: [{ id: client.id }] });
});

test("correcting a rejected new client also sends the booking made for her meanwhile", async () => {
	const { a, serverBook } = await createRejectingPair();
	const newClient = buildClient({ name: "Bad" });
	const booking = buildAppointment({ clientId: newClient.id, start: "2027-02-03T10:00Z" });
	await a.add("clients", newClient);
	await a.add("appointments", booking);
	await a.edit("clients", newClient, { name: "Fixed" });
	expect(a.state().rejected).toEqual([]);
	expect(serverBook.get("appointments", booking.id)).toMatchObject({ clientId: newClient.id });
});

test("an edit that would bring back a deleted client shows her before it is accepted", async () => {
	const { a, b } = await createRejectingPair();
	const booking = buildAppointment({ clientId: client.id, start: "2027-02-03T10:00Z" });
	a.api.validateRecord = () => ({ start: "invalid" });
	await a.add("appointments", booking);
	await b.remove("clients", client);
	a.api.offline = true;
	await a.edit("appointments", booking, { notes: "Chrome" });
	expect(a.get("clients", client)).toMatchObject({ name: client.name });
});

test("discarding the edit of a deleted client sends the rest of its action", async () => {
	const { a, b, serverBook, discardEdit } = await createRejectingPair();
	const booking = buildAppointment({ clientId: client.id, start: "2027-02-03T10:00Z" });
	const newClient = buildClient();
	await b.add("appointments", booking);
	a.api.offline = true;
	await b.commit([
		createRemoveChange("clients", client.id),
		createRemoveChange("appointments", booking.id),
	]);
	await a.commit([
		createPutChange("clients", { ...client, name: "Bad" }),
		createPutChange("clients", newClient),
	]);
	await a.reconnect();
	await discardEdit();
	expect(a.state().rejected).toEqual([]);
	expect(serverBook.get("clients", newClient.id)).toMatchObject({ name: newClient.name });
});
