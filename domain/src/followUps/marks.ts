import type { Book } from "../book/book";
import { put, remove, type Change, type EditContext } from "../book/changes";
import { toLocalDate, type Day } from "../calendar/days";
import type { FollowUpMark } from "../records/followUpMark";

const EXPIRED_CLEARED_AT_ONCE = 5;

export type Mark = Omit<FollowUpMark, "id" | "updatedAt">;

export function isMarked(book: Book, { kind, subjectId, occasion }: Mark, today: Day): boolean {
	return book.followUpMarks
		.all()
		.some(
			(mark) =>
				mark.subjectId === subjectId &&
				mark.kind === kind &&
				mark.occasion === occasion &&
				mark.until >= today,
		);
}

/** Each new mark clears a few expired ones, so that they never pile up. */
export function planMark(book: Book, { now, newId }: EditContext, mark: Mark): Change[] {
	const today = toLocalDate(now);
	const expired = book.followUpMarks
		.all()
		.filter(({ until }) => until < today)
		.slice(0, EXPIRED_CLEARED_AT_ONCE);
	return [
		put("followUpMarks", { id: newId(), ...mark, updatedAt: now }),
		...expired.map(({ id }) => remove("followUpMarks", id)),
	];
}
