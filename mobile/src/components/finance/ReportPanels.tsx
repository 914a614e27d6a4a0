import { firstDayOf, lastDayOf, type Month } from "@halfmoon/domain/calendar/days";
import { byCount, type Report } from "@halfmoon/domain/finance/report";
import { hasTeam } from "@halfmoon/domain/team/members";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { getClientName } from "../../features/clients/clientName";
import { listOtherIncomeLines } from "../../features/finance/profitLines";
import { getServiceLabel } from "../../features/finance/serviceLabel";
import type { TextKey } from "../../localization/translator";
import { type Figure, FigureRow } from "../ui/Figures";
import { Panel } from "../ui/Panel";
import { MemberReportPanel } from "./MemberReportPanel";
import { NoRevenue } from "./NoRevenue";
import { ProfitLineRows } from "./ProfitBreakdown";
import { Ranking } from "./Ranking";
import { ReceivedPanels } from "./ReceivedPanels";

const MAX_RANKING_ROWS = 5;

export function ReportPanels({ month, report }: { month: Month; report: Report }): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const { services, clients, weekdays, newClientCount, bookedShare, noShowCents, noShowCount } =
		report;
	const otherIncomeLines = listOtherIncomeLines(report.totals);
	const createVisitsRow = (label: string, count: number): Figure & { magnitude: number } => ({
		label,
		value: t("reports.visits", { count }),
		magnitude: count,
	});
	const createMoneyRow = (label: string, cents: number): Figure & { magnitude: number } => ({
		label,
		value: format.money(cents),
		magnitude: cents,
	});
	const createCountRow = (label: TextKey, count: number): Figure & { magnitude: number } => ({
		label: t(label),
		value: format.number(count),
		magnitude: count,
	});

	return (
		<>
			{report.visits.length === 0 && <NoRevenue />}
			{hasTeam(book) && <MemberReportPanel members={report.members} />}
			<Ranking
				title={t("reports.servicesByCount")}
				rows={[...services]
					.sort(byCount)
					.slice(0, MAX_RANKING_ROWS)
					.map((service) => ({
						label: getServiceLabel(t, service),
						value: t(service.isAddOn ? "menu.timesSold" : "reports.visits", {
							count: service.count,
						}),
						magnitude: service.count,
					}))}
			/>
			<Ranking
				title={t("reports.servicesByRevenue")}
				rows={services
					.slice(0, MAX_RANKING_ROWS)
					.map((service) => createMoneyRow(getServiceLabel(t, service), service.revenueCents))}
			/>
			<Ranking
				title={t("reports.topClients")}
				rows={clients
					.slice(0, MAX_RANKING_ROWS)
					.map(({ id, revenueCents }) => createMoneyRow(getClientName(t, book, id), revenueCents))}
			/>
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
			<Panel title={t(hasTeam(book) ? "reports.teamTime" : "reports.time")}>
				<FigureRow
					label={t("reports.booked")}
					value={bookedShare === null ? "—" : format.percent(bookedShare)}
					fraction={bookedShare ?? 0}
				/>
				<FigureRow
					label={t("reports.noShowCost")}
					value={`${format.money(noShowCents)} (${noShowCount})`}
				/>
			</Panel>
		</>
	);
}
