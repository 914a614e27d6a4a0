import * as z from "zod/mini";
import { endOfLines } from "../appointments/lines";
import * as field from "./fields";
import { limits } from "./limits";
import { supplyUseSchema } from "./supply";
import { assigneeSchema } from "./teamMemberSchema";

export const statuses = ["scheduled", "completed", "cancelled", "no_show"] as const;
export const paymentMethods = ["cash", "card", "transfer", "other"] as const;
/** What can settle a charge: a payment method, or the client's account. */
export const tenders = [...paymentMethods, "account"] as const;

const paymentPartSchema = z.object({ method: z.enum(tenders), amountCents: field.positiveAmount });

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
		memberId: assigneeSchema,
		start: field.instant,
		end: field.instant,
		status: z.enum(statuses),
		priceCents: field.wholeNumber(0, limits.maxAmountCents, "priceRange"),
		/** Needed beside the price, since a custom one may equal the sum of the services. */
		customPrice: field.orNull(z.boolean()),
		notes: field.notes,
		services: appointmentServicesSchema,
		seriesId: field.orNull(field.id),
		seriesEveryWeeks: field.orNull(repeatWeeksSchema),
		/** The time off that the owner knowingly booked or kept it in. */
		agreedTimeOffIds: field.orNull(
			z.array(field.id).check(z.maxLength(limits.timeOffPerAppointment)),
		),
		/** Pays what `paymentParts` leave of the bill. */
		paymentMethod: field.orNull(z.enum(paymentMethods)),
		paymentParts: field.orNull(z.array(paymentPartSchema).check(z.maxLength(limits.paymentParts))),
		/** Without a `paymentMethod`, charges what the parts leave to the client's account. */
		paysLater: field.orNull(z.boolean()),
		tipCents: field.orNull(field.amount),
		/** Null if the tip was paid like the visit. */
		tipMethod: field.orNull(z.enum(paymentMethods)),
		/** Charged to the client's account while the appointment is cancelled or a no-show. */
		feeCents: field.orNull(field.amount),
		/** The UTC month of the earliest deposit. A commit loads the months from it on. */
		depositMonth: field.orNull(field.month),
		/** Shown at the client's next visit. */
		visitNote: field.notes,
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
		field.createValidFieldsRule(
			"end",
			"endMismatch",
			({ start, end, services }) => end === endOfLines(start, services),
		),
		field.createValidFieldsRule(
			"priceCents",
			"priceRange",
			({ priceCents, services }) => priceCents <= limits.maxPriceCents * services.length,
		),
	);

export type Appointment = z.output<typeof appointmentSchema>;
export type AppointmentService = z.output<typeof appointmentServiceSchema>;
export type Status = (typeof statuses)[number];
export type Tender = (typeof tenders)[number];
export type PaymentPart = z.output<typeof paymentPartSchema>;
export type PaymentMethod = (typeof paymentMethods)[number];
