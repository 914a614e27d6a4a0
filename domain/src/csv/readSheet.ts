import { readXlsx } from "../xlsx/readXlsx";
import { ImportFileError } from "./fileError";
import type { IncrementalTask } from "./incrementalTask";
import { readCsv } from "./readCsv";
import type { Sheet } from "./sheet";

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
	return signature.every((byte, index) => bytes[index] === byte);
}

/** Call this before loading the file into memory. Throws `ImportFileError`. */
export function assertFileSize(byteCount: number): void {
	if (byteCount > MAX_FILE_BYTES) throw new ImportFileError("tooLarge");
}

/**
 * Reads a CSV or .xlsx file as rows of text. Excel's dates and times have no time zone, and become
 * `YYYY-MM-DD`, `HH:mm` or both, with `:ss` if it is not zero. Throws `ImportFileError`.
 */
export function* readSheet(bytes: Uint8Array, maxRows: number): IncrementalTask<Sheet> {
	assertFileSize(bytes.length);
	if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE))
		throw new ImportFileError("unsupportedWorkbook");
	if (hasSignature(bytes, ZIP_SIGNATURE)) return yield* readXlsx(bytes, maxRows);
	return yield* readCsv(bytes, maxRows);
}
