import { randomUUID } from "node:crypto";
import { collections } from "@halfmoon/domain/records/collections";
import { limits } from "@halfmoon/domain/records/limits";
import { SCHEMA_VERSION } from "@halfmoon/domain/wire/messages";
import {
	buildClient,
	buildLine,
	buildAppointment,
	buildService,
} from "../../../domain/test/builders";
import { minutesFromNow, signUp, times } from "../support/calls";
import { fullRecord, fullSettings } from "../support/fullRecords";
import { allRows } from "../support/postgres";
import { sharedApi } from "../support/sharedApi";

const api = sharedApi();
const [NINE, TEN, ELEVEN] = ["09", "10", "11"].map((hour) => `2024-05-01T${hour}:00:00.000Z`);

let ana;
beforeEach(async () => void (ana = await signUp(api)));
const owned = (record) => ({ ...record, ownerId: ana.owner.id });
const syncFields = { fieldTimes: null, stamp: expect.any(String) };
const replyFields = {
	...syncFields,
	schemaVersion: SCHEMA_VERSION,
	epoch: expect.any(String),
	serverTime: expect.any(String),
};

describe.each(collections)("%s", (collection) => {
	const { id, ...fields } = fullRecord(collection);
	const at = (updatedAt) => ({ id, ...fields, updatedAt });

	test("keeps every field", async () => {
		const record = at(TEN);
		expect(Object.values(record)).not.toContain(null);
		expect(await ana.put(collection, record)).toEqual({
			...replyFields,
			id,
			applied: true,
			updatedAt: TEN,
			record: owned(record),
			replaced: null,
			replacedAt: null,
		});
		expect(await ana.book()).toEqual({ [`${collection}/${id}`]: owned(record) });
	});

	test("a delete takes part in last-write-wins", async () => {
		await ana.put(collection, at(NINE));
		expect(await ana.delete(collection, id, NINE)).toMatchObject({
			applied: false,
			record: at(NINE),
		});
		expect(await ana.delete(collection, id, TEN)).toEqual({
			...replyFields,
			id,
			applied: true,
			updatedAt: TEN,
			record: null,
			replaced: owned(at(NINE)),
			replacedAt: NINE,
		});
		expect(await ana.put(collection, at(TEN))).toMatchObject({ applied: false, record: null });
		expect(await ana.pull()).toMatchObject({
			[collection]: [],
			deleted: [{ collection, id, updatedAt: TEN }],
		});

		expect(await ana.put(collection, at(ELEVEN))).toMatchObject({
			applied: true,
			replaced: null,
			replacedAt: TEN,
		});
		expect(await ana.pull()).toMatchObject({ [collection]: [{ id }], deleted: [] });
	});
});

test("only a strictly newer edit wins, and the reply says what it replaced", async () => {
	const first = buildClient({ updatedAt: TEN });
	await ana.put("clients", first);
	const kept = {
		...replyFields,
		id: first.id,
		applied: false,
		updatedAt: TEN,
		record: owned(first),
		replaced: null,
		replacedAt: null,
	};
	expect(await ana.put("clients", { ...first, name: "Older", updatedAt: NINE })).toEqual(kept);
	expect(await ana.put("clients", { ...first, name: "Tie" })).toEqual(kept);
	expect(await ana.put("clients", { ...first, name: "Newer", updatedAt: ELEVEN })).toMatchObject({
		applied: true,
		record: { name: "Newer" },
		replaced: first,
	});
});

test("of racing edits to one record, the newest stays", async () => {
	const id = randomUUID();
	const edits = times(30, (index) => buildClient({ id, updatedAt: minutesFromNow(-index) }));
	await Promise.all(edits.map((edit) => ana.put("clients", edit)));
	expect((await ana.pull()).clients).toEqual([owned({ ...edits[0], ...syncFields })]);
});

test("a time over five minutes ahead is refused with the server's, and nothing is stored", async () => {
	const client = buildClient({ updatedAt: minutesFromNow(6) });
	for (const { status, body } of [
		await ana.send(`PUT /clients/${client.id}`, client),
		await ana.send(`DELETE /clients/${client.id}?updatedAt=${client.updatedAt}`),
		await ana.send("PUT /account", { theme: "dark", updatedAt: client.updatedAt }),
	]) {
		expect([status, body.code]).toEqual([409, "clock_ahead"]);
		expect(body.serverTime >= ana.owner.createdAt && body.serverTime <= minutesFromNow(0)).toBe(
			true,
		);
	}
	expect(await ana.pull()).toMatchObject({ owner: ana.owner, clients: [], deleted: [] });
	expect((await ana.put("clients", buildClient({ updatedAt: minutesFromNow(4) }))).applied).toBe(
		true,
	);
});

test("an absent field keeps its value, null clears it, and an unknown one is dropped", async () => {
	const client = fullRecord("clients");
	await ana.put("clients", client);
	await ana.put("clients", {
		id: client.id,
		notes: null,
		shoeSize: 38,
		stamp: NINE,
		updatedAt: TEN,
	});
	expect((await ana.pull(TEN)).clients).toEqual([
		owned({
			...client,
			...syncFields,
			notes: null,
			updatedAt: TEN,
			fieldTimes: { default: client.updatedAt, notes: TEN },
		}),
	]);
});

test("a service written from the spec alone, with no updatedAt, saves and saves again", async () => {
	const id = randomUUID();
	const service = { name: "Gel", durationMin: 60, color: null, archived: false, createdAt: NINE };
	await ana.put("services", { ...service, id, priceCents: 3000, updatedAt: minutesFromNow(1) });
	for (const priceCents of [4000, 5000]) {
		const { body } = await ana.send(`PUT /services/${id}`, { ...service, priceCents });
		expect(body).toMatchObject({ id, applied: true, record: { ...service, priceCents } });
	}
	expect(await ana.delete("services", id)).toMatchObject({ applied: true, record: null });
});

test("createdAt defaults to the server's time, not to updatedAt", async () => {
	const { record } = await ana.put("clients", { id: randomUUID(), name: "Bea", updatedAt: NINE });
	expect(Date.parse(record.createdAt)).toBeGreaterThanOrEqual(Date.parse(ana.owner.createdAt));
});

test("the id comes from the path, in either case", async () => {
	const id = randomUUID();
	await ana.send(`PUT /clients/${id.toUpperCase()}`, buildClient());
	expect(Object.keys(await ana.book())).toEqual([`clients/${id}`]);
});

test("a refusal names every field, and leaves the record and the cursor as they were", async () => {
	const client = buildClient();
	await ana.put("clients", client);
	const { syncedAt } = await ana.pull();
	const { status, body } = await ana.send(`PUT /clients/${client.id}`, { name: " ", phone: "abc" });
	expect([status, body.fields]).toEqual([422, { name: "required", phone: "phoneInvalid" }]);
	expect(await ana.pull()).toMatchObject({ clients: [client], syncedAt });
});

test("text that PostgreSQL cannot hold is cleaned, in columns and in JSON", async () => {
	const dirty = "A\u0000na \ud83d";
	const appointment = buildAppointment();
	const services = [{ ...appointment.services[0], nameSnapshot: dirty }];
	await ana.put("appointments", { ...appointment, notes: dirty, services });
	expect(await ana.pull()).toMatchObject({
		appointments: [{ notes: "Ana" }],
		appointmentServices: [{ nameSnapshot: "Ana" }],
	});
});

test("a null JSON field is stored as SQL NULL", async () => {
	const { id } = await ana.put("services", buildService({ supplyUse: null }));
	const sql = "SELECT id FROM services WHERE id = $1 AND supply_use IS NULL";
	expect(await api.postgres.query(sql, [id])).toEqual([{ id }]);
});

test("the largest valid appointment fits in a request", async () => {
	const name = "💅".repeat(limits.nameLength);
	const appointment = fullRecord("appointments", {
		notes: "💅".repeat(limits.notesLength),
		services: times(limits.servicesPerAppointment, () => buildLine(buildService({ name }))),
		supplyUse: times(limits.servicesPerAppointment * limits.suppliesPerService, () => ({
			supplyId: randomUUID(),
			quantity: limits.maxQuantity - 0.001,
		})),
	});
	expect((await ana.put("appointments", appointment)).record).toEqual(owned(appointment));
});

test("a delete erases the personal fields from the database", async () => {
	const client = buildClient({ name: "Zuleika Vanished" });
	await ana.put("clients", client);
	expect(JSON.stringify(await allRows(api.postgres))).toContain(client.name);
	await ana.delete("clients", client.id);
	expect(JSON.stringify(await allRows(api.postgres))).not.toContain(client.name);
});

test("a delete that overtakes its create still wins, in its own collection only", async () => {
	const id = randomUUID();
	await ana.delete("clients", id, NINE);
	await ana.delete("clients", id, ELEVEN);
	expect((await ana.put("clients", buildClient({ id, updatedAt: TEN }))).applied).toBe(false);
	expect((await ana.put("services", buildService({ id, updatedAt: TEN }))).applied).toBe(true);
	expect((await ana.pull()).deleted).toEqual([
		{ collection: "clients", id, updatedAt: ELEVEN, stamp: expect.any(String) },
	]);
});

test("overlaps and unknown references are accepted, and deletes do not cascade", async () => {
	const [first, second] = [buildAppointment(), buildAppointment()];
	await ana.put("appointments", first);
	await ana.put("appointments", second);
	await ana.put("clients", buildClient({ id: first.clientId }));
	await ana.delete("clients", first.clientId);
	await ana.delete("services", first.services[0].serviceId);
	expect(await ana.book()).toMatchObject({
		[`appointments/${first.id}`]: first,
		[`appointments/${second.id}`]: second,
	});
});

test("an appointment's services are replaced as one set, in order", async () => {
	const { id } = await ana.put(
		"appointments",
		buildAppointment({ services: [buildLine(), buildLine()] }),
	);
	const services = times(5, () => buildLine());
	await ana.put("appointments", buildAppointment({ id, services, updatedAt: TEN }));
	expect((await ana.pull()).appointmentServices).toEqual(
		services.map((line) => ({ ...line, appointmentId: id })),
	);
});

describe("PUT /account", () => {
	test("keeps every setting, and loses to a later edit", async () => {
		const updatedAt = minutesFromNow(1);
		const { body } = await ana.send("PUT /account", { ...fullSettings, updatedAt });
		const record = { ...ana.owner, ...fullSettings, updatedAt };
		expect(body).toEqual({
			...replyFields,
			fieldTimes: expect.objectContaining({ default: ana.owner.updatedAt, theme: updatedAt }),
			id: record.id,
			applied: true,
			updatedAt,
			record,
			replaced: ana.owner,
			replacedAt: ana.owner.updatedAt,
		});

		await ana.send("PUT /account", { theme: "light", updatedAt: TEN });
		expect((await ana.pull()).owner).toEqual({
			...record,
			fieldTimes: body.fieldTimes,
			stamp: body.stamp,
		});
	});

	test("changes nothing but settings", async () => {
		const row = "SELECT email, created_at, password_hash, epoch FROM owners WHERE id = $1";
		const before = await api.postgres.query(row, [ana.owner.id]);
		const { body } = await ana.send("PUT /account", {
			id: randomUUID(),
			email: "other@halfmoon.test",
			createdAt: NINE,
			passwordHash: "x",
			epoch: randomUUID(),
			theme: "dark",
		});
		expect(body.record).toEqual({ ...ana.owner, theme: "dark", updatedAt: body.updatedAt });
		expect(await api.postgres.query(row, [ana.owner.id])).toEqual(before);
	});

	test("checks a setting against the stored ones", async () => {
		const { body } = await ana.send("PUT /account", { workStart: "19:00" });
		expect(body.fields).toEqual({ workEnd: "endBeforeStart" });
	});
});
