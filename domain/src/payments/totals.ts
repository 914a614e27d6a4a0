import type { Book } from "../book/book";
import { memoizeByReference } from "../book/memoize";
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

/** Reads other months only if `postings` hold a write-off. */
function addWriteOffReversals(book: Book, postings: Posting[]): Posting[] {
	const ids = postings.filter(({ type }) => type === "writeOff").map(({ sourceId }) => sourceId);
	if (ids.length === 0) return postings;
	return postings.concat(
		listWriteOffReversals(book).filter(({ sourceId }) => ids.includes(sourceId)),
	);
}

function computeMoneyTotals(book: Book, interval: Interval): MoneyTotals {
	const incomeByType = new Map<PostingType, number>();
	const totalsByMethod = new Map<PaymentMethod | null, MethodTotals>();
	for (const posting of addWriteOffReversals(book, listPostings(book, interval))) {
		const { type, method, incomeCents, receivedCents, tipCents } = posting;
		if (incomeCents !== 0) incomeByType.set(type, (incomeByType.get(type) ?? 0) + incomeCents);
		if (receivedCents === 0 && tipCents === 0) continue;
		const totals = totalsByMethod.get(method);
		if (totals) {
			totals.receivedCents += receivedCents;
			totals.tipsCents += tipCents;
		} else totalsByMethod.set(method, { method, receivedCents, tipsCents: tipCents });
	}

	const getIncome = (type: PostingType): number => Math.abs(incomeByType.get(type) ?? 0);
	const byMethod = [...paymentMethods, null].flatMap((method) => totalsByMethod.get(method) ?? []);
	return {
		receivedCents: sumOf(byMethod, ({ receivedCents }) => receivedCents),
		tipsCents: sumOf(byMethod, ({ tipsCents }) => tipsCents),
		revenueCents: getIncome("visit"),
		productsCents: getIncome("product"),
		feesCents: getIncome("fee"),
		refundsCents: getIncome("refund"),
		writeOffsCents: getIncome("writeOff"),
		byMethod,
	};
}

const getTotalsCache = memoizeByReference<Book, Map<string, MoneyTotals>>(() => new Map());

export function getMoneyTotals(book: Book, interval: Interval): MoneyTotals {
	const cache = getTotalsCache(book);
	const key = `${interval.start}/${interval.end}`;
	const totals = cache.get(key) ?? computeMoneyTotals(book, interval);
	cache.set(key, totals);
	return totals;
}
