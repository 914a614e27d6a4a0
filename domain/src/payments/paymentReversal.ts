import type { Book } from "../book/book";
import { put, remove, type Change } from "../book/changes";
import { deriveId } from "../book/derivedIds";
import { groupBy } from "../book/groupBy";
import { sumAmounts } from "../money/sum";
import type { AccountEntry } from "../records/accountEntry";
import type { Appointment, PaymentMethod } from "../records/appointment";
import type { Refund } from "../records/refund";
import { getBill } from "./bill";
import { findMonthRecords } from "./monthRecords";
import { listRefunds } from "./refunds";

export const paymentOutcomes = ["mistake", "credit"] as const;
export type PaymentOutcome = (typeof paymentOutcomes)[number];

/** The entries that are dated with `visit`: its collected debt, and prepayments that it replaces. */
export function listVisitEntries(book: Book, visit: Appointment): AccountEntry[] {
	const entries = findMonthRecords(book, visit.start)?.entriesByAppointment.get(visit.id) ?? [];
	return entries.filter(({ type }) => type === "debtPayment" || type === "prepayment");
}

/** The refunds of `visit` and of the products on its bill. */
export function listBillRefunds(book: Book, visit: Appointment): Refund[] {
	return [
		...listRefunds(book, { appointmentId: visit.id }),
		...getBill(book, visit).products.flatMap(({ id }) => listRefunds(book, { productSaleId: id })),
	];
}

/** False for a visit that was only marked completed, or only charged to the account. */
export function hasRecordedPayment(book: Book, visit: Appointment): boolean {
	const { received, products, debtCents } = getBill(book, visit);
	return (
		received.some(({ method }) => method !== null) ||
		products.length > 0 ||
		debtCents > 0 ||
		listBillRefunds(book, visit).length > 0
	);
}

/** The same on every device, and new each time that the visit's payment is reversed. */
function getPrepaymentId(book: Book, visit: Appointment, method: PaymentMethod | null): string {
	for (let attempt = 0; ; attempt++) {
		const id = deriveId("keptPayment", visit.id, visit.start, String(method), String(attempt));
		if (!book.accountEntries.get(id)) return id;
	}
}

/** Entries with the dates and methods of the visit's payments and refunds, so no day's till changes. */
function createCreditEntries(book: Book, visit: Appointment, isDeleted: boolean): AccountEntry[] {
	const shared = {
		clientId: visit.clientId,
		toClientId: null,
		note: null,
		updatedAt: visit.updatedAt,
	};
	const paymentsByMethod = groupBy(getBill(book, visit).received, ({ method }) => method);
	const prepayments = Array.from(paymentsByMethod, ([method, payments]): AccountEntry => ({
		...shared,
		id: getPrepaymentId(book, visit, method),
		type: "prepayment",
		amountCents: sumAmounts(payments),
		method,
		appointmentId: isDeleted ? visit.id : null,
		occurredAt: visit.start,
	}));
	const paybacks = listBillRefunds(book, visit).map(
		({ id, amountCents, method, note, occurredAt }): AccountEntry => ({
			...shared,
			id: deriveId("keptRefund", id),
			type: "payback",
			amountCents,
			method,
			note,
			appointmentId: null,
			occurredAt,
		}),
	);
	return [...prepayments, ...paybacks];
}

/** Deletes what checkout added to `visit`. With "credit", the money goes to the client's account. */
export function planPaymentReversal(
	book: Book,
	visit: Appointment,
	{ outcome, isDeleted }: { outcome: PaymentOutcome; isDeleted: boolean },
): Change[] {
	const entries = outcome === "credit" ? createCreditEntries(book, visit, isDeleted) : [];
	return [
		...getBill(book, visit).products.map(({ id }) => remove("productSales", id)),
		...listVisitEntries(book, visit).map(({ id }) => remove("accountEntries", id)),
		...listBillRefunds(book, visit).map(({ id }) => remove("refunds", id)),
		...entries.map((entry) => put("accountEntries", entry)),
	];
}
