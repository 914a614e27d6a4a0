import type { EditContext } from "../book/changes";
import type { Instant, Interval } from "../calendar/interval";
import type { ParsedNumber } from "../money/typedNumbers";
import type { Appointment, AppointmentService, PaymentMethod } from "../records/appointment";
import { validateRecord, type ValidationResult } from "../records/validate";
import { limits } from "../records/limits";
import { InputProblem } from "../records/problems";
import { endOfLines, getCustomPrice, priceOfLines } from "./lines";

export type TypedLine = Omit<AppointmentService, "durationMin"> & { durationMin: ParsedNumber };

/** What the owner can set on an appointment. Its end and price follow from these. */
export interface BookingFields {
	clientId: string | null;
	/** The owner is null or `OWNER_MEMBER_ID`. */
	memberId?: string | null;
	start: Instant;
	services: readonly TypedLine[];
	/** Null charges the sum of the services. */
	customPriceCents: ParsedNumber;
	notes: string | null;
	paymentMethod: PaymentMethod | null;
	tipCents: ParsedNumber;
}

/** The time that these lines take, leaving out minutes that are not yet valid. */
export function getLinesSpan(start: Instant, lines: readonly TypedLine[]): Interval {
	const valid = lines.flatMap(({ durationMin }) =>
		typeof durationMin === "number" && durationMin <= limits.maxDurationMin ? { durationMin } : [],
	);
	return { start, end: endOfLines(start, valid) };
}

export function toBookingFields(appointment: Appointment): BookingFields {
	const { clientId, memberId, start, services, notes, paymentMethod, tipCents } = appointment;
	const customPriceCents = getCustomPrice(appointment);
	return { clientId, memberId, start, services, customPriceCents, notes, paymentMethod, tipCents };
}

function assembleAppointment(
	base: Partial<Appointment>,
	fields: Partial<BookingFields>,
): ValidationResult<Appointment> {
	const { start, services = [], customPriceCents = null } = fields;
	// The limit holds for a newly typed price, and not for a sum of services or a stored price.
	const exceedsPriceLimit =
		typeof customPriceCents === "number" &&
		customPriceCents !== base.priceCents &&
		customPriceCents > limits.maxPriceCents;
	return validateRecord("appointments", {
		...base,
		...fields,
		end: start && getLinesSpan(start, services).end,
		priceCents: exceedsPriceLimit
			? new InputProblem("priceRange")
			: (customPriceCents ?? priceOfLines(services)),
		customPrice: customPriceCents === null ? null : true,
	});
}

export function createAppointment(
	{ now, newId }: EditContext,
	fields: Partial<BookingFields>,
	identity: Pick<Appointment, "id"> & Partial<Pick<Appointment, "seriesId" | "seriesEveryWeeks">>,
): ValidationResult<Appointment> {
	const services = fields.services?.map((line) => ({ ...line, id: newId() }));
	return assembleAppointment(
		{ ...identity, status: "scheduled", createdAt: now, updatedAt: now },
		{ ...fields, services },
	);
}

export function reviseAppointment(
	appointment: Appointment,
	fields: Partial<BookingFields>,
): ValidationResult<Appointment> {
	return assembleAppointment(appointment, { ...toBookingFields(appointment), ...fields });
}

export function movedTo(appointment: Appointment, start: Instant): Appointment {
	return { ...appointment, ...getLinesSpan(start, appointment.services) };
}
