import { getCheckbox, openCard } from "../actions";

export async function tourFinance(app) {
	await app.openTab("Finance");
	await app.visitScreen("finance");
	await app.visitChildScreen("reports.title", "reports");
	await app.visitChildScreen("finance.closeOutToday", "close-out");
	await app.visitChildScreen("finance.yearSummary", "year-summary");
	await app.visitChildScreen(app.matchPrefix("ledger.periodSummary"), "tax-summary");
	await app.visitScreen("finance-scrolled");
	await app.openScreen(app.matchPrefix("payments.sales"), "sales");
	await app.visitChildScreen("payments.sellProduct", "product-sale-new");
	await app.visitChildScreen("payments.actions.voucher", "voucher-new");
	await app.goBack();
	await app.openScreen("finance.figures.expensesCents", "expenses");
	await app.visitChildScreen("finance.addExpense", "expense-new");
	await app.visitChildScreen(app.matchPrefix("finance.figures.salonShareCents"), "salon-share");
	await app.goBack();
}

export async function tourBusiness(app) {
	await app.openTab("Business");
	await app.visitScreen("services");
	await app.visitChildScreen("business.addService", "service-new");
	await app.openScreen("business.supplies", "supplies");
	await app.visitChildScreen("business.addSupply", "supply-new");
}

export async function tourBusinessRecords(app) {
	await app.openTab("Finance");
	await app.visitChildScreen(app.matchText("finance.completedCount"), "month-visits");
	await app.openTab("Business");
	await openCard(app.page, "Gel nails");
	await app.findButton("business.archive").scrollIntoViewIfNeeded();
	await app.visitScreen("service-edit");
	await app.goBack();
	await app.pressButton("business.supplies");
	await app.visitChildScreen("business.restock", "restock");
	await app.openScreen("team.title", "team");
	await app.openScreen("team.addMember", "team-member-new");
}

/** Starts from the prompt that a new account gets. */
export async function tourStarterMenu(app) {
	await app.findButton("menu.starter.open").waitFor();
	await app.visitScreen("first-service-prompt");
	await app.pressButton("menu.starter.open");
	const checkbox = getCheckbox(app.page, app.t("menu.starter.services.gelManicure"));
	await checkbox.check();
	await app.openScreen("common.save", "starter-menu");
	await checkbox.uncheck();
	await app.goBack();
}
