import { randomBytes } from "node:crypto";
import {
	createDatabaseIfMissing,
	devDatabaseUrl,
	queryOnce,
	siblingUrl,
} from "../../dev/server/localPostgres";

/** An empty database of its own, on the server that DATABASE_URL names or on the local one. */
export async function createTestDatabase() {
	const name = `halfmoon_test_${randomBytes(6).toString("hex")}`;
	const url = siblingUrl(devDatabaseUrl(), name);
	const onServer = (sql) => queryOnce(siblingUrl(url, "postgres"), sql);
	await createDatabaseIfMissing(url);

	return {
		url,
		name,
		/** Replaces this database with a copy of another, which nobody may be connected to. */
		async copyFrom(original) {
			await this.drop();
			await onServer(`CREATE DATABASE ${name} TEMPLATE ${original.name}`);
		},
		query: (sql, values = undefined) => queryOnce(url, sql, values),
		allowConnections: (allowed) => onServer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${allowed}`),
		dropConnections: () =>
			onServer(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`),
		drop: () => onServer(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
	};
}
