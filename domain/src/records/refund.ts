import * as z from "zod/mini";
import { paymentMethods } from "./appointment";
import * as field from "./fields";

/** Money returned for a visit or a product. It changes neither revenue nor the client's balance. */
export const refundSchema = z.object({
	id: field.id,
	amountCents: field.positiveAmount,
	method: field.orNull(z.enum(paymentMethods)),
	clientId: field.orNull(field.id),
	appointmentId: field.orNull(field.id),
	productSaleId: field.orNull(field.id),
	note: field.notes,
	occurredAt: field.instant,
	updatedAt: field.instant,
});

export type Refund = z.output<typeof refundSchema>;
