import { Client } from "pg";
import { eventually } from "./calls";

/** Every row of every table, by table. */
export async function allRows(postgres) {
	const tables = await postgres.query(
		"SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
	);
	const columns = tables.map(
		({ tablename }) => `(SELECT coalesce(json_agg(t), '[]') FROM ${tablename} t) AS ${tablename}`,
	);
	return (await postgres.query(`SELECT ${columns.join()}`))[0];
}

/** Keeps a transaction open, to stop requests at a known point. */
export async function holdOpen(postgres, sql, values = undefined) {
	const client = new Client(postgres.url);
	await client.connect();
	await client.query("BEGIN");
	await client.query(sql, values);
	const waiting = `SELECT FROM pg_stat_activity
		WHERE datname = current_database() AND wait_event_type = 'Lock'`;
	return {
		untilWaiting: (count = 1) =>
			eventually(async () => (await postgres.query(waiting)).length >= count),
		commit: () => client.query("COMMIT").then(() => client.end()),
		rollBack: () => client.end(),
	};
}

export const lockOwner = (postgres, { owner }) =>
	holdOpen(postgres, "SELECT FROM owners WHERE id = $1 FOR UPDATE", [owner.id]);
