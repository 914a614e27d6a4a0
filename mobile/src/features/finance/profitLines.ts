import type { Earnings, EarningsFigure } from "@halfmoon/domain/finance/profit";

export interface ProfitLine {
	figure: EarningsFigure;
	/** The effect on profit, so negative for a cost. */
	cents: number;
}

type OtherIncome = Pick<
	Earnings,
	"productsCents" | "feesCents" | "refundsCents" | "writeOffsCents"
>;

/** Products, fees, refunds and write-offs, without those that are zero. */
export function listOtherIncomeLines(income: OtherIncome): ProfitLine[] {
	const lines: ProfitLine[] = [
		{ figure: "productsCents", cents: income.productsCents },
		{ figure: "feesCents", cents: income.feesCents },
		{ figure: "refundsCents", cents: -income.refundsCents },
		{ figure: "writeOffsCents", cents: -income.writeOffsCents },
	];
	return lines.filter(({ cents }) => cents !== 0);
}

/** The lines that add up to profit. Only revenue and expenses are listed when they are zero. */
export function listProfitLines(earnings: Earnings): ProfitLine[] {
	const { revenueCents, expensesCents, salonShareCents, commissionCents } = earnings;
	const lines: ProfitLine[] = [
		{ figure: "revenueCents", cents: revenueCents },
		...listOtherIncomeLines(earnings),
		{ figure: "expensesCents", cents: -expensesCents },
	];
	if (salonShareCents !== 0) lines.push({ figure: "salonShareCents", cents: -salonShareCents });
	if (commissionCents !== 0) lines.push({ figure: "commissionCents", cents: -commissionCents });
	return lines;
}
