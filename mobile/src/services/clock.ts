export interface Clock {
	/** Milliseconds since the epoch, which jump when the phone's clock is set. */
	now(): number;
	/** Milliseconds from an arbitrary origin, for measuring durations. */
	monotonicNow(): number;
	/** Returns a function that cancels the timer. */
	after(delayMs: number, callback: () => void): () => void;
}

export const systemClock: Clock = {
	now: () => Date.now(),
	monotonicNow: () => performance.now(),
	after(delayMs, callback) {
		const timer = setTimeout(callback, delayMs);
		return () => clearTimeout(timer);
	},
};

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
	return new Promise((resolve) => clock.after(delayMs, resolve));
}

/** Waits until `task` settles or `timeoutMs` has elapsed. A timeout neither rejects nor cancels `task`. */
export function waitWithTimeout(
	clock: Clock,
	task: Promise<void>,
	timeoutMs: number,
): Promise<void> {
	return new Promise((resolve, reject) => {
		const cancelTimer = clock.after(timeoutMs, resolve);
		task.finally(cancelTimer).then(resolve, reject);
	});
}
