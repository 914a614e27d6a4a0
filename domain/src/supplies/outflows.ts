import type { Book } from "../book/book";
import { memoizeByReference } from "../book/memoize";
import type { Shard } from "../book/table";
import type { Instant } from "../calendar/interval";
import { listAllMonthRecords, type MonthRecords } from "../payments/monthRecords";
import type { Appointment } from "../records/appointment";
import type { SupplyUse } from "../records/supply";
import { compareStrings } from "../text/order";

export type StockVisit = Appointment & { completedAt: Instant; supplyUse: SupplyUse[] };
export type StockSale = SupplyUse & { id: string; time: Instant };

/** What one month's records took of one supply. `totals[i]` is the sum up to and including `times[i]`. */
export interface Outflow {
	times: Instant[];
	totals: number[];
}

function usesStock(visit: Appointment): visit is StockVisit {
	return visit.status === "completed" && visit.completedAt !== null && visit.supplyUse !== null;
}

/** The visits of `shard` that took supplies, in the order in which they did. */
export const listStockVisits = memoizeByReference(
	(shard: Shard<Appointment>): readonly StockVisit[] =>
		[...shard.values()]
			.filter(usesStock)
			.sort((a, b) => compareStrings(a.completedAt, b.completedAt)),
);

/** Tells without sorting whether a month can have taken stock since a count. */
const getLastCompletion = memoizeByReference((shard: Shard<Appointment>): Instant => {
	let last = "";
	for (const { completedAt } of shard.values()) {
		if (completedAt && completedAt > last) last = completedAt;
	}
	return last;
});

/** `uses` must be in order of time. */
function indexOutflows(uses: readonly (SupplyUse & { time: Instant })[]): Map<string, Outflow> {
	const outflows = new Map<string, Outflow>();
	for (const { supplyId, quantity, time } of uses) {
		const outflow = outflows.get(supplyId) ?? { times: [], totals: [] };
		outflow.times.push(time);
		outflow.totals.push((outflow.totals.at(-1) ?? 0) + quantity);
		outflows.set(supplyId, outflow);
	}
	return outflows;
}

const indexVisitOutflows = memoizeByReference((visits: readonly StockVisit[]) =>
	indexOutflows(
		visits.flatMap(({ completedAt: time, supplyUse }) =>
			supplyUse.map(({ supplyId, quantity }) => ({ supplyId, quantity, time })),
		),
	),
);

const listMonthSales = memoizeByReference(({ sales, appointments }: MonthRecords): StockSale[] =>
	[...sales.values()]
		.filter(({ supplyId }) => supplyId)
		.flatMap(({ id, supplyId, quantity, appointmentId, occurredAt }) => {
			// A sale is dated with its visit, which may have been checked out before it starts.
			const completedAt = appointmentId && appointments.get(appointmentId)?.completedAt;
			const time = completedAt && completedAt < occurredAt ? completedAt : occurredAt;
			return supplyId ? { id, supplyId, quantity, time } : [];
		})
		.sort((a, b) => compareStrings(a.time, b.time)),
);

/** The sales that took supplies, by month, in the order in which they did. */
export function listStockSalesByMonth(book: Book): StockSale[][] {
	return listAllMonthRecords(book).map(listMonthSales);
}

const indexSaleOutflows = memoizeByReference(indexOutflows);

const listSaleIndexes = memoizeByReference((book: Book) =>
	listStockSalesByMonth(book)
		.filter((sales) => sales.length > 0)
		.map(indexSaleOutflows),
);

const listLastCompletions = memoizeByReference((appointments: Book["appointments"]) =>
	Array.from(appointments.shards.values(), (shard) => ({ shard, time: getLastCompletion(shard) })),
);

/** What visits and sales took of `supplyId`. Months that took nothing later than `after` may be omitted. */
export function listOutflows(book: Book, supplyId: string, after: Instant): Outflow[] {
	const visitIndexes = listLastCompletions(book.appointments)
		.filter(({ time }) => time > after)
		.map(({ shard }) => indexVisitOutflows(listStockVisits(shard)));
	return [...visitIndexes, ...listSaleIndexes(book)].flatMap((index) => index.get(supplyId) ?? []);
}
