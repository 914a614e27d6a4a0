import { firstDayOf, lastDayOf, type Month } from "@halfmoon/domain/calendar/days";
import type { Report } from "@halfmoon/domain/finance/report";
import { hasTeam } from "@halfmoon/domain/team/members";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBookSelector } from "../../features/book/useBook";
import { listOtherIncomeLines } from "../../features/finance/profitLines";
import { getServiceLabel } from "../../features/finance/serviceLabel";
import type { TextKey } from "../../localization/translator";
import { type Figure, FigureRow } from "../ui/Figures";
import { Panel } from "../ui/Panel";
import { ProfitLineRows } from "./ProfitBreakdown";
import { Ranking } from "./Ranking";
import { ReceivedPanels } from "./ReceivedPanels";

/** The panels that follow `TopRankings`. */
export function ReportPanels({ month, report }: { month: Month; report: Report }): ReactNode {
	const { t, format } = useLocale();
	const isTeam = useBookSelector(hasTeam);
	const { services, clients, weekdays, newClientCount, bookedShare, noShowCents, noShowCount } =
		report;
	const otherIncomeLines = listOtherIncomeLines(report.totals);
	const createVisitsRow = (label: string, count: number): Figure & { magnitude: number } => ({
		label,
		value: t("reports.visits", { count }),
		magnitude: count,
	});
	const createCountRow = (label: TextKey, count: number): Figure & { magnitude: number } => ({
		label: t(label),
		value: format.number(count),
		magnitude: count,
	});

	return (
		<>
			<Ranking
				title={t("reports.busiestWeekday")}
				rows={weekdays.map(({ weekday, count }) =>
					createVisitsRow(format.weekday(weekday, "long"), count),
				)}
			/>
			<Ranking
				title={t("reports.perHour")}
				rows={services
					.map((service) => ({
						label: getServiceLabel(t, service),
						value: format.roundedMoney(service.perHourCents),
						magnitude: service.perHourCents,
					}))
					.sort((a, b) => b.magnitude - a.magnitude)}
			/>
			{clients.length > 0 && (
				<Ranking
					title={t("reports.newAndReturning")}
					rows={[
						createCountRow("reports.newClients", newClientCount),
						createCountRow("reports.returningClients", clients.length - newClientCount),
					]}
				/>
			)}
			{otherIncomeLines.length > 0 && (
				<Panel title={t("reports.besideRevenue")}>
					<ProfitLineRows lines={otherIncomeLines} />
				</Panel>
			)}
			<ReceivedPanels firstDay={firstDayOf(month)} lastDay={lastDayOf(month)} />
			<Panel title={t(isTeam ? "reports.teamTime" : "reports.time")}>
				<FigureRow
					label={t("reports.booked")}
					value={bookedShare === null ? "—" : format.percent(bookedShare)}
					fraction={bookedShare ?? 0}
					hasTrack
				/>
				<FigureRow
					label={t("reports.noShowCost")}
					value={`${format.money(noShowCents)} (${noShowCount})`}
				/>
			</Panel>
		</>
	);
}
