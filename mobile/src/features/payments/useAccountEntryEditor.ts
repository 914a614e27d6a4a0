import type { Book } from "@halfmoon/domain/book/book";
import { applyChanges } from "@halfmoon/domain/book/changes";
import { parseMoney } from "@halfmoon/domain/money/typedNumbers";
import { planAccountEntry, planEntryDeletion } from "@halfmoon/domain/payments/accountEntries";
import { getAccount } from "@halfmoon/domain/payments/accounts";
import { type EntryFields, planEntryCorrection } from "@halfmoon/domain/payments/corrections";
import type { AccountEntry, AccountEntryType } from "@halfmoon/domain/records/accountEntry";
import { useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import type { BookRoutes } from "../../navigation/routes";
import { useBook } from "../book/useBook";
import { useToday } from "../book/useNow";
import { getClientName } from "../clients/clientName";
import { showFieldErrors } from "../editing/showFieldErrors";
import { describeAccount } from "./describeBalance";
import { createPaymentDraft, type PaymentDraft } from "./paymentDraft";
import { type MoneyEditor, useMoneyEditor } from "./useMoneyEditor";

export interface AccountEntryEditor extends MoneyEditor<PaymentDraft> {
	type: AccountEntryType;
	originalEntry: AccountEntry | undefined;
	appointmentId: string | undefined;
	confirmEntryDelete(): Promise<void>;
}

/** An entry that settles a debt or uses credit starts at all of it. */
function getDefaultAmount(
	book: Book,
	type: AccountEntryType,
	clientId: string | undefined,
): number {
	if (!clientId) return 0;
	if (type === "debtPayment" || type === "writeOff") return getAccount(book, clientId).debtCents;
	if (type === "payback" || type === "transfer") return getAccount(book, clientId).creditCents;
	return 0;
}

export function useAccountEntryEditor(
	params: BookRoutes["AccountEntryEditor"],
): AccountEntryEditor {
	const locale = useLocale();
	const { t, format } = locale;
	const book = useBook();
	const today = useToday();
	const [originalEntry] = useState(() =>
		params.id ? book.accountEntries.get(params.id) : undefined,
	);
	const type = originalEntry?.type ?? params.type ?? "prepayment";
	const appointmentId = originalEntry?.appointmentId ?? params.appointmentId;
	const initialValues = originalEntry ?? {
		clientId: params.clientId,
		amountCents: getDefaultAmount(book, type, params.clientId),
	};

	const editor = useMoneyEditor<PaymentDraft, EntryFields>({
		id: params.id,
		initialDraft: createPaymentDraft(initialValues, params.day ?? today, format),
		toFields: ({ amountCents, method, day, note, clientId, toClientId }) => ({
			amountCents: parseMoney(amountCents, format.numberStyle),
			clientId: clientId ?? "",
			toClientId,
			method,
			day,
			note,
		}),
		getName: () => t(`ledger.types.${type}`),
		planCreation: (currentBook, context, request) =>
			planAccountEntry(currentBook, context, { ...request, type, appointmentId }),
		planCorrection: planEntryCorrection,
		planDeletion: planEntryDeletion,
	});

	const save = async (): Promise<void> => {
		const clientField = type === "transfer" ? "toClientId" : "clientId";
		if (editor.form.getValues(clientField)) await editor.save();
		else showFieldErrors(editor.form, { [clientField]: "clientRequired" });
	};

	const confirmEntryDelete = (): Promise<void> => {
		const bookAfter = applyChanges(book, planEntryDeletion(book, editor.id));
		const describeResult = (clientId: string): string =>
			t("payments.balanceAfter", {
				name: getClientName(t, book, clientId),
				balance: describeAccount(bookAfter, clientId, locale),
			});
		const clientIds = [originalEntry?.clientId, originalEntry?.toClientId];
		return editor.confirmDelete(clientIds.flatMap((id) => (id ? describeResult(id) : [])));
	};

	return { ...editor, type, originalEntry, appointmentId, save, confirmEntryDelete };
}
