import type { ApiClient } from "../api/apiClient";
import type { Clock } from "../clock";

/** A request that is unanswered for this long makes the monitor probe the server. */
const SLOW_REQUEST_MS = 2_000;
const PROBE_INTERVAL_MS = 3_000;

export interface ConnectivityEvents {
	onChange(isReachable: boolean): void;
	/** The server answers again after a probe had failed. */
	onRecovery(): void;
}

/**
 * Tells a hung server from a slow transfer, and notices its return, sooner than a request's timeout
 * and the backoff would. It probes `/health`, only in the foreground and only while in doubt.
 */
export class ConnectivityMonitor {
	private isEnabled = false;
	private isProbing = false;
	private hasProbeFailed = false;
	private cancelProbeTimer: (() => void) | undefined;

	constructor(
		private readonly api: ApiClient,
		private readonly clock: Clock,
		private readonly events: ConnectivityEvents,
	) {}

	setEnabled(isEnabled: boolean): void {
		this.isEnabled = isEnabled;
		if (!isEnabled) this.stopProbing();
	}

	/**
	 * Starts watching a request that may take `expectedMs`. The returned function reports its end, with
	 * undefined for a request that the app aborted.
	 */
	watchRequest(expectedMs: number): (isAnswered: boolean | undefined) => void {
		const cancelTimer = this.clock.after(
			expectedMs + SLOW_REQUEST_MS,
			() => void this.probeServer(),
		);
		return (isAnswered) => {
			cancelTimer();
			if (isAnswered === undefined) return;
			this.events.onChange(isAnswered);
			if (isAnswered) this.stopProbing();
			else if (!this.hasProbeFailed) void this.probeServer();
		};
	}

	private stopProbing(): void {
		this.cancelProbeTimer?.();
		this.hasProbeFailed = false;
		this.isProbing = false;
	}

	/** A first probe that succeeds changes nothing, so a request that always fails keeps its backoff. */
	private async probeServer(): Promise<void> {
		if (!this.isEnabled || this.isProbing) return;
		this.cancelProbeTimer?.();
		this.isProbing = true;
		const isHealthy = await this.api.checkHealth().then(
			() => true,
			() => false,
		);
		// A request was answered meanwhile, which is the better evidence.
		if (!this.isProbing) return;
		this.isProbing = false;
		const isRecovery = isHealthy && this.hasProbeFailed;
		this.hasProbeFailed = !isHealthy;

		if (!isHealthy) {
			this.events.onChange(false);
			this.cancelProbeTimer = this.clock.after(PROBE_INTERVAL_MS, () => void this.probeServer());
		} else if (isRecovery) {
			this.events.onRecovery();
		}
	}
}
