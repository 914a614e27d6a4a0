import { startingIn } from "../appointments/lookup";
import type { Book } from "../book/book";
import {
	firstDayOf,
	lastDayOf,
	toYearMonth,
	sameDateIn,
	shiftMonth,
	spanOfDays,
	type Day,
	type Month,
} from "../calendar/days";
import { roundMoney } from "../money/rounding";
import { sumOf } from "../money/sum";
import { expensesIn } from "./expenses";
import { shareIn, WHOLE_IN_BASIS_POINTS } from "./salonShare";
import { tallyOf } from "./tally";

export const earningsFigures = [
	"revenueCents",
	"expensesCents",
	"salonShareCents",
	"profitCents",
	"tipsCents",
] as const;

/** Profit is revenue less expenses and the salon's share. Tips stand apart. */
export type Earnings = Record<(typeof earningsFigures)[number] | "visitCount", number>;

export function earningsIn(book: Book, month: Month, lastDay: Day = lastDayOf(month)): Earnings {
	const { revenueCents, tipsCents, visits } = tallyOf(
		startingIn(book.appointments, spanOfDays(firstDayOf(month), lastDay)),
	);
	const expensesCents = sumOf(expensesIn(book, month), ({ date, amountCents }) =>
		date <= lastDay ? amountCents : 0,
	);
	const salonShareCents = roundMoney(
		(revenueCents * (shareIn(book, month)?.basisPoints ?? 0)) / WHOLE_IN_BASIS_POINTS,
		book.owner.currency,
	);
	const profitCents = revenueCents - expensesCents - salonShareCents;
	return {
		revenueCents,
		expensesCents,
		salonShareCents,
		profitCents,
		tipsCents,
		visitCount: visits.length,
	};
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
		earningsIn(book, month, isUnderWay ? today : undefined),
		earningsIn(book, previous, lastDay),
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
export function summaryOfYear(book: Book, year: number, thisMonth: Month): YearSummary {
	const months = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index))
		.map((month) => ({ month, ...earningsIn(book, month) }))
		.filter(({ month, visitCount }) => month <= thisMonth || visitCount > 0);
	const sums = [...earningsFigures, "visitCount" as const].map((figure) => [
		figure,
		sumOf(months, (month) => month[figure]),
	]);
	return { months, total: Object.fromEntries(sums) as Earnings };
}
