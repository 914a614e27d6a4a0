import { type Day, type Month, monthOf, shiftMonth } from "@halfmoon/domain/calendar/days";
import { changeOnMonthBefore, earningsIn } from "@halfmoon/domain/finance/profit";
import { tallyOfMonth } from "@halfmoon/domain/finance/tally";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useBookNavigation } from "../../navigation/routes";
import { space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { FigureRow, Headline, Tiles } from "../ui/Figures";
import { layout } from "../ui/layout";
import { Panel, SummaryPanel } from "../ui/Panel";
import { PeriodStepper } from "../ui/PeriodStepper";
import { LinkRow } from "../ui/Rows";
import { Hint } from "../ui/Text";
import { ProfitBreakdown } from "./ProfitBreakdown";
import { RevenueChart } from "./RevenueChart";

interface MonthFiguresProps {
	month: Month;
	today: Day;
	onSelect(month: Month): void;
}

/** The Finance screen's header, above the billing history. */
export function MonthFigures({ month, today, onSelect }: MonthFiguresProps): ReactNode {
	const { t, format } = useLocale();
	const navigation = useBookNavigation();
	const book = useBook();
	const { revenueCents, averageTicketCents, visits, cancelledCount, noShowCount } = tallyOfMonth(
		book.appointments,
		month,
	);
	const earnings = earningsIn(book, month);
	const change = changeOnMonthBefore(book, month, today);
	const hasCosts = earnings.profitCents !== revenueCents;
	const formatSignedMoney = (cents: number): string =>
		`${cents < 0 ? "−" : "+"} ${format.money(Math.abs(cents))}`;
	const renderChangeRow = (figure: "revenueCents" | "profitCents"): ReactNode => (
		<FigureRow
			label={t(`finance.figures.${figure}`)}
			value={formatSignedMoney(change[figure])}
			tone={change[figure] < 0 ? "error" : "completed"}
		/>
	);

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
			<RevenueChart month={month} currentMonth={monthOf(today)} onSelect={onSelect} />
			{(hasCosts || earnings.tipsCents > 0) && (
				<Panel title={t("finance.whatIsLeft")}>
					<ProfitBreakdown earnings={earnings} />
				</Panel>
			)}
			{change.isComparable && (
				<Panel
					title={t("finance.change", { days: format.dateRange(change.firstDay, change.lastDay) })}
				>
					{renderChangeRow("revenueCents")}
					{change.profitCents !== change.revenueCents && renderChangeRow("profitCents")}
				</Panel>
			)}
			<Panel>
				<LinkRow
					icon="receipt-outline"
					label={t("finance.closeOutToday")}
					onPress={() => navigation.navigate("CloseOut", { day: today })}
				/>
				<LinkRow
					icon="wallet-outline"
					label={t("finance.figures.expensesCents")}
					onPress={() => navigation.navigate("Expenses", { month })}
				/>
				<LinkRow
					icon="albums-outline"
					label={t("finance.yearSummary")}
					onPress={() => navigation.navigate("YearSummary", { year: Number(month.slice(0, 4)) })}
				/>
			</Panel>
		</>
	);
}
