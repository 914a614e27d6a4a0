import { seedAccount } from "@halfmoon/dev/server/seedAccount";
import { randomUUID } from "node:crypto";
import { createTranslator } from "../../../mobile/src/localization/translator";
import { fillFields, pressButton } from "./actions";
import { phone } from "./chromium";

function generateLogin() {
	return { email: `owner-${randomUUID().slice(0, 8)}@halfmoon.test`, password: "gel-and-glitter" };
}

async function waitForInitialSync(page, t) {
	await page.getByRole("tab", { name: t("common.tabs.Agenda") }).waitFor();
	await page.getByRole("progressbar", { name: t("sync.downloading") }).waitFor({ state: "hidden" });
}

/** Creates an account from `seed.settings` and `seed.records`, and returns its credentials. */
export async function createAccount(api, seed = {}) {
	const login = generateLogin();
	const settings = { ...seed.settings, timeZone: seed.settings?.timeZone ?? phone.timezoneId };
	await seedAccount(api, { ...seed, settings, ...login });
	return login;
}

/** Signs in through the form, opening the app first if the page is blank. */
export async function signIn(page, { email, password }, t = createTranslator("en")) {
	if (page.url() === "about:blank") await page.goto("/");
	await page.getByRole("textbox", { name: t("account.email"), exact: true }).fill(email);
	await page.getByRole("textbox", { name: t("account.password"), exact: true }).fill(password);
	await page.getByRole("button", { name: t("account.signIn"), exact: true }).click();
	await waitForInitialSync(page, t);
}

/** Creates an account through the form and returns its credentials. */
export async function signUp(page, t = createTranslator("en")) {
	const login = generateLogin();
	await page.goto("/");
	await pressButton(page, t("account.signUp"));
	await fillFields(page, {
		[t("account.email")]: login.email,
		[t("account.password")]: login.password,
	});
	await pressButton(page, t("account.create"));
	await waitForInitialSync(page, t);
	return login;
}
