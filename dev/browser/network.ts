import type { Network } from "@halfmoon/mobile/src/services/platform";

/** Loopback still answers in airplane mode, where a phone's requests would fail. */
export const fetchWhileOnline: typeof fetch = (input, init) =>
	navigator.onLine ? fetch(input, init) : Promise.reject(new TypeError("Network request failed"));

export const network: Network = {
	watch(onChange) {
		const watching = new AbortController();
		const report = (): void => onChange(navigator.onLine);
		addEventListener("online", report, { signal: watching.signal });
		addEventListener("offline", report, { signal: watching.signal });
		report();
		return () => watching.abort();
	},
};
