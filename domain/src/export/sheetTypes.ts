import { recordTypes } from "../records/collections";

/** The record types that can be exported. Sheets give the stock and the dates, not their sources. */
export const sheetTypes = recordTypes.filter(
	(kind) =>
		kind !== "conflicts" &&
		kind !== "clientMerges" &&
		kind !== "importBatches" &&
		kind !== "stockMovements" &&
		kind !== "seriesPatterns",
);

export type SheetType = (typeof sheetTypes)[number];
