import which from "which";

// The headless shell comes first, because it starts no browser UI for each page.
const USUAL_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

function findChromium() {
	const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_NAMES;
	const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (!found) throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.");
	return found;
}

export const launchOptions = {
	executablePath: findChromium(),
	args: [
		"--disable-gpu",
		"--disable-quic",
		"--no-first-run",
		"--disable-background-networking",
		"--disable-component-update",
		"--disable-sync",
		"--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
	],
};

/** Options for a browser context. */
export const phone = {
	viewport: { width: 390, height: 844 },
	hasTouch: true,
	isMobile: true,
	locale: "en-US",
	timezoneId: "America/New_York",
};
