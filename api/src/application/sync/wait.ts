import { setTimeout } from "node:timers/promises";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { WaitResult } from "@halfmoon/domain/wire/messages";
import { LONG_POLL_MS } from "@halfmoon/domain/wire/pullQuery";
import type { CallerLoader } from "../../infrastructure/callerLoader";
import type { Caller } from "../../infrastructure/models/accountModels";
import { ApiError } from "../apiError";
import { getServerState } from "./bookAccess";

const HEAD_POLL_MS = 500;

/** Holds long polls. A waiting request uses no database connection. */
export class ChangeWaiter {
	private nextTick: Promise<void> | null = null;
	private isClosed = false;

	constructor(private readonly loadCaller: CallerLoader) {}

	/** Resolves once the head differs from `since`, the wait times out, or `signal` aborts. */
	async waitForChanges(caller: Caller, since: Instant, signal: AbortSignal): Promise<WaitResult> {
		const deadline = performance.now() + LONG_POLL_MS;
		let current: Caller | undefined = caller;
		while (current) {
			const hasChanges = current.head.toISOString() !== since;
			if (hasChanges || signal.aborted || this.isClosed || performance.now() >= deadline) {
				return { hasChanges, ...getServerState(current) };
			}
			await this.waitForTick();
			if (!signal.aborted && !this.isClosed) current = await this.loadCaller(caller.tokenHash);
		}
		throw new ApiError("unauthorized");
	}

	/** Ends every wait at the next tick, so that none delays a shutdown. */
	close(): void {
		this.isClosed = true;
	}

	/** All waits share one timer, so `loadCaller` batches their lookups into one query. */
	private waitForTick(): Promise<void> {
		this.nextTick ??= setTimeout(HEAD_POLL_MS).then(() => {
			this.nextTick = null;
		});
		return this.nextTick;
	}
}
