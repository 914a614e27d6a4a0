import { validateRecord } from "@halfmoon/domain/records/validate";
import {
	buildAppointment,
	buildClient,
	buildFollowUpMark,
	buildLine,
	buildService,
} from "../../domain/test/builders";
import { createDevicePair, dropReplies, dropRequests, HOUR, isWrite } from "./harness";

const client = buildClient();
const listConflicts = (phone) => phone.state().book.conflicts.all();

test.each([
	["only the write gets through", dropRequests(({ name }) => name === "sync")],
	["the write's reply is lost", dropReplies(isWrite)],
])("an overwritten value is held in one conflict when %s", async (_, intercept) => {
	const { a, clock, serverBook } = await createDevicePair({ clients: [client] });
	const remoteEdit = {
		...client,
		notes: "Theirs",
		updatedAt: new Date(clock.now() - 1).toISOString(),
	};
	a.api.intercept = (call, sendCall) => {
		if (call === a.callsTo("put")[0]) serverBook.seedRecord("clients", remoteEdit);
		return intercept(call, sendCall);
	};
	await a.edit("clients", client, { notes: "Mine" });
	await a.restart();
	await a.reconnect();
	expect(a.get("clients", client).notes).toBe("Mine");
	expect(listConflicts(a)).toMatchObject([{ record: { notes: "Theirs" } }]);
});

test("an edit that replaces this phone's own, whose reply was lost, makes no conflict", async () => {
	const { a, serverBook } = await createDevicePair({ clients: [client] });
	a.api.intercept = dropReplies(() => true);
	await a.edit("clients", client, { name: "One" });
	a.api.offline = true;
	for (const name of ["Two", "Three"]) await a.edit("clients", client, { name });
	await a.restart();
	await a.reconnect();
	expect(serverBook.get("clients", client.id).name).toBe("Three");
	expect([a.state().waitingCount, listConflicts(a)]).toEqual([0, []]);
});

test("another phone's edit on top of one whose reply was lost makes no conflict", async () => {
	const { a, b } = await createDevicePair({ clients: [client] });
	a.api.intercept = dropReplies(isWrite);
	await a.edit("clients", client, { name: "Ana B" });
	await b.sync();
	await b.edit("clients", client, { name: "Ana C" });
	await a.reconnect();
	expect(a.get("clients", client).name).toBe("Ana C");
	expect([a.state().waitingCount, listConflicts(a)]).toEqual([0, []]);
});

describe("an edit that arrives late", () => {
	/** A edits `record` offline, B edits it later, and A reconnects. Returns A. */
	async function mergeEdits(kind, record, fieldsOnA, fieldsOnB) {
		const { a, b } = await createDevicePair({ [kind]: [record] });
		a.api.offline = true;
		await a.edit(kind, record, fieldsOnA);
		await b.edit(kind, record, fieldsOnB);
		await a.reconnect();
		expect(a.state()).toMatchObject({ waitingCount: 0, rejected: [] });
		return a;
	}

	test("weeks after a later deletion does not bring the client back", async () => {
		const { a, b, clock } = await createDevicePair({ clients: [client] });
		a.api.offline = true;
		await a.edit("clients", client, { notes: "Almond" });
		await b.remove("clients", client);
		clock.skip(21 * 24 * HOUR);
		await a.reconnect();
		await b.sync();
		expect([a.get("clients", client), b.get("clients", client)]).toEqual([undefined, undefined]);
		expect(listConflicts(b)).toMatchObject([{ record: { notes: "Almond" } }]);
	});

	test("keeps its services and price, at the time that the visit was moved to", async () => {
		const visit = buildAppointment({ start: "2027-01-07T10:00Z" });
		const services = [buildLine(buildService({ durationMin: 90, priceCents: 5500 }))];
		const longer = { services, priceCents: 5500, end: "2027-01-07T11:30:00.000Z" };
		const moved = { start: "2027-01-07T12:00:00.000Z", end: "2027-01-07T13:00:00.000Z" };
		const a = await mergeEdits("appointments", visit, longer, moved);
		expect(validateRecord("appointments", a.get("appointments", visit))).toMatchObject({
			value: { ...longer, start: moved.start, end: "2027-01-07T13:30:00.000Z" },
		});
	});

	test("makes no conflict if it differs only in its line ids", async () => {
		const service = buildService({ name: "French" });
		const buildEdit = () => ({ services: [buildLine(service)] });
		const a = await mergeEdits("appointments", buildAppointment(), buildEdit(), buildEdit());
		expect(listConflicts(a)).toEqual([]);
	});

	test("makes no conflict for a follow-up mark", async () => {
		const a = await mergeEdits(
			"followUpMarks",
			buildFollowUpMark(),
			{ until: "2027-03-01" },
			{ until: "2027-04-01" },
		);
		expect(listConflicts(a)).toEqual([]);
	});
});
