import { seedAccount } from "@halfmoon/dev/server/seedAccount";
import { randomUUID } from "node:crypto";
import { fillFields, pressButton } from "./actions";
import { phone } from "./chromium";

function generateLogin() {
	return { email: `owner-${randomUUID().slice(0, 8)}@halfmoon.test`, password: "gel-and-glitter" };
}

async function waitForInitialSync(page) {
	await page.getByRole("tab", { name: "Agenda" }).waitFor();
	await page.getByRole("progressbar", { name: "Downloading" }).waitFor({ state: "hidden" });
}

/** Creates an account from `seed.settings` and `seed.records`, and returns its credentials. */
export async function createAccount(api, seed = {}) {
	const login = generateLogin();
	const settings = { ...seed.settings, timeZone: seed.settings?.timeZone ?? phone.timezoneId };
	await seedAccount(api, { ...seed, settings, ...login });
	return login;
}

/** Signs in through the form, opening the app first if the page is blank. */
export async function signIn(page, { email, password }) {
	if (page.url() === "about:blank") await page.goto("/");
	await page.getByRole("textbox", { name: "Email", exact: true }).fill(email);
	await page.getByRole("textbox", { name: "Password", exact: true }).fill(password);
	await page.getByRole("button", { name: "Sign in", exact: true }).click();
	await waitForInitialSync(page);
}

/** Creates an account through the form and returns its credentials. */
export async function signUp(page) {
	const login = generateLogin();
	await page.goto("/");
	await pressButton(page, "Sign up");
	await fillFields(page, { Email: login.email, Password: login.password });
	await pressButton(page, "Create account");
	await waitForInitialSync(page);
	return login;
}
