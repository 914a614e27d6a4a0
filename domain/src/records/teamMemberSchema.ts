import * as z from "zod/mini";
import * as field from "./fields";
import { limits } from "./limits";
import { OWNER_MEMBER_ID } from "./teamMember";
import { weeklyHoursSchema } from "./weeklyHours";

/** Who does an appointment. The owner is always stored as null. */
export const assigneeSchema = field.orNull(
	z.pipe(
		field.id,
		z.transform((id: string) => (id === OWNER_MEMBER_ID ? null : id)),
	),
);

export const teamMemberSchema = z
	.object({
		id: field.id,
		/** Null only for the owner. */
		name: field.blankAsNull(field.title),
		/** Null for all services, including those added later. */
		serviceIds: field.orNull(
			z
				.array(field.id)
				.check(
					z.minLength(1, field.problem("servicesRequired")),
					z.maxLength(limits.servicesPerMember),
				),
		),
		/** Her latest hours. Null keeps the salon's. */
		hours: field.orNull(weeklyHoursSchema),
		/** She has left or, for the owner, takes no clients. */
		archived: z._default(z.boolean(), false),
		createdAt: field.instant,
		updatedAt: field.instant,
	})
	.check(
		field.ruleOn("name", "required", ({ id, name }) => id === OWNER_MEMBER_ID || name !== null),
	);
