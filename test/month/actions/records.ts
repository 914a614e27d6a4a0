import { expect } from "@playwright/test";
import {
	fillFields,
	getGroup,
	getHeading,
	goBack,
	openCard,
	openTab,
	pressButton,
} from "../../support/browser/actions";
import { openClientDetail, openSupplies, saveEditor } from "../../support/browser/bookingActions";
import { getReviewBanner } from "../../support/browser/syncActions";
import { getDetailPane } from "../navigation";

export async function addMember(page, { member, percent }) {
	await openTab(page, "Business");
	await pressButton(page, "Team");
	await pressButton(page, "Add a team member");
	await fillFields(page, { Name: member });
	await pressButton(page, /^Commission/);
	await fillFields(page, { "Commission (%)": String(percent) });
	await pressButton(page, "Save");
	await expect(getHeading(page, "Team member")).toBeVisible();
	await goBack(page);
}

export async function editNotes(page, { client, notes }) {
	await openClientDetail(page, client);
	await pressButton(page, "Edit");
	await fillFields(page, { Notes: notes });
	await saveEditor(page);
	await goBack(page);
}

export async function keepBothNotes(page, { client, expectedNotes }) {
	await getReviewBanner(page).click();
	await pressButton(page, "Keep both");
	await expect(getGroup(page, "Notes")).toBeHidden();
	await goBack(page);
	await openClientDetail(page, client);
	await expect(getDetailPane(page)).toContainText(expectedNotes);
	await goBack(page);
}

export async function mergeClients(page, { client, duplicate }) {
	await openClientDetail(page, client);
	await pressButton(page, "Merge with a duplicate");
	await openCard(getDetailPane(page), duplicate);
	await pressButton(page, "Merge");
	await expect(page.getByText(`Merged into ${client}`)).toBeVisible();
	await goBack(page);
}

export async function restockSupply(page, { supply, quantity, cost }) {
	await openSupplies(page);
	await pressButton(getGroup(page, supply), "Restock");
	await fillFields(page, { "Quantity bought": String(quantity), "Cost (optional)": String(cost) });
	await saveEditor(page);
}

export async function countSupply(page, { supply, quantity }) {
	await openSupplies(page);
	await openCard(page, supply);
	await fillFields(page, { Quantity: String(quantity) });
	await saveEditor(page);
}
