import { setTimeout } from "node:timers/promises";
import type { Logger } from "pino";
import { createOutbox } from "./application/mail";
import { DEFAULT_QUOTA_BYTES } from "./application/sync/quota";
import { ChangeWaiter } from "./application/sync/wait";
import { createThrottle, defaultThrottleLimits, type ThrottleLimits } from "./application/throttle";
import { createApp } from "./http/app";
import { listen } from "./http/listen";
import { openDatabase, type Database } from "./infrastructure/database";
import type { Mailer } from "./infrastructure/mailer";

const DATABASE_CLOSE_TIMEOUT_MS = 1000;

export interface ServerOptions {
	databaseUrl: string;
	mailer: Mailer;
	log: Logger;
	host: string;
	port: number;
	/** The only peers whose X-Forwarded-For is trusted. The default is loopback. */
	trustedProxies?: string[];
	throttleLimits?: ThrottleLimits;
	quotaBytes?: number;
	queryTimeoutMs?: number;
}

export interface RunningServer {
	url: string;
	database: Database;
	/** Finishes the requests and mail under way first. */
	close(): Promise<void>;
}

/** Migrates the database, then serves the API. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
	const {
		log,
		trustedProxies = ["loopback"],
		throttleLimits = defaultThrottleLimits,
		quotaBytes = DEFAULT_QUOTA_BYTES,
	} = options;
	const database = await openDatabase(options.databaseUrl, options.queryTimeoutMs);
	try {
		const outbox = createOutbox(options.mailer, log);
		const throttle = createThrottle(database, throttleLimits);
		const changeWaiter = new ChangeWaiter(database.loadCaller);
		const dependencies = { database, changeWaiter, outbox, throttle, log, quotaBytes };
		const app = createApp(dependencies, trustedProxies);
		const listener = await listen(app, options.host, options.port);
		return {
			url: listener.url,
			database,
			async close() {
				changeWaiter.close();
				await listener.close();
				await outbox.drain();
				// An unresponsive database must not delay the shutdown.
				const timeout = setTimeout(DATABASE_CLOSE_TIMEOUT_MS, undefined, { ref: false });
				await Promise.race([database.sequelize.close(), timeout]);
			},
		};
	} catch (error) {
		await database.sequelize.close();
		throw error;
	}
}
