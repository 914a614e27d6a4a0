import type { Transaction } from "sequelize";
import type { Database } from "../../infrastructure/database";
import type { Account } from "../../infrastructure/models/accountModels";

/**
 * Runs `work` with the account's row locked, so that no session slips past a password change or
 * a deletion. Answers undefined if no account matches by then.
 */
export function withAccount<T>(
	database: Database,
	where: Pick<Account, "id"> | Pick<Account, "email"> | Pick<Account, "id" | "passwordHash">,
	work: (account: Account, transaction: Transaction) => Promise<T>,
): Promise<T | undefined> {
	return database.sequelize.transaction(async (transaction) => {
		const account = await database.accounts.findOne({ where, lock: true, transaction });
		return account ? work(account, transaction) : undefined;
	});
}
