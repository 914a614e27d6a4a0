import { getBackoffMs } from "../backoff";
import type { Clock } from "../clock";
import type { Logger } from "../logger";
import { createMutex, type RunExclusive } from "../mutex";
import type { ApiClient } from "./apiClient";
import { hasCode, isRequestError } from "./errors";
import type { TokenStore } from "./tokens";

interface LogoutQueueDependencies {
	api: ApiClient;
	clock: Clock;
	logger: Logger;
	tokenStore: TokenStore;
}

/**
 * Revokes server sessions that the device no longer uses, retrying across restarts. It stores only
 * access tokens, which `/auth/logout` accepts even after they expire. No method rejects.
 */
export class LogoutQueue {
	private readonly accessTokens = new Set<string>();
	private readonly runExclusiveFlush: RunExclusive = createMutex();
	private readonly runExclusiveWrite: RunExclusive = createMutex();
	private isRetryEnabled = false;
	private failureCount = 0;
	private cancelRetryTimer: (() => void) | undefined;

	constructor(private readonly dependencies: LogoutQueueDependencies) {}

	/** Resolves once the stored tokens are loaded, without waiting for the network. */
	async start(): Promise<void> {
		this.isRetryEnabled = true;
		// Holds the write lock, so that a token that is enqueued meanwhile cannot replace the stored ones.
		await this.runExclusiveWrite(async () => {
			const storedTokens = await this.dependencies.tokenStore.readPendingLogouts();
			for (const accessToken of storedTokens) this.accessTokens.add(accessToken);
		});
		void this.flushTokens();
	}

	stop(): void {
		this.isRetryEnabled = false;
		this.cancelRetryTimer?.();
	}

	/** Resolves once `accessToken` is stored, without waiting for the network. */
	async enqueueToken(accessToken: string): Promise<void> {
		this.accessTokens.add(accessToken);
		await this.persistTokens();
		void this.flushTokens();
	}

	/** Sends every pending logout now, and schedules a retry if one fails. */
	flushTokens(): Promise<void> {
		const { clock, logger } = this.dependencies;
		return this.runExclusiveFlush(async () => {
			this.cancelRetryTimer?.();
			try {
				for (const accessToken of this.accessTokens) await this.revokeSession(accessToken);
				this.failureCount = 0;
			} catch (error) {
				if (!isRequestError(error)) logger.error("Revoking a session failed", error);
				if (!this.isRetryEnabled) return;
				const delayMs = getBackoffMs(++this.failureCount);
				this.cancelRetryTimer = clock.after(delayMs, () => void this.flushTokens());
			}
		});
	}

	private async revokeSession(accessToken: string): Promise<void> {
		try {
			await this.dependencies.api.logout(accessToken);
		} catch (error) {
			const isAlreadyRevoked = hasCode(error, "unauthorized");
			if (!isAlreadyRevoked) throw error;
		}
		this.accessTokens.delete(accessToken);
		await this.persistTokens();
	}

	private async persistTokens(): Promise<void> {
		const { tokenStore, logger } = this.dependencies;
		try {
			await this.runExclusiveWrite(() => tokenStore.writePendingLogouts([...this.accessTokens]));
		} catch (error) {
			logger.error("Storing the pending logouts failed", error);
		}
	}
}
