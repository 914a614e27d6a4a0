import { randomUUID } from "node:crypto";
import { buildAppointment, buildClient, buildLine } from "../../../domain/test/builders";
import { buildEdit, sendWrite } from "../support/actions";
import { signUp } from "../support/calls";
import { sharedApi } from "../support/sharedApi";

const api = sharedApi();
const [NINE, TEN] = ["2024-05-01T09:00:00.000Z", "2024-05-01T10:00:00.000Z"];
const PHONE = "202 555 0100";
const client = buildClient({ notes: "Original" });
const earlierNote = buildEdit("clients", client, { notes: "Earlier" }, NINE);
const laterNote = buildEdit("clients", client, { notes: "Later" }, TEN);
const laterPhone = buildEdit("clients", client, { phone: PHONE }, TEN);

let ana;
beforeEach(async () => {
	ana = await signUp(api);
	await ana.put("clients", client);
});

describe.each([
	["in time order", (writes) => writes],
	["in reverse order", (writes) => writes.toReversed()],
])("two writes that arrive %s", (_, orderWrites) => {
	test("with edit, to different fields, both apply without a conflict", async () => {
		for (const write of orderWrites([earlierNote, laterPhone])) await sendWrite(ana, write);
		const fieldTimes = { default: client.updatedAt, notes: NINE, phone: TEN };
		expect(await ana.pull()).toMatchObject({
			clients: [{ notes: "Earlier", phone: PHONE, updatedAt: TEN, fieldTimes }],
			conflicts: [],
		});
	});

	test("with edit, to one field, keep the later value and a conflict with the other", async () => {
		for (const write of orderWrites([earlierNote, laterNote])) await sendWrite(ana, write);
		expect(await ana.pull()).toMatchObject({
			clients: [{ notes: "Later" }],
			conflicts: [{ recordId: client.id, fields: ["notes"], record: { notes: "Earlier" } }],
		});
	});

	test("without edit, as whole records, win and lose whole", async () => {
		for (const { record } of orderWrites([earlierNote, laterPhone])) {
			await ana.put("clients", record);
		}
		expect(await ana.pull()).toMatchObject({ clients: [laterPhone.record], conflicts: [] });
	});

	test("without edit, with different fields, both apply", async () => {
		const bodies = [
			{ id: client.id, notes: "Earlier", updatedAt: NINE },
			{ id: client.id, phone: PHONE, updatedAt: TEN },
		];
		for (const body of orderWrites(bodies)) await ana.put("clients", body);
		expect((await ana.pull()).clients).toMatchObject([{ notes: "Earlier", phone: PHONE }]);
	});

	test("to an appointment's start and services give an end computed from both", async () => {
		const original = buildAppointment({ clientId: client.id, start: "2024-06-01T10:00Z" });
		await ana.put("appointments", original);
		const move = { start: "2024-06-01T14:00:00.000Z", end: "2024-06-01T15:00:00.000Z" };
		const extension = { services: [buildLine(), buildLine()], end: "2024-06-01T12:00:00.000Z" };
		const writes = [
			buildEdit("appointments", original, move, NINE),
			buildEdit("appointments", original, extension, TEN),
		];
		for (const write of orderWrites(writes)) await sendWrite(ana, write);
		expect((await ana.pull()).appointments).toMatchObject([
			{ start: move.start, end: "2024-06-01T16:00:00.000Z" },
		]);
	});
});

test("a write whose conflict cannot be stored is rolled back, and its retry stores both", async () => {
	const actionId = randomUUID();
	await sendWrite(ana, earlierNote);
	await api.postgres.query("ALTER TABLE conflicts ADD CONSTRAINT fail CHECK (false) NOT VALID");
	const failure = await sendWrite(ana, laterNote, actionId);
	await api.postgres.query("ALTER TABLE conflicts DROP CONSTRAINT fail");
	expect(failure.code).toBe("unavailable");
	expect(await ana.pull()).toMatchObject({ clients: [{ notes: "Earlier" }], conflicts: [] });

	await sendWrite(ana, laterNote, actionId);
	expect(await ana.pull()).toMatchObject({
		clients: [{ notes: "Later" }],
		conflicts: [{ actionId }],
	});
});

describe("action ids", () => {
	test("a repeated action does not recreate a conflict that was resolved", async () => {
		const actionId = randomUUID();
		await sendWrite(ana, laterNote);
		await sendWrite(ana, earlierNote, actionId);
		const { stamp } = await ana.delete("conflicts", (await ana.pull()).conflicts[0].id);

		expect((await sendWrite(ana, earlierNote, actionId)).record.notes).toBe("Later");
		expect(await ana.pull()).toMatchObject({ conflicts: [], head: stamp });
	});

	test("two owners can use the same one", async () => {
		const actionId = randomUUID();
		await sendWrite(ana, laterNote, actionId);
		expect((await sendWrite(await signUp(api), laterNote, actionId)).applied).toBe(true);
	});

	test.each([
		["are kept for 90 days", 120, "1 day", 90],
		["are limited to the latest 100,000", 100_010, "1 second", 100_000],
	])("%s", async (_, count, spacing, expected) => {
		await api.postgres.query(
			`INSERT INTO applied_actions (owner_id, id, applied_at)
			SELECT $1, gen_random_uuid(), now() - (age - 0.5) * $3::interval
			FROM generate_series(1, $2::int) AS age`,
			[ana.owner.id, count, spacing],
		);
		await ana.refresh();
		const sql = "SELECT count(*)::int FROM applied_actions WHERE owner_id = $1";
		expect(await api.postgres.query(sql, [ana.owner.id])).toEqual([{ count: expected }]);
	});
});
