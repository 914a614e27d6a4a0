import type { Instant } from "@halfmoon/domain/calendar/interval";
import { sumOf } from "@halfmoon/domain/money/sum";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { Supply } from "@halfmoon/domain/records/supply";
import type { Random } from "./random";

type Row = [name: string, unit: string, stockNow: number, threshold: number | null, notes?: string];

// Top coat is low already. Foot soak is not, but the pedicures on the agenda will use it up.
const rows = {
	gelPolish: ["Gel polish", "ml", 420, 90],
	topCoat: ["Top coat", "ml", 58, 60, "The no-wipe one. Delivery takes a week."],
	powder: ["Acrylic powder", "g", 660, 150],
	tips: ["Nail tips", "pieces", 480, 100],
	files: ["Nail files", "pieces", 260, 50, "180/240 grit"],
	footSoak: ["Foot soak", "g", 150, 100],
	wax: ["Brow wax", "g", 540, 100],
	gloves: ["Nitrile gloves", "boxes", 6, 2],
	acetone: ["Acetone", "litres", 3.5, null],
} satisfies Record<string, Row>;

export type SupplyKey = keyof typeof rows;
export type SupplyIds = Record<SupplyKey, string>;

export function createSupplyIds(random: Random): SupplyIds {
	return Object.fromEntries(Object.keys(rows).map((key) => [key, random.id()])) as SupplyIds;
}

/** Works each count back from the stock that the app should show now. */
export function countSupplies(ids: SupplyIds, visits: Appointment[], countedAt: Instant): Supply[] {
	const usedSince = visits
		.filter(({ completedAt }) => completedAt !== null && completedAt > countedAt)
		.flatMap((visit) => visit.supplyUse ?? []);

	return Object.entries<Row>(rows).map(([key, [name, unit, stockNow, threshold, notes]]) => {
		const id = ids[key as SupplyKey];
		return {
			id,
			name,
			unit,
			quantity: stockNow + sumOf(usedSince, (use) => (use.supplyId === id ? use.quantity : 0)),
			countedAt,
			lowStockThreshold: threshold,
			notes: notes ?? null,
			updatedAt: countedAt,
		};
	});
}
