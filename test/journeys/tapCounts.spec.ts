import { buildTeamMember } from "../../domain/test/builders";
import {
	getAgendaCard,
	getButton,
	getCheckbox,
	getField,
	getGroup,
	getHeading,
	getRadio,
	openTab,
} from "../support/browser/actions";
import { closeCheckout, goToDay } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { trackInput } from "../support/browser/inputCounts";
import {
	ana,
	bea,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
} from "../support/browser/seedData";
import { dragCard, HOUR_HEIGHT, tapSlot } from "../support/browser/touch";

/** Types without pressing the field, which must already have focus. */
async function typeInFocusedField(page, label, text) {
	await expect(getField(page, label)).toBeFocused();
	await page.keyboard.type(text);
}

const typeClientQuery = (page, query) => typeInFocusedField(page, "Search or add a client", query);

async function tapToComplete(page) {
	await getAgendaCard(page, "Ana Test").tap();
	await getButton(page, "Mark completed").tap();
}

test("booking a returning client takes 3 taps and 1 field", async ({ page, openBook }) => {
	await openBook(buildSeed({ appointments: [buildCompletedAppointment(ana, -21, "10:00")] }));
	const getInputCounts = await trackInput(page);

	await tapSlot(page, "14:00");
	await typeClientQuery(page, "an");
	await getButton(page, /^Ana Test/).tap();
	await getButton(page, "Save").tap();

	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/2:00–3:00 PM, Gel nails/);
	expect(await getInputCounts()).toEqual({ tapCount: 3, typedFieldCount: 1 });
});

test("booking a freed slot takes 3 taps and 1 field", async ({ page, openBook }) => {
	const cancelled = buildAppointmentFor(bea, 0, "14:10", { status: "cancelled" });
	await openBook(
		buildSeed({ appointments: [cancelled, buildCompletedAppointment(ana, -21, "10:00")] }),
	);
	await getAgendaCard(page, "Bea Test").waitFor();
	const getInputCounts = await trackInput(page);

	await tapSlot(page, "14:10");
	await typeClientQuery(page, "an");
	await getButton(page, /^Ana Test/).tap();
	await getButton(page, "Save").tap();

	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/2:10–3:10 PM, Gel nails/);
	expect(await getInputCounts()).toEqual({ tapCount: 3, typedFieldCount: 1 });
});

test("booking a new client takes 4 taps and 1 field, and keeps their record", async ({
	page,
	openBook,
}) => {
	await openBook(buildSeed());
	const getInputCounts = await trackInput(page);

	await tapSlot(page, "14:00");
	await typeClientQuery(page, "Cora Test");
	await getButton(page, "Add “Cora Test” as a new client").tap();
	await getCheckbox(page, /^Brows/).tap();
	await getButton(page, "Save").tap();

	await expect(getAgendaCard(page, "Cora Test")).toHaveAccessibleName(/2:00–2:30 PM, Brows/);
	expect(await getInputCounts()).toEqual({ tapCount: 4, typedFieldCount: 1 });
	await openTab(page, "Clients");
	await expect(getGroup(page, "Cora Test")).toBeVisible();
});

test("reading a client's alert and last colour takes 1 tap", async ({ page, openBook }) => {
	await openBook(
		buildSeed({
			clients: [{ ...ana, alert: "Allergic to HEMA" }],
			appointments: [
				buildCompletedAppointment(ana, -21, "10:00", { visitNote: "Colour 214" }),
				buildAppointmentFor(ana, 0, "13:00"),
			],
		}),
	);
	const getInputCounts = await trackInput(page);
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/alert/i);

	await getAgendaCard(page, "Ana Test").tap();
	await expect(page.getByText("Allergic to HEMA")).toBeInViewport();
	await expect(page.getByText("Colour 214")).toBeInViewport();
	expect(await getInputCounts()).toEqual({ tapCount: 1, typedFieldCount: 0 });
});

test.describe("with an appointment today", () => {
	test.beforeEach(({ openBook }) =>
		openBook(buildSeed({ appointments: [buildAppointmentFor(ana, 0, "13:00")] })),
	);

	test("moving it takes 1 drag", async ({ page }) => {
		const getInputCounts = await trackInput(page);
		await dragCard(getAgendaCard(page, "Ana Test"), { deltaY: HOUR_HEIGHT });
		await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/2:00–3:00 PM/);
		expect(await getInputCounts()).toEqual({ tapCount: 1, typedFieldCount: 0 });
	});

	test("completing it takes 2 taps", async ({ page }) => {
		const getInputCounts = await trackInput(page);
		await tapToComplete(page);
		expect(await getInputCounts()).toEqual({ tapCount: 2, typedFieldCount: 0 });
		await closeCheckout(page);
		await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/Completed/);
	});

	test("completing it, paid by card, takes 3 taps", async ({ page }) => {
		const getInputCounts = await trackInput(page);
		await tapToComplete(page);
		await getRadio(page, "Card").tap();
		await expect(getGroup(page, "Total")).toHaveText("$40.00by card");
		expect(await getInputCounts()).toEqual({ tapCount: 3, typedFieldCount: 0 });
	});

	test("a card payment with a tip, a note and rebooking takes 7 taps", async ({ page }) => {
		const getInputCounts = await trackInput(page);
		await tapToComplete(page);
		await getRadio(page, "Card").tap();
		await getRadio(page, "$10.00").tap();
		await getField(page, "Note for next time").tap();
		await page.keyboard.type("Colour 102");
		await getButton(page, "Rebook in 3 weeks").tap();
		await getButton(page, "Save").tap();
		await expect(page.getByText(/^Booked for/)).toBeVisible();
		expect(await getInputCounts()).toEqual({ tapCount: 7, typedFieldCount: 1 });

		await getAgendaCard(page, "Ana Test").click();
		await expect(getGroup(page, "Total")).toHaveText("$50.00by card, with tip");
		await expect(getField(page, "Note for next time")).toHaveValue("Colour 102");
	});

	test("a split payment takes 4 taps and 1 field", async ({ page }) => {
		const getInputCounts = await trackInput(page);
		await tapToComplete(page);
		await getCheckbox(page, "Split").tap();
		await typeInFocusedField(page, "Cash", "15");
		await getRadio(page, "Card").tap();
		await expect(page.getByText("The rest, $25.00")).toBeVisible();
		await expect(getGroup(page, "Total")).toHaveText("$40.00split");
		expect(await getInputCounts()).toEqual({ tapCount: 4, typedFieldCount: 1 });
	});

	test("Pays later takes 3 taps", async ({ page }) => {
		const getInputCounts = await trackInput(page);
		await tapToComplete(page);
		await getCheckbox(page, "Pays later").tap();
		await expect(getGroup(page, "Total")).toHaveText("$40.00to pay later");
		expect(await getInputCounts()).toEqual({ tapCount: 3, typedFieldCount: 0 });
	});

	test("a deposit takes 4 taps and 1 field", async ({ page }) => {
		const getInputCounts = await trackInput(page);
		await getAgendaCard(page, "Ana Test").tap();
		await getButton(page, "Deposit").tap();
		await typeInFocusedField(page, "Amount", "15");
		await getRadio(page, "Transfer").tap();
		await getButton(page, "Save").tap();
		await expect(getGroup(page, "Total")).toHaveText("$25.00left to pay");
		expect(await getInputCounts()).toEqual({ tapCount: 4, typedFieldCount: 1 });
	});

	test("rebooking it in three weeks takes 3 taps", async ({ page }) => {
		const getInputCounts = await trackInput(page);
		await getAgendaCard(page, "Ana Test").tap();
		await getButton(page, "Rebook in 3 weeks").tap();
		await expect(getHeading(page, "New appointment")).toBeVisible();
		await getButton(page, "Save").tap();
		await expect(page.getByText(/^Booked for/)).toBeVisible();
		expect(await getInputCounts()).toEqual({ tapCount: 3, typedFieldCount: 0 });

		await goToDay(page, 21);
		await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/1:00–2:00 PM, Gel nails/);
	});
});

test("a payout is 2 taps from Finance", async ({ page, openBook }) => {
	const member = buildTeamMember({ name: "Kim" });
	const visit = buildCompletedAppointment(ana, 0, "10:00", { memberId: member.id, tipCents: 500 });
	await openBook(buildSeed({ teamMembers: [member], appointments: [visit] }));
	await openTab(page, "Finance");
	const getInputCounts = await trackInput(page);
	await getButton(page, /^Payouts/).tap();
	await getGroup(page, "Kim").getByRole("button").tap();
	await expect(getGroup(page, "Ana Test")).toContainText("Tip $5.00");
	expect(await getInputCounts()).toEqual({ tapCount: 2, typedFieldCount: 0 });
});
