import * as z from "zod/mini";
import { paymentMethods } from "./appointment";
import * as field from "./fields";

export const accountEntryTypes = [
	"deposit",
	"prepayment",
	"voucher",
	"debtPayment",
	"payback",
	"writeOff",
	"transfer",
	/** Kept from a reopened or deleted visit. It is in the till, and leaves the balance alone. */
	"tip",
] as const;

/** A change to a client's balance. Entries are separate records, so those of two devices add up. */
export const accountEntrySchema = z
	.object({
		id: field.id,
		clientId: field.id,
		type: z.enum(accountEntryTypes),
		amountCents: field.positiveAmount,
		/** Null if it was not recorded. A write-off and a transfer move no money and have none. */
		method: field.orNull(z.enum(paymentMethods)),
		/**
		 * The appointment that a deposit is for, the visit that a debt was collected with, or the
		 * visit that this prepayment or tip was kept from.
		 */
		appointmentId: field.orNull(field.id),
		/** The recipient of a transfer. */
		toClientId: field.orNull(field.id),
		/** Who earned a tip. Null is the owner. */
		memberId: field.orNull(field.id),
		/** Paid on an unknown day before an import. It raises the balance, and no day's till. */
		openingBalance: field.orNull(z.boolean()),
		note: field.notes,
		occurredAt: field.instant,
		updatedAt: field.instant,
	})
	.check(
		field.ruleOn(
			"toClientId",
			"required",
			({ type, toClientId }) => type !== "transfer" || toClientId !== null,
		),
	);

export type AccountEntry = z.output<typeof accountEntrySchema>;
export type AccountEntryType = (typeof accountEntryTypes)[number];
