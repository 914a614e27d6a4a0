import type { ApiClient } from "./apiClient";
import { hasCode } from "./errors";
import { tokensOf, type Tokens } from "./tokens";

export type SessionEnd = "expiry" | "deletion";

/** Makes a call with the session's token, refreshing it once if the server turns it down. */
export type Authorized = <T>(call: (token: string) => Promise<T>) => Promise<T>;

interface SessionEvents {
	/** Awaited before the new tokens are used, since using them retires the old ones. */
	onRefreshed(tokens: Tokens): Promise<void>;
	onEnded(cause: SessionEnd): void;
}

export function createAuthorizer(api: ApiClient, first: Tokens, events: SessionEvents): Authorized {
	let tokens = first;
	let refreshing: Promise<void> | null = null;

	function endIfTurnedAway(error: unknown): void {
		if (hasCode(error, "account_deleted")) events.onEnded("deletion");
		else if (hasCode(error, "unauthorized")) events.onEnded("expiry");
	}

	async function refresh(): Promise<void> {
		try {
			const next = tokensOf(await api.refresh(tokens.refreshToken));
			await events.onRefreshed(next);
			tokens = next;
		} catch (error) {
			endIfTurnedAway(error);
			throw error;
		}
	}

	async function attempt<T>(call: (token: string) => Promise<T>, mayRefresh: boolean): Promise<T> {
		const used = tokens;
		try {
			return await call(used.token);
		} catch (error) {
			const isCurrent = used === tokens;
			if (!mayRefresh || !hasCode(error, "unauthorized")) {
				if (isCurrent && !refreshing) endIfTurnedAway(error);
				throw error;
			}
			if (isCurrent) await (refreshing ??= refresh().finally(() => (refreshing = null)));
			return attempt(call, false);
		}
	}

	return (call) => attempt(call, true);
}
