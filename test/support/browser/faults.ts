const LOOPBACK = ["localhost", "127.0.0.1", "[::1]"];

/** Adds a line to `faults` for each console error, uncaught error or call to an outside host. */
export function watchForFaults(context, apiUrl, faults) {
	context.on("console", (message) => {
		if (message.type() !== "error") return;
		// Chromium logs each refused or failed request itself, however well the app handles it.
		const failedApiCall =
			message.text().startsWith("Failed to load resource") &&
			message.location().url.startsWith(apiUrl);
		if (!failedApiCall) faults.push(`Console: ${message.text()} (${message.location().url})`);
	});
	context.on("weberror", (failure) => faults.push(`Uncaught: ${failure.error().stack}`));
	context.on("request", (request) => {
		const { hostname } = new URL(request.url());
		if (hostname && !LOOPBACK.includes(hostname)) faults.push(`Outside call: ${request.url()}`);
	});
}
