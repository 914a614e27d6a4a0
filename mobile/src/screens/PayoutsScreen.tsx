import { sumOf } from "@halfmoon/domain/money/sum";
import { sumPay } from "@halfmoon/domain/payouts/payoutItems";
import { getDefaultPayPeriod, type PayPeriod } from "@halfmoon/domain/payouts/payPeriod";
import { listPayoutStatements } from "@halfmoon/domain/payouts/statement";
import { type ReactNode, useState } from "react";
import { PayoutBadge } from "../components/payouts/PayoutBadge";
import { PayPeriodPanel } from "../components/payouts/PayPeriodPanel";
import { HydrationGate } from "../components/shell/HydrationGate";
import { Badge } from "../components/ui/Badge";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { Tiles } from "../components/ui/Figures";
import { StackScreen } from "../components/ui/Screen";
import { RecordCard } from "../components/ui/RecordCard";
import { useLocale, useText } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useToday } from "../features/book/useNow";
import { getMemberName } from "../features/team/memberName";
import { useBookNavigation } from "../navigation/routes";

function PayoutList(): ReactNode {
	const { t, format, weekStartsOn } = useLocale();
	const book = useBook();
	const today = useToday();
	const navigation = useBookNavigation();
	const [period, setPeriod] = useState<PayPeriod>(() =>
		getDefaultPayPeriod(book, today, weekStartsOn),
	);

	const statements = listPayoutStatements(book, period);
	const total = sumPay(statements.map(({ earned }) => earned));
	// One member's overpayment does not lower what the others are owed.
	const totalDueCents = sumOf(statements, ({ dueCents }) => Math.max(0, dueCents));

	const header = (
		<>
			<PayPeriodPanel period={period} onChange={setPeriod} />
			<Tiles
				figures={[
					{
						label: t("finance.figures.commissionCents"),
						value: format.money(total.commissionCents),
					},
					{ label: t("finance.figures.tipsCents"), value: format.money(total.tipCents) },
					{ label: t("payouts.toPay"), value: format.money(totalDueCents) },
				]}
			/>
		</>
	);
	return (
		<CardList
			header={header}
			items={statements}
			renderItem={({
				member,
				visitCount,
				revenueCents,
				earned,
				carriedCents,
				dueCents,
				earlierUnpaid,
				status,
			}) => (
				<RecordCard
					title={getMemberName(t, member)}
					figure={format.money(dueCents)}
					lines={[
						`${t("reports.visits", { count: visitCount })} · ${format.money(revenueCents)}`,
						t("reports.memberCommission", { amount: format.money(earned.commissionCents) }),
						t("reports.memberTips", { amount: format.money(earned.tipCents) }),
						carriedCents !== 0 && `${t("payouts.carried")}: ${format.money(carriedCents)}`,
					]}
					badges={
						<>
							<PayoutBadge status={status} />
							{earlierUnpaid && (
								<Badge
									tone="warning"
									label={t("payouts.earlierUnpaid", {
										amount: format.money(earlierUnpaid.dueCents),
									})}
								/>
							)}
						</>
					}
					onPress={() => navigation.navigate("Payout", { memberId: member.id, period })}
				/>
			)}
			empty={
				<EmptyState
					icon="people-outline"
					title={t("payouts.nobody")}
					hint={t("payouts.nobodyHint")}
				/>
			}
		/>
	);
}

export function PayoutsScreen(): ReactNode {
	const t = useText();
	return (
		<StackScreen title={t("payouts.title")}>
			<HydrationGate>
				<PayoutList />
			</HydrationGate>
		</StackScreen>
	);
}
