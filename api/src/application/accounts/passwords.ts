import { hash, verify } from "@node-rs/argon2";
import { dictionary } from "@zxcvbn-ts/language-common";
import { Op, type Transaction } from "sequelize";
import type { PasswordChange } from "@halfmoon/domain/wire/credentials";
import type { Database } from "../../infrastructure/database";
import type { Account, Caller } from "../../infrastructure/models/accountModels";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../apiError";
import { withAccount } from "./lock";
import { digestOf } from "./secrets";

const commonPasswords = new Set(dictionary["passwords-common"]);
// The list leaves out repeats such as 11111111 and 12341234, which are as common as any.
const SHORT_REPEAT = /^(.{1,4})\1+$/u;

export async function hashNewPassword(password: string): Promise<string> {
	if (commonPasswords.has(password.toLowerCase()) || SHORT_REPEAT.test(password)) {
		throw new ApiError("invalid", { fields: { password: "passwordCommon" } });
	}
	return hash(password);
}

/** Takes as long without a stored hash as with one, so the time tells nothing. */
export async function matches(storedHash: string | undefined, secret: string): Promise<boolean> {
	if (storedHash) return verify(storedHash, secret);
	await hash(secret);
	return false;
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
	{ database, throttle }: Dependencies,
	{ ownerId, sessionId }: Caller,
	{ currentPassword, password }: PasswordChange,
): Promise<void> {
	await throttle.spend("passwordChangeBySession", sessionId);
	const replacement = { passwordHash: await hashNewPassword(password), keptSessionId: sessionId };
	const changed = await withAccount(
		database,
		{ id: ownerId },
		async (account, transaction) =>
			(await matches(account.passwordHash, currentPassword)) &&
			replacePassword(database, account, replacement, transaction),
	);
	if (!changed) throw new ApiError("wrong_password");
}
