import { holdsSlot, isUpcoming, listMemberAppointments } from "../appointments/lookup";
import { derivePattern } from "../appointments/seriesPattern";
import { findRecord, type Book } from "../book/book";
import { createPutChange, type Change, type EditContext, type Planner } from "../book/changes";
import { groupBy } from "../book/groupBy";
import { mapIncrementally, scaleProgress, type IncrementalTask } from "../csv/incrementalTask";
import { MAX_BATCH_ENTRIES, type ImportEntry } from "../records/importBatch";
import { getPatternId } from "../records/seriesPattern";
import { planOwnerTimeOff } from "../team/ownerTimeOff";
import { planTimeOff, truncateTitle } from "./buildTimeOff";
import type { AppointmentPreview } from "./preview";
import { collectDerivedIds, computeChecksum } from "./recordContents";

export interface ImportDetails {
	importId: string;
	fileName: string;
}

/** Returns the records to add. Each is sent on its own, so those that others refer to come first. */
function* listCreations(
	book: Book,
	{ rows, newRecords }: AppointmentPreview,
): IncrementalTask<Change[]> {
	const outcomes = rows.map(({ outcome }) => outcome);
	const bookings = outcomes.filter((outcome) => outcome.type === "new");
	// A deleted client's pattern is not stored, as in `planPatternUpdate`.
	const dates = bookings.flatMap(({ booking }) => (booking.clientName ? booking.appointment : []));
	const patterns = yield* scaleProgress(
		0,
		0.2,
		mapIncrementally([...groupBy(dates, ({ seriesId }) => seriesId)], ([seriesId, seriesDates]) =>
			seriesId && !book.seriesPatterns.get(getPatternId(seriesId))
				? [createPutChange("seriesPatterns", derivePattern(seriesId, seriesDates))]
				: [],
		),
	);
	const changes = [
		...bookings.flatMap((outcome) => outcome.changes),
		...patterns.flat(),
		...planTimeOff(
			outcomes.flatMap((outcome) => (outcome.type === "timeOff" ? outcome.parts : [])),
		),
	];
	const usedIds = new Set<string>();
	yield* scaleProgress(
		0.2,
		1,
		mapIncrementally(changes, ({ record }) => collectDerivedIds(record, usedIds)),
	);
	return [...newRecords.listChanges(usedIds), ...changes];
}

function planBatches(
	{ now, newId }: EditContext,
	{ importId, fileName }: ImportDetails,
	entries: readonly ImportEntry[],
): Change[] {
	return Array.from({ length: Math.ceil(entries.length / MAX_BATCH_ENTRIES) }, (_, index) =>
		createPutChange("importBatches", {
			id: newId(),
			importId,
			fileName: truncateTitle(fileName),
			entries: entries.slice(index * MAX_BATCH_ENTRIES, (index + 1) * MAX_BATCH_ENTRIES),
			createdAt: now,
			updatedAt: now,
		}),
	);
}

/** True if a sync has added one of `creations`, taken its time or deleted its client. */
function isOutdated(book: Book, { now }: EditContext, creations: readonly Change[]): boolean {
	const createdIds = new Set(creations.map(({ id }) => id));
	return creations.some(({ kind, id, record }) => {
		if (findRecord(book, kind, id)) return true;
		if (kind !== "appointments" || !record || !holdsSlot(record)) return false;
		const hasClient = createdIds.has(record.clientId) || book.clients.get(record.clientId);
		return (
			(!hasClient && isUpcoming(record, now)) ||
			listMemberAppointments(book.appointments, record).some(holdsSlot)
		);
	});
}

/** Does the slow part of saving `preview`, and returns a planner that only checks it against the book. */
export function* prepareAppointmentImport(
	book: Book,
	preview: AppointmentPreview,
	details: ImportDetails,
): IncrementalTask<Planner<"previewOutdated">> {
	const creations = yield* scaleProgress(0, 0.3, listCreations(book, preview));
	const checksumsById = new Map<string, string | null>(
		preview.rows
			.flatMap(({ outcome }) => (outcome.type === "timeOff" ? outcome.parts : []))
			.map(({ id }) => [id, null]),
	);
	yield* scaleProgress(
		0.3,
		1,
		mapIncrementally(creations, ({ id, record }) =>
			checksumsById.set(id, record && computeChecksum(record)),
		),
	);
	const entries = [...checksumsById].map(([id, checksum]) => ({ id, checksum }));
	const addsMember = creations.some(({ kind }) => kind === "teamMembers");

	return (currentBook, context) => {
		if (isOutdated(currentBook, context, creations)) return { error: "previewOutdated" };
		const timeOffChanges = addsMember ? planOwnerTimeOff(currentBook, context.now) : [];
		return [...creations, ...timeOffChanges, ...planBatches(context, details, entries)];
	};
}
