import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";

// A string matches the whole accessible name; a RegExp matches part of it.
const getControl = (scope, role, name) => scope.getByRole(role, { name, exact: true });

export const getButton = (scope, name) => getControl(scope, "button", name);
export const getField = (scope, name) => getControl(scope, "textbox", name);
export const getGroup = (scope, name) => getControl(scope, "group", name);
export const getDialog = (scope, name) => getControl(scope, "dialog", name);
export const getRadio = (scope, name) => getControl(scope, "radio", name);
export const getCheckbox = (scope, name) => getControl(scope, "checkbox", name);
export const getSwitch = (scope, name) => getControl(scope, "switch", name);
export const getHeading = (scope, name) => getControl(scope, "heading", name);

/** Cards on the agenda's grid, whose accessible names start with the client's name. */
export const getAgendaCard = (page, clientName) => getButton(page, new RegExp(`^${clientName}, `));

export const pressButton = (scope, name) => getButton(scope, name).click();
export const openTab = (page, name) => page.getByRole("tab", { name }).click();
export const goBack = (page) => pressButton(page, "Back");

/** Presses the body of the list card titled `title`. */
export const openCard = (scope, title) =>
	getGroup(scope, title).getByRole("button").first().click();

export async function fillFields(scope, valuesByLabel) {
	for (const [label, value] of Object.entries(valuesByLabel)) {
		await getField(scope, label).fill(value);
	}
}

/** Sets the date (`YYYY-MM-DD`) or time (`HH:mm`) field labelled `label`. */
export async function pickValue(page, label, value) {
	await pressButton(page, new RegExp(`^${label}: `));
	const dialog = getDialog(page, label);
	await dialog.getByLabel(label).fill(value);
	await pressButton(dialog, "OK");
	await expect(dialog).toBeHidden();
}

/** Presses the button named `buttonName` and returns the text of the file that it downloads. */
export async function downloadText(page, buttonName) {
	const pendingDownload = page.waitForEvent("download");
	await pressButton(page, buttonName);
	const download = await pendingDownload;
	return readFile(await download.path(), "utf8");
}
