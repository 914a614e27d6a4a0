import type { Book } from "../book/book";
import { applyChanges, createPutChange, createRemoveChange, type Change } from "../book/changes";
import { isSameValue } from "../book/equality";
import { listHoursConflicts, type HoursConflict } from "../calendar/availability";
import { intersectsInterval, type Instant } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import { hasSameMember } from "../records/teamMember";
import { findClash, takesNewTime } from "./clashes";
import { movedTo } from "./revise";

type ClashReason = { kind: "clash"; conflictingAppointment: Appointment };
export type ConflictReason = HoursConflict | ClashReason;

/** A date of a series that needs the owner's decision. */
export interface SeriesConflict {
	/** The appointment as the request would save it. Its id is the same on every retry. */
	appointment: Appointment;
	reason: ConflictReason;
	isNew: boolean;
	/** The appointment at its current time. Null if it is new, or if the series takes that time. */
	keptAppointment: Appointment | null;
}

/** The dates of one request, split by whether they can be saved without a decision. */
export interface SeriesPlacement {
	placedDates: Appointment[];
	conflicts: SeriesConflict[];
}

/** `omit` does not book a new date, and removes a stored one. */
export type DateDecision =
	{ action: "omit" | "keep" | "bookAnyway" } | { action: "move"; start: Instant | null };

/** By appointment id. */
export type DateDecisions = Readonly<Record<string, DateDecision>>;

export type DecisionError = { kind: "choiceRequired" | "timeRequired" } | ClashReason;

function sharesSlot(a: Appointment, b: Appointment): boolean {
	return hasSameMember(a, b) && intersectsInterval(a, b);
}

/** The edits of `proposed` in the slot of `stored`, without longer services if those do not fit. */
function keepStoredTime(
	stored: Appointment,
	proposed: Appointment,
	fits: (appointment: Appointment) => boolean,
): Appointment {
	const withEdits = { ...movedTo(proposed, stored.start), memberId: stored.memberId };
	if (!takesNewTime(stored, withEdits) || fits(withEdits)) return withEdits;
	const { end, services, priceCents, customPrice } = stored;
	return { ...withEdits, end, services, priceCents, customPrice };
}

/** Places `dates` in order around `fixedDates`. Conflicts in `agreedConflicts` are not reported. */
export function placeSeriesDates(
	book: Book,
	fixedDates: readonly Appointment[],
	dates: readonly Appointment[],
	agreedConflicts: readonly HoursConflict[],
): SeriesPlacement {
	const movingDates = dates.filter((date) => takesNewTime(book.appointments.get(date.id), date));
	const placedDates = [...fixedDates, ...dates.filter((date) => !movingDates.includes(date))];
	const otherAppointments = book.appointments.with(
		[...fixedDates, ...dates].map(({ id }) => [id, null]),
	);

	const findReason = (date: Appointment): ConflictReason | undefined => {
		const conflictingAppointment =
			findClash(otherAppointments, date) ?? placedDates.find((other) => sharesSlot(other, date));
		if (conflictingAppointment) return { kind: "clash", conflictingAppointment };
		return listHoursConflicts(book, date).find(
			(conflict) => !agreedConflicts.some((agreed) => isSameValue(agreed, conflict)),
		);
	};

	const blockedDates: Pick<SeriesConflict, "appointment" | "reason">[] = [];
	for (const appointment of movingDates) {
		const reason = findReason(appointment);
		if (reason) blockedDates.push({ appointment, reason });
		else placedDates.push(appointment);
	}

	const conflicts = blockedDates.map(({ appointment, reason }) => {
		const stored = book.appointments.get(appointment.id);
		const canKeep = stored && !placedDates.some((other) => sharesSlot(other, stored));
		const keptAppointment = canKeep
			? keepStoredTime(stored, appointment, (date) => !findReason(date))
			: null;
		return { appointment, reason, isNew: !stored, keptAppointment };
	});
	return { placedDates, conflicts };
}

/** Leaves new dates unbooked and stored ones where they are. A removal is never the default. */
export function getDefaultDecisions(conflicts: readonly SeriesConflict[]): DateDecisions {
	return Object.fromEntries(
		conflicts
			.filter(({ isNew, keptAppointment }) => isNew || keptAppointment)
			.map(({ appointment, isNew }) => [appointment.id, { action: isNew ? "omit" : "keep" }]),
	);
}

/** The appointment that `decision` saves. Null if it saves none, undefined if it is incomplete. */
function applyDecision(
	{ appointment, keptAppointment }: SeriesConflict,
	decision: DateDecision | undefined,
): Appointment | null | undefined {
	switch (decision?.action) {
		case "omit":
			return null;
		case "keep":
			return keptAppointment ?? undefined;
		case "bookAnyway":
			return appointment;
		case "move":
			return decision.start ? movedTo(appointment, decision.start) : undefined;
		default:
			return undefined;
	}
}

/** The changes for the placed dates, and for each conflict whose decision is complete. */
export function planPlacement(
	{ placedDates, conflicts }: SeriesPlacement,
	decisions: DateDecisions,
): Change[] {
	const decidedChanges = conflicts.flatMap((conflict) => {
		const { id } = conflict.appointment;
		const decided = applyDecision(conflict, decisions[id]);
		if (decided) return createPutChange("appointments", decided);
		return decided === null && !conflict.isNew ? createRemoveChange("appointments", id) : [];
	});
	return [...placedDates.map((date) => createPutChange("appointments", date)), ...decidedChanges];
}

/** Why `decisions` cannot be saved, by appointment id. */
export function findDecisionErrors(
	book: Book,
	placement: SeriesPlacement,
	decisions: DateDecisions,
): Map<string, DecisionError> {
	const errors = new Map<string, DecisionError>();
	if (placement.conflicts.length === 0) return errors;
	const { appointments } = applyChanges(book, planPlacement(placement, decisions));
	for (const conflict of placement.conflicts) {
		const { id } = conflict.appointment;
		const decided = applyDecision(conflict, decisions[id]);
		const conflictingAppointment = decided && findClash(appointments, decided);
		if (conflictingAppointment) errors.set(id, { kind: "clash", conflictingAppointment });
		if (decided === undefined) {
			errors.set(id, {
				kind: decisions[id]?.action === "move" ? "timeRequired" : "choiceRequired",
			});
		}
	}
	return errors;
}
