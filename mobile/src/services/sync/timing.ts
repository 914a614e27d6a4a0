export interface Clock {
	now(): number;
	/** Returns a function that cancels the call. */
	after(delayMs: number, run: () => void): () => void;
}

export const systemClock: Clock = {
	now: () => Date.now(),
	after(delayMs, run) {
		const timer = setTimeout(run, delayMs);
		return () => clearTimeout(timer);
	},
};

export function pause(clock: Clock, delayMs: number): Promise<void> {
	return new Promise((resolve) => clock.after(delayMs, resolve));
}

/** Works through a long list, letting the screen draw between slices. */
export async function inSlices<T>(
	clock: Clock,
	items: readonly T[],
	size: number,
	work: (slice: T[], fractionDone: number) => void | Promise<void>,
): Promise<void> {
	for (let start = 0; start < items.length; start += size) {
		if (start > 0) await pause(clock, 0);
		await work(items.slice(start, start + size), Math.min(1, (start + size) / items.length));
	}
}

export type InTurn = <T>(task: () => T | Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in the order given. */
export function takeTurns(): InTurn {
	let last: Promise<unknown> = Promise.resolve();
	return (task) => {
		const result = last.then(task);
		last = result.catch(() => undefined);
		return result;
	};
}

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * 60_000;

export function backoffMs(failures: number): number {
	return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
}
