import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import type { Shard } from "../book/table";
import type { Instant } from "../calendar/interval";
import { sumOf } from "../money/sum";
import type { Appointment } from "../records/appointment";
import { limits } from "../records/limits";
import type { Supply, SupplyUse } from "../records/supply";

/** Quantities have three decimals, so that 0.3 less 0.1 three times is 0. */
export function asQuantity(value: number): number {
	return Math.min(limits.maxQuantity, Math.max(0, Math.round(value * 1000) / 1000));
}

export function countedAtOf(supply: Supply): Instant {
	return supply.countedAt ?? supply.updatedAt;
}

function latest(instants: readonly Instant[]): Instant {
	return instants.reduce((a, b) => (a > b ? a : b), "");
}

type StockVisit = Appointment & { completedAt: Instant; supplyUse: SupplyUse[] };

function usesStock(visit: Appointment): visit is StockVisit {
	return visit.status === "completed" && visit.completedAt !== null && visit.supplyUse !== null;
}

const indexStockVisits = memoizeByReference((shard: Shard<Appointment>) => {
	const visits = [...shard.values()].filter(usesStock);
	const instants = visits.map(({ completedAt }) => completedAt);
	const lastAt = latest(instants);
	return { visits, lastAt, firstAt: instants.reduce((a, b) => (a < b ? a : b), lastAt) };
});

const sumUseBySupply = memoizeByReference((visits: readonly StockVisit[]) => {
	const totals = new Map<string, number>();
	for (const { supplyUse } of visits) {
		for (const { supplyId, quantity } of supplyUse)
			totals.set(supplyId, (totals.get(supplyId) ?? 0) + quantity);
	}
	return totals;
});

/** Reads single visits only in a shard whose completions lie on both sides of `since`. */
function sumUseSince(shard: Shard<Appointment>, supplyId: string, since: Instant): number {
	const { visits, firstAt, lastAt } = indexStockVisits(shard);
	if (lastAt <= since) return 0;
	const total = sumUseBySupply(visits).get(supplyId) ?? 0;
	if (total === 0 || firstAt > since) return total;
	return sumOf(visits, ({ completedAt, supplyUse }) =>
		completedAt > since ? quantityOf(supplyUse, supplyId) : 0,
	);
}

function quantityOf(uses: readonly SupplyUse[], supplyId: string): number {
	return sumOf(uses, (use) => (use.supplyId === supplyId ? use.quantity : 0));
}

/** What the visit's services take from stock, as they are set up now. */
export function suppliesUsedBy(book: Book, { services }: Appointment): SupplyUse[] {
	const uses = services.flatMap(({ serviceId }) => book.services.get(serviceId)?.supplyUse ?? []);
	return [...groupBy(uses, ({ supplyId }) => supplyId).keys()]
		.filter((supplyId) => book.supplies.get(supplyId))
		.map((supplyId) => ({ supplyId, quantity: asQuantity(quantityOf(uses, supplyId)) }));
}

/** The last count less what completed visits have used since. Visits never edit the supply itself. */
export function stockOf({ appointments }: Pick<Book, "appointments">, supply: Supply): number {
	const countedAt = countedAtOf(supply);
	const used = sumOf(appointments.shards.values(), (shard) =>
		sumUseSince(shard, supply.id, countedAt),
	);
	return asQuantity(supply.quantity - used);
}

export function isLow({ lowStockThreshold }: Supply, stock: number): boolean {
	return lowStockThreshold !== null && stock <= lowStockThreshold;
}

// These two keep counts and completions in the order they were seen, even where clocks disagree.

export function momentAfterCounts(book: Book, now: Instant): Instant {
	const lastCount = latest(book.supplies.all().map(countedAtOf));
	return lastCount < now ? now : new Date(Date.parse(lastCount) + 1).toISOString();
}

export function momentAfterVisits(book: Book, now: Instant): Instant {
	return latest([
		now,
		...[...book.appointments.shards.values()].map((shard) => indexStockVisits(shard).lastAt),
	]);
}
