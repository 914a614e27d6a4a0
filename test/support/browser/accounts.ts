import { seedAccount } from "@halfmoon/dev/server/seedAccount";
import { randomUUID } from "node:crypto";

/** Takes `settings` and `records`, and gives the new account's login. */
export async function createAccount(api, seed = {}) {
	const { email = `owner-${randomUUID().slice(0, 8)}@halfmoon.test` } = seed;
	const { password = "gel-and-glitter" } = seed;
	if (!(await seedAccount(api, { ...seed, email, password })))
		throw new Error(`${email} is taken.`);
	return { email, password };
}

/** Signs in through the form, opening the app first if the page is blank. */
export async function signIn(page, { email, password }) {
	if (page.url() === "about:blank") await page.goto("/");
	await page.getByRole("textbox", { name: "Email", exact: true }).fill(email);
	await page.getByRole("textbox", { name: "Password", exact: true }).fill(password);
	await page.getByRole("button", { name: "Sign in", exact: true }).click();
	await page.getByRole("tab", { name: "Agenda" }).waitFor();
}
