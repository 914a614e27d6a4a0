import { randomUUID } from "node:crypto";
import {
	buildAccountEntry,
	buildClient,
	buildExpense,
	buildProductSale,
	buildService,
	buildSupply,
	buildTeamMember,
	buildTimeOff,
	buildWaitlistEntry,
} from "../../../../domain/test/builders";
import { dictionaries } from "../../../../mobile/src/localization/translator";
import { openCard } from "../actions";
import {
	ana,
	bea,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
	gelNails,
	getDay,
} from "../seedData";

const LONG_NAME =
	"Maria Aparecida Guadalupe de los Ángeles Featherstonehaugh-Vasconcelos y Quiroga";
const LONG_SUPPLY_NAME = "Extra-strong rubber base coat for damaged nails, 15 ml";

/** Long names, large amounts, a 5-minute service, a loss and a follow-up of every kind. */
export function buildCrowdedSeed() {
	const maria = buildClient({
		name: LONG_NAME,
		phone: "+55 (11) 95555-0100",
		alert: "Allergic to HEMA and to acetone. Diabetic, so never cut the cuticles.",
		birthday: `-${getDay(2).slice(4)}`,
	});
	const lapsedClient = buildClient({ name: "Cleo Test" });
	const bridal = buildService({
		name: "Bridal set with sculpted extensions, hand-painted art and crystals",
		priceCents: 1_234_550,
	});
	const repair = buildService({ name: "Nail repair", durationMin: 5, priceCents: 500 });
	const formerMember = buildTeamMember({ name: "Kimberly Vasconcelos", archived: true });
	const occurredAt = new Date().toISOString();

	return buildSeed({
		settings: { businessName: "Featherstonehaugh Nail, Brow and Lash Studio" },
		clients: [ana, bea, maria, lapsedClient],
		services: [gelNails, bridal, repair],
		teamMembers: [formerMember],
		supplies: [buildSupply({ name: LONG_SUPPLY_NAME, quantity: 1250.5, lowStockThreshold: 2000 })],
		timeOff: [buildTimeOff({ label: "Dentist", firstDay: getDay(3), lastDay: getDay(3) })],
		expenses: [buildExpense({ date: getDay(-1), amountCents: 98_765_400 })],
		productSales: [buildProductSale({ name: LONG_SUPPLY_NAME, clientId: maria.id, occurredAt })],
		accountEntries: [buildAccountEntry({ clientId: maria.id, amountCents: 123_450, occurredAt })],
		waitlistEntries: [buildWaitlistEntry({ clientId: maria.id, serviceIds: [bridal.id] })],
		appointments: [
			...[-330, -300, -270].map((day) => buildCompletedAppointment(lapsedClient, day, "10:00")),
			...[-70, -56, -42].map((day) => buildCompletedAppointment(bea, day, "10:00")),
			buildCompletedAppointment(maria, -2, "10:00", { service: bridal, paysLater: true }),
			buildAppointmentFor(maria, -1, "10:00", { service: bridal }),
			buildAppointmentFor(maria, 0, "09:00", { service: bridal }),
			buildAppointmentFor(ana, 0, "10:00", { service: repair }),
			buildAppointmentFor(maria, 0, "11:00"),
			buildAppointmentFor(ana, 0, "11:30"),
			buildAppointmentFor(maria, 1, "10:00", { service: bridal }),
			buildAppointmentFor(maria, 3, "12:00", { service: bridal }),
			buildAppointmentFor(maria, 4, "10:00", { memberId: formerMember.id }),
			buildAppointmentFor(maria, 5, "10:00", { seriesId: randomUUID() }),
		],
	});
}

/** Requires `buildCrowdedSeed`. */
export async function tourFollowUpLists(app) {
	await app.openScreen(app.matchPrefix("followUps.title"), "follow-ups");
	for (const kind of Object.keys(dictionaries.en.followUps.counts)) {
		await app.visitChildScreen(app.matchPrefix(`followUps.counts.${kind}`), `follow-ups-${kind}`);
	}
	await app.openScreen(app.matchPrefix("openings.waitlist"), "waitlist");
	await app.openScreen(app.matchPrefix("openings.offer"), "openings");
}

/** Requires `buildCrowdedSeed`. */
export async function tourCrowdedRecords(app) {
	await app.visitScreen("agenda-day");
	await app.visitChildScreen(new RegExp(`^${LONG_NAME}, `), "appointment");
	await app.visitChildScreen(/^Ana Test, .*Gel nails/, "appointment-clash");
	await app.pressButton("agenda.more");
	await app.visitChildScreen("rescheduling.late.title", "running-late");

	await app.openTab("Clients");
	await app.visitScreen("clients");
	await openCard(app.page, LONG_NAME);
	await app.visitScreen("client-detail");
	await app.visitChildScreen(app.matchText("payments.statementHint"), "client-account");
	await app.goBack();

	await app.openTab("Business");
	await app.visitScreen("services");
	await app.openScreen("business.supplies", "supplies");
	await openCard(app.page, LONG_SUPPLY_NAME);
	await app.visitScreen("supply-edit");
	await app.goBack();

	await app.openTab("Settings");
	await app.visitScreen("settings");
	await app.openScreen("settings.timeOff", "time-off");
	await app.page.context().setOffline(true);
	await app.page.getByText(app.t("sync.offline")).first().waitFor();
	await app.visitScreen("offline-banner");
}

/** Requires `buildCrowdedSeed`. */
export async function tourCrowdedFinance(app) {
	await app.openTab("Finance");
	await app.visitScreen("finance");
	await app.visitChildScreen("reports.title", "reports");
	await app.visitChildScreen("finance.closeOutToday", "close-out");
	await app.visitChildScreen("finance.yearSummary", "year-summary");
	await app.visitChildScreen(app.matchPrefix("payments.sales"), "sales");
	await app.visitChildScreen("finance.figures.expensesCents", "expenses");
}
