import { buildTeamMember, buildWaitlistEntry } from "../../../../domain/test/builders";
import { openCard } from "../actions";
import { ana, buildSeed, gelNails } from "../seedData";

/** The fewest records that lead to the screens that a new account cannot open. */
export function buildMinimalSeed() {
	return buildSeed({
		teamMembers: [buildTeamMember({ name: "Kim" })],
		waitlistEntries: [buildWaitlistEntry({ clientId: ana.id, serviceIds: [gelNails.id] })],
	});
}

/** Requires `buildMinimalSeed`. */
export async function tourEmptyRecords(app) {
	await app.visitScreen("team-day");
	await app.pressButton(app.matchPrefix("followUps.title"));
	await app.pressButton(app.matchPrefix("openings.waitlist"));
	await openCard(app.page, ana.name);
	await app.pressButton("openings.remove");
	await app.page.getByText(app.t("openings.empty")).waitFor();
	await app.visitScreen("waitlist");
	await app.page.reload();

	await app.openTab("Finance");
	await app.openScreen(app.matchPrefix("payouts.title"), "payouts");
	await app.visitChildScreen(/^Kim/, "payout");
	await app.goBack();

	await app.openTab("Clients");
	await openCard(app.page, ana.name);
	await app.visitScreen("client-detail");
	await app.openScreen(app.matchText("payments.startAccount"), "client-account");
}
