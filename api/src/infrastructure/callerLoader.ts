import DataLoader from "dataloader";
import type { AccountModels, Caller } from "./models/accountModels";

export type CallerLoader = (tokenHash: string) => Promise<Caller | undefined>;

/**
 * Batches the token lookups of one event-loop iteration into one query. Nothing is cached: each
 * query starts after its requests arrived, so it sees every earlier logout and write.
 */
export function createCallerLoader(callers: AccountModels["callers"]): CallerLoader {
	const loader = new DataLoader<string, Caller | undefined>(
		async (tokenHashes) => {
			const rows = await callers.findAll({ where: { tokenHash: [...tokenHashes] }, raw: true });
			const rowsByHash = new Map(rows.map((row) => [row.tokenHash, row]));
			return tokenHashes.map((tokenHash) => rowsByHash.get(tokenHash));
		},
		{ cache: false, batchScheduleFn: setImmediate },
	);
	return (tokenHash) => loader.load(tokenHash);
}
