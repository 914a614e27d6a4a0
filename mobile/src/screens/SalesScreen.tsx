import { firstDayOf, shiftMonth, getMonthSpan, toYearMonth } from "@halfmoon/domain/calendar/days";
import { listMoneyRecords } from "@halfmoon/domain/payments/moneyRecords";
import { type ReactNode, useMemo, useState } from "react";
import { MoneyRecordCard } from "../components/payments/MoneyRecordCard";
import { SaleButtons } from "../components/payments/SaleButtons";
import { HydrationGate } from "../components/shell/HydrationGate";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { SummaryPanel } from "../components/ui/Panel";
import { PeriodStepper } from "../components/ui/PeriodStepper";
import { StackScreen } from "../components/ui/Screen";
import { useLocale } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useToday } from "../features/book/useNow";
import type { BookScreenProps } from "../navigation/routes";

/** A month's product sales, account entries and refunds. */
export function SalesScreen({ route }: BookScreenProps<"Sales">): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const today = useToday();
	const [month, setMonth] = useState(route.params.month);
	const items = useMemo(() => listMoneyRecords(book, getMonthSpan(month)), [book, month]);

	return (
		<StackScreen title={t("payments.sales")}>
			<SummaryPanel
				eyebrow={t("common.tabs.Finance")}
				title={format.month(month)}
				actions={
					<PeriodStepper unit="month" onStep={(delta) => setMonth(shiftMonth(month, delta))} />
				}
			/>
			<HydrationGate>
				<CardList
					header={<SaleButtons day={month === toYearMonth(today) ? today : firstDayOf(month)} />}
					items={items}
					query={month}
					renderItem={(item) => <MoneyRecordCard item={item} />}
					empty={
						<EmptyState
							icon="bag-outline"
							title={t("payments.noSales")}
							hint={t("payments.noSalesHint")}
						/>
					}
				/>
			</HydrationGate>
		</StackScreen>
	);
}
