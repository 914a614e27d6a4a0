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
const SESSION_LIFETIME_MINUTES = 90 * 24 * 60;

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

async function expireSession(page, api, { email }) {
	await api.letTimePass(email, SESSION_LIFETIME_MINUTES + 1);
	await page.reload();
	await expect(getGroup(page, "Books on this phone")).toContainText(email);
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

test("a reset code can be entered after a restart", async ({ page, api, createAccount }) => {
	const { email } = await createAccount();
	await page.goto("/");
	await fillFields(page, { Email: email });
	await pressButton(page, "Reset password");
	await pressButton(page, "Send code");
	await expect.poll(() => api.mails.some((mail) => mail.to === email)).toBe(true);

	await page.reload();
	await fillFields(page, { Email: email });
	await pressButton(page, "Reset password");
	await pressButton(page, "I already have a code");
	await fillFields(page, { Code: api.codeFor(email), "New password": NEW_PASSWORD });
	await pressButton(page, "Set password");
	await expect(page.getByText("Your password is set. Sign in with it.")).toBeVisible();
});

test("a password change whose reply is lost is unconfirmed until a retry", async ({
	page,
	openBook,
}) => {
	const { password } = await openBook();
	await page.route("**/auth/login", (route) => route.abort());
	await page.route("**/auth/password", async (route) => {
		await route.fetch();
		await route.abort();
	});
	await changePassword(page, password);
	await expect(page.getByRole("alert")).toContainText("may or may not have changed");

	await page.unrouteAll();
	await pressButton(page, "Save");
	await expect(page.getByText("Password changed")).toBeVisible();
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

test("a kept book and its email can be removed from Sign-in", async ({ page, api, openBook }) => {
	const login = await openBook();
	await expireSession(page, api, login);
	await pressButton(page, `Remove the book of ${login.email}`);
	const dialog = getDialog(page, "Remove this book?");
	await expect(dialog).toContainText("this may be the only copy");
	await pressButton(dialog, "Remove from this phone");
	await expect(getField(page, "Email")).toHaveValue("");
	await expect(page.getByText(login.email)).toHaveCount(0);
});

test("signing up under another email than a kept book's asks first", async ({
	page,
	api,
	openBook,
}) => {
	const login = await openBook();
	const mistypedEmail = `x${login.email}`;
	await expireSession(page, api, login);
	await pressButton(page, "Sign up");
	await fillFields(page, { Email: mistypedEmail, Password: NEW_PASSWORD });
	await pressButton(page, "Create account");
	const dialog = getDialog(page, "Use a different email?");
	await expect(dialog).toContainText(`the book of ${login.email}. An account for ${mistypedEmail}`);
	await pressButton(dialog, "Start an empty book");
	await expect(page.getByRole("tab", { name: "Agenda" })).toBeVisible();
});

test("signing out offline is not called safe", async ({ page, openBook }) => {
	await openBook();
	await goOffline(page);
	await expect(await openSignOutDialog(page)).toContainText("could not confirm");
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
