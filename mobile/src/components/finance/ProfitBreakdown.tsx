import type { Earnings } from "@halfmoon/domain/finance/profit";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { FigureRow } from "../ui/Figures";

/** Revenue, each deduction and the resulting profit. */
export function ProfitBreakdown({ earnings }: { earnings: Earnings }): ReactNode {
	const { t, format } = useLocale();
	const { revenueCents, expensesCents, salonShareCents, profitCents, tipsCents } = earnings;
	return (
		<>
			<FigureRow label={t("finance.figures.revenueCents")} value={format.money(revenueCents)} />
			<FigureRow
				label={t("finance.figures.expensesCents")}
				value={`− ${format.money(expensesCents)}`}
			/>
			{salonShareCents > 0 && (
				<FigureRow
					label={t("finance.figures.salonShareCents")}
					value={`− ${format.money(salonShareCents)}`}
				/>
			)}
			<FigureRow
				total
				label={t("finance.figures.profitCents")}
				value={format.money(profitCents)}
				tone={profitCents < 0 ? "error" : "text"}
			/>
			{tipsCents > 0 && (
				<FigureRow label={t("finance.tipsApart")} value={format.money(tipsCents)} />
			)}
		</>
	);
}
