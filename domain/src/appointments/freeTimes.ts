import type { Book } from "../book/book";
import { MINUTE_MS, MINUTES_IN_DAY, minutesOf } from "../calendar/clock";
import {
	toLocalDate,
	countDaysBetween,
	getInstantAt,
	shiftDay,
	getWallMinutes,
	type Day,
} from "../calendar/days";
import { toInstant, type Instant } from "../calendar/interval";
import { getCalendar } from "../calendar/memberCalendar";
import { fromSalonTime, toSalonTime } from "../calendar/salonTime";
import type { Assigned } from "../records/teamMember";
import { listQualifiedMembers } from "../team/assignment";
import { compareStrings } from "../text/order";
import { getCleanupMs, getDaySchedule } from "./daySchedule";

const OFFERED = 6;
const OFFERED_ON_REQUESTED_DAY = 3;
const OFFERED_ON_OTHER_DAY = 2;
const DAYS_SEARCHED = 60;
export const SHORT_VISIT_MIN = 30;

export interface SlotQuery extends Assigned {
	/** The appointment being moved, whose own time is free. */
	id?: string;
	start: Instant;
	minutes: number;
	services: readonly { serviceId: string }[];
}

/** Each start on the salon's `day`, in milliseconds and in order, at which the visit fits. */
export function listFittingStarts(book: Book, day: Day, query: Omit<SlotQuery, "start">): number[] {
	const schedule = getDaySchedule(book, query, day);
	const lengthMs = query.minutes * MINUTE_MS;
	const lengthWithCleanupMs = lengthMs + getCleanupMs(book, query.services);
	const slotMs = book.owner.slotMinutes * MINUTE_MS;
	const taken = schedule.taken.filter(({ id }) => id !== query.id);
	// Without these, a gap that fits exactly could fall between two slots.
	const offSlotStarts = taken.map(({ endMs }) => endMs).concat(schedule.freedStartsMs);

	const candidates = new Set<number>();
	for (const interval of schedule.workingIntervals) {
		const firstStart = Date.parse(interval.start);
		const closes = Date.parse(interval.end);
		// Clean-up must end before the next visit, but may run past closing.
		const lastStart = closes - lengthMs;
		for (let start = firstStart; start <= lastStart && start < closes; start += slotMs)
			candidates.add(start);
		for (const start of offSlotStarts) {
			if (firstStart <= start && start <= lastStart) candidates.add(start);
		}
	}

	let takenIndex = 0;
	let freeFrom = -Infinity;
	return [...candidates]
		.sort((a, b) => a - b)
		.filter((start) => {
			const end = start + lengthWithCleanupMs;
			for (let next = taken[takenIndex]; next && next.startMs < end; next = taken[++takenIndex])
				freeFrom = Math.max(freeFrom, next.endMs);
			return freeFrom <= start;
		});
}

/** `requestedDay`, then the days around it, nearest first. Other past days are left out. */
function* iterateSearchDays(requestedDay: Day, today: Day): Generator<Day> {
	yield requestedDay;
	const origin = requestedDay < today ? today : requestedDay;
	if (origin !== requestedDay) yield origin;
	for (let offset = 1; offset <= DAYS_SEARCHED; offset++) {
		yield shiftDay(origin, offset);
		if (offset <= countDaysBetween(today, origin)) yield shiftDay(origin, -offset);
	}
}

/** The free starts on `day`, in milliseconds, nearest first to the time of day of `query`. */
function listNearestStarts(book: Book, day: Day, query: SlotQuery, now: Instant): number[] {
	const ideal = Date.parse(
		fromSalonTime(book.owner, day, toSalonTime(book.owner, query.start).minutes),
	);
	const earliest = day === toSalonTime(book.owner, now).day ? Date.parse(now) : -Infinity;
	return listFittingStarts(book, day, query)
		.filter((start) => start >= earliest)
		.sort((a, b) => Math.abs(a - ideal) - Math.abs(b - ideal));
}

/** Adds `candidates` to `chosen`, up to `maxCount` in all, keeping them a visit's length apart. */
function addSpacedStarts(
	chosen: readonly number[],
	candidates: readonly number[],
	{ minutes }: SlotQuery,
	maxCount: number,
): number[] {
	const minSpacingMs = Math.max(minutes, SHORT_VISIT_MIN) * MINUTE_MS;
	const starts = [...chosen];
	for (const start of candidates) {
		if (starts.length >= maxCount) break;
		if (starts.every((other) => Math.abs(other - start) >= minSpacingMs)) starts.push(start);
	}
	return starts;
}

function toSortedInstants(starts: readonly number[]): Instant[] {
	return [...starts].sort((a, b) => a - b).map(toInstant);
}

/** A few free starts around `query.start`, in order. Only those on a past requested day are past. */
export function findFreeTimesNear(book: Book, query: SlotQuery, now: Instant): Instant[] {
	const requestedDay = toSalonTime(book.owner, query.start).day;
	let offered: number[] = [];

	for (const day of iterateSearchDays(requestedDay, toSalonTime(book.owner, now).day)) {
		const dayLimit = day === requestedDay ? OFFERED_ON_REQUESTED_DAY : OFFERED_ON_OTHER_DAY;
		const maxCount = Math.min(OFFERED, offered.length + dayLimit);
		const nearestFirst = listNearestStarts(book, day, query, now);
		if (day === requestedDay) {
			// The requested start and freed starts need no spacing.
			const preferredStarts = [
				Date.parse(query.start),
				...getDaySchedule(book, query, day).freedStartsMs,
			];
			offered = nearestFirst.filter((start) => preferredStarts.includes(start)).slice(0, OFFERED);
		}
		offered = addSpacedStarts(offered, nearestFirst, query, maxCount);
		if (offered.length === OFFERED) break;
	}
	return toSortedInstants(offered);
}

/** Free starts on the day of `query`, and on the nearest earlier and later days that have any. */
export function findFreeTimesOnBothSides(book: Book, query: SlotQuery, now: Instant): Instant[] {
	const requestedDay = toSalonTime(book.owner, query.start).day;
	const searchDays = [...iterateSearchDays(requestedDay, toSalonTime(book.owner, now).day)];
	const pickFromFirstFreeDay = (days: readonly Day[]): number[] => {
		for (const day of days) {
			const starts = listNearestStarts(book, day, query, now);
			if (starts.length > 0) return addSpacedStarts([], starts, query, OFFERED_ON_OTHER_DAY);
		}
		return [];
	};
	return toSortedInstants([
		...pickFromFirstFreeDay(searchDays.filter((day) => day < requestedDay)),
		...pickFromFirstFreeDay([requestedDay]),
		...pickFromFirstFreeDay(searchDays.filter((day) => day > requestedDay)),
	]);
}

/** A free start in one person's calendar. */
export interface MemberStart {
	memberId: string;
	start: Instant;
}

/** The earliest free starts from the day of `query` on, among those who do its services. */
export function findEarliestTeamStarts(book: Book, query: SlotQuery, now: Instant): MemberStart[] {
	const members = listQualifiedMembers(book, query.services);
	const firstDay = toSalonTime(book.owner, query.start > now ? query.start : now).day;
	const offers: MemberStart[] = [];
	for (let offset = 0; offset <= DAYS_SEARCHED && offers.length < OFFERED; offset++) {
		const day = shiftDay(firstDay, offset);
		for (const { id: memberId } of members) {
			const starts = listFittingStarts(book, day, { ...query, memberId }).filter(
				(start) => start >= Date.parse(now),
			);
			const spacedStarts = toSortedInstants(addSpacedStarts([], starts, query, OFFERED));
			offers.push(...spacedStarts.map((start) => ({ memberId, start })));
		}
	}
	return offers.sort((a, b) => compareStrings(a.start, b.start)).slice(0, OFFERED);
}

/** The first start on `day` at which `visit` fits. Without minutes, it takes `SHORT_VISIT_MIN`. */
export function findFirstFittingStart(
	book: Book,
	day: Day,
	now: Instant,
	visit: Omit<SlotQuery, "start">,
): Instant | undefined {
	const isToday = day === toLocalDate(now);
	const minutes = visit.minutes > 0 ? visit.minutes : SHORT_VISIT_MIN;
	const startMs = listFittingStarts(book, day, { ...visit, minutes }).find(
		(start) => !isToday || start >= Date.parse(now),
	);
	return startMs === undefined ? undefined : toInstant(startMs);
}

/** The default start of a new appointment on `day`: the first at which `visit` fits, if any. */
export function findFirstFreeStart(
	book: Book,
	day: Day,
	now: Instant,
	visit: Omit<SlotQuery, "start"> = { minutes: 0, services: [] },
): Instant {
	const fittingStart = findFirstFittingStart(book, day, now, visit);
	if (fittingStart) return fittingStart;

	const { slotMinutes, workStart } = book.owner;
	const nextSlot = Math.min(
		Math.ceil(getWallMinutes(now) / slotMinutes) * slotMinutes,
		MINUTES_IN_DAY - slotMinutes,
	);
	if (day === toLocalDate(now)) return getInstantAt(day, nextSlot);
	const openingTime = getCalendar(book, visit.memberId).getWorkingHours(day)?.start ?? workStart;
	return fromSalonTime(book.owner, day, minutesOf(openingTime));
}
