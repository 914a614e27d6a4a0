import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Collection } from "@halfmoon/domain/records/collections";
import type { Page } from "@halfmoon/domain/wire/messages";
import type { ApiClient } from "../api/apiClient";
import type { Authorized } from "../api/authorizer";
import { hasCode } from "../api/errors";
import { readWriteResult, type Answer } from "./replies";
import type { Version } from "./versions";

/** The server, as one session's sync sees it. */
export interface Remote {
	pull(since: Instant | null): Promise<Page>;
	write(version: Version): Promise<Answer>;
}

export function createRemote(
	api: ApiClient,
	authorized: Authorized,
	onReached: (reached: boolean) => void,
): Remote {
	async function call<T>(request: (token: string) => Promise<T>): Promise<T> {
		try {
			const result = await authorized(request);
			onReached(true);
			return result;
		} catch (error) {
			onReached(hasCode(error, "invalid", "too_large", "clock_ahead"));
			throw error;
		}
	}

	return {
		pull: (since) => call((token) => api.sync(token, since)),
		write: (version) =>
			call(async (token) => {
				const { kind, id, record, updatedAt } = version;
				const result = await (record
					? api.put(token, kind, record)
					: api.delete(token, kind as Collection, id, updatedAt));
				return readWriteResult(version, result);
			}),
	};
}
