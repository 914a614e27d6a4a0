import {
	fillFields,
	getButton,
	getDialog,
	getGroup,
	getHeading,
	getRadio,
	openCard,
	openTab,
	pressButton,
} from "../support/browser/actions";
import { openClientDetail, openServiceEditor, saveEditor } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import {
	ana,
	brows,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
	gelNails,
} from "../support/browser/seedData";

test("out-of-range values show an error beside each field", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await openServiceEditor(page, "Gel nails");
	await fillFields(page, { "Duration (minutes)": "4", Price: "1000000.01" });
	await pressButton(page, "Save");
	await expect(page.getByRole("alert")).toHaveText([
		"Use 5 to 600 minutes",
		"Use an amount from 0 to 1,000,000",
	]);
});

test("a service keeps its colour", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await openServiceEditor(page, "Gel nails");
	await getRadio(page, "Mint").click();
	await saveEditor(page);
	await openCard(page, "Gel nails");
	await expect(getRadio(page, "Mint")).toBeChecked();
});

test("an unused service can be deleted", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await openServiceEditor(page, "Brows");
	await pressButton(page, "Delete");
	await pressButton(getDialog(page, "Delete Brows?"), "Delete");
	await expect(getHeading(page, "1 service")).toBeVisible();
	await expect(getGroup(page, "Brows")).toBeHidden();
});

test("a service in use offers Archive but not Delete", async ({ page, openBook }) => {
	await openBook(buildSeed({ appointments: [buildCompletedAppointment(ana, -7, "10:00")] }));
	await openServiceEditor(page, "Gel nails");
	await expect(getButton(page, "Archive")).toBeVisible();
	await expect(getButton(page, "Delete")).toBeHidden();
});

for (const [action, archived, expectedOptions] of [
	["Archive", false, [/Brows/]],
	["Restore", true, [/Brows/, /Gel nails/]],
]) {
	test(`${action} updates the appointment editor's services`, async ({ page, openBook }) => {
		await openBook(buildSeed({ services: [{ ...gelNails, archived }, brows] }));
		await openServiceEditor(page, "Gel nails");
		await pressButton(page, action);
		await openTab(page, "Agenda");
		await pressButton(page, "Add appointment");
		await expect(page.getByRole("checkbox")).toHaveText(expectedOptions);
	});
}

test("repricing changes only future appointments without a custom price", async ({
	page,
	openBook,
}) => {
	await openBook(
		buildSeed({
			appointments: [
				buildAppointmentFor(ana, -7, "10:00"),
				buildAppointmentFor(ana, 7, "10:00", { customPrice: true, priceCents: 3000 }),
				buildAppointmentFor(ana, 14, "10:00"),
			],
		}),
	);
	await openServiceEditor(page, "Gel nails");
	await fillFields(page, { Price: "50" });
	await pressButton(page, "Save");
	await pressButton(getDialog(page, "Reprice 1 future appointment?"), "Use the new price");
	await openClientDetail(page, "Ana Test");
	await expect(getButton(page, /Gel nails/)).toHaveText([/\$30.00/, /\$50.00/, /\$40.00/]);
});

test("a second service of the same name shows a warning", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await openTab(page, "Business");
	await pressButton(page, "Add service");
	await fillFields(page, { Name: "gel nails " });
	await expect(page.getByText("You already have a service named Gel nails")).toBeVisible();
});
