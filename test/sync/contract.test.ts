import { randomUUID } from "node:crypto";
import { collections } from "@halfmoon/domain/records/collections";
import { batchLimits } from "@halfmoon/domain/wire/actions";
import { SCHEMA_VERSION } from "@halfmoon/domain/wire/messages";
import { buildClient, buildLine, buildAppointment, builders } from "../../domain/test/builders";
import { createHttpApi } from "../../mobile/src/services/api/httpApi";
import { createMemoryApi } from "../standIns/memoryApi";
import { createMemoryServer } from "../standIns/memoryServer";
import { startTestApi } from "../support/api";
import { ANA, buildList, MINUTE } from "./harness";

const NEW_PASSWORD = "a quite different phrase";
const inMinutes = (minutes) => new Date(Date.now() + minutes * MINUTE).toISOString();
const expectApiError = (call, status, code, details = {}) =>
	expect(call).rejects.toMatchObject({ name: "ApiError", status, code, ...details });
const buildWrite = (kind, record) => ({ kind, id: record.id, updatedAt: record.updatedAt, record });
const buildAction = (...clients) => ({
	id: randomUUID(),
	writes: clients.map((client) => buildWrite("clients", client)),
});
const listIds = (records) => records.map(({ id }) => id);

const backends = {
	"the stand-in": async () => {
		const server = createMemoryServer();
		return {
			api: createMemoryApi(server),
			codeFor: server.codeFor,
			expireTokens: server.expireTokens,
			restore: (email) => server.bookOf(email).backUp()(),
		};
	},
	"the real API": async () => {
		const server = await startTestApi();
		return {
			...server,
			api: createHttpApi(server.url),
			expireTokens: (email) => server.letTimePass(email, 16),
			restore: server.beginNewEpoch,
		};
	},
};

describe.each(Object.keys(backends))("%s", (name) => {
	let backend, api, login, grant, token;

	beforeAll(async () => {
		backend = await backends[name]();
		({ api } = backend);
	});
	afterAll(() => backend.close?.());
	beforeEach(async () => {
		login = { ...ANA, email: `${randomUUID()}@halfmoon.test` };
		grant = await api.signup({ ...login, businessName: "Luna", currency: "eur" });
		({ token } = grant);
	});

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

	test("sign-up and sign-in refuse what they must", async () => {
		await expectApiError(
			api.signup({ ...login, email: login.email.toUpperCase() }),
			409,
			"email_taken",
		);
		await expectApiError(api.signup({ email: "ana", password: "short" }), 422, "invalid", {
			fields: { email: "emailInvalid", password: "passwordLength" },
		});
		await expectApiError(api.login({ ...login, password: "wrong" }), 401, "wrong_credentials");
		await expectApiError(
			api.login({ ...login, email: "nobody@halfmoon.test" }),
			401,
			"wrong_credentials",
		);
		expect((await api.login(login)).owner).toEqual(grant.owner);
	});

	test.each(collections)("%s are put, pulled and deleted", async (kind) => {
		const record = builders[kind]();
		const { services, ...listed } = record;
		const [{ id }, updatedAt] = [record, inMinutes(0)];
		expect(await api.put(token, kind, record)).toMatchObject({
			id,
			applied: true,
			record,
			replaced: null,
			replacedAt: null,
		});
		const first = await api.sync(token, {});
		expect(first[kind]).toMatchObject([listed]);

		expect(await api.delete(token, kind, { id, updatedAt })).toMatchObject({
			applied: true,
			updatedAt,
			record: null,
			replaced: record,
		});
		expect(await api.sync(token, { since: first.syncedAt })).toMatchObject({
			owner: null,
			[kind]: [],
			deleted: [{ collection: kind, id, updatedAt }],
		});
	});

	test("the owner's settings change, and her email does not", async () => {
		const edit = { ...grant.owner, theme: "dark", email: "x@y.test", updatedAt: inMinutes(1) };
		expect((await api.put(token, "owner", edit)).record).toEqual({ ...edit, email: login.email });
	});

	test("only a strictly newer write wins, over a tombstone too", async () => {
		const client = buildClient({ updatedAt: inMinutes(-9) });
		const deletedAt = inMinutes(-5);
		const write = (updatedAt) => api.put(token, "clients", { ...client, name: "Other", updatedAt });
		await api.put(token, "clients", client);
		for (const updatedAt of [client.updatedAt, inMinutes(-20)]) {
			expect(await write(updatedAt)).toMatchObject({
				applied: false,
				record: client,
				replaced: null,
			});
		}
		await api.delete(token, "clients", { id: client.id, updatedAt: deletedAt });
		expect(await write(inMinutes(-7))).toMatchObject({ record: null, updatedAt: deletedAt });
		expect(await write(inMinutes(0))).toMatchObject({ applied: true, replacedAt: deletedAt });
	});

	test("an absent field keeps its value and null clears it", async () => {
		const { notes, ...client } = buildClient({ notes: "Almond", phone: "555 0100" });
		await api.put(token, "clients", { ...client, notes });
		const edit = { ...client, phone: null, updatedAt: inMinutes(0) };
		expect((await api.put(token, "clients", edit)).record).toMatchObject({ notes, phone: null });
	});

	test("an appointment's services are one ordered set", async () => {
		const { id } = (await api.put(token, "appointments", buildAppointment())).record;
		const services = buildList(3, () => buildLine());
		await api.put(
			token,
			"appointments",
			buildAppointment({ id, services, updatedAt: inMinutes(0) }),
		);
		expect((await api.sync(token, {})).appointmentServices).toEqual(
			services.map((line) => ({ ...line, appointmentId: id })),
		);
	});

	test("an invalid record and a clock ahead are refused", async () => {
		const write = (fields) => api.put(token, "clients", { ...buildClient(), ...fields });
		await expectApiError(write({ name: "" }), 422, "invalid", { fields: { name: "required" } });
		await expectApiError(write({ updatedAt: inMinutes(6) }), 409, "clock_ahead", {
			serverTime: expect.any(String),
		});
		expect(await write({ updatedAt: inMinutes(4) })).toMatchObject({ applied: true });
	});

	test("a long pull comes in pages, in the order of arrival", async () => {
		const ids = buildList(501, () => randomUUID());
		for (const [index, id] of ids.entries())
			await api.delete(token, "clients", { id, updatedAt: inMinutes(-index) });
		const first = await api.sync(token, {});
		const second = await api.sync(token, { since: first.syncedAt });
		expect([first.total, first.hasMore, second.hasMore]).toEqual([502, true, false]);
		expect(new Set([...first.deleted, ...second.deleted].map(({ id }) => id))).toEqual(
			new Set(ids),
		);
		expect(second.deleted.map(({ id }) => id).sort()).toEqual(ids.slice(-2).sort());
		expect((await api.sync(token, { since: second.syncedAt })).deleted).toEqual([]);
	});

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
		const edit = { ...client, notes: "Mine", updatedAt: inMinutes(0) };
		const write = {
			...buildWrite("clients", edit),
			changedFields: ["notes"],
			base: { notes: null },
		};
		const result = await api.writeBatch(token, [{ id: randomUUID(), writes: [write] }]);
		expect([result.appliedCount, result.syncedRange]).toEqual([1, undefined]);
	});

	test("datedFrom and datedBefore divide the book between them", async () => {
		const boundary = "2026-12-01T00:00:00.000Z";
		const [old, recent] = ["2026-11-30T23:59Z", boundary].map((start) =>
			buildAppointment({ start }),
		);
		for (const appointment of [old, recent]) await api.put(token, "appointments", appointment);
		const { id } = await api.delete(token, "clients", {
			id: randomUUID(),
			updatedAt: inMinutes(0),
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

	test("a refresh token works until its successor is used", async () => {
		await backend.expireTokens(login.email);
		await expectApiError(api.sync(token, {}), 401, "unauthorized");
		await api.refresh(grant.refreshToken);
		const second = await api.refresh(grant.refreshToken);
		const third = await api.refresh(second.refreshToken);
		await api.sync(third.token, {});
		await expectApiError(api.refresh(grant.refreshToken), 401, "unauthorized");
		await expectApiError(api.sync(third.token, {}), 401, "unauthorized");
	});

	test("logout ends its session, even with an expired token", async () => {
		await backend.expireTokens(login.email);
		await api.logout(token);
		await expectApiError(api.refresh(grant.refreshToken), 401, "unauthorized");
	});

	test("a password change ends the other sessions", async () => {
		const other = await api.login(login);
		const change = (currentPassword) =>
			api.changePassword(token, { currentPassword, password: NEW_PASSWORD });
		await expectApiError(change("wrong"), 403, "wrong_password");
		await change(login.password);
		await api.sync(token, {});
		await expectApiError(api.sync(other.token, {}), 401, "unauthorized");
	});

	test("a reset code works once", async () => {
		const { email } = login;
		await api.requestReset({ email });
		const request = { email, code: backend.codeFor(email), password: NEW_PASSWORD };
		await api.confirmReset(request);
		await api.login({ email, password: NEW_PASSWORD });
		await expectApiError(api.confirmReset(request), 403, "wrong_code");
		await expectApiError(api.sync(token, {}), 401, "unauthorized");
	});

	test("a deleted account's other devices learn of it when they refresh", async () => {
		await api.deleteAccount((await api.login(login)).token);
		await expectApiError(api.sync(token, {}), 401, "unauthorized");
		await expectApiError(api.refresh(grant.refreshToken), 401, "account_deleted");
	});
});
