import {
	fillFields,
	getAgendaCard,
	getGroup,
	getRadio,
	openTab,
	pressButton,
} from "../support/browser/actions";
import { closeCheckout } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import {
	ana,
	bea,
	brows,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
} from "../support/browser/seedData";
import { goOffline } from "../support/browser/syncActions";

test.beforeEach(async ({ page, openBook }) => {
	await openBook(
		buildSeed({
			appointments: [
				buildCompletedAppointment(ana, 0, "10:00"),
				buildAppointmentFor(bea, 0, "12:00", { service: brows }),
				buildAppointmentFor(ana, -1, "10:00"),
				buildAppointmentFor(bea, -1, "12:00"),
			],
		}),
	);
	await goOffline(page);
});

test("a payment method and tip entered at checkout appear in the close-out", async ({ page }) => {
	await getAgendaCard(page, "Ana Test").click();
	await getRadio(page, "Card").click();
	await getRadio(page, "Other tip").click();
	await fillFields(page, { "Tip amount": "7,50" });
	await closeCheckout(page);
	await pressButton(page, "Close-out");
	await expect(getGroup(page, "Received: $40.00")).toBeVisible();
	await expect(getGroup(page, "Card: $40.00 + $7.50 in tips")).toBeVisible();
});

test("a payment method can be set from the close-out", async ({ page }) => {
	await pressButton(page, "Close-out");
	await expect(getGroup(page, "Not recorded: $40.00")).toBeVisible();
	await getRadio(page, "Cash").click();
	await expect(getGroup(page, "Cash: $40.00")).toBeVisible();
});

test("completing an open visit moves its price to what was received", async ({ page }) => {
	await openTab(page, "Finance");
	await pressButton(page, "Today's close-out");
	await expect(getGroup(page, "Still open: $20.00")).toBeVisible();
	await pressButton(page, "Mark completed");
	await expect(getGroup(page, "Received: $60.00")).toBeVisible();
	await expect(getGroup(page, "Still open: $0.00")).toBeVisible();
});

test("tapping the selected method clears it", async ({ page }) => {
	await pressButton(page, "Close-out");
	await getRadio(page, "Cash").click();
	await expect(getGroup(page, "Cash: $40.00")).toBeVisible();
	await getRadio(page, "Cash").click();
	await expect(getGroup(page, "Not recorded: $40.00")).toBeVisible();
});

test("all open visits are completed at once, and Undo reopens them", async ({ page }) => {
	await pressButton(page, "Close-out");
	await pressButton(page, "Previous day");
	await pressButton(page, "Complete all 2 open visits");
	await expect(getGroup(page, "Received: $80.00")).toBeVisible();
	await pressButton(page, "Undo");
	await expect(getGroup(page, "Still open: $80.00")).toBeVisible();
});
