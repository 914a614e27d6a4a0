import { byCount, type Report } from "@halfmoon/domain/finance/report";
import { hasTeam } from "@halfmoon/domain/team/members";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { getClientName } from "../../features/clients/clientName";
import { getServiceLabel } from "../../features/finance/serviceLabel";
import type { Figure } from "../ui/Figures";
import { MemberReportPanel } from "./MemberReportPanel";
import { NoRevenue } from "./NoRevenue";
import { Ranking } from "./Ranking";

const MAX_RANKING_ROWS = 5;

/** The people, services and clients that lead `report`. */
export function TopRankings({ report }: { report: Report }): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const { services, clients } = report;
	const createMoneyRow = (label: string, cents: number): Figure & { magnitude: number } => ({
		label,
		value: format.money(cents),
		magnitude: cents,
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
		</>
	);
}
