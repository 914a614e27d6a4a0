import { buildAppointment, buildTimeOff } from "../../domain/test/builders";
import {
	fillFields,
	getButton,
	getCheckbox,
	getDialog,
	getGroup,
	getRadio,
	getSwitch,
	goBack,
	openCard,
	openTab,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import { fillNewAppointment, saveEditor } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { ana, bea, buildAppointmentFor, buildSeed, getDay } from "../support/browser/seedData";
import { flushSyncQueue, goOffline } from "../support/browser/syncActions";
import { HOUR_HEIGHT } from "../support/browser/touch";

async function openTimeOffEditor(page) {
	await openTab(page, "Settings");
	await pressButton(page, "Time off");
	await pressButton(page, "Add time off");
}

async function openWorkingHours(page) {
	await openTab(page, "Settings");
	await pressButton(page, /^Working hours/);
}

async function openWednesday(page) {
	await openTab(page, "Agenda");
	await pickValue(page, "Go to date", "2030-05-15");
}

const getSlots = (page) => getButton(page, /^Book \d/);

test("the Day view runs from the opening to the closing time", async ({ page, openBook }) => {
	await openBook();
	await openWorkingHours(page);
	await pickValue(page, "Opens", "08:00");
	await pickValue(page, "Closes", "12:00");
	await saveEditor(page);
	await openTab(page, "Agenda");
	await expect(getSlots(page).first()).toHaveAccessibleName("Book 8:00 AM");
	expect((await getSlots(page).boundingBox()).height).toBe(4 * HOUR_HEIGHT);
});

test("a closing time before the opening time is not saved", async ({ page, openBook }) => {
	await openBook();
	await openWorkingHours(page);
	await pickValue(page, "Closes", "08:00");
	await pressButton(page, "Save");
	await expect(page.getByText("Not saved. The end must come after the start")).toBeVisible();
});

test("a weekday can have different hours", async ({ page, openBook }) => {
	await openBook();
	await openWorkingHours(page);
	await pressButton(getGroup(page, "Wednesday"), "Different");
	await pickValue(page, "Wednesday, Opens", "13:00");
	await saveEditor(page);
	await openWednesday(page);
	await expect(getSlots(page).first()).toHaveAccessibleName("Book 1:00 PM");
	await pressButton(page, "Next day");
	await expect(getSlots(page).first()).toHaveAccessibleName("Book 9:00 AM");
});

test("booking on a closed day asks for confirmation", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await openWorkingHours(page);
	await pressButton(getGroup(page, "Wednesday"), "Closed");
	await saveEditor(page);
	await openWednesday(page);
	await fillNewAppointment(page, "Ana Test", "10:00");
	await pressButton(page, "Save");
	await expect(getDialog(page, "You are closed that day")).toBeVisible();
});

test("a daily break added offline is shown on a second device's agenda", async ({
	page,
	openBook,
	openDevice,
}) => {
	const login = await openBook();
	await goOffline(page);
	await openTimeOffEditor(page);
	await fillFields(page, { "Label (optional)": "Lunch" });
	await getSwitch(page, "All day").click();
	await getSwitch(page, "Every week").click();
	await pressButton(page, "Every day");
	await saveEditor(page);
	await goBack(page);
	await flushSyncQueue(page);

	const secondDevice = await openDevice(login);
	await pressButton(secondDevice, "Week");
	await pressButton(secondDevice, "Next week");
	await expect(secondDevice.getByText("Lunch").filter({ visible: true })).toHaveCount(7);
});

test("adding time off lists the appointments that it covers", async ({ page, openBook }) => {
	await openBook(
		buildSeed({
			appointments: [buildAppointmentFor(ana, 5, "10:00"), buildAppointmentFor(bea, 20, "10:00")],
		}),
	);
	await openTimeOffEditor(page);
	await pickValue(page, "First day", getDay(1));
	await pickValue(page, "Last day", getDay(14));
	await pressButton(page, "Save");
	await expect(page.getByText("1 left to decide")).toBeVisible();
	await expect(getGroup(page, "Ana Test")).toBeVisible();
});

test.describe("with an appointment on a Wednesday at 4:00 PM", () => {
	const getWarning = (page) => getDialog(page, "1 appointment is outside the new hours");

	test.beforeEach(async ({ page, openBook }) => {
		await openBook(
			buildSeed({
				appointments: [buildAppointment({ clientId: ana.id, start: "2030-05-15T16:00" })],
			}),
		);
		await openWorkingHours(page);
	});

	test("closing Wednesdays lists it", async ({ page }) => {
		await pressButton(getGroup(page, "Wednesday"), "Closed");
		await pressButton(page, "Save");
		await expect(getWarning(page)).toContainText(/Ana Test.*May 15/);
	});

	test("shorter hours are saved once confirmed", async ({ page }) => {
		await pickValue(page, "Closes", "16:30");
		await pressButton(page, "Save");
		await pressButton(getWarning(page), "Save hours");
		await expect(getButton(page, /^Working hours/)).toContainText("4:30");
	});
});

test.describe('time off from a Wednesday with "Every week"', () => {
	test.beforeEach(async ({ page, openBook }) => {
		await openBook();
		await openTimeOffEditor(page);
		await pickValue(page, "First day", "2030-05-15");
		await getSwitch(page, "Every week").click();
	});

	test("repeats on Wednesdays", async ({ page }) => {
		await saveEditor(page);
		await expect(getGroup(page, "Time off")).toHaveText(/Every week from May 15, 2030Wed$/);
	});

	test("follows a change of the first day", async ({ page }) => {
		await pickValue(page, "First day", "2030-05-17");
		await expect(getCheckbox(page, "Friday")).toBeChecked();
		await expect(getCheckbox(page, "Wednesday")).not.toBeChecked();
	});

	test("has a date and no weekdays once it is switched off", async ({ page }) => {
		await saveEditor(page);
		await openCard(page, "Time off");
		await getSwitch(page, "Every week").click();
		await saveEditor(page);
		await expect(getGroup(page, "Time off")).toHaveText(/All dayMay 15, 2030$/);
	});
});

test.describe("booking during a lunch break", () => {
	test.beforeEach(async ({ page, openBook }) => {
		await openBook(
			buildSeed({ timeOff: [buildTimeOff({ startTime: "12:00", endTime: "13:00" })] }),
		);
		await pressButton(page, "Next day");
		await fillNewAppointment(page, "Ana Test", "12:00");
	});

	test("asks for confirmation", async ({ page }) => {
		await pressButton(page, "Save");
		await expect(getDialog(page, "This falls in your time off")).toContainText("Lunch");
	});

	test("suggests times outside the break", async ({ page }) => {
		await expect(getRadio(page, "11:00 AM")).toBeVisible();
		await expect(getRadio(page, "1:00 PM")).toBeVisible();
		await expect(getRadio(page, /12:\d\d PM/)).toHaveCount(0);
	});
});
