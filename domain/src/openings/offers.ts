import type { Book } from "../book/book";
import type { Change, EditContext } from "../book/changes";
import { toLocalDate } from "../calendar/days";
import type { Instant, Interval } from "../calendar/interval";
import { planMarks, type Mark } from "../followUps/marks";

/** True if the client was sent an offer of a start within `interval`. */
export function wasOffered(book: Book, clientId: string, { start, end }: Interval): boolean {
	return book.followUpMarks
		.all()
		.filter(({ kind, subjectId }) => kind === "opening" && subjectId === clientId)
		.some(({ occasion }) => occasion !== null && start <= occasion && occasion < end);
}

export function planOfferMark(
	book: Book,
	context: EditContext,
	clientId: string,
	start: Instant,
): Change[] {
	const mark: Mark = {
		kind: "opening",
		subjectId: clientId,
		occasion: start,
		until: toLocalDate(start),
	};
	return planMarks(book, context, [mark], "messaged");
}
