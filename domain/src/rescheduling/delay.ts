import { findClientOverlap } from "../appointments/clientOverlap";
import { getCleanupMs } from "../appointments/daySchedule";
import { findIntegrityError, type IntegrityError } from "../appointments/integrity";
import {
	compareByStart,
	isScheduled,
	listMemberAppointments,
	listOverlapping,
} from "../appointments/lookup";
import { movedTo } from "../appointments/revise";
import { isSeriesDate } from "../appointments/series";
import { getSeriesPattern, planPatternUpdate } from "../appointments/seriesPattern";
import type { Book } from "../book/book";
import { applyChanges, createPutChange, type Change, type Plan } from "../book/changes";
import { isSameValue } from "../book/equality";
import { listHoursConflicts, type HoursConflict } from "../calendar/availability";
import { MINUTE_MS } from "../calendar/clock";
import { getDaysSpan, toLocalDate } from "../calendar/days";
import {
	minutesIn,
	intersectsInterval,
	shiftInstant,
	type Instant,
	type Interval,
} from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import { listUnagreedTimeOff, recordTimeOffAgreements } from "./timeOffAgreement";

/** Late in the evening, appointments this soon can be delayed although they are tomorrow's. */
const LOOKAHEAD_MIN = 180;

export interface Move {
	before: Appointment;
	after: Appointment;
}

/** A consequence of a move that the owner must confirm. */
export type DelayWarning = HoursConflict | { kind: "clientOverlap"; otherAppointment: Appointment };

export interface DelayMove extends Move {
	warnings: DelayWarning[];
}

export interface DelayRequest {
	/** The first appointment to delay, as the owner saw it. */
	originalRecord: Appointment;
	minutes: number;
	warningsAgreed?: boolean;
}

export type DelayError =
	IntegrityError | { kind: "appointmentChanged" } | { kind: "askWarnings"; moves: DelayMove[] };

function getDelayWindow(now: Instant): Interval {
	const today = getDaysSpan(toLocalDate(now));
	const lookaheadEnd = shiftInstant(now, LOOKAHEAD_MIN);
	return { start: today.start, end: lookaheadEnd > today.end ? lookaheadEnd : today.end };
}

export function canDelay(appointment: Appointment, now: Instant): boolean {
	return isScheduled(appointment) && intersectsInterval(appointment, getDelayWindow(now));
}

/** Everyone's appointments that a delay can start with, in order. */
export function listDelayCandidates(book: Book, now: Instant): Appointment[] {
	return listOverlapping(book.appointments, getDelayWindow(now)).filter(isScheduled);
}

/** The one of `candidates` that is in progress or next or, when all have ended, the last. */
export function findCurrentCandidate(
	candidates: readonly Appointment[],
	now: Instant,
): Appointment | undefined {
	return candidates.find(({ end }) => end > now) ?? candidates.at(-1);
}

/** The move that `previous` forces on the same person's next scheduled appointment, if any. */
function findNextMove(book: Book, { before, after }: Move): Move | undefined {
	const cleanupMin = getCleanupMs(book, before.services) / MINUTE_MS;
	const occupiedSlot = { ...before, end: shiftInstant(after.end, cleanupMin) };
	const next = listMemberAppointments(book.appointments, occupiedSlot).find(
		(other) => isScheduled(other) && compareByStart(before, other) < 0,
	);
	if (!next) return undefined;

	// Clean-up time is kept only as far as the two appointments had it.
	const gapMin = Math.max(0, minutesIn({ start: before.end, end: next.start }));
	const start = shiftInstant(after.end, Math.min(cleanupMin, gapMin));
	return start > next.start ? { before: next, after: movedTo(next, start) } : undefined;
}

function listWarnings(book: Book, { before, after }: Move): DelayWarning[] {
	const earlierConflicts = listHoursConflicts(book, before);
	const unagreedTimeOff = listUnagreedTimeOff(book.owner, book.timeOff.all(), after);
	const warnings: DelayWarning[] = listHoursConflicts(book, after).filter((conflict) =>
		conflict.kind === "timeOff"
			? unagreedTimeOff.includes(conflict.timeOff)
			: !earlierConflicts.some((earlier) => isSameValue(earlier, conflict)),
	);
	const overlap = findClientOverlap(book, [createPutChange("appointments", after)]);
	if (overlap)
		warnings.push({ kind: "clientOverlap", otherAppointment: overlap.conflictingAppointment });
	return warnings;
}

/** Moves `first` by `minutes`, and each later appointment by what the gaps have not absorbed. */
export function previewDelay(book: Book, first: Appointment, minutes: number): DelayMove[] {
	const moves: DelayMove[] = [];
	let move: Move | undefined = {
		before: first,
		after: movedTo(first, shiftInstant(first.start, minutes)),
	};
	while (move) {
		moves.push({ ...move, warnings: listWarnings(book, move) });
		move = findNextMove(book, move);
	}
	return moves;
}

/** Stores each series pattern that is derived from its dates, and that `changes` would alter. */
function preservePatterns(
	book: Book,
	moves: readonly Move[],
	changes: readonly Change[],
): Change[] {
	const delayedBook = applyChanges(book, changes);
	const seriesDates = moves.map(({ before }) => before).filter(isSeriesDate);
	const dateBySeriesId = new Map(seriesDates.map((date) => [date.seriesId, date]));
	return [...dateBySeriesId.values()].flatMap((date) => {
		const pattern = getSeriesPattern(book, date);
		const isUnchanged = pattern.start === getSeriesPattern(delayedBook, date).start;
		return isUnchanged ? [] : planPatternUpdate(book, pattern);
	});
}

export function planDelay(book: Book, request: DelayRequest, now: Instant): Plan<DelayError> {
	const { originalRecord, minutes, warningsAgreed } = request;
	const first = book.appointments.get(originalRecord.id);
	if (!first || !isScheduled(first) || first.start !== originalRecord.start)
		return { error: { kind: "appointmentChanged" } };

	const moves = previewDelay(book, first, minutes);
	const changes = moves.map(({ after }) => createPutChange("appointments", after));
	const error = findIntegrityError(book, changes, now);
	if (error) return { error };

	const movesWithWarnings = moves.filter(({ warnings }) => warnings.length > 0);
	if (movesWithWarnings.length > 0 && !warningsAgreed)
		return { error: { kind: "askWarnings", moves: movesWithWarnings } };
	return [...recordTimeOffAgreements(book, changes), ...preservePatterns(book, moves, changes)];
}
