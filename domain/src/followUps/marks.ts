import type { Book } from "../book/book";
import {
	createPutChange,
	createRemoveChange,
	type Change,
	type EditContext,
} from "../book/changes";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import type { Table } from "../book/table";
import { toLocalDate, type Day } from "../calendar/days";
import type { FollowUpMark, MarkOutcome } from "../records/followUpMark";

const EXPIRED_CLEARED_AT_ONCE = 5;

export type Mark = Pick<FollowUpMark, "kind" | "subjectId" | "occasion" | "until"> & {
	clientId?: string;
};

const indexBySubject = memoizeByReference((marks: Table<FollowUpMark>) =>
	groupBy(marks.all(), ({ subjectId }) => subjectId),
);

export function isMarked(book: Book, mark: Mark, today: Day): boolean {
	return (indexBySubject(book.followUpMarks).get(mark.subjectId) ?? []).some(
		({ kind, occasion, clientId, until }) =>
			kind === mark.kind &&
			occasion === mark.occasion &&
			(clientId === null || clientId === mark.clientId) &&
			until >= today,
	);
}

/** Each call also clears a few expired marks, so that they never pile up. */
export function planMarks(
	book: Book,
	{ now, newId }: EditContext,
	marks: readonly Mark[],
	outcome: MarkOutcome,
): Change[] {
	const today = toLocalDate(now);
	const expired = book.followUpMarks
		.all()
		.filter(({ until }) => until < today)
		.slice(0, EXPIRED_CLEARED_AT_ONCE);
	return [
		...marks.map((mark) =>
			createPutChange("followUpMarks", {
				id: newId(),
				clientId: null,
				...mark,
				outcome,
				updatedAt: now,
			}),
		),
		...expired.map(({ id }) => createRemoveChange("followUpMarks", id)),
	];
}
