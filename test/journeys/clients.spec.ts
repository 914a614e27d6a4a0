import { buildClient, buildAppointment } from "../../domain/test/builders";
import {
	fillFields,
	getAgendaCard,
	getDialog,
	getField,
	getGroup,
	getRadio,
	getSwitch,
	goBack,
	openCard,
	openTab,
	pressButton,
} from "../support/browser/actions";
import {
	addClient,
	goToDay,
	openClientDetail,
	saveEditor,
} from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import {
	ana,
	bea,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
} from "../support/browser/seedData";

test("a new account's client list shows the empty state", async ({ page, openBook }) => {
	await openBook();
	await openTab(page, "Clients");
	await expect(page.getByText("Add your first client")).toBeVisible();
});

for (const [query, expectedName] of [
	["alvaro", "Álvaro Test"],
	["5550100", "Ana Test"],
]) {
	test(`searching for "${query}" finds only ${expectedName}`, async ({ page, openBook }) => {
		await openBook(buildSeed({ clients: [ana, bea, buildClient({ name: "Álvaro Test" })] }));
		await openTab(page, "Clients");
		await fillFields(page, { "Search name, phone, notes": query });
		await expect(getGroup(page, /Test$/)).toHaveCount(1);
		await expect(getGroup(page, expectedName)).toBeVisible();
	});
}

test("a client's card shows their last completed visit", async ({ page, openBook }) => {
	await openBook(
		buildSeed({
			appointments: [
				buildAppointment({ clientId: ana.id, start: "2024-03-05T10:00", status: "completed" }),
				buildAppointment({ clientId: ana.id, start: "2024-04-05T10:00", status: "no_show" }),
			],
		}),
	);
	await openTab(page, "Clients");
	await expect(getGroup(page, "Ana Test")).toContainText("Last visit Mar 5, 2024");
});

test("a phone pasted with direction marks is cleaned and can be called", async ({
	page,
	openBook,
}) => {
	await openBook();
	await addClient(page, { Name: "Ana Test", "Phone (optional)": "\u202d+1 202-555-0100\u202c" });
	await openCard(page, "Ana Test");
	await pressButton(page, "Call");
	await expect(getDialog(page, "Dialer")).toContainText("tel:+12025550100");
});

test("invalid fields show their errors and keep their text", async ({ page, openBook }) => {
	await openBook();
	await openTab(page, "Clients");
	await pressButton(page, "Add client");
	await fillFields(page, { Name: "A".repeat(81), "Phone (optional)": "call me" });
	await pressButton(page, "Save");
	await expect(page.getByRole("alert")).toHaveText([/80 characters/, /6 to 20 characters/]);
	await expect(getField(page, "Phone (optional)")).toHaveValue("call me");
});

test("the editor warns about a likely duplicate", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await openTab(page, "Clients");
	await pressButton(page, "Add client");
	await fillFields(page, { Name: "ana test", "Phone (optional)": "(202) 555-0100" });
	await expect(page.getByRole("status")).toHaveText(
		"Already in your book? Ana Test, +1 202-555-0100",
	);
});

test("a birthday can be saved without a year", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await openClientDetail(page, "Ana Test");
	await pressButton(page, "Edit");
	await getSwitch(page, "Birthday").click();
	await fillFields(page, { Day: "29" });
	await getRadio(page, "February").click();
	await saveEditor(page);
	await expect(page.getByText("Birthday: February 29")).toBeVisible();
});

test("client detail counts no-shows", async ({ page, openBook }) => {
	await openBook(
		buildSeed({ appointments: [buildAppointmentFor(ana, -7, "10:00", { status: "no_show" })] }),
	);
	await openClientDetail(page, "Ana Test");
	await expect(getGroup(page, "No-shows: 1")).toBeVisible();
	await expect(getGroup(page, "Total spent: $0.00")).toBeVisible();
});

test("Book appointment opens the editor with the client selected", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await openClientDetail(page, "Ana Test");
	await pressButton(page, "Book appointment");
	await expect(getGroup(page, "Client")).toContainText("Ana Test");
});

test("deleting a client removes future appointments and keeps past ones", async ({
	page,
	openBook,
}) => {
	await openBook(
		buildSeed({
			appointments: [
				buildCompletedAppointment(ana, -1, "10:00"),
				buildAppointmentFor(ana, 1, "10:00"),
			],
		}),
	);
	await openClientDetail(page, "Ana Test");
	await pressButton(page, "Delete");
	const dialog = getDialog(page, "Delete Ana Test?");
	await expect(dialog).toContainText("1 future appointment is deleted too.");
	await pressButton(dialog, "Delete");

	await openTab(page, "Agenda");
	await goToDay(page, -1);
	await expect(getAgendaCard(page, "Deleted client")).toHaveAccessibleName(/\$40.00, Completed/);
	await goToDay(page, 1);
	await expect(page.getByText("No appointments this day")).toBeVisible();
});

test("a scrolled list keeps its position while a client is open", async ({ page, openBook }) => {
	const clients = Array.from({ length: 300 }, (_, index) =>
		buildClient({ name: `Client ${100 + index}` }),
	);
	await openBook(buildSeed({ clients }));
	await openTab(page, "Clients");
	await getGroup(page, "Client 101").hover();
	await page.mouse.wheel(0, 8_000);
	await openCard(page, "Client 196");
	await expect(getGroup(page, "Visits: 0")).toBeVisible();
	await goBack(page);
	await expect(getGroup(page, "Client 196")).toBeInViewport();
	expect(await getGroup(page, /^Client \d/).count()).toBeLessThan(30);
});
