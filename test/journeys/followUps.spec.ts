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

const getEmptyState = (page) => page.getByText("Nothing left here");

async function openFollowUpList(page, rowName) {
	await pressButton(page, /^Follow-ups/);
	await pressButton(page, rowName);
}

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
		await openFollowUpList(page, /^1 reminder/);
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
		await page.reload();
		await expect(getButton(page, "Follow-ups: 1")).toBeVisible();
	});

	test("can be sent through the share sheet", async ({ page }) => {
		await openFollowUpList(page, /^1 reminder/);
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
		await openFollowUpList(page, /^1 reminder/);
		await pressButton(page, "Mark as sent");
		await goBack(page);
		await goBack(page);
		await flushSyncQueue(page);

		const secondDevice = await openDevice(login);
		await openFollowUpList(secondDevice, /^Reminders sent/);
		await expect(getButton(secondDevice, "Send again")).toBeVisible();
		expect([...writtenCollections]).toEqual(["followUpMarks"]);
	});

	test("uses an edited template, as previewed", async ({ page }) => {
		const expectedText = "Ana, see you at 10:00 AM at Luna";
		await openTab(page, "Settings");
		await pressButton(page, "Message templates");
		await pressButton(page, "Reminder");
		await fillFields(page, { Wording: "{name}, see you at {time} at " });
		await pressButton(page, "Insert {business}");
		await expect(getGroup(page, "Preview")).toContainText(expectedText);
		await saveEditor(page);
		await goBack(page);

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
		await openFollowUpList(page, /^1 past visit still open/);
		await pressButton(page, action);
		await expect(getEmptyState(page)).toBeVisible();
		await goBack(page);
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
		await openFollowUpList(page, /^1 overdue client/);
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
	await openFollowUpList(page, /^1 standing appointment ends/);
	await pressButton(page, "Extend");
	await expect(getRadio(page, "3 weeks")).toBeChecked();
	await saveEditor(page);
	await expect(getEmptyState(page)).toBeVisible();
});

test("a birthday this week offers a greeting", async ({ page, openBook }) => {
	await openBook(buildSeed({ clients: [{ ...ana, birthday: `--${getDay(3).slice(5)}` }] }));
	await openFollowUpList(page, /^1 birthday/);
	await pressButton(page, "Message");
	await expect(getDialog(page, "Message Ana Test")).toContainText("Happy birthday, Ana!");
});

test("a debt offers a message with its amount", async ({ page, openBook }) => {
	await openBook(
		buildSeed({ appointments: [buildCompletedAppointment(ana, -2, "10:00", { paysLater: true })] }),
	);
	await openFollowUpList(page, /^1 client owes you/);
	await pressButton(page, "Message");
	await expect(getDialog(page, "Message Ana Test")).toContainText("$40.00 is still to pay");
});

test("restocking a low supply removes its follow-up", async ({ page, openBook }) => {
	await openBook(buildSeed({ supplies: [buildSupply({ quantity: 0, lowStockThreshold: 0 })] }));
	await openFollowUpList(page, /^1 supply is low/);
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
