import { getStatement } from "@halfmoon/domain/payments/accounts";
import { listClientSales } from "@halfmoon/domain/payments/productSales";
import { type ReactNode, useMemo } from "react";
import { AccountSummary } from "../components/payments/AccountSummary";
import { MoneyRecordCard } from "../components/payments/MoneyRecordCard";
import { StatementCard } from "../components/payments/StatementCard";
import { HydrationGate } from "../components/shell/HydrationGate";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { StackScreen } from "../components/ui/Screen";
import { useText } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import type { BookScreenProps } from "../navigation/routes";

function AccountList({ clientId }: { clientId: string }): ReactNode {
	const t = useText();
	const book = useBook();
	const items = useMemo(
		() => [...getStatement(book, clientId), ...listClientSales(book, clientId)],
		[book, clientId],
	);
	return (
		<CardList
			header={<AccountSummary clientId={clientId} />}
			items={items}
			getSectionTitle={(item) =>
				t("balanceCents" in item ? "payments.statement" : "payments.purchases")
			}
			renderItem={(item) =>
				"balanceCents" in item ? (
					<StatementCard line={item} />
				) : (
					<MoneyRecordCard hidesClient item={{ kind: "productSales", record: item }} />
				)
			}
			empty={
				<EmptyState
					icon="wallet-outline"
					title={t("payments.noStatement")}
					hint={t("payments.noStatementHint")}
				/>
			}
		/>
	);
}

export function ClientAccountScreen({ route }: BookScreenProps<"ClientAccount">): ReactNode {
	const t = useText();
	return (
		<StackScreen title={t("payments.account")}>
			<HydrationGate>
				<AccountList clientId={route.params.id} />
			</HydrationGate>
		</StackScreen>
	);
}
