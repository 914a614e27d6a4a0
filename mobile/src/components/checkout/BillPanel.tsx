import { getCustomPrice, namesOfLines } from "@halfmoon/domain/appointments/lines";
import { listBillRefunds } from "@halfmoon/domain/payments/paymentReversal";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { useBook, useBookIsWhole } from "../../features/book/useBook";
import { splitAccountPart } from "../../features/checkout/describeBill";
import type { CheckoutControls } from "../../features/checkout/useCheckout";
import { describeProduct } from "../../features/payments/describeMoneyRecord";
import { appendAssigneeName } from "../../features/team/memberName";
import { useBookNavigation } from "../../navigation/routes";
import { themedStyles } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { MoneyRecordRows } from "../payments/MoneyRecordRows";
import { Button } from "../ui/Button";
import { DeferredMount } from "../ui/DeferredMount";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { Hint, Text } from "../ui/Text";
import { AccountOffer } from "./AccountOffer";
import { BillLine } from "./BillLine";
import { EditableBillLine } from "./EditableBillLine";

interface BillPanelProps {
	checkout: CheckoutControls;
	onEditVisit(): void;
}

export function BillPanel({ checkout, onEditVisit }: BillPanelProps): ReactNode {
	const locale = useLocale();
	const { t, format } = locale;
	const styles = useStyles();
	const book = useBook();
	const isFullyLoaded = useBookIsWhole();
	const navigation = useBookNavigation();

	const { visits, bill, settlement, bindAmount } = checkout;
	// A product goes on the first visit, so that two devices derive the same id for its sale.
	const [firstVisit] = visits;
	const { depositCents, creditCents } = splitAccountPart(book, visits);
	const dueText = format.money(bill.dueCents);
	const describeServices = (visit: Appointment): string =>
		appendAssigneeName(t, book, visit, namesOfLines(visit.services));

	return (
		<Panel role="group" aria-label={t("checkout.bill")} style={styles.panel}>
			<Text variant="eyebrow" role="heading">
				{format.dayAndTime(firstVisit.start)}
			</Text>
			{visits.map(({ id, notes }) =>
				notes ? (
					<Hint key={id} numberOfLines={3}>
						{notes}
					</Hint>
				) : null,
			)}
			<View>
				{visits.map((visit) => (
					<EditableBillLine
						key={visit.id}
						label={describeServices(visit)}
						value={format.money(visit.priceCents)}
						fieldLabel={t("checkout.newPrice")}
						field={checkout
							.getVisitControls(visit.id)
							.bindAmount("price", getCustomPrice(visit), (customPriceCents) => ({
								customPriceCents,
							}))}
					/>
				))}
				{bill.products.map((sale) => (
					<BillLine
						key={sale.id}
						label={describeProduct(sale, locale)}
						value={format.money(sale.amountCents)}
						onPress={() => navigation.navigate("ProductSaleEditor", { id: sale.id })}
					/>
				))}
				<EditableBillLine
					isEmpty={bill.debtCents === 0}
					label={t("checkout.oldDebt")}
					value={format.money(bill.debtCents)}
					fieldLabel={t("checkout.debtToCollect")}
					field={bindAmount("debt", bill.debtCents || null, (debtCents) => ({ debtCents }))}
				/>
				{depositCents > 0 && (
					<BillLine label={t("ledger.types.deposit")} value={format.money(-depositCents)} />
				)}
				<EditableBillLine
					isEmpty={creditCents === 0}
					label={t("checkout.creditUsed")}
					value={format.money(-creditCents)}
					fieldLabel={t("checkout.creditToUse")}
					field={bindAmount("credit", creditCents || null, (cents) => ({
						accountCents:
							typeof cents === "number" ? depositCents + cents : (cents ?? depositCents),
					}))}
				/>
			</View>
			<View
				accessible
				role="group"
				aria-label={`${t("checkout.toPay")}: ${dueText}`}
				style={[layout.spread, styles.total]}
			>
				<Text variant="title">{t("checkout.toPay")}</Text>
				<Text variant="title">{dueText}</Text>
			</View>
			{settlement.paidCents > 0 && (
				<BillLine label={t("payouts.alreadyPaid")} value={format.money(-settlement.paidCents)} />
			)}
			{settlement.writtenOffCents > 0 && (
				<BillLine
					label={t("ledger.types.writeOff")}
					value={format.money(-settlement.writtenOffCents)}
				/>
			)}
			<MoneyRecordRows
				items={visits
					.flatMap((visit) => listBillRefunds(book, visit))
					.map((record) => ({ kind: "refunds", record }))}
			/>
			<DeferredMount>{isFullyLoaded && <AccountOffer checkout={checkout} />}</DeferredMount>
			<View style={layout.panelActions}>
				<Button
					kind="plain"
					icon="create-outline"
					label={t("checkout.editVisit")}
					onPress={onEditVisit}
				/>
				<Button
					kind="plain"
					icon="bag-add-outline"
					label={t("payments.addProduct")}
					onPress={() => navigation.navigate("ProductSaleEditor", { appointmentId: firstVisit.id })}
				/>
			</View>
		</Panel>
	);
}

const useStyles = themedStyles((colors) => ({
	panel: { gap: space.xs, paddingBottom: space.xs },
	total: { paddingTop: space.gutter, borderTopWidth: 1, borderColor: colors.divider },
}));
