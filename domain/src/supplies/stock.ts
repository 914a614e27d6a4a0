import { countLeadingItems } from "../book/binarySearch";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import type { Shard } from "../book/table";
import type { Instant } from "../calendar/interval";
import { limits } from "../records/limits";
import type { StockMovement } from "../records/stockMovement";
import type { Supply } from "../records/supply";
import { compareStrings } from "../text/order";
import { listOutflows, type Outflow } from "./outflows";

/** Quantities have three decimals, so that 0.3 less 0.1 three times is 0, and are never negative. */
export function roundQuantity(value: number): number {
	return Math.min(limits.maxQuantity, Math.max(0, Math.round(value * 1000) / 1000));
}

export function getCountTime(supply: Supply): Instant {
	return supply.countedAt ?? supply.updatedAt;
}

export function isLow({ lowStockThreshold }: Supply, stock: number): boolean {
	return lowStockThreshold !== null && stock <= lowStockThreshold;
}

const groupMovementsBySupply = memoizeByReference((shard: Shard<StockMovement>) => {
	const movements = [...shard.values()].sort(
		(a, b) => compareStrings(a.occurredAt, b.occurredAt) || compareStrings(a.id, b.id),
	);
	return groupBy(movements, ({ supplyId }) => supplyId);
});

/** Oldest first. */
export function listMovements(book: Book, supplyId: string): StockMovement[] {
	return book.stockMovements
		.listShards()
		.flatMap(([, shard]) => groupMovementsBySupply(shard).get(supplyId) ?? []);
}

/** Entry `i` is what was taken after `boundaries[i]`, up to and including the next boundary. */
function sumOutflowsBetween(
	outflows: readonly Outflow[],
	boundaries: readonly Instant[],
): number[] {
	const sums = boundaries.map(() => 0);
	for (const { times, totals } of outflows) {
		let start = 0;
		for (let time = times[0]; time; time = times[start]) {
			const index = countLeadingItems(boundaries, (boundary) => boundary < time) - 1;
			const nextBoundary = boundaries[index + 1];
			const end = nextBoundary
				? countLeadingItems(times, (other) => other <= nextBoundary)
				: times.length;
			if (index >= 0)
				sums[index] = (sums[index] ?? 0) + (totals[end - 1] ?? 0) - (totals[start - 1] ?? 0);
			start = end;
		}
	}
	return sums;
}

/** The last count, then each later movement and visit in order, stopping at zero after each. */
export function computeStock(book: Book, supply: Supply): number {
	const countTime = getCountTime(supply);
	const steps = [
		{ occurredAt: countTime, delta: supply.quantity },
		...listMovements(book, supply.id).filter(({ occurredAt }) => occurredAt > countTime),
	];
	const takenAfterStep = sumOutflowsBetween(
		listOutflows(book, supply.id, countTime),
		steps.map(({ occurredAt }) => occurredAt),
	);
	return steps.reduce(
		(stock, { delta }, index) =>
			roundQuantity(roundQuantity(stock + delta) - (takenAfterStep[index] ?? 0)),
		0,
	);
}
