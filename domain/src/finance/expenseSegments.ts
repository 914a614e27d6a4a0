import { deriveId } from "../book/derivedIds";
import { lastDayOf, shiftMonth, toYearMonth, type Month } from "../calendar/days";
import type { Expense } from "../records/expense";
import { findEffectivePart, getDueDay, getLastMonth, toDueDate } from "./expenseParts";

/** `dueDay` is stored only where `date` is a month's last day, and so may have been clamped. */
export function buildDueFields(
	firstMonth: Month,
	dueDay: number,
): Pick<Expense, "date" | "dueDay"> {
	const date = toDueDate(firstMonth, dueDay);
	return { date, dueDay: date === lastDayOf(firstMonth) ? dueDay : null };
}

/** Deterministic, so that two devices making the same change offline create the same record. */
function derivePartId(parts: readonly Expense[], seedId: string, firstMonth: Month): string {
	const id = deriveId(seedId, firstMonth);
	// The id is taken if the part that was created for `firstMonth` has moved to another month.
	return parts.some((part) => part.id === id) ? derivePartId(parts, id, firstMonth) : id;
}

/** The months in which another of `parts`, or none, starts to apply. */
function listTransitionMonths(parts: readonly Expense[]): Month[] {
	return parts
		.flatMap((part) => {
			const lastMonth = getLastMonth(part);
			return [toYearMonth(part.date), ...(lastMonth ? [shiftMonth(lastMonth, 1)] : [])];
		})
		.filter(
			(month) =>
				findEffectivePart(parts, month) !== findEffectivePart(parts, shiftMonth(month, -1)),
		);
}

/**
 * Rewrites `parts` as records with the same payments that do not overlap, oldest first. A record
 * starts in each of `splitMonths` that has a payment.
 */
export function splitIntoSegments(
	parts: readonly Expense[],
	splitMonths: readonly Month[],
): Expense[] {
	const boundaries = [...new Set([...listTransitionMonths(parts), ...splitMonths])].sort();
	return boundaries.flatMap((firstMonth, index) => {
		const part = findEffectivePart(parts, firstMonth);
		if (!part) return [];
		if (!part.monthly) return part;

		const nextBoundary = boundaries[index + 1];
		const segment = {
			...part,
			...buildDueFields(firstMonth, getDueDay(parts, part)),
			lastMonth: nextBoundary ? shiftMonth(nextBoundary, -1) : null,
		};
		if (firstMonth === toYearMonth(part.date)) return segment;

		const linkedPart = parts.find(({ originalExpenseId }) => originalExpenseId);
		const originalExpenseId = linkedPart?.originalExpenseId ?? (parts.at(-1) ?? part).id;
		return {
			...segment,
			id: derivePartId(parts, originalExpenseId, firstMonth),
			originalExpenseId,
		};
	});
}
