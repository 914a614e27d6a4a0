import { recordTypes } from "../records/collections";

/** The record types that can be exported. A supply's sheet gives its stock, not its movements. */
export const sheetTypes = recordTypes.filter(
	(kind) => kind !== "conflicts" && kind !== "stockMovements",
);

export type SheetType = (typeof sheetTypes)[number];
