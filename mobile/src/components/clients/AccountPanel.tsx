import { getAccount, getStatement } from "@halfmoon/domain/payments/accounts";
import { listClientSales } from "@halfmoon/domain/payments/productSales";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { describeAccount } from "../../features/payments/describeBalance";
import { useBookNavigation } from "../../navigation/routes";
import { EntryButton } from "../payments/EntryButton";
import { Button } from "../ui/Button";
import { Panel } from "../ui/Panel";
import { ListRow, RowGroup } from "../ui/Rows";

/** The balance on a client's page. For a client without an account, only the way to start one. */
export function AccountPanel({ clientId }: { clientId: string }): ReactNode {
	const locale = useLocale();
	const { t, format } = locale;
	const book = useBook();
	const navigation = useBookNavigation();
	const openAccount = (): void => navigation.navigate("ClientAccount", { id: clientId });

	if (getStatement(book, clientId).length === 0 && listClientSales(book, clientId).length === 0)
		return (
			<Button
				kind="plain"
				icon="wallet-outline"
				label={t("payments.startAccount")}
				onPress={openAccount}
			/>
		);

	const { debtCents, heldCents } = getAccount(book, clientId);
	return (
		<Panel title={t("payments.account")}>
			<RowGroup>
				<ListRow
					icon="wallet-outline"
					tone={debtCents > 0 ? "warning" : undefined}
					label={describeAccount(book, clientId, locale)}
					detail={
						heldCents > 0
							? t("payments.held", { amount: format.money(heldCents) })
							: t("payments.statementHint")
					}
					trailing={debtCents > 0 && <EntryButton clientId={clientId} type="debtPayment" />}
					onPress={openAccount}
				/>
			</RowGroup>
		</Panel>
	);
}
