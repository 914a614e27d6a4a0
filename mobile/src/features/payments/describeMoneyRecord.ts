import type { Book } from "@halfmoon/domain/book/book";
import { findBillingVisit, type MoneyRecord } from "@halfmoon/domain/payments/moneyRecords";
import type { ProductSale } from "@halfmoon/domain/records/productSale";
import type { Locale } from "../../localization/locale";
import { getClientName } from "../clients/clientName";

interface MoneyRecordText {
	title: string;
	/** Negative for money that went out. */
	amount: string;
	/** Empty for a sale without a client. */
	clientNames: string;
	method: string | null;
}

export function joinDetails(...details: (string | null | false | undefined)[]): string {
	return details.filter(Boolean).join(" · ");
}

export function describeProduct({ name, quantity }: ProductSale, { t, format }: Locale): string {
	return quantity === 1
		? name
		: t("payments.productCount", { name, quantity: format.number(quantity) });
}

function describeMethod(book: Book, item: MoneyRecord, { t }: Locale): string | null {
	const { method } = item.record;
	if (findBillingVisit(book, item)) return t("payments.withVisit");
	if (item.kind === "accountEntries" && item.record.openingBalance)
		return t("ledger.fields.openingBalance");
	return method && t(`finance.methods.${method}`);
}

export function describeMoneyRecord(
	book: Book,
	item: MoneyRecord,
	locale: Locale,
): MoneyRecordText {
	const { t, format } = locale;
	const { kind, record } = item;
	const entry = kind === "accountEntries" ? record : undefined;
	const isOutgoing = kind === "refunds" || entry?.type === "payback";
	return {
		title:
			kind === "productSales"
				? describeProduct(record, locale)
				: t(`ledger.types.${entry?.type ?? "refund"}`),
		amount: format.money(isOutgoing ? -record.amountCents : record.amountCents),
		clientNames: [record.clientId, entry?.toClientId]
			.flatMap((id) => (id ? getClientName(t, book, id) : []))
			.join(" › "),
		method: describeMethod(book, item, locale),
	};
}
