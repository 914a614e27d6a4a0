// Turns records into dated postings. Every figure about money received is a sum over these.

import { isCompleted, listNonRoutineAppointments } from "../appointments/lookup";
import type { Book } from "../book/book";
import { memoizeByKey, memoizeByReference } from "../book/memoize";
import type { Instant, Interval } from "../calendar/interval";
import { sumAmounts } from "../money/sum";
import type { AccountEntry, AccountEntryType } from "../records/accountEntry";
import type { Appointment, PaymentMethod } from "../records/appointment";
import { toMonthShardKey } from "../records/declaration";
import type { ProductSale } from "../records/productSale";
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

/** Names every field, because spreading `source` would take most of the time of a month's totals. */
function createPosting(
	source: PostingSource,
	amounts: Partial<Omit<Posting, keyof PostingSource>>,
): Posting {
	return {
		type: source.type,
		sourceId: source.sourceId,
		occurredAt: source.occurredAt,
		clientId: source.clientId,
		visitId: source.visitId,
		method: amounts.method ?? null,
		receivedCents: amounts.receivedCents ?? 0,
		incomeCents: amounts.incomeCents ?? 0,
		accountCents: amounts.accountCents ?? 0,
		tipCents: amounts.tipCents ?? 0,
	};
}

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
	return method === "account"
		? createPosting(source, { incomeCents: amountCents, accountCents: -amountCents })
		: createPosting(source, { incomeCents: amountCents, method, receivedCents: amountCents });
}

function postAccountPayment(source: PostingSource, { method, amountCents }: Payment): Posting[] {
	// A debt on a bill that is itself left unpaid stays as it was.
	if (method === "account") return [];
	return [createPosting(source, { method, receivedCents: amountCents, accountCents: amountCents })];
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
	if (tipCents > 0) postings.push(createPosting({ ...source, type: "tip" }, { method, tipCents }));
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
	if (isCompleted(appointment)) return postVisit(month, appointment);
	const amountCents = getFeeCents(appointment);
	if (amountCents === 0) return [];
	const { id, start, clientId } = appointment;
	const source = toSource("fee", { id, occurredAt: start, clientId });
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
				createPosting(source, { accountCents: -amountCents }),
				createPosting({ ...source, clientId: toClientId }, { accountCents: amountCents }),
			];
		case "payback":
			return postAccountPayment(source, { method, amountCents: -amountCents });
		case "tip":
			return [createPosting(source, { method, tipCents: amountCents })];
		default:
			return entry.openingBalance
				? [createPosting(source, { accountCents: amountCents })]
				: postAccountPayment(source, entry);
	}
}

function postRefund(refund: Refund): Posting {
	return postCharge(toSource("refund", refund), { ...refund, amountCents: -refund.amountCents });
}

function findVisit(month: MonthRecords, appointmentId: string | null): Appointment | undefined {
	const appointment = appointmentId ? month.appointments.get(appointmentId) : undefined;
	return appointment && isCompleted(appointment) ? appointment : undefined;
}

/** The visit that posts the money of `entry`, if any. */
function findPostingVisit(month: MonthRecords, entry: AccountEntry): Appointment | undefined {
	const visit = findVisit(month, entry.appointmentId);
	return visit && isVisitEntry(entry, visit) ? visit : undefined;
}

/** The postings of the entries that are on no bill, and the visits whose bills hold the others. */
const postEntries = memoizeByReference((month: MonthRecords) => {
	const postings: Posting[] = [];
	const postingVisits = new Set<Appointment>();
	for (const entry of month.entries.values()) {
		const visit = findPostingVisit(month, entry);
		if (visit) postingVisits.add(visit);
		else postings.push(...postEntry(entry));
	}
	for (const visit of postingVisits) postings.push(...postReplacedPrepayments(month, visit));
	return { postings, postingVisits };
});

/** Skips those of `sales` that are on a visit's bill. */
function postSales(month: MonthRecords, sales: readonly ProductSale[]): Posting[] {
	return sales
		.filter((sale) => !findVisit(month, sale.appointmentId))
		.map((sale) => postCharge(toSource("product", sale), sale));
}

function isOnAccount({ method }: Payment): boolean {
	return method === "account";
}

function canChargeAccount({ paysLater, feeCents, paymentParts }: Appointment): boolean {
	return Boolean(paysLater || feeCents || paymentParts?.some(isOnAccount));
}

/** The postings of `month` that change a balance, in no order. Few of its records can have one. */
export const listAccountPostings = memoizeByReference((month: MonthRecords): readonly Posting[] => {
	const { postings: entryPostings, postingVisits } = postEntries(month);
	const postings = entryPostings.concat(
		postSales(month, [...month.sales.values()].filter(isOnAccount)),
		[...month.refunds.values()].filter(isOnAccount).map(postRefund),
	);
	const charging = listNonRoutineAppointments(month.appointments).filter(canChargeAccount);
	for (const appointment of new Set([...charging, ...postingVisits]))
		postings.push(...postAppointment(month, appointment));
	return postings.filter(({ accountCents }) => accountCents !== 0);
});

/** The postings of the entries, sales and refunds of `month` that are on no visit's bill. */
const listUnbilledPostings = memoizeByReference((month: MonthRecords): readonly Posting[] =>
	postEntries(month).postings.concat(
		postSales(month, [...month.sales.values()]),
		Array.from(month.refunds.values(), postRefund),
	),
);

/** Posts each appointment on first use, since an interval often takes only a few hours of a month. */
const getPostingCache = memoizeByReference((month: MonthRecords) =>
	memoizeByKey((appointment: Appointment) => postAppointment(month, appointment)),
);

/** The postings dated within `interval`, in no order. */
export function listPostings(book: Book, { start, end }: Interval): Posting[] {
	const postings: Posting[] = [];
	const range = { first: toMonthShardKey(start), last: toMonthShardKey(end) };
	for (const month of listMonthRecords(book, range)) {
		const getPostings = getPostingCache(month);
		month.appointments.forEach((appointment) => {
			if (start <= appointment.start && appointment.start < end)
				postings.push(...getPostings(appointment));
		});
		for (const posting of listUnbilledPostings(month)) {
			if (start <= posting.occurredAt && posting.occurredAt < end) postings.push(posting);
		}
	}
	return postings;
}
