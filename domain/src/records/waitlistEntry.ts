import * as z from "zod/mini";
import { endsAfter } from "../calendar/clock";
import * as field from "./fields";
import { limits } from "./limits";

/** A client's request for a new appointment or, with `appointmentId`, for an earlier start. */
export const waitlistEntrySchema = z
	.object({
		id: field.id,
		clientId: field.id,
		/** If set, the appointment supplies the services and the last day. */
		appointmentId: field.orNull(field.id),
		serviceIds: field.orNull(
			z
				.array(field.id)
				.check(
					z.minLength(1, field.problem("servicesRequired")),
					z.maxLength(limits.servicesPerAppointment, field.problem("tooManyServices")),
				),
		),
		/** Null is anyone who does the services. */
		memberId: field.orNull(field.id),
		firstDay: field.day,
		lastDay: field.orNull(field.day),
		/** Sunday is 0. Null is every day. */
		weekdays: field.orNull(
			z.array(field.wholeNumber(0, 6, "invalid")).check(field.filled, z.maxLength(7)),
		),
		/** The visit starts from `startTime` and before `endTime`. 00:00 to 00:00 is any time. */
		startTime: field.clockTime,
		endTime: field.clockTime,
		createdAt: field.instant,
		updatedAt: field.instant,
	})
	.check(
		field.ruleOn("serviceIds", "servicesRequired", (entry) =>
			Boolean(entry.appointmentId ?? entry.serviceIds),
		),
		field.ruleOn("lastDay", "required", (entry) => Boolean(entry.appointmentId ?? entry.lastDay)),
		field.ruleOn(
			"lastDay",
			"endBeforeStart",
			({ firstDay, lastDay }) => !lastDay || lastDay >= firstDay,
		),
		field.ruleOn("endTime", "endBeforeStart", (entry) => endsAfter(entry.startTime, entry.endTime)),
	);

export type WaitlistEntry = z.output<typeof waitlistEntrySchema>;
