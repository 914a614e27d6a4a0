import { hash, randomBytes, randomInt } from "node:crypto";
import { RESET_CODE_LENGTH } from "@halfmoon/domain/wire/credentials";

export function newToken(): string {
	return randomBytes(32).toString("base64url");
}

export function newResetCode(): string {
	return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, "0");
}

/** A quick hash to look rows up by. Passwords and codes can be guessed, and take argon2. */
export function digestOf(text: string): string {
	return hash("sha256", text, "base64url");
}
