import { buildAccount } from "@halfmoon/api/application/accounts/accounts";
import { getTableStatements } from "@halfmoon/api/infrastructure/book/statements";
import type { RunningServer } from "@halfmoon/api/server";
import {
	collections,
	declarations,
	type Collection,
	type RecordOf,
} from "@halfmoon/domain/records/collections";
import type { OwnerSettings } from "@halfmoon/domain/records/owner";
import { signUpSchema } from "@halfmoon/domain/wire/credentials";

const ROWS_PER_INSERT = 1000;

export interface AccountSeed {
	email: string;
	password: string;
	settings?: Partial<OwnerSettings>;
	records?: { [C in Collection]?: readonly RecordOf<C>[] };
}

/** Creates an account with a book in it, whole or not at all. Answers false if it was there. */
export async function seedAccount(
	{ database }: Pick<RunningServer, "database">,
	{ settings, records = {}, ...credentials }: AccountSeed,
): Promise<boolean> {
	const form = signUpSchema.parse(credentials);
	if (await database.accounts.count({ where: { email: form.email } })) return false;

	const account = { ...(await buildAccount(form)), ...settings };
	// Each row has a stamp of its own, and they lead up to the account's head.
	let stamp = account.head.getTime() - Object.values(records).flat().length;

	await database.sequelize.transaction(async (transaction) => {
		await database.accounts.create(account, { transaction });
		for (const collection of collections) {
			const rows = (records[collection] ?? []).map((record) => ({
				...declarations[collection].schema.parse(record),
				ownerId: account.id,
				stamp: new Date(stamp++),
			}));
			const { buildUpsert, serializeRows } = getTableStatements(
				database.sequelize.model(collection),
			);
			while (rows.length > 0) {
				const bind = [serializeRows(rows.splice(0, ROWS_PER_INSERT))];
				await database.sequelize.query(buildUpsert("$1"), { bind, transaction });
			}
		}
	});
	return true;
}
