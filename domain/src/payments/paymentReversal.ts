import type { Book } from "../book/book";
import { createPutChange, createRemoveChange, type Change } from "../book/changes";
import { deriveId } from "../book/derivedIds";
import { groupBy } from "../book/groupBy";
import { toLocalDate } from "../calendar/days";
import { sumAmounts } from "../money/sum";
import type { AccountEntry } from "../records/accountEntry";
import { paymentMethods, type Appointment, type PaymentMethod } from "../records/appointment";
import type { Refund } from "../records/refund";
import { getBill, isVisitEntry } from "./bill";
import { findMonthRecords } from "./monthRecords";
import { listRefunds } from "./refunds";

export const paymentOutcomes = ["mistake", "credit"] as const;
export type PaymentOutcome = (typeof paymentOutcomes)[number];

interface ReversalOptions {
	outcome: PaymentOutcome;
	isDeleted: boolean;
}

/** The entries that are dated with `visit`: its collected debt, and kept entries that it replaces. */
export function listVisitEntries(book: Book, visit: Appointment): AccountEntry[] {
	const entries = findMonthRecords(book, visit.start)?.entriesByAppointment.get(visit.id) ?? [];
	return entries.filter((entry) => isVisitEntry(entry, visit));
}

/** The refunds of `visit` and of the products on its bill. */
export function listBillRefunds(book: Book, visit: Appointment): Refund[] {
	return [
		...listRefunds(book, { appointmentId: visit.id }),
		...getBill(book, visit).products.flatMap(({ id }) => listRefunds(book, { productSaleId: id })),
	];
}

/** False for a visit that was only marked completed, or only charged to the account, with no tip. */
export function hasRecordedPayment(book: Book, visit: Appointment): boolean {
	const { received, products, debtCents, tipCents } = getBill(book, visit);
	return (
		received.some(({ method }) => method !== null) ||
		products.length > 0 ||
		debtCents > 0 ||
		tipCents > 0 ||
		listBillRefunds(book, visit).length > 0
	);
}

type KeptPart = PaymentMethod | "tip" | null;

function deriveKeptEntryId({ id, start }: Appointment, part: KeptPart, index: number): string {
	return deriveId("keptPayment", id, start, String(part), String(index));
}

/** The entries that earlier reversals kept of `part`, while `visit` had its present start. */
function listKeptEntries(book: Book, visit: Appointment, part: KeptPart): AccountEntry[] {
	const entries: AccountEntry[] = [];
	for (;;) {
		const entry = book.accountEntries.get(deriveKeptEntryId(visit, part, entries.length));
		if (!entry) return entries;
		entries.push(entry);
	}
}

/** The same on every device, and new each time that the visit's payment is reversed. */
function getKeptEntryId(book: Book, visit: Appointment, part: KeptPart): string {
	return deriveKeptEntryId(visit, part, listKeptEntries(book, visit, part).length);
}

/** What the client of the reopened `visit` had paid for it, and was given as credit. */
export function getKeptPaymentCents(book: Book, visit: Appointment): number {
	return sumAmounts(
		[...paymentMethods, null]
			.flatMap((method) => listKeptEntries(book, visit, method))
			.filter(({ clientId }) => clientId === visit.clientId),
	);
}

/** Entries with the dates and methods of the visit's payments and refunds, so no day's till changes. */
function createCreditEntries(book: Book, visit: Appointment, isDeleted: boolean): AccountEntry[] {
	const shared = {
		clientId: visit.clientId,
		toClientId: null,
		memberId: null,
		openingBalance: null,
		note: null,
		updatedAt: visit.updatedAt,
	};
	const paymentsByMethod = groupBy(getBill(book, visit).received, ({ method }) => method);
	const prepayments = Array.from(paymentsByMethod, ([method, payments]): AccountEntry => ({
		...shared,
		id: getKeptEntryId(book, visit, method),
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
	{ outcome, isDeleted }: ReversalOptions,
): Change[] {
	const entries = outcome === "credit" ? createCreditEntries(book, visit, isDeleted) : [];
	return [
		...getBill(book, visit).products.map(({ id }) => createRemoveChange("productSales", id)),
		...listVisitEntries(book, visit).map(({ id }) => createRemoveChange("accountEntries", id)),
		...listBillRefunds(book, visit).map(({ id }) => createRemoveChange("refunds", id)),
		...entries.map((entry) => createPutChange("accountEntries", entry)),
	];
}

function planKeptTip(book: Book, visit: Appointment): Change[] {
	const { tipCents, tipMethod } = getBill(book, visit);
	if (tipCents === 0) return [];
	return [
		createPutChange("accountEntries", {
			id: getKeptEntryId(book, visit, "tip"),
			clientId: visit.clientId,
			type: "tip",
			amountCents: tipCents,
			method: tipMethod,
			appointmentId: visit.id,
			toClientId: null,
			memberId: visit.memberId,
			openingBalance: null,
			note: null,
			occurredAt: visit.start,
			updatedAt: visit.updatedAt,
		}),
	];
}

/** The tip that was kept when `visit` was reopened, unless `visit` has moved to another day since. */
export function findKeptTip(book: Book, { id, start }: Appointment): AccountEntry | undefined {
	return findMonthRecords(book, start)
		?.entriesByAppointment.get(id)
		?.find(
			({ type, occurredAt }) => type === "tip" && toLocalDate(occurredAt) === toLocalDate(start),
		);
}

/** For a visit that is reopened or deleted. With "credit", its tip stays in its day's till too. */
export function planVisitReversal(
	book: Book,
	visit: Appointment,
	options: ReversalOptions,
): Change[] {
	const tipChanges = options.outcome === "credit" ? planKeptTip(book, visit) : [];
	return [...planPaymentReversal(book, visit, options), ...tipChanges];
}
