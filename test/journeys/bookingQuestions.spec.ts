import {
	fillFields,
	getAgendaCard,
	getDialog,
	getGroup,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import { closeCheckout, expandRow, toggleService } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { ana, buildAppointmentFor, buildSeed } from "../support/browser/seedData";

test.beforeEach(async ({ page, openBook }) => {
	await openBook(buildSeed({ appointments: [buildAppointmentFor(ana, 1, "09:30")] }));
	await pressButton(page, "Next day");
});

test("the default time fits the chosen services until a time is picked", async ({ page }) => {
	await pressButton(page, "Add appointment");
	await toggleService(page, "Brows");
	await expect(getGroup(page, "Total")).toHaveText(/9:00–9:30 AM/);
	await toggleService(page, "Gel nails");
	await expect(getGroup(page, "Total")).toHaveText(/10:30 AM–12:00 PM/);
	await pickValue(page, "Start", "14:00");
	await toggleService(page, "Gel nails");
	await expect(getGroup(page, "Total")).toHaveText(/2:00–2:30 PM/);
});

test("a duplicate client added inline offers the existing one", async ({ page }) => {
	await pressButton(page, "Add appointment");
	await fillFields(page, { "Search or add a client": "ana test" });
	await pressButton(page, "Add “ana test” as a new client");
	await expect(getGroup(page, "New client")).toContainText("Ana Test, +1 202-555-0100");
	await pressButton(page, "Book Ana Test instead");
	await expect(getGroup(getGroup(page, "Client"), "Ana Test")).toBeVisible();
});

test("cancelling asks before it saves a changed time", async ({ page }) => {
	await getAgendaCard(page, "Ana Test").click();
	await expandRow(page, "When");
	await pickValue(page, "Start", "14:00");
	await pressButton(page, "Cancel appointment");
	await pressButton(page, "Yes, without my changes");
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/9:30.*Cancelled/);
});

test("completing a later day's visit asks first", async ({ page }) => {
	await getAgendaCard(page, "Ana Test").click();
	await pressButton(page, "Mark completed");
	await pressButton(getDialog(page, "This visit is on a later day"), "Complete anyway");
	await closeCheckout(page);
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/Completed/);
});
