import { buildClient } from "../../domain/test/builders";
import {
	fillFields,
	getAgendaCard,
	getButton,
	getDialog,
	getField,
	getGroup,
	getRadio,
	goBack,
	openTab,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import {
	closeCheckout,
	expandRow,
	fillNewAppointment,
	goToDay,
	openClientDetail,
	saveEditor,
	startCheckout,
} from "../support/browser/bookingActions";
import { buildWeeklySeries } from "../support/browser/conflictSeed";
import { expect, signIn, test as base } from "../support/browser/fixtures";
import { ana, bea, buildAppointmentFor, buildSeed, getDay } from "../support/browser/seedData";
import { flushSyncQueue, getReviewBanner, goOffline } from "../support/browser/syncActions";

const cora = buildClient({ name: "Cora Test" });
const dana = buildClient({ name: "Dana Test" });

const test = base.extend({
	/** Signs two devices in to one book, and takes both offline. */
	openOfflinePair: ({ page, openBook, openDevice }, use) =>
		use(async (seed) => {
			const login = await openBook(seed);
			const secondDevice = await openDevice(login);
			await Promise.all([goOffline(page), goOffline(secondDevice)]);
			return { a: page, b: secondDevice, login };
		}),
});

async function syncInOrder(...devices) {
	for (const device of devices) await flushSyncQueue(device);
}

async function editClient(page, name, valuesByLabel) {
	await openClientDetail(page, name);
	await pressButton(page, "Edit");
	await fillFields(page, valuesByLabel);
	await saveEditor(page);
	await goBack(page);
}

async function deleteClient(page, name) {
	await openClientDetail(page, name);
	await pressButton(page, "Delete");
	await pressButton(getDialog(page, `Delete ${name}?`), "Delete");
}

async function bookTomorrow(page, name, time) {
	await openTab(page, "Agenda");
	await goToDay(page, 1);
	await fillNewAppointment(page, name, time);
	await saveEditor(page);
}

async function addAppointmentNote(page, name) {
	await getAgendaCard(page, name).click();
	await expandRow(page, "Notes");
	await fillFields(page, { Notes: "Colour 214" });
	await saveEditor(page);
}

async function completeInCash(page, name) {
	await startCheckout(page, name);
	await getRadio(page, "Cash").click();
	await getRadio(page, "$5.00").click();
	await closeCheckout(page);
}

async function editTemplate(page, kind, wording) {
	await pressButton(page, "Message templates");
	await pressButton(page, kind);
	await fillFields(page, { Wording: wording });
	await saveEditor(page);
	await pressButton(page, "Back");
}

test("edits to different fields of clients and visits merge without a conflict", async ({
	openOfflinePair,
}) => {
	const appointments = [buildAppointmentFor(ana, 0, "10:00"), buildAppointmentFor(bea, 0, "11:00")];
	const { a, b } = await openOfflinePair(buildSeed({ appointments }));
	await completeInCash(a, "Ana Test");
	await completeInCash(a, "Bea Test");
	await editClient(a, "Ana Test", { Notes: "Allergic to HEMA" });
	await addAppointmentNote(b, "Ana Test");
	await completeInCash(b, "Bea Test");
	await editClient(b, "Ana Test", { "Phone (optional)": "202 555 0199" });
	await syncInOrder(a, b);

	for (const device of [a, b]) {
		await openClientDetail(device, "Ana Test");
		await expect(device.getByRole("main")).toContainText(/202 555 0199.*Allergic to HEMA/);
		await goBack(device);
		await openTab(device, "Agenda");
		await expect(getAgendaCard(device, "Ana Test")).toHaveAccessibleName(/Completed, has notes/);
		await expect(getReviewBanner(device)).toBeHidden();
		await openTab(device, "Finance");
		await pressButton(device, "Today's close-out");
		await expect(device.getByRole("main")).toContainText("$80.00 + $10.00 in tips");
	}
});

test("different settings and templates merge without a conflict", async ({ openOfflinePair }) => {
	const { a, b } = await openOfflinePair();
	await openTab(a, "Settings");
	await pressButton(a, /^Currency/);
	await fillFields(a, { "Search by name or code": "eur" });
	await pressButton(a, /^Euro/);
	await pressButton(a, "Change currency");
	await pressButton(a, /^Working hours/);
	await pickValue(a, "Opens", "08:00");
	await saveEditor(a);
	await editTemplate(a, "Reminder", "See you soon");
	await openTab(b, "Settings");
	await pressButton(b, "Dark");
	await editTemplate(b, "Birthday", "Happy day");
	await syncInOrder(b, a);

	for (const device of [a, b]) {
		await expect(getButton(device, /^Currency/)).toContainText("EUR");
		await expect(getButton(device, /^Working hours/)).toContainText("8:00");
		await expect(getGroup(device, "Theme")).toHaveCSS("background-color", "rgb(27, 26, 24)");
		await expect(getReviewBanner(device)).toBeHidden();
		await pressButton(device, "Message templates");
		await pressButton(device, /^Reminder/);
		await expect(getField(device, "Wording")).toHaveValue("See you soon");
		await pressButton(device, "Back");
		await pressButton(device, /^Birthday/);
		await expect(getField(device, "Wording")).toHaveValue("Happy day");
	}
});

test("a series of 53 is moved on one device and gains a note from the other", async ({
	openOfflinePair,
}) => {
	const { a, b } = await openOfflinePair(
		buildSeed({ appointments: buildWeeklySeries(ana, "10:00") }),
	);
	const editSeries = async (device, rowName, editDraft) => {
		await goToDay(device, 1);
		await getAgendaCard(device, "Ana Test").click();
		await expandRow(device, rowName);
		await editDraft();
		await pressButton(device, "Save");
		await pressButton(device, "This and later ones");
	};
	await editSeries(a, "When", () => pickValue(a, "Start", "14:00"));
	await editSeries(b, "Notes", () => fillFields(b, { Notes: "Colour 214" }));
	await syncInOrder(a, b);

	for (const device of [a, b]) {
		await openTab(device, "Agenda");
		await goToDay(device, 1 + 52 * 7);
		await expect(getAgendaCard(device, "Ana Test")).toHaveAccessibleName(/2:00–3:00.*has notes/);
		await expect(getReviewBanner(device)).toBeHidden();
	}
});

test.describe("after two devices change one note", () => {
	async function openNoteConflict(openOfflinePair) {
		const { a, b, login } = await openOfflinePair(buildSeed());
		await editClient(a, "Ana Test", { Notes: "Allergic to HEMA" });
		await editClient(b, "Ana Test", { Notes: "Likes red" });
		await syncInOrder(a, b);
		await getReviewBanner(a).click();
		return { a, b, login };
	}
	const BOTH_VALUES = /Current versionLikes redOther versionAllergic to HEMA/;

	test("both show the conflict, also after a sign-out", async ({ openOfflinePair }) => {
		const { a, b, login } = await openNoteConflict(openOfflinePair);
		await pressButton(b, "Sign out");
		await pressButton(b.getByRole("dialog"), "Sign out");
		await signIn(b, login);
		await getReviewBanner(b).click();
		for (const device of [a, b])
			await expect(getGroup(getGroup(device, "Ana Test"), "Notes")).toContainText(BOTH_VALUES);
	});

	test("a choice can be undone, and Keep both then resolves it on both", async ({
		openOfflinePair,
	}) => {
		const { a, b } = await openNoteConflict(openOfflinePair);
		await pressButton(a, "Use other version");
		await expect(getReviewBanner(b)).toBeHidden();
		await pressButton(a, "Undo");
		await getReviewBanner(b).click();
		await expect(getGroup(b, "Notes")).toContainText(BOTH_VALUES);

		await pressButton(b, "Keep both");
		await expect(getGroup(a, "Notes")).toBeHidden();
		await goBack(a);
		await openClientDetail(a, "Ana Test");
		await expect(a.getByRole("main")).toContainText("Likes red Allergic to HEMA");
	});
});

test("a completed visit stays when it took place, and its move can be booked too", async ({
	openOfflinePair,
}) => {
	const { a, b } = await openOfflinePair(
		buildSeed({ appointments: [buildAppointmentFor(ana, 0, "10:00")] }),
	);
	await completeInCash(a, "Ana Test");
	await getAgendaCard(b, "Ana Test").click();
	await expandRow(b, "When");
	await pickValue(b, "Date", getDay(7));
	await saveEditor(b);
	await syncInOrder(b, a);

	await getReviewBanner(b).click();
	await pressButton(b, "Book the other time too");
	await openTab(a, "Agenda");
	await expect(getAgendaCard(a, "Ana Test")).toHaveAccessibleName(/Completed$/);
	await goToDay(a, 7);
	await expect(getAgendaCard(a, "Ana Test")).toHaveAccessibleName(/Scheduled$/);
});

test("deleted clients stay if they are booked or edited later", async ({ openOfflinePair }) => {
	const appointments = [
		buildAppointmentFor(bea, 1, "11:00"),
		buildAppointmentFor(cora, 1, "12:00"),
	];
	const clients = [ana, bea, cora];
	const { a, b } = await openOfflinePair(buildSeed({ clients, appointments }));
	for (const { name } of clients) await deleteClient(a, name);
	await bookTomorrow(b, "Ana Test", "10:00");
	await addAppointmentNote(b, "Cora Test");
	await editClient(b, "Bea Test", { Notes: "Likes red" });
	await syncInOrder(a, b);

	for (const device of [a, b]) {
		await openTab(device, "Agenda");
		await goToDay(device, 1);
		for (const { name } of clients) await expect(getAgendaCard(device, name)).toBeVisible();
		await pressButton(device, "3 edits to review");
		for (const { name } of clients)
			await expect(getGroup(device, name)).toContainText("so they stay in your book");
	}
});

test("clients deleted after a booking or an edit are restored with their appointments", async ({
	openOfflinePair,
}) => {
	const clients = [cora, dana];
	const { a, b } = await openOfflinePair(
		buildSeed({ clients, appointments: [buildAppointmentFor(dana, 1, "12:00")] }),
	);
	await bookTomorrow(a, "Cora Test", "10:00");
	await editClient(a, "Dana Test", { Notes: "Likes red" });
	for (const { name } of clients) await deleteClient(b, name);
	await syncInOrder(b, a);

	await openTab(a, "Agenda");
	await expect(getButton(a, /, Scheduled/)).toHaveCount(0);
	await pressButton(b, "2 edits to review");
	await expect(getGroup(b, "Dana Test")).toContainText("Likes red");
	for (const { name } of clients) {
		await pressButton(getGroup(b, name), "Restore client and appointments");
		await expect(getAgendaCard(a, name)).toBeVisible();
	}
});

test("an editor asks before it restores a client who was deleted meanwhile", async ({
	page,
	openBook,
	openDevice,
}) => {
	const secondDevice = await openDevice(await openBook(buildSeed()));
	await openClientDetail(page, "Ana Test");
	await pressButton(page, "Edit");
	// The duplicate warning disappears once the second deletion, and so the first, has arrived.
	await fillFields(page, { Name: "Bea Test" });
	await expect(page.getByText(/^Already in your book/)).toBeVisible();
	await deleteClient(secondDevice, "Ana Test");
	await deleteClient(secondDevice, "Bea Test");
	await expect(page.getByText(/^Already in your book/)).toBeHidden();

	await fillFields(page, { Name: "Anna Test" });
	await pressButton(page, "Save");
	await pressButton(getDialog(page, "This was deleted on another device"), "Restore and save");
	await expect(getGroup(secondDevice, "Anna Test")).toContainText("202-555-0100");
});
