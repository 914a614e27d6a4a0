import type { HoursConflict } from "../calendar/availability";
import type { Instant } from "../calendar/interval";
import type { MoneyAnswers, MoneyQuestion } from "../payments/appointmentMoney";
import type { Appointment, Status } from "../records/appointment";
import type { FieldErrors } from "../records/problems";
import type { TeamMember } from "../records/teamMember";
import type { ValidationResult } from "../records/validate";
import type { Clash } from "./clashes";
import type { IntegrityError } from "./integrity";
import type { BookingFields } from "./revise";
import type { EditScope, Repeat } from "./series";
import type { DateDecisions, SeriesPlacement } from "./seriesConflicts";

/** Every way of making or changing an appointment: Save, a drag, a status button. */
export interface BookingRequest extends MoneyAnswers {
	/** The appointment as the owner saw it, unless it is new. */
	originalRecord?: Appointment;
	/** Id for a new appointment. With it, a retry creates nothing twice and `decisions` stay valid. */
	id?: string;
	/** For an existing appointment, only what she changed. */
	fields?: Partial<BookingFields>;
	status?: Status;
	newClient?: { name: string; phone: string };
	/** With `seriesId`, the dates extend that series. */
	repeat?: Repeat & { seriesId?: string | null };

	// Her answers to earlier questions about this request.
	scope?: EditScope;
	hoursAgreed?: boolean;
	clientOverlapAgreed?: boolean;
	earlyCompletionAgreed?: boolean;
	recreationAgreed?: boolean;
	decisions?: DateDecisions;
}

export type BookingError =
	| IntegrityError
	| MoneyQuestion
	| { kind: "invalid"; errors: FieldErrors }
	| { kind: "statusChanged" }
	| { kind: "memberArchived"; member: TeamMember }
	| { kind: "askRecreation" }
	| { kind: "askEarlyCompletion"; start: Instant; priceCents: number }
	| { kind: "askScope" }
	| { kind: "askHours"; conflict: HoursConflict; member?: TeamMember }
	| { kind: "askClientOverlap"; clash: Clash }
	| { kind: "askDates"; placement: SeriesPlacement; decisions: DateDecisions };

/** Merges the field errors of the failed `results`. */
export function toInvalidError(results: readonly (ValidationResult<unknown> | undefined)[]): {
	error: BookingError;
} {
	const errors = Object.assign(
		{},
		...results.map((result) => (result?.ok === false ? result.errors : {})),
	) as FieldErrors;
	return { error: { kind: "invalid", errors } };
}
