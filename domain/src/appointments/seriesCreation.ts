import type { Book } from "../book/book";
import type { EditContext } from "../book/changes";
import { deriveId } from "../book/derivedIds";
import { countDaysBetween, getDaysSpan, toLocalDate, type Day } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import type { SeriesPattern } from "../records/seriesPattern";
import type { ValidationResult } from "../records/validate";
import { listStartingIn, type Appointments } from "./lookup";
import { createAppointment } from "./revise";

export function deriveSeriesId(firstDate: Appointment): string {
	return deriveId("series", firstDate.id);
}

/**
 * The id that every device gives the series' date on `day`, or null if the series has that date
 * already, on that day or moved from it.
 */
function getNewDateId(
	appointments: Appointments,
	{ seriesId, everyWeeks }: SeriesPattern,
	day: Day,
): string | null {
	if (listStartingIn(appointments, getDaysSpan(day)).some((other) => other.seriesId === seriesId))
		return null;
	for (let attempt = 0; ; attempt++) {
		const id = deriveId("seriesDate", seriesId, day, String(attempt));
		const existing = appointments.get(id);
		if (!existing) return id;
		// A date that moved by a whole interval stands for another day, although it keeps this id.
		if (Math.abs(countDaysBetween(day, toLocalDate(existing.start))) < everyWeeks * 7) return null;
	}
}

/** Creates an appointment from `pattern` for each of `starts` that the series lacks. */
export function createSeriesDates(
	book: Book,
	context: EditContext,
	pattern: SeriesPattern,
	starts: readonly Instant[],
): ValidationResult<Appointment>[] {
	const { seriesId, everyWeeks, clientId, memberId, services, customPriceCents, notes } = pattern;
	return starts.flatMap((start) => {
		const id = getNewDateId(book.appointments, pattern, toLocalDate(start));
		if (!id) return [];
		const fields = { clientId, memberId, start, services, customPriceCents, notes };
		return createAppointment(context, fields, { id, seriesId, seriesEveryWeeks: everyWeeks });
	});
}
