import { groupBy } from "../book/groupBy";
import { minutesIn } from "../calendar/interval";
import { sumOf } from "../money/sum";
import { compareStrings } from "../text/order";
import { EventError, type ImportEvent, type RejectedEvent } from "./events";

type BookingRows = [ImportEvent, ...ImportEvent[]];
type AmountGetter = (row: ImportEvent) => number;

const getPriceCents: AmountGetter = ({ priceCents }) => priceCents ?? 0;
const hasPrice = ({ priceCents }: ImportEvent): boolean => priceCents !== undefined;

/** The amounts that `joinRows` adds up. */
const AMOUNT_GETTERS: readonly AmountGetter[] = [
	getPriceCents,
	({ depositCents }) => depositCents ?? 0,
	({ payment }) => payment?.tipCents ?? 0,
];

function rejectRow(
	{ clientName, title, rowNumber }: ImportEvent,
	error: EventError,
): RejectedEvent {
	return { label: clientName || title, rowNumber, error };
}

/** The returned function rejects a row that reads the same as one that it was given before. */
export function createRepeatFilter(): (row: ImportEvent) => ImportEvent | RejectedEvent {
	const rowsByContents = new Map<string, ImportEvent>();
	return (row) => {
		const contents = JSON.stringify({ ...row, rowNumber: undefined });
		const original = rowsByContents.get(contents);
		if (original) return rejectRow(row, new EventError("rowRepeated", String(original.rowNumber)));
		rowsByContents.set(contents, row);
		return row;
	};
}

function isServiceRow({ serviceText, serviceLines, isAllDay, payment }: ImportEvent): boolean {
	return Boolean(serviceText) && !serviceLines && !isAllDay && !payment?.paymentParts;
}

function continuesRow(row: ImportEvent, previous: ImportEvent): boolean {
	const offsetMin = minutesIn({ start: previous.start, end: row.start });
	return (
		isServiceRow(row) &&
		isServiceRow(previous) &&
		(offsetMin === 0 || offsetMin === previous.durationMin)
	);
}

/** Null if a row has no length, so that its service's own applies. */
function getTotalMinutes(rows: BookingRows): number | null {
	if (rows.some(({ durationMin }) => durationMin === null)) return null;
	const [{ start: firstStart }] = rows;
	return rows.reduce((totalMin, { start, durationMin, hasEndTime }) => {
		const offsetMin = hasEndTime ? minutesIn({ start: firstStart, end: start }) : totalMin;
		return Math.max(totalMin, offsetMin + (durationMin ?? 0));
	}, 0);
}

function joinRows(rows: BookingRows): ImportEvent {
	const [first, second] = rows;
	if (!second) return first;
	const repeatsTimes = second.hasEndTime && second.start === first.start;
	return {
		...first,
		durationMin: getTotalMinutes(rows),
		serviceText: rows.map(({ serviceText }) => serviceText).join(", "),
		serviceLines: rows.map(({ serviceText = "", priceCents, durationMin }) => ({
			name: serviceText,
			priceCents,
			durationMin: repeatsTimes ? null : durationMin,
		})),
		priceCents: rows.every(hasPrice) ? sumOf(rows, getPriceCents) : undefined,
		depositCents: sumOf(rows, ({ depositCents }) => depositCents ?? 0) || undefined,
		payment: first.payment && {
			...first.payment,
			tipCents: sumOf(rows, ({ payment }) => payment?.tipCents ?? 0) || null,
		},
		notes: [...new Set(rows.flatMap(({ notes }) => notes))],
		visitNote: [...new Set(rows.flatMap(({ visitNote }) => visitNote || []))].join("\n"),
	};
}

/**
 * Groups the rows of a booking that has one row for each service. They share a key, and so a client
 * and either a reference or a start. A gap between two services leaves two appointments.
 */
export function groupBookingRows(rows: readonly ImportEvent[]): BookingRows[] {
	const groups = groupBy(
		rows,
		({ key, title, phone, memberName, status, unknownStatus, payment }) =>
			JSON.stringify([
				key,
				title,
				phone,
				memberName,
				status,
				unknownStatus,
				payment?.paymentMethod,
			]),
	);
	return [...groups.values()].flatMap((group) => {
		const bookings: BookingRows[] = [];
		for (const row of group.sort((a, b) => compareStrings(a.start, b.start))) {
			const booking = bookings.at(-1);
			const previous = booking?.at(-1);
			if (booking && previous && continuesRow(row, previous)) booking.push(row);
			else bookings.push([row]);
		}
		return bookings;
	});
}

/**
 * Makes one event of each of a file's `bookings`. An amount that a booking repeats, or a price that
 * only some of its rows have, may be its total or a part. Such a booking is rejected, unless another
 * one shows that the file has an amount for each row.
 */
export function joinBookings(bookings: readonly BookingRows[]): (ImportEvent | RejectedEvent)[] {
	const ambiguousGetters = AMOUNT_GETTERS.filter((getAmount) =>
		bookings.every((rows) => new Set(rows.map(getAmount).filter(Boolean)).size <= 1),
	);
	const isPricedByRow = !ambiguousGetters.includes(getPriceCents);

	return bookings.map((rows) => {
		const [first] = rows;
		const rejectBooking = (code: "amountRepeated" | "pricePartial"): RejectedEvent =>
			rejectRow(first, new EventError(code, rows.map(({ rowNumber }) => rowNumber).join(", ")));
		const isRepeated = (getAmount: AmountGetter): boolean => rows.filter(getAmount).length > 1;

		if (ambiguousGetters.some(isRepeated)) return rejectBooking("amountRepeated");
		if (!isPricedByRow && rows.some(hasPrice) && !rows.every(hasPrice))
			return rejectBooking("pricePartial");
		return joinRows(rows);
	});
}
