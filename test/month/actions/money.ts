import { expect } from "@playwright/test";
import {
	fillFields,
	getCheckbox,
	getGroup,
	getRadio,
	getSwitch,
	goBack,
	openCard,
	openTab,
	pressButton,
} from "../../support/browser/actions";
import { closeCheckout, saveEditor } from "../../support/browser/bookingActions";
import { openAccount, savePayment } from "../../support/browser/paymentActions";
import { expectFigures } from "../comparison";
import { formatMoney, getDayFigures } from "../expectedFigures";
import { getDetailPane, openPayouts, openVisit } from "../navigation";
import { PRODUCT, SERVICES } from "../openingBook";

async function saveProduct(page, { quantity = 1, method } = {}) {
	await pressButton(getGroup(page, "Suggested products"), PRODUCT.name);
	await fillFields(page, { "Price each": String(PRODUCT.price), Quantity: String(quantity) });
	if (method) await getRadio(page, method).click();
	await saveEditor(page);
}

/** `credit` and `debt` are the amounts that the checkout is expected to offer. */
export async function checkOut(page, { method, hasProduct, credit, debt, cash, tip, ...visit }) {
	await openVisit(page, visit);
	await pressButton(page, "Mark completed");
	if (hasProduct) {
		await pressButton(page, "Add product");
		await saveProduct(page);
	}
	if (credit) await pressButton(page, "Use credit");
	if (debt) await pressButton(page, "Collect now");
	if (cash) {
		await getCheckbox(page, "Split").click();
		await fillFields(page, { Cash: String(cash) });
	}
	if (method === "Pays later") await getCheckbox(page, method).click();
	else if (method) await getRadio(page, method).click();
	if (tip) {
		await getRadio(page, "Other tip").click();
		await fillFields(page, { "Tip amount": String(tip) });
	}
	await closeCheckout(page);
}

export async function changePrice(page, { price, ...visit }) {
	await openVisit(page, visit);
	await pressButton(page, new RegExp(`^(${Object.keys(SERVICES).join("|")}).*: \\$`));
	await fillFields(page, { "New price": String(price) });
	await closeCheckout(page);
}

export async function takeDeposit(page, { amount, method, ...visit }) {
	await openVisit(page, visit);
	await pressButton(page, "Deposit");
	await savePayment(page, { amount: String(amount), method });
	await goBack(page);
}

/** `method` is the visit's own, which the refund is expected to preselect. */
export async function refundVisit(page, { amount, method, ...visit }) {
	await openVisit(page, visit);
	await pressButton(page, "Refund");
	await fillFields(page, { Amount: String(amount) });
	await expect(getRadio(page, method)).toBeChecked();
	await saveEditor(page);
	await closeCheckout(page);
}

async function saveAccountEntry(page, buttonName, { client, amount, method }) {
	await openAccount(page, client);
	await expect(page.getByRole("heading", { name: "Client", exact: true })).toBeHidden();
	await pressButton(page, buttonName);
	await savePayment(page, { amount: String(amount), method });
	await goBack(page);
	await goBack(page);
}

export const sellVoucher = (page, entry) => saveAccountEntry(page, "Gift voucher", entry);
export const collectDebt = (page, entry) => saveAccountEntry(page, "Collect", entry);
export const writeOffDebt = (page, entry) => saveAccountEntry(page, "Write off", entry);
export const payBackCredit = (page, entry) => saveAccountEntry(page, "Pay back", entry);

async function openFromFinance(page, buttonName) {
	await openTab(page, "Finance");
	await pressButton(page, buttonName);
}

export async function sellProduct(page, sale) {
	await openFromFinance(page, "Today's close-out");
	await pressButton(page, "Sell a product");
	await saveProduct(page, sale);
	await goBack(page);
}

/** Completes `openVisit`, if any, and compares the day's till with the ledger. */
export async function closeOut(page, { day, openVisit }, { ledger }) {
	await openFromFinance(page, "Today's close-out");
	if (openVisit) {
		await pressButton(page, "Mark completed");
		await getRadio(page.getByLabel(`How ${openVisit.client} paid`), openVisit.method).click();
	}
	await expectFigures(getDetailPane(page), getDayFigures(ledger, day));
	await goBack(page);
}

export async function addMonthlyExpense(page, { amount }) {
	await openFromFinance(page, "Expenses");
	await pressButton(page, "Add expense");
	await fillFields(page, { Amount: String(amount) });
	await getSwitch(page, "Every month").click();
	await saveEditor(page);
	await goBack(page);
}

export async function changeRent(page, { amount }) {
	await openFromFinance(page, "Expenses");
	await openCard(page, "Rent");
	await fillFields(page, { Amount: String(amount) });
	await pressButton(page, "Save");
	await pressButton(page, /and later$/);
	await expect(getGroup(page, "Rent")).toContainText(formatMoney(amount));
	await goBack(page);
}

/** Pays this week's payout, which is expected to be `amount`, with `carried` from earlier weeks. */
export async function payMember(page, { member, amount, carried }) {
	await openPayouts(page, "Week");
	if (carried) {
		await expect(getGroup(page, member)).toContainText(
			`Changes to other payouts: ${formatMoney(carried)}`,
		);
	}
	await openCard(page, member);
	await expectFigures(getGroup(page, "Summary"), { "To pay": formatMoney(amount) });
	await pressButton(page, "Mark as paid");
	await expect(getGroup(page, "To pay: $0.00")).toBeVisible();
	await goBack(page);
	await goBack(page);
}
