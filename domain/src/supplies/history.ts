import type { Book } from "../book/book";
import { memoizeByReference } from "../book/memoize";
import type { Instant } from "../calendar/interval";
import type { StockMovement } from "../records/stockMovement";
import type { Supply } from "../records/supply";
import { compareStrings } from "../text/order";
import { listStockSalesByMonth, listStockVisits, type StockVisit } from "./outflows";
import { getCountTime, listMovements } from "./stock";

/** Adjustments in one direction that are at most this far apart are listed as one. */
const MAX_ADJUSTMENT_GAP_MS = 60_000;

export interface StockEvent {
	/** The id of the supply, movement, visit or sale. */
	id: string;
	type: "count" | "visit" | "sale" | StockMovement["reason"];
	time: Instant;
	/** The quantity counted, or the change. */
	quantity: number;
	clientId?: string;
}

const collectSupplyIds = memoizeByReference(
	(visits: readonly StockVisit[]): ReadonlySet<string> =>
		new Set(visits.flatMap(({ supplyUse }) => supplyUse.map(({ supplyId }) => supplyId))),
);

function isSameAdjustment(earlier: StockMovement, later: StockEvent, countTime: Instant): boolean {
	const isSplitByCount = earlier.occurredAt <= countTime && countTime < later.time;
	return (
		earlier.reason === "adjustment" &&
		later.type === "adjustment" &&
		Math.sign(earlier.delta) === Math.sign(later.quantity) &&
		Date.parse(later.time) - Date.parse(earlier.occurredAt) <= MAX_ADJUSTMENT_GAP_MS &&
		!isSplitByCount
	);
}

function listRecentMovementEvents(book: Book, supply: Supply, limit: number): StockEvent[] {
	const events: StockEvent[] = [];
	for (const movement of listMovements(book, supply.id).reverse()) {
		const { id, reason, occurredAt, delta } = movement;
		const laterEvent = events.at(-1);
		if (laterEvent && isSameAdjustment(movement, laterEvent, getCountTime(supply)))
			laterEvent.quantity += delta;
		else if (events.length < limit)
			events.push({ id, type: reason, time: occurredAt, quantity: delta });
		else break;
	}
	return events;
}

function listRecentVisitEvents(book: Book, supplyId: string, limit: number): StockEvent[] {
	const events: StockEvent[] = [];
	for (const [, shard] of book.appointments.listShards().reverse()) {
		if (events.length >= limit) break;
		const visits = listStockVisits(shard);
		if (!collectSupplyIds(visits).has(supplyId)) continue;
		for (const { id, clientId, completedAt, supplyUse } of visits) {
			const use = supplyUse.find((each) => each.supplyId === supplyId);
			if (use)
				events.push({ id, type: "visit", time: completedAt, quantity: -use.quantity, clientId });
		}
	}
	return events;
}

function listRecentSaleEvents(book: Book, supplyId: string, limit: number): StockEvent[] {
	const events: StockEvent[] = [];
	for (const sales of listStockSalesByMonth(book).reverse()) {
		if (events.length >= limit) break;
		for (const sale of sales) {
			if (sale.supplyId === supplyId)
				events.push({ id: sale.id, type: "sale", time: sale.time, quantity: -sale.quantity });
		}
	}
	return events;
}

/** The last `limit` events of `supply`, newest first. Those after its count make up its stock. */
export function listStockEvents(book: Book, supply: Supply, limit: number): StockEvent[] {
	const events: StockEvent[] = [
		{ id: supply.id, type: "count", time: getCountTime(supply), quantity: supply.quantity },
		...listRecentMovementEvents(book, supply, limit),
		...listRecentVisitEvents(book, supply.id, limit),
		...listRecentSaleEvents(book, supply.id, limit),
	];
	return events.sort((a, b) => compareStrings(b.time, a.time)).slice(0, limit);
}
