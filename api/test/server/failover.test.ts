import { buildClient } from "../../../domain/test/builders";
import { openDatabase } from "../../src/infrastructure/database";
import { builtApi } from "../support/builtApi";
import { call, eventually, outcomeOf, signUp, times } from "../support/calls";
import { startDatabaseProxy } from "../support/databaseProxy";
import { holdOpen } from "../support/postgres";

const site = builtApi();

let proxy;
beforeEach(async () => void (proxy = await startDatabaseProxy(site.postgres.url)));
afterEach(() => proxy.close());

test("serves an owner again within 20 s of every connection stalling during her write", async () => {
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
	const stalledAt = performance.now();
	await lock.commit();

	expect(await Promise.all(stalledRequests)).toEqual(times(10, () => "503 unavailable"));
	expect(await outcomeOf(call(server, "GET /health"))).toBe("200");
	expect(await putClient()).toBe("200");
	expect(performance.now() - stalledAt).toBeLessThan(20_000);
});

test("SIGTERM stops a process whose connections have stalled, before they time out", async () => {
	const server = await site.serve({ DATABASE_URL: proxy.url });
	await call(server, "GET /health");
	proxy.stallConnections();
	const signalledAt = performance.now();
	expect(await server.stop("SIGTERM")).toBe(0);
	expect(performance.now() - signalledAt).toBeLessThan(9_000);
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
