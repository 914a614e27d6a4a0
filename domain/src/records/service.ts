import * as z from "zod/mini";
import * as field from "./fields";
import { limits } from "./limits";
import { supplyUseSchema } from "./supply";

export const serviceSchema = z.object({
	id: field.id,
	name: field.name,
	durationMin: field.durationMin,
	priceCents: field.cents,
	color: field.orNull(z.string().check(z.regex(/^#([0-9a-f]{3}){1,2}$/i))),
	groupName: field.blankAsNull(field.title),
	/** An extra that an appointment can hold several times, as one line for each. */
	addOn: field.orNull(z.boolean()),
	archived: z._default(z.boolean(), false),
	/** Observed by suggested times only. */
	cleanupMin: field.orNull(field.wholeNumber(0, limits.maxCleanupMin, "cleanupRange")),
	supplyUse: field.orNull(
		z
			.array(supplyUseSchema)
			.check(z.maxLength(limits.suppliesPerService, field.problem("tooManySupplies"))),
	),
	createdAt: field.instant,
	updatedAt: field.instant,
});

export type Service = z.output<typeof serviceSchema>;
