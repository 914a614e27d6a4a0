import type { PayoutStatement } from "@halfmoon/domain/payouts/statement";
import type { TextKey } from "../../localization/translator";

export interface StatementLine {
	label: TextKey;
	cents: number;
}

/** The lines that add up to `dueCents`. Only commission and tips are listed when they are zero. */
export function listStatementLines({
	earned,
	paidCents,
	carriedCents,
}: PayoutStatement): StatementLine[] {
	const lines: StatementLine[] = [
		{ label: "finance.figures.commissionCents", cents: earned.commissionCents },
		{ label: "finance.figures.tipsCents", cents: earned.tipCents },
	];
	if (paidCents !== 0) lines.push({ label: "payouts.alreadyPaid", cents: -paidCents });
	if (carriedCents !== 0) lines.push({ label: "payouts.carried", cents: carriedCents });
	return lines;
}

export function getDueLine(dueCents: number): StatementLine {
	return { label: dueCents < 0 ? "payouts.overpaid" : "payouts.toPay", cents: Math.abs(dueCents) };
}
