import {
	getButton,
	getDialog,
	getGroup,
	getHeading,
	getSwitch,
	goBack,
	openCard,
	openTab,
	pressButton,
} from "./actions";
import { chooseFile, generateCalendar } from "./importActions";
import { ACCOUNT_BUTTON_NAME } from "./paymentActions";
import { getReviewBanner } from "./syncActions";

// Each tour navigates through a group of screens and awaits `visitScreen(name)` on each one.

/** Opens the screen behind `buttonName`, visits it and returns. */
async function visitChildScreen(page, visitScreen, buttonName, screenName) {
	await getButton(page, buttonName).first().click();
	await visitScreen(screenName);
	await goBack(page);
}

export async function tourSignedOutScreens(page, visitScreen) {
	await getButton(page, "Sign in").waitFor();
	await visitScreen("sign-in");
	await pressButton(page, "Sign up");
	await pressButton(page, "Create account");
	await visitScreen("sign-up-errors");
	await pressButton(page, "Back to sign-in");
	await pressButton(page, "Reset password");
	await visitScreen("reset-password");
	await pressButton(page, "Back to sign-in");
}

async function tourFindTime(page, visitScreen) {
	await pressButton(page, "More");
	await pressButton(page, "Find a time");
	await getGroup(page, "Services").getByRole("checkbox").first().click();
	await visitScreen("find-time");
	await visitChildScreen(page, visitScreen, /Add to the waitlist$/, "waitlist-new");
	await goBack(page);
}

async function tourWaitlist(page, visitScreen) {
	await pressButton(page, /^Follow-ups/);
	await pressButton(page, /^Waitlist/);
	await visitScreen("waitlist");
	await visitChildScreen(page, visitScreen, /^Offer/, "openings");
	await goBack(page);
	await goBack(page);
}

async function tourAgenda(page, visitScreen) {
	await openTab(page, "Agenda");
	await visitScreen("agenda-day");
	await visitChildScreen(page, visitScreen, /^Follow-ups/, "follow-ups");
	await visitChildScreen(page, visitScreen, "Add appointment", "appointment-new");
	await tourFindTime(page, visitScreen);
	await tourWaitlist(page, visitScreen);
	await pressButton(page, "More");
	await visitChildScreen(page, visitScreen, "Running late", "running-late");
	await pressButton(page, "More");
	await visitChildScreen(page, visitScreen, "Block time", "block-time");
	await pressButton(page, "Week");
	await visitScreen("agenda-week");
	await pressButton(page, "Month");
	await visitScreen("agenda-month");
	await pressButton(page, "Day");
}

async function tourClients(page, visitScreen) {
	await openTab(page, "Clients");
	await visitScreen("clients");
	await pressButton(page, "Import clients");
	await visitScreen("client-import");
	await pressButton(page, "Choose contacts");
	await pressButton(page, "Allow");
	await pressButton(page, "Select all");
	await visitScreen("import-contacts");
	await visitChildScreen(page, visitScreen, "Show preview", "import-preview");
	await goBack(page);
	await goBack(page);
	await pressButton(page, "Add client");
	await getSwitch(page, "Birthday").click();
	await visitScreen("client-new");
	await goBack(page);
}

async function tourFinance(page, visitScreen) {
	await openTab(page, "Finance");
	await visitScreen("finance");
	await visitChildScreen(page, visitScreen, "Reports", "reports");
	await visitChildScreen(page, visitScreen, "Today's close-out", "close-out");
	await visitChildScreen(page, visitScreen, "Year summary", "year-summary");
	await visitChildScreen(page, visitScreen, /^Tax summary/, "tax-summary");
	await visitScreen("finance-scrolled");
	await pressButton(page, /^Sales and payments/);
	await visitScreen("sales");
	await visitChildScreen(page, visitScreen, "Sell a product", "product-sale-new");
	await visitChildScreen(page, visitScreen, "Gift voucher", "voucher-new");
	await goBack(page);
	await pressButton(page, "Expenses");
	await visitScreen("expenses");
	await visitChildScreen(page, visitScreen, "Add expense", "expense-new");
	await visitChildScreen(page, visitScreen, /^Salon's share/, "salon-share");
	await goBack(page);
}

async function tourBusiness(page, visitScreen) {
	await openTab(page, "Business");
	await visitScreen("services");
	await visitChildScreen(page, visitScreen, "Add service", "service-new");
	await pressButton(page, "Supplies");
	await visitScreen("supplies");
	await visitChildScreen(page, visitScreen, "Add supply", "supply-new");
	await pressButton(page, "Services");
}

async function tourSettings(page, visitScreen) {
	await openTab(page, "Settings");
	await visitScreen("settings");
	await visitChildScreen(page, visitScreen, "Business details", "business-details");
	await visitChildScreen(page, visitScreen, /^Working hours/, "working-hours");
	await pressButton(page, "Time off");
	await visitScreen("time-off");
	await visitChildScreen(page, visitScreen, "Add time off", "time-off-new");
	await goBack(page);
	await visitChildScreen(page, visitScreen, /^Currency/, "currency");
	await visitChildScreen(page, visitScreen, /^Salon's time zone/, "time-zone");
	await pressButton(page, "Message templates");
	await visitScreen("templates");
	await visitChildScreen(page, visitScreen, /^Reminder/, "template");
	await goBack(page);
}

async function tourAccount(page, visitScreen) {
	await openTab(page, "Settings");
	await visitChildScreen(page, visitScreen, /^Sync/, "sync");
	await pressButton(page, "Import appointments");
	await visitScreen("appointment-import");
	await chooseFile(page, "salon.ics", generateCalendar(["Zuleika Test - waxing"]));
	await getGroup(page, "Zuleika Test").waitFor();
	await visitScreen("appointment-import-preview");
	await visitChildScreen(page, visitScreen, /^Zuleika Test/, "appointment-import-name");
	await goBack(page);
	await goBack(page);
	await visitChildScreen(page, visitScreen, /^Export/, "export");
	await visitChildScreen(page, visitScreen, "Change password", "change-password");
	await visitChildScreen(page, visitScreen, "Delete account", "delete-account");
	await pressButton(page, "Sign out");
	await visitScreen("sign-out-dialog");
	await pressButton(page, "Cancel");
}

async function tourAppointments(page, visitScreen) {
	await openTab(page, "Agenda");
	await pressButton(page, "Week");
	await pressButton(page, "Previous week");
	await getButton(page, /, Completed/)
		.first()
		.click();
	await visitScreen("appointment-completed");
	await pressButton(page, "Edit visit");
	await openCard(page, "Services");
	await visitScreen("appointment-row-expanded");
	await goBack(page);
	await pressButton(page, "Go to today");
	await pressButton(page, "Next week");
	await getButton(page, /, Scheduled/)
		.first()
		.click();
	await visitScreen("appointment-scheduled");
	await getGroup(page, "Client").getByRole("button").first().click();
	await getHeading(page, "Upcoming").waitFor();
	await visitScreen("client-detail");
	await visitChildScreen(page, visitScreen, ACCOUNT_BUTTON_NAME, "client-account");
	await goBack(page);
	await goBack(page);
	await pressButton(page, "Go to today");
	await pressButton(page, "Day");
}

async function tourSeriesDraft(page, visitScreen) {
	await openTab(page, "Agenda");
	await pressButton(page, "Add appointment");
	await getGroup(page, "Likely next").getByRole("button").first().click();
	await getSwitch(page, /^Standing/).click();
	await visitScreen("appointment-series");
	await goBack(page);
	await visitScreen("discard-dialog");
	await pressButton(page, "Discard");
}

async function tourAppLock(page, visitScreen) {
	await openTab(page, "Settings");
	await getSwitch(page, /^App lock/).click();
	await pressButton(page, "Unlock");
	await page.getByRole("switch", { checked: true }).waitFor();
	await page.reload();
	await pressButton(page, "Fail");
	await visitScreen("locked");
	await pressButton(page, "Unlock");
	await pressButton(getDialog(page, "Phone lock"), "Unlock");
}

async function tourBusinessRecords(page, visitScreen) {
	await openTab(page, "Finance");
	await visitChildScreen(page, visitScreen, /\d+ completed/, "month-visits");
	await openTab(page, "Business");
	await openCard(page, "Gel nails");
	await getButton(page, "Archive").scrollIntoViewIfNeeded();
	await visitScreen("service-edit");
	await goBack(page);
	await pressButton(page, "Supplies");
	await visitChildScreen(page, visitScreen, "Restock", "restock");
	await pressButton(page, "Team");
	await visitScreen("team");
	await visitChildScreen(page, visitScreen, "Add a team member", "team-member");
	await pressButton(page, "Services");
}

/** Resolves each conflict of `buildConflictSeed`, from the top of the list. */
export async function tourConflicts(page, visitScreen) {
	await visitScreen("review-banner");
	await getReviewBanner(page).click();
	const resolveConflict = async (screenName, buttonName) => {
		await getButton(page, buttonName).first().waitFor();
		await visitScreen(screenName);
		await getButton(page, buttonName).first().click();
	};
	const waitForCount = (count) => page.getByText(`${count} to review`).waitFor();
	await resolveConflict("conflict-note", "Keep both");
	await waitForCount(6);
	await resolveConflict("conflict-series", "Keep current version");
	await waitForCount(5);
	await resolveConflict("conflict-completed-visit", "Book the other time too");
	await waitForCount(4);
	await resolveConflict("conflict-services", "Use other version");
	await waitForCount(3);
	await resolveConflict("conflict-deleted-client", "Restore client and appointments");
	await resolveConflict("conflict-slot-taken", "Restore anyway");
	await waitForCount(2);
	await resolveConflict("conflict-notices", "Delete anyway");
	await visitScreen("conflict-delete-dialog");
	await pressButton(page, "Cancel");
}

async function tourReminders(page, visitScreen) {
	await openTab(page, "Agenda");
	await pressButton(page, /^Follow-ups/);
	await pressButton(page, /^\d+ reminder/);
	await visitScreen("reminders");
	await getButton(page, "Remind").first().click();
	await visitScreen("message");
	await pressButton(page, "Cancel");
	await goBack(page);
	await goBack(page);
}

/** Tours that work on any book, including an empty one. */
export const commonTours = {
	agenda: tourAgenda,
	clients: tourClients,
	finance: tourFinance,
	business: tourBusiness,
	settings: tourSettings,
	account: tourAccount,
};

/** Tours that open records of the sample book. */
export const sampleBookTours = {
	appointments: tourAppointments,
	reminders: tourReminders,
	records: tourBusinessRecords,
	series: tourSeriesDraft,
	lock: tourAppLock,
};
