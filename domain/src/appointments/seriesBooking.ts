import type { Book } from "../book/book";
import { createPutChange, type Change, type EditContext, type Plan } from "../book/changes";
import { listHoursConflicts } from "../calendar/availability";
import type { Appointment } from "../records/appointment";
import type { ValidationResult } from "../records/validate";
import { toInvalidError, type BookingError, type BookingRequest } from "./bookingRequest";
import { listRepeatStarts } from "./series";
import {
	findDecisionErrors,
	placeSeriesDates,
	planPlacement,
	type DateDecisions,
} from "./seriesConflicts";
import { createSeriesDates, deriveSeriesId } from "./seriesCreation";
import { listAffectedDates, reviseSeries, type DateEdit } from "./seriesEdits";
import { derivePattern, getSeriesPattern, planPatternUpdate } from "./seriesPattern";

interface SeriesProposal {
	patternChanges: Change[];
	/** The date in the editor. */
	first: Appointment;
	/** Dates that are already checked. */
	fixedDates: Appointment[];
	dates: ValidationResult<Appointment>[];
}

/** Saves the proposal, or asks about each date that is not free and has no valid decision. */
function planProposal(
	book: Book,
	{ patternChanges, first, fixedDates, dates }: SeriesProposal,
	decisions: DateDecisions = {},
): Plan<BookingError> {
	const validDates = dates.flatMap((result) => (result.ok ? result.value : []));
	if (validDates.length < dates.length) return toInvalidError(dates);

	// Agreeing to a late hour or a closed weekday covers the series. Agreeing to time off does not.
	const agreedConflicts = listHoursConflicts(book, first).filter(({ kind }) => kind !== "timeOff");
	const placement = placeSeriesDates(book, fixedDates, validDates, agreedConflicts);
	if (findDecisionErrors(book, placement, decisions).size > 0)
		return { error: { kind: "askDates", placement, decisions } };
	return [...planPlacement(placement, decisions), ...patternChanges];
}

/** Starts a series at `appointment`, or extends the series `repeat.seriesId` from it. */
export function planRepeat(
	book: Book,
	context: EditContext,
	appointment: Appointment,
	repeat: NonNullable<BookingRequest["repeat"]>,
	decisions?: DateDecisions,
): Plan<BookingError> {
	const seriesId = repeat.seriesId ?? deriveSeriesId(appointment);
	const first = { ...appointment, seriesId, seriesEveryWeeks: repeat.everyWeeks };
	const pattern = derivePattern(seriesId, [first]);
	const laterStarts = listRepeatStarts(first.start, repeat);
	// Another device may add an extension's first date too, so it is created like the later ones.
	const starts = repeat.seriesId ? [first.start, ...laterStarts] : laterStarts;
	const fixedDates = repeat.seriesId ? [] : [first];
	const dates = createSeriesDates(book, context, pattern, starts);
	const patternChanges = planPatternUpdate(book, pattern);
	return planProposal(book, { patternChanges, first, fixedDates, dates }, decisions);
}

/** Applies `edit` to its date, the later dates and the pattern. With a cancellation, later dates take only the status. */
export function planSeriesEdit(
	book: Book,
	context: EditContext,
	edit: DateEdit,
	decisions?: DateDecisions,
): Plan<BookingError> {
	const { after } = edit;
	const laterDates = listAffectedDates(book, edit);
	if (after.status === "cancelled") {
		return [after, ...laterDates].map((date) =>
			createPutChange("appointments", { ...date, status: "cancelled" }),
		);
	}
	const previousPattern = getSeriesPattern(book, edit.before);
	const { pattern, dates } = reviseSeries(book, context, edit, previousPattern, laterDates);
	if (!pattern.ok) return toInvalidError([pattern]);
	const patternChanges = planPatternUpdate(book, pattern.value, previousPattern);
	const proposal = { patternChanges, first: after, fixedDates: [after], dates };
	return planProposal(book, proposal, decisions);
}
