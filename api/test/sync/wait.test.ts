import { LONG_POLL_MS } from "@halfmoon/domain/wire/pullQuery";
import { buildClient } from "../../../domain/test/builders";
import { ChangeWaiter } from "../../src/application/sync/wait";
import { builtApi } from "../support/builtApi";
import { eventually, outcomeOf, sessionOn, signUp, times } from "../support/calls";
import { sharedApi, withSecondServer } from "../support/sharedApi";

/** A new account's head is its creation time. */
const waitForChanges = (session) => session.send(`GET /sync/wait?since=${session.owner.createdAt}`);

afterEach(() => jest.restoreAllMocks());

describe("in one process", () => {
	const api = sharedApi();

	/** Returns the pending replies, once `server` has twice read all their heads in one query. */
	async function startWaiting(server, sessions) {
		const { mock } = jest.spyOn(server.database.callers, "findAll");
		const replies = sessions.map((session) => waitForChanges(sessionOn(server, session)));
		const coversAll = ([{ where }]) => where.tokenHash.length === sessions.length;
		await eventually(() => mock.calls.filter(coversAll).length >= 2);
		return replies;
	}

	test("returns at once if the head has already moved", async () => {
		const ana = await signUp(api);
		await ana.put("clients", buildClient());
		const findAll = jest.spyOn(api.database.callers, "findAll");
		expect((await waitForChanges(ana)).body.hasChanges).toBe(true);
		expect(findAll).toHaveBeenCalledTimes(1);
	});

	test("30 waiters of three owners share one query and hold no connection", async () => {
		const owners = await Promise.all(times(3, () => signUp(api)));
		const replies = await startWaiting(
			api,
			times(30, (index) => owners[index % 3]),
		);
		await eventually(() => api.database.sequelize.connectionManager.pool.using === 0);

		for (const owner of owners) await owner.put("clients", buildClient());
		const results = (await Promise.all(replies)).map(({ body }) => body.hasChanges);
		expect(results).toEqual(times(30, () => true));
	});

	test("ends on sign-out, and not on a rejected write or another owner's", async () => {
		const [ana, bea] = [await signUp(api), await signUp(api)];
		await bea.put("clients", buildClient());
		await ana.send(`PUT /clients/${ana.owner.id}`, { name: "" });
		const [reply] = await startWaiting(api, [ana]);
		await ana.send("POST /auth/logout");
		expect(await outcomeOf(reply)).toBe("401 unauthorized");
	});

	test("ends with a reply on shutdown", async () => {
		const ana = await signUp(api);
		let reply;
		await withSecondServer(api, async (server) => {
			[reply] = await startWaiting(server, [ana]);
		});
		expect(await reply).toMatchObject({ status: 200, body: { hasChanges: false } });
	});
});

describe("across two processes", () => {
	const site = builtApi();

	test("a write through one wakes a waiter on the other", async () => {
		const [writer, waiter] = await Promise.all([site.serve(), site.serve()]);
		const ana = await signUp(writer);
		const reply = waitForChanges(sessionOn(waiter, ana));
		const finishedLookups = `SELECT FROM pg_stat_activity
			WHERE datname = current_database() AND state = 'idle' AND query LIKE '%"callers"%'`;
		await eventually(async () => (await site.postgres.query(finishedLookups)).length > 0);

		await ana.put("clients", buildClient());
		expect((await reply).body.hasChanges).toBe(true);
	});
});

describe("ChangeWaiter", () => {
	const caller = { head: new Date(0), tokenHash: "hash" };
	const since = caller.head.toISOString();

	test("times out while nothing changes", async () => {
		const now = jest.spyOn(performance, "now").mockReturnValue(0);
		const waiter = new ChangeWaiter(async () => caller);
		const result = waiter.waitForChanges(caller, since, new AbortController().signal);
		now.mockReturnValue(LONG_POLL_MS);
		expect((await result).hasChanges).toBe(false);
	});

	test("stops querying once the client disconnects", async () => {
		const loadCaller = jest.fn(async () => caller);
		const connection = new AbortController();
		const result = new ChangeWaiter(loadCaller).waitForChanges(caller, since, connection.signal);
		connection.abort();
		await result;
		expect(loadCaller).not.toHaveBeenCalled();
	});
});
