import { expect } from "@playwright/test";
import { fillFields, getButton, getField, getRadio, pressButton } from "./actions";
import { openClientDetail } from "./bookingActions";

/** The button on a client's page that opens the account, in each of its states. */
export const ACCOUNT_BUTTON_NAME = /Statement and payments|held as a deposit|^Prepayment, voucher/;

export async function openAccount(page, clientName) {
	await openClientDetail(page, clientName);
	await pressButton(page, ACCOUNT_BUTTON_NAME);
}

/** Fills in and saves the open account entry or refund. Omitted values keep their defaults. */
export async function savePayment(page, { amount, method } = {}) {
	await getField(page, "Amount").waitFor();
	if (amount) await fillFields(page, { Amount: amount });
	if (method) await getRadio(page, method).click();
	await pressButton(page, "Save");
	await expect(getField(page, "Amount")).toBeHidden();
}

/** Picks the first search result, which adds a new client if nobody has that name. */
export async function pickClient(page, name) {
	await fillFields(page, { "Search or add a client": name });
	await getButton(page, `Add “${name}” as a new client`).waitFor();
	await getButton(page, new RegExp(name)).first().click();
}
