import { buildClient, buildTeamMember } from "../../domain/test/builders";
import { signUp } from "../support/browser/accounts";
import {
	fillFields,
	getAgendaCard,
	getButton,
	getDialog,
	getGroup,
	getRadio,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import {
	expandRow,
	fillNewAppointment,
	goToDay,
	saveEditor,
	setAppointmentStatus,
} from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { trackInput } from "../support/browser/inputCounts";
import { ana, bea, buildAppointmentFor, buildSeed, getDay } from "../support/browser/seedData";
import { goOffline } from "../support/browser/syncActions";
import { dragCard, HOUR_HEIGHT } from "../support/browser/touch";

const kim = buildTeamMember({ name: "Kim" });
const teamSeed = buildSeed({
	teamMembers: [kim],
	appointments: [buildAppointmentFor(ana, 1, "10:00")],
});
const getSmsComposer = (page) => getDialog(page, /^SMS to/);
const getZoneNotice = (page) => getButton(page, /^Times are this phone's.*New York/);

const changes = {
	"a booking": {
		expectedText: /you're booked .* at 2:00\sPM: Gel nails/,
		async saveChange(page) {
			await fillNewAppointment(page, "Ana Test", "14:00");
			await saveEditor(page);
		},
	},
	"a move in the editor": {
		expectedText: /has moved to .* at 3:00\sPM/,
		async saveChange(page) {
			await getAgendaCard(page, "Ana Test").click();
			await expandRow(page, "When");
			await pickValue(page, "Start", "15:00");
			await saveEditor(page);
		},
	},
	"a drag": {
		expectedText: /has moved to .* at 11:00\sAM/,
		saveChange: (page) => dragCard(getAgendaCard(page, "Ana Test"), { deltaY: HOUR_HEIGHT }),
	},
	"a hand-over": {
		expectedText: /is now with Kim, on .* at 10:00\sAM/,
		saveChange: (page) => dragCard(getAgendaCard(page, "Ana Test"), { deltaX: 160 }),
	},
	"a cancellation": {
		expectedText: /at 10:00\sAM is cancelled/,
		saveChange: (page) => setAppointmentStatus(page, "Ana Test", "Cancel appointment"),
	},
};

for (const [name, { saveChange, expectedText }] of Object.entries(changes)) {
	test(`telling a client about ${name} takes 1 more tap, offline and with a team`, async ({
		page,
		openBook,
	}) => {
		await openBook(teamSeed);
		await goOffline(page);
		await pressButton(page, "Next day");
		await saveChange(page);
		const getInputCounts = await trackInput(page);

		await getButton(page, "Tell client").tap();

		await expect(getSmsComposer(page)).toContainText(expectedText);
		expect(await getInputCounts()).toEqual({ tapCount: 1, typedFieldCount: 0 });
	});
}

test("six reminders take 7 taps outside the composer, offline and with a team", async ({
	page,
	openBook,
}) => {
	const clients = ["Ana", "Bea", "Cora", "Dina", "Eva", "Fay"].map((name, index) =>
		buildClient({ name, phone: `+1 202-555-010${index}` }),
	);
	const appointments = clients.map((client, index) =>
		buildAppointmentFor(client, 1, `1${index}:00`, { memberId: index % 2 ? kim.id : null }),
	);
	await openBook(buildSeed({ teamMembers: [kim], clients, appointments }));
	await goOffline(page);
	const getInputCounts = await trackInput(page);

	await getButton(page, "Follow-ups: 1").tap();
	for (const [index, { name }] of clients.entries()) {
		await getButton(page, index === 0 ? "Send: 6 reminders" : "Text message").tap();
		await expect(getSmsComposer(page)).toContainText(`Hi ${name}, a reminder`);
		await getButton(getSmsComposer(page), "Send").tap();
	}

	await expect(getButton(page, /^Reminders sent/)).toBeVisible();
	const { tapCount } = await getInputCounts();
	expect(tapCount - clients.length).toBe(7);
});

test("the channel chosen on the appointment is used for the next change", async ({
	page,
	openBook,
}) => {
	await openBook(teamSeed);
	await pressButton(page, "Next day");
	await getAgendaCard(page, "Ana Test").click();
	await pressButton(page, "Message");
	await getRadio(page, "Booked").click();
	await pressButton(page, "Another app");
	await expect(getDialog(page, "Share sheet")).toContainText("you're booked");
	await pressButton(page, "Send");

	await pressButton(page, "Cancel appointment");
	await expect(getButton(page, "Undo")).toBeVisible();
	await pressButton(page, "Tell client");
	await expect(getDialog(page, "Share sheet")).toContainText("is cancelled");
});

test("sharing with a client without a phone does not change other clients' channel", async ({
	page,
	openBook,
}) => {
	const appointments = [buildAppointmentFor(bea, 1, "10:00"), buildAppointmentFor(ana, 1, "11:00")];
	await openBook(buildSeed({ appointments }));
	await pressButton(page, "Follow-ups: 1");
	await pressButton(page, "Send: 2 reminders");
	await pressButton(getDialog(page, "Share sheet"), "Send");

	await expect(getDialog(page, "Message Ana Test").getByRole("button").first()).toHaveText(
		"Text message",
	);
});

test("a queued reminder gives the time that another device has saved since", async ({
	page,
	openBook,
	openDevice,
}) => {
	const appointments = [buildAppointmentFor(bea, 1, "09:00"), buildAppointmentFor(ana, 1, "11:00")];
	const secondDevice = await openDevice(await openBook(buildSeed({ appointments })));
	await pressButton(page, "Follow-ups: 1");
	await pressButton(page, /^2 reminders/);
	await pressButton(page, /^Send all/);
	await pressButton(getDialog(page, "Share sheet"), "Send");

	await pressButton(secondDevice, "Next day");
	await dragCard(getAgendaCard(secondDevice, "Ana Test"), { deltaY: HOUR_HEIGHT });
	await expect(page.getByText(/12:00\sPM · Gel nails/)).toBeAttached();

	await pressButton(page, "Text message");
	await expect(getSmsComposer(page)).toContainText(/at 12:00\sPM/);
});

test("the preview warns of a blank that a saved template cannot fill", async ({
	page,
	openBook,
}) => {
	const templates = { reminder: null, comeBack: null, birthday: "Enjoy 10% off {services}!" };
	const clients = [{ ...ana, birthday: `--${getDay(3).slice(5)}` }];
	await openBook(buildSeed({ settings: { templates }, clients }));
	await pressButton(page, /^Follow-ups/);
	await pressButton(page, /^1 birthday/);
	await pressButton(page, "Message");
	await expect(getDialog(page, "Message Ana Test")).toContainText(
		"{services} could not be filled in",
	);
});

test("from Madrid, the editor and the message give a New York visit's time at the salon", async ({
	createAccount,
	openDevice,
}) => {
	const appointments = [buildAppointmentFor(ana, 5, "10:00")];
	const page = await openDevice(await createAccount(buildSeed({ appointments })), {
		timezoneId: "Europe/Madrid",
	});
	await goToDay(page, 5);
	await getAgendaCard(page, "Ana Test").click();
	await expect(getGroup(page, "When")).toContainText(/PM · 10:00\sAM at the salon/);
	await pressButton(page, "Message");
	await expect(getGroup(page, "Preview")).toContainText(/at 10:00\sAM/);
});

test("a new account keeps its first phone's zone until the owner changes it", async ({
	page,
	openDevice,
}) => {
	const abroad = await openDevice(await signUp(page), { timezoneId: "Europe/Madrid" });
	await getZoneNotice(abroad).click();
	await fillFields(abroad, { "Search a city or country": "barcelona" });
	await pressButton(abroad, /^Madrid/);

	await expect(getButton(page, /^Times are this phone's.*Madrid/)).toBeVisible();
	await expect(getZoneNotice(abroad)).toBeHidden();
});
