import type { Book } from "../book/book";
import { ImportFileError } from "../csv/fileError";
import { mapIncrementally, scaleProgress, type IncrementalTask } from "../csv/incrementalTask";
import { compareStrings } from "../text/order";
import { indexBookNames } from "./bookNames";
import type { ImportContext } from "./buildBooking";
import {
	classifyEvent,
	createEventResolver,
	getEventId,
	getNameAnswer,
	isPastEvent,
	type EventOutcome,
	type ImportAnswers,
} from "./eventOutcomes";
import { EventError, type EventList, type ImportEvent } from "./events";
import { createNameMatcher, getEventLabel, type NameMatch } from "./nameMatches";
import { NewRecords } from "./newRecords";

const MAX_IMPORTED_EVENTS = 20_000;

export interface EventRow {
	label: string;
	rowNumber?: number;
	/** Undefined if the event could not be read. */
	event?: ImportEvent;
	outcome: EventOutcome;
}

/** A name that is unmatched, or matched only by inference. */
export interface NameQuestion {
	match: NameMatch;
	eventCount: number;
	firstEvent: ImportEvent;
}

export interface AppointmentPreview {
	/** Unreadable events, then the others in order of start. Past ones only if they were asked for. */
	rows: readonly EventRow[];
	/** Unanswered ones first. */
	questions: readonly NameQuestion[];
	newRecords: NewRecords;
	pastCount: number;
	pastWithoutStatusCount: number;
	/** Some events name no team member. */
	hasUnassignedEvents: boolean;
}

/** Decides what becomes of each event, given the `answers` so far. Throws `ImportFileError`. */
export function* previewAppointments(
	book: Book,
	context: ImportContext,
	{ events, rejectedEvents }: EventList,
	answers: ImportAnswers,
): IncrementalTask<AppointmentPreview> {
	const upcomingEvents = events.filter((event) => !isPastEvent(event, context.now));
	const includedEvents = answers.includesPast ? [...events] : upcomingEvents;
	if (includedEvents.length > MAX_IMPORTED_EVENTS) throw new ImportFileError("tooManyEvents");
	includedEvents.sort(
		(a, b) => compareStrings(a.start, b.start) || (a.rowNumber ?? 0) - (b.rowNumber ?? 0),
	);

	const matchNames = createNameMatcher(
		book,
		yield* scaleProgress(0, 0.1, indexBookNames(book)),
		events,
	);
	const newRecords = new NewRecords(book, context.now);
	const resolveEvent = createEventResolver(book, context, events, answers, newRecords);
	const importedIds = new Set(
		book.importBatches.all().flatMap(({ entries }) => entries.map(({ id }) => id)),
	);
	const questionsByKey = new Map<string, NameQuestion>();
	let pastWithoutStatusCount = 0;
	let hasUnassignedEvents = false;

	function addQuestion(match: NameMatch, event: ImportEvent): void {
		const question = questionsByKey.get(match.key) ?? { match, eventCount: 0, firstEvent: event };
		questionsByKey.set(match.key, { ...question, eventCount: question.eventCount + 1 });
	}

	function computeOutcome(event: ImportEvent): EventOutcome {
		const id = getEventId(event);
		if (importedIds.has(id) || book.appointments.get(id) || book.timeOff.get(id))
			return { type: "existing" };
		try {
			const names = matchNames(event);
			const { type, matches } = classifyEvent(answers, names);
			for (const match of new Set(matches)) {
				if (!match.isExact) addQuestion(match, event);
			}
			hasUnassignedEvents ||= !names.member;
			if (type === "booking" && !event.status && !names.status && isPastEvent(event, context.now))
				pastWithoutStatusCount += 1;
			return resolveEvent(event, id, names);
		} catch (error) {
			if (error instanceof EventError) return { type: "rejected", error };
			throw error;
		}
	}

	const buildRow = (event: ImportEvent): EventRow => ({
		label: getEventLabel(event),
		rowNumber: event.rowNumber,
		event,
		outcome: computeOutcome(event),
	});
	const rows = yield* scaleProgress(0.1, 1, mapIncrementally(includedEvents, buildRow));
	const unreadableRows = rejectedEvents.map(({ error, ...row }): EventRow => ({
		...row,
		outcome: { type: "rejected", error },
	}));
	const questions = [...questionsByKey.values()];
	return {
		rows: [...unreadableRows, ...rows],
		questions: [
			...questions.filter(({ match }) => !getNameAnswer(answers, match)),
			...questions.filter(({ match }) => getNameAnswer(answers, match)),
		],
		newRecords,
		pastCount: events.length - upcomingEvents.length,
		pastWithoutStatusCount,
		hasUnassignedEvents,
	};
}
