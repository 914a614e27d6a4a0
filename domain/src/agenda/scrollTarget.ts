import { toLocalDate, getWallMinutes } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { compareStrings } from "../text/order";
import type { PlacedCard } from "./cardPlacement";
import type { ColumnLayout } from "./columnLayout";
import type { MinuteRange } from "./minuteRange";

/** The time left visible above a card that is scrolled into view. */
export const SCROLL_MARGIN_MINUTES = 30;
const CARD_TEXT_MINUTES = 60;

/** Whether the top of `range`, where a card has its text, lies within `viewport`. */
export function isInView(range: MinuteRange, viewport: MinuteRange): boolean {
	const textEnd = Math.min(range.to, range.from + CARD_TEXT_MINUTES);
	return viewport.from <= range.from && textEnd <= viewport.to;
}

/**
 * The minute at the top of a page when it opens. The first appointment is in view, unless today's
 * current or next one cannot be shown with it. `unscrolled` is the viewport at offset 0.
 */
export function findOpeningMinute(
	layouts: readonly ColumnLayout[],
	unscrolled: MinuteRange,
	now: Instant,
): number {
	const todayLayouts = layouts.filter(({ column }) => column.day === toLocalDate(now));
	const currentTime = { from: getWallMinutes(now), to: getWallMinutes(now) };
	const [firstCard] = listCardsFromTop(layouts);
	const first = firstCard ?? (todayLayouts.length > 0 ? currentTime : unscrolled);
	const target = listCardsFromTop(todayLayouts).find((card) => card.appointment.end > now) ?? first;

	const viewportMinutes = unscrolled.to - unscrolled.from;
	const preferredTop = [unscrolled.from, first.from - SCROLL_MARGIN_MINUTES].find((from) =>
		isInView(target, { from, to: from + viewportMinutes }),
	);
	return preferredTop ?? target.from - SCROLL_MARGIN_MINUTES;
}

export function listCardsFromTop(layouts: readonly ColumnLayout[]): PlacedCard[] {
	return layouts.flatMap(({ cards }) => cards).sort((a, b) => a.from - b.from);
}

/** The most recently saved card that is new in `layouts`, or has moved since `previousLayouts`. */
export function findRescheduledCard(
	previousLayouts: readonly ColumnLayout[],
	layouts: readonly ColumnLayout[],
): PlacedCard | undefined {
	const getSlotKey = ({ appointment: { id, start, memberId } }: PlacedCard): string =>
		`${id} ${start} ${memberId}`;
	const previousKeys = new Set(listCardsFromTop(previousLayouts).map(getSlotKey));
	return listCardsFromTop(layouts)
		.filter((card) => !previousKeys.has(getSlotKey(card)))
		.sort((a, b) => compareStrings(b.appointment.updatedAt, a.appointment.updatedAt))[0];
}
