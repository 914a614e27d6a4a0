import { chromium } from "@playwright/test";
import { startTestApi } from "../api";
import { launchOptions } from "./chromium";
import { startPreview } from "./preview";

/** Starts the preview, an API and Chromium, awaits `runScript` with them, and stops them. */
export async function runWithStack(runScript) {
	const preview = await startPreview();
	const api = await startTestApi();
	const browser = await chromium.launch(launchOptions);
	try {
		await runScript({ browser, preview, api });
	} finally {
		await browser.close();
		await api.close();
		await preview.close();
	}
}
