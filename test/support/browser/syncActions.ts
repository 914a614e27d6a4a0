import { expect } from "@playwright/test";
import { getButton, openTab } from "./actions";

export const getOfflineBanner = (page) => page.getByText("Offline – changes will sync");
export const getReviewBanner = (page) => getButton(page, /^\d+ edits? to review$/);

export async function goOffline(page) {
	await page.context().setOffline(true);
	await expect(getOfflineBanner(page)).toBeVisible();
}

/** Reconnects if offline, then waits on the Settings tab until the sync queue is empty. */
export async function flushSyncQueue(page) {
	await page.context().setOffline(false);
	await expect(getOfflineBanner(page)).toBeHidden();
	await openTab(page, "Settings");
	await expect(getButton(page, /^Sync.*Nothing is waiting/)).toBeVisible();
}
