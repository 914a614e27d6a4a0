import { OWNER_MEMBER_ID } from "@halfmoon/domain/records/teamMember";
import { buildClient, buildTeamMember } from "../../domain/test/builders";
import { findAccessibilityViolations } from "../support/browser/accessibility";
import {
	getAgendaCard,
	getButton,
	getDialog,
	getField,
	getHeading,
	getRadio,
	pressButton,
} from "../support/browser/actions";
import { goToDay, saveEditor } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import {
	ana,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
} from "../support/browser/seedData";
import { dragByTouch, dragCard } from "../support/browser/touch";

const TABLET_SIZE = { width: 1133, height: 744 };
const PHONE_COLUMN_WIDTH = 109;

const buildMember = (name, day) =>
	buildTeamMember({ name, createdAt: `2020-01-0${day}T00:00:00.000Z` });
const luna = buildTeamMember({ id: OWNER_MEMBER_ID, name: "Luna" });
const [kim, rosa, tess] = ["Kim", "Rosa", "Tess"].map((name, index) =>
	buildMember(name, index + 1),
);
const carla = buildClient({ name: "Carla Test" });
const dora = buildClient({ name: "Dora Test" });

/** Tomorrow at 10:00, Ana is with Luna and Carla with Kim. Dora is a returning client. */
function buildSalonSeed(teamMembers) {
	return buildSeed({
		teamMembers,
		clients: [ana, carla, dora],
		appointments: [
			buildAppointmentFor(ana, 1, "10:00"),
			buildAppointmentFor(carla, 1, "10:00", { memberId: kim.id }),
			buildCompletedAppointment(dora, -7, "10:00"),
		],
	});
}

test("a three-person day runs on a phone and a tablet at once", async ({
	page: phone,
	openBook,
	openDevice,
}) => {
	const login = await openBook(buildSalonSeed([luna, kim, rosa]));
	const tablet = await openDevice(login, { viewport: TABLET_SIZE });
	const tabletAgenda = tablet.getByTestId("primaryPane");
	for (const device of [phone, tablet]) await goToDay(device, 1);

	await test.step("the front desk books Rosa in three taps", async () => {
		await getButton(tablet, /^Book 9:00.* with Rosa$/).click({ position: { x: 40, y: 5 } });
		await pressButton(tablet, /^Dora Test/);
		await saveEditor(tablet);
		await expect(getAgendaCard(tabletAgenda, "Dora Test")).toHaveAccessibleName(/9:00.*with Rosa/);
	});

	await test.step("the front desk opens a visit beside the agenda", async () => {
		await getAgendaCard(tabletAgenda, "Ana Test").click();
		await expect(getHeading(tablet, "Appointment")).toBeInViewport();
		await expect(getButton(tablet, "Show only Rosa")).toBeInViewport();
		expect(await findAccessibilityViolations(tablet)).toEqual([]);
	});

	await test.step("the phone cannot hand it to someone who is booked", async () => {
		await dragCard(getAgendaCard(phone, "Ana Test"), { deltaX: PHONE_COLUMN_WIDTH });
		await pressButton(getDialog(phone, "This time is already booked"), "OK");
	});

	await test.step("the phone hands it to Rosa, and each device sees the other's change", async () => {
		await dragCard(getAgendaCard(phone, "Ana Test"), { deltaX: 2 * PHONE_COLUMN_WIDTH });
		await expect(getAgendaCard(tabletAgenda, "Ana Test")).toHaveAccessibleName(/10:00.*with Rosa/);
		await expect(getAgendaCard(phone, "Dora Test")).toHaveAccessibleName(/with Rosa/);
	});

	await test.step("rotating the tablet keeps its draft", async () => {
		await pressButton(tablet, "Add appointment");
		await getField(tablet, "Notes").fill("Almond shape");
		await tablet.setViewportSize({ width: TABLET_SIZE.height, height: TABLET_SIZE.width });
		await expect(tabletAgenda).toBeHidden();
		await expect(getField(tablet, "Notes")).toHaveValue("Almond shape");
	});
});

test.describe("with four people on a phone", () => {
	test.beforeEach(async ({ page, openBook }) => {
		await openBook(buildSalonSeed([luna, kim, rosa, tess]));
		await goToDay(page, 1);
	});

	test("a swipe scrolls to the last column, and the next one changes the day", async ({ page }) => {
		const card = getAgendaCard(page, "Carla Test");
		await dragByTouch(card, { deltaX: -160 });
		await expect(getButton(page, "Show only Tess")).toBeInViewport({ ratio: 0.99 });
		await expect(card).toBeInViewport();

		await dragByTouch(getButton(page, /^Book 9:00.* with Tess$/), { deltaX: -160 });
		await expect(page.getByText("No appointments this day")).toBeVisible();
	});

	test("a card held at the edge reaches a hidden column, and Undo returns it", async ({ page }) => {
		const card = getAgendaCard(page, "Ana Test");
		await dragCard(card, {
			deltaX: 2.4 * PHONE_COLUMN_WIDTH,
			beforeTouchEnd: () => expect(page.getByRole("status")).toHaveText("10:00 AM · Tess"),
		});
		await expect(card).toHaveAccessibleName(/with Tess/);
		await pressButton(page, "Undo");
		await expect(card).toHaveAccessibleName(/with Luna/);
	});

	test("tapping a name shows that person alone in every view", async ({ page }) => {
		await pressButton(page, "Show only Kim");
		for (const view of ["Day", "Week"]) {
			await pressButton(page, new RegExp(`^${view}`));
			await expect(getAgendaCard(page, "Carla Test")).toBeVisible();
			await expect(getAgendaCard(page, "Ana Test")).toBeHidden();
		}
		await pressButton(page, "Month");
		await expect(getButton(page, /, 1 appointment$/)).toBeVisible();
		await getRadio(page, "Everyone").click();
		await expect(getButton(page, /, 2 appointments$/)).toBeVisible();
	});
});
