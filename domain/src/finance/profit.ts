import { isCompleted, listStartingIn } from "../appointments/lookup";
import type { Book } from "../book/book";
import {
	firstDayOf,
	lastDayOf,
	toYearMonth,
	sameDateIn,
	shiftMonth,
	getDaysSpan,
	type Day,
	type Month,
} from "../calendar/days";
import { roundMoney } from "../money/rounding";
import { sumAmounts, sumOf } from "../money/sum";
import { getMoneyTotals } from "../payments/totals";
import { sumCommission } from "./commission";
import { listMonthExpenses } from "./expenses";
import { shareIn, WHOLE_IN_BASIS_POINTS } from "./salonShare";

export const earningsFigures = [
	"revenueCents",
	"expensesCents",
	"salonShareCents",
	"profitCents",
	"tipsCents",
	"productsCents",
	"feesCents",
	"refundsCents",
	"writeOffsCents",
	"receivedCents",
	"commissionCents",
] as const;

export type EarningsFigure = (typeof earningsFigures)[number];

/** Tips are in no other figure. */
export type Earnings = Record<EarningsFigure | "visitCount", number>;

/** The figures of `month`, or of its days from `firstDay` to `lastDay`. */
export function earningsIn(
	book: Book,
	month: Month,
	{
		firstDay = firstDayOf(month),
		lastDay = lastDayOf(month),
	}: { firstDay?: Day; lastDay?: Day } = {},
): Earnings {
	const interval = getDaysSpan(firstDay, lastDay);
	const {
		revenueCents,
		productsCents,
		feesCents,
		refundsCents,
		writeOffsCents,
		receivedCents,
		tipsCents,
	} = getMoneyTotals(book, interval);
	const expensesCents = sumAmounts(
		listMonthExpenses(book, month).filter(({ date }) => firstDay <= date && date <= lastDay),
	);
	const salonShareCents = roundMoney(
		(revenueCents * (shareIn(book, month)?.basisPoints ?? 0)) / WHOLE_IN_BASIS_POINTS,
		book.owner.currency,
	);
	const visits = listStartingIn(book.appointments, interval).filter(isCompleted);
	const commissionCents = sumCommission(book, visits);
	const incomeCents = revenueCents + productsCents + feesCents - refundsCents - writeOffsCents;
	return {
		revenueCents,
		productsCents,
		feesCents,
		refundsCents,
		writeOffsCents,
		expensesCents,
		salonShareCents,
		commissionCents,
		profitCents: incomeCents - expensesCents - salonShareCents - commissionCents,
		receivedCents,
		tipsCents,
		visitCount: visits.length,
	};
}

export function sumEarnings(parts: readonly Earnings[]): Earnings {
	const sums = [...earningsFigures, "visitCount" as const].map((figure) => [
		figure,
		sumOf(parts, (part) => part[figure]),
	]);
	return Object.fromEntries(sums) as Earnings;
}

export interface MonthChange {
	/** The part of the month before that this one is compared with. */
	firstDay: Day;
	lastDay: Day;
	/** False if `firstDay`..`lastDay` has no visits or the month is in the future. */
	isComparable: boolean;
	revenueCents: number;
	profitCents: number;
}

/** A month under way is compared up to today's date, any other whole. */
export function changeOnMonthBefore(book: Book, month: Month, today: Day): MonthChange {
	const previous = shiftMonth(month, -1);
	const isUnderWay = month === toYearMonth(today);
	const lastDay = isUnderWay ? sameDateIn(previous, today) : lastDayOf(previous);
	const [now, then] = [
		earningsIn(book, month, isUnderWay ? { lastDay: today } : {}),
		earningsIn(book, previous, { lastDay }),
	];
	return {
		firstDay: firstDayOf(previous),
		lastDay,
		isComparable: then.visitCount > 0 && month <= toYearMonth(today),
		revenueCents: now.revenueCents - then.revenueCents,
		profitCents: now.profitCents - then.profitCents,
	};
}

export interface YearSummary {
	months: (Earnings & { month: Month })[];
	total: Earnings;
}

/** The year so far: a month to come counts only once it has a completed visit. */
export function summarizeYear(book: Book, year: number, thisMonth: Month): YearSummary {
	const months = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index))
		.map((month) => ({ month, ...earningsIn(book, month) }))
		.filter(({ month, visitCount }) => month <= thisMonth || visitCount > 0);
	return { months, total: sumEarnings(months) };
}
