import { buildService } from "../../domain/test/builders";
import { signUp } from "../support/browser/accounts";
import {
	getAgendaCard,
	getButton,
	getCheckbox,
	getField,
	getGroup,
	getHeading,
	getRadio,
	getSwitch,
	openCard,
	openTab,
	pressButton,
} from "../support/browser/actions";
import { openServiceEditor, saveEditor, selectClient } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { trackInput } from "../support/browser/inputCounts";
import { ana, buildCompletedAppointment, buildSeed, gelNails } from "../support/browser/seedData";
import { tapSlot } from "../support/browser/touch";

test("fifteen starter services take 17 taps besides typing their prices", async ({ page }) => {
	await signUp(page);
	const getInputCounts = await trackInput(page);

	await getButton(page, "Pick from a starter menu").tap();
	await expect(getButton(page, /^Prices are in USD/)).toBeInViewport();
	for (let index = 0; index < 15; index++) {
		await page.getByRole("checkbox").nth(index).tap();
		await expect(getField(page, /^Price of/).nth(index)).toBeFocused();
		await page.keyboard.type(String(20 + index));
	}
	await getButton(page, "Save").tap();

	await expect(page.getByText("15 services added")).toBeVisible();
	expect(await getInputCounts()).toEqual({ tapCount: 17, typedFieldCount: 15 });
	await openTab(page, "Business");
	await expect(getGroup(page, "Acrylic nails")).toContainText("$26.0090 min");
});

test("a missing price in another trade is shown, and nothing is lost", async ({
	page,
	openBook,
}) => {
	await openBook(buildSeed());
	await openTab(page, "Business");
	await pressButton(page, "Pick from a starter menu");
	await getCheckbox(page, "Manicure").click();
	await getRadio(page, "Hair").click();
	await getCheckbox(page, "Updo").click();
	await getField(page, "Price of Updo").fill("50");
	await pressButton(page, "Save");

	await expect(getField(page, "Price of Manicure")).toBeFocused();
	await page.keyboard.type("25");
	await saveEditor(page);
	await expect(getHeading(page, "4 services")).toBeVisible();
});

test("services are listed under their group, and add-ons apart", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await openServiceEditor(page, "Gel nails");
	await getField(page, "Group (optional)").fill("Hands");
	await saveEditor(page);
	await openCard(page, "Brows");
	await getSwitch(page, /^Add-on/).click();
	await saveEditor(page);
	await expect(getHeading(page, "Hands")).toBeVisible();
	await expect(getHeading(page, "Add-ons")).toBeVisible();
});

test.describe("with 30 services,", () => {
	const services = [
		gelNails,
		buildService({ name: "Nail art", durationMin: 5, priceCents: 300, addOn: true }),
		...Array.from({ length: 28 }, (_, index) =>
			buildService({ name: `Facial ${index + 1}`, groupName: index % 2 ? "Spa" : "Skin" }),
		),
	];
	test.beforeEach(({ openBook }) =>
		openBook(buildSeed({ services, appointments: [buildCompletedAppointment(ana, -90, "10:00")] })),
	);

	test("a new client's booking takes 4 taps, with the time in view", async ({ page }) => {
		const getInputCounts = await trackInput(page);
		await tapSlot(page, "14:00");
		await getField(page, "Search or add a client").fill("Cora Test");
		await getButton(page, "Add “Cora Test” as a new client").tap();
		await getCheckbox(page, /^Facial 28,/).tap();
		await expect(getButton(page, /^Start: /)).toBeInViewport({ ratio: 1 });
		await getButton(page, "Save").tap();

		await expect(getAgendaCard(page, "Cora Test")).toHaveAccessibleName(/Facial 28/);
		expect(await getInputCounts()).toEqual({ tapCount: 4, typedFieldCount: 1 });
	});

	test("an add-on is booked four times beside the usual service", async ({ page }) => {
		await tapSlot(page, "14:00");
		await selectClient(page, "Ana Test");
		await expect(getCheckbox(page, /^Gel nails/)).toBeInViewport({ ratio: 1 });
		await getRadio(page, "Add-ons").click();
		await getCheckbox(page, /^Nail art/).click();
		await getButton(page, "One more of Nail art").click({ clickCount: 3 });
		await saveEditor(page);
		await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(
			/2:00–3:20 PM, Gel nails, Nail art × 4, \$52.00/,
		);
	});
});
