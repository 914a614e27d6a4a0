import type { Book } from "../book/book";
import { memoizeByReference } from "../book/memoize";
import type { Shard } from "../book/table";
import type { Instant } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import type { SupplyUse } from "../records/supply";
import { compareStrings } from "../text/order";

export type StockVisit = Appointment & { completedAt: Instant; supplyUse: SupplyUse[] };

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

const indexOutflowsBySupply = memoizeByReference((visits: readonly StockVisit[]) => {
	const outflows = new Map<string, Outflow>();
	for (const { completedAt, supplyUse } of visits) {
		for (const { supplyId, quantity } of supplyUse) {
			const outflow = outflows.get(supplyId) ?? { times: [], totals: [] };
			outflow.times.push(completedAt);
			outflow.totals.push((outflow.totals.at(-1) ?? 0) + quantity);
			outflows.set(supplyId, outflow);
		}
	}
	return outflows;
});

/** The outflows of `supplyId`, leaving out the months that took nothing later than `after`. */
export function listOutflows(book: Book, supplyId: string, after: Instant): Outflow[] {
	return [...book.appointments.shards.values()]
		.map(listStockVisits)
		.filter((visits) => (visits.at(-1)?.completedAt ?? "") > after)
		.flatMap((visits) => indexOutflowsBySupply(visits).get(supplyId) ?? []);
}
