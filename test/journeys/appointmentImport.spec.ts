import {
	getAgendaCard,
	getButton,
	getDialog,
	getGroup,
	getRadio,
	openCard,
	openTab,
	pressButton,
} from "../support/browser/actions";
import { expect, test } from "../support/browser/fixtures";
import { chooseFile, generateCalendar } from "../support/browser/importActions";
import { trackInput } from "../support/browser/inputCounts";
import { bea, buildAppointmentFor, buildSeed } from "../support/browser/seedData";
import { flushSyncQueue, goOffline } from "../support/browser/syncActions";

const generateBookings = (count) =>
	generateCalendar(
		Array.from({ length: count }, (_, index) => (index % 2 ? "Bea - brows" : "Ana T - gel")),
	);

async function openImport(page) {
	await openTab(page, "Settings");
	await pressButton(page, "Import appointments");
}

test("180 bookings reach an empty agenda in 4 taps, and one in the file picker", async ({
	page,
	openBook,
}) => {
	await openBook(buildSeed());
	const readInput = await trackInput(page);

	await pressButton(page, "Bring your bookings with you");
	await chooseFile(page, "salon.ics", generateBookings(180));
	await pressButton(page, "Add 180 appointments");
	await pressButton(page, "Done");

	// The one field is the browser's file input.
	expect(await readInput()).toEqual({ tapCount: 4, typedFieldCount: 1 });
	await pressButton(page, "Next day");
	await expect(getAgendaCard(page, "Ana Test")).toHaveCount(3);
});

test("each name is settled once, in turn, and an overlap is listed", async ({ page, openBook }) => {
	await openBook(buildSeed({ appointments: [buildAppointmentFor(bea, 1, "10:00")] }));
	await openImport(page);
	await chooseFile(page, "salon.ics", generateCalendar(["Zoe - gel", "Zoe - gel", "Zoe - lashes"]));

	await openCard(page, "Zoe");
	await pressButton(page, "Add as new");
	await pressButton(page, "Brows");
	await getRadio(page, "Overlaps · 1").click();

	await expect(getGroup(page, "Zoe")).toContainText("it overlaps Bea Test");
	await expect(getButton(page, "Add 2 appointments")).toBeVisible();
});

test("another device adds nothing from the same file until it undoes the import", async ({
	page,
	openBook,
	openDevice,
}) => {
	const file = generateBookings(2);
	const login = await openBook(buildSeed());
	await openImport(page);
	await chooseFile(page, "salon.ics", file);
	await pressButton(page, "Add 2 appointments");
	await pressButton(page, "Done");
	await flushSyncQueue(page);

	const otherPage = await openDevice(login);
	await openImport(otherPage);
	await chooseFile(otherPage, "salon.ics", file);
	await expect(otherPage.getByText("Nothing to add")).toBeVisible();
	await pressButton(otherPage, "Back");
	await pressButton(otherPage, "Undo: salon.ics");
	await pressButton(otherPage, "Undo import");
	await expect(getDialog(otherPage, "Import undone")).toContainText("2 appointments were removed.");
	await otherPage.getByRole("dialog").getByRole("button").click();

	await chooseFile(otherPage, "salon.ics", file);
	await pressButton(otherPage, "Add 2 appointments");
	await pressButton(otherPage, "Done");
	await flushSyncQueue(otherPage);
	await openTab(otherPage, "Agenda");
	await pressButton(otherPage, "Next day");
	await expect(getAgendaCard(otherPage, "Ana Test")).toHaveCount(1);
});

test("5,000 events are imported offline, with progress", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await goOffline(page);
	await openImport(page);
	await chooseFile(page, "salon.ics", generateBookings(5000));

	await Promise.all([
		page.getByRole("progressbar").first().waitFor(),
		pressButton(page, "Add 5,000 appointments"),
	]);

	await page.getByText("5,000 appointments added").waitFor();
	await expect(getButton(page, "Undo import")).toBeVisible();
});
