import { siblingUrl } from "../../../dev/server/localPostgres";
import { migrations } from "../../src/infrastructure/migrations";
import { builtApi } from "../support/builtApi";
import { outcomeOf, PASSWORD, post, sessionOn, signUp, times } from "../support/calls";
import { allRows, holdOpen } from "../support/postgres";

const site = builtApi();

async function lastWords(settings) {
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
		["TRUSTED_PROXIES", "true"],
		["TRUSTED_PROXIES", "0.0.0.0/0"],
	];
	for (const [name, value] of mistakes) {
		expect(await lastWords({ [name]: value })).toContain(`Set ${name} to`);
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
		const line = await lastWords({ DATABASE_URL });
		expect(line).toContain("DATABASE_URL");
		expect(line).not.toContain("secret");
	}
});

test("a port that is taken ends with one line", async () => {
	expect(await lastWords({ PORT: new URL(site.smtp.url).port })).toContain("change HOST or PORT");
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
	expect(await lastWords({})).toContain("tombstones");
	expect(await allRows(site.postgres)).toEqual({ tombstones: [] });
});
