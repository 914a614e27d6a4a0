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
	createTapStep,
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
			createTapStep("Business details", (page) => getField(page, "Business name")),
			fill({ "Business name": "Luna" }),
			createTapStep("Save", "Luna"),
			createTapStep(/^Currency/, "Currency"),
			fill({ "Search by name or code": "eur" }),
			createTapStep(/^Euro/, byDialog("Change to EUR?")),
			createTapStep("Change currency", "Luna"),
			createTapStep("Message templates", "Message templates"),
			createTapStep("Reminder", "Reminder"),
			createTapStep("Save", "Message templates"),
			createTapStep("Back", "Luna"),
			createTapStep(/^Salon's time zone/, "Salon's time zone"),
			createTapStep(/^New York/, "Luna"),
			createTapStep(/^Export/, "CSV files"),
			tapForDownload(/^Clients /),
		],
	},
	"hours and time off": {
		records: { appointments: buildPair(1) },
		steps: [
			tapTab("Settings"),
			createTapStep(/^Working hours/, "Working hours"),
			(page) => pickValue(page, "Opens", "11:00"),
			createTapStep("Save", byDialog(/outside the new hours/)),
			createTapStep("Save hours", byTab("Settings")),
			createTapStep("Time off", "Time off"),
			createTapStep("Add time off", "New time off"),
			tapChoice(getSwitch, "Every week"),
			createTapStep("Save", byGroup("Time off")),
		],
	},
	"the appointment import": {
		steps: [
			tapTab("Settings"),
			createTapStep("Import appointments", byButton("Choose a file")),
			tapForFile("salon.ics", generateCalendar(["Zoe - gel", "Yara - gel"])),
			createTapStep(/^Zoe/, byButton("Add as new")),
			createTapStep("Add as new", (page) => getGroup(page, "Client").getByText("Yara")),
			createTapStep("Leave out", byButton("Add 1 appointment")),
			createTapStep("Add 1 appointment", byButton("Undo import")),
			createTapStep("Undo import", byDialogButton("Undo import")),
			createTapStep(byDialogButton("Undo import"), byDialog("Import undone")),
		],
	},
	"the account": {
		steps: [
			tapTab("Settings"),
			createTapStep("Change password", "Change password"),
			(page, { password }) =>
				fillFields(page, { "Current password": password, "New password": NEW_PASSWORD }),
			createTapStep("Save", byTab("Settings")),
			createTapStep("Sign out", byDialog("Sign out?")),
			createTapStep(byDialogButton("Sign out"), byButton("Sign in")),
			createTapStep("Reset password", byButton("Send code")),
			createTapStep("Back to sign-in", byButton("Sign in")),
			(page, { email }) => fillFields(page, { Email: email, Password: NEW_PASSWORD }),
			createTapStep("Sign in", byButton(/^Book \d/)),
			tapTab("Settings"),
			createTapStep("Delete account", "Delete account"),
			fill({ "Current password": NEW_PASSWORD }),
			createTapStep("Delete account for good", byButton("Sign in")),
			createTapStep("Sign up", byButton("Create account")),
			(page, { email }) => fillFields(page, { Email: email, Password: NEW_PASSWORD }),
			createTapStep("Create account", byButton("Add appointment")),
		],
	},
});

test("each double tap does one thing in a password reset", async ({ page, api, createAccount }) => {
	const { email } = await createAccount();
	const countMails = () => api.mails.filter((mail) => mail.to === email).length;
	await page.goto("/");
	await fillFields(page, { Email: email });
	await pressButton(page, "Reset password");
	await createTapStep("Send code", byButton("Set password"))(page);
	await expect.poll(countMails).toBe(1);
	await fillFields(page, { Code: api.codeFor(email), "New password": NEW_PASSWORD });
	await createTapStep("Set password", byText("Your password is set. Sign in with it."))(page);
});
