import { type Month, shiftMonth } from "@halfmoon/domain/calendar/days";
import { getAverageTicketCents, getMonthTally } from "@halfmoon/domain/finance/tally";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useBookNavigation } from "../../navigation/routes";
import { space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { Headline, Tiles } from "../ui/Figures";
import { layout } from "../ui/layout";
import { SummaryPanel } from "../ui/Panel";
import { PeriodStepper } from "../ui/PeriodStepper";
import { Hint } from "../ui/Text";

export function MonthSummary({
	month,
	onSelect,
}: {
	month: Month;
	onSelect(month: Month): void;
}): ReactNode {
	const { t, format } = useLocale();
	const navigation = useBookNavigation();
	const book = useBook();
	const tally = getMonthTally(book.appointments, month);
	const { revenueCents, visits, cancelledCount, noShowCount } = tally;
	const averageTicketCents = getAverageTicketCents(tally, book.owner.currency);

	return (
		<>
			<SummaryPanel
				eyebrow={t("common.tabs.Finance")}
				title={format.month(month)}
				actions={
					<PeriodStepper unit="month" onStep={(delta) => onSelect(shiftMonth(month, delta))} />
				}
			>
				<View style={[layout.spread, { rowGap: space.sm }]}>
					<View style={layout.shrink}>
						<Headline
							label={t("finance.figures.revenueCents")}
							value={format.money(revenueCents)}
						/>
						<Hint>{`${t("finance.averageTicket")} ${averageTicketCents === null ? "—" : format.roundedMoney(averageTicketCents)}`}</Hint>
					</View>
					<Button
						kind="primary"
						label={t("reports.title")}
						onPress={() => navigation.navigate("Reports", { month })}
					/>
				</View>
			</SummaryPanel>
			<Tiles
				figures={[
					{ label: t("finance.completed"), value: format.number(visits.length) },
					{ label: t("finance.cancelled"), value: format.number(cancelledCount) },
					{ label: t("finance.noShows"), value: format.number(noShowCount) },
				]}
			/>
		</>
	);
}
