import { shiftDay, type Day } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import { timeWindows } from "@halfmoon/domain/openings/timeSearch";
import type { Client } from "@halfmoon/domain/records/client";
import type { Service } from "@halfmoon/domain/records/service";
import type { WaitlistEntry } from "@halfmoon/domain/records/waitlistEntry";
import type { Random } from "./random";

const PREFERENCES = [
	{ weekdays: [4, 5], ...timeWindows.late },
	{ weekdays: null, ...timeWindows.morning },
	{ weekdays: [6], ...timeWindows.any },
];

interface WaitlistOptions {
	clients: readonly Client[];
	services: readonly Service[];
	today: Day;
	createdAt: Instant;
}

export function createWaitlist(
	random: Random,
	{ clients, services, today, createdAt }: WaitlistOptions,
): WaitlistEntry[] {
	const activeServices = services.filter(({ archived }) => !archived);
	return PREFERENCES.map((preferences, index) => ({
		...preferences,
		id: random.id(),
		clientId: clients.at(-1 - index)!.id,
		appointmentId: null,
		serviceIds: [activeServices[index]!.id],
		memberId: null,
		firstDay: today,
		lastDay: shiftDay(today, 27),
		createdAt,
		updatedAt: createdAt,
	}));
}
