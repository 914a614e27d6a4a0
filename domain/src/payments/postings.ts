// Turns records into dated postings. Every figure about money received is a sum over these.

import { isCompleted } from "../appointments/lookup";
import type { Book } from "../book/book";
import { memoizeByReference } from "../book/memoize";
import type { Instant, Interval } from "../calendar/interval";
import { sumAmounts } from "../money/sum";
import type { AccountEntry, AccountEntryType } from "../records/accountEntry";
import type { Appointment, PaymentMethod } from "../records/appointment";
import { toMonthShardKey } from "../records/declaration";
import type { Refund } from "../records/refund";
import { buildBill, isVisitEntry, listBillPayments, slicePayments, type Payment } from "./bill";
import { findMonthRecords, listMonthRecords, type MonthRecords } from "./monthRecords";

export type PostingType = "visit" | "product" | "fee" | "refund" | AccountEntryType;

interface PostingSource {
	type: PostingType;
	/** The id of the appointment, product sale, refund or account entry. */
	sourceId: string;
	occurredAt: Instant;
	clientId: string | null;
	/** The completed visit whose bill this is part of. */
	visitId: string | null;
}

/** `receivedCents` equals `incomeCents` plus `accountCents`, except in a transfer or opening balance. */
export interface Posting extends PostingSource {
	method: PaymentMethod | null;
	/** Money in, or out if negative. */
	receivedCents: number;
	/** The effect on profit. */
	incomeCents: number;
	/** The change in the client's balance. */
	accountCents: number;
	tipCents: number;
}

const NO_AMOUNTS = { method: null, receivedCents: 0, incomeCents: 0, accountCents: 0, tipCents: 0 };

/** A fee counts only while the appointment is cancelled or a no-show. */
export function getFeeCents({ status, feeCents }: Appointment): number {
	return status === "cancelled" || status === "no_show" ? (feeCents ?? 0) : 0;
}

function toSource(
	type: PostingType,
	{ id, occurredAt, clientId }: { id: string; occurredAt: Instant; clientId: string | null },
): PostingSource {
	return { type, sourceId: id, occurredAt, clientId, visitId: null };
}

function postCharge(source: PostingSource, { method, amountCents }: Payment): Posting {
	const posting = { ...source, ...NO_AMOUNTS, incomeCents: amountCents };
	return method === "account"
		? { ...posting, accountCents: -amountCents }
		: { ...posting, method, receivedCents: amountCents };
}

function postAccountPayment(source: PostingSource, { method, amountCents }: Payment): Posting[] {
	// A debt on a bill that is itself left unpaid stays as it was.
	if (method === "account") return [];
	return [
		{ ...source, ...NO_AMOUNTS, method, receivedCents: amountCents, accountCents: amountCents },
	];
}

function postVisit(month: MonthRecords | undefined, visit: Appointment): Posting[] {
	const bill = buildBill(month, visit);
	const payments = listBillPayments(bill);
	let offsetCents = 0;
	const takePayments = (amountCents: number): Payment[] => {
		const taken = slicePayments(payments, offsetCents, amountCents);
		offsetCents += amountCents;
		return taken;
	};

	const { id, start, clientId } = visit;
	const source: PostingSource = {
		type: "visit",
		sourceId: id,
		occurredAt: start,
		clientId,
		visitId: id,
	};
	const postings = takePayments(bill.priceCents).map((payment) => postCharge(source, payment));
	for (const sale of bill.products) {
		for (const payment of takePayments(sale.amountCents))
			postings.push(postCharge({ ...source, type: "product", sourceId: sale.id }, payment));
	}
	for (const entry of bill.debtPayments) {
		const debtSource = {
			...source,
			type: entry.type,
			sourceId: entry.id,
			clientId: entry.clientId,
		};
		for (const payment of takePayments(entry.amountCents))
			postings.push(...postAccountPayment(debtSource, payment));
	}
	const { tipCents, tipMethod: method } = bill;
	if (tipCents > 0) postings.push({ ...source, ...NO_AMOUNTS, type: "tip", method, tipCents });
	return postings;
}

export function listVisitPostings(book: Book, visit: Appointment): Posting[] {
	return postVisit(findMonthRecords(book, visit.start), visit);
}

/**
 * A merge can bring back a deleted visit whose payment was kept as credit. The visit holds its payment
 * again, so only what its bill no longer covers stays a prepayment.
 */
function postReplacedPrepayments(month: MonthRecords, visit: Appointment): Posting[] {
	const prepayments = month.entriesByAppointment
		.get(visit.id)
		?.filter(({ type }) => type === "prepayment");
	if (!prepayments?.length) return [];
	const { received } = buildBill(month, visit);
	const excessCents = sumAmounts(prepayments) - sumAmounts(received);
	// The remainder's method is the one that pays less when a bill shrinks.
	const entry = prepayments.find(({ method }) => method === visit.paymentMethod);
	return entry && excessCents > 0 ? postEntry({ ...entry, amountCents: excessCents }) : [];
}

function postAppointment(month: MonthRecords, appointment: Appointment): Posting[] {
	if (isCompleted(appointment))
		return [...postVisit(month, appointment), ...postReplacedPrepayments(month, appointment)];
	const amountCents = getFeeCents(appointment);
	if (amountCents === 0) return [];
	const source = toSource("fee", { ...appointment, occurredAt: appointment.start });
	return [postCharge(source, { method: "account", amountCents })];
}

function postEntry(entry: AccountEntry): Posting[] {
	const { type, method, amountCents, toClientId } = entry;
	const source = toSource(type, entry);
	switch (type) {
		case "writeOff":
			return [postCharge(source, { method: "account", amountCents: -amountCents })];
		case "transfer":
			return [
				{ ...source, ...NO_AMOUNTS, accountCents: -amountCents },
				{ ...source, ...NO_AMOUNTS, accountCents: amountCents, clientId: toClientId },
			];
		case "payback":
			return postAccountPayment(source, { method, amountCents: -amountCents });
		case "tip":
			return [{ ...source, ...NO_AMOUNTS, method, tipCents: amountCents }];
		default:
			return entry.openingBalance
				? [{ ...source, ...NO_AMOUNTS, accountCents: amountCents }]
				: postAccountPayment(source, entry);
	}
}

function postRefund(refund: Refund): Posting {
	return postCharge(toSource("refund", refund), { ...refund, amountCents: -refund.amountCents });
}

/** The postings of `month`, in no order. Of its appointments, only `appointments` are posted. */
export function buildPostings(
	month: MonthRecords,
	appointments: readonly Appointment[],
): Posting[] {
	const findVisit = (appointmentId: string | null): Appointment | undefined => {
		const appointment = appointmentId ? month.appointments.get(appointmentId) : undefined;
		return appointment && isCompleted(appointment) ? appointment : undefined;
	};
	const isPostedByVisit = (entry: AccountEntry): boolean => {
		const visit = findVisit(entry.appointmentId);
		return visit !== undefined && isVisitEntry(entry, visit);
	};
	return [
		...appointments.flatMap((appointment) => postAppointment(month, appointment)),
		...[...month.entries.values()].filter((entry) => !isPostedByVisit(entry)).flatMap(postEntry),
		...[...month.sales.values()]
			.filter((sale) => !findVisit(sale.appointmentId))
			.map((sale) => postCharge(toSource("product", sale), sale)),
		...Array.from(month.refunds.values(), postRefund),
	];
}

const listMonthPostings = memoizeByReference((month: MonthRecords) =>
	buildPostings(month, [...month.appointments.values()]),
);

/** The postings dated within `interval`, in no order. */
export function listPostings(book: Book, { start, end }: Interval): Posting[] {
	return listMonthRecords(book, { first: toMonthShardKey(start), last: toMonthShardKey(end) })
		.flatMap(listMonthPostings)
		.filter(({ occurredAt }) => start <= occurredAt && occurredAt < end);
}
