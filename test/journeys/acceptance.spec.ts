import { findAccessibilityViolations } from "../support/browser/accessibility";
import { signUp } from "../support/browser/accounts";
import {
	fillFields,
	getAgendaCard,
	getButton,
	getGroup,
	openTab,
	pressButton,
} from "../support/browser/actions";
import {
	addClient,
	expectSaveBlockedBy,
	fillNewAppointment,
	openClientDetail,
	openServiceEditor,
	openSupplies,
	saveEditor,
	setAppointmentStatus,
} from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import {
	ana,
	bea,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
} from "../support/browser/seedData";
import { flushSyncQueue, goOffline } from "../support/browser/syncActions";

const buildBookedSeed = (fields) =>
	buildSeed({ appointments: [buildAppointmentFor(ana, 0, "10:00", fields)] });

test("a new account shows the empty state and the first-service prompt", async ({ page }) => {
	await signUp(page);
	await expect(page.getByText("No appointments this day")).toBeVisible();
	await expect(page.getByText("Add your first service")).toBeVisible();
});

test("a new service is listed with its duration and price", async ({ page, openBook }) => {
	await openBook();
	await openTab(page, "Business");
	await pressButton(page, "Add service");
	await fillFields(page, { Name: "Gel nails", "Duration (minutes)": "60", Price: "40.00" });
	await saveEditor(page);
	await expect(getGroup(page, "Gel nails")).toContainText("60 min");
	await expect(getGroup(page, "Gel nails")).toContainText("$40.00");
});

test("a 10:00 booking spans 10:00 to 11:00 at the service's price", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await fillNewAppointment(page, "Ana Test", "10:00");
	await saveEditor(page);

	const card = getAgendaCard(page, "Ana Test");
	await expect(card).toHaveAccessibleName("Ana Test, 10:00–11:00 AM, Gel nails, $40.00, Scheduled");
	const cardBox = await card.boundingBox();
	const previousSlotBox = await getButton(page, "Book 9:00 AM").boundingBox();
	const nextSlotBox = await getButton(page, "Book 11:00 AM").boundingBox();
	expect(cardBox.y).toBeCloseTo(previousSlotBox.y + previousSlotBox.height, -1);
	expect(cardBox.y + cardBox.height).toBeCloseTo(nextSlotBox.y, -1);
});

test("an overlapping booking is blocked and shows the clash", async ({ page, openBook }) => {
	await openBook(buildBookedSeed());
	await fillNewAppointment(page, "Bea Test", "10:30");
	await expectSaveBlockedBy(page, "Ana Test");
});

test("cancelling an appointment frees its time", async ({ page, openBook }) => {
	await openBook(buildBookedSeed());
	await setAppointmentStatus(page, "Ana Test", "Cancel appointment");
	await fillNewAppointment(page, "Bea Test", "10:30");
	await saveEditor(page);
	await expect(getAgendaCard(page, "Bea Test")).toHaveAccessibleName(/10:30–11:30 AM.*Scheduled/);
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/Cancelled/);
});

test("Month shows a day's count, and pressing the day opens the Day view", async ({
	page,
	openBook,
}) => {
	await openBook(
		buildSeed({
			appointments: [
				buildAppointmentFor(ana, 0, "10:00"),
				buildCompletedAppointment(bea, 0, "12:00"),
				buildAppointmentFor(bea, 0, "14:00", { status: "cancelled" }),
			],
		}),
	);
	await pressButton(page, "Month");
	await pressButton(page, /, 2 appointments$/);
	await expect(getButton(page, "Next day")).toBeVisible();
	await expect(getAgendaCard(page, "Ana Test")).toBeVisible();
});

test("a completed appointment counts in Finance", async ({ page, openBook }) => {
	await openBook(buildBookedSeed());
	await setAppointmentStatus(page, "Ana Test", "Mark completed");
	await openTab(page, "Finance");
	await expect(getGroup(page, "Revenue: $40.00")).toBeVisible();
	await expect(getGroup(page, "Completed: 1")).toBeVisible();
});

test("a price change leaves a completed appointment unchanged", async ({ page, openBook }) => {
	await openBook(buildBookedSeed({ status: "completed" }));
	await openServiceEditor(page, "Gel nails");
	await fillFields(page, { Price: "50.00" });
	await saveEditor(page);
	await expect(getGroup(page, "Gel nails")).toContainText("$50.00");
	await openTab(page, "Agenda");
	await expect(getAgendaCard(page, "Ana Test")).toContainText("$40.00");
});

test("client detail shows the history, visit count and total spent", async ({ page, openBook }) => {
	await openBook(buildBookedSeed({ status: "completed", notes: "Colour 214" }));
	await openClientDetail(page, "Ana Test");
	await expect(getGroup(page, "Visits: 1")).toBeVisible();
	await expect(getGroup(page, "Total spent: $40.00")).toBeVisible();
	await expect(getButton(page, /10:00 AM.*Gel nails.*Colour 214.*Completed/)).toBeVisible();
});

test("a supply below its threshold shows the low-stock badge", async ({ page, openBook }) => {
	await openBook();
	await openSupplies(page);
	await pressButton(page, "Add supply");
	await fillFields(page, { Name: "Top coat", Quantity: "1", "Low-stock threshold": "2" });
	await saveEditor(page);
	await expect(getGroup(page, "Top coat")).toContainText("Low stock");
});

test("a client added offline syncs to a second device", async ({ page, openBook, openDevice }) => {
	const secondDevice = await openDevice(await openBook());
	await openTab(secondDevice, "Clients");
	await goOffline(page);
	await addClient(page, { Name: "Ana Test" });
	await flushSyncQueue(page);
	await expect(getGroup(secondDevice, "Ana Test")).toBeVisible();
});

test("the dark theme keeps every tab legible and cards bordered", async ({ page, openBook }) => {
	await openBook(buildBookedSeed({ status: "completed" }));
	await openTab(page, "Settings");
	await pressButton(page, "Dark");

	for (const tab of ["Settings", "Business", "Finance", "Clients", "Agenda"]) {
		await openTab(page, tab);
		await expect.poll(() => findAccessibilityViolations(page), tab).toEqual([]);
	}
	await expect(getAgendaCard(page, "Ana Test")).toHaveCSS("background-color", "rgb(82, 71, 44)");
	await expect(getAgendaCard(page, "Ana Test")).toHaveCSS("border", "1px solid rgb(137, 116, 64)");
});
