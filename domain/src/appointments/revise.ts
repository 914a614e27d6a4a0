import type { EditContext } from "../book/changes";
import type { Instant, Span } from "../calendar/span";
import type { Typed } from "../money/typedNumbers";
import type { Appointment, AppointmentService, PaymentMethod } from "../records/appointment";
import { checkRecord, type Checked } from "../records/check";
import { limits } from "../records/limits";
import { endOfLines, hasCustomPrice, priceOfLines } from "./lines";

export type TypedLine = Omit<AppointmentService, "durationMin"> & { durationMin: Typed };

/** What the owner can set on an appointment. Its end and price follow from these. */
export interface BookingFields {
	clientId: string | null;
	start: Instant;
	services: readonly TypedLine[];
	/** Null charges the sum of the services. */
	customPriceCents: Typed;
	notes: string | null;
	paymentMethod: PaymentMethod | null;
	tipCents: Typed;
}

/** The time that these lines take, leaving out minutes that are not yet valid. */
export function spanOfLines(start: Instant, lines: readonly TypedLine[]): Span {
	const valid = lines.flatMap(({ durationMin }) =>
		typeof durationMin === "number" && durationMin <= limits.maxDurationMin ? { durationMin } : [],
	);
	return { start, end: endOfLines(start, valid) };
}

export function fieldsOf(appointment: Appointment): BookingFields {
	const { clientId, start, services, priceCents, notes, paymentMethod, tipCents } = appointment;
	const customPriceCents = hasCustomPrice(appointment) ? priceCents : null;
	return { clientId, start, services, customPriceCents, notes, paymentMethod, tipCents };
}

function assemble(
	base: Partial<Appointment>,
	fields: Partial<BookingFields>,
): Checked<Appointment> {
	const { start, services = [], customPriceCents = null } = fields;
	return checkRecord("appointments", {
		...base,
		...fields,
		end: start && spanOfLines(start, services).end,
		priceCents: customPriceCents ?? priceOfLines(services),
		customPrice: customPriceCents === null ? null : true,
	});
}

export function createAppointment(
	{ now, newId }: EditContext,
	fields: Partial<BookingFields>,
	id: string = newId(),
): Checked<Appointment> {
	const services = fields.services?.map((line) => ({ ...line, id: newId() }));
	return assemble(
		{ id, status: "scheduled", createdAt: now, updatedAt: now },
		{ ...fields, services },
	);
}

export function reviseAppointment(
	appointment: Appointment,
	fields: Partial<BookingFields>,
): Checked<Appointment> {
	return assemble(appointment, { ...fieldsOf(appointment), ...fields });
}

export function movedTo(appointment: Appointment, start: Instant): Appointment {
	return { ...appointment, ...spanOfLines(start, appointment.services) };
}
