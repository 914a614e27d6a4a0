import { generateBook } from "@halfmoon/dev/sampleBook/generateBook";
import { buildLostDeletion, buildLostValues } from "../../domain/test/conflicts/builders";
import {
	fillFields,
	getAgendaCard,
	getButton,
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
	goToDay,
	saveEditor,
} from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import {
	ana,
	bea,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
	getDay,
} from "../support/browser/seedData";
import {
	flushSyncQueue,
	getOfflineBanner,
	getReviewBanner,
	goOffline,
} from "../support/browser/syncActions";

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
		await pressButton(page, "Review: 1 clash");
		await pressButton(page, /Clashes with Ana Test/);
		await expect(page.getByText(/Two devices booked this time/)).toBeVisible();
	});
});

test("a restored client's appointment is cancelled if its time has been taken", async ({
	page,
	openBook,
}) => {
	const lostAppointments = [1, 2].map((dayOffset) =>
		buildLostValues("appointments", buildAppointmentFor(ana, dayOffset, "10:00")),
	);
	await openBook(
		buildSeed({
			clients: [bea],
			appointments: [buildAppointmentFor(bea, 1, "10:30")],
			conflicts: [buildLostValues("clients", ana), ...lostAppointments],
		}),
	);
	await getReviewBanner(page).click();
	await pressButton(page, "Restore client and appointments");
	await expect(getDialog(page, "1 time has since been booked")).toContainText("Bea Test");
	await pressButton(page, "Restore anyway");
	await goBack(page);
	await goToDay(page, 1);
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/Cancelled$/);
	await goToDay(page, 2);
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/Scheduled$/);
});

test("Delete anyway asks first, and can be undone", async ({ page, openBook }) => {
	await openBook(
		buildSeed({
			appointments: [buildAppointmentFor(ana, 1, "10:00")],
			conflicts: [buildLostDeletion("clients", ana)],
		}),
	);
	await getReviewBanner(page).click();
	await pressButton(page, "Delete anyway");
	const dialog = getDialog(page, "Delete Ana Test?");
	await expect(dialog).toContainText("1 future appointment is deleted too.");
	await pressButton(dialog, "Delete");
	await expect(getButton(page, "Delete anyway")).toBeHidden();
	await pressButton(page, "Undo");
	await expect(page.getByText("Nothing is waiting · 1 to review")).toBeVisible();
	await expect(getGroup(page, "Ana Test")).toContainText("Gel nails");
});

test("Delete anyway on a paid visit asks what becomes of the payment", async ({
	page,
	openBook,
}) => {
	const visit = buildCompletedAppointment(ana, -1, "10:00", { paymentMethod: "cash" });
	await openBook(
		buildSeed({ appointments: [visit], conflicts: [buildLostDeletion("appointments", visit)] }),
	);
	await getReviewBanner(page).click();
	await pressButton(page, "Delete anyway");
	await pressButton(getDialog(page, /^Delete Ana Test/), "Delete");
	await pressButton(getDialog(page, "Delete this paid visit?"), "Delete, and keep it as credit");
	await expect(page.getByText(/^Deleted: Ana Test/).first()).toBeVisible();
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
		const dialog = getDialog(page, "Discard your changes?");
		await expect(dialog).toContainText("Cora Test is only on this phone");
		await pressButton(dialog, "Discard");
		await expect(page.getByText("Add your first client")).toBeVisible();
	});
});
