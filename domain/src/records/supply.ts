import * as z from "zod/mini";
import * as field from "./fields";
import { limits } from "./limits";

export const supplySchema = z.object({
	id: field.id,
	name: field.name,
	unit: field.line(limits.unitLength, "unitTooLong"),
	/** The stock at `countedAt`. Visits completed since then are subtracted when it is shown. */
	quantity: field.quantity,
	countedAt: field.orNull(field.instant),
	lowStockThreshold: field.orNull(field.quantity),
	notes: field.notes,
	updatedAt: field.instant,
});

export const supplyUseSchema = z.object({ supplyId: field.id, quantity: field.quantity });

export type Supply = z.output<typeof supplySchema>;
export type SupplyUse = z.output<typeof supplyUseSchema>;
