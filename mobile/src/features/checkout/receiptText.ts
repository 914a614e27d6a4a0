import {
	groupLines,
	hasCustomPrice,
	namesOfLines,
	priceOfLines,
} from "@halfmoon/domain/appointments/lines";
import type { Book } from "@halfmoon/domain/book/book";
import { toSalonTime } from "@halfmoon/domain/calendar/salonTime";
import { sumAmounts } from "@halfmoon/domain/money/sum";
import type { Visits } from "@halfmoon/domain/payments/checkout";
import { getJointBill } from "@halfmoon/domain/payments/jointBill";
import { listBillRefunds } from "@halfmoon/domain/payments/paymentReversal";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { Locale } from "../../localization/locale";
import { describeProduct } from "../payments/describeMoneyRecord";
import { appendAssigneeName } from "../team/memberName";
import { splitAccountPart } from "./describeBill";

/** A plain-text receipt for the client. It has none of the owner's notes. */
export function buildReceiptText(locale: Locale, book: Book, ...visits: Visits): string {
	const { t, format } = locale;
	const { businessName, businessAddress, businessPhone, taxNumber } = book.owner;
	const [{ start, clientId }] = visits;
	const { day, minutes } = toSalonTime(book.owner, start);
	const bill = getJointBill(book, visits);
	const { depositCents, creditCents } = splitAccountPart(book, visits);

	const formatLine = (label: string, cents: number): string => `${label}: ${format.money(cents)}`;
	const formatOptionalLine = (label: string, cents: number): string | null =>
		cents > 0 ? formatLine(label, cents) : null;
	const formatServiceLines = (visit: Appointment): string[] => {
		const lines = hasCustomPrice(visit)
			? [{ nameSnapshot: namesOfLines(visit.services), priceCents: visit.priceCents }]
			: groupLines(visit.services).map((group) => ({
					nameSnapshot: namesOfLines(group),
					priceCents: priceOfLines(group),
				}));
		return lines.map(({ nameSnapshot, priceCents }) =>
			formatLine(appendAssigneeName(t, book, visit, nameSnapshot), priceCents),
		);
	};

	const business = [
		businessName,
		businessAddress,
		businessPhone,
		taxNumber && t("checkout.receipt.taxNumber", { number: taxNumber }),
	];
	const heading = [
		t("checkout.receipt.title"),
		`${format.dateWithYear(day)}, ${format.clock(minutes)}`,
		book.clients.get(clientId)?.name,
	];
	const charges = [
		...visits.flatMap(formatServiceLines),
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
		...visits.map((visit) =>
			formatOptionalLine(
				appendAssigneeName(t, book, visit, t("ledger.types.tip")),
				visit.tipCents ?? 0,
			),
		),
		formatOptionalLine(
			t("ledger.types.refund"),
			sumAmounts(visits.flatMap((visit) => listBillRefunds(book, visit))),
		),
	];

	return [business, heading, charges, payments, [t("checkout.receipt.thanks")]]
		.map((lines) => lines.filter(Boolean).join("\n"))
		.filter(Boolean)
		.join("\n\n");
}
