import type { Earnings } from "@halfmoon/domain/finance/profit";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { listProfitLines, type ProfitLine } from "../../features/finance/profitLines";
import { FigureRow } from "../ui/Figures";

export function ProfitLineRows({ lines }: { lines: readonly ProfitLine[] }): ReactNode {
	const { t, format } = useLocale();
	return lines.map(({ figure, cents }) => (
		<FigureRow key={figure} label={t(`finance.figures.${figure}`)} value={format.money(cents)} />
	));
}

/** Revenue, other income, each deduction and the resulting profit. */
export function ProfitBreakdown({ earnings }: { earnings: Earnings }): ReactNode {
	const { t, format } = useLocale();
	const { profitCents, tipsCents } = earnings;
	return (
		<>
			<ProfitLineRows lines={listProfitLines(earnings)} />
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
