import { Socket } from "node:net";
import { Sequelize } from "sequelize";

export const DEFAULT_QUERY_TIMEOUT_MS = 10_000;

/**
 * An SQL expression that frees the current transaction's locks if this process freezes or loses its
 * network. It is set per transaction, because PgBouncer passes on no startup or session setting.
 */
export const SET_IDLE_TRANSACTION_TIMEOUT =
	"set_config('idle_in_transaction_session_timeout', '10s', true)";

/** Unlike pg's `query_timeout`, this also covers the rollback and the closing of a connection. */
function createSocket(timeoutMs: number): Socket {
	const socket = new Socket();
	return socket.setTimeout(timeoutMs, () => {
		const error = new Error(`The database connection was inactive for ${timeoutMs} ms.`);
		socket.destroy(Object.assign(error, { code: "ETIMEDOUT" }));
	});
}

/** A connection that is inactive for `queryTimeoutMs` fails and is replaced. Zero means no limit. */
export function createConnectionPool(url: string, queryTimeoutMs: number): Sequelize {
	return new Sequelize(url, {
		logging: false,
		// `updatedAt` is the phone's, and Sequelize's timestamps would overwrite it.
		define: { timestamps: false, underscored: true },
		// An idle connection is closed cleanly before its socket times out.
		pool: { max: 10, acquire: 15_000, idle: DEFAULT_QUERY_TIMEOUT_MS / 2 },
		dialectOptions: {
			connectionTimeoutMillis: 10_000,
			keepAlive: true,
			stream: () => createSocket(queryTimeoutMs),
		},
	});
}
