import * as z from "zod/mini";
import * as field from "./fields";

/** Keeps a batch within the API's limit on a request body. */
export const MAX_BATCH_ENTRIES = 500;
export const CHECKSUM_LENGTH = 8;

const importEntrySchema = z.object({
	id: field.id,
	/** Of the record as it was imported. Null for an event that is part of another entry's record. */
	checksum: field.orNull(z.string().check(z.length(CHECKSUM_LENGTH))),
});

/** Part of the list of what one import added, so that it can be undone and is not repeated. */
export const importBatchSchema = z.object({
	id: field.id,
	/** Shared by the batches of one import, as are `fileName` and `createdAt`. */
	importId: field.id,
	fileName: field.title,
	entries: z.array(importEntrySchema).check(z.maxLength(MAX_BATCH_ENTRIES)),
	createdAt: field.instant,
	updatedAt: field.instant,
});

export type ImportBatch = z.output<typeof importBatchSchema>;
export type ImportEntry = z.output<typeof importEntrySchema>;
