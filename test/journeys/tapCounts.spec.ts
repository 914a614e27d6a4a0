import {
	getAgendaCard,
	getButton,
	getCheckbox,
	getField,
	getGroup,
	getHeading,
	openTab,
} from "../support/browser/actions";
import { goToDay } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import {
	ana,
	bea,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
} from "../support/browser/seedData";
import { dragCard, HOUR_HEIGHT, tapSlot } from "../support/browser/touch";

/** Counts the page's pointer presses and the distinct fields typed in, from now on. */
async function trackInput(page) {
	const counters = await page.evaluateHandle(() => {
		const state = { tapCount: 0, typedFields: new Set() };
		addEventListener("pointerdown", () => state.tapCount++, { capture: true });
		addEventListener("input", ({ target }) => state.typedFields.add(target), { capture: true });
		return state;
	});
	return () =>
		counters.evaluate(({ tapCount, typedFields }) => ({
			tapCount,
			typedFieldCount: typedFields.size,
		}));
}

/** Types without pressing the field, which must already have focus. */
async function typeClientQuery(page, query) {
	await expect(getField(page, "Search or add a client")).toBeFocused();
	await page.keyboard.type(query);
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
		await getAgendaCard(page, "Ana Test").tap();
		await getButton(page, "Mark completed").tap();
		await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/Completed/);
		expect(await getInputCounts()).toEqual({ tapCount: 2, typedFieldCount: 0 });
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
