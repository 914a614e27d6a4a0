import { shiftMonth } from "@halfmoon/domain/calendar/days";
import { getMonthReport } from "@halfmoon/domain/finance/report";
import { type ReactNode, useMemo } from "react";
import { ReportPanels } from "../components/finance/ReportPanels";
import { TopRankings } from "../components/finance/TopRankings";
import { HydrationGate } from "../components/shell/HydrationGate";
import { Button } from "../components/ui/Button";
import { SummaryPanel } from "../components/ui/Panel";
import { PeriodStepper } from "../components/ui/PeriodStepper";
import { Scroll, StackScreen } from "../components/ui/Screen";
import { useLocale } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { buildReportRows } from "../features/finance/csvRows";
import { useShareCsv } from "../features/transfer/useShareCsv";
import type { BookScreenProps } from "../navigation/routes";

export function ReportsScreen({
	navigation,
	route: {
		params: { month },
	},
}: BookScreenProps<"Reports">): ReactNode {
	const locale = useLocale();
	const { t, format } = locale;
	const book = useBook();
	const shareCsv = useShareCsv();
	const report = useMemo(() => getMonthReport(book, month), [book, month]);

	const firstPanels = (
		<>
			<SummaryPanel
				eyebrow={t("finance.completedCount", { count: report.visits.length })}
				title={format.month(month)}
				actions={
					<PeriodStepper
						unit="month"
						onStep={(delta) => navigation.setParams({ month: shiftMonth(month, delta) })}
					/>
				}
			>
				<Button
					icon="share-outline"
					label={t("finance.exportCsv")}
					onPress={() => shareCsv(`halfmoon-${month}.csv`, buildReportRows(locale, book, report))}
				/>
			</SummaryPanel>
			<TopRankings report={report} />
		</>
	);

	return (
		<StackScreen title={t("reports.title")}>
			<HydrationGate>
				<Scroll header={firstPanels}>
					<ReportPanels month={month} report={report} />
				</Scroll>
			</HydrationGate>
		</StackScreen>
	);
}
