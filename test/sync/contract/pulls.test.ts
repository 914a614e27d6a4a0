import { randomUUID } from "node:crypto";
import { collections } from "@halfmoon/domain/records/collections";
import { SCHEMA_VERSION } from "@halfmoon/domain/wire/messages";
import { buildClient, buildAppointment } from "../../../domain/test/builders";
import { buildList } from "../harness";
import { backendNames, buildAction, getInstantInMinutes, setUpBackend } from "./support";

describe.each(backendNames)("%s", (name) => {
	let backend, api, login, grant, token;
	setUpBackend(name, (account) => ({ backend, api, login, grant, token } = account));

	test("a new account holds only its owner", async () => {
		expect(grant.owner).toMatchObject({ email: login.email, currency: "EUR", workStart: "09:00" });
		expect(await api.sync(token, {})).toEqual({
			...Object.fromEntries(collections.map((kind) => [kind, []])),
			owner: { ...grant.owner, fieldTimes: null, stamp: expect.any(String) },
			appointmentServices: [],
			deleted: [],
			hasMore: false,
			total: 1,
			schemaVersion: SCHEMA_VERSION,
			stampGaps: [],
			head: expect.any(String),
			syncedAt: expect.any(String),
			serverTime: expect.any(String),
			epoch: expect.any(String),
		});
	});

	test("a long pull comes in pages, in the order of arrival", async () => {
		const ids = buildList(501, () => randomUUID());
		for (const [index, id] of ids.entries())
			await api.delete(token, "clients", { id, updatedAt: getInstantInMinutes(-index) });
		const first = await api.sync(token, {});
		const second = await api.sync(token, { since: first.syncedAt });
		expect([first.total, first.hasMore, second.hasMore]).toEqual([502, true, false]);
		expect(new Set([...first.deleted, ...second.deleted].map(({ id }) => id))).toEqual(
			new Set(ids),
		);
		expect(second.deleted.map(({ id }) => id).sort()).toEqual(ids.slice(-2).sort());
		expect((await api.sync(token, { since: second.syncedAt })).deleted).toEqual([]);
	});

	test("datedFrom and datedBefore divide the book between them", async () => {
		const boundary = "2026-12-01T00:00:00.000Z";
		const [old, recent] = ["2026-11-30T23:59Z", boundary].map((start) =>
			buildAppointment({ start }),
		);
		for (const appointment of [old, recent]) await api.put(token, "appointments", appointment);
		const { id } = await api.delete(token, "clients", {
			id: randomUUID(),
			updatedAt: getInstantInMinutes(0),
		});
		expect(await api.sync(token, { datedFrom: boundary })).toMatchObject({
			owner: grant.owner,
			appointments: [{ id: recent.id }],
			deleted: [],
		});
		expect(await api.sync(token, { datedBefore: boundary })).toMatchObject({
			owner: null,
			appointments: [{ id: old.id }],
			deleted: [{ id }],
		});
	});

	test("a page ends at maxBytes", async () => {
		await api.writeBatch(token, [
			buildAction(...buildList(20, () => buildClient({ notes: "x".repeat(2_000) }))),
		]);
		const page = await api.sync(token, { maxBytes: 10_000 });
		expect(page.hasMore).toBe(true);
		expect(JSON.stringify(page).length).toBeLessThan(12_000);
	});

	test("a write ends a long poll", async () => {
		const pendingPoll = api.waitForChanges(token, (await api.sync(token, {})).syncedAt);
		await api.put(token, "clients", buildClient());
		expect(await pendingPoll).toMatchObject({ hasChanges: true });
	});

	test("a restore changes the epoch", async () => {
		const { epoch, syncedAt } = await api.sync(token, {});
		await backend.restore(login.email);
		expect((await api.sync((await api.login(login)).token, { since: syncedAt })).epoch).not.toBe(
			epoch,
		);
	});
});
