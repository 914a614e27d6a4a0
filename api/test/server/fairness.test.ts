import * as argon2 from "@node-rs/argon2";
import { buildClient, buildService } from "../../../domain/test/builders";
import { KeyedQueue, QueueTimeoutError } from "../../src/infrastructure/keyedQueue";
import { eventually, newEmail, PASSWORD, post, signIn, signUp, times } from "../support/calls";
import { holdOpen, lockOwner } from "../support/postgres";
import { sharedApi } from "../support/sharedApi";

jest.mock("@node-rs/argon2", () => {
	const { hash, verify } = jest.requireActual("@node-rs/argon2");
	const concurrency = { current: 0, peak: 0 };
	const trackConcurrency =
		(operation) =>
		(...args) => {
			concurrency.peak = Math.max(concurrency.peak, ++concurrency.current);
			return operation(...args).finally(() => concurrency.current--);
		};
	return { concurrency, hash: trackConcurrency(hash), verify: trackConcurrency(verify) };
});

const api = sharedApi();
const REQUEST_COUNT = 30;

afterEach(() => jest.restoreAllMocks());

test.each([
	{
		name: "writes",
		takeLock: (ana) => lockOwner(api.postgres, ana),
		sendRequest: (ana) => ana.put("clients", buildClient()),
	},
	{
		name: "refreshes",
		takeLock: (ana) => lockOwner(api.postgres, ana),
		sendRequest: (ana) => ana.refresh(),
	},
	{
		name: "pulls",
		takeLock: () => holdOpen(api.postgres, "LOCK clients"),
		sendRequest: (ana) => ana.pull(),
	},
	{
		name: "sign-in attempts",
		takeLock: () => holdOpen(api.postgres, "LOCK throttles"),
		sendRequest: () => post(api, "login", {}),
	},
])("one caller's blocked $name hold one connection", async ({ takeLock, sendRequest }) => {
	const [ana, bea] = [await signUp(api), await signUp(api)];
	const { mock } = jest.spyOn(api.database.connectionQueue, "runExclusive");
	const lock = await takeLock(ana);
	const requests = times(REQUEST_COUNT, () => sendRequest(ana));
	await eventually(() => mock.calls.length === REQUEST_COUNT);
	await lock.untilWaiting();

	expect(api.database.sequelize.connectionManager.pool.using).toBe(1);
	expect((await bea.put("services", buildService())).applied).toBe(true);
	await lock.commit();
	await Promise.all(requests);
});

test("passwords and reset codes are hashed one at a time", async () => {
	const { email } = await signUp(api);
	const requests = times(3, () => [
		signUp(api),
		signIn(api, email),
		post(api, "login", { email: newEmail(), password: PASSWORD }),
		post(api, "reset", { email: newEmail() }),
	]);
	await Promise.all(requests.flat());
	expect(argon2.concurrency.peak).toBe(1);
});

test.each([
	["creates", () => buildClient()],
	["edits", ({ id }) => ({ id, notes: "Edited" })],
])("a PUT that %s takes six statements", async (_, buildBody) => {
	const ana = await signUp(api);
	const stored = await ana.put("clients", buildClient());
	const query = jest.spyOn(api.database.sequelize, "query");
	await ana.put("clients", buildBody(stored));
	// The token lookup, BEGIN, the lock, one read, one write and COMMIT.
	expect(query).toHaveBeenCalledTimes(6);
});

describe("KeyedQueue", () => {
	test("a failed task does not stop the next", async () => {
		const queue = new KeyedQueue();
		const failed = queue.runExclusive("key", () => Promise.reject(new Error("Failed")));
		const next = queue.runExclusive("key", async () => "done");
		await expect(failed).rejects.toThrow("Failed");
		expect(await next).toBe("done");
	});

	test("a task that has waited over 30 s is not run", async () => {
		const now = jest.spyOn(performance, "now").mockReturnValue(0);
		const queue = new KeyedQueue();
		const task = jest.fn();
		void queue.runExclusive("key", async () => {});
		const result = queue.runExclusive("key", task);
		now.mockReturnValue(30_001);
		await expect(result).rejects.toThrow(QueueTimeoutError);
		expect(task).not.toHaveBeenCalled();
	});
});
