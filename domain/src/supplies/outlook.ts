import { isScheduled, startingFrom } from "../appointments/lookup";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { toLocalDate, getInstantAt, shiftDay, type Day } from "../calendar/days";
import type { Supply } from "../records/supply";
import { sortByName } from "../text/order";
import { computeStock, isLow, roundQuantity } from "./stock";
import { listSuppliesUsed } from "./supplyUse";

const SOON_DAYS = 14;

export interface SupplyOutlook {
	supply: Supply;
	stock: number;
	low: boolean;
	usedByServices: boolean;
	/** The day of the booked visit that takes the last of it. */
	runsOutOn: Day | null;
	/** True if stock is low or zero, now or after the next two weeks' bookings. */
	toBuy: boolean;
}

/** Each supply, by name, with what the appointments already booked will do to it. */
export function supplyOutlooks(book: Book, today: Day): SupplyOutlook[] {
	const soon = getInstantAt(shiftDay(today, SOON_DAYS + 1), 0);
	const booked = startingFrom(book.appointments, getInstantAt(today, 0))
		.filter(isScheduled)
		.flatMap((visit) =>
			listSuppliesUsed(book, visit).map((use) => ({ ...use, start: visit.start })),
		);
	const bookedBySupply = groupBy(booked, ({ supplyId }) => supplyId);
	const named = new Set(
		book.services
			.all()
			.flatMap(({ supplyUse }) => supplyUse?.map(({ supplyId }) => supplyId) ?? []),
	);

	return sortByName(book.supplies.all()).map((supply) => {
		const stock = computeStock(book, supply);
		const low = isLow(supply, stock);
		const outlook: SupplyOutlook = {
			supply,
			stock,
			low,
			usedByServices: named.has(supply.id),
			runsOutOn: null,
			toBuy: low || stock === 0,
		};
		let remaining = stock;
		for (const { start, quantity } of bookedBySupply.get(supply.id) ?? []) {
			if (quantity === 0) continue;
			remaining = roundQuantity(remaining - quantity);
			if (start < soon && (remaining === 0 || isLow(supply, remaining))) outlook.toBuy = true;
			if (remaining === 0) return { ...outlook, runsOutOn: toLocalDate(start) };
		}
		return outlook;
	});
}
