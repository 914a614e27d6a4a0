import type { IncrementalTask } from "../csv/incrementalTask";
import { buildClientTable, type ClientTable } from "./clientTable";
import { findHeaderIndex } from "./headerRow";
import { readTable } from "./readTable";

/** Throws `ImportFileError`. */
export function readClientFile(bytes: Uint8Array): IncrementalTask<ClientTable> {
	return readTable(bytes, (sheet) => buildClientTable(sheet, findHeaderIndex(sheet.rows)), "empty");
}
