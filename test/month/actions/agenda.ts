import { expect } from "@playwright/test";
import { buildCalendar, buildEvent } from "../../../domain/test/appointmentImport/calendars";
import {
	fillFields,
	getAgendaCard,
	getButton,
	getDialog,
	getGroup,
	getRadio,
	getSwitch,
	goBack,
	openTab,
	pickValue,
	pressButton,
} from "../../support/browser/actions";
import { expandRow, saveEditor, selectClient } from "../../support/browser/bookingActions";
import { chooseFile } from "../../support/browser/importActions";
import { toDate, toLocalTime } from "../dates";
import { getDetailPane, openDay, openVisit } from "../navigation";
import { SERVICES } from "../openingBook";

const DEPOSIT_BUTTONS = {
	fee: "Keep it as a fee",
	credit: "Leave it as credit",
	payback: "Pay it back",
};

export async function bookVisit(page, { client, isNew, service, day, time, member, everyWeeks }) {
	await openDay(page, day);
	await pressButton(page, "Add appointment");
	if (isNew) {
		await fillFields(page, { "Search or add a client": client });
		await pressButton(page, `Add “${client}” as a new client`);
	} else await selectClient(page, client);
	// The services of the client's last visit are preselected.
	for (const name of Object.keys(SERVICES)) {
		await page.getByRole("checkbox", { name }).setChecked(name === service);
	}
	if (member) await getRadio(getDetailPane(page), member).click();
	await pickValue(page, "Start", time);
	if (everyWeeks) {
		await getSwitch(page, /^Standing appointment/).click();
		await getRadio(page, `${everyWeeks} weeks`).click();
	}
	await saveEditor(page);
}

export async function importCalendar(page, { bookings }) {
	const events = bookings.map(({ client, service, member, day, time }, index) =>
		buildEvent(
			index,
			member ? `${client} - ${service} with ${member}` : `${client} - ${service}`,
			`:${toLocalTime(day, time).replace(/[-:]/g, "")}00`,
		),
	);
	await openTab(page, "Settings");
	await pressButton(page, "Import appointments");
	await chooseFile(page, "salon.ics", buildCalendar(...events));
	await pressButton(page, `Add ${bookings.length} appointments`);
	await pressButton(page, "Done");
}

async function saveWithScope(page, scope) {
	await pressButton(page, "Save");
	if (scope) await pressButton(page, scope);
	await expect(getButton(page, "Save")).toBeHidden();
}

async function saveNewStart(page, { toDay, time, scope }) {
	await expandRow(page, "When");
	await pickValue(page, "Date", toDate(toDay));
	await pickValue(page, "Start", time);
	await saveWithScope(page, scope);
}

export async function moveVisit(page, action) {
	await openVisit(page, action);
	await saveNewStart(page, action);
}

export async function handOver(page, { member, scope, ...visit }) {
	await openVisit(page, visit);
	await expandRow(page, "With");
	await getRadio(getDetailPane(page), member).click();
	await saveWithScope(page, scope);
}

async function changeStatus(page, buttonName, { deposit, scope, ...visit }) {
	await openVisit(page, visit);
	await pressButton(page, buttonName);
	if (scope) await pressButton(page, scope);
	if (deposit) await pressButton(page, DEPOSIT_BUTTONS[deposit]);
	await expect(getButton(page, "Delete")).toBeHidden();
}

export const markNoShow = (page, action) => changeStatus(page, "No-show", action);

export async function cancelVisit(page, { offerTo, ...action }) {
	await changeStatus(page, "Cancel appointment", action);
	if (!offerTo) return;
	await pressButton(page, "Offer");
	await pressButton(page, `Move ${offerTo.client}`);
	await goBack(page);
	await expect(getAgendaCard(page, offerTo.client)).toBeVisible();
}

export async function joinWaitlist(page, visit) {
	await openVisit(page, visit);
	await pressButton(page, "Sooner, if possible");
	await pressButton(page, "Add to the waitlist");
	await expect(getButton(page, "Waiting for a sooner time")).toBeVisible();
	await goBack(page);
}

export async function runLate(page, { minutes, expectedTimes, ...visit }) {
	await openVisit(page, visit);
	await pressButton(page, "Running late");
	await getRadio(page, `${minutes} min`).click();
	await pressButton(page, "Save new times");
	for (const [client, time] of Object.entries(expectedTimes)) {
		await expect(getAgendaCard(page, client)).toHaveAccessibleName(new RegExp(`${time}.*–`));
	}
}

/** Each of `outcomes` hands a visit to `member`, moves it to `toDay`, or else cancels it. */
export async function blockDay(page, { day, member, outcomes }) {
	await openDay(page, day);
	await pressButton(page, "More");
	await pressButton(page, "Block time");
	if (member) await getRadio(getDetailPane(page), member).click();
	await saveEditor(page);
	for (const outcome of outcomes) {
		const card = getGroup(getDetailPane(page), outcome.client);
		if (outcome.member) {
			await pressButton(card, `Hand over to ${outcome.member}`);
		} else if (outcome.toDay) {
			await pressButton(card, "Another time");
			await saveNewStart(page, outcome);
		} else {
			await pressButton(card, "Cancel appointment");
			if (outcome.deposit) await pressButton(page, DEPOSIT_BUTTONS[outcome.deposit]);
		}
		await expect(getButton(card, "Tell client")).toBeVisible();
	}
	await expect(page.getByText("Nothing left to move")).toBeVisible();
	await goBack(page);
}

export async function sendReminders(page, { clients }) {
	await openTab(page, "Agenda");
	await pressButton(page, /^Follow-ups/);
	const composer = getDialog(page, /^SMS to/);
	for (const [index, client] of clients.entries()) {
		await pressButton(page, index === 0 ? `Send: ${clients.length} reminders` : "Text message");
		await expect(composer).toContainText(`Hi ${client}, a reminder`);
		await pressButton(composer, "Send");
	}
	await expect(getButton(page, /^Reminders sent/)).toBeVisible();
	await goBack(page);
}
