import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { remember } from "../book/remember";
import type { Shard } from "../book/table";
import type { Instant } from "../calendar/span";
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

const takenInShard = remember((shard: Shard<Appointment>) => {
	const visits = [...shard.values()].flatMap(({ status, completedAt, supplyUse }) =>
		status === "completed" && completedAt && supplyUse ? { completedAt, supplyUse } : [],
	);
	return { visits, lastAt: latest(visits.map(({ completedAt }) => completedAt)) };
});

export function quantityOf(uses: readonly SupplyUse[], supplyId: string): number {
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
	const visits = [...appointments.shards.values()]
		.map(takenInShard)
		.flatMap(({ visits, lastAt }) => (lastAt > countedAt ? visits : []))
		.filter(({ completedAt }) => completedAt > countedAt);
	return asQuantity(
		supply.quantity - sumOf(visits, ({ supplyUse }) => quantityOf(supplyUse, supply.id)),
	);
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
		...[...book.appointments.shards.values()].map((shard) => takenInShard(shard).lastAt),
	]);
}
