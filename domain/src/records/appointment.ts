import * as z from "zod/mini";
import { endOfLines } from "../appointments/lines";
import * as field from "./fields";
import { limits } from "./limits";
import { supplyUseSchema } from "./supply";

export const statuses = ["scheduled", "completed", "cancelled", "no_show"] as const;
export const paymentMethods = ["cash", "card", "transfer", "other"] as const;

/** A service as it was when booked. */
const appointmentServiceSchema = z.object({
	id: field.id,
	serviceId: field.id,
	nameSnapshot: field.name,
	durationMin: field.durationMin,
	priceCents: field.cents,
});

export const appointmentServicesSchema = z
	.array(appointmentServiceSchema)
	.check(
		z.minLength(1, field.problem("servicesRequired")),
		z.maxLength(limits.servicesPerAppointment, field.problem("tooManyServices")),
	);

export const repeatWeeksSchema = field.wholeNumber(1, limits.maxRepeatWeeks, "invalid");

export const appointmentSchema = z
	.object({
		id: field.id,
		clientId: field.id,
		start: field.instant,
		end: field.instant,
		status: z.enum(statuses),
		priceCents: field.cents,
		/** Needed beside the price, since a custom one may equal the sum of the services. */
		customPrice: field.orNull(z.boolean()),
		notes: field.notes,
		services: appointmentServicesSchema,
		seriesId: field.orNull(field.id),
		seriesEveryWeeks: field.orNull(repeatWeeksSchema),
		paymentMethod: field.orNull(z.enum(paymentMethods)),
		tipCents: field.orNull(field.cents),
		completedAt: field.orNull(field.instant),
		/** What the visit took from stock, fixed when it was completed. */
		supplyUse: field.orNull(
			z
				.array(supplyUseSchema)
				.check(z.maxLength(limits.suppliesPerService * limits.servicesPerAppointment)),
		),
		createdAt: field.instant,
		updatedAt: field.instant,
	})
	.check(
		z.refine(({ start, end, services }) => end === endOfLines(start, services), {
			error: field.problem("endMismatch"),
			path: ["end"],
			when: ({ issues }) => issues.length === 0,
		}),
	);

export type Appointment = z.output<typeof appointmentSchema>;
export type AppointmentService = z.output<typeof appointmentServiceSchema>;
export type Status = (typeof statuses)[number];
export type PaymentMethod = (typeof paymentMethods)[number];
