import { endOfLines, priceOfLines, snapshotOf } from "@halfmoon/domain/appointments/lines";
import { getInstantAt, type Day } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Appointment, PaymentMethod } from "@halfmoon/domain/records/appointment";
import type { Random } from "./random";
import type { Sitting } from "./sittings";
import { cancellationNotes, colourNotes } from "./words";

const PAYMENT_METHODS: [PaymentMethod, number][] = [
	["card", 12],
	["cash", 6],
	["transfer", 3],
	["other", 1],
];

export function bookVisit(
	random: Random,
	day: Day,
	{ visitor, services, startMinutes }: Sitting,
	bookedAt: Instant,
): Appointment {
	const start = getInstantAt(day, startMinutes);
	const lines = services.map((service) => snapshotOf(service, random.id()));
	const priceChange = random.chance(6) ? random.oneOf([-500, 500, 1000]) : 0;
	return {
		id: random.id(),
		clientId: visitor.client.id,
		memberId: null,
		start,
		end: endOfLines(start, lines),
		status: "scheduled",
		priceCents: priceOfLines(lines) + priceChange,
		customPrice: priceChange !== 0,
		notes: null,
		services: lines,
		seriesId: visitor.seriesId,
		seriesEveryWeeks: visitor.seriesId ? visitor.everyWeeks : null,
		paymentMethod: null,
		paymentParts: null,
		paysLater: null,
		tipCents: null,
		tipMethod: null,
		feeCents: null,
		agreedTimeOffIds: null,
		depositMonth: null,
		visitNote: null,
		completedAt: null,
		supplyUse: null,
		createdAt: bookedAt,
		updatedAt: bookedAt,
	};
}

export function completeVisit(random: Random, visit: Appointment, sitting: Sitting): Appointment {
	const paintsNails = sitting.services.some(({ name }) => /nail|cure/i.test(name));
	return {
		...visit,
		status: "completed",
		notes: paintsNails && random.chance(40) ? random.oneOf(colourNotes) : null,
		paymentMethod: random.weighted(PAYMENT_METHODS),
		tipCents: random.chance(55) ? random.oneOf([300, 500, 500, 800, 1000]) : null,
		completedAt: visit.end,
		supplyUse: sitting.services.flatMap((service) => service.supplyUse ?? []),
		updatedAt: visit.end,
	};
}

export function missVisit(random: Random, visit: Appointment): Appointment {
	return random.chance(70)
		? { ...visit, status: "cancelled", notes: random.oneOf(cancellationNotes) }
		: { ...visit, status: "no_show", updatedAt: visit.end };
}
