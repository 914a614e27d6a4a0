import type { BookDatabase } from "./database/bookDatabase";
import { retryActions } from "./queue/rejections";

/** The first schema version that merges by field. An older server would overwrite whole records. */
export const MIN_SERVER_SCHEMA_VERSION = 2;

/** Once the server has been updated, sends again the actions that it was too old for. */
export function recordServerSchemaVersion(
	database: BookDatabase,
	serverSchemaVersion: number,
): void {
	if (serverSchemaVersion === database.cursor.serverSchemaVersion) return;
	const { queue } = database;
	database.updateCursor({ serverSchemaVersion });
	retryActions(
		queue,
		queue.listActions().filter(({ error }) => error?.code === "server_outdated"),
	);
}
