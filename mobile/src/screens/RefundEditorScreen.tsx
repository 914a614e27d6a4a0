import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { createRemoveChange } from "@halfmoon/domain/book/changes";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { parseMoney } from "@halfmoon/domain/money/typedNumbers";
import { getAccount } from "@halfmoon/domain/payments/accounts";
import { planRefundCorrection, type RefundFields } from "@halfmoon/domain/payments/corrections";
import {
	findCharge,
	getDefaultRefundMethod,
	getRefundableCents,
	getRefundTarget,
	planRefund,
	type RefundTarget,
} from "@halfmoon/domain/payments/refunds";
import { type ReactNode, useState } from "react";
import { PaymentFields } from "../components/payments/PaymentFields";
import { SyncErrorNotice } from "../components/sync/SyncErrorCard";
import { EditorScreen } from "../components/ui/EditorScreen";
import { RecordCard } from "../components/ui/RecordCard";
import { WarningText } from "../components/ui/Text";
import { useLocale } from "../context/LocaleContext";
import { useBook, useBookIsWhole } from "../features/book/useBook";
import { useToday } from "../features/book/useNow";
import { getClientName } from "../features/clients/clientName";
import { describeProduct, joinDetails } from "../features/payments/describeMoneyRecord";
import { createPaymentDraft, type PaymentDraft } from "../features/payments/paymentDraft";
import { useMoneyEditor } from "../features/payments/useMoneyEditor";
import type { BookScreenProps } from "../navigation/routes";

/** The visit or sale to refund, with a warning if its client may not have paid for it. */
function ChargeCard({ target }: { target: RefundTarget }): ReactNode {
	const locale = useLocale();
	const { t, format } = locale;
	const book = useBook();
	const isFullyLoaded = useBookIsWhole();
	const charge = findCharge(book, target);
	if (!charge) return null;

	const { id, clientId, amountCents, occurredAt } = charge;
	const sale = book.productSales.get(id);
	const debtCents = clientId && isFullyLoaded ? getAccount(book, clientId).debtCents : 0;
	return (
		<>
			<RecordCard
				title={
					sale
						? describeProduct(sale, locale)
						: namesOfLines(book.appointments.get(id)?.services ?? [])
				}
				figure={format.money(amountCents)}
				lines={[
					joinDetails(
						format.date(toLocalDate(occurredAt)),
						clientId && getClientName(t, book, clientId),
					),
				]}
			/>
			{debtCents > 0 && (
				<WarningText>
					{t("payments.refundWhileOwing", { amount: format.money(debtCents) })}
				</WarningText>
			)}
		</>
	);
}

export function RefundEditorScreen({
	route: { params },
}: BookScreenProps<"RefundEditor">): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const today = useToday();
	const [originalRefund] = useState(() => (params.id ? book.refunds.get(params.id) : undefined));
	const target = getRefundTarget(originalRefund ?? params);
	const initialValues = originalRefund ?? {
		amountCents: target && getRefundableCents(book, target),
		method: target && getDefaultRefundMethod(book, target),
	};

	const editor = useMoneyEditor<PaymentDraft, RefundFields>({
		id: params.id,
		initialDraft: createPaymentDraft(initialValues, today, format),
		toFields: ({ amountCents, method, day, note }) => ({
			amountCents: parseMoney(amountCents, format.numberStyle),
			method,
			day,
			note,
		}),
		getName: () => t("ledger.types.refund"),
		planCreation: (currentBook, context, request) =>
			target
				? planRefund(currentBook, context, { ...request, target })
				: { error: { amountCents: "recordChanged" } },
		planCorrection: planRefundCorrection,
		planDeletion: (_book, id) => [createRemoveChange("refunds", id)],
	});

	return (
		<EditorScreen
			title={t("ledger.types.refund")}
			onSave={editor.save}
			onDelete={originalRefund && (() => editor.confirmDelete())}
		>
			<SyncErrorNotice id={editor.id} />
			{target && <ChargeCard target={target} />}
			<PaymentFields
				editor={editor}
				hint={t("payments.refundHint")}
				methodLabel={t("payments.paidBackBy")}
				autoFocus={false}
			/>
		</EditorScreen>
	);
}
