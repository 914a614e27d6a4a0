import {
	getInstantAt,
	shiftDay,
	getWeekday,
	type Day,
	type Weekday,
} from "@halfmoon/domain/calendar/days";
import { defaultOwnerSettings } from "@halfmoon/domain/records/defaultSettings";
import type { OpenHours, OwnerSettings } from "@halfmoon/domain/records/owner";
import type { TimeOff } from "@halfmoon/domain/records/timeOff";
import type { Random } from "./random";

export interface PlannedDay {
	day: Day;
	/** Days from today: negative in the past. */
	offset: number;
	visits: number;
}

export const MORNING: OpenHours = { start: defaultOwnerSettings.workStart, end: "13:00" };
export const AFTERNOON: OpenHours = { start: "13:30", end: defaultOwnerSettings.workEnd };
export const VISITS_A_WEEK = 38;

const WEEK: Weekday[] = [0, 1, 2, 3, 4, 5, 6];
const DAYS_BOOKED_AHEAD = 42;
const VISITS_TODAY = 6;
/** January first: summer and the December holidays are the busy times. */
const VISITS_A_DAY = [5.7, 5.9, 6.1, 6.3, 6.6, 6.9, 6.8, 6.3, 6.2, 6.3, 6.6, 7];

function closedWeekday(today: Day): Weekday {
	return getWeekday(today) === 0 ? 1 : 0;
}

const courseDay = (today: Day): Day => shiftDay(today, 21);

export function settingsFor(today: Day): OwnerSettings {
	return {
		...defaultOwnerSettings,
		businessName: "Luna Nail Studio",
		weekHours: WEEK.map((weekday) => (weekday === closedWeekday(today) ? "closed" : null)),
	};
}

export function createTimeOff(random: Random, firstDay: Day, today: Day): TimeOff[] {
	const lunch = {
		label: "Lunch",
		firstDay,
		lastDay: null,
		startTime: MORNING.end,
		endTime: AFTERNOON.start,
		weekdays: WEEK.filter((weekday) => weekday !== closedWeekday(today)),
	};
	const course = {
		label: "Nail art course",
		firstDay: courseDay(today),
		lastDay: courseDay(today),
		startTime: "00:00",
		endTime: "00:00",
		weekdays: null,
	};
	const updatedAt = getInstantAt(firstDay, 0);
	return [lunch, course].map((timeOff) => ({
		id: random.id(),
		memberId: null,
		...timeOff,
		createdAt: updatedAt,
		updatedAt,
	}));
}

export function isWorked(day: Day, today: Day): boolean {
	return getWeekday(day) !== closedWeekday(today) && day !== courseDay(today);
}

function visitsOn(random: Random, day: Day, offset: number): number {
	if (offset === 0) return VISITS_TODAY;
	if (offset > 0) return Math.max(1, Math.round(6 * 0.94 ** offset) - random.between(0, 1));
	const usual = VISITS_A_DAY[Number(day.slice(5, 7)) - 1]!;
	return Math.round(usual + random.between(-14, 14) / 10);
}

/** Spreads the visits back from the last booked day until none are left. Oldest day first. */
export function planDays(
	random: Random,
	total: number,
	today: Day,
	weekdayOff: Weekday | null,
): PlannedDay[] {
	const plan: PlannedDay[] = [];
	// A small book looks less far ahead, so that it still has a today and a past.
	let offset = Math.min(DAYS_BOOKED_AHEAD, Math.floor(total / 20));
	for (let left = total; left > 0; offset--) {
		const day = shiftDay(today, offset);
		if (!isWorked(day, today) || getWeekday(day) === weekdayOff) continue;
		const visits = Math.min(left, visitsOn(random, day, offset));
		plan.push({ day, offset, visits });
		left -= visits;
	}
	return plan.reverse();
}
