import { hasCustomPrice, namesOfLines } from "@halfmoon/domain/appointments/lines";
import type { Book } from "@halfmoon/domain/book/book";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { sumAmounts } from "@halfmoon/domain/money/sum";
import { getBill } from "@halfmoon/domain/payments/bill";
import { listBillRefunds } from "@halfmoon/domain/payments/paymentReversal";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { Locale } from "../../localization/locale";
import { describeProduct } from "../payments/describeMoneyRecord";
import { splitAccountPart } from "./describeBill";

/** A plain-text receipt for the client. It has none of the owner's notes. */
export function buildReceiptText(locale: Locale, book: Book, visit: Appointment): string {
	const { t, format } = locale;
	const { businessName, businessAddress, businessPhone, taxNumber } = book.owner;
	const bill = getBill(book, visit);
	const { depositCents, creditCents } = splitAccountPart(book, visit, bill);

	const formatLine = (label: string, cents: number): string => `${label}: ${format.money(cents)}`;
	const formatOptionalLine = (label: string, cents: number): string | null =>
		cents > 0 ? formatLine(label, cents) : null;

	const business = [
		businessName,
		businessAddress,
		businessPhone,
		taxNumber && t("checkout.receipt.taxNumber", { number: taxNumber }),
	];
	const heading = [
		t("checkout.receipt.title"),
		`${format.dateWithYear(toLocalDate(visit.start))}, ${format.time(visit.start)}`,
		book.clients.get(visit.clientId)?.name,
	];
	const charges = [
		...(hasCustomPrice(visit)
			? [formatLine(namesOfLines(visit.services), visit.priceCents)]
			: visit.services.map((line) => formatLine(line.nameSnapshot, line.priceCents))),
		...bill.products.map((sale) => formatLine(describeProduct(sale, locale), sale.amountCents)),
		formatOptionalLine(t("checkout.oldDebt"), bill.debtCents),
		formatLine(t("booking.total"), bill.totalCents),
	];
	const payments = [
		formatOptionalLine(t("ledger.types.deposit"), depositCents),
		formatOptionalLine(t("checkout.creditUsed"), creditCents),
		...bill.received.map(({ method, amountCents }) =>
			formatLine(t(method ? `finance.methods.${method}` : "checkout.receipt.paid"), amountCents),
		),
		formatOptionalLine(t("checkout.receipt.onAccount"), bill.unpaidCents),
		formatOptionalLine(t("ledger.types.tip"), bill.tipCents),
		formatOptionalLine(t("ledger.types.refund"), sumAmounts(listBillRefunds(book, visit))),
	];

	return [business, heading, charges, payments, [t("checkout.receipt.thanks")]]
		.map((lines) => lines.filter(Boolean).join("\n"))
		.filter(Boolean)
		.join("\n\n");
}
