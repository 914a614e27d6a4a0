import { randomUUID } from "node:crypto";
import type { Transaction } from "sequelize";
import type { Interval } from "@halfmoon/domain/calendar/interval";
import type { Database } from "../infrastructure/database";

/** Marks the database as restored from a backup. Returns the number of accounts in it. */
export function beginNewEpoch(database: Database): Promise<number> {
	return database.sequelize.transaction(async (transaction) => {
		const everyRow = { where: {}, transaction };
		const epoch = randomUUID();
		const [accountCount] = await database.accounts.update({ epoch }, everyRow);
		// A backup brings back sessions that have since been ended, and codes since used.
		await database.sessions.destroy(everyRow);
		await database.resetCodes.destroy(everyRow);

		const lastSignUpAt: Date | null = await database.accounts.max("createdAt", { transaction });
		const gap = { epoch, start: lastSignUpAt ?? new Date(0), end: new Date() };
		await database.restoreGaps.create(gap, { transaction });
		return accountCount;
	});
}

export async function listRestoreGaps(
	database: Database,
	transaction: Transaction,
): Promise<Interval[]> {
	const gaps = await database.restoreGaps.findAll({ order: ["end"], raw: true, transaction });
	return gaps.map(({ start, end }) => ({ start: start.toISOString(), end: end.toISOString() }));
}
