import { randomUUID } from "node:crypto";
import { collections } from "@halfmoon/domain/records/collections";
import { batchLimits } from "@halfmoon/domain/wire/actions";
import { buildClient } from "../../../domain/test/builders";
import { buildAction, buildCreation, buildDeletion, buildEdit } from "../support/actions";
import { minutesFromNow, outcomeOf, signUp, times } from "../support/calls";
import { fullRecord } from "../support/fullRecords";
import { sharedApi } from "../support/sharedApi";

const api = sharedApi();
const buildClientCreation = (fields = {}) =>
	buildCreation("clients", { ...buildClient(), ...fields });

let ana;
beforeEach(async () => void (ana = await signUp(api)));
const postBatch = (actions) => ana.send("POST /sync/batch", { actions });

test("one action stores the settings and every collection, under distinct stamps", async () => {
	const writes = collections.map((kind) => buildCreation(kind, fullRecord(kind)));
	const settings = { kind: "owner", id: ana.owner.id, record: { theme: "dark" } };
	const { versions } = await ana.sendBatch([buildAction(settings, ...writes)]);

	expect(new Set(versions.map(({ stamp }) => stamp)).size).toBe(writes.length + 1);
	expect(await ana.pull()).toMatchObject({ owner: { theme: "dark" }, head: versions.at(-1).stamp });
	expect(await ana.book()).toMatchObject(
		Object.fromEntries(writes.map(({ kind, id, record }) => [`${kind}/${id}`, record])),
	);
});

test("an action sees the earlier actions of its batch", async () => {
	const creation = buildClientCreation();
	const edit = { kind: "clients", id: creation.id, record: { notes: "Edited" } };
	const { versions } = await ana.sendBatch([buildAction(creation), buildAction(edit)]);
	expect(versions).toMatchObject([{ record: { name: creation.record.name, notes: "Edited" } }]);
});

test("one batch deletes a record and restores another of the same collection", async () => {
	const [deleted, restored] = [buildClient(), buildClient({ updatedAt: minutesFromNow(0) })];
	await ana.put("clients", deleted);
	await ana.delete("clients", restored.id, minutesFromNow(-5));
	await ana.sendBatch([
		buildAction(buildDeletion("clients", deleted, minutesFromNow(0))),
		buildAction({ ...buildCreation("clients", restored), base: "deleted" }),
	]);
	expect(await ana.pull()).toMatchObject({ clients: [restored], deleted: [{ id: deleted.id }] });
});

test("an action with one invalid write stores none of its writes", async () => {
	const invalid = buildClientCreation({ name: "" });
	expect(await ana.sendBatch([buildAction(buildClientCreation(), invalid)])).toMatchObject({
		appliedCount: 0,
		versions: [],
		error: { code: "invalid", record: { id: invalid.id }, fields: { name: "required" } },
	});
	expect(await ana.book()).toEqual({});
});

test("a batch stops at its first rejected action", async () => {
	const writes = [{}, { updatedAt: minutesFromNow(60) }, {}].map(buildClientCreation);
	const result = await ana.sendBatch(writes.map((write) => buildAction(write)));
	expect(result).toMatchObject({ appliedCount: 1, error: { code: "clock_ahead" } });
	expect(Object.keys(await ana.book())).toEqual([`clients/${writes[0].id}`]);
});

test("a rejected action can be corrected and sent under the same id", async () => {
	const action = buildAction(buildClientCreation({ name: "" }));
	await ana.sendBatch([action]);
	await ana.sendBatch([{ ...action, writes: [buildClientCreation({ name: "Bea" })] }]);
	expect((await ana.pull()).clients).toMatchObject([{ name: "Bea" }]);
});

test("a repeated batch returns the same versions and stores nothing", async () => {
	const creation = buildClientCreation();
	const edit = buildEdit("clients", creation.record, { name: "Bea" }, minutesFromNow(0));
	const actions = [buildAction(creation), buildAction(edit)];
	const { versions } = await ana.sendBatch(actions);

	expect(await ana.sendBatch(actions)).toMatchObject({ appliedCount: 2, versions });
	expect(await ana.pull()).toMatchObject({ head: versions[0].stamp, conflicts: [] });
});

test.each([
	[batchLimits.writes, "200"],
	[batchLimits.writes + 1, "413 too_large"],
])("a batch of %d writes returns %s", async (count, expected) => {
	const actions = times(count, () => buildAction(buildClientCreation()));
	expect(await outcomeOf(postBatch(actions))).toBe(expected);
});

test("a batch over the byte limit is rejected", async () => {
	const write = buildClientCreation({ notes: "x".repeat(batchLimits.bytes) });
	expect(await outcomeOf(postBatch([buildAction(write)]))).toBe("413 too_large");
});

test.each(["writes", "dependencies"])("%s are counted before any is validated", async (name) => {
	const actions = times(20, () => ({ writes: [], [name]: times(1000, () => ({})) }));
	expect(await outcomeOf(postBatch(actions))).toBe("413 too_large");
});

describe("bad input", () => {
	const write = buildClientCreation();
	const action = buildAction(write);

	test.each([
		["no actions", undefined, "actions"],
		["an action without writes", [buildAction()], "actions.0.writes"],
		["one action id twice", [action, action], "actions"],
		["one record twice in an action", [buildAction(write, write)], "actions.0.writes"],
		["a malformed id", [buildAction({ ...write, id: "42" })], "actions.0.writes.0.id"],
	])("%s rejects the request and names the field", async (_, actions, path) => {
		const { status, body } = await postBatch(actions);
		expect([status, Object.keys(body.fields)]).toEqual([422, [path]]);
	});

	test.each(["owners", "deleted", "constructor"])("the kind %s is invalid", async (kind) => {
		const { error } = await ana.sendBatch([buildAction({ ...write, kind })]);
		expect(error).toEqual({ code: "invalid", fields: { kind: "invalid" } });
	});

	test("the owner's record cannot be deleted", async () => {
		const deletion = { kind: "owner", id: randomUUID(), record: null };
		expect((await ana.sendBatch([buildAction(deletion)])).error.code).toBe("invalid");
		expect((await ana.pull()).owner).toMatchObject(ana.owner);
	});

	test("a conflict lists no unknown field", async () => {
		await ana.delete("clients", write.id);
		await ana.sendBatch([buildAction({ ...write, record: { name: "Bea", "bad\0key": 1 } })]);
		expect((await ana.pull()).conflicts).toMatchObject([{ fields: ["name"] }]);
	});
});
