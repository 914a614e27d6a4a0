import type { Transaction } from "sequelize";
import { SET_IDLE_TRANSACTION_TIMEOUT } from "../../infrastructure/connectionPool";
import type { Database } from "../../infrastructure/database";
import type { Account } from "../../infrastructure/models/accountModels";

/**
 * Runs `work` with the account's row locked, so that no session is opened concurrently with a
 * password change or a deletion. Returns undefined if no account matches by then.
 */
export function withAccount<T>(
	{ sequelize, accounts, connectionQueue }: Database,
	where: Pick<Account, "id"> | Pick<Account, "email"> | Pick<Account, "id" | "passwordHash">,
	work: (account: Account, transaction: Transaction) => Promise<T>,
): Promise<T | undefined> {
	return connectionQueue.runExclusive(`account/${"id" in where ? where.id : where.email}`, () =>
		sequelize.transaction(async (transaction) => {
			await sequelize.query(`SELECT ${SET_IDLE_TRANSACTION_TIMEOUT}`, { transaction });
			const account = await accounts.findOne({ where, lock: true, transaction });
			return account ? work(account, transaction) : undefined;
		}),
	);
}
