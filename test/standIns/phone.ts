import { randomUUID } from "node:crypto";
import { createAppStore } from "../../mobile/src/store/appStore";
import { createMemoryDisk } from "./memoryStorage";

/**
 * A phone that runs the real device code. Its disk and clock outlive the app, which can be killed.
 * `connect` makes the API client for one run of the app, given a way to ask whether that run lives.
 */
export function createPhone({ clock, connect, disk = createMemoryDisk(), newId = randomUUID }) {
	const phone = {
		disk,
		/** Null while the app is not running. */
		appStore: null,
		clockErrorMs: 0,
		/** The app is killed in place of the write after this many more. */
		writesUntilKill: Infinity,
		/** By default an unexpected error in the app fails the test. */
		onLoggedError(message, error) {
			setImmediate(() => {
				throw new Error(`${message}: ${error?.stack}`);
			});
		},

		kill() {
			phone.appStore = null;
			phone.writesUntilKill = Infinity;
		},

		/** Starts the app afresh, killing it first if it is running. */
		launch() {
			const isAlive = () => phone.appStore === appStore;
			const appStore = createAppStore({
				api: connect(isAlive),
				newId,
				logger: { error: (message, error) => phone.onLoggedError(message, error) },
				clock: {
					now: () => clock.now() + phone.clockErrorMs,
					monotonicNow: clock.now,
					after: (delayMs, run) => clock.after(delayMs, () => isAlive() && run()),
				},
				...disk.connect(() => {
					if (isAlive() && phone.writesUntilKill-- <= 0) phone.kill();
					return isAlive();
				}),
			});
			phone.appStore = appStore;
			return appStore.start();
		},
	};
	return phone;
}
