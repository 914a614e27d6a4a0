import { getBookedShare, type MemberFigures } from "@halfmoon/domain/finance/memberReport";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { getMemberName } from "../../features/team/memberName";
import type { Locale } from "../../localization/locale";
import { space } from "../../theme/tokens";
import { FigureRow } from "../ui/Figures";
import { Panel } from "../ui/Panel";
import { Hint } from "../ui/Text";

function describeFigures({ t, format }: Locale, figures: MemberFigures): string {
	const { visitCount, tipsCents, commissionCents, bookedHours } = figures;
	const bookedShare = getBookedShare([figures]);
	const earnings = [
		t("reports.visits", { count: visitCount }),
		t("reports.memberTips", { amount: format.money(tipsCents) }),
		commissionCents > 0 && t("reports.memberCommission", { amount: format.money(commissionCents) }),
	];
	const time = [
		t("reports.memberHours", { hours: format.number(bookedHours) }),
		bookedShare !== null && t("reports.memberShare", { percent: format.percent(bookedShare) }),
	];
	return [earnings, time].map((parts) => parts.filter(Boolean).join(" · ")).join("\n");
}

/** Each person's revenue as a bar, above her other figures. */
export function MemberReportPanel({ members }: { members: readonly MemberFigures[] }): ReactNode {
	const locale = useLocale();
	const { t, format } = locale;
	const maxRevenueCents = Math.max(...members.map(({ revenueCents }) => revenueCents));
	if (members.length === 0) return null;
	return (
		<Panel title={t("reports.byPerson")} aside={t("finance.figures.revenueCents")}>
			{members.map((figures) => (
				<View key={figures.member.id} style={{ gap: space.xs, paddingVertical: space.xs }}>
					<FigureRow
						label={getMemberName(t, figures.member)}
						value={format.money(figures.revenueCents)}
						fraction={figures.revenueCents / maxRevenueCents}
					/>
					<Hint>{describeFigures(locale, figures)}</Hint>
				</View>
			))}
		</Panel>
	);
}
