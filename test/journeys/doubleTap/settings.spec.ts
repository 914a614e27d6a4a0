import {
	fillFields,
	getField,
	getGroup,
	getSwitch,
	pickValue,
	pressButton,
} from "../../support/browser/actions";
import { expect, test } from "../../support/browser/fixtures";
import { generateCalendar } from "../../support/browser/importActions";
import {
	buildPair,
	byButton,
	byDialog,
	byDialogButton,
	byGroup,
	byTab,
	byText,
	fill,
	tap,
	tapChoice,
	tapForDownload,
	tapForFile,
	tapTab,
	testFlows,
} from "./steps";

const NEW_PASSWORD = "almond-and-coffin";

testFlows({
	settings: {
		steps: [
			tapTab("Settings"),
			tap("Business details", (page) => getField(page, "Business name")),
			fill({ "Business name": "Luna" }),
			tap("Save", "Luna"),
			tap(/^Currency/, "Currency"),
			fill({ "Search by name or code": "eur" }),
			tap(/^Euro/, byDialog("Change to EUR?")),
			tap("Change currency", "Luna"),
			tap("Message templates", "Message templates"),
			tap("Reminder", "Reminder"),
			tap("Save", "Message templates"),
			tap("Back", "Luna"),
			tap(/^Salon's time zone/, "Salon's time zone"),
			tap(/^New York/, "Luna"),
			tap(/^Export/, "CSV files"),
			tapForDownload(/^Clients /),
		],
	},
	"hours and time off": {
		records: { appointments: buildPair(1) },
		steps: [
			tapTab("Settings"),
			tap(/^Working hours/, "Working hours"),
			(page) => pickValue(page, "Opens", "11:00"),
			tap("Save", byDialog(/outside the new hours/)),
			tap("Save hours", byTab("Settings")),
			tap("Time off", "Time off"),
			tap("Add time off", "New time off"),
			tapChoice(getSwitch, "Every week"),
			tap("Save", byGroup("Time off")),
		],
	},
	"the appointment import": {
		steps: [
			tapTab("Settings"),
			tap("Import appointments", byButton("Choose a file")),
			tapForFile("salon.ics", generateCalendar(["Zoe - gel", "Yara - gel"])),
			tap(/^Zoe/, byButton("Add as new")),
			tap("Add as new", (page) => getGroup(page, "Client").getByText("Yara")),
			tap("Leave out", byButton("Add 1 appointment")),
			tap("Add 1 appointment", byButton("Undo import")),
			tap("Undo import", byDialogButton("Undo import")),
			tap(byDialogButton("Undo import"), byDialog("Import undone")),
		],
	},
	"the account": {
		steps: [
			tapTab("Settings"),
			tap("Change password", "Change password"),
			(page, { password }) =>
				fillFields(page, { "Current password": password, "New password": NEW_PASSWORD }),
			tap("Save", byTab("Settings")),
			tap("Sign out", byDialog("Sign out?")),
			tap(byDialogButton("Sign out"), byButton("Sign in")),
			tap("Reset password", byButton("Send code")),
			tap("Back to sign-in", byButton("Sign in")),
			(page, { email }) => fillFields(page, { Email: email, Password: NEW_PASSWORD }),
			tap("Sign in", byButton(/^Book \d/)),
			tapTab("Settings"),
			tap("Delete account", "Delete account"),
			fill({ "Current password": NEW_PASSWORD }),
			tap("Delete account for good", byButton("Sign in")),
			tap("Sign up", byButton("Create account")),
			(page, { email }) => fillFields(page, { Email: email, Password: NEW_PASSWORD }),
			tap("Create account", byButton("Add appointment")),
		],
	},
});

test("each double tap does one thing in a password reset", async ({ page, api, createAccount }) => {
	const { email } = await createAccount();
	const countMails = () => api.mails.filter((mail) => mail.to === email).length;
	await page.goto("/");
	await fillFields(page, { Email: email });
	await pressButton(page, "Reset password");
	await tap("Send code", byButton("Set password"))(page);
	await expect.poll(countMails).toBe(1);
	await fillFields(page, { Code: api.codeFor(email), "New password": NEW_PASSWORD });
	await tap("Set password", byText("Your password is set. Sign in with it."))(page);
});
