import { buildAccountEntry } from "../../domain/test/builders";
import {
	fillFields,
	getAgendaCard,
	getGroup,
	getSwitch,
	goBack,
	pressButton,
} from "../support/browser/actions";
import { expandRow } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { openAccount, savePayment } from "../support/browser/paymentActions";
import { ana, buildAppointmentFor, buildSeed, getDay } from "../support/browser/seedData";

test.describe("the $15 cash deposit of a cancellation", () => {
	test.beforeEach(async ({ page, openBook }) => {
		const appointment = buildAppointmentFor(ana, 0, "10:00");
		const deposit = buildAccountEntry({
			type: "deposit",
			clientId: ana.id,
			appointmentId: appointment.id,
			amountCents: 1500,
			occurredAt: `${getDay(-5)}T12:00:00.000Z`,
		});
		await openBook(buildSeed({ appointments: [appointment], accountEntries: [deposit] }));
		await getAgendaCard(page, "Ana Test").click();
		await pressButton(page, "Cancel appointment");
	});

	test("leaves today's till when it is paid back", async ({ page }) => {
		await pressButton(page, "Pay it back");
		await pressButton(page, "Close-out");
		await expect(getGroup(page, "Cash: −$15.00")).toBeVisible();
	});

	test("becomes credit when its fee is switched off", async ({ page }) => {
		await pressButton(page, "Keep it as a fee");
		await getAgendaCard(page, "Ana Test").click();
		await expandRow(page, "Deposit");
		await getSwitch(page, "Keep it as a fee").click();
		await expect(getGroup(page, "Client")).toContainText("$15.00 credit");
	});

	test("is kept in part, and the rest is paid back from the account", async ({ page }) => {
		await pressButton(page, "Keep it as a fee");
		await getAgendaCard(page, "Ana Test").click();
		await expandRow(page, "Deposit");
		await fillFields(page, { "Amount to keep": "10" });
		await goBack(page);
		await openAccount(page, "Ana Test");
		await expect(getGroup(page, "Credit: $5.00")).toBeVisible();
		await pressButton(page, "Pay back");
		await savePayment(page, { method: "Cash" });
		await expect(getGroup(page, "Balance: $0.00")).toBeVisible();
	});
});
