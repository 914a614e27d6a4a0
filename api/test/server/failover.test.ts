import { Socket } from "node:net";
import { buildClient } from "../../../domain/test/builders";
import { BookTransaction } from "../../src/infrastructure/book/bookTransaction";
import { openDatabase } from "../../src/infrastructure/database";
import { builtApi } from "../support/builtApi";
import { call, eventually, outcomeOf, signUp, times } from "../support/calls";
import { startDatabaseProxy } from "../support/databaseProxy";
import { holdOpen } from "../support/postgres";

const site = builtApi();

let proxy;
beforeEach(async () => void (proxy = await startDatabaseProxy(site.postgres.url)));
afterEach(() => proxy.close());

test("an owner's first retry succeeds after every connection stalled during her write", async () => {
	const server = await site.serve({ DATABASE_URL: proxy.url });
	const ana = await signUp(server);
	const client = buildClient();
	const putClient = () => outcomeOf(ana.send(`PUT /clients/${client.id}`, client));
	// Fills the pool: one transaction that holds the owner's lock, and nine rate-limit queries.
	const lock = await holdOpen(site.postgres, "LOCK clients, throttles");
	const stalledRequests = [
		putClient(),
		...times(9, (index) => {
			const headers = { "x-forwarded-for": `192.0.2.${index}` };
			return outcomeOf(call(server, "POST /auth/login", { headers }));
		}),
	];
	await lock.untilWaiting(10);
	proxy.stallConnections();
	await lock.commit();

	expect(await Promise.all(stalledRequests)).toEqual(times(10, () => "503 unavailable"));
	await eventually(() => server.output.match(/Request failed/g)?.length === 10);
	expect(server.output.match(/"code":"ETIMEDOUT"/g)).toHaveLength(10);
	expect(await outcomeOf(call(server, "GET /health"))).toBe("200");
	expect(await putClient()).toBe("200");
});

test("a connection's inactivity timeout is 10 seconds", async () => {
	const { sequelize } = await openDatabase(site.postgres.url);
	const setSocketTimeout = jest.spyOn(Socket.prototype, "setTimeout");
	await sequelize.authenticate();
	await sequelize.close();
	expect(setSocketTimeout).toHaveBeenCalledWith(10_000, expect.any(Function));
});

test("the idle timeout of a transaction that locks an owner is 10 seconds", async () => {
	const { owner } = await signUp(await site.serve());
	const { sequelize, getOwnerRows } = await openDatabase(site.postgres.url);
	const settings = await sequelize.transaction(async (transaction) => {
		await BookTransaction.lockBook(getOwnerRows(owner.id), transaction);
		return sequelize.query("SHOW idle_in_transaction_session_timeout", {
			plain: true,
			transaction,
		});
	});
	await sequelize.close();
	expect(settings).toEqual({ idle_in_transaction_session_timeout: "10s" });
});

test("SIGTERM stops a process whose connections have stalled and never time out", async () => {
	const server = await site.serve({ DATABASE_URL: proxy.url });
	await call(server, "GET /health");
	proxy.stallConnections();
	proxy.preventTimeouts();
	expect(await server.stop("SIGTERM")).toBe(0);
});

test("a migration may take longer than the query timeout", async () => {
	const lock = await holdOpen(
		site.postgres,
		"SELECT pg_advisory_xact_lock(hashtext('migrations'))",
	);
	const opening = openDatabase(site.postgres.url, 100);
	const slowQueries = `SELECT FROM pg_stat_activity WHERE datname = current_database()
		AND wait_event = 'advisory' AND query_start < now() - interval '500 ms'`;
	await eventually(async () => (await site.postgres.query(slowQueries)).length > 0);
	await lock.commit();

	await (await opening).sequelize.close();
	expect(await site.postgres.query("SELECT FROM owners")).toEqual([]);
});
