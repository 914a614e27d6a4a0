import {
	downloadText,
	fillFields,
	getAgendaCard,
	getDialog,
	getField,
	getGroup,
	getHeading,
	getSwitch,
	openTab,
	pressButton,
} from "../support/browser/actions";
import { closeCheckout, expandRow, saveEditor } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { ana, buildAppointmentFor, buildSeed } from "../support/browser/seedData";
import { flushSyncQueue } from "../support/browser/syncActions";

const DARK_CARD_COLOR = "rgb(27, 26, 24)";

test("the business name and theme reach a second device", async ({
	page,
	openBook,
	openDevice,
}) => {
	const login = await openBook();
	await openTab(page, "Settings");
	await pressButton(page, "Dark");
	await pressButton(page, "Business details");
	await fillFields(page, { "Business name": "Luna" });
	await saveEditor(page);
	await flushSyncQueue(page);

	const secondDevice = await openDevice(login);
	await openTab(secondDevice, "Settings");
	await expect(getHeading(secondDevice, "Luna")).toBeVisible();
	await expect(getGroup(secondDevice, "Theme")).toHaveCSS("background-color", DARK_CARD_COLOR);
});

test("changing the currency warns, then relabels amounts without converting them", async ({
	page,
	openBook,
}) => {
	await openBook(buildSeed());
	await openTab(page, "Settings");
	await pressButton(page, /^Currency/);
	await fillFields(page, { "Search by name or code": "eur" });
	await pressButton(page, /^Euro/);
	await expect(getDialog(page, "Change to EUR?")).toContainText("relabelled, not converted");
	await pressButton(page, "Change currency");
	await openTab(page, "Business");
	await expect(getGroup(page, "Gel nails")).toContainText("€40.00");
});

test("the business's details appear on a receipt", async ({ page, openBook }) => {
	await openBook(
		buildSeed({ appointments: [buildAppointmentFor(ana, 0, "10:00", { status: "completed" })] }),
	);
	await openTab(page, "Settings");
	await pressButton(page, "Business details");
	await fillFields(page, {
		"Address (optional)": "12 Elm Street",
		"Phone (optional)": "202 555 0150",
		"Tax number (optional)": "B-123",
	});
	await saveEditor(page);
	await openTab(page, "Agenda");
	await getAgendaCard(page, "Ana Test").click();
	await pressButton(page, "Share receipt");
	await expect(page.getByRole("dialog")).toContainText(
		"12 Elm Street 202 555 0150 Tax number: B-123",
	);
});

test("5000 yen is ¥5,000 on the card and in totals, and 5000 in the CSV", async ({
	page,
	openBook,
}) => {
	await openBook(
		buildSeed({
			settings: { currency: "JPY" },
			appointments: [buildAppointmentFor(ana, 0, "10:00")],
		}),
	);
	await getAgendaCard(page, "Ana Test").click();
	await expandRow(page, "Services");
	await fillFields(page, { "Custom price (optional)": "5000" });
	await pressButton(page, "Mark completed");
	await closeCheckout(page);
	await expect(getAgendaCard(page, "Ana Test")).toContainText("¥5,000");
	await openTab(page, "Finance");
	await expect(getGroup(page, "Revenue: ¥5,000")).toBeVisible();
	await pressButton(page, "Reports");
	expect(await downloadText(page, "Export CSV")).toContain("Summary,Revenue,1,5000,");
});

test("the selected language persists across a reload", async ({ page, openBook }) => {
	await openBook();
	await openTab(page, "Settings");
	await page.getByRole("radio", { name: "Español" }).click();
	await expect(page.getByRole("tab", { name: "Clientes" })).toBeVisible();
	await page.reload();
	await expect(page.getByRole("tab", { name: "Clientes" })).toBeVisible();
});

test("a Spanish device gets Spanish text, 24-hour times and its number format", async ({
	createAccount,
	openDevice,
}) => {
	const login = await createAccount(
		buildSeed({
			settings: { currency: "EUR" },
			appointments: [buildAppointmentFor(ana, 0, "15:00")],
		}),
	);
	const device = await openDevice(undefined, { locale: "es-ES" });
	await getField(device, /^Correo/).fill(login.email);
	await getField(device, "Contraseña").fill(login.password);
	await device.keyboard.press("Enter");
	await expect(getAgendaCard(device, "Ana Test")).toHaveAccessibleName(
		"Ana Test, 15:00–16:00, Gel nails, 40,00 €, Agendada",
	);
});

test.describe("with the app lock enabled", () => {
	function setVisibilityState(page, state) {
		return page.evaluate((value) => {
			Object.defineProperty(document, "visibilityState", { value, configurable: true });
			document.dispatchEvent(new Event("visibilitychange"));
		}, state);
	}

	test.beforeEach(async ({ page, openBook }) => {
		await openBook();
		await openTab(page, "Settings");
		await getSwitch(page, /^App lock/).click();
		await pressButton(getDialog(page, "Phone lock"), "Unlock");
		await expect(getSwitch(page, /^App lock/)).toBeChecked();
	});

	test("a failed authentication at launch keeps the book hidden", async ({ page }) => {
		await page.reload();
		await pressButton(getDialog(page, "Phone lock"), "Fail");
		await expect(getHeading(page, "Halfmoon is locked")).toBeVisible();
		await expect(page.getByRole("tab")).toHaveCount(0);
	});

	test("an open draft survives locking and unlocking", async ({ page }) => {
		await openTab(page, "Clients");
		await pressButton(page, "Add client");
		await fillFields(page, { Name: "Cora Te" });
		await setVisibilityState(page, "hidden");
		await expect(getDialog(page, "Halfmoon is locked")).toBeVisible();
		await setVisibilityState(page, "visible");
		await pressButton(getDialog(page, "Phone lock"), "Unlock");
		await expect(getField(page, "Name")).toHaveValue("Cora Te");
	});
});
