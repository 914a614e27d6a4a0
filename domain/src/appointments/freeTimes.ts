import type { Book } from "../book/book";
import { hoursOn, workingSpansOn } from "../calendar/availability";
import { MINUTE_MS, MINUTES_IN_DAY, minutesOf } from "../calendar/clock";
import {
	toLocalDate,
	daysBetween,
	instantAt,
	shiftDay,
	spanOfDays,
	wallMinutesOf,
	type Day,
} from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { holdsSlot, overlapping, startingIn } from "./lookup";

const OFFERED = 6;
const OFFERED_ON_WANTED_DAY = 3;
const OFFERED_ON_OTHER_DAY = 2;
const DAYS_SEARCHED = 60;
const SHORT_VISIT_MIN = 30;

export interface Wanted {
	/** The appointment being moved, whose own time is free. */
	id?: string;
	start: Instant;
	minutes: number;
	services: readonly { serviceId: string }[];
}

/** One clean-up follows a visit: the longest that any of its services needs. */
function cleanupMs(book: Book, lines: Wanted["services"]): number {
	return (
		Math.max(0, ...lines.map(({ serviceId }) => book.services.get(serviceId)?.cleanupMin ?? 0)) *
		MINUTE_MS
	);
}

/** The starts, in milliseconds, of the cancelled and no-show appointments on `day`. */
function listFreedStarts(book: Book, day: Day): number[] {
	return startingIn(book.appointments, spanOfDays(day))
		.filter((appointment) => !holdsSlot(appointment))
		.map(({ start }) => Date.parse(start));
}

/** Each start on that day, in milliseconds and in order, at which the visit fits. */
function listFittingStarts(book: Book, day: Day, wanted: Omit<Wanted, "start">): number[] {
	const length = wanted.minutes * MINUTE_MS;
	const cleanup = cleanupMs(book, wanted.services);
	const taken = overlapping(book.appointments, spanOfDays(day))
		.filter((other) => holdsSlot(other) && other.id !== wanted.id)
		.map((other) => ({
			from: Date.parse(other.start),
			to: Date.parse(other.end) + cleanupMs(book, other.services),
		}));
	// Without these, a gap that fits exactly could fall between two slots.
	const offSlotStarts = [...taken.map(({ to }) => to), ...listFreedStarts(book, day)];

	return workingSpansOn(book, day).flatMap((span) => {
		const [opens, closes] = [Date.parse(span.start), Date.parse(span.end)];
		const starts = new Set(offSlotStarts.filter((start) => start >= opens));
		for (let slot = opens; slot < closes; slot += book.owner.slotMinutes * MINUTE_MS)
			starts.add(slot);
		// Clean-up must end before the next visit, but may run past closing.
		return [...starts]
			.filter(
				(start) =>
					start + length <= closes &&
					!taken.some(({ from, to }) => start < to && from < start + length + cleanup),
			)
			.sort((a, b) => a - b);
	});
}

/** `requestedDay`, then the days around it, nearest first. Other past days are left out. */
function* iterateSearchDays(requestedDay: Day, today: Day): Generator<Day> {
	yield requestedDay;
	const origin = requestedDay < today ? today : requestedDay;
	if (origin !== requestedDay) yield origin;
	for (let offset = 1; offset <= DAYS_SEARCHED; offset++) {
		yield shiftDay(origin, offset);
		if (offset <= daysBetween(today, origin)) yield shiftDay(origin, -offset);
	}
}

/** A few free starts around `wanted.start`, in order. Only those on a past requested day are past. */
export function freeTimesNear(book: Book, wanted: Wanted, now: Instant): Instant[] {
	const [requestedDay, today] = [toLocalDate(wanted.start), toLocalDate(now)];
	const minSpacingMs = Math.max(wanted.minutes, SHORT_VISIT_MIN) * MINUTE_MS;
	const offered: number[] = [];

	for (const day of iterateSearchDays(requestedDay, today)) {
		const ideal = Date.parse(instantAt(day, wallMinutesOf(wanted.start)));
		const maxCount = Math.min(
			OFFERED,
			offered.length + (day === requestedDay ? OFFERED_ON_WANTED_DAY : OFFERED_ON_OTHER_DAY),
		);
		const nearestFirst = listFittingStarts(book, day, wanted)
			.filter((start) => day !== today || start >= Date.parse(now))
			.sort((a, b) => Math.abs(a - ideal) - Math.abs(b - ideal));
		if (day === requestedDay) {
			// The requested start and freed starts are exempt from `minSpacingMs`.
			const preferredStarts = [ideal, ...listFreedStarts(book, day)];
			offered.push(
				...nearestFirst.filter((start) => preferredStarts.includes(start)).slice(0, OFFERED),
			);
		}
		for (const start of nearestFirst) {
			if (
				offered.length < maxCount &&
				offered.every((other) => Math.abs(other - start) >= minSpacingMs)
			)
				offered.push(start);
		}
		if (offered.length === OFFERED) break;
	}
	return offered.sort((a, b) => a - b).map((start) => new Date(start).toISOString());
}

/** The default start of a new appointment on `day`: the first at which `visit` fits, if any. */
export function firstFreeStart(
	book: Book,
	day: Day,
	now: Instant,
	visit: Omit<Wanted, "start"> = { minutes: SHORT_VISIT_MIN, services: [] },
): Instant {
	const isToday = day === toLocalDate(now);
	const free = listFittingStarts(book, day, visit).find(
		(start) => !isToday || start >= Date.parse(now),
	);
	if (free) return new Date(free).toISOString();

	const { slotMinutes, workStart } = book.owner;
	const nextSlot = Math.min(
		Math.ceil(wallMinutesOf(now) / slotMinutes) * slotMinutes,
		MINUTES_IN_DAY - slotMinutes,
	);
	return instantAt(
		day,
		isToday ? nextSlot : minutesOf(hoursOn(book.owner, day)?.start ?? workStart),
	);
}
