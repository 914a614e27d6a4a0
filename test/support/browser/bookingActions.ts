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

/** Opens the agenda card of `clientName` and presses a status button, which closes the editor. */
export async function setAppointmentStatus(page, clientName, buttonName) {
	await getAgendaCard(page, clientName).click();
	await pressButton(page, buttonName);
	await expect(getButton(page, "Save")).toBeHidden();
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
