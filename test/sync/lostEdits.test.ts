import { validateRecord } from "@halfmoon/domain/records/validate";
import {
	buildClient,
	buildFollowUpMark,
	buildLine,
	buildAppointment,
	buildService,
	buildSupply,
} from "../../domain/test/builders";
import { dropRequests, HOUR, isWrite, dropReplies, createDevicePair } from "./harness";

const client = buildClient();
const visit = buildAppointment();
const completed = { status: "completed", completedAt: "2027-01-07T11:00:00.000Z" };
const atNoon = { start: "2027-01-07T12:00:00.000Z", end: "2027-01-07T13:00:00.000Z" };
const isPull = ({ name }) => name === "sync";

/** Phone A is offline. */
async function apart(records = { appointments: [visit], clients: [client] }) {
	const harness = await createDevicePair(records);
	harness.a.api.offline = true;
	return {
		...harness,
		putBack: () => harness.settle(harness.a.appStore.putBack(harness.a.state().lost[0])),
	};
}

/** A edits a record offline, B edits it later, and A reconnects. */
async function beaten(kind, record, mine, theirs) {
	const harness = await apart({ [kind]: [record] });
	await harness.a.edit(kind, record, mine);
	await harness.b.edit(kind, record, theirs);
	await harness.a.reconnect();
	return harness;
}

test.each([
	["all goes well", (_call, answer) => answer()],
	["only the write gets through", dropRequests(isPull)],
	["the write's reply is lost", dropReplies(isWrite)],
])("a note saved over 'completed' is reported and mended when %s", async (_, intercept) => {
	const { a, b, putBack } = await apart();
	await b.edit("appointments", visit, completed);
	await a.edit("appointments", visit, { notes: "Almond" });
	Object.assign(a.api, { offline: false, intercept });
	await a.sync();
	await a.restart();
	await a.reconnect();
	expect(a.state().lost).toMatchObject([{ madeOn: "anotherDevice", fields: ["status"] }]);

	await putBack();
	await b.sync();
	expect(b.get("appointments", visit)).toMatchObject({ ...completed, notes: "Almond" });
	expect([a.state().lost, b.state().lost]).toEqual([[], []]);
});

test("an edit that loses is kept for review until it is dismissed", async () => {
	const { a, settle } = await beaten("clients", client, { notes: "Almond" }, { name: "Ana B" });
	await a.restart();
	expect(a.get("clients", client)).toMatchObject({ name: "Ana B", notes: null });
	expect(a.state().lost).toMatchObject([
		{ madeOn: "thisDevice", fields: ["notes"], lost: { record: { notes: "Almond" } } },
	]);
	await settle(a.appStore.dismissLost(a.state().lost[0]));
	await a.restart();
	expect(a.state().lost).toEqual([]);
});

test("an older edit sent weeks after a deletion does not bring the client back", async () => {
	const { a, b, clock, putBack } = await apart();
	await a.edit("clients", client, { notes: "Almond" });
	await b.remove("clients", client);
	clock.skip(21 * 24 * HOUR);
	await a.reconnect();
	await b.sync();
	expect([a.get("clients", client), b.get("clients", client)]).toEqual([undefined, undefined]);

	await putBack();
	await b.sync();
	expect(b.get("clients", client).notes).toBe("Almond");
});

test("an edit saved over a deletion is reported from the reply alone", async () => {
	const { a, b } = await createDevicePair({ clients: [client] });
	a.api.intercept = dropRequests(isPull);
	await b.remove("clients", client);
	await a.edit("clients", client, { notes: "Almond" });
	expect(a.state().lost).toMatchObject([{ madeOn: "anotherDevice", lost: { record: null } }]);
});

test("putting back refuses to double-book", async () => {
	const { a, putBack } = await beaten("appointments", visit, atNoon, { notes: "Almond" });
	const conflictingAppointment = buildAppointment(atNoon);
	await a.add("appointments", conflictingAppointment);
	expect(await putBack()).toMatchObject({
		ok: false,
		error: { conflictingAppointment: { id: conflictingAppointment.id } },
	});
	expect(a.state().lost).toHaveLength(1);
});

test("lost services come back with their price, at the time the visit was moved to", async () => {
	const services = [buildLine(buildService({ durationMin: 90, priceCents: 5500 }))];
	const longer = { services, priceCents: 5500, end: "2027-01-07T11:30:00.000Z" };
	const { a, putBack } = await beaten("appointments", visit, longer, atNoon);
	await putBack();
	expect(validateRecord("appointments", a.get("appointments", visit))).toMatchObject({
		value: { ...longer, start: atNoon.start, end: "2027-01-07T13:30:00.000Z" },
	});
});

test("a lost recount comes back with its quantity", async () => {
	const [supply, countedAt] = [buildSupply({ quantity: 10 }), "2027-01-07T08:00:00.000Z"];
	const { a, putBack } = await beaten("supplies", supply, { countedAt }, { quantity: 4 });
	await putBack();
	expect(a.get("supplies", supply)).toMatchObject({ quantity: 10, countedAt });
});

describe("nothing is reported", () => {
	test("when both phones did the same thing", async () => {
		const service = buildService({ name: "French" });
		const same = (completedAt) => ({ ...completed, completedAt, services: [buildLine(service)] });
		const { a } = await beaten("appointments", visit, same(atNoon.start), same(atNoon.end));
		expect(a.state()).toMatchObject({ waitingCount: 0, lost: [] });
	});

	test("for a follow-up mark", async () => {
		const edits = [{ until: "2027-03-01" }, { until: "2027-04-01" }];
		const { a } = await beaten("followUpMarks", buildFollowUpMark(), ...edits);
		expect(a.state()).toMatchObject({ waitingCount: 0, lost: [] });
	});

	test("when an edit replaces this phone's own, whose reply was lost", async () => {
		const { a } = await createDevicePair({ clients: [client] });
		a.api.intercept = dropReplies(() => true);
		await a.edit("clients", client, { name: "One" });
		a.api.offline = true;
		for (const name of ["Two", "Three"]) await a.edit("clients", client, { name });
		Object.assign(a.api, { offline: false, intercept: dropRequests(isPull) });
		await a.restart();
		expect(a.state()).toMatchObject({ waitingCount: 0, lost: [] });
	});

	test("when another phone built on an edit whose reply was lost", async () => {
		const { a, b } = await createDevicePair({ clients: [client] });
		a.api.intercept = dropReplies(isWrite);
		await a.edit("clients", client, { name: "Ana B" });
		await b.sync();
		await b.edit("clients", client, { notes: "Almond" });
		await a.reconnect();
		expect(a.state()).toMatchObject({ waitingCount: 0, lost: [] });
	});
});
