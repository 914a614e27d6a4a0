import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { ALL_SHARDS } from "../book/table";
import { toLocalDate } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { sumOf } from "../money/sum";
import type { Appointment } from "../records/appointment";
import { toMonthShardKey } from "../records/declaration";
import type { SupplyUse } from "../records/supply";
import { getTimeAfter } from "../sync/version";
import { getCountTime, roundQuantity } from "./stock";

/** What the visit's services take from stock, as they are set up now. */
export function listSuppliesUsed(book: Book, { services }: Appointment): SupplyUse[] {
	const uses = services.flatMap(({ serviceId }) => book.services.get(serviceId)?.supplyUse ?? []);
	return [...groupBy(uses, ({ supplyId }) => supplyId)]
		.filter(([supplyId]) => book.supplies.get(supplyId))
		.map(([supplyId, group]) => ({
			supplyId,
			quantity: roundQuantity(sumOf(group, (use) => use.quantity)),
		}));
}

/**
 * When a visit that is marked completed at `now` used its supplies: at its start, so that neither a
 * late completion nor a wrong clock moves it past a count. Before its start, it is `now`.
 */
export function getSupplyUseTime(
	book: Book,
	{ start, completedAt }: Appointment,
	now: Instant,
): Instant {
	// A reopened visit keeps its time, unless it had been completed ahead of its day by mistake.
	if (completedAt && (completedAt >= start || toLocalDate(completedAt) === toLocalDate(now)))
		return completedAt;

	const laterMovements = book.stockMovements
		.listShards({ ...ALL_SHARDS, first: toMonthShardKey(now) })
		.flatMap(([, shard]) => Array.from(shard.values(), ({ occurredAt }) => occurredAt));
	const time = getTimeAfter(now, [...book.supplies.all().map(getCountTime), ...laterMovements]);
	return time < start ? time : start;
}
