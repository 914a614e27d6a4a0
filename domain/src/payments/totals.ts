import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import type { Interval } from "../calendar/interval";
import { sumOf } from "../money/sum";
import { paymentMethods, type PaymentMethod } from "../records/appointment";
import { listWriteOffReversals } from "./accounts";
import { listPostings, type Posting, type PostingType } from "./postings";

interface TillTotals {
	/** Money in less money out, without tips. */
	receivedCents: number;
	tipsCents: number;
}

/** A null `method` is "not recorded". */
export interface MethodTotals extends TillTotals {
	method: PaymentMethod | null;
}

export interface MoneyTotals extends TillTotals {
	revenueCents: number;
	productsCents: number;
	feesCents: number;
	refundsCents: number;
	writeOffsCents: number;
	/** Only the methods that were used. */
	byMethod: MethodTotals[];
}

function sumTill(postings: readonly Posting[]): TillTotals {
	return {
		receivedCents: sumOf(postings, ({ receivedCents }) => receivedCents),
		tipsCents: sumOf(postings, ({ tipCents }) => tipCents),
	};
}

/** Reads other months only if `postings` hold a write-off. */
function addWriteOffReversals(book: Book, postings: Posting[]): Posting[] {
	const ids = postings.filter(({ type }) => type === "writeOff").map(({ sourceId }) => sourceId);
	if (ids.length === 0) return postings;
	return postings.concat(
		listWriteOffReversals(book).filter(({ sourceId }) => ids.includes(sourceId)),
	);
}

export function getMoneyTotals(book: Book, interval: Interval): MoneyTotals {
	const postings = addWriteOffReversals(book, listPostings(book, interval));
	const byType = groupBy(postings, ({ type }) => type);
	const byMethod = groupBy(
		postings.filter(({ receivedCents, tipCents }) => receivedCents !== 0 || tipCents !== 0),
		({ method }) => method,
	);
	const sumIncome = (type: PostingType): number =>
		Math.abs(sumOf(byType.get(type) ?? [], ({ incomeCents }) => incomeCents));
	return {
		...sumTill(postings),
		revenueCents: sumIncome("visit"),
		productsCents: sumIncome("product"),
		feesCents: sumIncome("fee"),
		refundsCents: sumIncome("refund"),
		writeOffsCents: sumIncome("writeOff"),
		byMethod: [...paymentMethods, null]
			.filter((method) => byMethod.has(method))
			.map((method) => ({ method, ...sumTill(byMethod.get(method) ?? []) })),
	};
}
