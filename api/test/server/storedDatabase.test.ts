import { readFileSync } from "node:fs";
import { join } from "node:path";
import { buildClient } from "../../../domain/test/builders";
import { startTestApi } from "../../../test/support/api";
import { outcomeOf, post, signIn } from "../support/calls";

// Each fixture is a `pg_dump --inserts` and the pages that the API served from that database.
// Fixtures are immutable: a release that changes the schema adds a new pair.
const FIXTURE_NAMES = ["database-1", "database-2"];

const readFixture = (fileName) => readFileSync(join(__dirname, "fixtures", fileName), "utf8");

/** Row order is unspecified, except among one appointment's services, which the stable sort keeps. */
function sortLists(page) {
	const getSortKey = (row) => row.appointmentId ?? row.id;
	const sortRows = (rows) => rows.toSorted((a, b) => getSortKey(a).localeCompare(getSortKey(b)));
	return Object.fromEntries(
		Object.entries(page).map(([key, value]) => [
			key,
			Array.isArray(value) ? sortRows(value) : value,
		]),
	);
}

describe.each(FIXTURE_NAMES)("%s after migration", (name) => {
	const { dumpedAt, accounts } = JSON.parse(readFixture(`${name}.json`));
	const [account] = accounts;
	let api;

	beforeEach(async () => {
		api = await startTestApi({ initialSql: readFixture(`${name}.sql`) });
	});
	afterEach(() => api.close());

	test.each(accounts)("serves the whole book of $email", async ({ email, password, page }) => {
		const session = await signIn(api, email, password);
		expect(sortLists(await session.pull())).toMatchObject(sortLists(page));
	});

	test("merges an edit into a stored record and keeps its other fields", async () => {
		const session = await signIn(api, account.email, account.password);
		const [{ updatedAt, stamp, ...client }] = account.page.clients;
		await session.put("clients", { id: client.id, notes: "Edited" });
		const [stored] = (await session.pull(account.page.syncedAt)).clients;
		expect(stored).toMatchObject({
			...client,
			notes: "Edited",
			fieldTimes: { default: updatedAt },
		});
	});

	test("counts the stored records toward the quota", async () => {
		const sql = "SELECT stored_bytes::int AS bytes FROM owners WHERE email = $1";
		const [{ bytes }] = await api.postgres.query(sql, [account.email]);
		const pageBytes = JSON.stringify(account.page).length;
		expect(bytes).toBeGreaterThan(pageBytes * 0.8);
		expect(bytes).toBeLessThan(pageBytes * 1.5);
	});

	test("accepts a stored refresh token", async () => {
		const fixtureAgeMinutes = (Date.now() - Date.parse(dumpedAt)) / 60_000;
		await api.letTimePass(account.email, -fixtureAgeMinutes);
		const reply = post(api, "refresh", { refreshToken: account.refreshToken });
		expect(await outcomeOf(reply)).toBe("200");
	});

	test("continues from a stored sync cursor", async () => {
		const session = await signIn(api, account.email, account.password);
		const client = buildClient();
		await session.put("clients", client);
		const expected = { clients: [client], deleted: [], epoch: account.page.epoch };
		expect(await session.pull(account.page.syncedAt)).toMatchObject(expected);
	});
});
