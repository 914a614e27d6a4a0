import { firstDayOf, toYearMonth, shiftMonth } from "@halfmoon/domain/calendar/days";
import { buildLine, buildAppointment, buildExpense } from "../../domain/test/builders";
import {
	downloadText,
	fillFields,
	getButton,
	getGroup,
	goBack,
	openCard,
	openTab,
	pressButton,
} from "../support/browser/actions";
import { saveEditor } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import {
	ana,
	bea,
	brows,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
	getDay,
} from "../support/browser/seedData";
import { flushSyncQueue, goOffline } from "../support/browser/syncActions";

const getFirstDayOfLastMonth = () => firstDayOf(shiftMonth(toYearMonth(getDay(0)), -1));

const buildFinanceSeed = (records) =>
	buildSeed({
		appointments: [
			buildCompletedAppointment(ana, 0, "09:00", { paymentMethod: "card", tipCents: 500 }),
			buildCompletedAppointment(bea, 0, "10:00", { service: brows }),
			buildAppointmentFor(bea, 0, "11:00", { status: "cancelled" }),
			buildAppointmentFor(bea, 0, "12:00", { status: "no_show" }),
		],
		...records,
	});

test("a month without visits shows a dash for the average ticket", async ({ page, openBook }) => {
	await openBook();
	await openTab(page, "Finance");
	await expect(page.getByText("Average ticket —")).toBeVisible();
});

test.describe("offline, with two completed visits today", () => {
	test.beforeEach(async ({ page, openBook }) => {
		await openBook(buildFinanceSeed());
		await goOffline(page);
		await openTab(page, "Finance");
	});

	test("Finance shows revenue without tips, the counts and the average ticket", async ({
		page,
	}) => {
		await expect(getGroup(page, "Revenue: $60.00").first()).toBeVisible();
		await expect(page.getByText("Average ticket $30.00")).toBeVisible();
		await expect(getGroup(page, "Completed: 2")).toBeVisible();
		await expect(getGroup(page, "Cancelled: 1")).toBeVisible();
		await expect(getGroup(page, "No-shows: 1")).toBeVisible();
	});

	test("the chart has twelve months and ends with the current one", async ({ page }) => {
		const bars = getGroup(page, "Last 12 months").getByRole("button");
		await expect(bars).toHaveCount(12);
		await expect(bars.last()).toHaveAccessibleName(/: \$60.00$/);
	});

	test("a month in the billing history opens its completed appointments", async ({ page }) => {
		await pressButton(page, /2 completed \$60.00/);
		await expect(getGroup(page, /Test$/)).toHaveText([
			/Bea Test.*Completed/,
			/Ana Test.*Completed/,
		]);
	});

	test("Reports ranks services, clients and weekdays", async ({ page }) => {
		await pressButton(page, "Reports");
		const getRows = (title) => getGroup(page, title).getByRole("group");
		await expect(getRows("Top services by count")).toHaveText([/Gel nails1 visit/, /Brows1 visit/]);
		await expect(getRows("Top services by revenue")).toHaveText(["Gel nails$40.00", "Brows$20.00"]);
		await expect(getRows("Top clients")).toHaveText(["Ana Test$40.00", "Bea Test$20.00"]);
		await expect(getRows("Busiest weekday")).toHaveText([/day2 visits/]);
	});

	test("Reports shows hourly revenue, new clients and the cost of no-shows", async ({ page }) => {
		await pressButton(page, "Reports");
		await expect(getGroup(getGroup(page, "Revenue an hour"), "Brows: $40.00")).toBeVisible();
		await expect(getGroup(page, "New clients: 2")).toBeVisible();
		await expect(getGroup(page, "Lost to no-shows: $40.00 (1)")).toBeVisible();
		await expect(getGroup(page, /^Working hours booked: \d+%/)).toBeVisible();
	});

	test("the report exports as CSV", async ({ page }) => {
		await pressButton(page, "Reports");
		const csv = await downloadText(page, "Export CSV");
		expect(csv).toMatch(/^\ufeffSection,Name,Count,Amount \(USD\)/);
		expect(csv).toContain("Services,Gel nails,1,40,40");
	});

	test("an expense reduces the profit", async ({ page }) => {
		await pressButton(page, "Expenses");
		await pressButton(page, "Add expense");
		await fillFields(page, { Amount: " $12.50 ", Note: "Files" });
		await saveEditor(page);
		await goBack(page);
		await expect(getGroup(page, "Profit: $47.50")).toBeVisible();
	});

	test("an invalid expense amount shows an error", async ({ page }) => {
		await pressButton(page, "Expenses");
		await pressButton(page, "Add expense");
		await fillFields(page, { Amount: "12.5.0" });
		await pressButton(page, "Save");
		await expect(page.getByRole("alert")).toHaveText("Type a number, such as 12 or 12.50");
	});

	test("the salon's share applies to revenue and not to tips", async ({ page }) => {
		await pressButton(page, "Expenses");
		await pressButton(page, /^Salon's share/);
		await fillFields(page, { "Share of revenue (%)": "25" });
		await saveEditor(page);
		await goBack(page);
		await expect(getGroup(page, "Salon's share: −$15.00")).toBeVisible();
		await expect(getGroup(page, "Profit: $45.00")).toBeVisible();
	});

	test("the year summary exports as CSV", async ({ page }) => {
		await pressButton(page, "Year summary");
		expect(await downloadText(page, "Export CSV")).toContain("Total,2,60,0,0,60,5");
	});
});

test("changing a monthly rent leaves last month unchanged on a second device", async ({
	page,
	openBook,
	openDevice,
}) => {
	const rent = buildExpense({
		category: "rent",
		amountCents: 50000,
		monthly: true,
		date: getFirstDayOfLastMonth(),
	});
	const login = await openBook(buildFinanceSeed({ expenses: [rent] }));
	await openTab(page, "Finance");
	await pressButton(page, "Expenses");
	await openCard(page, "Rent");
	await fillFields(page, { Amount: "600" });
	await pressButton(page, "Save");
	await pressButton(page, /and later$/);
	await expect(getButton(page, "Add expense")).toBeVisible();
	await goBack(page);
	await flushSyncQueue(page);

	const secondDevice = await openDevice(login);
	await openTab(secondDevice, "Finance");
	await expect(getGroup(secondDevice, "Expenses: −$600.00")).toBeVisible();
	await pressButton(secondDevice, "Previous month");
	await expect(getGroup(secondDevice, "Expenses: −$500.00")).toBeVisible();
});

test("Finance compares revenue with the same part of last month", async ({ page, openBook }) => {
	const lastMonthVisit = buildAppointment({
		start: `${getFirstDayOfLastMonth()}T10:00`,
		status: "completed",
		services: [buildLine(brows)],
	});
	await openBook(
		buildSeed({ appointments: [lastMonthVisit, buildCompletedAppointment(ana, 0, "10:00")] }),
	);
	await openTab(page, "Finance");
	await expect(getGroup(getGroup(page, /^Against/), "Revenue: +$20.00")).toBeVisible();
});

test("the billing history pages back beyond twelve months", async ({ page, openBook }) => {
	await openBook(buildSeed({ appointments: [buildCompletedAppointment(ana, -400, "10:00")] }));
	await openTab(page, "Finance");
	await pressButton(page, "Earlier months");
	await expect(getButton(page, /1 completed \$40.00/)).toBeVisible();
});

test("client accounts are dated today until their month has ended", async ({ page, openBook }) => {
	const unpaidVisit = buildCompletedAppointment(ana, -21, "10:00", { paysLater: true });
	await openBook(buildSeed({ appointments: [unpaidVisit] }));
	await openTab(page, "Finance");
	const panelHeader = page.getByRole("heading", { name: "Client accounts" }).locator("..");
	await expect(panelHeader).toContainText("Jan 9");
	await pressButton(page, "Previous month");
	await expect(panelHeader).toContainText("Dec 31");
});
