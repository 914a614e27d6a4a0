import { randomUUID } from "node:crypto";
import { buildSupply } from "../../domain/test/builders";
import {
	fillFields,
	getAgendaCard,
	getButton,
	getDialog,
	getGroup,
	getRadio,
	goBack,
	openTab,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import { openClientDetail, saveEditor } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import {
	ana,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
	getDay,
} from "../support/browser/seedData";
import { flushSyncQueue } from "../support/browser/syncActions";

const openFollowUps = (page) => pressButton(page, /^Follow-ups/);
const getEmptyState = (page) => page.getByText("Nothing needs you now");

test.describe("a reminder for tomorrow", () => {
	let login;

	test.beforeEach(async ({ openBook }) => {
		login = await openBook(
			buildSeed({
				settings: { businessName: "Luna" },
				appointments: [buildAppointmentFor(ana, 1, "10:00")],
			}),
		);
	});

	async function openSmsComposer(page) {
		await openFollowUps(page);
		await pressButton(page, "Remind");
		await pressButton(page, "Text message");
		return getDialog(page, "SMS to +12025550100");
	}

	test("is counted on the agenda's bell", async ({ page }) => {
		await expect(getButton(page, "Follow-ups: 1")).toBeVisible();
	});

	test("is marked as sent after the SMS is sent", async ({ page }) => {
		const composer = await openSmsComposer(page);
		await expect(composer).toContainText(
			/Hi Ana, a reminder of your appointment at Luna on .* at 10:00 AM: Gel nails/,
		);
		await pressButton(composer, "Send");
		await expect(getButton(page, "Send again")).toBeVisible();
	});

	test("stays unsent when the SMS is cancelled", async ({ page }) => {
		await pressButton(await openSmsComposer(page), "Cancel");
		await goBack(page);
		await page.reload();
		await expect(getButton(page, "Follow-ups: 1")).toBeVisible();
	});

	test("can be sent through the share sheet", async ({ page }) => {
		await openFollowUps(page);
		await pressButton(page, "Remind");
		await pressButton(page, "Another app");
		await expect(getDialog(page, "Share sheet")).toContainText("Hi Ana, a reminder");
	});

	test("syncs its mark without writing the appointment or the client", async ({
		page,
		openDevice,
	}) => {
		const writtenCollections = new Set();
		page.on("request", (request) => {
			if (request.method() === "PUT")
				writtenCollections.add(new URL(request.url()).pathname.split("/")[1]);
		});
		await openFollowUps(page);
		await pressButton(page, "Mark as sent");
		await goBack(page);
		await flushSyncQueue(page);

		const secondDevice = await openDevice(login);
		await openFollowUps(secondDevice);
		await expect(getButton(secondDevice, "Send again")).toBeVisible();
		expect([...writtenCollections]).toEqual(["followUpMarks"]);
	});

	test("uses an edited template, as previewed", async ({ page }) => {
		const expectedText = "Ana, see you at 10:00 AM at Luna";
		await openTab(page, "Settings");
		await pressButton(page, "Message templates");
		const panel = getGroup(page, "Reminder");
		await fillFields(panel, { Wording: "{name}, see you at {time} at " });
		await pressButton(panel, "Insert {business}");
		await expect(getGroup(panel, "Preview")).toContainText(expectedText);
		await saveEditor(page);

		await openTab(page, "Agenda");
		await expect(await openSmsComposer(page)).toContainText(expectedText);
	});
});

for (const [action, expectedStatus] of [
	["Mark completed", /Completed/],
	["No-show", /No-show/],
]) {
	test(`"${action}" resolves a past appointment that is still scheduled`, async ({
		page,
		openBook,
	}) => {
		await openBook(buildSeed({ appointments: [buildAppointmentFor(ana, -1, "10:00")] }));
		await openFollowUps(page);
		await pressButton(page, action);
		await expect(getEmptyState(page)).toBeVisible();
		await goBack(page);
		await pressButton(page, "Previous day");
		await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(expectedStatus);
	});
}

test.describe("an overdue client", () => {
	test.beforeEach(async ({ page, openBook }) => {
		await openBook(
			buildSeed({
				appointments: [-58, -44, -30].map((dayOffset) =>
					buildCompletedAppointment(ana, dayOffset, "10:00"),
				),
			}),
		);
		await openFollowUps(page);
	});

	test("shows their usual interval", async ({ page }) => {
		await expect(getGroup(page, "Ana Test")).toContainText("Usually every 14 days, now 30");
	});

	test("is removed by Snooze", async ({ page }) => {
		await pressButton(page, "Snooze");
		await expect(getEmptyState(page)).toBeVisible();
	});

	test("is removed by booking them", async ({ page }) => {
		await pressButton(page, "Book");
		await pickValue(page, "Date", getDay(5));
		await pickValue(page, "Start", "10:00");
		await saveEditor(page);
		await expect(getEmptyState(page)).toBeVisible();
	});
});

test("extending a series that is ending removes its follow-up", async ({ page, openBook }) => {
	await openBook(
		buildSeed({
			appointments: [
				buildAppointmentFor(ana, 7, "10:00", { seriesId: randomUUID(), seriesEveryWeeks: 3 }),
			],
		}),
	);
	await openFollowUps(page);
	await pressButton(page, "Extend");
	await expect(getRadio(page, "3 weeks")).toBeChecked();
	await saveEditor(page);
	await expect(getEmptyState(page)).toBeVisible();
});

test("a birthday this week offers a greeting", async ({ page, openBook }) => {
	await openBook(buildSeed({ clients: [{ ...ana, birthday: `--${getDay(3).slice(5)}` }] }));
	await openFollowUps(page);
	await pressButton(page, "Message");
	await expect(getDialog(page, "Message Ana Test")).toContainText("Happy birthday, Ana!");
});

test("restocking a low supply removes its follow-up", async ({ page, openBook }) => {
	await openBook(buildSeed({ supplies: [buildSupply({ quantity: 0, lowStockThreshold: 0 })] }));
	await openFollowUps(page);
	await pressButton(page, "Restock");
	await fillFields(page, { "Quantity bought": "5" });
	await saveEditor(page);
	await expect(getEmptyState(page)).toBeVisible();
});

test("a client without a phone can be messaged only through the share sheet", async ({
	page,
	openBook,
}) => {
	await openBook(buildSeed());
	await openClientDetail(page, "Bea Test");
	await pressButton(page, "Message");
	await expect(getDialog(page, "Message Bea Test").getByRole("button")).toHaveText([
		"Another app",
		"Cancel",
	]);
});
