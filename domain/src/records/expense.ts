import * as z from "zod/mini";
import * as field from "./fields";

export const expenseCategories = [
	"supplies",
	"rent",
	"equipment",
	"marketing",
	"training",
	"fees",
	"other",
] as const;

export const expenseSchema = z
	.object({
		id: field.id,
		/** For a monthly expense, its first payment. */
		date: field.day,
		amountCents: field.amount,
		/** A supplier's refund. It has its own field so that version 1.0 cannot read it as a cost. */
		refundCents: field.orNull(field.amount),
		category: z.enum(expenseCategories),
		note: field.notes,
		monthly: z._default(z.boolean(), false),
		/** The last month that a monthly expense is paid. Null goes on for good. */
		lastMonth: field.orNull(field.month),
		/** The due day of a monthly expense whose `date` may be clamped to a shorter month. */
		dueDay: field.orNull(field.wholeNumber(1, 31, "dateInvalid")),
		/** For a later part of a monthly expense, the id of its first part, which may be deleted. */
		originalExpenseId: field.orNull(field.id),
		updatedAt: field.instant,
	})
	.check(
		field.ruleOn(
			"lastMonth",
			"endBeforeStart",
			({ date, lastMonth }) => !lastMonth || lastMonth >= date.slice(0, 7),
		),
	);

export type Expense = z.output<typeof expenseSchema>;
export type ExpenseCategory = (typeof expenseCategories)[number];
