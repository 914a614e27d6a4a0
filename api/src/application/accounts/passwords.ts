import { dictionary } from "@zxcvbn-ts/language-common";
import { Op, type Transaction } from "sequelize";
import type { PasswordChange } from "@halfmoon/domain/wire/credentials";
import type { Database } from "../../infrastructure/database";
import type { Account, Caller } from "../../infrastructure/models/accountModels";
import { hashSecret, verifySecret } from "../../infrastructure/secretHashing";
import { ApiError } from "../apiError";
import { withAccount } from "./lock";
import { digestOf } from "./secrets";

const commonPasswords = dictionary["passwords-common"];
// The list leaves out repeats such as 11111111 and 12341234, which are as common as any.
const SHORT_REPEAT = /^(.{1,4})\1+$/u;

export async function hashNewPassword(password: string): Promise<string> {
	if (commonPasswords.includes(password.toLowerCase()) || SHORT_REPEAT.test(password)) {
		throw new ApiError("invalid", { fields: { password: "passwordCommon" } });
	}
	return hashSecret(password);
}

/** Also ends whatever was let in before: any reset code, and all sessions but the one kept. */
export async function replacePassword(
	database: Database,
	{ id, email }: Account,
	{ passwordHash, keptSessionId }: { passwordHash: string; keptSessionId?: string },
	transaction: Transaction,
): Promise<true> {
	const others = { ownerId: id, ...(keptSessionId && { id: { [Op.ne]: keptSessionId } }) };
	await database.accounts.update({ passwordHash }, { where: { id }, transaction });
	await database.sessions.destroy({ where: others, transaction });
	await database.resetCodes.destroy({ where: { emailHash: digestOf(email) }, transaction });
	return true;
}

export async function changePassword(
	database: Database,
	{ ownerId, sessionId }: Caller,
	{ currentPassword, password }: PasswordChange,
): Promise<void> {
	const replacement = { passwordHash: await hashNewPassword(password), keptSessionId: sessionId };
	// Verified before the row is locked, because a hash may wait in the queue.
	const stored = await database.accounts.findByPk(ownerId);
	const isCorrect = await verifySecret(stored?.passwordHash, currentPassword);
	if (!stored || !isCorrect) throw new ApiError("wrong_password");

	const changed = await withAccount(
		database,
		{ id: ownerId, passwordHash: stored.passwordHash },
		(account, transaction) => replacePassword(database, account, replacement, transaction),
	);
	if (!changed) throw new ApiError("wrong_password");
}
