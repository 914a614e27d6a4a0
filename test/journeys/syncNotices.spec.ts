import { getGroup, pressButton } from "../support/browser/actions";
import { addClient } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { getReviewBanner } from "../support/browser/syncActions";

/** Overwrites both stored copies of the sync queue with invalid JSON. */
function corruptStoredQueue(page) {
	return page.evaluate(async () => {
		const awaitRequest = (request) =>
			new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
		const database = await awaitRequest(indexedDB.open("halfmoon"));
		const transaction = database.transaction("storage", "readwrite");
		const store = transaction.objectStore("storage");
		for (const key of await awaitRequest(store.getAllKeys())) {
			if (key.includes("/queue/")) store.put("{", key);
		}
		await new Promise((resolve) => (transaction.oncomplete = resolve));
	});
}

test("an unreadable queue is reported until the notice is dismissed", async ({
	page,
	api,
	openBook,
}) => {
	await openBook();
	await page.route(`${api.url}/**`, (route) => route.abort());
	await addClient(page, { Name: "Cora Test" });
	await corruptStoredQueue(page);
	await page.reload();

	await getReviewBanner(page).click();
	const notice = getGroup(page, "Some changes could not be read");
	await pressButton(notice, "Dismiss");
	await expect(notice).toBeHidden();
});

for (const [schemaVersion, title] of [
	[1, "The server needs updating"],
	[999, "Update Halfmoon on this phone"],
]) {
	test(`a server with schema version ${schemaVersion} shows "${title}"`, async ({
		page,
		api,
		openBook,
	}) => {
		await openBook();
		await page.route(`${api.url}/sync*`, async (route) => {
			const response = await route.fetch();
			await route.fulfill({ response, json: { ...(await response.json()), schemaVersion } });
		});
		await page.reload();
		await pressButton(page, title);
		await expect(getGroup(page, title)).toBeVisible();
		// A long poll is still pending in the handler.
		await page.unrouteAll({ behavior: "ignoreErrors" });
	});
}
