import { shiftMonth, toYearMonth } from "@halfmoon/domain/calendar/days";
import { buildExpense } from "../../domain/test/builders";
import {
	fillFields,
	getButton,
	getDialog,
	getHeading,
	getSwitch,
	openCard,
	openTab,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import { saveEditor } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { buildSeed, getDay } from "../support/browser/seedData";
import { flushSyncQueue } from "../support/browser/syncActions";

const getPreviousMonthDate = () => `${shiftMonth(toYearMonth(getDay(0)), -1)}-05`;
const buildRentSeed = () =>
	buildSeed({
		expenses: [
			buildExpense({
				category: "rent",
				amountCents: 50_000,
				monthly: true,
				date: getPreviousMonthDate(),
			}),
		],
	});

async function openExpenses(page) {
	await openTab(page, "Finance");
	await pressButton(page, "Expenses");
}

test("a rupiah rent above 32 bits syncs to a second device", async ({
	page,
	openBook,
	openDevice,
}) => {
	const login = await openBook(buildSeed({ settings: { currency: "IDR" } }));
	await openExpenses(page);
	await pressButton(page, "Add expense");
	await fillFields(page, { Amount: "Rp 45.000.000" });
	await saveEditor(page);
	await pressButton(page, "Back");
	await flushSyncQueue(page);

	const secondDevice = await openDevice(login);
	await openExpenses(secondDevice);
	await expect(getHeading(secondDevice, "IDR 45,000,000")).toBeVisible();
});

test("a monthly rent is corrected for all months at once", async ({ page, openBook }) => {
	await openBook(buildRentSeed());
	await openExpenses(page);
	await openCard(page, "Rent");
	await fillFields(page, { Amount: "600" });
	await pressButton(page, "Save");
	await pressButton(getDialog(page, "Which months does this change?"), "All months");
	await pressButton(page, "Previous month");
	await expect(getHeading(page, "$600.00")).toBeVisible();
});

test("turning Every month off charges no later month", async ({ page, openBook }) => {
	await openBook(buildRentSeed());
	await openExpenses(page);
	await openCard(page, "Rent");
	await getSwitch(page, "Every month").click();
	await saveEditor(page);
	await expect(getHeading(page, "$500.00")).toBeVisible();
	await pressButton(page, "Next month");
	await expect(page.getByText("No expenses this month")).toBeVisible();
});

test("a supplier's refund lowers the month's expenses", async ({ page, openBook }) => {
	await openBook(buildRentSeed());
	await openExpenses(page);
	await pressButton(page, "Add expense");
	await fillFields(page, { Amount: "18.50" });
	await getSwitch(page, "Supplier's refund").click();
	await saveEditor(page);
	await expect(getHeading(page, "$481.50")).toBeVisible();
});

test("an expense dated in another month is shown in that month", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await openExpenses(page);
	await pressButton(page, "Add expense");
	await fillFields(page, { Amount: "30" });
	await pickValue(page, "Date", "2026-10-12");
	await saveEditor(page);
	await expect(page.getByText("Saved in October 2026")).toBeVisible();
	await expect(getHeading(page, "$30.00")).toBeVisible();
});

test("the salon's share holds from the month that was opened", async ({ page, openBook }) => {
	await openBook(buildSeed());
	await openExpenses(page);
	await pressButton(page, "Previous month");
	await pressButton(page, /^Salon's share/);
	await fillFields(page, { "Share of revenue (%)": "25" });
	await saveEditor(page);
	await expect(getButton(page, /^Salon's share/)).toContainText("25%");
});
