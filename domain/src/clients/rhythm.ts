import { isCompleted, isScheduled, startingFrom, type Appointments } from "../appointments/lookup";
import type { Book } from "../book/book";
import { memoizeByKey, memoizeByReference } from "../book/memoize";
import { DAY_MS } from "../calendar/clock";
import { toLocalDate, countDaysBetween, getInstantAt, shiftDay, type Day } from "../calendar/days";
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
	if (visits.length < 2) return null;
	const gaps: number[] = [];
	let previousMs: number | undefined;
	for (const { start } of visits.slice(-RECENT_GAP_COUNT - 1)) {
		const startMs = Date.parse(start);
		const gap = Math.round((startMs - (previousMs ?? startMs)) / DAY_MS);
		if (gap > 0) gaps.push(gap);
		previousMs = startMs;
	}
	gaps.sort((a, b) => a - b);
	const median = gaps[Math.floor(gaps.length / 2)] ?? 0;
	// A single return within days is usually a repair.
	return gaps.length > 1 || median >= MIN_SINGLE_GAP_DAYS ? median : null;
}

interface ClientHistory {
	visits: Appointment[];
	lastScheduled: Appointment | null;
}

function listClientHistories(inOrder: readonly Appointment[]): ClientHistory[] {
	const histories = new Map<string, ClientHistory>();
	for (const appointment of inOrder) {
		let history = histories.get(appointment.clientId);
		if (!history) {
			history = { visits: [], lastScheduled: null };
			histories.set(appointment.clientId, history);
		}
		if (isCompleted(appointment)) history.visits.push(appointment);
		else if (isScheduled(appointment)) history.lastScheduled = appointment;
	}
	return [...histories.values()];
}

function computeRhythms(appointments: Appointments, clients: Book["clients"], day: Day): Rhythm[] {
	const recent = startingFrom(appointments, getInstantAt(shiftDay(day, -HISTORY_DAYS), 0));
	const rhythms: Rhythm[] = [];
	for (const { visits, lastScheduled } of listClientHistories(recent)) {
		const lastVisit = visits.at(-1);
		if (!lastVisit || (lastScheduled && lastScheduled.start > lastVisit.start)) continue;
		const client = clients.get(lastVisit.clientId);
		if (!client) continue;
		const daysSince = countDaysBetween(toLocalDate(lastVisit.start), day);
		rhythms.push({ client, lastVisit, daysSince, usualDays: computeUsualGap(visits) });
	}
	return rhythms;
}

const getRhythmCache = memoizeByReference((appointments: Appointments) =>
	memoizeByReference((clients: Book["clients"]) =>
		memoizeByKey((day: Day) => computeRhythms(appointments, clients, day)),
	),
);

/** The clients seen within `HISTORY_DAYS` who have nothing booked after their last visit. */
function listUnbookedRhythms(book: Book, day: Day): readonly Rhythm[] {
	return getRhythmCache(book.appointments)(book.clients)(day);
}

function getDaysLate({ daysSince, usualDays }: Rhythm): number {
	return daysSince - (usualDays ?? Infinity);
}

/** Clients who are late by a quarter of their usual interval. The least late first. */
export function listLateClients(book: Book, today: Day): Rhythm[] {
	return listUnbookedRhythms(book, today)
		.filter((rhythm) => getDaysLate(rhythm) > Math.max(GRACE_DAYS, (rhythm.usualDays ?? 0) / 4))
		.sort((a, b) => getDaysLate(a) - getDaysLate(b));
}

/** True for a client so late that she has probably stopped coming. */
export function isLapsed(rhythm: Rhythm): boolean {
	return getDaysLate(rhythm) > LAPSED_AFTER_DAYS;
}

/** Those nearest to being due on that day, then the newest in the book. */
export function listLikelyClients(book: Book, day: Day, count: number): Client[] {
	const daysOff = ({ daysSince, usualDays }: Rhythm): number =>
		Math.abs(daysSince - (usualDays ?? COMMON_INTERVAL_DAYS));
	const due = [...listUnbookedRhythms(book, day)]
		.sort((a, b) => daysOff(a) - daysOff(b))
		.map(({ client }) => client);
	const newest =
		due.length < count
			? [...book.clients.all()].sort((a, b) => compareStrings(b.createdAt, a.createdAt))
			: [];
	return [...new Set([...due, ...newest])].slice(0, count);
}
