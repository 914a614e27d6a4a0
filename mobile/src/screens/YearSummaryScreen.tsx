import { lastDayOf, toYearMonth } from "@halfmoon/domain/calendar/days";
import { summarizeYear } from "@halfmoon/domain/finance/profit";
import type { ReactNode } from "react";
import { ProfitBreakdown } from "../components/finance/ProfitBreakdown";
import { Ranking } from "../components/finance/Ranking";
import { ReceivedPanels } from "../components/finance/ReceivedPanels";
import { HydrationGate } from "../components/shell/HydrationGate";
import { Button } from "../components/ui/Button";
import { SummaryPanel } from "../components/ui/Panel";
import { PeriodStepper } from "../components/ui/PeriodStepper";
import { Scroll, StackScreen } from "../components/ui/Screen";
import { useLocale } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useToday } from "../features/book/useNow";
import { buildYearRows } from "../features/finance/csvRows";
import { useShareCsv } from "../features/transfer/useShareCsv";
import type { BookScreenProps } from "../navigation/routes";

export function YearSummaryScreen({
	navigation,
	route: {
		params: { year },
	},
}: BookScreenProps<"YearSummary">): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const shareCsv = useShareCsv();
	const summary = summarizeYear(book, year, toYearMonth(useToday()));
	const lastMonth = summary.months.at(-1)?.month;
	const months = summary.months.map(({ month, profitCents }) => ({
		label: format.monthName(month, "long"),
		value: format.money(profitCents),
		magnitude: profitCents,
	}));

	return (
		<StackScreen title={t("finance.yearSummary")}>
			<HydrationGate>
				<Scroll>
					<SummaryPanel
						eyebrow={t("finance.completedCount", { count: summary.total.visitCount })}
						title={String(year)}
						actions={
							<PeriodStepper
								unit="year"
								onStep={(delta) => navigation.setParams({ year: year + delta })}
							/>
						}
					>
						<ProfitBreakdown earnings={summary.total} />
						<Button
							icon="share-outline"
							label={t("finance.exportCsv")}
							onPress={() => shareCsv(`halfmoon-${year}.csv`, buildYearRows(t, book, summary))}
						/>
					</SummaryPanel>
					<Ranking title={t("finance.profitByMonth")} rows={months} />
					{lastMonth ? (
						<ReceivedPanels firstDay={`${year}-01-01`} lastDay={lastDayOf(lastMonth)} />
					) : null}
				</Scroll>
			</HydrationGate>
		</StackScreen>
	);
}
