import { buildTeamMember } from "../../domain/test/builders";
import {
	fillFields,
	getAgendaCard,
	getButton,
	getCheckbox,
	getDialog,
	getGroup,
	getHeading,
	getRadio,
	getSwitch,
	goBack,
	openCard,
	openTab,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import {
	expandRow,
	fillNewAppointment,
	goToDay,
	saveEditor,
	selectClient,
} from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import {
	ana,
	bea,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
} from "../support/browser/seedData";

const kim = buildTeamMember({ name: "Kim" });
const withKim = { memberId: kim.id };
const buildTeamSeed = (appointments) => buildSeed({ teamMembers: [kim], appointments });

async function openTeam(page) {
	await openTab(page, "Business");
	await pressButton(page, "Team");
}

test("a new member gets her own services and hours", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await openTeam(page);
	await pressButton(page, "New team member");
	await fillFields(page, { Name: "Kim" });
	await getSwitch(page, "Does all services").click();
	await getCheckbox(page, "Brows").click();
	await pressButton(page, /^Working hours/);
	await getSwitch(page, "Same as the salon").click();
	await pickValue(page, "Closes", "14:00");
	await pressButton(page, "Save");
	await expect(getButton(page, /^Working hours.*Own hours/)).toBeVisible();
	await goBack(page);
	await expect(getGroup(page, "Kim")).toContainText("1 service · Own hours");
});

test("a full team says why nobody can be added", async ({ page, openBook }) => {
	await openBook(buildSeed({ teamMembers: Array.from({ length: 19 }, () => buildTeamMember()) }));
	await openTeam(page);
	await pressButton(page, "Add a team member");
	await expect(page.getByRole("dialog")).toContainText("A team can have up to 20 people");
});

test("time off added from a member's screen is hers alone", async ({ page, openBook }) => {
	await openBook(buildTeamSeed([buildAppointmentFor(ana, 0, "10:00")]));
	await openTeam(page);
	await openCard(page, "Kim");
	await pressButton(page, "Time off");
	await pressButton(page, "Add time off");
	await saveEditor(page);
	await expect(getGroup(page, "Time off")).toContainText("Kim");
});

test("a member is archived after her appointments are handed over", async ({ page, openBook }) => {
	await openBook(buildTeamSeed([buildAppointmentFor(ana, 1, "10:00", withKim)]));
	await openTeam(page);
	await openCard(page, "Kim");
	await pressButton(page, "Archive");
	await pressButton(page, "Hand 1 over to Owner");
	await pressButton(page, "Archive");
	await expect(getHeading(page, "1 person")).toBeVisible();
	await openTab(page, "Agenda");
	await goToDay(page, 1);
	await getAgendaCard(page, "Ana Test").click();
	await expect(getButton(page, "With Owner")).toBeVisible();
});

test.describe("when another device archives the member whom the agenda shows", () => {
	let archiveKim;

	test.beforeEach(async ({ page, openBook, openDevice }) => {
		const otherDevice = await openDevice(await openBook(buildTeamSeed([])));
		await openTeam(otherDevice);
		await openCard(otherDevice, "Kim");
		archiveKim = () => pressButton(otherDevice, "Archive");
		await goToDay(page, 1);
		await pressButton(page, "Show only Kim");
	});

	test("the agenda returns to everyone", async ({ page }) => {
		await expect(getRadio(page, "Kim")).toBeChecked();
		await archiveKim();
		await expect(getRadio(page, "Kim")).toBeHidden();
	});

	test("her open draft is saved only with someone else", async ({ page }) => {
		await fillNewAppointment(page, "Ana Test", "10:00");
		await archiveKim();
		await expect(page.getByText("Kim is off the agenda")).toBeVisible();
		await pressButton(page, "Save");
		await pressButton(getDialog(page, "Kim is off the agenda"), "OK");
		await getRadio(page, "Owner").click();
		await saveEditor(page);
		await expect(getAgendaCard(page, "Ana Test")).toBeVisible();
	});
});

test("the salon's hours name those who keep their own", async ({ page, openBook }) => {
	const hours = { workStart: "10:00", workEnd: "14:00", weekHours: null };
	await openBook(buildSeed({ teamMembers: [{ ...kim, hours }] }));
	await openTab(page, "Settings");
	await pressButton(page, /^Working hours/);
	await expect(page.getByText("These hours don't apply to Kim.")).toBeVisible();
});

test("Anyone replaces the usual person with the first who is free", async ({ page, openBook }) => {
	await openBook(
		buildTeamSeed([
			buildCompletedAppointment(ana, -7, "10:00", withKim),
			buildAppointmentFor(bea, 1, "09:00", withKim),
		]),
	);
	await goToDay(page, 1);
	await pressButton(page, "Add appointment");
	await selectClient(page, "Ana Test");
	await expect(getGroup(page, "Total")).toContainText(/10:00.*11:00\sAM · Kim/);
	await getRadio(page, "Anyone").click();
	await expect(getRadio(page, /^9:00\sAM · Owner/)).toBeChecked();
	await saveEditor(page);
	await getAgendaCard(page, "Ana Test").click();
	await expect(getButton(page, "With Owner")).toBeVisible();
});

test("Anyone can be selected before the client and services", async ({ page, openBook }) => {
	await openBook(buildTeamSeed([buildAppointmentFor(bea, 1, "09:00")]));
	await goToDay(page, 1);
	await pressButton(page, "Add appointment");
	await getRadio(page, "Anyone").click();
	await getCheckbox(page, /^Gel nails/).click();
	await expect(getRadio(page, /^9:00\sAM · Kim/)).toBeChecked();
});

test("booking a client with two people at once asks first", async ({ page, openBook }) => {
	await openBook(buildTeamSeed([buildAppointmentFor(ana, 1, "10:00")]));
	await goToDay(page, 1);
	await fillNewAppointment(page, "Ana Test", "10:00");
	await getRadio(page, "Kim").click();
	await pressButton(page, "Save");
	await pressButton(getDialog(page, "Book with two people at once?"), "Book both");
	await expect(getAgendaCard(page, "Ana Test")).toHaveCount(2);
});

test("the summary hands an appointment to a colleague", async ({ page, openBook }) => {
	await openBook(buildTeamSeed([buildAppointmentFor(ana, 0, "10:00")]));
	await getAgendaCard(page, "Ana Test").click();
	await expandRow(page, "With");
	await getRadio(page, "Kim").click();
	await saveEditor(page);
	await expect(page.getByText(/^Ana Test: now with Kim/)).toBeVisible();
});
