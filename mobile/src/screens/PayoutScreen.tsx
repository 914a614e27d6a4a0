import { includesDay } from "@halfmoon/domain/payouts/payPeriod";
import { getPayoutStatement } from "@halfmoon/domain/payouts/statement";
import type { ReactNode } from "react";
import { EarlierUnpaidPanel } from "../components/payouts/EarlierUnpaidPanel";
import { PayoutItemCard } from "../components/payouts/PayoutItemCard";
import { PayoutSummary } from "../components/payouts/PayoutSummary";
import { PayPeriodPanel } from "../components/payouts/PayPeriodPanel";
import { HydrationGate } from "../components/shell/HydrationGate";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { StackScreen } from "../components/ui/Screen";
import { useText } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { getMemberName } from "../features/team/memberName";
import type { BookScreenProps } from "../navigation/routes";

export function PayoutScreen({ navigation, route }: BookScreenProps<"Payout">): ReactNode {
	const t = useText();
	const { memberId, period } = route.params;
	const statement = getPayoutStatement(useBook(), memberId, period);

	const header = (
		<>
			<PayPeriodPanel
				period={period}
				onChange={(selected) => navigation.setParams({ period: selected })}
			/>
			<EarlierUnpaidPanel
				earlierUnpaid={statement.earlierUnpaid}
				onOpen={(range) => navigation.setParams({ period: { ...range, unit: "custom" } })}
			/>
			<PayoutSummary statement={statement} />
		</>
	);
	return (
		<StackScreen title={t("payouts.titleFor", { name: getMemberName(t, statement.member) })}>
			<HydrationGate>
				<CardList
					header={header}
					items={[...statement.carriedItems, ...statement.items]}
					getSectionTitle={({ day }) =>
						t(includesDay(period, day) ? "clients.visits" : "payouts.carried")
					}
					renderItem={(item) => <PayoutItemCard item={item} />}
					empty={
						<EmptyState
							icon="cash-outline"
							title={t("payouts.noVisits")}
							hint={t("payouts.noVisitsHint")}
						/>
					}
				/>
			</HydrationGate>
		</StackScreen>
	);
}
