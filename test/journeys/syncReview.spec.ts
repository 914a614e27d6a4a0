import { generateBook } from "@halfmoon/dev/sampleBook/generateBook";
import {
	fillFields,
	getAgendaCard,
	getDialog,
	getGroup,
	getHeading,
	goBack,
	openCard,
	openTab,
	pressButton,
} from "../support/browser/actions";
import {
	addClient,
	fillNewAppointment,
	saveEditor,
	setAppointmentStatus,
} from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { ana, buildAppointmentFor, buildSeed, getDay } from "../support/browser/seedData";
import { flushSyncQueue, getOfflineBanner, goOffline } from "../support/browser/syncActions";

async function openSyncStatus(page) {
	await openTab(page, "Settings");
	await pressButton(page, /^Sync/);
}

test("the Sync screen lists queued edits, also after a reload", async ({ page, api, openBook }) => {
	await openBook();
	await page.route(`${api.url}/**`, (route) => route.abort());
	await addClient(page, { Name: "Cora Test" });
	await page.reload();
	await openSyncStatus(page);
	await expect(getOfflineBanner(page)).toBeVisible();
	await expect(getHeading(page, "Waiting to be sent")).toBeVisible();
	await expect(getGroup(page, "Cora Test")).toBeVisible();
});

test("the initial download shows progress and withholds totals", async ({
	page,
	api,
	createAccount,
}) => {
	const login = await createAccount(
		generateBook({ seed: 1, clients: 300, appointments: 6000, today: getDay(0) }),
	);
	await page.route(`${api.url}/sync?since=*`, (route) => route.abort());
	await page.goto("/");
	await fillFields(page, { Email: login.email, Password: login.password });
	await pressButton(page, "Sign in");
	await openTab(page, "Finance");
	await expect(page.getByRole("progressbar", { name: "Downloading your book…" })).toHaveAttribute(
		"aria-valuenow",
		/^[1-9]\d?$/,
	);
	await expect(page.getByText("This appears once your whole book has downloaded")).toBeVisible();
});

test.describe("after two offline devices book overlapping times", () => {
	test.beforeEach(async ({ page, openBook, openDevice }) => {
		const secondDevice = await openDevice(await openBook(buildSeed()));
		await goOffline(page);
		await fillNewAppointment(secondDevice, "Ana Test", "10:00");
		await saveEditor(secondDevice);
		await flushSyncQueue(secondDevice);
		await fillNewAppointment(page, "Bea Test", "10:30");
		await saveEditor(page);
		await page.context().setOffline(false);
	});

	test("only the later appointment has the clash badge", async ({ page }) => {
		await expect(getAgendaCard(page, "Bea Test")).toHaveAccessibleName(/Scheduled, Clash$/);
		await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/Scheduled$/);
	});

	test("the clash is a follow-up that explains itself when opened", async ({ page }) => {
		await pressButton(page, /^Follow-ups/);
		await pressButton(page, /Clashes with Ana Test/);
		await expect(page.getByText(/Two devices booked this time/)).toBeVisible();
	});
});

test("a completion overwritten by an offline note can be put back", async ({
	page,
	openBook,
	openDevice,
}) => {
	const secondDevice = await openDevice(
		await openBook(buildSeed({ appointments: [buildAppointmentFor(ana, 0, "10:00")] })),
	);
	await goOffline(page);
	await setAppointmentStatus(secondDevice, "Ana Test", "Mark completed");
	await flushSyncQueue(secondDevice);
	await getAgendaCard(page, "Ana Test").click();
	await fillFields(page, { Notes: "Colour 214" });
	await saveEditor(page);
	await flushSyncQueue(page);

	await openSyncStatus(page);
	await expect(page.getByText("Lost – Status: Completed")).toBeVisible();
	await pressButton(page, "Put it back");
	await goBack(page);
	await openTab(page, "Agenda");
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/Completed, has notes/);
});

test.describe("after the server refuses a client", () => {
	test.beforeEach(async ({ page, api, openBook }) => {
		await openBook();
		// The app validates with the server's schema, so only an altered request is ever refused.
		await page.route(
			`${api.url}/clients/*`,
			(route) => route.continue({ postData: { ...route.request().postDataJSON(), phone: "x" } }),
			{ times: 1 },
		);
		await addClient(page, { Name: "Cora Test" });
		await expect(getGroup(page, "Cora Test")).toContainText("Sync error");
	});

	test("opening the client shows the reason", async ({ page }) => {
		await openCard(page, "Cora Test");
		await expect(page.getByText(/^Phone: Use 6 to 20 characters/)).toBeVisible();
	});

	test("Fix sends the corrected client", async ({ page }) => {
		await openSyncStatus(page);
		await pressButton(page, "Fix");
		await fillFields(page, { "Phone (optional)": "202 555 0199" });
		await saveEditor(page);
		await expect(
			page.getByRole("main").getByText("Nothing is waiting", { exact: true }),
		).toBeVisible();
	});

	test("Discard removes the client", async ({ page }) => {
		await openCard(page, "Cora Test");
		await pressButton(page, "Discard");
		await pressButton(getDialog(page, "Discard your changes?"), "Discard");
		await expect(page.getByText("Add your first client")).toBeVisible();
	});
});
