import * as z from "zod/mini";
import * as field from "./fields";
import { limits } from "./limits";
import { weeklyHoursSchema } from "./weeklyHours";

/** The owner's own calendar, in every account. Its record exists only once she edits it. */
export const OWNER_MEMBER_ID = "00000000-0000-5000-8000-000000000001";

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

export type TeamMember = z.output<typeof teamMemberSchema>;

/** An appointment, a series pattern or a draft. Without `memberId` it is the owner's. */
export interface Assigned {
	memberId?: string | null;
}

export function getMemberId({ memberId }: Assigned): string {
	return memberId ?? OWNER_MEMBER_ID;
}

export function hasSameMember(a: Assigned, b: Assigned): boolean {
	return getMemberId(a) === getMemberId(b);
}
