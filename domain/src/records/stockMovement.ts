import * as z from "zod/mini";
import * as field from "./fields";
import { limits } from "./limits";

export const stockMovementReasons = ["adjustment", "restock"] as const;

/** A change to a supply's stock. Movements are separate records, so those of two devices add up. */
export const stockMovementSchema = z.object({
	id: field.id,
	supplyId: field.id,
	reason: z.enum(stockMovementReasons),
	/** Negative for stock taken out. */
	delta: z
		.number(field.problem("quantityRange"))
		.check(
			z.refine((delta) => Math.abs(delta) <= limits.maxQuantity, field.problem("quantityRange")),
		),
	occurredAt: field.instant,
	updatedAt: field.instant,
});

export type StockMovement = z.output<typeof stockMovementSchema>;
