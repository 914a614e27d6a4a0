import type { Instant } from "@halfmoon/domain/calendar/interval";
import { sumOf } from "@halfmoon/domain/money/sum";
import type { Client } from "@halfmoon/domain/records/client";
import { habits, type ServiceKey } from "./menu";
import type { Random } from "./random";
import { VISITS_A_WEEK } from "./schedule";

export interface Visitor {
	client: Client;
	usual: ServiceKey[];
	everyWeeks: number;
	seriesId: string | null;
}

export interface Clientele {
	clients: Client[];
	/** Adds a client to the book, unless it has them all. */
	welcome(bookedAt: Instant): Visitor | null;
	/** Who takes the next visit, `offset` days from today. */
	next(offset: number, bookedAt: Instant): Visitor;
}

const RHYTHMS: [weeks: number, weight: number][] = [
	[2, 3],
	[3, 5],
	[4, 3],
	[8, 1],
];
const LEAVING_PERCENT = 1.5;
/** On each of these days, one regular comes for the last time. */
const DRIFT_OFFSETS = [-66, -58, -50];

/** Regulars return on their rhythm, a few leave, and newcomers stay while there is room. */
export function createClientele(
	random: Random,
	newClient: (createdAt: Instant) => Client,
	size: number,
	visits: number,
): Clientele {
	const clients: Client[] = [];
	const regulars: { visitor: Visitor; dueOffset: number }[] = [];
	const driftOffsets = [...DRIFT_OFFSETS];
	let visitsLeft = visits;

	function welcome(bookedAt: Instant): Visitor | null {
		if (clients.length === size) return null;
		const client = newClient(bookedAt);
		clients.push(client);
		const usual = random.weighted(habits);
		return { client, usual, everyWeeks: random.weighted(RHYTHMS), seriesId: null };
	}

	function expectBack(visitor: Visitor, offset: number): void {
		regulars.push({ visitor, dueOffset: offset + visitor.everyWeeks * 7 + random.between(-2, 2) });
		regulars.sort((a, b) => a.dueOffset - b.dueOffset);
	}

	function leaves(visitor: Visitor, offset: number): boolean {
		if (clients.length === size) return false;
		const drifts = visitor.everyWeeks <= 3 && offset >= (driftOffsets[0] ?? Infinity);
		if (drifts) driftOffsets.shift();
		return drifts || random.chance(LEAVING_PERCENT);
	}

	function next(offset: number, bookedAt: Instant): Visitor {
		const newcomerShare = (size - clients.length) / visitsLeft--;
		const nobodyIsDue = (regulars[0]?.dueOffset ?? Infinity) > offset + 4;
		const newcomer = nobodyIsDue || random.chance(newcomerShare * 100) ? welcome(bookedAt) : null;
		if (newcomer) {
			const weeklyLoad = sumOf(regulars, ({ visitor }) => 1 / visitor.everyWeeks);
			if (weeklyLoad < VISITS_A_WEEK * (1 - newcomerShare)) expectBack(newcomer, offset);
			return newcomer;
		}
		const { visitor } = regulars.shift()!;
		if (!leaves(visitor, offset)) expectBack(visitor, offset);
		return visitor;
	}

	return { clients, welcome, next };
}
