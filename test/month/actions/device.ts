export { flushSyncQueue as goOnline, goOffline } from "../../support/browser/syncActions";

export const isDeviceOffline = (page) => page.evaluate(() => !navigator.onLine);

/** The preview loads over the network, so an offline launch blocks only the API meanwhile. */
export async function launchApp(page, { apiUrl, isOffline }) {
	if (isOffline) await page.route(`${apiUrl}/**`, (route) => route.abort());
	await page.context().setOffline(false);
	await page.goto("/");
	await page.getByRole("tab", { name: "Agenda" }).waitFor();
	await page.context().setOffline(isOffline);
	await page.unrouteAll();
}

export async function restartApp(page, _action, { apiUrl }) {
	await launchApp(page, { apiUrl, isOffline: await isDeviceOffline(page) });
}
