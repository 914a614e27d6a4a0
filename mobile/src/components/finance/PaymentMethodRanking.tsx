import { takingsByMethod } from "@halfmoon/domain/finance/tally";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { Ranking } from "./Ranking";

export function PaymentMethodRanking({ visits }: { visits: readonly Appointment[] }): ReactNode {
	const { t, format } = useLocale();
	const rows = takingsByMethod(visits).map(({ method, revenueCents, tipsCents }) => ({
		label: t(`finance.methods.${method ?? "none"}`),
		value:
			tipsCents > 0
				? t("finance.plusTips", {
						amount: format.money(revenueCents),
						tips: format.money(tipsCents),
					})
				: format.money(revenueCents),
		magnitude: revenueCents,
	}));
	return <Ranking title={t("finance.byMethod")} rows={rows} />;
}
