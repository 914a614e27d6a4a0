import type { Book } from "../book/book";
import type { EditContext, Plan } from "../book/changes";
import { planEdit } from "../book/edit";
import { groupBy } from "../book/groupBy";
import type { Month } from "../calendar/days";
import type { ParsedNumber } from "../money/typedNumbers";
import type { FieldErrors } from "../records/problems";
import type { SalonShare } from "../records/salonShare";
import { compareStrings } from "../text/order";

export const WHOLE_IN_BASIS_POINTS = 10_000;

/** Newest first. Where two devices set a share for one month, the later edit holds. */
export function shareHistory({ salonShares }: Pick<Book, "salonShares">): SalonShare[] {
	const rankOf = ({ firstMonth, updatedAt, id }: SalonShare): string => firstMonth + updatedAt + id;
	const newestFirst = [...salonShares.all()].sort((a, b) => compareStrings(rankOf(b), rankOf(a)));
	return [...groupBy(newestFirst, ({ firstMonth }) => firstMonth).values()].map(([share]) => share);
}

export function shareIn(book: Pick<Book, "salonShares">, month: Month): SalonShare | undefined {
	return shareHistory(book).find(({ firstMonth }) => firstMonth <= month);
}

/** Sets the share from `firstMonth` until the next share that is already recorded. */
export function planShare(
	book: Book,
	context: EditContext,
	firstMonth: Month,
	basisPoints: ParsedNumber,
): Plan<FieldErrors> {
	const current = shareIn(book, firstMonth);
	if ((basisPoints ?? 0) === (current?.basisPoints ?? 0)) return [];
	const originalRecord = current?.firstMonth === firstMonth ? current : undefined;
	return planEdit(book, context, {
		kind: "salonShares",
		originalRecord,
		fields: { firstMonth, basisPoints: basisPoints ?? 0 },
	});
}
