import { randomUUID } from "node:crypto";
import type { Transaction } from "sequelize";
import type { Interval } from "@halfmoon/domain/calendar/interval";
import { createRestoreNotice } from "@halfmoon/domain/sync/recordConflicts";
import { BookTransaction } from "../infrastructure/book/bookTransaction";
import type { Database } from "../infrastructure/database";
import type { Account } from "../infrastructure/models/accountModels";

/** Records the stamps that the backup lacks, and a notice that tells the owner of the restore. */
async function markBookRestored(
	database: Database,
	{ id, head, stampGaps }: Account,
	transaction: Transaction,
): Promise<void> {
	const book = await BookTransaction.lockBook(database.getOwnerRows(id), transaction);
	if (!book) return;
	const gap = { start: head.toISOString(), end: book.firstStamp.toISOString() };
	await database.accounts.update(
		{ stampGaps: [...stampGaps, gap] },
		{ where: { id }, transaction },
	);
	await book.storeChanges([
		{ before: undefined, after: createRestoreNotice(id, gap, randomUUID()) },
	]);
}

/** Marks the database as restored from a backup. Returns the number of accounts in it. */
export function beginNewEpoch(database: Database): Promise<number> {
	return database.sequelize.transaction(async (transaction) => {
		const everyRow = { where: {}, transaction };
		const epoch = randomUUID();
		const [, accounts] = await database.accounts.update(
			{ epoch },
			{ ...everyRow, returning: true },
		);
		for (const account of accounts) await markBookRestored(database, account, transaction);
		// A backup brings back sessions that have since been ended, and codes since used.
		await database.sessions.destroy(everyRow);
		await database.resetCodes.destroy(everyRow);

		const lastSignUpAt: Date | null = await database.accounts.max("createdAt", { transaction });
		const gap = { epoch, start: lastSignUpAt ?? new Date(0), end: new Date() };
		await database.restoreGaps.create(gap, { transaction });
		return accounts.length;
	});
}

export async function listRestoreGaps(
	database: Database,
	transaction: Transaction,
): Promise<Interval[]> {
	const gaps = await database.restoreGaps.findAll({ order: ["end"], raw: true, transaction });
	return gaps.map(({ start, end }) => ({ start: start.toISOString(), end: end.toISOString() }));
}
