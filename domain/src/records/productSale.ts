import * as z from "zod/mini";
import { tenders } from "./appointment";
import * as field from "./fields";

export const productSaleSchema = z
	.object({
		id: field.id,
		name: field.name,
		/** The total for the whole `quantity`. */
		amountCents: field.amount,
		quantity: z._default(field.quantity.check(z.positive(field.problem("aboveZero"))), 1),
		/** Ignored while the sale is on the bill of a completed visit, whose payment covers it. */
		method: field.orNull(z.enum(tenders)),
		clientId: field.orNull(field.id),
		appointmentId: field.orNull(field.id),
		/** The supply from whose stock `quantity` is taken. */
		supplyId: field.orNull(field.id),
		occurredAt: field.instant,
		updatedAt: field.instant,
	})
	.check(
		field.ruleOn(
			"clientId",
			"required",
			({ method, clientId }) => method !== "account" || clientId !== null,
		),
	);

export type ProductSale = z.output<typeof productSaleSchema>;
