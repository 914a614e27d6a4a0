import {
	fillFields,
	getAgendaCard,
	getButton,
	getCheckbox,
	getDialog,
	getField,
	getGroup,
	getRadio,
	goBack,
	openTab,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import {
	expandRow,
	fillNewAppointment,
	saveEditor,
	toggleService,
} from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import {
	ana,
	bea,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
	gelNails,
} from "../support/browser/seedData";
import { tapSlot } from "../support/browser/touch";

test.describe("a new appointment", () => {
	test.beforeEach(async ({ page, openBook }) => {
		await openBook(buildSeed({ appointments: [buildAppointmentFor(bea, 1, "12:00")] }));
		await pressButton(page, "Next day");
	});

	test("requires a client and a service", async ({ page }) => {
		await pressButton(page, "Add appointment");
		await pressButton(page, "Save");
		await expect(getGroup(page, "Client").getByRole("alert")).toHaveText("This is needed");
		await expect(getGroup(page, "Services").getByRole("alert")).toHaveText(
			"Choose at least one service",
		);
	});

	test("sums the duration and price of several services", async ({ page }) => {
		await fillNewAppointment(page, "Ana Test", "10:00");
		await toggleService(page, "Brows");
		await expect(getGroup(page, "Total")).toHaveText(/\$60.00.*10:00–11:30 AM/);
	});

	for (const [input, expectedPrice] of [
		["12,50", "$12.50"],
		["0", "$0.00"],
		["", "$40.00"],
	]) {
		test(`costs ${expectedPrice} with custom price "${input}"`, async ({ page }) => {
			await fillNewAppointment(page, "Ana Test", "10:00");
			await fillFields(page, { "Custom price (optional)": input });
			await saveEditor(page);
			await expect(getAgendaCard(page, "Ana Test")).toContainText(expectedPrice);
		});
	}

	test("keeps the draft when the custom price is invalid", async ({ page }) => {
		await fillNewAppointment(page, "Ana Test", "10:00");
		await fillFields(page, { "Custom price (optional)": "forty", Notes: "Almond shape" });
		await pressButton(page, "Save");
		await expect(page.getByRole("alert")).toHaveText("Type a number, such as 12 or 12.50");
		await expect(getField(page, "Notes")).toHaveValue("Almond shape");
	});

	for (const pressIntervalMs of [0, 50]) {
		test(`is saved once when Save is pressed twice, ${pressIntervalMs} ms apart`, async ({
			page,
		}) => {
			await fillNewAppointment(page, "Ana Test", "10:00");
			await getButton(page, "Save").evaluate(async (button, intervalMs) => {
				button.click();
				await new Promise((resolve) => setTimeout(resolve, intervalMs));
				button.click();
			}, pressIntervalMs);
			await expect(getAgendaCard(page, "Ana Test")).toHaveCount(1);
			await expect(page.getByText("This time is already booked")).toBeHidden();
		});
	}

	test("asks for confirmation outside working hours", async ({ page }) => {
		await fillNewAppointment(page, "Ana Test", "19:00");
		await pressButton(page, "Save");
		await pressButton(getDialog(page, "Outside working hours"), "Book anyway");
		await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/7:00–8:00 PM/);
	});

	test("offers the nearest free times beside a clash", async ({ page }) => {
		await fillNewAppointment(page, "Ana Test", "12:15");
		await expect(getRadio(page, "11:00 AM")).toBeVisible();
		await getRadio(page, "1:00 PM").click();
		await saveEditor(page);
		await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/1:00–2:00 PM/);
	});

	test("stores the phone of a client created inline", async ({ page }) => {
		await tapSlot(page, "09:00");
		await fillFields(page, { "Search or add a client": "Cora Test" });
		await pressButton(page, "Add “Cora Test” as a new client");
		await fillFields(page, { "Phone (optional)": "202 555 0199" });
		await toggleService(page, "Brows");
		await saveEditor(page);
		await openTab(page, "Clients");
		await expect(getGroup(page, "Cora Test")).toContainText("202 555 0199");
	});

	test("asks before a changed draft is discarded", async ({ page }) => {
		await fillNewAppointment(page, "Ana Test", "10:00");
		await goBack(page);
		await pressButton(page, "Keep editing");
		await expect(getGroup(page, "Ana Test")).toBeVisible();
		await goBack(page);
		await pressButton(page, "Discard");
		await expect(getAgendaCard(page, "Bea Test")).toBeVisible();
		await expect(getAgendaCard(page, "Ana Test")).toHaveCount(0);
	});
});

test("selecting a client shows their notes and last services at today's price", async ({
	page,
	openBook,
}) => {
	await openBook(
		buildSeed({
			clients: [{ ...ana, notes: "Allergic to HEMA" }],
			appointments: [
				buildCompletedAppointment(ana, -21, "10:00", {
					service: { ...gelNails, priceCents: 3500 },
				}),
			],
		}),
	);
	await pressButton(page, "Add appointment");
	await pressButton(getGroup(page, "Likely next"), "Ana Test");
	await expect(getGroup(page, "Client")).toContainText("Allergic to HEMA");
	await expect(getCheckbox(page, "Gel nails, 60 min · $40.00")).toBeChecked();
});

test("suggested times leave a service's clean-up minutes free", async ({ page, openBook }) => {
	await openBook(
		buildSeed({
			services: [{ ...gelNails, cleanupMin: 10 }],
			appointments: [buildAppointmentFor(bea, 1, "12:00")],
		}),
	);
	await pressButton(page, "Next day");
	await fillNewAppointment(page, "Ana Test", "12:45");
	await expect(getRadio(page, "1:10 PM")).toBeVisible();
	await expect(getRadio(page, "1:00 PM")).toBeHidden();
});

test("rebooking into a taken time offers free times", async ({ page, openBook }) => {
	await openBook(
		buildSeed({
			appointments: [buildAppointmentFor(ana, 0, "10:00"), buildAppointmentFor(bea, 14, "10:00")],
		}),
	);
	await getAgendaCard(page, "Ana Test").click();
	await pressButton(page, "Rebook in 2 weeks");
	await expect(getRadio(page, "11:00 AM")).toBeInViewport();
	await getRadio(page, "11:00 AM").click();
	await saveEditor(page);
	await pressButton(page, "Show");
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/11:00 AM–12:00 PM/);
});

test.describe("an existing appointment", () => {
	test.beforeEach(async ({ page, openBook }) => {
		await openBook(buildSeed({ appointments: [buildAppointmentFor(ana, 0, "10:00")] }));
		await getAgendaCard(page, "Ana Test").click();
	});

	test("does not clash with itself when moved by 15 minutes", async ({ page }) => {
		await expandRow(page, "When");
		await pickValue(page, "Start", "10:15");
		await saveEditor(page);
		await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/10:15–11:15 AM/);
	});

	test("ends later when a service's minutes are increased", async ({ page }) => {
		await expandRow(page, "Services");
		await pressButton(page, "Change minutes");
		await fillFields(page, { "Minutes for Gel nails": "85" });
		await saveEditor(page);
		await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(
			/10:00–11:25 AM, Gel nails, \$40/,
		);
	});

	test("returns to scheduled when a no-show is undone", async ({ page }) => {
		await pressButton(page, "No-show");
		await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/No-show/);
		await pressButton(page, "Undo");
		await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/Scheduled/);
	});

	test("is restored when its deletion is undone", async ({ page }) => {
		await pressButton(page, "Delete");
		await pressButton(getDialog(page, "Delete this appointment?"), "Delete");
		await expect(page.getByText("No appointments this day")).toBeVisible();
		await pressButton(page, "Undo");
		await expect(getAgendaCard(page, "Ana Test")).toBeVisible();
	});

	test("cannot return to scheduled once its time is taken", async ({ page }) => {
		await pressButton(page, "Cancel appointment");
		await fillNewAppointment(page, "Bea Test", "10:30");
		await saveEditor(page);
		await getAgendaCard(page, "Ana Test").click();
		await pressButton(page, "Back to scheduled");
		await expect(getDialog(page, "This time is already booked")).toContainText("Bea Test");
	});

	test("opens the dialer with its client's number", async ({ page }) => {
		await pressButton(page, "Call");
		await expect(getDialog(page, "Dialer")).toContainText("tel:+12025550100");
	});
});
