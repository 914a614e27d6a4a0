import { randomUUID } from "node:crypto";
import { buildClient } from "../../../domain/test/builders";
import { DEFAULT_QUOTA_BYTES } from "../../src/application/sync/quota";
import { getStoredBytes } from "../../src/infrastructure/book/storedBytes";
import { buildAction, buildCreation, buildDeletion, sendWrite } from "../support/actions";
import { minutesFromNow, outcomeOf, signUp, times } from "../support/calls";
import { fullRecord } from "../support/fullRecords";
import { sharedApi } from "../support/sharedApi";

const api = sharedApi();
const client = buildClient({ notes: "x".repeat(1000) });

let ana;
beforeEach(async () => {
	ana = await signUp(api);
	await ana.put("clients", client);
});

const setUsage = (bytes) =>
	api.postgres.query("UPDATE owners SET stored_bytes = $2 WHERE id = $1", [ana.owner.id, bytes]);
const putClient = (record) => outcomeOf(ana.send(`PUT /clients/${record.id}`, record));

test("the default quota is three times 200,000 visits with three small records each", () => {
	const getBytes = (kind) => getStoredBytes({ record: fullRecord(kind) });
	const bookBytes = 200_000 * (getBytes("appointments") + 3 * getBytes("stockMovements"));
	expect(DEFAULT_QUOTA_BYTES).toBeGreaterThan(3 * bookBytes);
});

test("usage follows creations, edits and deletions", async () => {
	const { id } = await ana.put("clients", buildClient());
	await ana.delete("clients", id);
	await ana.put("clients", { id: client.id, notes: "Short" });

	const sql = "SELECT stored_bytes::int AS bytes FROM owners WHERE id = $1";
	const recordBytes = getStoredBytes({ record: { ...client, notes: "Short" } });
	const bytes = recordBytes + getStoredBytes({ record: null });
	expect(await api.postgres.query(sql, [ana.owner.id])).toEqual([{ bytes }]);
});

test("a batch applies the actions that fit", async () => {
	await setUsage(DEFAULT_QUOTA_BYTES - 2 * getStoredBytes({ record: buildClient() }));
	const actions = times(3, () => buildAction(buildCreation("clients", buildClient())));
	const result = await ana.sendBatch(actions);
	expect(result).toMatchObject({ appliedCount: 2, error: { code: "quota_exceeded" } });
	expect((await ana.pull()).clients).toHaveLength(3);
});

test("tombstones for unknown ids cannot grow without limit", async () => {
	await setUsage(2 * DEFAULT_QUOTA_BYTES);
	expect(await outcomeOf(ana.send(`DELETE /clients/${randomUUID()}`))).toBe("403 quota_exceeded");
	expect((await ana.delete("clients", client.id)).applied).toBe(true);
});

describe("at the quota", () => {
	beforeEach(() => setUsage(DEFAULT_QUOTA_BYTES));

	test.each([
		["a new record", buildClient()],
		["a longer note", { id: client.id, notes: "x".repeat(1001) }],
	])("%s is rejected, and the book stays readable", async (_, record) => {
		expect(await putClient(record)).toBe("403 quota_exceeded");
		expect((await ana.pull()).clients).toMatchObject([client]);
	});

	test.each([999, 1000])("replacing a note of 1,000 characters with %d applies", async (length) => {
		expect(await putClient({ id: client.id, notes: "y".repeat(length) })).toBe("200");
	});

	test("a deletion frees space for a rejected action", async () => {
		const actions = [buildAction(buildCreation("clients", buildClient()))];
		expect((await ana.sendBatch(actions)).appliedCount).toBe(0);
		await ana.delete("clients", client.id);
		expect((await ana.sendBatch(actions)).versions).toHaveLength(1);
	});

	test("deleting a record that never reached the server applies", async () => {
		expect((await ana.delete("clients", randomUUID())).applied).toBe(true);
	});

	test("a deletion that makes a conflict applies", async () => {
		await sendWrite(ana, buildDeletion("clients", { ...client, notes: null }, minutesFromNow(0)));
		expect(await ana.pull()).toMatchObject({ clients: [], conflicts: [{ recordId: client.id }] });
	});

	test("another owner is unaffected", async () => {
		expect((await (await signUp(api)).put("clients", client)).applied).toBe(true);
	});
});
