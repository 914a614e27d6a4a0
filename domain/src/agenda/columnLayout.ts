import { holdsSlot } from "../appointments/lookup";
import type { Book } from "../book/book";
import { getHoursInterval, listTimeOffSpans } from "../calendar/availability";
import { MINUTES_IN_DAY } from "../calendar/clock";
import { type Day, daysFrom, shiftDay, getDaysSpan } from "../calendar/days";
import { minutesIn, intersectsInterval } from "../calendar/interval";
import { type Calendar, getCalendar } from "../calendar/memberCalendar";
import type { Appointment } from "../records/appointment";
import type { Owner } from "../records/owner";
import type { TeamMember } from "../records/teamMember";
import type { TimeOff } from "../records/timeOff";
import { getAppointmentColor } from "../services/services";
import { isSalonOpen } from "../team/assignment";
import { type CardMark, listCardMarks } from "./cardMarks";
import { type FreedMarker, placeCards, type PlacedCard, placeFreedMarkers } from "./cardPlacement";
import { getHoursRange, getRangeOnDay, type MinuteRange, subtractRanges } from "./minuteRange";

const WHOLE_DAY: MinuteRange = { from: 0, to: MINUTES_IN_DAY };

/** One person's calendar on one day. */
export interface AgendaColumn {
	day: Day;
	memberId: string;
}

export interface UnavailableRange extends MinuteRange {
	/** Null outside working hours. */
	timeOff: TimeOff | null;
}

/** Everything that a column draws, so that rendering it never reads the book. */
export interface ColumnLayout {
	column: AgendaColumn;
	member: TeamMember;
	/** Null on a closed day. */
	open: MinuteRange | null;
	/** True if `open` is null while a colleague has working hours. */
	isDayOff: boolean;
	unavailable: UnavailableRange[];
	cards: PlacedCard[];
	markers: FreedMarker[];
	/** By client id. Undefined for a deleted client. */
	clientNames: ReadonlyMap<string, string | undefined>;
	/** By appointment id: the colour of its first service. */
	colors: ReadonlyMap<string, string | null>;
	/** By appointment id. */
	marks: ReadonlyMap<string, readonly CardMark[]>;
}

export function getColumnKey({ day, memberId }: AgendaColumn): string {
	return `${day} ${memberId}`;
}

function listColumnAppointments(book: Book, { day, memberId }: AgendaColumn): Appointment[] {
	return getCalendar(book, memberId).listAppointments(getDaysSpan(day));
}

/** The salon's days that can overlap the device's `day`. */
function listSalonDaysAround(day: Day): Day[] {
	return daysFrom(shiftDay(day, -1), 3);
}

/** In order. There are two if the salon is open at the device's midnight. */
function listOpenRanges({ salon, getWorkingHours }: Calendar, day: Day): MinuteRange[] {
	const dayInterval = getDaysSpan(day);
	return listSalonDaysAround(day).flatMap((salonDay) => {
		const hours = getWorkingHours(salonDay);
		const interval = hours && getHoursInterval(salon, salonDay, hours);
		return interval && intersectsInterval(interval, dayInterval)
			? getRangeOnDay(day, interval)
			: [];
	});
}

/** The ranges never overlap: closed hours hide time off, and longer time off hides shorter. */
function listUnavailableRanges(
	{ salon, timeOff }: Calendar,
	day: Day,
	openRanges: readonly MinuteRange[],
): UnavailableRange[] {
	const ranges = subtractRanges(WHOLE_DAY, openRanges).map((range): UnavailableRange => ({
		...range,
		timeOff: null,
	}));
	const dayInterval = getDaysSpan(day);
	const longestFirst = listSalonDaysAround(day)
		.flatMap((salonDay) => listTimeOffSpans(salon, timeOff, salonDay))
		.filter((interval) => intersectsInterval(interval, dayInterval))
		.sort((a, b) => minutesIn(b) - minutesIn(a));
	for (const interval of longestFirst) {
		const parts = subtractRanges(getRangeOnDay(day, interval), ranges);
		ranges.push(...parts.map((part) => ({ ...part, timeOff: interval.timeOff })));
	}
	return ranges;
}

export function layOutColumn(
	book: Book,
	column: AgendaColumn,
	debtorIds?: ReadonlySet<string>,
): ColumnLayout {
	const { day } = column;
	const calendar = getCalendar(book, column.memberId);
	const openRanges = listOpenRanges(calendar, day);
	const [firstOpen, secondOpen] = openRanges;
	const appointments = listColumnAppointments(book, column);
	const freed = appointments.filter((appointment) => !holdsSlot(appointment));
	const cards = placeCards(appointments.filter(holdsSlot), day);
	return {
		column,
		member: calendar.member,
		open: firstOpen ? { from: firstOpen.from, to: (secondOpen ?? firstOpen).to } : null,
		isDayOff: !firstOpen && isSalonOpen(book, day),
		unavailable: listUnavailableRanges(calendar, day, openRanges),
		cards,
		markers: placeFreedMarkers(freed, cards, day),
		clientNames: new Map(
			appointments.map(({ clientId }) => [clientId, book.clients.get(clientId)?.name]),
		),
		colors: new Map(
			appointments.map((appointment) => [
				appointment.id,
				getAppointmentColor(book.services, appointment),
			]),
		),
		marks: new Map(appointments.map((each) => [each.id, listCardMarks(book, each, debtorIds)])),
	};
}

/** Every value that `layOutColumn` depends on. The day's start changes with the time zone. */
function listLayoutInputs(
	book: Book,
	column: AgendaColumn,
	debtorIds?: ReadonlySet<string>,
): unknown[] {
	const appointmentInputs = listColumnAppointments(book, column).flatMap((appointment) => [
		appointment,
		book.clients.get(appointment.clientId)?.name,
		getAppointmentColor(book.services, appointment),
		listCardMarks(book, appointment, debtorIds).join(),
	]);
	return [
		book.owner,
		book.teamMembers,
		book.pastHours,
		book.timeOff,
		getDaysSpan(column.day).start,
		...appointmentInputs,
	];
}

/** Returns a `layOutColumn` whose result keeps its identity until an edit changes that column. */
export function createColumnLayoutCache(): typeof layOutColumn {
	const entries = new Map<string, { inputs: unknown[]; layout: ColumnLayout }>();
	return (book, column, debtorIds) => {
		const key = getColumnKey(column);
		const inputs = listLayoutInputs(book, column, debtorIds);
		const cached = entries.get(key);
		const isCurrent =
			cached?.inputs.length === inputs.length &&
			cached.inputs.every((input, index) => input === inputs[index]);
		if (isCurrent) return cached.layout;

		const layout = layOutColumn(book, column, debtorIds);
		entries.set(key, { inputs, layout });
		return layout;
	};
}

export function hasAppointments({ cards, markers }: ColumnLayout): boolean {
	return cards.length > 0 || markers.length > 0;
}

export function isClosedAndEmpty(layout: ColumnLayout): boolean {
	return !layout.open && !hasAppointments(layout);
}

/** The whole hours that hold the working time and the appointments of all `layouts`. */
export function getVisibleHours(owner: Owner, layouts: readonly ColumnLayout[]): MinuteRange {
	const openRanges = layouts.flatMap(({ open }) => open ?? []);
	const usualRange = getHoursRange({ start: owner.workStart, end: owner.workEnd });
	const ranges = [
		...(openRanges.length > 0 ? openRanges : [usualRange]),
		...layouts.flatMap(({ cards, markers }) => [...cards, ...markers]),
	];
	return {
		from: Math.floor(Math.min(...ranges.map(({ from }) => from)) / 60) * 60,
		to: Math.min(MINUTES_IN_DAY, Math.ceil(Math.max(...ranges.map(({ to }) => to)) / 60) * 60),
	};
}
