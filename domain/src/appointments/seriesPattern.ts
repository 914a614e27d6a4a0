import type { Book } from "../book/book";
import type { Change } from "../book/changes";
import { groupBy } from "../book/groupBy";
import {
	getInstantAt,
	shiftDay,
	shiftDayByMonths,
	toLocalDate,
	getWallMinutes,
} from "../calendar/days";
import type { Instant } from "../calendar/interval";
import type { Appointment, AppointmentService } from "../records/appointment";
import { limits } from "../records/limits";
import { getPatternId, type SeriesPattern } from "../records/seriesPattern";
import { getCustomPrice, getLinesKey, snapshotOf } from "./lines";
import type { Appointments } from "./lookup";
import { findPatternDay, getPhase } from "./patternDays";
import { listSeriesDates, type SeriesDate } from "./series";

type NonEmptyList<Item> = readonly [Item, ...Item[]];

/** The first of `items` that has the commonest key. A tie goes to the key that appears first. */
export function findCommonest<Item>(
	items: NonEmptyList<Item>,
	getKey: (item: Item) => unknown,
): Item {
	const groups = [...groupBy(items, getKey).values()];
	return groups.reduce((largest, group) => (group.length > largest.length ? group : largest))[0];
}

/** Builds the pattern of `seriesId` from the commonest value of each field among `dates`. */
export function derivePattern(seriesId: string, dates: NonEmptyList<Appointment>): SeriesPattern {
	const everyWeeks = findCommonest(dates, (date) => date.seriesEveryWeeks).seriesEveryWeeks ?? 1;
	const day = toLocalDate(findCommonest(dates, ({ start }) => getPhase(start, everyWeeks)).start);
	const minutes = getWallMinutes(findCommonest(dates, ({ start }) => getWallMinutes(start)).start);
	return {
		id: getPatternId(seriesId),
		seriesId,
		clientId: findCommonest(dates, ({ clientId }) => clientId).clientId,
		memberId: findCommonest(dates, ({ memberId }) => memberId).memberId,
		start: getInstantAt(day, minutes),
		everyWeeks,
		services: findCommonest(dates, ({ services }) => getLinesKey(services)).services,
		customPriceCents: getCustomPrice(findCommonest(dates, getCustomPrice)),
		notes: findCommonest(dates, ({ notes }) => notes).notes,
		updatedAt: dates[0].createdAt,
	};
}

function findLastDate(appointments: Appointments, date: SeriesDate): Appointment {
	return listSeriesDates(appointments, date.seriesId, date.start).at(-1) ?? date;
}

/** The stored pattern of the series of `date`, or one derived from the series' final year. */
export function getSeriesPattern(book: Book, date: SeriesDate): SeriesPattern {
	const stored = book.seriesPatterns.get(getPatternId(date.seriesId));
	if (stored) return stored;

	const lastDay = toLocalDate(findLastDate(book.appointments, date).start);
	const from = getInstantAt(shiftDayByMonths(lastDay, -limits.maxRepeatMonths), 0);
	const [first = date, ...others] = listSeriesDates(book.appointments, date.seriesId, from);
	return derivePattern(date.seriesId, [first, ...others]);
}

/**
 * Stores `pattern` as an edit of `previousPattern`, if given. A deleted client's pattern is not
 * stored, because it holds her note.
 */
export function planPatternUpdate(
	book: Book,
	pattern: SeriesPattern,
	previousPattern?: SeriesPattern,
): Change[] {
	if (!book.clients.get(pattern.clientId)) return [];
	const derivedRecord = book.seriesPatterns.get(pattern.id) ? undefined : previousPattern;
	return [{ kind: "seriesPatterns", id: pattern.id, record: pattern, derivedRecord }];
}

/** `lines` at today's names and prices, without archived and deleted services. */
function refreshLines(book: Book, lines: readonly AppointmentService[]): AppointmentService[] {
	return lines.flatMap(({ id, serviceId, durationMin }) => {
		const service = book.services.get(serviceId);
		return service && !service.archived ? { ...snapshotOf(service, id), durationMin } : [];
	});
}

function getNextStart(book: Book, pattern: SeriesPattern, date: SeriesDate): Instant {
	const lastDay = findPatternDay(book.appointments, pattern, findLastDate(book.appointments, date));
	return getInstantAt(shiftDay(lastDay, pattern.everyWeeks * 7), getWallMinutes(pattern.start));
}

/** The pattern that extends the series of `date`. Its `start` is the first date to add. */
export function getExtensionPattern(book: Book, date: SeriesDate): SeriesPattern {
	const pattern = getSeriesPattern(book, date);
	return {
		...pattern,
		start: getNextStart(book, pattern, date),
		services: refreshLines(book, pattern.services),
	};
}
