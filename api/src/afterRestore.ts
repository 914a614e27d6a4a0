import { beginNewEpoch } from "./application/restore";
import { openDatabase } from "./infrastructure/database";
import { settings } from "./settings";
import { exitWith } from "./setupError";

async function runAfterRestore(): Promise<void> {
	// No query timeout: single statements cover every account and session.
	const database = await openDatabase(settings.databaseUrl(), 0);
	const accounts = await beginNewEpoch(database);
	await database.sequelize.close();
	console.log(
		`Accounts restored: ${accounts}. Phones will sign in and send what the backup lacks.`,
	);
}

runAfterRestore().catch(exitWith);
