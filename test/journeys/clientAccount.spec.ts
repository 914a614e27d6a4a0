import { buildAccountEntry, buildSupply } from "../../domain/test/builders";
import {
	fillFields,
	getAgendaCard,
	getButton,
	getDialog,
	getGroup,
	getRadio,
	goBack,
	openCard,
	openTab,
	pressButton,
} from "../support/browser/actions";
import { openClientDetail, openSupplies, saveEditor } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { openAccount, pickClient, savePayment } from "../support/browser/paymentActions";
import {
	ana,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
} from "../support/browser/seedData";

const debtSeed = buildSeed({
	appointments: [buildCompletedAppointment(ana, -3, "10:00", { paysLater: true })],
});

test("an alert is found by search, and marked on the agenda without its text", async ({
	page,
	openBook,
}) => {
	await openBook(buildSeed({ appointments: [buildAppointmentFor(ana, 0, "10:00")] }));
	await openClientDetail(page, "Ana Test");
	await pressButton(page, "Edit");
	await fillFields(page, { "Alert (optional)": "Allergic to HEMA" });
	await saveEditor(page);
	await goBack(page);
	await fillFields(page, { "Search name, phone, notes": "hema" });
	await expect(getGroup(page, /Test$/)).toHaveText([/Ana Test.*Alert: Allergic to HEMA/]);

	await openTab(page, "Agenda");
	for (const view of ["Day", "Week"]) {
		await pressButton(page, view);
		await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/Scheduled, Client alert$/);
		await expect(getAgendaCard(page, "Ana Test")).not.toContainText("HEMA");
	}
});

test("a debt leaves Follow-ups once it is collected or written off, until Undo", async ({
	page,
	openBook,
}) => {
	await openBook(debtSeed);
	await pressButton(page, /^Follow-ups/);
	await pressButton(page, /^1 client owes you/);
	await pressButton(page, "Collect");
	await savePayment(page, { amount: "25", method: "Cash" });
	await expect(getGroup(page, "Ana Test")).toContainText("Owes $15.00");
	await pressButton(page, "Write off");
	await savePayment(page);
	await expect(page.getByText("Nothing left here")).toBeVisible();
	await pressButton(page, "Undo");
	await expect(getGroup(page, "Ana Test")).toContainText("Owes $15.00");
});

test("the dialog that deletes a client names the balance", async ({ page, openBook }) => {
	await openBook(debtSeed);
	await openClientDetail(page, "Ana Test");
	await pressButton(page, "Delete");
	await expect(getDialog(page, "Delete Ana Test?")).toContainText("owes $40.00");
});

test("a voucher kept with its buyer is passed on to a new client", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await openAccount(page, "Ana Test");
	await pressButton(page, "Gift voucher");
	await savePayment(page, { amount: "100", method: "Card" });
	await pressButton(page, "Pass on credit");
	await pickClient(page, "Mia Test");
	await savePayment(page);
	await expect(getGroup(page, "Balance: $0.00")).toBeVisible();
	await goBack(page);
	await goBack(page);
	await openCard(page, "Mia Test");
	await expect(getGroup(page, "Account")).toContainText("$100.00 credit");
});

test("a mistaken entry is corrected, deleted and restored from the statement", async ({
	page,
	openBook,
}) => {
	await openBook(
		buildSeed({ accountEntries: [buildAccountEntry({ clientId: ana.id, amountCents: 50_000 })] }),
	);
	await openAccount(page, "Ana Test");
	await openCard(page, "Prepayment");
	await savePayment(page, { amount: "50" });
	await expect(getGroup(page, "Credit: $50.00")).toBeVisible();
	await openCard(page, "Prepayment");
	await pressButton(page, "Delete");
	await pressButton(getDialog(page, "Delete this entry?"), "Delete");
	await expect(getGroup(page, "Balance: $0.00")).toBeVisible();
	await pressButton(page, "Undo");
	await expect(getGroup(page, "Credit: $50.00")).toBeVisible();
});

test("a sale without a client lowers stock, and is refunded from Close-out", async ({
	page,
	openBook,
}) => {
	await openBook(
		buildSeed({ supplies: [buildSupply({ name: "Cuticle oil", unit: "bottles", quantity: 17 })] }),
	);
	await openTab(page, "Finance");
	await pressButton(page, "Today's close-out");
	await pressButton(page, "Sell a product");
	await pressButton(page, "Cuticle oil");
	await fillFields(page, { "Price each": "8", Quantity: "2" });
	await getRadio(page, "Cash").click();
	await saveEditor(page);

	await pressButton(page, /^Cuticle oil × 2.*\$16.00/);
	await pressButton(page, "Refund");
	await savePayment(page, { amount: "8" });
	await goBack(page);
	await expect(getButton(getGroup(page, "Sales and payments"), /^Refund/)).toContainText("−$8.00");
	await goBack(page);
	await openSupplies(page);
	await expect(getGroup(page, "Cuticle oil")).toContainText("15 bottles");
});
