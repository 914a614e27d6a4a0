import { groupBy } from "@halfmoon/domain/book/groupBy";
import { tallyOf } from "@halfmoon/domain/finance/tally";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { getMemberId } from "@halfmoon/domain/records/teamMember";
import { hasTeam } from "@halfmoon/domain/team/members";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { getAssigneeName } from "../../features/team/memberName";
import { Panel } from "../ui/Panel";
import { ListRow, RowGroup } from "../ui/Rows";

/** The revenue and tips of `visits` for each person. Renders nothing without a team. */
export function MemberTallyPanel({ visits }: { visits: readonly Appointment[] }): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	if (!hasTeam(book) || visits.length === 0) return null;

	const tallies = [...groupBy(visits, getMemberId)]
		.map(([memberId, memberVisits]) => ({ memberId, ...tallyOf(memberVisits) }))
		.sort((a, b) => b.revenueCents - a.revenueCents);
	return (
		<Panel title={t("reports.byPerson")} aside={t("finance.figures.revenueCents")}>
			<RowGroup>
				{tallies.map((tally) => (
					<ListRow
						key={tally.memberId}
						label={getAssigneeName(t, book, tally)}
						detail={[
							t("reports.visits", { count: tally.visits.length }),
							t("reports.memberTips", { amount: format.money(tally.tipsCents) }),
						].join(" · ")}
						figure={format.money(tally.revenueCents)}
					/>
				))}
			</RowGroup>
		</Panel>
	);
}
