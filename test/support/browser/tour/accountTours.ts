import { getField, getGroup, getSwitch, pressButton } from "../actions";
import { chooseFile, generateCalendar } from "../importActions";

export async function tourSignedOutScreens(app) {
	await app.findButton("account.signIn").waitFor();
	await app.visitScreen("sign-in");
	await app.pressButton("account.signUp");
	await app.openScreen("account.create", "sign-up-errors");
	await app.pressButton("account.backToSignIn");
	await app.openScreen("account.resetPassword", "reset-password");
	await getField(app.page, app.t("account.email")).fill("owner@halfmoon.test");
	await app.openScreen("account.haveCode", "reset-code");
}

export async function tourSettings(app) {
	await app.openTab("Settings");
	await app.visitScreen("settings");
	await app.visitChildScreen("settings.businessDetails", "business-details");
	await app.visitChildScreen(app.matchPrefix("settings.workingHours"), "working-hours");
	await app.openScreen("settings.timeOff", "time-off");
	await app.visitChildScreen("settings.addTimeOff", "time-off-new");
	await app.goBack();
	await app.visitChildScreen(app.matchPrefix("settings.currency"), "currency");
	await app.visitChildScreen(app.matchPrefix("settings.timeZone.title"), "time-zone");
	await app.openScreen("messages.templates", "templates");
	await app.visitChildScreen(app.matchPrefix("messages.kinds.reminder"), "template");
	await app.goBack();
}

async function tourAppointmentImport(app) {
	await app.openScreen("appointmentImport.title", "appointment-import");
	await chooseFile(app.page, "salon.ics", generateCalendar(["Zuleika Test - waxing"]), app.t);
	await getGroup(app.page, "Zuleika Test").waitFor();
	await app.visitScreen("appointment-import-preview");
	await app.visitChildScreen(/^Zuleika Test/, "appointment-import-name");
	await app.goBack();
	await app.goBack();
}

export async function tourAccount(app) {
	await app.openTab("Settings");
	await app.visitChildScreen(app.matchPrefix("sync.title"), "sync");
	await app.visitChildScreen(app.matchPrefix("transfer.exportBook"), "export");
	await tourAppointmentImport(app);
	await app.visitChildScreen("account.changePassword", "change-password");
	await app.visitChildScreen("account.delete", "delete-account");
	await app.openScreen("account.signOut", "sign-out-dialog");
	await app.pressButton("common.cancel");
}

export async function tourAppLock(app) {
	const { page } = app;
	await app.openTab("Settings");
	await getSwitch(page, app.matchPrefix("account.appLock")).click();
	// The preview's stand-ins for system dialogs are not translated.
	await pressButton(page, "Unlock");
	await page.getByRole("switch", { checked: true }).waitFor();
	await page.reload();
	await pressButton(page, "Fail");
	await app.findButton("account.unlock").waitFor();
	await app.visitScreen("locked");
}

/** Resolves each conflict of `buildConflictSeed`, from the top of the list. */
export async function tourConflicts(app) {
	const resolveConflict = async (screenName, choiceKey) => {
		await app.findButton(choiceKey).waitFor();
		await app.visitScreen(screenName);
		await app.pressButton(choiceKey);
	};
	const waitForCount = (count) =>
		app.page.getByText(app.t("sync.toReview", { count })).last().waitFor();

	await app.visitScreen("review-banner");
	await app.pressButton(app.matchPrefix("conflicts.banner"));
	await resolveConflict("conflict-note", "conflicts.choices.keepBoth");
	await waitForCount(6);
	await resolveConflict("conflict-series", "conflicts.choices.keepCurrent");
	await waitForCount(5);
	await resolveConflict("conflict-completed-visit", "conflicts.choices.bookOtherTime");
	await waitForCount(4);
	await resolveConflict("conflict-services", "conflicts.choices.useOther");
	await waitForCount(3);
	await resolveConflict("conflict-deleted-client", "conflicts.choices.restoreWithAppointments");
	await resolveConflict("conflict-slot-taken", "conflicts.restoreAnyway");
	await waitForCount(2);
	await resolveConflict("conflict-notices", "conflicts.choices.delete");
	await app.visitScreen("conflict-delete-dialog");
}
