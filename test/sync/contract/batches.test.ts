import { randomUUID } from "node:crypto";
import { batchLimits } from "@halfmoon/domain/wire/actions";
import { buildClient } from "../../../domain/test/builders";
import { buildList } from "../harness";
import {
	backendNames,
	buildAction,
	buildWrite,
	expectApiError,
	getInstantInMinutes,
	setUpBackend,
} from "./support";

const listIds = (records) => records.map(({ id }) => id);

describe.each(backendNames)("%s", (name) => {
	let api, token;
	setUpBackend(name, (account) => ({ api, token } = account));

	test("a batch stops at a rejected action, and applies no part of it", async () => {
		const [first, second, third] = buildList(3, () => buildClient());
		const invalid = { ...buildClient(), name: "" };
		const actions = [buildAction(first), buildAction(second, invalid), buildAction(third)];
		expect(await api.writeBatch(token, actions)).toMatchObject({
			appliedCount: 1,
			error: { code: "invalid", record: { id: invalid.id }, fields: { name: "required" } },
		});
		expect(listIds((await api.sync(token, {})).clients)).toEqual([first.id]);
	});

	test("a batch may hold as many writes as the limit, and no more", async () => {
		const clients = buildList(batchLimits.writes, () => buildClient());
		await expectApiError(
			api.writeBatch(token, [buildAction(...clients, buildClient())]),
			413,
			"too_large",
		);
		expect((await api.writeBatch(token, [buildAction(...clients)])).versions).toHaveLength(
			batchLimits.writes,
		);
	});

	test("a batch names the range of the pull that its reply replaces", async () => {
		const { syncedAt: since } = await api.sync(token, {});
		const { syncedRange } = await api.writeBatch(token, [
			buildAction(buildClient(), buildClient()),
		]);
		expect(syncedRange).toEqual({ since, syncedAt: (await api.sync(token, { since })).syncedAt });
	});

	test("a batch that makes a conflict replaces no pull", async () => {
		const client = buildClient({ notes: "Theirs" });
		await api.put(token, "clients", client);
		const edit = { ...client, notes: "Mine", updatedAt: getInstantInMinutes(0) };
		const write = {
			...buildWrite("clients", edit),
			changedFields: ["notes"],
			base: { notes: null },
		};
		const result = await api.writeBatch(token, [{ id: randomUUID(), writes: [write] }]);
		expect([result.appliedCount, result.syncedRange]).toEqual([1, undefined]);
	});
});
