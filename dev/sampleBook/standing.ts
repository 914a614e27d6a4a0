import { shiftDay, type Day } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Clientele, Visitor } from "./clientele";
import type { Random } from "./random";
import { isWorked } from "./schedule";

// The first is about to run out.
const SERIES = [
	{ everyWeeks: 2, visitsPast: 5, visitsToCome: 1 },
	{ everyWeeks: 2, visitsPast: 3, visitsToCome: 3 },
];

/** Who has the day's first time as a standing appointment. Each series has its own weekday. */
export function planStandingVisits(
	random: Random,
	clientele: Clientele,
	today: Day,
	openedAt: Instant,
): Map<Day, Visitor> {
	const nextDays = [2, 3, 4]
		.map((offset) => shiftDay(today, offset))
		.filter((day) => isWorked(day, today));

	const standing = new Map<Day, Visitor>();
	SERIES.forEach(({ everyWeeks, visitsPast, visitsToCome }, index) => {
		const visitor = { ...clientele.welcome(openedAt)!, everyWeeks, seriesId: random.id() };
		for (let turn = -visitsPast; turn < visitsToCome; turn++) {
			standing.set(shiftDay(nextDays[index]!, turn * everyWeeks * 7), visitor);
		}
	});
	return standing;
}

export const STANDING_CLIENTS = SERIES.length;
