import type { MethodTotals } from "@halfmoon/domain/payments/totals";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { FigureRow } from "../ui/Figures";

/** What each payment method received, with its tips beside it. */
export function MethodRows({ byMethod }: { byMethod: readonly MethodTotals[] }): ReactNode {
	const { t, format } = useLocale();
	return byMethod.map(({ method, receivedCents, tipsCents }) => {
		const amount = format.money(receivedCents);
		return (
			<FigureRow
				key={method ?? "none"}
				label={t(`finance.methods.${method ?? "none"}`)}
				value={
					tipsCents > 0 ? t("finance.plusTips", { amount, tips: format.money(tipsCents) }) : amount
				}
			/>
		);
	});
}
