import type { Logger } from "pino";
import { createOutbox, type Mailer } from "./application/mail";
import { ChangeWaiter } from "./application/sync/wait";
import { defaultThrottleLimits, type ThrottleLimits } from "./application/throttle";
import { createApp } from "./http/app";
import { listen } from "./http/listen";
import { openDatabase, type Database } from "./infrastructure/database";
import { postgresThrottle } from "./infrastructure/postgresThrottle";

export interface ServerOptions {
	databaseUrl: string;
	mailer: Mailer;
	log: Logger;
	host: string;
	port: number;
	/** The only peers whose X-Forwarded-For is believed. */
	trustedProxies?: string[];
	throttleLimits?: ThrottleLimits;
}

export interface RunningServer {
	url: string;
	database: Database;
	/** Finishes the requests and mail under way first. */
	close(): Promise<void>;
}

/** Migrates the database, then serves the API. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
	const { log, trustedProxies = [], throttleLimits = defaultThrottleLimits } = options;
	const database = await openDatabase(options.databaseUrl);
	try {
		const outbox = createOutbox(options.mailer, log);
		const throttle = postgresThrottle(database.sequelize, throttleLimits);
		const changeWaiter = new ChangeWaiter(database.loadCaller);
		const app = createApp({ database, changeWaiter, outbox, throttle, log }, trustedProxies);
		const listener = await listen(app, options.host, options.port);
		return {
			url: listener.url,
			database,
			async close() {
				changeWaiter.close();
				await listener.close();
				await outbox.drain();
				await database.sequelize.close();
			},
		};
	} catch (error) {
		await database.sequelize.close();
		throw error;
	}
}
