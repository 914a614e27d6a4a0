import { expect } from "@playwright/test";
import {
	getButton,
	getGroup,
	getHeading,
	goBack,
	openCard,
	openTab,
} from "../support/browser/actions";
import { openClientDetail, openSupplies } from "../support/browser/bookingActions";
import { ACCOUNT_BUTTON_NAME } from "../support/browser/paymentActions";
import { getReviewBanner } from "../support/browser/syncActions";
import { formatMoney, getMonthFigures, getPayoutFigures } from "./expectedFigures";
import { getDetailPane, openPayouts } from "./navigation";

/** A figure that the screen omits counts as zero. */
export async function expectFigures(scope, expected) {
	async function readFigures() {
		const names = await scope
			.getByRole("group")
			.evaluateAll((groups) => groups.map((group) => group.ariaLabel ?? ""));
		// The first of a label counts: the comparison with last month repeats Revenue and Profit.
		const shown = Object.fromEntries(names.reverse().map((name) => name.split(": ")));
		return Object.fromEntries(
			Object.keys(expected).map((label) => [label, shown[label] ?? formatMoney(0)]),
		);
	}
	await expect.poll(readFigures).toEqual(expected);
}

async function expectBalances(page, balances) {
	await openTab(page, "Clients");
	await expect(getHeading(page, `${Object.keys(balances).length} clients`)).toBeVisible();
	// Finance's totals of credit and debt show that the other balances are zero.
	for (const [client, balance] of Object.entries(balances).filter(([, amount]) => amount !== 0)) {
		await openClientDetail(page, client);
		await expect(getButton(page, ACCOUNT_BUTTON_NAME)).toContainText(
			balance > 0 ? `${formatMoney(balance)} credit` : `Owes ${formatMoney(-balance)}`,
		);
		await goBack(page);
	}
}

/** Compares the money, payouts, balances and stock that a synced device shows with `ledger`. */
export async function expectLedgerMatch(page, ledger) {
	await openTab(page, "Finance");
	await expectFigures(page, getMonthFigures(ledger));
	for (const member of Object.keys(ledger.members)) {
		await openPayouts(page, "Month");
		await openCard(page, member);
		await expectFigures(getDetailPane(page), getPayoutFigures(ledger, member));
		await goBack(page);
		await goBack(page);
	}
	await expectBalances(page, ledger.balances);
	await openSupplies(page);
	for (const [supply, quantity] of Object.entries(ledger.stock)) {
		await expect(getGroup(page, supply).getByText(/^[\d.]+$/)).toHaveText(String(quantity));
	}
	await expect(getReviewBanner(page)).toBeHidden();
}
