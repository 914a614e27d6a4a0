import { MINUTE_MS } from "@halfmoon/domain/calendar/clock";
import type { Clock } from "../clock";
import type { ApiClient } from "./apiClient";
import { hasCode } from "./errors";
import { extractTokens, type Tokens } from "./tokens";

/** Longer than a refresh and a retry take, and shorter than an access token lasts. */
const FRESH_TOKEN_MS = 5 * MINUTE_MS;

export type SessionEndCause = "expiry" | "deletion";

/** Makes a call with the session's token, refreshing it once if the server rejects it. */
export type Authorized = <T>(call: (token: string) => Promise<T>) => Promise<T>;

interface SessionEvents {
	/** Awaited before the new tokens are used, since using them invalidates the old ones. */
	onRefreshed(tokens: Tokens): Promise<void>;
	onEnded(cause: SessionEndCause): void;
}

export function createAuthorizer(
	api: ApiClient,
	clock: Clock,
	initialTokens: Tokens,
	events: SessionEvents,
): Authorized {
	let tokens = initialTokens;
	let pendingRefresh: Promise<void> | null = null;
	let refreshStartedAt = 0;

	function reportSessionEnd(error: unknown): void {
		if (hasCode(error, "account_deleted")) events.onEnded("deletion");
		else if (hasCode(error, "unauthorized")) events.onEnded("expiry");
	}

	async function refreshTokens(): Promise<void> {
		refreshStartedAt = clock.now();
		try {
			const next = extractTokens(await api.refresh(tokens.refreshToken));
			await events.onRefreshed(next);
			tokens = next;
		} catch (error) {
			reportSessionEnd(error);
			throw error;
		}
	}

	async function sendCall<T>(call: (token: string) => Promise<T>, isRetry: boolean): Promise<T> {
		const used = tokens;
		try {
			return await call(used.token);
		} catch (error) {
			const isCurrent = used === tokens;
			// A new token expires unused if the system suspends the app before the retry.
			const mayRefresh = !isRetry || clock.now() - refreshStartedAt > FRESH_TOKEN_MS;
			if (!mayRefresh || !hasCode(error, "unauthorized")) {
				if (isCurrent && !pendingRefresh) reportSessionEnd(error);
				throw error;
			}
			if (isCurrent)
				await (pendingRefresh ??= refreshTokens().finally(() => (pendingRefresh = null)));
			return sendCall(call, true);
		}
	}

	return (call) => sendCall(call, false);
}
