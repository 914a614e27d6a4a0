/** The longest delay between opening another app and this one moving to the background. */
const START_TIMEOUT_MS = 5000;

let startedAtMs: number | null = null;

/** Call it just before opening another app or a system screen, so that the app lock can allow for it. */
export function startHandOff(): void {
	startedAtMs = Date.now();
}

export function consumeHandOff(): boolean {
	const isPending = startedAtMs !== null && Math.abs(Date.now() - startedAtMs) <= START_TIMEOUT_MS;
	startedAtMs = null;
	return isPending;
}
