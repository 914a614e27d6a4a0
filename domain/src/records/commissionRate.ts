import * as z from "zod/mini";
import * as field from "./fields";

/** A member's share of her revenue, from `firstDay` until her next rate begins. */
export const commissionRateSchema = z.object({
	id: field.id,
	memberId: field.id,
	firstDay: field.day,
	/** Hundredths of a percent. */
	basisPoints: field.wholeNumber(0, 10_000, "percentRange"),
	updatedAt: field.instant,
});

export type CommissionRate = z.output<typeof commissionRateSchema>;
