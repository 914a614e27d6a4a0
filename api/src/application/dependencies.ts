import type { Logger } from "pino";
import type { Database } from "../infrastructure/database";
import type { Outbox } from "./mail";
import type { ChangeWaiter } from "./sync/wait";
import type { Throttle } from "./throttle";

export interface Dependencies {
	database: Database;
	changeWaiter: ChangeWaiter;
	outbox: Outbox;
	throttle: Throttle;
	log: Logger;
	/** The storage quota of each account. */
	quotaBytes: number;
}
