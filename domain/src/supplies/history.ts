import type { Book } from "../book/book";
import type { Instant } from "../calendar/interval";
import type { StockMovement } from "../records/stockMovement";
import type { Supply } from "../records/supply";
import { compareStrings } from "../text/order";
import { listStockVisits } from "./outflows";
import { getCountTime, listMovements } from "./stock";

export interface StockEvent {
	/** The id of the supply, movement, visit or sale. */
	id: string;
	type: "count" | "visit" | "sale" | StockMovement["reason"];
	time: Instant;
	/** The quantity counted, or the change. */
	quantity: number;
	clientId?: string;
}

function listRecentVisitEvents(book: Book, supplyId: string, limit: number): StockEvent[] {
	const events: StockEvent[] = [];
	for (const [, shard] of book.appointments.listShards().reverse()) {
		if (events.length >= limit) break;
		for (const { id, clientId, completedAt, supplyUse } of listStockVisits(shard)) {
			const use = supplyUse.find((each) => each.supplyId === supplyId);
			if (use)
				events.push({ id, type: "visit", time: completedAt, quantity: -use.quantity, clientId });
		}
	}
	return events;
}

function listRecentSaleEvents(book: Book, supplyId: string, limit: number): StockEvent[] {
	const events: StockEvent[] = [];
	for (const [, shard] of book.productSales.listShards().reverse()) {
		if (events.length >= limit) break;
		for (const sale of shard.values()) {
			if (sale.supplyId === supplyId)
				events.push({ id: sale.id, type: "sale", time: sale.occurredAt, quantity: -sale.quantity });
		}
	}
	return events;
}

/** The last `limit` events of `supply`, newest first. Those after its count make up its stock. */
export function listStockEvents(book: Book, supply: Supply, limit: number): StockEvent[] {
	const events: StockEvent[] = [
		{ id: supply.id, type: "count", time: getCountTime(supply), quantity: supply.quantity },
		...listMovements(book, supply.id)
			.slice(-limit)
			.map(({ id, reason, occurredAt, delta }) => ({
				id,
				type: reason,
				time: occurredAt,
				quantity: delta,
			})),
		...listRecentVisitEvents(book, supply.id, limit),
		...listRecentSaleEvents(book, supply.id, limit),
	];
	return events.sort((a, b) => compareStrings(b.time, a.time)).slice(0, limit);
}
