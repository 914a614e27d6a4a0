import { expect } from "@playwright/test";
import {
	fillFields,
	getAgendaCard,
	getButton,
	getField,
	getGroup,
	getHeading,
	openCard,
	openTab,
	pickValue,
	pressButton,
} from "./actions";
import { getDay } from "./seedData";

export const goToDay = (page, dayOffset) => pickValue(page, "Go to date", getDay(dayOffset));

export const toggleService = (page, name) => page.getByRole("checkbox", { name }).click();

export async function selectClient(page, name) {
	await getField(page, "Search or add a client").fill(name);
	await pressButton(getGroup(page, "Client"), new RegExp(`^${name}`));
}

/** Opens the editor from the Day view's "+" and fills it in, without saving. */
export async function fillNewAppointment(page, clientName, time, serviceName = "Gel nails") {
	await pressButton(page, "Add appointment");
	await selectClient(page, clientName);
	await page.getByRole("checkbox", { name: serviceName }).check();
	await pickValue(page, "Start", time);
}

/** Presses Save and waits for the editor to close. */
export async function saveEditor(page) {
	await pressButton(page, "Save");
	await expect(getButton(page, "Save")).toBeHidden();
}

export async function expectSaveBlockedBy(page, clientName) {
	await pressButton(page, "Save");
	await expect(page.getByRole("alert")).toHaveText("This time is already booked");
	await expect(getGroup(getGroup(page, "When"), clientName)).toBeInViewport();
	await expect(getHeading(page, /^(New appointment|Appointment)$/)).toBeVisible();
}

/** Expands the When, Services, Deposit or Notes row of an appointment's summary. */
export const expandRow = (page, name) => openCard(page, name);

/** Opens the agenda card of `clientName` and completes it, which leaves its checkout open. */
export async function startCheckout(page, clientName) {
	await getAgendaCard(page, clientName).click();
	await pressButton(page, "Mark completed");
	await expect(getButton(page, "Done")).toBeVisible();
}

export async function closeCheckout(page) {
	await pressButton(page, "Done");
	await expect(getButton(page, "Done")).toBeHidden();
}

/** Opens the agenda card of `clientName`, presses a status button and returns to the agenda. */
export async function setAppointmentStatus(page, clientName, buttonName) {
	await getAgendaCard(page, clientName).click();
	await pressButton(page, buttonName);
	if (buttonName === "Mark completed") await closeCheckout(page);
	await expect(getButton(page, "Delete")).toBeHidden();
}

export async function addClient(page, valuesByLabel) {
	await openTab(page, "Clients");
	await pressButton(page, "Add client");
	await fillFields(page, valuesByLabel);
	await saveEditor(page);
}

export async function openClientDetail(page, name) {
	await openTab(page, "Clients");
	await openCard(page, name);
}

export async function openServiceEditor(page, name) {
	await openTab(page, "Business");
	await openCard(page, name);
}

export async function openSupplies(page) {
	await openTab(page, "Business");
	await pressButton(page, /^Supplies/);
}
