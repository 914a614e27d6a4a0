import { literal, Op } from "sequelize";
import type { ResetConfirm, ResetRequest } from "@halfmoon/domain/wire/credentials";
import { hashSecret, verifySecret } from "../../infrastructure/secretHashing";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../apiError";
import { getExpiryCutoff } from "./lifetimes";
import { withAccount } from "./lock";
import { hashNewPassword, replacePassword } from "./passwords";
import { resetMail } from "./resetMail";
import { digestOf, newResetCode } from "./secrets";

const TRIES_PER_CODE = 5;

/** An unknown email gets a code too, never sent, so that both cases do the same work. */
export async function requestReset(
	{ database, throttle, outbox }: Dependencies,
	address: string,
	{ email, language }: ResetRequest,
): Promise<void> {
	await throttle.consumeAttempt("resetByAddressAndEmail", address, email);
	await throttle.consumeAttempt("resetByEmail", email);

	const code = newResetCode();
	await database.resetCodes.destroy({
		where: { issuedAt: { [Op.lt]: getExpiryCutoff("resetCode") } },
	});
	await database.resetCodes.upsert({
		emailHash: digestOf(email),
		codeHash: await hashSecret(code),
		tries: 0,
		issuedAt: new Date(),
	});
	const isKnown = await database.accounts.count({ where: { email } });
	if (isKnown) outbox.post(resetMail(email, code, language));
}

export async function confirmReset(
	{ database, throttle }: Dependencies,
	address: string,
	{ email, code, password }: ResetConfirm,
): Promise<void> {
	// First, so that a refused password does not cost one of the code's tries.
	const passwordHash = await hashNewPassword(password);

	// The try is counted before it is checked, so parallel guesses get no extra ones.
	const emailHash = digestOf(email);
	const usable = {
		tries: { [Op.lt]: TRIES_PER_CODE },
		issuedAt: { [Op.gte]: getExpiryCutoff("resetCode") },
	};
	const [, [stored]] = await database.resetCodes.update(
		{ tries: literal("tries + 1") },
		{ where: { emailHash, ...usable }, returning: true },
	);
	const isRight = await verifySecret(stored?.codeHash, code);
	if (!stored || !isRight) throw new ApiError("wrong_code");

	const replaced = await withAccount(database, { email }, async (account, transaction) => {
		const where = { emailHash, codeHash: stored.codeHash };
		const wasUnused = await database.resetCodes.destroy({ where, transaction });
		return wasUnused > 0 && replacePassword(database, account, { passwordHash }, transaction);
	});
	if (!replaced) throw new ApiError("wrong_code");
	// The wrong guesses that led to the reset must not hold up the new password.
	await throttle.resetAttempts("signInByAddressAndEmail", address, email);
}
