import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { Client, escapeIdentifier } from "pg";
import { settings } from "@halfmoon/api/settings";
import { SetupError } from "@halfmoon/api/setupError";

const LINUX_SOCKETS = "/var/run/postgresql";
const NO_SUCH_DATABASE = "3D000";

/** DATABASE_URL, or else `halfmoon_dev` on the server that a bare `psql` would reach. */
export function devDatabaseUrl(): string {
	if (process.env.DATABASE_URL) return settings.databaseUrl();

	const { PGHOST, PGPORT = "5432", PGUSER = userInfo().username } = process.env;
	// Linux packages let a user in by name on the socket, but want a password over TCP.
	const hasSocket = existsSync(`${LINUX_SOCKETS}/.s.PGSQL.${PGPORT}`);
	const host = PGHOST ?? (hasSocket ? LINUX_SOCKETS : undefined);
	const url = `postgres://${encodeURIComponent(PGUSER)}@127.0.0.1:${PGPORT}/halfmoon_dev`;
	return host ? `${url}?host=${host}` : url;
}

/** The address of another database on the same server. */
export function siblingUrl(url: string, database: string): string {
	return Object.assign(new URL(url), { pathname: `/${database}` }).href;
}

export async function queryOnce<Row>(url: string, sql: string, values?: unknown[]): Promise<Row[]> {
	const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
	await client.connect();
	try {
		return (await client.query(sql, values)).rows;
	} finally {
		await client.end();
	}
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
	const { host, pathname } = new URL(url);
	const name = decodeURIComponent(pathname.slice(1));
	await queryOnce(url, "SELECT")
		.catch((error: NodeJS.ErrnoException) => {
			if (error.code !== NO_SUCH_DATABASE) throw error;
			return queryOnce(siblingUrl(url, "postgres"), `CREATE DATABASE ${escapeIdentifier(name)}`);
		})
		.catch(({ message, code }: NodeJS.ErrnoException) => {
			throw new SetupError(
				`Can't use PostgreSQL at ${host} (${message || code}). Start it, or set DATABASE_URL to a ` +
					"login that may create databases, such as postgres://user:password@localhost:5432/halfmoon_dev",
			);
		});
}
