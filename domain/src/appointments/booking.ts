import type { Book } from "../book/book";
import { put, remove, type Change, type EditContext, type Plan } from "../book/changes";
import { changedFields } from "../book/edit";
import { hoursConflict, type HoursConflict } from "../calendar/availability";
import { overlaps } from "../calendar/interval";
import type { Appointment, Status } from "../records/appointment";
import { validateInput, validateRecord, type ValidationResult } from "../records/validate";
import type { Client } from "../records/client";
import type { FieldErrors } from "../records/problems";
import { clashMadeBy, takesNewTime, type Clash } from "./clashes";
import { hasSameServices } from "./lines";
import { isScheduled } from "./lookup";
import {
	createAppointment,
	fieldsOf,
	movedTo,
	reviseAppointment,
	type BookingFields,
} from "./revise";
import {
	applyServiceEdit,
	followMove,
	laterInSeries,
	repeatSchema,
	repeatStarts,
	troubledDates,
	type DateDecisions,
	type Repeat,
	type Scope,
	type TroubledDate,
} from "./series";
import { nextStatuses, withStatus } from "./status";

/** Every way of making or changing an appointment: Save, a drag, a status button. */
export interface BookingRequest {
	/** The appointment as the owner saw it, unless it is new. */
	originalRecord?: Appointment;
	/** Id for a new appointment. The editor generates it first, to exclude it from the clash check. */
	id?: string;
	/** For an existing appointment, only what she changed. */
	fields?: Partial<BookingFields>;
	status?: Status;
	newClient?: { name: string; phone: string };
	repeat?: Repeat & { seriesId?: string | null };

	// Her answers to earlier refusals of this request.
	scope?: Scope;
	hoursAgreed?: boolean;
	decisions?: DateDecisions;
}

export type BookingError =
	| { kind: "invalid"; errors: FieldErrors }
	| { kind: "statusChanged" }
	| { kind: "clash" | "clashLaterInSeries"; clash: Clash }
	| { kind: "askScope" }
	| { kind: "askHours"; conflict: HoursConflict }
	| { kind: "askDates"; dates: TroubledDate[] };

function checkNewClient(
	{ now, newId }: EditContext,
	typed: { name: string; phone: string },
): ValidationResult<Client> {
	const checked = validateRecord("clients", {
		...typed,
		id: newId(),
		createdAt: now,
		updatedAt: now,
	});
	if (checked.ok) return checked;
	const errors = Object.entries(checked.errors).map(
		([field, key]) => [`newClient.${field}`, key] as const,
	);
	return { ok: false, errors: Object.fromEntries(errors) };
}

function refuseInvalid(...checks: (ValidationResult<unknown> | undefined)[]): {
	error: BookingError;
} {
	const errors = Object.assign(
		{},
		...checks.map((each) => (each?.ok === false ? each.errors : {})),
	) as FieldErrors;
	return { error: { kind: "invalid", errors } };
}

/** The dates of a new series after its first. */
function repeatsOf(
	first: Appointment,
	repeat: Repeat,
	context: EditContext,
): ValidationResult<Appointment>[] {
	const { seriesId, seriesEveryWeeks } = first;
	const shared = {
		...fieldsOf(first),
		seriesId,
		seriesEveryWeeks,
		paymentMethod: null,
		tipCents: null,
	};
	return repeatStarts(first.start, repeat).map((start) =>
		createAppointment(context, { ...shared, start }),
	);
}

/** The later dates of a series, changed as this one was. Empty where the change is this visit's alone. */
function editsOfLater(
	book: Book,
	before: Appointment,
	after: Appointment,
	{ newId }: EditContext,
): ValidationResult<Appointment>[] {
	const fields = changedFields(fieldsOf(before), fieldsOf(after));
	const carriesOn =
		isScheduled(before) &&
		(after.status === "cancelled" || (isScheduled(after) && Object.keys(fields).length > 0));
	if (!carriesOn) return [];

	return laterInSeries(book.appointments, before)
		.filter(isScheduled)
		.map((later) =>
			reviseAppointment(
				{ ...later, status: after.status },
				{
					...fields,
					start: followMove(later.start, before.start, after.start),
					services: applyServiceEdit(later.services, before.services, after.services, newId),
				},
			),
		);
}

function planFollowers(
	book: Book,
	first: Appointment,
	checks: ValidationResult<Appointment>[],
	decisions: DateDecisions = {},
): Plan<BookingError> {
	const followers = checks.flatMap((checked) => (checked.ok ? checked.value : []));
	if (followers.length < checks.length) return refuseInvalid(...checks);

	const dates = troubledDates(book, first, followers);
	if (dates.some(({ appointment }) => !decisions[appointment.start]))
		return { error: { kind: "askDates", dates } };
	const saved = followers.flatMap((follower) => {
		const decision = decisions[follower.start] ?? follower.start;
		return decision === "skip" ? [] : movedTo(follower, decision);
	});
	// A skipped date keeps its old time, unless another date of the series has moved onto it.
	const displaced = followers
		.filter(({ start }) => decisions[start] === "skip")
		.flatMap(({ id }) => book.appointments.get(id) ?? [])
		.filter((skipped) => [first, ...saved].some((other) => overlaps(other, skipped)));
	return [
		...saved.map((appointment) => put("appointments", appointment)),
		...displaced.map(({ id }) => remove("appointments", id)),
	];
}

export function planBooking(
	book: Book,
	context: EditContext,
	request: BookingRequest,
): Plan<BookingError> {
	const { originalRecord, newClient, repeat, scope } = request;
	const isAlreadyCreated = !originalRecord && request.id && book.appointments.get(request.id);
	if (isAlreadyCreated) return [];
	const stored = originalRecord && book.appointments.get(originalRecord.id);
	const before = stored ?? originalRecord;

	const client = newClient && checkNewClient(context, newClient);
	const fields = {
		...request.fields,
		...(client && { clientId: client.ok ? client.value.id : context.newId() }),
	};
	const checked = before
		? reviseAppointment(before, fields)
		: createAppointment(context, fields, request.id);
	const checkedRepeat = repeat && validateInput(repeatSchema, repeat);
	if (!checked.ok || client?.ok === false || checkedRepeat?.ok === false)
		return refuseInvalid(client, checked, checkedRepeat);
	// Another device may have deleted the chosen client while the editor was open.
	if (!client && fields.clientId && !book.clients.get(fields.clientId))
		return { error: { kind: "invalid", errors: { clientId: "required" } } };

	let first = checked.value;
	const { status = first.status } = request;
	if (status !== first.status && !nextStatuses(first.status).includes(status))
		return { error: { kind: "statusChanged" } };
	if (status !== first.status || (before && !hasSameServices(before, first)))
		first = withStatus(book, first, status, context.now);
	if (repeat)
		first = {
			...first,
			seriesId: repeat.seriesId ?? context.newId(),
			seriesEveryWeeks: repeat.everyWeeks,
		};

	const own = [...(client ? [put("clients", client.value)] : []), put("appointments", first)];
	const clash = clashMadeBy(book, own);
	const later =
		before && !repeat && scope !== "thisOne" ? editsOfLater(book, before, first, context) : [];
	// Moving a whole series on by its own interval lands on a date that moves too.
	const holderMovesToo = later.some(
		(each) => each.ok && each.value.id === clash?.conflictingAppointment.id,
	);
	if (clash && !holderMovesToo) return { error: { kind: "clash", clash } };
	if (later.length > 0 && !scope) return { error: { kind: "askScope" } };

	const timeIsNew = takesNewTime(before && { ...before, status: "scheduled" }, first);
	const conflict = timeIsNew && !request.hoursAgreed ? hoursConflict(book, first) : null;
	if (conflict) return { error: { kind: "askHours", conflict } };

	const followers = repeat ? repeatsOf(first, repeat, context) : later;
	if (followers.length === 0) return own;
	const planned = planFollowers(book, first, followers, request.decisions);
	if ("error" in planned) return planned;
	const laterClash = clashMadeBy(book, [...own, ...planned]);
	return laterClash
		? { error: { kind: "clashLaterInSeries", clash: laterClash } }
		: [...own, ...planned];
}

export function planDeletion(book: Book, id: string, scope: Scope): Change[] {
	const appointment = book.appointments.get(id);
	if (!appointment) return [];
	const later = scope === "thisAndLater" ? laterInSeries(book.appointments, appointment) : [];
	return [appointment, ...later].map((each) => remove("appointments", each.id));
}
