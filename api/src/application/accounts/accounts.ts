import { randomUUID } from "node:crypto";
import { UniqueConstraintError } from "sequelize";
import { defaultOwnerSettings } from "@halfmoon/domain/records/defaultSettings";
import type { SignIn, SignUp } from "@halfmoon/domain/wire/credentials";
import type { SessionGrant } from "@halfmoon/domain/wire/messages";
import type { Database } from "../../infrastructure/database";
import type { Account, Caller } from "../../infrastructure/models/accountModels";
import { verifySecret } from "../../infrastructure/secretHashing";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../apiError";
import { getExpiryCutoff } from "./lifetimes";
import { withAccount } from "./lock";
import { hashNewPassword } from "./passwords";
import { digestOf } from "./secrets";
import { openSession } from "./sessions";

export async function buildAccount(form: SignUp): Promise<Account> {
	const now = new Date();
	return {
		...defaultOwnerSettings,
		id: randomUUID(),
		email: form.email,
		passwordHash: await hashNewPassword(form.password),
		businessName: form.businessName ?? defaultOwnerSettings.businessName,
		currency: form.currency ?? defaultOwnerSettings.currency,
		createdAt: now,
		updatedAt: now,
		stamp: now,
		head: now,
		epoch: randomUUID(),
		stampGaps: [],
	};
}

export async function signUp(database: Database, form: SignUp): Promise<SessionGrant> {
	const account = await buildAccount(form);
	try {
		return await database.sequelize.transaction(async (transaction) => {
			await database.accounts.create(account, { transaction });
			return openSession(database, account.id, transaction);
		});
	} catch (error) {
		throw error instanceof UniqueConstraintError ? new ApiError("email_taken") : error;
	}
}

export async function signIn(
	{ database, throttle }: Dependencies,
	address: string,
	{ email, password }: SignIn,
): Promise<SessionGrant> {
	await throttle.consumeAttempt("signInByAddressAndEmail", address, email);

	const account = await database.accounts.findOne({ where: { email } });
	const isRight = await verifySecret(account?.passwordHash, password);
	if (!account || !isRight) throw new ApiError("wrong_credentials");

	const { id, passwordHash } = account;
	const grant = await withAccount(database, { id, passwordHash }, (_, transaction) =>
		openSession(database, id, transaction),
	);
	if (!grant) throw new ApiError("wrong_credentials");
	await throttle.resetAttempts("signInByAddressAndEmail", address, email);
	return grant;
}

export async function deleteAccount(
	database: Database,
	{ ownerId, sessionId }: Caller,
): Promise<void> {
	await withAccount(database, { id: ownerId }, async ({ email }, transaction) => {
		const session = await database.sessions.findByPk(sessionId, { transaction });
		if (!session || session.signedInAt < getExpiryCutoff("recentSignIn")) {
			throw new ApiError("sign_in_again");
		}
		const hashes = await database.grants.findAll({
			attributes: ["refreshHash"],
			where: { ownerId },
			raw: true,
			transaction,
		});
		await database.deletedGrants.bulkCreate(hashes, { transaction });
		await database.resetCodes.destroy({ where: { emailHash: digestOf(email) }, transaction });
		await database.getOwnerRows(ownerId).deleteBook(transaction);
		// Every other table cascades from this row.
		await database.accounts.destroy({ where: { id: ownerId }, transaction });
	});
}
