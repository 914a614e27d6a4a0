import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Service } from "@halfmoon/domain/records/service";
import { serviceColors } from "@halfmoon/mobile/src/theme/tokens";
import type { Random } from "./random";
import type { SupplyIds, SupplyKey } from "./supplies";

type Row = [
	name: string,
	durationMin: number,
	price: number,
	color: string | null,
	cleanupMin: number | null,
	use: { [K in SupplyKey]?: number },
];

const { rose, coral, mint, sky, lilac, cocoa } = serviceColors;

const rows = {
	gel: ["Gel nails", 60, 40, rose, 10, { gelPolish: 1.5, topCoat: 0.5, files: 1 }],
	acrylic: ["Acrylic nails", 90, 60, lilac, 15, { powder: 6, topCoat: 0.5, files: 1 }],
	extensions: ["Nail extensions", 120, 75, coral, 15, { tips: 10, powder: 8, files: 1 }],
	french: ["French manicure", 45, 30, null, 5, { topCoat: 0.5, files: 1 }],
	maniPedi: ["Manicure and pedicure", 90, 55, sky, 10, { footSoak: 30, files: 2 }],
	pedicure: ["Spa pedicure", 75, 45, mint, 15, { footSoak: 50, files: 1 }],
	brows: ["Eyebrow design", 30, 22, cocoa, null, { wax: 10 }],
	paraffin: ["Paraffin treatment", 15, 12, mint, null, {}],
} satisfies Record<string, Row>;

export type ServiceKey = keyof typeof rows;
export type Menu = Record<ServiceKey, Service>;

export const ARCHIVED_SERVICE: ServiceKey = "paraffin";

/** What clients habitually book, and how common each habit is. */
export const habits: [ServiceKey[], number][] = [
	[["gel"], 12],
	[["french"], 5],
	[["brows"], 2],
	[["pedicure"], 4],
	[["acrylic"], 3],
	[["gel", "brows"], 1],
	[["french", "paraffin"], 1],
	[["maniPedi"], 1],
	[["extensions"], 1],
];

/** What a client settles for when her usual does not fit, longest first. */
export const shorterChoices: ServiceKey[][] = [["gel"], ["french"], ["brows"]];

export function createMenu(random: Random, supplyIds: SupplyIds, createdAt: Instant): Menu {
	const entries = Object.entries<Row>(rows).map(([key, row]): [string, Service] => {
		const [name, durationMin, price, color, cleanupMin, use] = row;
		const supplyUse = Object.entries(use).map(([supply, quantity]) => ({
			supplyId: supplyIds[supply as SupplyKey],
			quantity,
		}));
		return [
			key,
			{
				id: random.id(),
				name,
				durationMin,
				priceCents: price * 100,
				color,
				groupName: null,
				addOn: null,
				archived: key === ARCHIVED_SERVICE,
				cleanupMin,
				supplyUse,
				createdAt,
				updatedAt: createdAt,
			},
		];
	});
	return Object.fromEntries(entries) as Menu;
}
