import { shiftMonth } from "@halfmoon/domain/calendar/days";
import { listMonthExpenses } from "@halfmoon/domain/finance/expenses";
import { earningsIn } from "@halfmoon/domain/finance/profit";
import { shareIn, WHOLE_IN_BASIS_POINTS } from "@halfmoon/domain/finance/salonShare";
import type { Expense } from "@halfmoon/domain/records/expense";
import type { ReactElement, ReactNode } from "react";
import { HydrationGate } from "../components/shell/HydrationGate";
import { SyncErrorBadge } from "../components/sync/SyncErrorBadge";
import { Badge } from "../components/ui/Badge";
import { Button } from "../components/ui/Button";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { AddButton } from "../components/ui/IconButton";
import { SummaryPanel } from "../components/ui/Panel";
import { PeriodStepper } from "../components/ui/PeriodStepper";
import { RecordCard } from "../components/ui/RecordCard";
import { ListRow, RowGroup } from "../components/ui/Rows";
import { StackScreen } from "../components/ui/Screen";
import { useLocale } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import type { BookScreenProps } from "../navigation/routes";

export function ExpensesScreen({
	navigation,
	route: {
		params: { month },
	},
}: BookScreenProps<"Expenses">): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const share = shareIn(book, month)?.basisPoints;
	const openNewEditor = (): void => navigation.navigate("ExpenseEditor", { month });

	const header = (
		<SummaryPanel
			eyebrow={format.month(month)}
			title={format.money(earningsIn(book, month).expensesCents)}
			actions={
				<PeriodStepper
					unit="month"
					onStep={(delta) => navigation.setParams({ month: shiftMonth(month, delta) })}
				/>
			}
		>
			<RowGroup>
				<ListRow
					icon="storefront-outline"
					label={t("finance.figures.salonShareCents")}
					figure={format.percent((share ?? 0) / WHOLE_IN_BASIS_POINTS, 2)}
					onPress={() => navigation.navigate("SalonShare", { month })}
				/>
			</RowGroup>
		</SummaryPanel>
	);
	const renderItem = ({
		id,
		category,
		amountCents,
		date,
		note,
		monthly,
	}: Expense): ReactElement => (
		<RecordCard
			title={t(`finance.categories.${category}`)}
			figure={format.money(amountCents)}
			lines={[format.day(date), note]}
			badges={
				<>
					{amountCents < 0 && (
						<Badge icon="arrow-undo-outline" tone="muted" label={t("finance.supplierRefund")} />
					)}
					{monthly && <Badge icon="repeat" tone="muted" label={t("finance.monthly")} />}
					<SyncErrorBadge id={id} />
				</>
			}
			onPress={() => navigation.navigate("ExpenseEditor", { id, month })}
		/>
	);
	const empty = (
		<EmptyState
			icon="wallet-outline"
			title={t("finance.noExpenses")}
			hint={t("finance.noExpensesHint")}
		>
			<Button label={t("finance.newExpense")} onPress={openNewEditor} />
		</EmptyState>
	);

	return (
		<StackScreen title={t("finance.figures.expensesCents")}>
			<HydrationGate>
				<CardList
					header={header}
					items={listMonthExpenses(book, month)}
					renderItem={renderItem}
					empty={empty}
				/>
				<AddButton withoutTabBar label={t("finance.addExpense")} onPress={openNewEditor} />
			</HydrationGate>
		</StackScreen>
	);
}
