import { createLog } from "@halfmoon/api/infrastructure/log";
import { startServer, type RunningServer, type ServerOptions } from "@halfmoon/api/server";
import { createDatabaseIfMissing, devDatabaseUrl } from "./localPostgres";
import { terminalMailbox } from "./terminalMailbox";

/** The real API on a local database, with its mail printed instead of sent. */
export async function startDevServer(
	address: Pick<ServerOptions, "host" | "port">,
): Promise<RunningServer> {
	const databaseUrl = devDatabaseUrl();
	await createDatabaseIfMissing(databaseUrl);
	return startServer({ ...address, databaseUrl, mailer: terminalMailbox, log: createLog("warn") });
}
