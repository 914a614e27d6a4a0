import { getButton, getRadio, goBack, openCard, openTab, pressButton } from "./actions";

// These tours open records of the salon sample book.

export async function tourTeam(page, visitScreen) {
	await visitScreen("team-day");
	await pressButton(page, "Show only Bea");
	await visitScreen("member-day");
	await pressButton(page, "Month");
	await getRadio(page, "Everyone").click();
	await visitScreen("team-month");
	await pressButton(page, "Add appointment");
	await visitScreen("team-appointment-new");
	await goBack(page);

	await openTab(page, "Finance");
	await pressButton(page, /^Payouts/);
	await visitScreen("payouts");
	await pressButton(page, /^Kim/);
	await visitScreen("payout");
	await goBack(page);
	await goBack(page);

	await openTab(page, "Business");
	await pressButton(page, "Team");
	await visitScreen("team-list");
	await openCard(page, "Kim");
	await pressButton(page, /^Commission/);
	await visitScreen("commission");
	await goBack(page);
	await pressButton(page, "Archive");
	await getRadio(page, "Bea").waitFor();
	await visitScreen("hand-over");
}

export async function tourTablet(page, visitScreen) {
	await pressButton(page, "Week");
	await pressButton(page, "Next week");
	await getButton(page, /, Scheduled/)
		.first()
		.click();
	await visitScreen("tablet-appointment");
	await openTab(page, "Clients");
	await visitScreen("tablet-clients");
	await getButton(page.getByTestId("primaryPane"), /^Book/).first().click();
	await visitScreen("tablet-appointment-new");
	await openTab(page, "Finance");
	await pressButton(page, "Reports");
	await visitScreen("tablet-reports");
}
