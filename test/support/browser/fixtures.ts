import { test as base, expect } from "@playwright/test";
import { startTestApi } from "../api";
import { createAccount, signIn } from "./accounts";
import { resetClock, shareClock } from "./clock";
import { watchForFaults } from "./faults";
import { pointAtApi } from "./preview";
import { spaceClickTimestamps } from "./tapTiming";

export { expect, signIn };

export async function connectContext(context, api, faults) {
	await pointAtApi(context, api.url);
	await shareClock(context);
	await spaceClickTimestamps(context);
	watchForFaults(context, api.url, faults);
	return context;
}

export const test = base.extend({
	/** Returns the worker's clock to the start time for the next test. */
	clockReset: [
		async ({}, use) => {
			await use();
			resetClock();
		},
		{ auto: true },
	],

	/** The real API, on a database that lasts as long as the worker. */
	api: [
		async ({}, use) => {
			const api = await startTestApi();
			await use(api);
			await api.close();
		},
		{ scope: "worker" },
	],

	/** Whatever is left in this list at the end fails the test. */
	faults: async ({}, use) => {
		const faults = [];
		await use(faults);
		expect(faults, "console errors, uncaught errors and outside calls").toEqual([]);
	},

	context: async ({ context, api, faults }, use) => use(await connectContext(context, api, faults)),

	createAccount: ({ api }, use) => use((seed) => createAccount(api, seed)),

	/** Creates an account from `{ settings, records }`, signs `page` in and gives the login. */
	openBook: ({ page, createAccount }, use) =>
		use(async (seed) => {
			const login = await createAccount(seed);
			await signIn(page, login);
			return login;
		}),

	/** Opens the app on another device, signed in if given a login. */
	openDevice: async ({ browser, api, faults }, use) => {
		const contexts = [];
		await use(async (login, contextOptions) => {
			const context = await connectContext(await browser.newContext(contextOptions), api, faults);
			contexts.push(context);
			const page = await context.newPage();
			await page.goto("/");
			if (login) await signIn(page, login);
			return page;
		});
		await Promise.all(contexts.map((context) => context.close()));
	},
});
