import { holdsSlot, overlapping, startingIn, type Appointments } from "../appointments/lookup";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { hoursOn, timeOffOn } from "../calendar/availability";
import { endMinutesOf, MINUTES_IN_DAY, minutesOf } from "../calendar/clock";
import { toLocalDate, spanOfDays, wallMinutesOf, type Day } from "../calendar/days";
import { minutesIn, type Interval } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import type { OpenHours, Owner } from "../records/owner";
import type { TimeOff } from "../records/timeOff";

/** A shorter visit is drawn this long, so that its name can be read. */
const SHORTEST_CARD_MIN = 15;

/** Minutes on the wall clock. */
export interface MinuteRange {
	from: number;
	to: number;
}

export interface PlacedCard extends MinuteRange {
	appointment: Appointment;
	/** Cards that share time stand side by side, live ones first. */
	lane: number;
	lanes: number;
}

export interface DayLayout {
	day: Day;
	/** Null on a closed day. */
	open: MinuteRange | null;
	timeOff: (MinuteRange & { timeOff: TimeOff })[];
	cards: PlacedCard[];
}

function stretchOfHours({ start, end }: OpenHours): MinuteRange {
	return { from: minutesOf(start), to: endMinutesOf(end) };
}

function stretchOn(day: Day, span: Interval): MinuteRange {
	const from = toLocalDate(span.start) < day ? 0 : wallMinutesOf(span.start);
	const to = toLocalDate(span.end) > day ? MINUTES_IN_DAY : wallMinutesOf(span.end);
	// When the clocks go back, a visit can end at an earlier reading than it began.
	return { from, to: to > from ? to : from + minutesIn(span) };
}

function share(a: MinuteRange, b: MinuteRange): boolean {
	return a.from < b.to && b.from < a.to;
}

function placeCards(appointments: readonly Appointment[], day: Day): PlacedCard[] {
	const runs: PlacedCard[][] = [];
	for (const appointment of appointments) {
		const { from, to } = stretchOn(day, appointment);
		const card = {
			appointment,
			from: Math.min(from, MINUTES_IN_DAY - SHORTEST_CARD_MIN),
			to: Math.min(MINUTES_IN_DAY, Math.max(to, from + SHORTEST_CARD_MIN)),
			lane: -1,
			lanes: 1,
		};
		const run = runs.at(-1);
		if (run?.some((other) => share(other, card))) run.push(card);
		else runs.push([card]);
	}

	for (const run of runs) {
		for (const card of [...run].sort(
			(a, b) => Number(holdsSlot(b.appointment)) - Number(holdsSlot(a.appointment)),
		)) {
			const taken = new Set(run.filter((other) => share(other, card)).map(({ lane }) => lane));
			do card.lane++;
			while (taken.has(card.lane));
		}
		const lanes = Math.max(...run.map(({ lane }) => lane)) + 1;
		for (const card of run) card.lanes = lanes;
	}
	return runs.flat();
}

export function layOutDay(book: Book, day: Day): DayLayout {
	const hours = hoursOn(book.owner, day);
	return {
		day,
		open: hours && stretchOfHours(hours),
		timeOff: timeOffOn(book.timeOff.all(), day).map((off) => ({
			...stretchOn(day, off),
			timeOff: off.timeOff,
		})),
		cards: placeCards(overlapping(book.appointments, spanOfDays(day)), day),
	};
}

/** The whole hours that hold these days' working time and every card. */
export function hoursShown(owner: Owner, days: readonly DayLayout[]): MinuteRange {
	const open = days.flatMap((day) => day.open ?? []);
	const usual = stretchOfHours({ start: owner.workStart, end: owner.workEnd });
	const stretches = [...(open.length > 0 ? open : [usual]), ...days.flatMap(({ cards }) => cards)];
	return {
		from: Math.floor(Math.min(...stretches.map(({ from }) => from)) / 60) * 60,
		to: Math.min(MINUTES_IN_DAY, Math.ceil(Math.max(...stretches.map(({ to }) => to)) / 60) * 60),
	};
}

/** Scheduled and completed appointments, on the day they start. */
export function countedIn(appointments: Appointments, span: Interval): Appointment[] {
	return startingIn(appointments, span).filter(holdsSlot);
}

export function countedByDay(
	appointments: Appointments,
	span: Interval,
): ReadonlyMap<Day, readonly Appointment[]> {
	return groupBy(countedIn(appointments, span), ({ start }) => toLocalDate(start));
}

/** A tap on a slot that a visit runs into means the moment that visit ends. */
export function freeMinuteAt({ day, cards }: DayLayout, slot: number): number {
	const live = cards.filter(({ appointment }) => holdsSlot(appointment));
	return live.reduce((minute, { appointment }) => {
		const { from, to } = stretchOn(day, appointment);
		return from <= minute && minute < to ? to : minute;
	}, slot);
}
