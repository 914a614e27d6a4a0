import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { isDeviceOffline } from "./actions/device";

const LIST_TABLES = `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`;

/** One statement, so that the tables are read from one snapshot. */
async function dumpTables(postgres) {
	const columns = (await postgres.query(LIST_TABLES)).map(
		({ tablename }) => `(SELECT json_agg(t)::text FROM "${tablename}" t) AS "${tablename}"`,
	);
	const [tables] = await postgres.query(`SELECT ${columns.join(", ")}`);
	return tables;
}

/** One statement, so that foreign keys are checked only after every insert. */
export async function restoreTables(postgres, tables) {
	const inserts = Object.keys(tables).map(
		(name, index) => `insert${index} AS (
			INSERT INTO "${name}" SELECT * FROM json_populate_recordset(NULL::"${name}", $${index + 1})
			ON CONFLICT DO NOTHING)`,
	);
	await postgres.query(`WITH ${inserts.join(", ")} SELECT`, Object.values(tables));
}

/** Saves each device's storage and the server's database, as they are at the end of `day`. */
export async function saveCheckpoint(file, { day, pages, postgres }) {
	const devices = {};
	for (const [name, page] of Object.entries(pages)) {
		const { origins } = await page.context().storageState({ indexedDB: true });
		devices[name] = { storage: origins[0], isOffline: await isDeviceOffline(page) };
	}
	// Read last, so that no device is ahead of the server.
	const tables = await dumpTables(postgres);
	await mkdir(path.dirname(file), { recursive: true });
	await writeFile(file, JSON.stringify({ day, devices, tables }));
}

export async function loadCheckpoint(file) {
	return existsSync(file) ? JSON.parse(await readFile(file, "utf8")) : undefined;
}
