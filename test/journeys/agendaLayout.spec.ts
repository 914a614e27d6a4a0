import {
	buildAppointment,
	buildClient,
	buildLine,
	buildService,
	buildTimeOff,
} from "../../domain/test/builders";
import { CLOSED_WEEKENDS, WHOLE_DAY } from "../../domain/test/helpers";
import { getAgendaCard, getButton, pickValue, pressButton } from "../support/browser/actions";
import { fillNewAppointment, saveEditor } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { ana, bea, buildSeed } from "../support/browser/seedData";

const WEDNESDAY = "2030-05-15";
const THURSDAY = "2030-05-16";
const LONG_HOURS = { workStart: "06:00", workEnd: "23:00" };

const buildVisit = (client, time, { day = WEDNESDAY, ...fields } = {}) =>
	buildAppointment({ clientId: client.id, start: `${day}T${time}`, ...fields });

async function openWednesday({ page, openBook }, seedFields) {
	await openBook(buildSeed(seedFields));
	await pickValue(page, "Go to date", WEDNESDAY);
}

/** The card's lines of text that are not truncated. */
const listWholeLines = (card) =>
	card.locator("[dir=auto]").evaluateAll((lines) =>
		lines
			.filter((line) => {
				const text = document.createRange();
				text.selectNodeContents(line);
				return text.getBoundingClientRect().width <= line.getBoundingClientRect().width;
			})
			.map(({ textContent }) => textContent),
	);

test("Week shows whole first names and surnames with all seven days open", async ({
	page,
	openBook,
}) => {
	const names = [
		"Stephanie Moreau",
		"Maria Garcia",
		"Maria Lopez",
		"Christina Park",
		"Christine Diaz",
	];
	const clients = names.map((name) => buildClient({ name }));
	const appointments = clients.map((client, index) => buildVisit(client, `${10 + index}:00`));
	await openWednesday({ page, openBook }, { clients, appointments });
	await pressButton(page, "Week");
	await getButton(page, /^Book on Wed/).waitFor();

	for (const name of names) {
		expect((await listWholeLines(getAgendaCard(page, name))).slice(0, 2)).toEqual(name.split(" "));
	}
});

test("a card is tinted with its service's colour", async ({ page, openBook }) => {
	const mint = buildService({ color: "#3FA98A" });
	const appointments = [buildVisit(ana, "10:00", { services: [buildLine(mint)] })];
	await openWednesday({ page, openBook }, { services: [mint], appointments });
	await expect(getAgendaCard(page, "Ana Test")).toHaveCSS("background-color", "rgb(205, 233, 225)");
});

test("a closed day is narrow in Week only if it is empty", async ({ page, openBook }) => {
	const appointments = [buildVisit(ana, "10:00", { day: "2030-05-18" })];
	await openWednesday(
		{ page, openBook },
		{ settings: { weekHours: CLOSED_WEEKENDS }, appointments },
	);
	await pressButton(page, "Week");
	expect((await getButton(page, /^Book on Sun/).boundingBox()).width).toBe(24);
	expect((await getButton(page, /^Book on Sat/).boundingBox()).width).toBeGreaterThan(56);
});

test("a 9-to-6 day fits an 844-point screen", async ({ page, openBook }) => {
	await openWednesday(
		{ page, openBook },
		{ appointments: [buildVisit(ana, "09:00"), buildVisit(bea, "17:00")] },
	);
	for (const view of [/^Day/, /^Week/]) {
		await pressButton(page, view);
		await expect(getAgendaCard(page, "Ana Test")).toBeInViewport({ ratio: 1 });
		await expect(getAgendaCard(page, "Bea Test")).toBeInViewport({ ratio: 1 });
	}
});

test("the last card scrolls clear of the + button", async ({ page, openBook }) => {
	await openWednesday(
		{ page, openBook },
		{ settings: LONG_HOURS, appointments: [buildVisit(ana, "22:00")] },
	);
	const card = getAgendaCard(page, "Ana Test");
	await card.evaluate((element) => element.scrollIntoView());
	const cardBox = await card.boundingBox();
	const buttonBox = await getButton(page, "Add appointment").boundingBox();
	expect(cardBox.y + cardBox.height).toBeLessThan(buttonBox.y);
});

test("Month shows how full a day is, and marks closed days and holidays", async ({
	page,
	openBook,
}) => {
	await openWednesday(
		{ page, openBook },
		{
			settings: { weekHours: CLOSED_WEEKENDS },
			timeOff: [
				buildTimeOff({ label: "Holiday", firstDay: THURSDAY, lastDay: THURSDAY, ...WHOLE_DAY }),
			],
			appointments: ["09:00", "10:00", "11:00"].map((time) => buildVisit(ana, time)),
		},
	);
	await pressButton(page, "Month");
	await expect(getButton(page, /May 15, 2030, 33% booked, 3 appointments$/)).toBeVisible();
	await expect(getButton(page, /May 16, 2030, Holiday/)).toContainText("Holiday");
	await expect(getButton(page, /May 18, 2030, Closed/).locator("svg")).toBeVisible();
});

test("a cancelled visit opens from the card that took its time, and does not narrow it", async ({
	page,
	openBook,
}) => {
	const appointments = [
		buildVisit(ana, "10:00", { status: "cancelled" }),
		buildVisit(bea, "10:00"),
	];
	await openWednesday({ page, openBook }, { appointments });
	expect((await getAgendaCard(page, "Bea Test").boundingBox()).width).toBeGreaterThan(320);
	await getAgendaCard(page, "Ana Test").tap();
	await expect(getButton(page, "Back to scheduled")).toBeVisible();
});

test("several freed visits under one card are offered as a list", async ({ page, openBook }) => {
	const appointments = [
		buildVisit(ana, "10:00"),
		buildVisit(ana, "10:00", { status: "cancelled" }),
		buildVisit(bea, "10:00", { status: "no_show" }),
	];
	await openWednesday({ page, openBook }, { appointments });
	await pressButton(page, "2 cancelled or no-show visits");
	await pressButton(page, "Bea Test · 10:00 AM · No-show");
	await expect(getButton(page, "Back to scheduled")).toBeVisible();
});

test("the foot of Day opens its close-out", async ({ page, openBook }) => {
	await openBook();
	await pressButton(page, "Close-out");
	await expect(page.getByRole("heading", { name: "Close-out" })).toBeVisible();
});

test.describe("on days that are longer than the screen", () => {
	test.beforeEach(({ page, openBook }) =>
		openWednesday(
			{ page, openBook },
			{
				settings: LONG_HOURS,
				appointments: [buildVisit(ana, "21:00"), buildVisit(ana, "06:00", { day: THURSDAY })],
			},
		),
	);

	test("each day opens with its first appointment in view", async ({ page }) => {
		await expect(getButton(page, /^Ana Test, 9:00/)).toBeInViewport({ ratio: 1 });
		await pressButton(page, "Next day");
		await expect(getButton(page, /^Ana Test, 6:00/)).toBeInViewport({ ratio: 1 });
	});

	test("the appointment just booked is in view", async ({ page }) => {
		await pressButton(page, "Next day");
		await fillNewAppointment(page, "Bea Test", "20:00");
		await saveEditor(page);
		await expect(getAgendaCard(page, "Bea Test")).toBeInViewport({ ratio: 1 });
	});

	test("Show scrolls to an appointment just booked on another day", async ({ page }) => {
		await fillNewAppointment(page, "Bea Test", "20:00");
		await pickValue(page, "Date", THURSDAY);
		await saveEditor(page);
		await pressButton(page, "Show");
		await expect(getAgendaCard(page, "Bea Test")).toBeInViewport({ ratio: 1 });
	});
});
