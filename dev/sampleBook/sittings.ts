import { minutesOfLines } from "@halfmoon/domain/appointments/lines";
import { minutesOf } from "@halfmoon/domain/calendar/clock";
import type { OpenHours } from "@halfmoon/domain/records/owner";
import type { Service } from "@halfmoon/domain/records/service";
import type { Visitor } from "./clientele";
import { ARCHIVED_SERVICE, shorterChoices, type Menu, type ServiceKey } from "./menu";
import type { Random } from "./random";
import { AFTERNOON, MORNING } from "./schedule";

export interface Sitting {
	visitor: Visitor;
	services: Service[];
	startMinutes: number;
}

const ARCHIVED_AT_OFFSET = -120;
const FREE_MINUTES_TODAY = 75;

/** Fits a day's visitors in before and after lunch, in order and without overlaps. */
export function seatVisitors(
	random: Random,
	menu: Menu,
	visitors: Visitor[],
	offset: number,
): Sitting[] {
	const offered = (keys: ServiceKey[]): Service[] =>
		keys
			.filter((key) => key !== ARCHIVED_SERVICE || offset < ARCHIVED_AT_OFFSET)
			.map((key) => menu[key]);
	const shortest = minutesOfLines(offered(shorterChoices.at(-1)!));

	function seat(group: Visitor[], hours: OpenHours, keptFree: number): Sitting[] {
		let clock = minutesOf(hours.start);
		const sittings = group.map((visitor, index) => {
			const room = minutesOf(hours.end) - keptFree - clock - shortest * (group.length - index - 1);
			const services = [visitor.usual, ...shorterChoices]
				.map(offered)
				.find((choice) => minutesOfLines(choice) <= room)!;
			const startMinutes = clock;
			clock += minutesOfLines(services);
			return { visitor, services, startMinutes };
		});

		const afterTheGap = sittings.slice(random.between(1, Math.max(1, group.length)));
		for (const sitting of afterTheGap) sitting.startMinutes += minutesOf(hours.end) - clock;
		return sittings;
	}

	const beforeLunch = Math.max(1, Math.floor(visitors.length / 2));
	return [
		...seat(visitors.slice(0, beforeLunch), MORNING, 0),
		...seat(visitors.slice(beforeLunch), AFTERNOON, offset === 0 ? FREE_MINUTES_TODAY : 0),
	];
}
