import { queryOnce, siblingUrl } from "../../../dev/server/localPostgres";
import { buildClient } from "../../../domain/test/builders";
import { migrations } from "../../src/infrastructure/migrations";
import { builtApi } from "../support/builtApi";
import { outcomeOf, PASSWORD, post, sessionOn, signUp, times } from "../support/calls";
import { allRows, holdOpen } from "../support/postgres";

const site = builtApi();

async function readStartupError(settings) {
	const running = site.run("main.js", settings);
	expect(await running.exitCode).toBe(1);
	expect(running.output).toMatch(/^.+\n$/);
	return running.output;
}

test("a missing or mistaken setting ends with one line that names it", async () => {
	const mistakes = [
		["DATABASE_URL", undefined],
		["DATABASE_URL", "localhost:5432"],
		["SMTP_URL", ""],
		["MAIL_FROM", undefined],
		["PORT", "http"],
		["ACCOUNT_QUOTA_MB", "2GB"],
		["TRUSTED_PROXIES", "true"],
		["TRUSTED_PROXIES", "0.0.0.0/0"],
	];
	for (const [name, value] of mistakes) {
		expect(await readStartupError({ [name]: value })).toContain(`Set ${name} to`);
	}
});

test("a database that cannot be used ends with one line, without its password", async () => {
	await site.smtp.close();
	const closedPort = new URL(site.smtp.url).port;
	for (const DATABASE_URL of [
		`postgres://halfmoon:secret@127.0.0.1:${closedPort}/halfmoon`,
		`postgres://halfmoon:secret%@127.0.0.1:${closedPort}/halfmoon`,
		siblingUrl(site.postgres.url, `${site.postgres.name}_missing`),
	]) {
		const line = await readStartupError({ DATABASE_URL });
		expect(line).toContain("DATABASE_URL");
		expect(line).not.toContain("secret");
	}
});

test.each([
	["DateStyle", "SQL, DMY", "DateStyle is 'SQL, DMY'"],
	["default_transaction_isolation", "repeatable read", "isolation is 'repeatable read'"],
	["default_transaction_isolation", "serializable", "isolation is 'serializable'"],
	["default_transaction_read_only", "on", "transaction_read_only is 'on'"],
])("a database with %s = %s ends with one line that names it", async (name, value, expected) => {
	await site.postgres.query(`ALTER DATABASE ${site.postgres.name} SET ${name} = '${value}'`);
	expect(await readStartupError({})).toContain(expected);
});

test("a LATIN1 database ends with one line that names its encoding", async () => {
	await site.postgres.drop();
	await queryOnce(
		siblingUrl(site.postgres.url, "postgres"),
		`CREATE DATABASE ${site.postgres.name} ENCODING 'LATIN1' LOCALE 'C' TEMPLATE template0`,
	);
	expect(await readStartupError({})).toContain("server_encoding is 'LATIN1'");
});

test.each([
	[undefined, 2],
	["none", 1],
	["10.0.0.0/8", 1],
])("TRUSTED_PROXIES=%s counts two forwarded addresses as %d", async (TRUSTED_PROXIES, expected) => {
	const server = await site.serve({ TRUSTED_PROXIES });
	for (const address of ["192.0.2.1", "192.0.2.2"]) {
		await post(server, "signup", {}, { "x-forwarded-for": address });
	}
	expect(await site.postgres.query("SELECT FROM throttles")).toHaveLength(expected);
});

test("ACCOUNT_QUOTA_MB sets the quota", async () => {
	const ana = await signUp(await site.serve({ ACCOUNT_QUOTA_MB: "0.003" }));
	const putClient = () => ana.put("clients", buildClient({ notes: "x".repeat(2000) }));
	await putClient();
	await expect(putClient()).rejects.toThrow("quota_exceeded");
});

test("a port that is taken ends with one line", async () => {
	expect(await readStartupError({ PORT: new URL(site.smtp.url).port })).toContain(
		"change HOST or PORT",
	);
});

test("two processes that start at once migrate once, and share sessions and throttles", async () => {
	const gate = await holdOpen(site.postgres, "CREATE TABLE migrations (name text PRIMARY KEY)");
	const starting = Promise.all(times(2, () => site.serve({ TRUSTED_PROXIES: "::1, 127.0.0.0/8" })));
	await gate.untilWaiting(2);
	await gate.rollBack();
	const servers = await starting;
	expect((await allRows(site.postgres)).migrations).toEqual(
		migrations.map(({ name }) => ({ name })),
	);

	const ana = await signUp(servers[0]);
	const refreshed = await sessionOn(servers[1], ana).refresh();
	expect(await ana.isLive()).toBe(true);
	await refreshed.send("POST /auth/logout");
	expect(await ana.isLive()).toBe(false);

	const signIn = (server, password, address) =>
		outcomeOf(
			post(server, "login", { email: ana.email, password }, { "x-forwarded-for": address }),
		);
	await Promise.all(times(10, (index) => signIn(servers[index % 2], "guess", "192.0.2.1")));
	expect(await signIn(servers[0], PASSWORD, "192.0.2.1")).toBe("429 throttled");
	expect(await signIn(servers[0], PASSWORD, "192.0.2.2")).toBe("200");
});

test("a migration that fails leaves the database as it was", async () => {
	await site.postgres.query("CREATE TABLE tombstones (id integer)");
	expect(await readStartupError({})).toContain("tombstones");
	expect(await allRows(site.postgres)).toEqual({ tombstones: [] });
});
