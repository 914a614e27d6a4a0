import type { SessionGrant } from "@halfmoon/domain/wire/messages";
import * as z from "zod/mini";
import type { SecretStore } from "../platform";
import { runStorageOperation } from "../storage/storageError";

const SECRET_KEY = "halfmoon.session";

const tokensSchema = z.object({ ownerId: z.string(), token: z.string(), refreshToken: z.string() });

export type Tokens = z.output<typeof tokensSchema>;

export function tokensOf({ owner, token, refreshToken }: SessionGrant): Tokens {
	return { ownerId: owner.id, token, refreshToken };
}

export async function readTokens(secrets: SecretStore): Promise<Tokens | null> {
	try {
		const text = await secrets.get(SECRET_KEY);
		return text ? tokensSchema.parse(JSON.parse(text)) : null;
	} catch {
		// Android cannot decrypt a secret that came from another phone's backup.
		return null;
	}
}

export function keepTokens(secrets: SecretStore, tokens: Tokens): Promise<void> {
	return runStorageOperation(() => secrets.set(SECRET_KEY, JSON.stringify(tokens)));
}

export function forgetTokens(secrets: SecretStore): Promise<void> {
	return runStorageOperation(() => secrets.remove(SECRET_KEY));
}
