import { groupBy } from "@halfmoon/domain/book/groupBy";
import { type Day, getDaysSpan } from "@halfmoon/domain/calendar/days";
import { tallyAppointments } from "@halfmoon/domain/finance/tally";
import { listKeptTips, sumMemberTips } from "@halfmoon/domain/payments/keptTips";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { getMemberId } from "@halfmoon/domain/records/teamMember";
import { hasTeam } from "@halfmoon/domain/team/members";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { getAssigneeName } from "../../features/team/memberName";
import { Panel } from "../ui/Panel";
import { ListRow, RowGroup } from "../ui/Rows";

interface MemberTallyPanelProps {
	day: Day;
	visits: readonly Appointment[];
}

/** The revenue and tips of `day` for each person. Renders nothing without a team. */
export function MemberTallyPanel({ day, visits }: MemberTallyPanelProps): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const keptTips = listKeptTips(book, getDaysSpan(day));
	const memberIds = new Set([...visits, ...keptTips].map(getMemberId));
	if (!hasTeam(book) || memberIds.size === 0) return null;

	const visitsByMember = groupBy(visits, getMemberId);
	const tallies = [...memberIds]
		.map((memberId) => {
			const tally = tallyAppointments(visitsByMember.get(memberId) ?? []);
			return { ...tally, memberId, tipsCents: tally.tipsCents + sumMemberTips(keptTips, memberId) };
		})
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
