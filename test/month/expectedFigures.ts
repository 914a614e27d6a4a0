import { SALON_SHARE_PERCENT } from "./openingBook";

const METHODS = ["Cash", "Card", "Transfer", "Not recorded"];
const OTHER_INCOME = ["Products", "Fees", "Refunds", "Written off"];

const dollarFormat = new Intl.NumberFormat("en-US", {
	style: "currency",
	currency: "USD",
	signDisplay: "negative",
});

export const formatMoney = (amount) => dollarFormat.format(amount).replace("-", "−");

const sumBy = (items, getAmount) => items.reduce((total, item) => total + getAmount(item), 0);
const takePercent = (amount, percent) => Math.round(amount * percent) / 100;
const listVisits = ({ bookings }) => bookings.filter(({ status }) => status === "completed");
const sumAccount = ({ entries }, name) =>
	sumBy(entries, ({ account, amount }) => (account === name ? amount : 0));
const sumRevenue = (visits) => sumBy(visits, ({ price }) => price);
const sumTips = (visits) => sumBy(visits, ({ tip }) => tip);
const sumCommission = (visits, members) =>
	sumBy(visits, ({ price, member }) => takePercent(price, members[member]?.percent ?? 0));

/** The figures that Close-out and Finance share, by their labels. */
function getTillFigures(ledger) {
	const visits = listVisits(ledger);
	const figures = {
		Revenue: formatMoney(sumRevenue(visits)),
		Received: formatMoney(sumBy(METHODS, (method) => sumAccount(ledger, method))),
	};
	for (const label of OTHER_INCOME) figures[label] = formatMoney(sumAccount(ledger, label));
	for (const method of METHODS) {
		const tips = sumTips(visits.filter((visit) => visit.method === method));
		const received = formatMoney(sumAccount(ledger, method));
		figures[method] = tips > 0 ? `${received} + ${formatMoney(tips)} in tips` : received;
	}
	return figures;
}

export function getDayFigures({ bookings, entries }, day) {
	const isOnDay = (record) => record.day === day;
	return getTillFigures({ bookings: bookings.filter(isOnDay), entries: entries.filter(isOnDay) });
}

export function getMonthFigures(ledger) {
	const visits = listVisits(ledger);
	const revenue = sumRevenue(visits);
	const [products, fees, refunds, writeOffs] = OTHER_INCOME.map((name) => sumAccount(ledger, name));
	const expenses = sumAccount(ledger, "Expenses");
	const share = takePercent(revenue, SALON_SHARE_PERCENT);
	const commission = sumCommission(visits, ledger.members);
	const balances = Object.values(ledger.balances);
	const credit = sumBy(balances, (balance) => Math.max(0, balance));
	const deposits = sumBy(ledger.bookings, ({ deposit }) => deposit);
	const countStatus = (name) => ledger.bookings.filter(({ status }) => status === name).length;

	return {
		...getTillFigures(ledger),
		Completed: String(visits.length),
		Cancelled: String(countStatus("cancelled")),
		"No-shows": String(countStatus("noShow")),
		// Finance lists these two as deductions, and Close-out as totals.
		Refunds: formatMoney(-refunds),
		"Written off": formatMoney(-writeOffs),
		Expenses: formatMoney(-expenses),
		"Salon's share": formatMoney(-share),
		Commission: formatMoney(-commission),
		Profit: formatMoney(
			revenue + products + fees - refunds - writeOffs - expenses - share - commission,
		),
		"Tips, on top": formatMoney(sumTips(visits)),
		"Credit and deposits held": formatMoney(credit + deposits),
		"Owed to you": formatMoney(sumBy(balances, (balance) => Math.max(0, -balance))),
	};
}

export function getPayoutFigures(ledger, member) {
	const visits = listVisits(ledger).filter((visit) => visit.member === member);
	const commission = sumCommission(visits, ledger.members);
	const { paid } = ledger.members[member];
	const due = commission + sumTips(visits) - paid;
	return {
		Commission: formatMoney(commission),
		Tips: formatMoney(sumTips(visits)),
		"Already paid": formatMoney(-paid),
		"To pay": formatMoney(Math.max(0, due)),
		Overpaid: formatMoney(Math.max(0, -due)),
	};
}
