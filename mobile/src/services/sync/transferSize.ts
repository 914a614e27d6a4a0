const FAST_REQUEST_MS = 2_000;
const SLOW_REQUEST_MS = 8_000;

/** The bytes to send or ask for in one request, which follow the speed of the connection. */
export class TransferSize {
	constructor(
		public bytes: number,
		private readonly minBytes: number,
		private readonly maxBytes: number,
	) {}

	/** Call it only for a request that was filled up to `bytes`. */
	recordDuration(durationMs: number): void {
		if (durationMs < FAST_REQUEST_MS) this.bytes = Math.min(this.maxBytes, this.bytes * 4);
		else if (durationMs > SLOW_REQUEST_MS) this.recordFailure();
	}

	recordFailure(): void {
		this.bytes = Math.max(this.minBytes, Math.round(this.bytes / 4));
	}
}
