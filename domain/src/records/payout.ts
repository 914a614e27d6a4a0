import * as z from "zod/mini";
import * as field from "./fields";
import { limits } from "./limits";

const signedAmount = field.wholeNumber(
	-limits.maxAmountCents,
	limits.maxAmountCents,
	"amountRange",
);

/** What one payout paid for one visit. Negative where it takes back an earlier overpayment. */
const payoutLineSchema = z.object({
	appointmentId: field.id,
	/** The client and start when it was paid, since the visit can be moved or deleted. */
	clientId: field.id,
	start: field.instant,
	/** Zero for the visit's first payment, and one more for each difference. Duplicates count once. */
	sequence: z.int().check(z.nonnegative()),
	commissionCents: signedAmount,
	tipCents: signedAmount,
});

/** Commission and tips that were marked as paid to a member. */
export const payoutSchema = z.object({
	id: field.id,
	memberId: field.id,
	firstDay: field.day,
	lastDay: field.day,
	lines: z.array(payoutLineSchema).check(z.maxLength(limits.linesPerPayout)),
	occurredAt: field.instant,
	updatedAt: field.instant,
});

export type Payout = z.output<typeof payoutSchema>;
export type PayoutLine = z.output<typeof payoutLineSchema>;
