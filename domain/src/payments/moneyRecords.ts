import { isCompleted } from "../appointments/lookup";
import type { Book } from "../book/book";
import type { Interval } from "../calendar/interval";
import type { AccountEntry } from "../records/accountEntry";
import type { Appointment } from "../records/appointment";
import { toMonthShardKey } from "../records/declaration";
import type { ProductSale } from "../records/productSale";
import type { Refund } from "../records/refund";
import { compareStrings } from "../text/order";
import { listMonthRecords } from "./monthRecords";

export type MoneyRecord =
	| { kind: "accountEntries"; record: AccountEntry }
	| { kind: "productSales"; record: ProductSale }
	| { kind: "refunds"; record: Refund };

/** The account entries, product sales and refunds dated within `interval`, newest first. */
export function listMoneyRecords(book: Book, { start, end }: Interval): MoneyRecord[] {
	return listMonthRecords(book, { first: toMonthShardKey(start), last: toMonthShardKey(end) })
		.flatMap(({ entries, sales, refunds }): MoneyRecord[] => [
			...Array.from(entries.values(), (record) => ({ kind: "accountEntries" as const, record })),
			...Array.from(sales.values(), (record) => ({ kind: "productSales" as const, record })),
			...Array.from(refunds.values(), (record) => ({ kind: "refunds" as const, record })),
		])
		.filter(({ record }) => start <= record.occurredAt && record.occurredAt < end)
		.sort(
			({ record: a }, { record: b }) =>
				compareStrings(b.occurredAt, a.occurredAt) || compareStrings(a.id, b.id),
		);
}

/** The completed visit that has `record` on its bill, and so sets its date, client and method. */
export function findBillingVisit(
	book: Book,
	{ kind, record }: MoneyRecord,
): Appointment | undefined {
	const isBillable =
		kind === "productSales" || (kind === "accountEntries" && record.type === "debtPayment");
	const visit = isBillable && record.appointmentId && book.appointments.get(record.appointmentId);
	return visit && isCompleted(visit) ? visit : undefined;
}
