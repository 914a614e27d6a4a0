import { buildAccountEntry, buildClient } from "../../domain/test/builders";
import {
	getAgendaCard,
	getButton,
	getGroup,
	getHeading,
	goBack,
	openCard,
	openTab,
	pressButton,
} from "../support/browser/actions";
import { expect, test } from "../support/browser/fixtures";
import { trackInput } from "../support/browser/inputCounts";
import {
	ana,
	bea,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
} from "../support/browser/seedData";

const duplicate = buildClient({ name: "Ana T", phone: "202-555-0199", alert: "Allergic to HEMA" });
const seed = buildSeed({
	clients: [ana, bea, duplicate],
	appointments: [
		buildCompletedAppointment(ana, -21, "10:00"),
		buildAppointmentFor(duplicate, 0, "13:00"),
	],
	accountEntries: [
		buildAccountEntry({ clientId: duplicate.id, type: "prepayment", amountCents: 1500 }),
	],
});

async function mergeFromClientList(page) {
	await openCard(page, "Ana Test");
	await pressButton(page, "Merge with a duplicate");
	await expect(getHeading(page, "Likely the same person")).toBeVisible();
	await openCard(page, "Ana T");
	await pressButton(page, "Merge");
	await expect(page.getByText("Merged into Ana Test")).toBeVisible();
}

test("merging two clients takes 4 taps, and reaches another device", async ({
	page,
	openBook,
	openDevice,
}) => {
	const login = await openBook(seed);
	await openTab(page, "Clients");
	const getInputCounts = await trackInput(page);
	await mergeFromClientList(page);

	expect(await getInputCounts()).toEqual({ tapCount: 4, typedFieldCount: 0 });
	await expect(getGroup(page, /Allergic to HEMA/)).toBeVisible();
	await expect(page.getByText("Other phone: 202-555-0199")).toBeVisible();
	await expect(getButton(page, /\$15\.00/)).toBeVisible();
	await expect(getAgendaCard(await openDevice(login), "Ana Test")).toBeVisible();
});

test("Undo separates merged clients", async ({ page, openBook }) => {
	await openBook(seed);
	await openTab(page, "Clients");
	await mergeFromClientList(page);
	await pressButton(page, "Undo");

	await expect(getGroup(page, /Allergic to HEMA/)).toBeHidden();
	await goBack(page);
	await expect(getHeading(page, "3 clients")).toBeVisible();
});
