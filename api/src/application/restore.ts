import { randomUUID } from "node:crypto";
import type { Database } from "../infrastructure/database";

/** Tells every phone that the database went back in time. Answers the number of accounts. */
export function beginNewEpoch(database: Database): Promise<number> {
	return database.sequelize.transaction(async (transaction) => {
		const everyRow = { where: {}, transaction };
		const [accounts] = await database.accounts.update({ epoch: randomUUID() }, everyRow);
		// A backup brings back sessions that have since been ended, and codes since used.
		await database.sessions.destroy(everyRow);
		await database.resetCodes.destroy(everyRow);
		return accounts;
	});
}
