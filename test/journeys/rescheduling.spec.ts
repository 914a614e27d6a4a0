import {
	buildAccountEntry,
	buildClient,
	buildTeamMember,
	buildTimeOff,
} from "../../domain/test/builders";
import {
	getAgendaCard,
	getButton,
	getDialog,
	getGroup,
	getRadio,
	goBack,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import { expandRow, fillNewAppointment, saveEditor } from "../support/browser/bookingActions";
import { setClock } from "../support/browser/clock";
import { expect, test } from "../support/browser/fixtures";
import { trackInput } from "../support/browser/inputCounts";
import { buildAppointmentFor, buildSeed, getDay } from "../support/browser/seedData";
import { flushSyncQueue, goOffline } from "../support/browser/syncActions";

const clients = ["Ana", "Cora", "Dara", "Eva", "Fay", "Gia"].map((firstName, index) =>
	buildClient({ name: `${firstName} Test`, phone: `+1 202-555-010${index}` }),
);
const kim = buildTeamMember({ name: "Kim" });
const noor = buildTeamMember({ name: "Noor" });

/** One appointment today at each of `times`, each for another client. */
const buildDay = (times, fields = {}) =>
	times.map((time, index) => buildAppointmentFor(clients[index], 0, time, fields));

const setTime = (page, time) => setClock(`${getDay(0)}T${time}`, page);

async function openFromMenu(page, name) {
	await getButton(page, "More").tap();
	await getButton(page, name).tap();
}

async function blockToday(page) {
	await openFromMenu(page, "Block time");
	await getButton(page, "Save").tap();
}

/** Sends by keyboard, because the composer's own taps are not counted. */
async function sendSms(page, expectedText) {
	const composer = getDialog(page, /^SMS to/);
	await expect(composer).toContainText(expectedText);
	await getButton(composer, "Send").press("Enter");
	await expect(composer).toBeHidden();
}

test("running 20 minutes late takes 4 taps and 1 for each message, offline", async ({
	page,
	openBook,
}) => {
	await setTime(page, "10:30");
	await openBook(
		buildSeed({ clients, appointments: buildDay(["10:00", "11:00", "12:10", "14:00"]) }),
	);
	await goOffline(page);
	const getInputCounts = await trackInput(page);

	await getAgendaCard(page, "Ana Test").tap();
	await getButton(page, "Running late").tap();
	await getRadio(page, "20 min").tap();
	await expect(getGroup(page, "Dara Test")).toContainText("12:20–1:20 PM");
	await getButton(page, "Save new times").tap();
	await getButton(page, "Tell 2 clients").tap();
	await sendSms(page, /Hi Cora,.*11:20 AM/);
	await getButton(page, "Text message").tap();
	await sendSms(page, /Hi Dara,.*12:20 PM/);

	await expect(getAgendaCard(page, "Cora Test")).toHaveAccessibleName(/11:20/);
	await expect(getAgendaCard(page, "Eva Test")).toHaveAccessibleName(/2:00–3:00 PM/);
	expect((await getInputCounts()).tapCount).toBe(4 + 2);
});

test("a member's delay past closing is confirmed first, and one Undo reverts it", async ({
	page,
	openBook,
}) => {
	const appointments = [
		...buildDay(["16:00", "17:00"], { memberId: kim.id }),
		buildAppointmentFor(clients[2], 0, "15:30", { memberId: noor.id }),
	];
	await openBook(buildSeed({ clients, teamMembers: [kim, noor], appointments }));
	await openFromMenu(page, "Running late");
	await getRadio(page, "Kim").click();
	await pressButton(page, "Save new times");
	await expect(getDialog(page, "Keep these new times?")).toContainText(
		/Cora Test.*Ends after closing at 6:00 PM/,
	);
	await pressButton(page, "Move anyway");
	await expect(getAgendaCard(page, "Cora Test")).toHaveAccessibleName(/5:15–6:15 PM/);
	await expect(getAgendaCard(page, "Dara Test")).toHaveAccessibleName(/3:30–4:30 PM/);

	await pressButton(page, "Undo");
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/4:00–5:00 PM/);
	await expect(getAgendaCard(page, "Cora Test")).toHaveAccessibleName(/5:00–6:00 PM/);
});

test("moving and telling six clients on a sick day takes 15 taps, offline", async ({
	page,
	openBook,
}) => {
	const appointments = buildDay(["09:00", "10:00", "11:00", "13:00", "14:00", "16:00"]);
	await openBook(buildSeed({ clients, appointments }));
	await goOffline(page);
	const getInputCounts = await trackInput(page);

	await blockToday(page);
	for (const { name } of clients) {
		const card = getGroup(page, name);
		await getButton(card, /^Move to/)
			.first()
			.tap();
		await getButton(card, "Tell client").tap();
		await sendSms(page, new RegExp(`Hi ${name.split(" ")[0]},.*has moved`));
	}

	await expect(page.getByText("Nothing left to move")).toBeVisible();
	expect((await getInputCounts()).tapCount).toBe(15);
});

test("a covered appointment's same-day times come before those of other days", async ({
	page,
	openBook,
}) => {
	await openBook(
		buildSeed({
			clients,
			timeOff: [buildTimeOff({ firstDay: getDay(3), lastDay: getDay(3) })],
			appointments: [buildAppointmentFor(clients[0], 3, "12:00")],
		}),
	);
	await pressButton(page, /^Follow-ups/);
	await pressButton(page, /^1 appointment in time off/);
	await expect(getButton(page, /^Move to/)).toHaveText([
		"11:00 AM",
		"1:00 PM",
		"Mon 11 · 12:00 PM",
		"Wed 13 · 12:00 PM",
	]);
});

test("the rest of a member's day is handed over, and what is left waits on a second device", async ({
	page,
	openBook,
	openDevice,
}) => {
	await setTime(page, "12:00");
	const appointments = buildDay(["10:00", "14:00", "15:00"], { memberId: kim.id });
	const login = await openBook(buildSeed({ clients, teamMembers: [kim, noor], appointments }));
	await goOffline(page);
	await openFromMenu(page, "Block time");
	await getRadio(page, "Kim").click();
	await getRadio(page, "The rest of it").click();
	await expect(page.getByText("Covers 2 appointments")).toBeVisible();
	await saveEditor(page);
	await pressButton(getGroup(page, "Cora Test"), "Hand over to Noor");
	await pressButton(getGroup(page, "Cora Test"), "Tell client");
	await sendSms(page, /Hi Cora,.*with Noor.*2:00 PM/);
	await goBack(page);
	await flushSyncQueue(page);

	const secondDevice = await openDevice(login);
	await pressButton(secondDevice, /^Follow-ups/);
	await pressButton(secondDevice, "Review: 1 appointment in time off");
	await pressButton(getGroup(secondDevice, "Dara Test"), "Keep");
	await expect(secondDevice.getByText("Nothing left to move")).toBeVisible();
});

test("cancelling a covered appointment asks about its deposit", async ({ page, openBook }) => {
	const occurredAt = new Date(`${getDay(-1)}T12:00`).toISOString();
	const appointments = buildDay(["10:00"], { depositMonth: occurredAt.slice(0, 7) });
	const deposit = buildAccountEntry({
		type: "deposit",
		clientId: clients[0].id,
		appointmentId: appointments[0].id,
		occurredAt,
	});
	await openBook(buildSeed({ clients, appointments, accountEntries: [deposit] }));
	await blockToday(page);
	await pressButton(page, "Cancel appointment");
	await pressButton(page, "Pay it back");
	await pressButton(getGroup(page, "Ana Test"), "Tell client");
	await sendSms(page, /Hi Ana,.*is cancelled/);
});

test("a covered appointment can move to any other time", async ({ page, openBook }) => {
	await openBook(buildSeed({ clients, appointments: buildDay(["10:00"]) }));
	await blockToday(page);
	await pressButton(page, "Another time");
	await expandRow(page, "When");
	await pickValue(page, "Date", getDay(20));
	await pickValue(page, "Start", "15:00");
	await saveEditor(page);
	await expect(getGroup(page, "Ana Test")).toContainText(/3:00 PM.*Moved/);
});

test("an appointment booked into time off after confirmation is no follow-up", async ({
	page,
	openBook,
}) => {
	await openBook(buildSeed({ timeOff: [buildTimeOff()] }));
	await fillNewAppointment(page, "Ana Test", "12:00");
	await pressButton(page, "Save");
	await pressButton(page, "Book anyway");
	await pressButton(page, /^Follow-ups/);
	await expect(page.getByText("Nothing needs you now")).toBeVisible();
});
