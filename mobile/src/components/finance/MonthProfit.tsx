import type { Day, Month } from "@halfmoon/domain/calendar/days";
import { changeOnMonthBefore, earningsIn } from "@halfmoon/domain/finance/profit";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { FigureRow } from "../ui/Figures";
import { Panel } from "../ui/Panel";
import { ProfitBreakdown } from "./ProfitBreakdown";

function ChangeRow({ label, cents }: { label: string; cents: number }): ReactNode {
	const { format } = useLocale();
	return (
		<FigureRow
			label={label}
			value={format.signedMoney(cents)}
			tone={cents < 0 ? "error" : "completed"}
		/>
	);
}

/** The month's profit and its change from the previous month. Each is omitted without data. */
export function MonthProfit({ month, today }: { month: Month; today: Day }): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const earnings = earningsIn(book, month);
	const change = changeOnMonthBefore(book, month, today);
	const hasCosts = earnings.profitCents !== earnings.revenueCents;

	return (
		<>
			{(hasCosts || earnings.tipsCents > 0) && (
				<Panel title={t("finance.whatIsLeft")}>
					<ProfitBreakdown earnings={earnings} />
				</Panel>
			)}
			{change.isComparable && (
				<Panel
					title={t("finance.change", { days: format.dateRange(change.firstDay, change.lastDay) })}
				>
					<ChangeRow label={t("finance.figures.revenueCents")} cents={change.revenueCents} />
					{change.profitCents !== change.revenueCents && (
						<ChangeRow label={t("finance.figures.profitCents")} cents={change.profitCents} />
					)}
				</Panel>
			)}
		</>
	);
}
