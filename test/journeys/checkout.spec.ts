import { buildAccountEntry } from "../../domain/test/builders";
import {
	fillFields,
	getAgendaCard,
	getButton,
	getCheckbox,
	getDialog,
	getField,
	getGroup,
	getRadio,
	pressButton,
} from "../support/browser/actions";
import {
	closeCheckout,
	expandRow,
	saveEditor,
	startCheckout,
	toggleService,
} from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { savePayment } from "../support/browser/paymentActions";
import {
	ana,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
} from "../support/browser/seedData";

const appointment = buildAppointmentFor(ana, 0, "10:00");

test("credit pays for a visit, and the rest of it stays on the account", async ({
	page,
	openBook,
}) => {
	const voucher = buildAccountEntry({ clientId: ana.id, type: "voucher", amountCents: 10000 });
	await openBook(buildSeed({ appointments: [appointment], accountEntries: [voucher] }));
	await startCheckout(page, "Ana Test");
	await pressButton(page, "Use credit");
	await expect(getGroup(page, "To pay: $0.00")).toBeVisible();
	await pressButton(page, "Edit visit");
	await expect(getGroup(page, "Client")).toContainText("$60.00 credit");
});

test("part of an old debt is collected with a visit", async ({ page, openBook }) => {
	const unpaidVisit = buildCompletedAppointment(ana, -21, "10:00", { paysLater: true });
	await openBook(buildSeed({ appointments: [unpaidVisit, appointment] }));
	await startCheckout(page, "Ana Test");
	await pressButton(page, "Collect now");
	await pressButton(page, "Owed from before: $40.00");
	await fillFields(page, { "Amount to collect": "30" });
	await expect(getGroup(page, "To pay: $70.00")).toBeVisible();
	await pressButton(page, "Edit visit");
	await expect(getGroup(page, "Client")).toContainText("Owes $10.00");
});

test.describe("the checkout of a $40 visit paid by card", () => {
	test.beforeEach(async ({ page, openBook }) => {
		await openBook(
			buildSeed({ settings: { businessName: "Luna Nails" }, appointments: [appointment] }),
		);
		await startCheckout(page, "Ana Test");
		await getRadio(page, "Card").click();
	});

	test("shares a receipt with an added product and a price typed just before", async ({ page }) => {
		await pressButton(page, "Add product");
		await fillFields(page, { Product: "Cuticle oil", "Price each": "8" });
		await saveEditor(page);
		await pressButton(page, "Gel nails: $40.00");
		await fillFields(page, { "New price": "35,50" });
		await pressButton(page, "Share receipt");
		await expect(getDialog(page, "Share sheet")).toHaveText(
			/Luna Nails.*Cuticle oil: \$8\.00\s+Total: \$43\.50\s+Card: \$43\.50/s,
		);
	});

	test("asks before it closes with a split part above the bill", async ({ page }) => {
		await getCheckbox(page, "Split").click();
		await fillFields(page, { Cash: "400" });
		await pressButton(page, "Done");
		await pressButton(page, "Keep editing");
		await expect(page.getByRole("alert")).toBeVisible();
		await expect(getField(page, "Cash")).toHaveValue("400");
	});

	test("saves a tip in cash apart from the card payment", async ({ page }) => {
		await getRadio(page, "Other tip").click();
		await fillFields(page, { "Tip amount": "7" });
		await pressButton(page, "Tip paid another way");
		const tipMethods = page.getByRole("radiogroup", { name: "Tip paid by" });
		await getRadio(tipMethods, "Cash").click();
		await closeCheckout(page);
		await getAgendaCard(page, "Ana Test").click();
		await expect(getRadio(tipMethods, "Cash")).toBeChecked();
		await expect(getGroup(page, "Total")).toHaveText("$47.00split, with tip");
	});

	test("returns from Edit visit with the added service on the bill", async ({ page }) => {
		await pressButton(page, "Edit visit");
		await expandRow(page, "Services");
		await toggleService(page, "Brows");
		await saveEditor(page);
		await expect(getGroup(page, "Total")).toHaveText("$60.00by card");
	});

	test("lists a refund", async ({ page }) => {
		await pressButton(page, "Refund");
		await fillFields(page, { Amount: "10" });
		await saveEditor(page);
		await expect(getButton(getGroup(page, "Bill"), /^Refund.*10\.00/)).toBeVisible();
	});

	test("keeps the payment as credit when the visit is reopened", async ({ page }) => {
		await pressButton(page, "Back to scheduled");
		await pressButton(getDialog(page, "Reopen this paid visit?"), "Keep it as credit");
		await getAgendaCard(page, "Ana Test").click();
		await expect(getGroup(page, "Client")).toContainText("$40.00 credit");
	});

	test("gets its payment back when a deletion is undone", async ({ page }) => {
		await pressButton(page, "Delete");
		await pressButton(getDialog(page, "Delete this paid visit?"), "Delete, it was a mistake");
		await expect(page.getByText("No appointments this day")).toBeVisible();
		await pressButton(page, "Undo");
		await getAgendaCard(page, "Ana Test").click();
		await expect(getGroup(page, "Total")).toHaveText("$40.00by card");
	});
});

test.describe("a visit that is paid later, after part of the debt is collected,", () => {
	let login;

	test.beforeEach(async ({ page, openBook }) => {
		const visit = buildCompletedAppointment(ana, 0, "10:00", { paysLater: true });
		const payment = buildAccountEntry({
			clientId: ana.id,
			type: "debtPayment",
			amountCents: 2500,
			occurredAt: visit.end,
		});
		login = await openBook(buildSeed({ appointments: [visit], accountEntries: [payment] }));
		await getAgendaCard(page, "Ana Test").click();
	});

	test("shows what is still owed, and no method that would pay it twice", async ({ page }) => {
		await expect(getGroup(page, "Total")).toHaveText("$15.00still owed");
		await expect(getGroup(page, "Bill")).toContainText("Already paid−$25.00");
		await expect(getRadio(page, "Cash")).toBeHidden();
	});

	test("stays owed if the owner cancels unticking Pays later", async ({ page }) => {
		await getCheckbox(page, "Pays later").click();
		await pressButton(getDialog(page, "Was it paid at the visit too?"), "Cancel");
		await expect(getGroup(page, "Total")).toHaveText("$15.00still owed");
	});

	test("turns the payment into credit once unticking Pays later is confirmed", async ({ page }) => {
		await getCheckbox(page, "Pays later").click();
		await pressButton(page, "Yes, paid at the visit");
		await expect(getGroup(page, "Bill")).toContainText("$25.00 credit");
	});

	test("keeps the method that another device chose while the question was open", async ({
		page,
		openDevice,
	}) => {
		await getCheckbox(page, "Pays later").click();
		const otherDevice = await openDevice(login);
		await getAgendaCard(otherDevice, "Ana Test").click();
		await getCheckbox(otherDevice, "Pays later").click();
		await pressButton(otherDevice, "Yes, paid at the visit");
		await getRadio(otherDevice, "Card").click();
		await expect(page.getByText("by card")).toBeAttached();

		await pressButton(page, "Yes, paid at the visit");
		await closeCheckout(page);
		await getAgendaCard(page, "Ana Test").click();
		await expect(getRadio(page, "Card")).toBeChecked();
	});

	test("offers no payment control on a device that is still downloading", async ({
		openDevice,
	}) => {
		const newDevice = await openDevice();
		// Never answered, so the older months do not arrive.
		await newDevice.route(/datedBefore/, () => {});
		await fillFields(newDevice, { Email: login.email, Password: login.password });
		await pressButton(newDevice, "Sign in");
		await getAgendaCard(newDevice, "Ana Test").click();

		await expect(newDevice.getByText("You can change this once")).toBeVisible();
		await expect(getRadio(newDevice, "Cash")).toBeHidden();
	});

	test("reads as paid once the rest is collected", async ({ page }) => {
		await pressButton(page, "Collect");
		await savePayment(page, { method: "Cash" });
		await expect(getGroup(page, "Total")).toHaveText("$0.00left to pay");
		await expect(getCheckbox(page, "Paid later")).toBeChecked();
	});
});

test("a payment towards an unpaid visit does not lower the client's other debt", async ({
	page,
	openBook,
}) => {
	const visit = buildCompletedAppointment(ana, -1, "10:00", { paysLater: true });
	const laterVisit = buildCompletedAppointment(ana, 0, "06:00", { paysLater: true });
	const payment = buildAccountEntry({
		clientId: ana.id,
		type: "debtPayment",
		amountCents: 2500,
		occurredAt: laterVisit.end,
	});
	await openBook(buildSeed({ appointments: [visit, laterVisit], accountEntries: [payment] }));
	await pressButton(page, "Previous day");
	await getAgendaCard(page, "Ana Test").click();
	await expect(getGroup(page, "Total")).toHaveText("$15.00still owed");
	await expect(getGroup(page, "Bill")).toContainText("Also owes $40.00");
});
