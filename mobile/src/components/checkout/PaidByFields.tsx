import type { Book } from "@halfmoon/domain/book/book";
import { sumAmounts } from "@halfmoon/domain/money/sum";
import { getJointBill } from "@halfmoon/domain/payments/jointBill";
import { getLaterSettlement, getOwedCents } from "@halfmoon/domain/payments/laterSettlement";
import {
	type Appointment,
	type PaymentMethod,
	paymentMethods,
} from "@halfmoon/domain/records/appointment";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBookIsWhole, useBookPart, useBookReader } from "../../features/book/useBook";
import type { CheckoutControls } from "../../features/checkout/useCheckout";
import type { FieldBinding } from "../../features/editing/useAutosave";
import { space } from "../../theme/tokens";
import { EntryButton } from "../payments/EntryButton";
import { MethodChips } from "../payments/MethodChips";
import { Chip } from "../ui/Chip";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/Rows";
import { Hint, Text } from "../ui/Text";
import { TextField } from "../ui/TextField";

/** How the bill is paid: an optional amount for each method, and one method for the rest. */
export function PaidByFields({ checkout }: { checkout: CheckoutControls }): ReactNode {
	const { t, format } = useLocale();
	const { confirm } = usePrompts();
	const readBook = useBookReader();
	const isFullyLoaded = useBookIsWhole();
	const clients = useBookPart("clients");
	const { visits, bill, settlement, bindAmount, resetFields, saveFields } = checkout;
	const { splitParts, remainderCents, remainderMethod } = bill;

	// Null until Split is pressed. Clearing the last amount must not hide the fields.
	const [splitChoice, setSplitChoice] = useState<boolean | null>(null);
	const [wasSplitOnOpen] = useState(splitParts.length > 0);
	const isSplit = splitParts.length > 0 || (splitChoice ?? wasSplitOnOpen);
	const paysLater = remainderMethod === "account";
	const owedCents = getOwedCents(bill, settlement);
	// A method would record the whole remainder as received, on top of what has been paid since.
	const hasLaterPayment = paysLater && settlement.paidCents > 0;
	const client = clients.get(visits[0].clientId);

	const toggleSplit = (): void => {
		setSplitChoice(!isSplit);
		if (!isSplit) return;
		resetFields(paymentMethods);
		saveFields({ splitParts: [] });
	};

	const listSavedVisits = (book: Book): Appointment[] =>
		visits.map((visit) => book.appointments.get(visit.id) ?? visit);

	/** Reads the book again after each answer, since a sync can change it while the dialog is open. */
	const clearPaysLater = async (confirmedCents = 0): Promise<void> => {
		const book = readBook();
		const savedVisits = listSavedVisits(book);
		if (getJointBill(book, savedVisits).remainderMethod !== "account") return;
		const { paidCents } = getLaterSettlement(book, savedVisits);
		if (paidCents <= confirmedCents) return saveFields({ remainderMethod: null });

		const isConfirmed = await confirm({
			title: t("checkout.paidTwice.title"),
			message: t("checkout.paidTwice.message", { amount: format.money(paidCents) }),
			label: t("checkout.paidTwice.confirm"),
		});
		if (isConfirmed) await clearPaysLater(paidCents);
	};

	const togglePaysLater = (): void =>
		paysLater ? void clearPaysLater() : saveFields({ remainderMethod: "account" });

	const bindPart = (method: PaymentMethod): FieldBinding => {
		const storedCents = sumAmounts(splitParts.filter((part) => part.method === method));
		return bindAmount(method, storedCents || null, (amountCents, book) => {
			const savedParts = getJointBill(book, listSavedVisits(book)).splitParts;
			const otherParts = savedParts.filter((part) => part.method !== method);
			return { splitParts: amountCents ? [...otherParts, { method, amountCents }] : otherParts };
		});
	};

	// A later payment is unknown until the whole book is loaded, so a change here could record the money twice.
	if (paysLater && !isFullyLoaded) {
		return (
			<ListRow
				icon="time-outline"
				label={t("ledger.fields.paysLater")}
				detail={t("checkout.paymentsLoading")}
			/>
		);
	}
	return (
		<View style={layout.stack}>
			<Text variant="eyebrow" role="heading">
				{t("payments.paidBy")}
			</Text>
			{isSplit && (
				<View style={styles.parts}>
					{paymentMethods.map((method, index) => (
						<TextField
							key={method}
							autoFocus={index === 0 && splitChoice === true}
							kind="decimal"
							label={t(`finance.methods.${method}`)}
							{...bindPart(method)}
							style={styles.part}
						/>
					))}
				</View>
			)}
			{isSplit && (
				<Hint>
					{remainderCents > 0
						? t("checkout.remainder", { amount: format.money(remainderCents) })
						: t("checkout.noRemainder")}
				</Hint>
			)}
			{hasLaterPayment && owedCents > 0 && (
				<ListRow
					icon="wallet-outline"
					tone="warning"
					label={t("checkout.stillOwed", { amount: format.money(owedCents) })}
					trailing={client && <EntryButton clientId={client.id} type="debtPayment" />}
				/>
			)}
			{remainderCents > 0 && !hasLaterPayment && (
				<MethodChips
					label={t("payments.paidBy")}
					value={paysLater ? null : remainderMethod}
					onChange={(method) => saveFields({ remainderMethod: method })}
				/>
			)}
			<View style={layout.wrap}>
				<Chip
					plain
					role="checkbox"
					icon="git-branch-outline"
					label={t("checkout.split")}
					checked={isSplit}
					onPress={toggleSplit}
				/>
				{remainderCents > 0 && (paysLater || client) && (
					<Chip
						plain
						role="checkbox"
						icon="time-outline"
						label={t(
							hasLaterPayment && owedCents === 0 ? "checkout.paidLater" : "ledger.fields.paysLater",
						)}
						checked={paysLater}
						onPress={togglePaysLater}
					/>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	parts: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
	part: { flexGrow: 1, flexShrink: 1, flexBasis: "40%" },
});
