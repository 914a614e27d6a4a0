import type { SessionGrant } from "@halfmoon/domain/wire/messages";
import type { Logger } from "../logger";
import type { SecretStore } from "../platform";
import { parseStoredJson } from "../storage/namespacedStorage";
import { runStorageOperation } from "../storage/storageError";

const SESSION_KEY = "halfmoon.session";
const PENDING_LOGOUTS_KEY = "halfmoon.pendingLogouts";

export interface Tokens {
	ownerId: string;
	token: string;
	refreshToken: string;
}

function isStringList(value: unknown): value is string[] {
	return Array.isArray(value) && value.every((item) => typeof item === "string");
}

function isTokens(value: unknown): value is Tokens {
	const { ownerId, token, refreshToken } = Object(value);
	return isStringList([ownerId, token, refreshToken]);
}

export function extractTokens({ owner, token, refreshToken }: SessionGrant): Tokens {
	return { ownerId: owner.id, token, refreshToken };
}

/** The tokens in the keychain. A failed write rejects with `StorageError`. */
export class TokenStore {
	constructor(
		private readonly secrets: SecretStore,
		private readonly logger: Logger,
	) {}

	readSession(): Promise<Tokens | undefined> {
		return this.readJson(SESSION_KEY, isTokens);
	}

	writeSession(tokens: Tokens): Promise<void> {
		return runStorageOperation(() => this.secrets.set(SESSION_KEY, JSON.stringify(tokens)));
	}

	deleteSession(): Promise<void> {
		return runStorageOperation(() => this.secrets.remove(SESSION_KEY));
	}

	async readPendingLogouts(): Promise<string[]> {
		return (await this.readJson(PENDING_LOGOUTS_KEY, isStringList)) ?? [];
	}

	writePendingLogouts(accessTokens: readonly string[]): Promise<void> {
		return runStorageOperation(() =>
			accessTokens.length > 0
				? this.secrets.set(PENDING_LOGOUTS_KEY, JSON.stringify(accessTokens))
				: this.secrets.remove(PENDING_LOGOUTS_KEY),
		);
	}

	/** An unreadable value counts as missing: Android cannot decrypt one from another device's backup. */
	private async readJson<T>(
		key: string,
		isValid: (value: unknown) => value is T,
	): Promise<T | undefined> {
		try {
			const value = parseStoredJson(await this.secrets.get(key));
			return isValid(value) ? value : undefined;
		} catch (error) {
			this.logger.error(`Reading ${key} from the keychain failed`, error);
			return undefined;
		}
	}
}
