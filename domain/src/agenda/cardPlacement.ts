import { MINUTES_IN_DAY } from "../calendar/clock";
import type { Day } from "../calendar/days";
import type { Appointment } from "../records/appointment";
import { getRangeOnDay, hasOverlap, type MinuteRange, subtractRanges } from "./minuteRange";

/** The drawn length that holds one line of text. */
const MIN_CARD_MINUTES = 15;
const MAX_SHORT_CARD_SHIFT_MINUTES = 10;
const MAX_MARKER_MINUTES = 28;

/** A scheduled or completed appointment. `from` and `to` are where it is drawn. */
export interface PlacedCard extends MinuteRange {
	appointment: Appointment;
	/** True if an earlier appointment already holds part of its time. */
	isClash: boolean;
	lane: number;
	laneCount: number;
}

/** Cancelled and no-show appointments, drawn small so that their time can be booked again. */
export interface FreedMarker extends MinuteRange {
	appointments: [Appointment, ...Appointment[]];
	/** The card that has taken the time, on whose corner the marker is drawn. */
	hostId: string | null;
}

/** A card that was lengthened to `MIN_CARD_MINUTES` shifts the top of the next one down. */
function findCardTop(range: MinuteRange, endedCards: readonly PlacedCard[]): number {
	const ownTop = Math.min(range.from, MINUTES_IN_DAY - MIN_CARD_MINUTES);
	const shiftedTop = Math.max(ownTop, ...endedCards.map(({ to }) => to));
	const isShort = range.to - range.from < MIN_CARD_MINUTES;
	const previous = endedCards.at(-1);
	// A long run of short cards would drift away from its time, so they share rows instead.
	if (previous && isShort && shiftedTop - range.from > MAX_SHORT_CARD_SHIFT_MINUTES) {
		return previous.to - MIN_CARD_MINUTES;
	}
	return shiftedTop;
}

/** Puts cards whose drawn ranges overlap side by side. */
function assignLanes(cards: readonly PlacedCard[]): void {
	let cluster: PlacedCard[] = [];
	for (const card of cards) {
		const takenLanes = cluster.filter((other) => hasOverlap(other, card)).map(({ lane }) => lane);
		if (takenLanes.length === 0) cluster = [];
		while (takenLanes.includes(card.lane)) card.lane++;
		cluster.push(card);
		const laneCount = Math.max(...cluster.map(({ lane }) => lane)) + 1;
		for (const member of cluster) member.laneCount = laneCount;
	}
}

/** `appointments` must be in order of start. */
export function placeCards(appointments: readonly Appointment[], day: Day): PlacedCard[] {
	const cards: PlacedCard[] = [];
	for (const appointment of appointments) {
		const range = getRangeOnDay(day, appointment);
		const endedCards = cards.filter((card) => card.appointment.end <= appointment.start);
		const from = findCardTop(range, endedCards);
		cards.push({
			appointment,
			from,
			to: Math.max(range.to, from + MIN_CARD_MINUTES),
			isClash: endedCards.length < cards.length,
			lane: 0,
			laneCount: 1,
		});
	}
	assignLanes(cards);
	return cards;
}

/** Each marker takes the first free part of its own time, or else joins whatever covers it. */
export function placeFreedMarkers(
	appointments: readonly Appointment[],
	cards: readonly PlacedCard[],
	day: Day,
): FreedMarker[] {
	const markers: FreedMarker[] = [];
	for (const appointment of appointments) {
		const range = getRangeOnDay(day, appointment);
		range.to = Math.max(range.to, range.from + MIN_CARD_MINUTES);
		const gap = subtractRanges(range, [...cards, ...markers]).find(
			({ from, to }) => to - from >= MIN_CARD_MINUTES,
		);
		if (gap) {
			const to = Math.min(gap.to, gap.from + MAX_MARKER_MINUTES);
			markers.push({ from: gap.from, to, appointments: [appointment], hostId: null });
			continue;
		}

		const host = cards.find((card) => hasOverlap(card, range));
		const sharedMarker = markers.find((marker) =>
			host ? marker.hostId === host.appointment.id : hasOverlap(marker, range),
		);
		if (sharedMarker) {
			sharedMarker.appointments.push(appointment);
		} else if (host) {
			const from = Math.max(host.from, host.to - MAX_MARKER_MINUTES);
			markers.push({ from, to: host.to, appointments: [appointment], hostId: host.appointment.id });
		}
	}
	return markers;
}
