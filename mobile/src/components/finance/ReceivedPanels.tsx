import { getDaysSpan } from "@halfmoon/domain/calendar/days";
import { sumBalancesBefore } from "@halfmoon/domain/payments/accounts";
import { getMoneyTotals } from "@halfmoon/domain/payments/totals";
import type { DayRange } from "@halfmoon/domain/payouts/payPeriod";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useToday } from "../../features/book/useNow";
import { FigureRow } from "../ui/Figures";
import { Panel } from "../ui/Panel";
import { MethodRows } from "./MethodRows";

/** What was received in a period, and the clients' balances at its end or so far. Each is omitted if unused. */
export function ReceivedPanels({ firstDay, lastDay }: DayRange): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const today = useToday();
	const interval = getDaysSpan(firstDay, lastDay);
	const { receivedCents, revenueCents, byMethod } = getMoneyTotals(book, interval);
	const { creditCents, debtCents } = sumBalancesBefore(book, interval.end);
	const hasPaymentDetail = receivedCents !== revenueCents || byMethod.some(({ method }) => method);

	return (
		<>
			{hasPaymentDetail && (
				<Panel title={t("finance.byMethod")}>
					<MethodRows byMethod={byMethod} />
					<FigureRow
						total
						label={t("finance.figures.receivedCents")}
						value={format.money(receivedCents)}
					/>
				</Panel>
			)}
			{creditCents + debtCents > 0 && (
				<Panel title={t("ledger.balances")} aside={format.date(lastDay < today ? lastDay : today)}>
					{creditCents > 0 && (
						<FigureRow label={t("ledger.creditHeld")} value={format.money(creditCents)} />
					)}
					{debtCents > 0 && (
						<FigureRow label={t("ledger.debtsOwed")} value={format.money(debtCents)} />
					)}
				</Panel>
			)}
		</>
	);
}
