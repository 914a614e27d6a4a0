import { buildLine, buildAppointment, buildService } from "../../domain/test/builders";
import { signUp } from "../support/browser/accounts";
import { getAgendaCard, getButton, pickValue, pressButton } from "../support/browser/actions";
import { saveEditor, selectClient, toggleService } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { ana, bea, buildAppointmentFor, buildSeed, getDay } from "../support/browser/seedData";
import { flushSyncQueue } from "../support/browser/syncActions";
import { HOUR_HEIGHT, tapSlot } from "../support/browser/touch";

const buildSeedAt = (start, durationMin = 60) =>
	buildSeed({
		appointments: [
			buildAppointment({
				clientId: ana.id,
				start,
				services: [buildLine(buildService({ durationMin }))],
			}),
		],
	});

test("next, previous and today change the day shown", async ({ page, openBook }) => {
	await openBook(
		buildSeed({
			appointments: [buildAppointmentFor(ana, 0, "10:00"), buildAppointmentFor(bea, 1, "10:00")],
		}),
	);
	await pressButton(page, "Next day");
	await expect(getAgendaCard(page, "Bea Test")).toBeVisible();
	await pressButton(page, "Go to today");
	await expect(getAgendaCard(page, "Ana Test")).toBeVisible();
	await pressButton(page, "Previous day");
	await expect(page.getByText("No appointments this day")).toBeVisible();
});

test("the 10:00 slot books 14:00 UTC on the day that daylight saving starts", async ({
	page,
	openBook,
}) => {
	await openBook(buildSeed());
	await pickValue(page, "Go to date", "2027-03-14");
	await tapSlot(page, "10:00");
	await selectClient(page, "Ana Test");
	await toggleService(page, "Gel nails");
	const pendingRequest = page.waitForRequest((request) => request.method() === "PUT");
	await saveEditor(page);
	expect((await pendingRequest).postDataJSON().start).toBe("2027-03-14T14:00:00.000Z");
});

test("a 10:00 card is on the 10:00 row on the day that daylight saving starts", async ({
	page,
	openBook,
}) => {
	await openBook(buildSeedAt("2027-03-14T14:00Z"));
	await pickValue(page, "Go to date", "2027-03-14");
	const cardBox = await getAgendaCard(page, "Ana Test").boundingBox();
	const firstSlotBox = await getButton(page, "Book 9:00 AM").boundingBox();
	expect(cardBox.y - firstSlotBox.y).toBeCloseTo(HOUR_HEIGHT);
});

test("an appointment that crosses midnight is shown on both days", async ({ page, openBook }) => {
	await openBook(buildSeedAt(`${getDay(0)}T23:30`, 90));
	await expect(getAgendaCard(page, "Ana Test")).toBeVisible();
	await pressButton(page, "Next day");
	await expect(getButton(page, "Book 1:00 AM")).toBeVisible();
	await expect(getAgendaCard(page, "Ana Test")).toBeVisible();
});

test("an appointment that ends at midnight is not shown on the next day", async ({
	page,
	openBook,
}) => {
	await openBook(buildSeedAt(`${getDay(0)}T23:00`));
	await pressButton(page, "Next day");
	await expect(page.getByText("No appointments this day")).toBeVisible();
});

test("the Day view advances at midnight", async ({ page, openBook }) => {
	await page.clock.install({ time: new Date(`${getDay(0)}T23:55`) });
	await openBook(buildSeedAt(`${getDay(1)}T10:00`));
	await expect(page.getByText("No appointments this day")).toBeVisible();
	await page.clock.fastForward("10:00");
	await expect(getAgendaCard(page, "Ana Test")).toBeVisible();
});

test("the current time is shown beside the visit in progress", async ({ page, openBook }) => {
	await page.clock.setFixedTime(new Date(`${getDay(0)}T11:30`));
	await openBook(buildSeedAt(`${getDay(0)}T11:00`));
	const cardBox = await getAgendaCard(page, "Ana Test").boundingBox();
	const markerBox = await page.getByRole("img", { name: "Now, 11:30 AM" }).boundingBox();
	expect(markerBox.y + markerBox.height / 2).toBeCloseTo(cardBox.y + HOUR_HEIGHT / 2);
	expect(markerBox.x + markerBox.width).toBeLessThanOrEqual(cardBox.x);
});

test("pressing a Week column opens the editor at that day and time", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await pickValue(page, "Go to date", "2030-05-15");
	await pressButton(page, "Week");
	await getButton(page, /^Book on Thu/).tap({ position: { x: 20, y: 4.6 * HOUR_HEIGHT } });
	await expect(getButton(page, "Date: Thu, May 16, 2030")).toBeVisible();
	await expect(getButton(page, "Start: 1:30 PM")).toBeVisible();
});

test("the first-service prompt does not return after it is dismissed", async ({ page }) => {
	await signUp(page);
	await pressButton(page, "Not now");
	await expect(page.getByText("Add your first service")).toBeHidden();
	await flushSyncQueue(page);
	await page.reload();
	await expect(page.getByText("No appointments this day")).toBeVisible();
	await expect(page.getByText("Add your first service")).toBeHidden();
});
