import * as z from "zod/mini";
import * as field from "./fields";

/** The share of revenue owed to the salon, from one month until a later share begins. */
export const salonShareSchema = z.object({
	id: field.id,
	firstMonth: field.month,
	/** Hundredths of a percent. */
	basisPoints: field.wholeNumber(0, 10_000, "percentRange"),
	updatedAt: field.instant,
});

export type SalonShare = z.output<typeof salonShareSchema>;
