import { firstDayOf, lastDayOf, type Month, toYearMonth } from "@halfmoon/domain/calendar/days";
import { listBillingMonths } from "@halfmoon/domain/finance/tally";
import { hasTeam } from "@halfmoon/domain/team/members";
import { type ReactNode, useMemo, useState } from "react";
import { BillingHistory } from "../components/finance/BillingHistory";
import { MonthProfit } from "../components/finance/MonthProfit";
import { MonthSummary } from "../components/finance/MonthSummary";
import { NoRevenue } from "../components/finance/NoRevenue";
import { ReceivedPanels } from "../components/finance/ReceivedPanels";
import { RevenueChart } from "../components/finance/RevenueChart";
import { HydrationGate } from "../components/shell/HydrationGate";
import { Panel } from "../components/ui/Panel";
import { PanelColumns } from "../components/ui/PanelColumns";
import { ListRow, RowGroup } from "../components/ui/Rows";
import { Scroll, TabScreen } from "../components/ui/Screen";
import { useText } from "../context/LocaleContext";
import { useBookPart, useBookSelector } from "../features/book/useBook";
import { useToday } from "../features/book/useNow";
import { usePullToSync } from "../features/sync/usePullToSync";
import { useBookNavigation } from "../navigation/routes";

export function FinanceScreen(): ReactNode {
	const t = useText();
	const { navigate } = useBookNavigation();
	const refreshControl = usePullToSync();
	const isTeam = useBookSelector(hasTeam);
	const appointments = useBookPart("appointments");
	const today = useToday();
	const [selectedMonth, setSelectedMonth] = useState<Month | null>(null);
	const currentMonth = toYearMonth(today);
	const month = selectedMonth ?? currentMonth;
	const billingMonths = useMemo(
		() => listBillingMonths(appointments, currentMonth),
		[appointments, currentMonth],
	);
	const hasVisits = billingMonths.length > 0;
	// Null tracks the current month, so the screen advances on the 1st.
	const selectMonth = (next: Month): void => setSelectedMonth(next === currentMonth ? null : next);

	return (
		<TabScreen wide>
			<HydrationGate>
				<Scroll
					refreshControl={refreshControl}
					header={<MonthSummary month={month} onSelect={selectMonth} />}
				>
					<PanelColumns>
						{hasVisits ? (
							<RevenueChart month={month} currentMonth={currentMonth} onSelect={selectMonth} />
						) : (
							<NoRevenue />
						)}
						<MonthProfit month={month} today={today} />
						<Panel>
							<RowGroup>
								<ListRow
									icon="receipt-outline"
									label={t("finance.closeOutToday")}
									onPress={() => navigate("CloseOut", { day: today })}
								/>
								{isTeam && (
									<ListRow
										icon="people-outline"
										label={t("payouts.title")}
										detail={t("payouts.hint")}
										onPress={() => navigate("Payouts")}
									/>
								)}
								<ListRow
									icon="bag-outline"
									label={t("payments.sales")}
									detail={t("payments.salesHint")}
									onPress={() => navigate("Sales", { month })}
								/>
								<ListRow
									icon="wallet-outline"
									label={t("finance.figures.expensesCents")}
									onPress={() => navigate("Expenses", { month })}
								/>
								<ListRow
									icon="albums-outline"
									label={t("finance.yearSummary")}
									onPress={() => navigate("YearSummary", { year: Number(month.slice(0, 4)) })}
								/>
								<ListRow
									icon="document-text-outline"
									label={t("ledger.periodSummary")}
									detail={t("ledger.periodSummaryHint")}
									onPress={() => navigate("PeriodSummary")}
								/>
							</RowGroup>
						</Panel>
						<ReceivedPanels firstDay={firstDayOf(month)} lastDay={lastDayOf(month)} />
						{hasVisits && <BillingHistory months={billingMonths} />}
					</PanelColumns>
				</Scroll>
			</HydrationGate>
		</TabScreen>
	);
}
