import type { Book } from "../book/book";
import { applyChanges, type Change } from "../book/changes";
import { sumAmounts, sumOf } from "../money/sum";
import type { AccountEntry } from "../records/accountEntry";
import type { Appointment, PaymentMethod, PaymentPart, Tender } from "../records/appointment";
import type { ProductSale } from "../records/productSale";
import { compareStrings } from "../text/order";
import { findMonthRecords, type MonthRecords } from "./monthRecords";

/** A null `method` is "not recorded". */
export interface Payment<Method = Tender | null> {
	method: Method;
	amountCents: number;
}

/** What a completed visit charges and how it is settled: `accountCents`, `splitParts`, the remainder. */
export interface Bill {
	priceCents: number;
	products: ProductSale[];
	/** The old debt that is collected with the visit. */
	debtPayments: AccountEntry[];
	debtCents: number;
	totalCents: number;
	/** Taken from the client's deposit and credit. */
	accountCents: number;
	/** `totalCents` less `accountCents`. */
	dueCents: number;
	splitParts: Payment<PaymentMethod>[];
	remainderCents: number;
	/** "account" if the client pays later. */
	remainderMethod: Tender | null;
	/** The remainder if the client pays later, otherwise zero. */
	unpaidCents: number;
	/** The split parts and the paid remainder. */
	received: Payment<PaymentMethod | null>[];
	tipCents: number;
	tipMethod: PaymentMethod | null;
}

export function isSplitPart(part: PaymentPart): part is Payment<PaymentMethod> {
	return part.method !== "account";
}

/** The part of `visit` that is stored as paid from the account, which may exceed its bill. */
export function getAccountPartCents({ paymentParts }: Appointment): number {
	return paymentParts
		? sumOf(paymentParts, (part) => (isSplitPart(part) ? 0 : part.amountCents))
		: 0;
}

/** The value of `paymentParts` for these parts. */
export function joinPaymentParts(
	accountCents: number,
	splitParts: readonly PaymentPart[],
): PaymentPart[] | null {
	const accountPart: PaymentPart = { method: "account", amountCents: accountCents };
	const parts = accountCents > 0 ? [accountPart, ...splitParts] : [...splitParts];
	return parts.length > 0 ? parts : null;
}

/** The share of `payments`, laid end to end, that covers `amountCents` from `offsetCents` on. */
export function slicePayments<Method>(
	payments: readonly Payment<Method>[],
	offsetCents: number,
	amountCents: number,
): Payment<Method>[] {
	const slices: Payment<Method>[] = [];
	let end = 0;
	for (const payment of payments) {
		const start = end;
		end += payment.amountCents;
		const overlap = Math.min(end, offsetCents + amountCents) - Math.max(start, offsetCents);
		if (overlap > 0) slices.push({ method: payment.method, amountCents: overlap });
	}
	return slices;
}

function compareSales(a: ProductSale, b: ProductSale): number {
	return compareStrings(a.name, b.name) || compareStrings(a.id, b.id);
}

/** `month` is the month of `visit`. Parts are cut to the bill, so no edit or merge can overpay it. */
export function buildBill(month: MonthRecords | undefined, visit: Appointment): Bill {
	const { id, priceCents, paymentMethod, paymentParts, paysLater } = visit;
	const products = month?.salesByAppointment.get(id)?.slice().sort(compareSales) ?? [];
	const debtPayments =
		month?.entriesByAppointment
			.get(id)
			?.filter(({ type }) => type === "debtPayment")
			.sort((a, b) => compareStrings(a.id, b.id)) ?? [];
	const chargeCents = priceCents + sumAmounts(products);
	const debtCents = sumAmounts(debtPayments);
	const accountCents = Math.min(getAccountPartCents(visit), chargeCents);
	const dueCents = chargeCents + debtCents - accountCents;

	const splitParts = paymentParts
		? slicePayments(paymentParts.filter(isSplitPart), 0, dueCents)
		: [];
	const remainderCents = dueCents - sumAmounts(splitParts);
	// Version 1.0 of the app sets `paymentMethod` without clearing `paysLater`.
	const isUnpaid = paysLater === true && paymentMethod === null;
	const paidRemainder = { method: paymentMethod, amountCents: isUnpaid ? 0 : remainderCents };
	return {
		priceCents,
		products,
		debtPayments,
		debtCents,
		totalCents: chargeCents + debtCents,
		accountCents,
		dueCents,
		splitParts,
		remainderCents,
		remainderMethod: isUnpaid ? "account" : paymentMethod,
		unpaidCents: isUnpaid ? remainderCents : 0,
		received: paidRemainder.amountCents > 0 ? [...splitParts, paidRemainder] : splitParts,
		tipCents: visit.tipCents ?? 0,
		tipMethod: visit.tipMethod ?? paymentMethod ?? splitParts.at(-1)?.method ?? null,
	};
}

/**
 * True if the completed `visit`, which `entry` names, accounts for the entry's money. A payment or tip
 * that was kept from the visit is on it again if a merge has overruled its deletion.
 */
export function isVisitEntry({ type, occurredAt }: AccountEntry, visit: Appointment): boolean {
	if (type === "tip") return occurredAt === visit.start && Boolean(visit.tipCents);
	return type === "debtPayment" || type === "prepayment";
}

/** Everything that settles `bill`, in the order in which it is allocated. Amounts may be zero. */
export function listBillPayments(bill: Bill): Payment[] {
	return [
		{ method: "account", amountCents: bill.accountCents },
		...bill.splitParts,
		{ method: bill.remainderMethod, amountCents: bill.remainderCents },
	];
}

export function getBill(book: Book, visit: Appointment): Bill {
	return buildBill(findMonthRecords(book, visit.start), visit);
}

/** `Bill.tipMethod`, without building the bill of a visit that names a method. */
export function getTipMethod(book: Book, visit: Appointment): PaymentMethod | null {
	return visit.tipMethod ?? visit.paymentMethod ?? getBill(book, visit).tipMethod;
}

/** True if `changes` reopen or delete a completed visit, and leave a product or debt of its bill. */
export function orphansBillItems(book: Book, changes: readonly Change[]): boolean {
	return changes.some((change) => {
		if (change.kind !== "appointments" || change.record?.status === "completed") return false;
		const visit = book.appointments.get(change.id);
		if (visit?.status !== "completed") return false;
		const { products, debtPayments } = getBill(applyChanges(book, changes), visit);
		return products.length + debtPayments.length > 0;
	});
}
