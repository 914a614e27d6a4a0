import { buildAccountEntry } from "../../domain/test/builders";
import {
	fillFields,
	getAgendaCard,
	getButton,
	getDialog,
	getField,
	getGroup,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import {
	expandRow,
	expectSaveBlockedBy,
	saveEditor,
	selectClient,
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

test("choosing a client shows her alert, notes, last note, no-shows and debt", async ({
	page,
	openBook,
}) => {
	await openBook(
		buildSeed({
			clients: [{ ...ana, alert: "Diabetes", notes: "Likes red" }],
			appointments: [
				buildAppointmentFor(ana, -30, "10:00", { status: "no_show" }),
				buildCompletedAppointment(ana, -21, "10:00", { notes: "Colour 214", paysLater: true }),
			],
		}),
	);
	await pressButton(page, "Add appointment");
	await selectClient(page, "Ana Test");
	await expect(getGroup(page, "Client")).toHaveText(
		/1 visit · 1 no-show.*Diabetes.*Owes \$40\.00.*Likes red.*Colour 214/,
	);
});

test("an edited row turns the main button into Save, which a clash blocks", async ({
	page,
	openBook,
}) => {
	await openBook(
		buildSeed({
			appointments: [buildAppointmentFor(ana, 0, "10:00"), buildAppointmentFor(bea, 0, "12:00")],
		}),
	);
	await getAgendaCard(page, "Ana Test").click();
	await expandRow(page, "When");
	await expect(getButton(page, "Save")).toBeHidden();
	await pickValue(page, "Start", "12:30");
	await expectSaveBlockedBy(page, "Bea Test");
});

test.describe("a summary that is open while another device changes it", () => {
	let secondDevice;

	test.beforeEach(async ({ page, openBook, openDevice }) => {
		secondDevice = await openDevice(
			await openBook(buildSeed({ appointments: [buildAppointmentFor(ana, 0, "10:00")] })),
		);
		await getAgendaCard(page, "Ana Test").click();
	});

	test("shows the new time if it is unedited", async ({ page }) => {
		await getAgendaCard(secondDevice, "Ana Test").click();
		await expandRow(secondDevice, "When");
		await pickValue(secondDevice, "Start", "14:00");
		await saveEditor(secondDevice);
		await expect(getGroup(page, "When")).toContainText("2:00–3:00 PM");
		await expect(getButton(page, "Save")).toBeHidden();
	});

	test("keeps its typed notes when the visit is completed", async ({ page }) => {
		await expandRow(page, "Notes");
		await fillFields(page, { Notes: "Almond" });
		await setAppointmentStatus(secondDevice, "Ana Test", "Mark completed");
		await expect(getButton(page, "Back to scheduled")).toBeVisible();
		await expect(getField(page, "Notes")).toHaveValue("Almond");
		await saveEditor(page);
		await expect(getGroup(page, "Bill")).toContainText("Almond");
	});
});

test.describe("an appointment with a $15 deposit", () => {
	test.beforeEach(async ({ page, openBook }) => {
		const occurredAt = new Date().toISOString();
		const appointment = buildAppointmentFor(ana, 0, "10:00", {
			depositMonth: occurredAt.slice(0, 7),
		});
		const deposit = buildAccountEntry({
			type: "deposit",
			clientId: ana.id,
			appointmentId: appointment.id,
			amountCents: 1500,
			occurredAt,
		});
		await openBook(buildSeed({ appointments: [appointment], accountEntries: [deposit] }));
		await getAgendaCard(page, "Ana Test").click();
	});

	test("keeps it as a fee after a no-show", async ({ page }) => {
		await pressButton(page, "No-show");
		await pressButton(getDialog(page, "What happens to the $15.00 deposit?"), "Keep it as a fee");
		await getAgendaCard(page, "Ana Test").click();
		await expect(getGroup(page, "Total")).toHaveText("$15.00kept as a fee");
	});

	test("leaves it as credit after a cancellation", async ({ page }) => {
		await pressButton(page, "Cancel appointment");
		await pressButton(page, "Leave it as credit");
		await getAgendaCard(page, "Ana Test").click();
		await expect(getGroup(page, "Client")).toContainText("$15.00 credit");
	});

	test("takes it off the bill at checkout", async ({ page }) => {
		await pressButton(page, "Mark completed");
		await expect(getGroup(page, "To pay: $25.00")).toBeVisible();
	});

	test("asks whose it is when the client is changed", async ({ page }) => {
		await pressButton(page, "Change client");
		await selectClient(page, "Bea Test");
		await pressButton(page, "Save");
		await pressButton(getDialog(page, "Who paid the $15.00?"), "Move it to the new client");
		await getAgendaCard(page, "Bea Test").click();
		await expect(getGroup(page, "Total")).toHaveText("$25.00left to pay");
	});
});
