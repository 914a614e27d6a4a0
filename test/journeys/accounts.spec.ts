import {
	fillFields,
	getDialog,
	getField,
	getGroup,
	openTab,
	pressButton,
} from "../support/browser/actions";
import { addClient } from "../support/browser/bookingActions";
import { expect, signIn, test } from "../support/browser/fixtures";
import { buildSeed } from "../support/browser/seedData";
import { goOffline } from "../support/browser/syncActions";

const NEW_PASSWORD = "almond-and-coffin";

async function submitSignIn(page, { email, password }) {
	await fillFields(page, { Email: email, Password: password });
	await pressButton(page, "Sign in");
}

async function changePassword(page, currentPassword) {
	await openTab(page, "Settings");
	await pressButton(page, "Change password");
	await fillFields(page, { "Current password": currentPassword, "New password": NEW_PASSWORD });
	await pressButton(page, "Save");
}

async function openSignOutDialog(page) {
	await openTab(page, "Settings");
	await pressButton(page, "Sign out");
	return getDialog(page, "Sign out?");
}

test("a wrong password shows an inline error", async ({ page, createAccount }) => {
	const { email } = await createAccount();
	await page.goto("/");
	await submitSignIn(page, { email, password: "not-the-password" });
	await expect(page.getByRole("alert")).toHaveText("Wrong email or password");
});

test("an unreachable server shows an inline error", async ({ page, context, createAccount }) => {
	const login = await createAccount();
	await page.goto("/");
	await getField(page, "Email").waitFor();
	await context.setOffline(true);
	await submitSignIn(page, login);
	await expect(page.getByRole("alert")).toHaveText("Can't reach the server");
});

test("an emailed code resets the password", async ({ page, api, createAccount }) => {
	const { email } = await createAccount();
	await page.goto("/");
	await pressButton(page, "Reset password");
	await fillFields(page, { Email: email });
	await pressButton(page, "Send code");
	await expect.poll(() => api.mails.some((mail) => mail.to === email)).toBe(true);
	await fillFields(page, { Code: api.codeFor(email), "New password": NEW_PASSWORD });
	await pressButton(page, "Set password");
	await expect(page.getByText("Your password is set. Sign in with it.")).toBeVisible();
	await submitSignIn(page, { email, password: NEW_PASSWORD });
	await expect(page.getByRole("tab", { name: "Agenda" })).toBeVisible();
});

test("changing the password requires the current one", async ({ page, openBook }) => {
	await openBook();
	await changePassword(page, "not-the-password");
	await expect(page.getByRole("alert")).toHaveText("That is not your current password");
});

test("a revoked session keeps its queued edit, which syncs after signing in", async ({
	page,
	context,
	openBook,
	openDevice,
}) => {
	const login = await openBook();
	const secondDevice = await openDevice(login);
	await goOffline(page);
	await addClient(page, { Name: "Cora Test" });
	await changePassword(secondDevice, login.password);
	await expect(secondDevice.getByText("Password changed")).toBeVisible();

	await context.setOffline(false);
	await expect(page.getByText(/1 change is kept here/)).toBeVisible();
	await signIn(page, { ...login, password: NEW_PASSWORD });
	await openTab(secondDevice, "Clients");
	await expect(getGroup(secondDevice, "Cora Test")).toBeVisible();
});

test("signing out warns about unsent edits", async ({ page, openBook }) => {
	await openBook();
	await goOffline(page);
	await addClient(page, { Name: "Cora Test" });
	await expect(await openSignOutDialog(page)).toContainText("1 change has not reached the server");
});

test("the next account on a device sees nothing of the previous one", async ({
	page,
	openBook,
	createAccount,
}) => {
	await openBook(buildSeed());
	await pressButton(await openSignOutDialog(page), "Sign out");
	await signIn(page, await createAccount());
	await openTab(page, "Clients");
	await expect(page.getByText("Add your first client")).toBeVisible();
});

test("deleting the account signs out every device", async ({ page, openBook, openDevice }) => {
	const login = await openBook(buildSeed());
	const secondDevice = await openDevice(login);
	await openTab(page, "Settings");
	await pressButton(page, "Delete account");
	await fillFields(page, { "Current password": login.password });
	await pressButton(page, "Delete account for good");

	await expect(secondDevice.getByText(/The account was deleted/)).toBeVisible();
	await submitSignIn(page, login);
	await expect(page.getByText("Wrong email or password")).toBeVisible();
});
