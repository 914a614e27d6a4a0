import type { Book } from "../book/book";
import {
	createPutChange,
	createRemoveChange,
	type Change,
	type EditContext,
	type Plan,
} from "../book/changes";
import { planEdit, type Edit, type Fields } from "../book/edit";
import { isSameValue } from "../book/equality";
import { shiftMonth, toYearMonth, type Month } from "../calendar/days";
import type { Expense } from "../records/expense";
import type { FieldErrors } from "../records/problems";
import { validateRecord } from "../records/validate";
import { getDayOfMonth, getLastMonth, listParts } from "./expenseParts";
import { isExpenseDeleted, listRestoredParts, listStoredParts } from "./expenses";
import { buildDueFields, splitIntoSegments } from "./expenseSegments";

/** The months of a monthly expense that a change affects, relative to the month that was opened. */
export type ExpenseScope = "thisMonth" | "thisAndLater" | "all";

export interface ExpenseSelection {
	month: Month;
	scope: ExpenseScope;
}

/** The scopes that select different months of the expense `id` when it is opened in `month`. */
export function listExpenseScopes({ expenses }: Book, id: string, month: Month): ExpenseScope[] {
	const parts = expenses.get(id)?.monthly ? listParts(expenses, id) : [];
	const hasEarlier = parts.some(({ date }) => toYearMonth(date) < month);
	const hasLater = parts.map(getLastMonth).some((lastMonth) => !lastMonth || lastMonth > month);
	if (hasEarlier && hasLater) return ["thisMonth", "thisAndLater", "all"];
	return hasEarlier || hasLater ? ["thisMonth", "all"] : ["thisMonth"];
}

/** True if `fields` move the payment of `month` to another month. */
export function changesMonth({ date }: Fields<"expenses">, month: Month): boolean {
	return typeof date === "string" && toYearMonth(date) !== month;
}

function listSplitMonths({ month, scope }: ExpenseSelection): Month[] {
	return { thisMonth: [month, shiftMonth(month, 1)], thisAndLater: [month], all: [] }[scope];
}

function isSelected({ date }: Expense, { month, scope }: ExpenseSelection): boolean {
	const firstMonth = toYearMonth(date);
	return { thisMonth: firstMonth === month, thisAndLater: firstMonth >= month, all: true }[scope];
}

/** A new segment is an edit of the payments that it takes over, so two devices' merge by field. */
function planSegmentWrite(parts: readonly Expense[], segment: Expense): Change {
	if (parts.some(({ id }) => id === segment.id)) return createPutChange("expenses", segment);
	const uneditedSegments = splitIntoSegments(parts, [toYearMonth(segment.date)]);
	const derivedRecord = uneditedSegments.find(({ id }) => id === segment.id);
	return { kind: "expenses", id: segment.id, record: segment, derivedRecord };
}

/** Replaces `parts` with `segments`, writing only the records that differ. */
function planReplacement(
	book: Book,
	parts: readonly Expense[],
	segments: readonly Expense[],
): Change[] {
	const segmentIds = new Set(segments.map(({ id }) => id));
	return [
		...parts
			.filter(({ id }) => !segmentIds.has(id))
			.map(({ id }) => createRemoveChange("expenses", id)),
		...segments
			.filter((segment) => !isSameValue(segment, book.expenses.get(segment.id)))
			.map((segment) => planSegmentWrite(parts, segment)),
	];
}

/** Deletes the selected months of the expense `id`, including those with another amount. */
export function planExpenseDeletion(book: Book, id: string, selection: ExpenseSelection): Change[] {
	if (book.expenses.get(id)?.monthly === false) return [createRemoveChange("expenses", id)];
	const parts = listParts(book.expenses, id);
	const segments = splitIntoSegments(parts, listSplitMonths(selection));
	return planReplacement(
		book,
		parts,
		segments.filter((segment) => !isSelected(segment, selection)),
	);
}

/** Makes `month` the last payment, and applies `fields` to that payment alone. */
function endRecurrence(
	parts: readonly Expense[],
	fields: Fields<"expenses">,
	month: Month,
): Fields<"expenses">[] {
	const selection = { month, scope: "thisMonth" } as const;
	return splitIntoSegments(parts, [month])
		.filter(({ date }) => toYearMonth(date) <= month)
		.map((segment) =>
			isSelected(segment, selection) ? { ...segment, ...fields, lastMonth: null } : segment,
		);
}

/** Applies `fields` to the selected months. A `date` sets their due day. */
function editSegments(
	parts: readonly Expense[],
	fields: Fields<"expenses">,
	selection: ExpenseSelection,
): Fields<"expenses">[] {
	const { date } = fields;
	return splitIntoSegments(parts, listSplitMonths(selection)).map((segment) => {
		if (!isSelected(segment, selection)) return segment;
		if (typeof date !== "string") return { ...segment, ...fields };
		const startsInOpenedMonth = toYearMonth(segment.date) === selection.month;
		const firstMonth = toYearMonth(startsInOpenedMonth ? date : segment.date);
		return { ...segment, ...fields, ...buildDueFields(firstMonth, getDayOfMonth(date)) };
	});
}

function planMonthlyEdit(
	book: Book,
	expense: Expense,
	fields: Fields<"expenses">,
	selection: ExpenseSelection,
): Plan<FieldErrors> {
	const { month } = selection;
	const parts = isExpenseDeleted(book, expense, month)
		? listRestoredParts(book, expense)
		: listStoredParts(book, expense);
	const isFirstPayment = parts.every(({ date }) => toYearMonth(date) >= month);
	if (changesMonth(fields, month) && !isFirstPayment)
		return { error: { date: "dateOutsideMonth" } };

	const candidates =
		fields.monthly === false
			? endRecurrence(parts, fields, month)
			: editSegments(parts, fields, selection);
	const segments: Expense[] = [];
	for (const candidate of candidates) {
		const result = validateRecord("expenses", candidate);
		if (!result.ok) return { error: result.errors };
		segments.push(result.value);
	}
	return planReplacement(book, parts, segments);
}

function planSingleEdit(
	book: Book,
	context: EditContext,
	edit: Edit<"expenses">,
): Plan<FieldErrors> {
	const { originalRecord, fields } = edit;
	// If it stayed linked, a last payment that moves to an earlier month would replace that month's.
	const isMoved = originalRecord && changesMonth(fields, toYearMonth(originalRecord.date));
	return planEdit(book, context, {
		...edit,
		fields: isMoved ? { ...fields, originalExpenseId: null, lastMonth: null } : fields,
	});
}

/** Reports the errors of fields that the editor does not show on the inputs that they come from. */
function toEditorErrors({ lastMonth, refundCents, ...errors }: FieldErrors): FieldErrors {
	return {
		...(lastMonth && { date: lastMonth }),
		...(refundCents && { amountCents: refundCents }),
		...errors,
	};
}

/**
 * Creates or edits an expense. `selection` matters only for an existing monthly one, whose first
 * payment alone may move to another month.
 */
export function planExpenseEdit(
	book: Book,
	context: EditContext,
	edit: Edit<"expenses">,
	selection: ExpenseSelection,
): Plan<FieldErrors> {
	const { originalRecord, fields } = edit;
	const plan = originalRecord?.monthly
		? planMonthlyEdit(book, originalRecord, fields, selection)
		: planSingleEdit(book, context, edit);
	return "error" in plan ? { error: toEditorErrors(plan.error) } : plan;
}
