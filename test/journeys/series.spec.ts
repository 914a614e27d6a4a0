import { randomUUID } from "node:crypto";
import { buildTimeOff } from "../../domain/test/builders";
import {
	getAgendaCard,
	getButton,
	getDialog,
	getRadio,
	getSwitch,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import { expandRow, fillNewAppointment, openClientDetail } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import {
	ana,
	bea,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
	getDay,
} from "../support/browser/seedData";
import { flushSyncQueue, goOffline } from "../support/browser/syncActions";

/** Expands the series on the client's page. Returns the upcoming cards, then the history's. */
async function openSeriesCards(page) {
	await openClientDetail(page, "Ana Test");
	await pressButton(page, /^\d+ more, /);
	return getButton(page, /Gel nails/);
}

async function submitSeries(page) {
	await fillNewAppointment(page, "Ana Test", "10:00");
	await getSwitch(page, /^Standing appointment/).click();
	await getRadio(page, "4 weeks").click();
	await getRadio(page, "3 months").click();
	await pressButton(page, "Save");
}

test("a series keeps its local time across a daylight-saving change", async ({
	page,
	openBook,
}) => {
	await openBook(buildSeed());
	await pickValue(page, "Go to date", "2030-02-15");
	await submitSeries(page);
	await expect(await openSeriesCards(page)).toHaveText([
		/Feb 15, 2030 · 10:00 AM/,
		/Mar 15, 2030 · 10:00 AM/,
		/Apr 12, 2030 · 10:00 AM/,
		/May 10, 2030 · 10:00 AM/,
	]);
});

test("dates that clash or fall in time off are left out or moved before saving", async ({
	page,
	openBook,
}) => {
	await openBook(
		buildSeed({
			appointments: [buildAppointmentFor(bea, 28, "10:00")],
			timeOff: [
				buildTimeOff({
					firstDay: getDay(56),
					lastDay: getDay(56),
					startTime: "09:00",
					endTime: "13:00",
				}),
			],
		}),
	);
	await submitSeries(page);

	const dialog = getDialog(page, "2 dates are not free");
	await expect(dialog.getByRole("group")).toHaveText([/Clashes with Bea Test/, /time off/]);
	await getRadio(dialog, "Move").first().click();
	await getRadio(dialog, "11:00 AM").click();
	await pressButton(dialog, "Save the series");
	await expect(
		page.getByText("Ana Test: 3 appointments booked, 1 not booked", { exact: true }),
	).toBeVisible();

	await expect(await openSeriesCards(page)).toHaveText([/10:00 AM/, /11:00 AM/, /10:00 AM/]);
});

test("moving a taken date asks for a time, and accepts any free one", async ({
	page,
	openBook,
}) => {
	await openBook(buildSeed({ appointments: [buildAppointmentFor(bea, 28, "10:00")] }));
	await submitSeries(page);

	const dialog = getDialog(page, "1 date is not free");
	await getRadio(dialog, "Move").click();
	await pressButton(dialog, "Save the series");
	await expect(dialog.getByText("Pick a time to move it to")).toBeVisible();

	await pressButton(dialog, /^Start: /);
	await getDialog(page, "Start").getByLabel("Start").fill("16:20");
	await pressButton(page, "OK");
	await pressButton(dialog, "Save the series");
	await expect(await openSeriesCards(page)).toHaveText([/10:00/, /4:20 PM/, /10:00/, /10:00/]);
});

test("a series booked offline reaches a second device", async ({ page, openBook, openDevice }) => {
	const login = await openBook(buildSeed());
	await goOffline(page);
	await submitSeries(page);
	await flushSyncQueue(page);
	await expect(await openSeriesCards(await openDevice(login))).toHaveCount(4);
});

test.describe("editing today's occurrence of a series with a later completed visit", () => {
	test.beforeEach(async ({ page, openBook }) => {
		const series = { seriesId: randomUUID(), seriesEveryWeeks: 1 };
		await openBook(
			buildSeed({
				appointments: [
					buildAppointmentFor(ana, -7, "10:00", series),
					buildAppointmentFor(ana, 0, "10:00", series),
					buildCompletedAppointment(ana, 7, "10:00", series),
					buildAppointmentFor(ana, 14, "10:00", series),
				],
			}),
		);
		await getAgendaCard(page, "Ana Test").click();
	});

	test("moves only this one", async ({ page }) => {
		await expandRow(page, "When");
		await pickValue(page, "Start", "11:00");
		await pressButton(page, "Save");
		await pressButton(page, "Only this one");
		await expect(await openSeriesCards(page)).toHaveText([/11:00/, /10:00/, /10:00/, /10:00/]);
	});

	test("moves this and later ones", async ({ page }) => {
		await expandRow(page, "When");
		await pickValue(page, "Start", "11:00");
		await pressButton(page, "Save");
		await pressButton(page, "This and later ones");
		await expect(await openSeriesCards(page)).toHaveText([/11:00/, /11:00/, /10:00/, /10:00/]);
	});

	test("cancels this and later ones", async ({ page }) => {
		await pressButton(page, "Cancel appointment");
		await pressButton(page, "This and later ones");
		await expect(
			page.getByText("Ana Test: 2 appointments cancelled", { exact: true }),
		).toBeVisible();
		await expect(await openSeriesCards(page)).toHaveText([
			/Completed/,
			/Cancelled/,
			/Cancelled/,
			/Scheduled/,
		]);
	});

	test("deletes this and later ones", async ({ page }) => {
		await pressButton(page, "Delete");
		await pressButton(page, "This and later ones");
		await openClientDetail(page, "Ana Test");
		await expect(getButton(page, /Gel nails/)).toHaveText([/Completed/, /Scheduled/]);
	});
});
