import { isCompleted, isScheduled, startingFrom } from "../appointments/lookup";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { MINUTE_MS, MINUTES_IN_DAY } from "../calendar/clock";
import { toLocalDate, countDaysBetween, instantAt, shiftDay, type Day } from "../calendar/days";
import type { Appointment } from "../records/appointment";
import type { Client } from "../records/client";
import { compareStrings } from "../text/order";

const HISTORY_DAYS = 540;
const RECENT_GAP_COUNT = 5;
const MIN_SINGLE_GAP_DAYS = 7;
const COMMON_INTERVAL_DAYS = 21;
const GRACE_DAYS = 3;
const LAPSED_AFTER_DAYS = 120;

export interface Rhythm {
	client: Client;
	lastVisit: Appointment;
	daysSince: number;
	/** The median of the recent gaps between their visits, or null if there is no pattern yet. */
	usualDays: number | null;
}

function computeUsualGap(visits: readonly Appointment[]): number | null {
	const days = visits
		.slice(-RECENT_GAP_COUNT - 1)
		.map(({ start }) => Date.parse(start) / (MINUTES_IN_DAY * MINUTE_MS));
	const gaps = days
		.map((day, index) => Math.round(day - (days[index - 1] ?? day)))
		.filter((gap) => gap > 0)
		.sort((a, b) => a - b);
	const median = gaps[Math.floor(gaps.length / 2)] ?? 0;
	// A single return within days is usually a repair.
	return gaps.length > 1 || median >= MIN_SINGLE_GAP_DAYS ? median : null;
}

/** The clients seen within `HISTORY_DAYS` who have nothing booked after their last visit. */
function unbookedRhythms(book: Book, day: Day): Rhythm[] {
	const recent = startingFrom(book.appointments, instantAt(shiftDay(day, -HISTORY_DAYS), 0));
	return [...groupBy(recent, ({ clientId }) => clientId)].flatMap(([clientId, appointments]) => {
		const client = book.clients.get(clientId);
		const visits = appointments.filter(isCompleted);
		const lastVisit = visits.at(-1);
		if (
			!client ||
			!lastVisit ||
			appointments.some((each) => isScheduled(each) && each.start > lastVisit.start)
		)
			return [];
		return {
			client,
			lastVisit,
			daysSince: countDaysBetween(toLocalDate(lastVisit.start), day),
			usualDays: computeUsualGap(visits),
		};
	});
}

function getDaysLate({ daysSince, usualDays }: Rhythm): number {
	return daysSince - (usualDays ?? Infinity);
}

/** Clients who are late by a quarter of their usual interval. The least late first. */
export function listLateClients(book: Book, today: Day): Rhythm[] {
	return unbookedRhythms(book, today)
		.filter((rhythm) => getDaysLate(rhythm) > Math.max(GRACE_DAYS, (rhythm.usualDays ?? 0) / 4))
		.sort((a, b) => getDaysLate(a) - getDaysLate(b));
}

/** True for a client so late that she has probably stopped coming. */
export function isLapsed(rhythm: Rhythm): boolean {
	return getDaysLate(rhythm) > LAPSED_AFTER_DAYS;
}

/** Those nearest to being due on that day, then the newest in the book. */
export function likelyClients(book: Book, day: Day, count: number): Client[] {
	const daysOff = ({ daysSince, usualDays }: Rhythm): number =>
		Math.abs(daysSince - (usualDays ?? COMMON_INTERVAL_DAYS));
	const due = unbookedRhythms(book, day)
		.sort((a, b) => daysOff(a) - daysOff(b))
		.map(({ client }) => client);
	const newest =
		due.length < count
			? [...book.clients.all()].sort((a, b) => compareStrings(b.createdAt, a.createdAt))
			: [];
	return [...new Set([...due, ...newest])].slice(0, count);
}
