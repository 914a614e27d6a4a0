import type { Book } from "../book/book";
import { put, type Change, type EditContext, type Plan } from "../book/changes";
import { planEdit, type Edit } from "../book/edit";
import { toLocalDate } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import type { ParsedNumber } from "../money/typedNumbers";
import * as z from "zod/mini";
import { validateInput } from "../records/validate";
import * as field from "../records/fields";
import type { FieldErrors } from "../records/problems";
import { asQuantity, countedAtOf, momentAfterVisits, stockOf } from "./stock";

const restockSchema = z.object({ added: field.quantity, costCents: field.orNull(field.cents) });

/** Setting the quantity is a new count; editing anything else is not. */
export function planSupplyEdit(
	book: Book,
	context: EditContext,
	edit: Edit<"supplies">,
): Plan<FieldErrors> {
	const current =
		edit.originalRecord && (book.supplies.get(edit.originalRecord.id) ?? edit.originalRecord);
	const countedAt =
		current && !("quantity" in edit.fields)
			? countedAtOf(current)
			: momentAfterVisits(book, context.now);
	return planEdit(book, context, { ...edit, fields: { ...edit.fields, countedAt } });
}

export function planAdjustment(book: Book, id: string, by: number, now: Instant): Change[] {
	const supply = book.supplies.get(id);
	if (!supply) return [];
	return [
		put("supplies", {
			...supply,
			quantity: asQuantity(stockOf(book, supply) + by),
			countedAt: momentAfterVisits(book, now),
		}),
	];
}

/** Adds what was bought and, where it has a cost, today's expense for it. */
export function planRestock(
	book: Book,
	context: EditContext,
	id: string,
	typed: { added: ParsedNumber; costCents: ParsedNumber },
): Plan<FieldErrors> {
	const checked = validateInput(restockSchema, typed);
	if (!checked.ok) return { error: checked.errors };
	const { added, costCents } = checked.value;
	const counted = planAdjustment(book, id, added, context.now);
	if (!costCents) return counted;

	const fields = {
		date: toLocalDate(context.now),
		amountCents: costCents,
		category: "supplies",
		note: book.supplies.get(id)?.name,
	};
	const expense = planEdit(book, context, { kind: "expenses", originalRecord: undefined, fields });
	return "error" in expense ? expense : [...counted, ...expense];
}
