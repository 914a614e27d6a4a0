import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { type Account, getAccount } from "@halfmoon/domain/payments/accounts";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { getClientName } from "../../features/clients/clientName";
import { useSendMessage } from "../../features/messages/useSendMessage";
import { useBookNavigation } from "../../navigation/routes";
import { Button } from "../ui/Button";
import { FigureRow, Headline } from "../ui/Figures";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { Hint } from "../ui/Text";
import { EntryButton } from "./EntryButton";

function getBalanceState({ debtCents, creditCents }: Account): "debt" | "credit" | "settled" {
	if (debtCents > 0) return "debt";
	return creditCents > 0 ? "credit" : "settled";
}

/** A client's balance and held deposits, with the actions that the balance allows. */
export function AccountSummary({ clientId }: { clientId: string }): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const navigation = useBookNavigation();
	const sendMessage = useSendMessage();
	const client = book.clients.get(clientId);
	const account = getAccount(book, clientId);
	const state = getBalanceState(account);

	return (
		<>
			<Panel title={getClientName(t, book, clientId)}>
				<Headline
					label={t(`payments.balanceLabels.${state}`)}
					value={format.money(account.debtCents || account.creditCents)}
				/>
				{account.heldDeposits.map(({ appointment, amountCents }) => (
					<FigureRow
						key={appointment.id}
						label={t("payments.depositFor", { day: format.date(toLocalDate(appointment.start)) })}
						value={format.money(amountCents)}
					/>
				))}
				{account.heldCents > 0 && <Hint>{t("payments.heldHint")}</Hint>}
				{state === "debt" && (
					<View style={layout.wrap}>
						<EntryButton
							clientId={clientId}
							type="debtPayment"
							kind="primary"
							style={layout.grow}
						/>
						{client && (
							<Button
								label={t("messages.message")}
								onPress={() =>
									sendMessage({ client, kind: "debt", amountCents: account.debtCents })
								}
							/>
						)}
						<EntryButton clientId={clientId} type="writeOff" kind="plain" />
					</View>
				)}
				{state === "credit" && (
					<View style={layout.wrap}>
						<EntryButton clientId={clientId} type="transfer" style={layout.grow} />
						<EntryButton clientId={clientId} type="payback" style={layout.grow} />
					</View>
				)}
			</Panel>
			<View style={layout.wrap}>
				<EntryButton clientId={clientId} type="prepayment" style={layout.grow} />
				<EntryButton clientId={clientId} type="voucher" style={layout.grow} />
				<Button
					label={t("payments.sellProduct")}
					onPress={() => navigation.navigate("ProductSaleEditor", { clientId })}
					style={layout.grow}
				/>
			</View>
		</>
	);
}
