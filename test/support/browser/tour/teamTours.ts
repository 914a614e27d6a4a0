import { buildAccountEntry, buildTeamMember } from "../../../../domain/test/builders";
import { getButton, getRadio, getSwitch, openCard } from "../actions";
import { ana, brows, buildAppointmentFor, buildSeed } from "../seedData";

/** Requires the salon sample book. */
export async function tourTeam(app) {
	const { page, t } = app;
	await app.visitScreen("team-day");
	await getButton(page, t("agenda.showMember", { name: "Bea" })).click();
	await app.visitScreen("member-day");
	await app.pressButton("agenda.views.month");
	await getRadio(page, t("sync.everyone")).click();
	await app.visitScreen("team-month");
	await app.visitChildScreen("agenda.add", "team-appointment-new");

	await app.openTab("Finance");
	await app.openScreen(app.matchPrefix("payouts.title"), "payouts");
	await app.visitChildScreen(/^Kim/, "payout");
	await app.goBack();

	await app.openTab("Business");
	await app.openScreen("team.title", "team-list");
	await openCard(page, "Kim");
	await app.visitScreen("team-member");
	await app.visitChildScreen(app.matchPrefix("finance.figures.commissionCents"), "commission");
	await app.pressButton("team.archive");
	await getRadio(page, "Bea").waitFor();
	await app.visitScreen("hand-over");
}

/** Requires a viewport that is wide enough for two panes. */
export async function tourTablet(app) {
	await app.pressButton("agenda.views.week");
	await app.pressButton("agenda.next.week");
	await app.openScreen(app.matchStatus("scheduled"), "tablet-appointment");
	await app.openTab("Clients");
	await app.visitScreen("tablet-clients");
	await app.openScreen(app.matchPrefix("clients.bookNamed"), "tablet-appointment-new");
	await app.openTab("Finance");
	await app.openScreen("reports.title", "tablet-reports");
}

/** Ana has credit, and two visits today with different people. */
export function buildCheckoutSeed() {
	const kim = buildTeamMember({ name: "Kim" });
	return buildSeed({
		teamMembers: [kim],
		accountEntries: [
			buildAccountEntry({ clientId: ana.id, type: "prepayment", amountCents: 1500 }),
		],
		appointments: [
			buildAppointmentFor(ana, 0, "10:00"),
			buildAppointmentFor(ana, 0, "11:00", { memberId: kim.id, service: brows }),
		],
	});
}

/** Requires `buildCheckoutSeed`. */
export async function tourCheckout(app) {
	await app.pressButton(/^Ana Test, .*Gel nails/);
	await app.openScreen("booking.setStatus.completed", "checkout");
	await app.visitChildScreen("ledger.types.refund", "refund");
	await getSwitch(app.page, app.matchPrefix("checkout.together")).click();
	await app.visitScreen("checkout-joint");
}
