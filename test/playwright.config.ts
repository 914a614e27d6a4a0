import { defineConfig } from "@playwright/test";
import { launchOptions, phone } from "./support/browser/chromium";
import { resetClock } from "./support/browser/clock";

// Records that a test builds then fall at the wall-clock times that the browser shows.
process.env.TZ = phone.timezoneId;
// Journey files read the date while they load.
resetClock();

export default defineConfig({
	testDir: "journeys",
	testMatch: "*.spec.ts",
	globalSetup: "./support/browser/globalSetup.ts",
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	reporter: "list",
	timeout: 90_000,
	// Longer than the ten seconds between one sync and the next.
	expect: { timeout: 15_000 },
	use: {
		...phone,
		baseURL: process.env.PREVIEW_URL,
		launchOptions,
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
	},
});
