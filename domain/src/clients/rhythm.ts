import { isCompleted, isScheduled, startingFrom } from "../appointments/lookup";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { MINUTE_MS, MINUTES_IN_DAY } from "../calendar/clock";
import { dayOf, daysBetween, instantAt, shiftDay, type Day } from "../calendar/days";
import type { Appointment } from "../records/appointment";
import type { Client } from "../records/client";
import { compareStrings } from "../text/order";

const DAYS_REMEMBERED = 365;
const COMMON_INTERVAL_DAYS = 21;
const GRACE_DAYS = 3;
const GONE_AFTER_DAYS = 120;

export interface Rhythm {
	client: Client;
	lastVisit: Appointment;
	daysSince: number;
	/** The median gap between their visits. Null after a single visit. */
	usualDays: number | null;
}

function usualGap(visits: readonly Appointment[]): number | null {
	const days = visits.map(({ start }) => Date.parse(start) / (MINUTES_IN_DAY * MINUTE_MS));
	const gaps = days
		.map((day, index) => Math.round(day - (days[index - 1] ?? day)))
		.filter((gap) => gap > 0)
		.sort((a, b) => a - b);
	return gaps[Math.floor(gaps.length / 2)] ?? null;
}

/** The clients seen in the past year who have nothing booked after their last visit. */
function unbookedRhythms(book: Book, day: Day): Rhythm[] {
	const recent = startingFrom(book.appointments, instantAt(shiftDay(day, -DAYS_REMEMBERED), 0));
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
			daysSince: daysBetween(dayOf(lastVisit.start), day),
			usualDays: usualGap(visits),
		};
	});
}

/** Late by a quarter of their usual interval, but not so late as to have left. The least late first. */
export function overdueClients(book: Book, today: Day): Rhythm[] {
	const daysLate = ({ daysSince, usualDays }: Rhythm): number =>
		daysSince - (usualDays ?? Infinity);
	return unbookedRhythms(book, today)
		.filter(
			(rhythm) =>
				daysLate(rhythm) > Math.max(GRACE_DAYS, (rhythm.usualDays ?? 0) / 4) &&
				daysLate(rhythm) <= GONE_AFTER_DAYS,
		)
		.sort((a, b) => daysLate(a) - daysLate(b));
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
