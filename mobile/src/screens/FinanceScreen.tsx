import { monthOf, type Month } from "@halfmoon/domain/calendar/days";
import { billingMonths, tallyOfMonth } from "@halfmoon/domain/finance/tally";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { MonthFigures } from "../components/finance/MonthFigures";
import { NoRevenue } from "../components/finance/NoRevenue";
import { WholeBook } from "../components/shell/WholeBook";
import { CardList } from "../components/ui/CardList";
import { RecordCard } from "../components/ui/RecordCard";
import { TabScreen } from "../components/ui/Screen";
import { useLocale } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useToday } from "../features/book/useNow";
import { usePullToSync } from "../features/sync/usePullToSync";
import { useBookNavigation } from "../navigation/routes";

function FinanceList(): ReactNode {
	const { t, format } = useLocale();
	const navigation = useBookNavigation();
	const refreshControl = usePullToSync();
	const today = useToday();
	const { appointments } = useBook();
	const [selected, setSelected] = useState<Month | null>(null);
	const months = useMemo(() => billingMonths(appointments, monthOf(today)), [appointments, today]);

	const renderItem = (month: Month): ReactElement => {
		const { revenueCents, visits } = tallyOfMonth(appointments, month);
		return (
			<RecordCard
				title={format.month(month)}
				figure={format.money(revenueCents)}
				lines={[t("finance.completedCount", { count: visits.length })]}
				onPress={() => navigation.navigate("MonthVisits", { month })}
			/>
		);
	};
	return (
		<CardList
			header={
				<MonthFigures month={selected ?? monthOf(today)} today={today} onSelect={setSelected} />
			}
			items={months}
			getSectionTitle={() => t("finance.history")}
			renderItem={renderItem}
			empty={<NoRevenue />}
			refreshControl={refreshControl}
		/>
	);
}

export function FinanceScreen(): ReactNode {
	return (
		<TabScreen>
			<WholeBook>
				<FinanceList />
			</WholeBook>
		</TabScreen>
	);
}
