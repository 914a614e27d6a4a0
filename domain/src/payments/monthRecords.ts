import type { Book } from "../book/book";
import type { Change } from "../book/changes";
import { groupBy } from "../book/groupBy";
import { memoizeByKey, memoizeByReference } from "../book/memoize";
import { ALL_SHARDS, type Shard, type ShardRange } from "../book/table";
import type { Instant } from "../calendar/interval";
import type { AccountEntry } from "../records/accountEntry";
import type { Appointment } from "../records/appointment";
import { toMonthShardKey } from "../records/declaration";
import type { ProductSale } from "../records/productSale";
import type { Refund } from "../records/refund";

export function isMoneyChange({ kind }: Change): boolean {
	return kind === "accountEntries" || kind === "productSales" || kind === "refunds";
}

/** The records of one UTC month that hold money. */
export interface MonthRecords {
	appointments: Shard<Appointment>;
	entries: Shard<AccountEntry>;
	sales: Shard<ProductSale>;
	refunds: Shard<Refund>;
	entriesByAppointment: ReadonlyMap<string | null, AccountEntry[]>;
	salesByAppointment: ReadonlyMap<string | null, ProductSale[]>;
}

const EMPTY_SHARD: Shard<never> = new Map<string, never>();

/** Returns the same object until one of the shards changes, so it can be a memoization key. */
const joinShards = memoizeByReference((appointments: Shard<Appointment>) =>
	memoizeByReference((entries: Shard<AccountEntry>) =>
		memoizeByReference((sales: Shard<ProductSale>) =>
			memoizeByReference((refunds: Shard<Refund>): MonthRecords => ({
				appointments,
				entries,
				sales,
				refunds,
				entriesByAppointment: groupBy(entries.values(), (entry) => entry.appointmentId),
				salesByAppointment: groupBy(sales.values(), (sale) => sale.appointmentId),
			})),
		),
	),
);

export const EMPTY_MONTH = joinShards(EMPTY_SHARD)(EMPTY_SHARD)(EMPTY_SHARD)(EMPTY_SHARD);

/** The months within `range` that have any record, by shard key and oldest first. */
export function indexMonthRecords(book: Book, range: ShardRange): Map<string, MonthRecords> {
	const appointments = new Map(book.appointments.listShards(range));
	const entries = new Map(book.accountEntries.listShards(range));
	const sales = new Map(book.productSales.listShards(range));
	const refunds = new Map(book.refunds.listShards(range));
	const keys = new Set([appointments, entries, sales, refunds].flatMap((map) => [...map.keys()]));
	const months = new Map<string, MonthRecords>();
	for (const key of [...keys].sort()) {
		const joinEntries = joinShards(appointments.get(key) ?? EMPTY_SHARD);
		const joinSales = joinEntries(entries.get(key) ?? EMPTY_SHARD);
		const joinRefunds = joinSales(sales.get(key) ?? EMPTY_SHARD);
		months.set(key, joinRefunds(refunds.get(key) ?? EMPTY_SHARD));
	}
	return months;
}

export function listMonthRecords(book: Book, range: ShardRange): MonthRecords[] {
	return [...indexMonthRecords(book, range).values()];
}

/** Every month that has a record, by shard key and oldest first. */
export const indexAllMonthRecords = memoizeByReference(
	(book: Book): ReadonlyMap<string, MonthRecords> => indexMonthRecords(book, ALL_SHARDS),
);

export function listAllMonthRecords(book: Book): MonthRecords[] {
	return [...indexAllMonthRecords(book).values()];
}

const getMonthLookup = memoizeByReference((book: Book) =>
	memoizeByKey((key: string) => listMonthRecords(book, { first: key, last: key })[0]),
);

export function findMonthRecords(book: Book, instant: Instant): MonthRecords | undefined {
	return getMonthLookup(book)(toMonthShardKey(instant));
}
