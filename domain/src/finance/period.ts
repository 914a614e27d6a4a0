import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import {
	firstDayOf,
	lastDayOf,
	shiftMonth,
	getDaysSpan,
	toYearMonth,
	type Day,
	type Month,
} from "../calendar/days";
import { sumAmounts } from "../money/sum";
import { sumBalancesBefore, type BalanceTotals } from "../payments/accounts";
import { getMoneyTotals, type MoneyTotals } from "../payments/totals";
import type { ExpenseCategory } from "../records/expense";
import { listMonthExpenses } from "./expenses";
import { earningsIn, sumEarnings, type Earnings } from "./profit";

export interface PeriodSummary {
	firstDay: Day;
	lastDay: Day;
	earnings: Earnings;
	totals: MoneyTotals;
	/** At the end of `lastDay`. */
	balances: BalanceTotals;
	/** Largest first. */
	expensesByCategory: { category: ExpenseCategory; amountCents: number }[];
}

function listMonths(firstDay: Day, lastDay: Day): Month[] {
	const months: Month[] = [];
	for (
		let month = toYearMonth(firstDay);
		month <= toYearMonth(lastDay);
		month = shiftMonth(month, 1)
	)
		months.push(month);
	return months;
}

/** The figures from `firstDay` to `lastDay` inclusive. Each month keeps its own salon's share. */
export function summarizePeriod(book: Book, firstDay: Day, lastDay: Day): PeriodSummary {
	const months = listMonths(firstDay, lastDay);
	const monthlyEarnings = months.map((month, index) =>
		earningsIn(book, month, {
			firstDay: index === 0 ? firstDay : firstDayOf(month),
			lastDay: index === months.length - 1 ? lastDay : lastDayOf(month),
		}),
	);
	const expenses = months
		.flatMap((month) => listMonthExpenses(book, month))
		.filter(({ date }) => firstDay <= date && date <= lastDay);
	const interval = getDaysSpan(firstDay, lastDay);
	return {
		firstDay,
		lastDay,
		earnings: sumEarnings(monthlyEarnings),
		totals: getMoneyTotals(book, interval),
		balances: sumBalancesBefore(book, interval.end),
		expensesByCategory: [...groupBy(expenses, ({ category }) => category)]
			.map(([category, group]) => ({ category, amountCents: sumAmounts(group) }))
			.sort((a, b) => b.amountCents - a.amountCents),
	};
}
